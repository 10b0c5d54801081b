import { countBefore } from '@echoes/core';
import { closesIn } from '../indexing/prices';
import type { Series } from '../indexing/types';

/** Consecutive candles of one series. */
export interface Span {
  series: Series;
  start: number;
  length: number;
  startT: number;
  endT: number;
}

export function spanOf(series: Series, start: number, length: number): Span {
  return { series, start, length, startT: series.t[start], endT: series.t[start + length - 1] };
}

export function lastIndexOf({ start, length }: Span): number {
  return start + length - 1;
}

/** The `count` closes up to the span's end. */
export function closesOf({ series, start, length }: Span, count = length): Float64Array {
  return closesIn(series, start + length - count, start + length);
}

/** Counts each series' candles before one time. Most have as many after it as the series before had. */
export function candlesBefore(time: number): (series: Series) => number {
  let later = 0;
  return ({ t, count, firstT, lastT }) => {
    if (time <= firstT) return 0;
    if (time > lastT) return count;
    const isSame = later > 0 && later < count && t[count - later - 1] < time && time <= t[count - later];
    if (!isSame) later = count - countBefore(t, time);
    return count - later;
  };
}

/** The first break between candles `first` and `last`. */
export function breakBetween(
  { breaks }: Series,
  first: number,
  last: number,
): Series['breaks'][0] | undefined {
  return breaks.find(({ index }) => index > first && index <= last);
}

export function shareTime(a: Span, b: Span): boolean {
  return a.startT <= b.endT && b.startT <= a.endT;
}

/** Whether more than half of either one's candles lie within the other's time. */
export function areOneEpisode(a: Span, b: Span): boolean {
  return shareTime(a, b) && (liesMostlyWithin(a, b) || liesMostlyWithin(b, a));
}

function liesMostlyWithin({ series: { t }, start, length }: Span, other: Span): boolean {
  const pastHalf = countBefore(t, other.startT, start, start + length) + (length >> 1);
  return pastHalf < length && t[start + pastHalf] <= other.endT;
}
