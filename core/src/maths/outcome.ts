import type { Timeframe } from '../market';
import type { Outcome } from '../match';
import { isUnbroken, type CloseSeries } from './breaks';
import { percentChange } from './series';

type Prices = CloseSeries & Record<'h' | 'l', Float64Array>;

/** What followed candle `end`; null until a whole horizon has, or if a break lies in it. */
export function outcomeAfter(
  prices: Prices,
  timeframe: Timeframe,
  end: number,
  horizon: number,
): Outcome | null {
  return isUnbroken(prices, timeframe, end, end + horizon) ? measureOutcome(prices, end, horizon) : null;
}

/** For a horizon that is known to be whole and unbroken. */
export function measureOutcome({ h, l, c }: Prices, end: number, horizon: number): Outcome {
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
