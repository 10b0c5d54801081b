import type { Candle, CandlesQuery, CandlesResponse, OverviewResponse } from '@echoes/core';
import type { CandleColumns } from '../archive/types';

const OVERVIEW_BUCKETS = 200;

export function selectCandles(
  columns: CandleColumns,
  { from = -Infinity, to = Infinity, limit = Infinity }: Pick<CandlesQuery, 'from' | 'to' | 'limit'>,
): Pick<CandlesResponse, 'candles' | 'firstIndex'> {
  const { t, o, h, l, c, v } = columns;
  const end = t.findLastIndex((time) => time <= to) + 1;
  const firstIndex = Math.max(t.findLastIndex((time) => time < from) + 1, end - limit);
  const candles: Candle[] = [];
  for (let i = firstIndex; i < end; i++) {
    candles.push({ t: t[i], o: o[i], h: h[i], l: l[i], c: c[i], v: Number.isNaN(v[i]) ? null : v[i] });
  }
  return { candles, firstIndex };
}

/** Keeps both ends and each bucket's lowest and highest close, so that no crash or peak is thinned away. */
export function thinCloses({ t, c }: CandleColumns): OverviewResponse['points'] {
  const kept = new Set([0, c.length - 1]);
  const width = Math.ceil(c.length / OVERVIEW_BUCKETS);
  for (let start = 0; start < c.length; start += width) {
    const bucket = c.subarray(start, start + width);
    kept.add(start + bucket.indexOf(Math.min(...bucket))).add(start + bucket.indexOf(Math.max(...bucket)));
  }
  return [...kept].sort((a, b) => a - b).map((index) => ({ index, t: t[index], c: c[index] }));
}
