import type { Columns, OpenIndex, Series, SeriesEntry, SharedIndex } from './types';

export function openIndex({ entries, columns }: SharedIndex): OpenIndex {
  const series = entries.map((entry, number) => openSeries(entry, number, columns));
  const byTimeframe = { '1h': new Map(), '4h': new Map(), '1d': new Map(), '1w': new Map() };
  for (const one of series) byTimeframe[one.timeframe].set(one.symbolId, one);
  return { series, byTimeframe };
}

/** Not by spreading, which gives each object a layout of its own and slows every search that reads them. */
function openSeries(entry: SeriesEntry, number: number, { t, h, l, c, volatilityLevels }: Columns): Series {
  const { timesAt, pricesAt, count } = entry;
  return Object.assign(
    {
      number,
      firstT: t[timesAt],
      lastT: t[timesAt + count - 1],
      t: t.subarray(timesAt, timesAt + count),
      h: h.subarray(pricesAt, pricesAt + count),
      l: l.subarray(pricesAt, pricesAt + count),
      c: c.subarray(pricesAt, pricesAt + count),
      volatilityLevels: volatilityLevels.subarray(pricesAt, pricesAt + count),
    },
    entry,
  );
}
