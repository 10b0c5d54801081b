import { mean, TREND_CANDLES, type Trend } from '@echoes/core';

const FLAT_SLOPE_PCT = 0.05;

/** Needs TREND_CANDLES closes before candle `end`. */
export function trendAt(closes: Float64Array, end: number): Trend {
  const average = (last: number): number => mean(closes.subarray(last + 1 - TREND_CANDLES, last + 1));
  const slopePct = 100 * (average(end) / average(end - 1) - 1);
  if (slopePct > FLAT_SLOPE_PCT) return 'up';
  return slopePct < -FLAT_SLOPE_PCT ? 'down' : 'flat';
}
