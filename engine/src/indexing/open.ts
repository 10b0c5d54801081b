import type { OpenIndex, SharedIndex } from './types';

export function openIndex({ entries, columns }: SharedIndex): OpenIndex {
  const series: OpenIndex['series'] = { '1h': new Map(), '4h': new Map(), '1d': new Map(), '1w': new Map() };
  for (const entry of entries) {
    const { timesAt, pricesAt, count } = entry;
    series[entry.timeframe].set(entry.symbolId, {
      ...entry,
      t: columns.t.subarray(timesAt, timesAt + count),
      h: columns.h.subarray(pricesAt, pricesAt + count),
      l: columns.l.subarray(pricesAt, pricesAt + count),
      c: columns.c.subarray(pricesAt, pricesAt + count),
      volatilityGrades: columns.volatilityGrades.subarray(pricesAt, pricesAt + count),
    });
  }
  return { series };
}
