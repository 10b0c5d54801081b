import { rangesBetween } from '@echoes/core';
import type { OpenIndex, Series, SeriesEntry, SharedIndex } from './types';

export function openIndex({ entries, rows }: SharedIndex): OpenIndex {
  const series = entries.map(openSeries);
  const byTimeframe = { '1h': new Map(), '4h': new Map(), '1d': new Map(), '1w': new Map() };
  for (const one of series) byTimeframe[one.timeframe].set(one.symbolId, one);
  return { series, byTimeframe, rows };
}

/** Field by field: V8 makes a dictionary of a copied object this large, which slows every search that reads it. */
function openSeries(entry: SeriesEntry, number: number): Series {
  const { symbolId, kind, ticker, name, timeframe, count, pegged, catalogued } = entry;
  const { t, timesAt, breaks, flags, rows, historyCount, history, kept, recent } = entry;
  const [firstT, lastT, unbroken] = [t[0], t[count - 1], rangesBetween(breaks, count)];
  // prettier-ignore
  return {
    number, count, firstT, lastT, t, timesAt, unbroken, historyCount, history, flags,
    pegged, kind, symbolId, ticker, name, timeframe, catalogued, breaks, rows, kept, recent,
  };
}
