import type { Timeframe } from './market';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** How many of the ascending `times`, among those from `from` up to `to`, come before `time`. */
export function countBefore(times: ArrayLike<number>, time: number, from = 0, to = times.length): number {
  let low = from;
  let high = to;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (times[middle] < time) low = middle + 1;
    else high = middle;
  }
  return low - from;
}

/** The index of the last candle that opened at or before `time`, or -1. */
export function indexAtOrBefore(times: ArrayLike<number>, time: number): number {
  const before = countBefore(times, time);
  return times[before] === time ? before : before - 1;
}

/** ISO 8601 in UTC: the date alone for days and weeks. */
export function timeText(time: number, timeframe: Timeframe): string {
  const text = new Date(time).toISOString();
  return timeframe === '1d' || timeframe === '1w' ? text.slice(0, 10) : text.replace('.000', '');
}
