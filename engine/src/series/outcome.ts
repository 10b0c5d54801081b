import { percentChange, type Outcome, type Timeframe } from '@echoes/core';
import type { PriceColumns } from '../types';
import { isUnbroken, type Stretch } from './breaks';

/** What followed candle `end`; null until a whole horizon has, or if a break lies in it. */
export function outcomeAfter(
  prices: PriceColumns,
  timeframe: Timeframe,
  end: number,
  horizon: number,
): Outcome | null {
  const known = end + horizon < prices.c.length && isUnbroken(prices, timeframe, end, end + horizon);
  return known ? measureOutcome(prices, end, horizon) : null;
}

/** For a horizon that is known to be whole and unbroken. */
export function measureOutcome({ h, l, c }: PriceColumns, end: number, horizon: number): Outcome {
  let highest = c[end];
  let lowest = c[end];
  for (let i = end + 1; i <= end + horizon; i++) {
    highest = Math.max(highest, h[i]);
    lowest = Math.min(lowest, l[i]);
  }
  return {
    forwardReturnPct: percentChange(c[end], c[end + horizon]),
    maxUpPct: percentChange(c[end], highest),
    maxDownPct: percentChange(c[end], lowest),
  };
}

export interface RiseCount {
  spans: number;
  risen: number;
}

/** Counts the unbroken spans of one horizon, and those that rose. */
export function countRises(closes: Float64Array, stretches: readonly Stretch[], horizon: number): RiseCount {
  let spans = 0;
  let risen = 0;
  for (const { from, to } of stretches) {
    spans += Math.max(0, to - from - horizon);
    for (let i = from + horizon; i < to; i++) risen += Number(closes[i] > closes[i - horizon]);
  }
  return { spans, risen };
}
