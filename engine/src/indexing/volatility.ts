import quickselect from 'quickselect';
import type { PriceColumns } from '../types';

/** The first candle that has an average true range. */
export const ATR_CANDLES = 14;
const LOW_BELOW_PCT = 33;
const HIGH_ABOVE_PCT = 66;

/** Flags the candles from ATR_CANDLES on whose volatility is low, and those whose volatility is high. */
export function rankVolatility(prices: PriceColumns, isLow: Uint8Array, isHigh: Uint8Array): void {
  if (prices.c.length <= ATR_CANDLES) return;
  const shares = atrShares(prices);
  const pool = shares.slice();
  const low = cutAt(pool, LOW_BELOW_PCT);
  const high = cutAt(pool, HIGH_ABOVE_PCT);
  for (let i = 0; i < shares.length; i++) {
    const share = shares[i];
    isLow[ATR_CANDLES + i] = share === low.value ? +(low.percentile < LOW_BELOW_PCT) : +(share < low.value);
    isHigh[ATR_CANDLES + i] =
      share === high.value ? +(high.percentile > HIGH_ABOVE_PCT) : +(share > high.value);
  }
}

/** Wilder's average true range as a share of the close. */
function atrShares({ h, l, c }: PriceColumns): Float64Array {
  const trueRange = (i: number): number => Math.max(h[i], c[i - 1]) - Math.min(l[i], c[i - 1]);
  const shares = new Float64Array(c.length - ATR_CANDLES);
  let atr = 0;
  for (let i = 1; i <= ATR_CANDLES; i++) atr += trueRange(i);
  atr /= ATR_CANDLES;
  shares[0] = atr / c[ATR_CANDLES];
  for (let i = ATR_CANDLES + 1; i < c.length; i++) {
    atr = (atr * (ATR_CANDLES - 1) + trueRange(i)) / ATR_CANDLES;
    shares[i - ATR_CANDLES] = atr / c[i];
  }
  return shares;
}

/** The one value whose percentile may fall on either side of `pct`. Equal values share their middle rank. */
function cutAt(pool: Float64Array, pct: number): { value: number; percentile: number } {
  const place = Math.floor((pool.length * pct) / 100);
  quickselect(pool as unknown as number[], place);
  const value = pool[place];
  let halfRanks = 0;
  for (let i = 0; i < pool.length; i++) halfRanks += Number(pool[i] < value) + Number(pool[i] <= value);
  return { value, percentile: (50 * halfRanks) / pool.length };
}
