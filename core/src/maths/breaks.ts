import type { Timeframe } from '../market';
import { DAY_MS } from '../time';

/** A longer pause between two candles is a break. Weekly ones are allowed a week more. */
const BREAK_GAP_MS = 14 * DAY_MS;
const JUMP_FACTOR = 5;
const FLAT_RUN = 10;

/** The candles `from` up to but not including `to`. */
export interface IndexRange {
  from: number;
  to: number;
}

type Closes = Record<'t' | 'c', Float64Array>;

/** The longest ranges of two or more candles that hold no gap, jump or flat run. */
export function unbrokenRanges({ t, c }: Closes, timeframe: Timeframe): IndexRange[] {
  const longestGap = BREAK_GAP_MS + (timeframe === '1w' ? 7 * DAY_MS : 0);
  const ranges: IndexRange[] = [];
  let from = 0;
  let equalUntil = 0;
  let inFlatRun = false;
  for (let i = 1; i < c.length; i++) {
    const equal = c[i] === c[i - 1];
    if (equal && i >= equalUntil) {
      equalUntil = i;
      while (equalUntil < c.length && c[equalUntil] === c[i]) equalUntil++;
      inFlatRun = equalUntil - (i - 1) >= FLAT_RUN;
    }
    const jumps = c[i] / c[i - 1] >= JUMP_FACTOR || c[i - 1] / c[i] >= JUMP_FACTOR;
    if (jumps || (equal && inFlatRun) || t[i] - t[i - 1] > longestGap) {
      if (i - from > 1) ranges.push({ from, to: i });
      from = i;
    }
  }
  if (c.length - from > 1) ranges.push({ from, to: c.length });
  return ranges;
}

/** Whether no break lies between candles `first` and `last`. */
export function isUnbroken({ t, c }: Closes, timeframe: Timeframe, first: number, last: number): boolean {
  // A flat run counts by its whole length, which may reach outside these candles.
  const offset = Math.max(0, first - FLAT_RUN);
  const nearby = { t: t.subarray(offset, last + FLAT_RUN), c: c.subarray(offset, last + FLAT_RUN) };
  return unbrokenRanges(nearby, timeframe).some(
    ({ from, to }) => offset + from <= first && last < offset + to,
  );
}
