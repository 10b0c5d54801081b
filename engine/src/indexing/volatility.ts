import { temporaryArray } from '../garbage';
import type { PriceColumns } from '../types';

/** The first candle that has an average true range. */
export const ATR_CANDLES = 14;
const LOW_BELOW_PCT = 33;
const HIGH_ABOVE_PCT = 66;

/** Flags the candles from ATR_CANDLES on whose volatility is low, and those whose volatility is high. */
export function rankVolatility(prices: PriceColumns, isLow: Uint8Array, isHigh: Uint8Array): void {
  if (prices.c.length <= ATR_CANDLES) return;
  const shares = atrShares(prices);
  const [low, high] = cutsAt(shares, [LOW_BELOW_PCT, HIGH_ABOVE_PCT]);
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
  const shares = temporaryArray(c.length - ATR_CANDLES);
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

/** Sixty-four to each power of two, from 2⁻²⁴ up. */
const BUCKETS = 1536;
const FIRST_BUCKET = (1023 - 24) * 64;

/**
 * For each of `pcts`, the one value whose percentile may fall on either side of it. Equal values share their
 * middle rank. The values are counted by their leading bits, so that only one bucket of them needs sorting.
 */
function cutsAt(values: Float64Array, pcts: number[]): { value: number; percentile: number }[] {
  const words = new Int32Array(values.buffer, values.byteOffset, 2 * values.length);
  const counts = new Int32Array(BUCKETS);
  for (let i = 0; i < values.length; i++) counts[bucketOf(words[2 * i + 1])]++;
  return pcts.map((pct) => {
    const place = Math.floor((values.length * pct) / 100);
    let [bucket, below] = [0, 0];
    while (below + counts[bucket] <= place) below += counts[bucket++];
    const sorted = valuesIn(bucket, values, words).sort();
    const value = sorted[place - below];
    const halfRanks = 2 * below + sorted.indexOf(value) + sorted.lastIndexOf(value) + 1;
    return { value, percentile: (50 * halfRanks) / values.length };
  });
}

function valuesIn(bucket: number, values: Float64Array, words: Int32Array): Float64Array {
  const found: number[] = [];
  for (let i = 0; i < values.length; i++) if (bucketOf(words[2 * i + 1]) === bucket) found.push(values[i]);
  return new Float64Array(found);
}

function bucketOf(highWord: number): number {
  return Math.max(0, Math.min(BUCKETS - 1, (highWord >> 14) - FIRST_BUCKET));
}
