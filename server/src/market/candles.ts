import {
  countBefore,
  indexAtOrBefore,
  type CandlesQuery,
  type CandlesResponse,
  type OverviewResponse,
} from '@echoes/core';
import { sliceColumns, toCandles, type CandleColumns } from '../archive';

const OVERVIEW_BUCKETS = 200;

export function selectCandles(
  columns: CandleColumns,
  { from = -Infinity, to = Infinity, limit = Infinity }: Pick<CandlesQuery, 'from' | 'to' | 'limit'>,
): Pick<CandlesResponse, 'candles' | 'firstIndex'> {
  const end = indexAtOrBefore(columns.t, to) + 1;
  const firstIndex = Math.max(countBefore(columns.t, from), end - limit);
  return { candles: toCandles(sliceColumns(columns, firstIndex, end)), firstIndex };
}

/** Keeps both ends and each bucket's lowest and highest close, so that no crash or peak is thinned away. */
export function downsampleCloses({ t, c }: CandleColumns): OverviewResponse['points'] {
  const kept = new Set([0, c.length - 1]);
  const width = Math.ceil(c.length / OVERVIEW_BUCKETS);
  for (let start = 0; start < c.length; start += width) {
    const bucket = c.subarray(start, start + width);
    kept.add(start + bucket.indexOf(Math.min(...bucket))).add(start + bucket.indexOf(Math.max(...bucket)));
  }
  return [...kept].sort((a, b) => a - b).map((index) => ({ index, t: t[index], c: c[index] }));
}
