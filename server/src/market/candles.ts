import {
  countBefore,
  DAY_MS,
  HOUR_MS,
  indexAtOrBefore,
  type CandlesQuery,
  type CandlesResponse,
  type OverviewResponse,
} from '@echoes/core';
import { sliceColumns, type CandleColumns } from '../archive';

const OVERVIEW_BUCKETS = 200;

/** An answer whose candles are still a view of their series, which takes no memory of its own. */
export interface CandlePage extends Omit<CandlesResponse, 'candles'> {
  columns: CandleColumns;
}

export function selectCandles(
  series: CandleColumns,
  { from = -Infinity, to = Infinity, limit = Infinity }: Pick<CandlesQuery, 'from' | 'to' | 'limit'>,
): Pick<CandlePage, 'columns' | 'firstIndex'> {
  const end = indexAtOrBefore(series.t, to) + 1;
  const firstIndex = Math.max(countBefore(series.t, from), end - limit);
  return { columns: sliceColumns(series, firstIndex, end), firstIndex };
}

export function countAtMost(seriesLength: number, query: CandlesQuery): number {
  const { timeframe, from = -Infinity, to = Infinity, limit = Infinity } = query;
  const shortestStep = timeframe.endsWith('h') ? HOUR_MS : DAY_MS;
  return Math.min(seriesLength, limit, (to - from) / shortestStep + 1);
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
