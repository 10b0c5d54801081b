import { TIMEFRAMES, type Timeframe } from '@echoes/core';
import type { SeriesInput } from '@echoes/engine';
import type { Archive } from '../archive';

/** Each is everything, unless it is given. */
export interface SeriesChoice {
  timeframes?: readonly Timeframe[];
  symbolIds?: readonly string[];
}

/** An archive as the engine takes it. */
export function seriesOf(
  archive: Archive,
  { timeframes = TIMEFRAMES, symbolIds }: SeriesChoice = {},
): SeriesInput[] {
  const chosen = symbolIds && new Set(symbolIds);
  const symbols = archive.symbols.filter(({ id }) => chosen?.has(id) ?? true);
  return symbols.flatMap(({ id, kind, ticker, name, pegged, catalogued, coverage }) =>
    timeframes.flatMap((timeframe): SeriesInput[] => {
      const count = coverage[timeframe]?.count;
      if (!count) return [];
      const read: SeriesInput['read'] = () => archive.readSeries(id, timeframe);
      return [{ symbolId: id, kind, ticker, name, timeframe, count, pegged, catalogued, read }];
    }),
  );
}
