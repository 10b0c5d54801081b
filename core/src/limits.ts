export const TIMEFRAMES = ['1h', '4h', '1d', '1w'] as const;
export const WINDOW_LENGTH = { min: 20, max: 120, default: 40 } as const;
export const HORIZONS = [10, 20, 40] as const;
export const DEFAULT_HORIZON = 20;

/** Candles in the moving average whose slope gives the trend. */
export const TREND_CANDLES = 50;

/** The lowest similarity, out of 100, that counts as a match. */
export const MIN_SIMILARITY = 60;
export const MAX_MATCHES = 50;

/** Statistics describe this many of the most similar matches. */
export const TOP_MATCHES = 20;

/** Fewer moves than this have no 10th and 90th percentile. */
export const RANGE_MIN_MATCHES = 9;

/** The share of the top matches that must have moved one way to count as a call. */
export const CALL_PCT = 65;

/** Frequency counts the candidates that are at least this similar. */
export const FREQUENT_SIMILARITY = 80;

/** `sameEnding` asks this many last closes to correlate this well. */
export const ENDING = { candles: 5, minR: 0.8 } as const;

export const MAX_FILTER_SYMBOLS = 50;

export const SHAPE_POINTS = 64;
export const SHAPE_SPANS = [20, 30, 40, 60, 90, 120] as const;

export const MAX_ALERTS = 200;

/** The shortest series on which a window can be framed. */
export function candlesNeeded(length: number, horizon: number): number {
  return length + horizon + TREND_CANDLES;
}
