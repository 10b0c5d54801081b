import {
  horizonSchema,
  matchFiltersSchema,
  Refusal,
  timeframeSchema,
  WINDOW_LENGTH,
  type MatchFilters,
} from '@echoes/core';
import { buildIndex, startEngine } from '@echoes/engine';
import { z } from 'zod';
import { openArchive } from '../../archive';
import { seriesOf } from '../../market/series';
import { readSettings } from '../../settings';
import { STARTER_NOTE } from '../../starterNote';
import { symbolNamed } from '../symbolNamed';
import { formatReport } from './report';
import { endSchema, windowEnding } from './window';

export type MatchOptions = MatchFilters & {
  end?: string;
  length: string;
  horizon: string;
  timeframe: string;
  json?: boolean;
};

const LENGTH_RULE = `must be a whole number from ${WINDOW_LENGTH.min} to ${WINDOW_LENGTH.max}`;

const optionsSchema = z.object({
  ...matchFiltersSchema.shape,
  end: endSchema.default(Infinity),
  length: z.coerce
    .number(LENGTH_RULE)
    .int(LENGTH_RULE)
    .min(WINDOW_LENGTH.min, LENGTH_RULE)
    .max(WINDOW_LENGTH.max, LENGTH_RULE),
  horizon: z.coerce.number().pipe(horizonSchema),
  timeframe: timeframeSchema,
});

export async function runMatch(ticker: string, options: MatchOptions): Promise<void> {
  const { data, error } = optionsSchema.safeParse(options);
  if (error)
    throw new Refusal('bad_request', `--${String(error.issues[0].path[0])} ${error.issues[0].message}.`);
  const { end, length, horizon, timeframe, ...filters } = data;

  const archive = await openArchive(readSettings().dataDir);
  const symbol = symbolNamed(archive, ticker);
  const { t } = await archive.readSeries(symbol.id, timeframe);
  const window = windowEnding(t, end, { symbolId: symbol.id, timeframe, length, horizon });

  // One search takes less time than a second thread takes to start.
  const engine = await startEngine(await buildIndex(seriesOf(archive, [timeframe]), 1));
  const answer = await engine.match({ ...window, filters }).finally(() => engine.close());
  console.log(options.json ? JSON.stringify({ window, ...answer }) : formatReport(symbol, window, answer));
  if (archive.starter && !options.json) console.error(STARTER_NOTE);
}
