import type { Timeframe } from '../market';
import type { PriceBreak } from '../match';
import { countBefore, DAY_MS } from '../time';
import { quartiles } from './statistics';

export const BREAK_WORDS = {
  gap: 'a long gap',
  jump: 'a fivefold jump',
  flat: 'a run of unchanged closes',
  split: 'a suspected split',
} as const;
export type BreakKind = keyof typeof BREAK_WORDS;

/** A longer pause between two candles is a break. Weekly ones are allowed a week more. */
const BREAK_GAP_MS = 14 * DAY_MS;
const JUMP_FACTOR = 5;
const FLAT_RUN = 10;

/** The usual ratios of splits, and how far the logarithm of a move may lie from each. */
const SPLIT_RATIOS = [
  { ratio: 1.5, tolerance: 0.03 },
  { ratio: 2, tolerance: 0.06 },
  { ratio: 3, tolerance: 0.06 },
  { ratio: 4, tolerance: 0.06 },
];
/** No smaller move comes near those ratios, so ordinary candles need no logarithm. */
const SMALLEST_SPLIT = 1.4;
const QUIET_CANDLE = { highOverLow: 1.1, turnoverOverUsual: 3, usualOf: 20 };

/** The candles `from` up to but not including `to`. */
export interface IndexRange {
  from: number;
  to: number;
}

export interface CloseSeries extends Record<'t' | 'c', Float64Array> {
  /** The candles before which a suspected split lies, oldest first. */
  splitTimes?: readonly number[];
}

/**
 * The times of a stock's stored candles that look like a split left unadjusted: a move by a usual ratio, without
 * the wide range or heavy trading of a real crash.
 */
export function suspectedSplits({
  t,
  h,
  l,
  c,
  v,
}: Record<'t' | 'h' | 'l' | 'c' | 'v', Float64Array>): number[] {
  const turnover = (i: number): number => c[i] * (v[i] || 0);
  const isSplit = (i: number): boolean => {
    const move = Math.abs(Math.log(c[i] / c[i - 1]));
    if (!SPLIT_RATIOS.some(({ ratio, tolerance }) => Math.abs(move - Math.log(ratio)) <= tolerance))
      return false;
    if (h[i] > QUIET_CANDLE.highOverLow * l[i]) return false;
    const before = Array.from({ length: Math.min(i, QUIET_CANDLE.usualOf) }, (_, back) =>
      turnover(i - 1 - back),
    );
    const usual = quartiles(before).median;
    return usual === 0 || turnover(i) < QUIET_CANDLE.turnoverOverUsual * usual;
  };
  const times: number[] = [];
  for (let i = 1; i < c.length; i++) {
    if ((c[i] > SMALLEST_SPLIT * c[i - 1] || c[i - 1] > SMALLEST_SPLIT * c[i]) && isSplit(i))
      times.push(t[i]);
  }
  return times;
}

/** Each break lies just before the candle at its `index`. */
export function findBreaks(
  { t, c, splitTimes = [] }: CloseSeries,
  timeframe: Timeframe,
): { index: number; kind: BreakKind }[] {
  const longestGap = BREAK_GAP_MS + (timeframe === '1w' ? 7 * DAY_MS : 0);
  const kinds = new Map<number, BreakKind>();
  for (const time of splitTimes) {
    const index = countBefore(t, time);
    if (index > 0 && t[index] === time) kinds.set(index, 'split');
  }
  let equalUntil = 0;
  let inFlatRun = false;
  for (let i = 1; i < c.length; i++) {
    const equal = c[i] === c[i - 1];
    if (equal && i >= equalUntil) {
      equalUntil = i;
      while (equalUntil < c.length && c[equalUntil] === c[i]) equalUntil++;
      inFlatRun = equalUntil - (i - 1) >= FLAT_RUN;
    }
    if (t[i] - t[i - 1] > longestGap) kinds.set(i, 'gap');
    else if (c[i] / c[i - 1] >= JUMP_FACTOR || c[i - 1] / c[i] >= JUMP_FACTOR) kinds.set(i, 'jump');
    else if (equal && inFlatRun) kinds.set(i, 'flat');
  }
  return Array.from(kinds, ([index, kind]) => ({ index, kind })).sort((a, b) => a.index - b.index);
}

/** The longest ranges of two or more candles that hold no break. */
export function unbrokenRanges(series: CloseSeries, timeframe: Timeframe): IndexRange[] {
  return rangesBetween(findBreaks(series, timeframe), series.c.length);
}

export function rangesBetween(breaks: readonly { index: number }[], candles: number): IndexRange[] {
  const ends = [...breaks.map(({ index }) => index), candles];
  return ends.map((to, i) => ({ from: ends[i - 1] ?? 0, to })).filter(({ from, to }) => to - from > 1);
}

/** The first break between candles `first` and `last`, which may lie past the series' end. */
export function firstBreak(
  { t, c, splitTimes }: CloseSeries,
  timeframe: Timeframe,
  first: number,
  last: number,
): PriceBreak | null {
  // A flat run counts by its whole length, which may reach outside these candles.
  const [from, to] = [Math.max(0, first - FLAT_RUN), last + FLAT_RUN];
  const nearby = { t: t.subarray(from, to), c: c.subarray(from, to), splitTimes };
  const found = findBreaks(nearby, timeframe).find(
    ({ index }) => from + index > first && from + index <= last,
  );
  return found ? { kind: found.kind, t: nearby.t[found.index] } : null;
}

/** Whether candles `first` to `last` all exist, with no break between them. */
export function isUnbroken(series: CloseSeries, timeframe: Timeframe, first: number, last: number): boolean {
  return first >= 0 && last < series.c.length && firstBreak(series, timeframe, first, last) === null;
}
