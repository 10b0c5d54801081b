// The commands that only read the archive.
import { TIMEFRAMES, timeText, type Timeframe } from '@echoes/core';
import { openArchive, STARTER_NOTE, toCandles } from '../../archive';
import { candlesCsv } from '../../archive/columns';
import { readSettings } from '../../settings';
import { asText } from '../asText';
import { symbolNamed } from '../symbolNamed';
import { formatTable } from '../table';

export async function runList(): Promise<void> {
  const archive = await openArchive(readSettings().dataDir);
  const series = archive.symbols.flatMap(({ id, name, coverage }) =>
    TIMEFRAMES.flatMap((timeframe) =>
      coverage[timeframe] ? [{ id, name, timeframe, ...coverage[timeframe] }] : [],
    ),
  );
  const table = formatTable<(typeof series)[number]>(
    [
      { title: 'Symbol', cell: ({ id }) => id },
      { title: 'Frame', cell: ({ timeframe }) => timeframe },
      { title: 'Candles', cell: ({ count }) => String(count), figures: true },
      { title: 'First', cell: ({ firstT, timeframe }) => timeText(firstT, timeframe) },
      { title: 'Last', cell: ({ lastT, timeframe }) => timeText(lastT, timeframe) },
      { title: 'Name', cell: ({ name }) => asText(name) },
    ],
    series,
  );
  console.log(table);
  if (archive.starter) console.error(STARTER_NOTE);
}

export interface CandlesOptions {
  timeframe: Timeframe;
  json?: boolean;
}

export async function runCandles(name: string, { timeframe, json }: CandlesOptions): Promise<void> {
  const archive = await openArchive(readSettings().dataDir);
  const candles = await archive.readSeries(symbolNamed(archive, name).id, timeframe);
  process.stdout.write(json ? `${JSON.stringify(toCandles(candles))}\n` : candlesCsv(candles, timeframe));
}
