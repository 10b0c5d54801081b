import { TIMEFRAMES, type Timeframe } from '@echoes/core';
import type { SeriesInput } from '@echoes/engine';
import type { Archive } from '../archive';

/** An archive as the engine takes it. */
export function seriesOf(archive: Archive, timeframes: readonly Timeframe[] = TIMEFRAMES): SeriesInput[] {
  return archive.symbols.flatMap(({ id, kind, ticker, name, pegged, catalogued, coverage }) =>
    timeframes.flatMap((timeframe): SeriesInput[] => {
      const count = coverage[timeframe]?.count;
      if (!count) return [];
      const read: SeriesInput['read'] = () => archive.readSeries(id, timeframe);
      return [{ symbolId: id, kind, ticker, name, timeframe, count, pegged, catalogued, read }];
    }),
  );
}
