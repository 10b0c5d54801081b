import type { PriceColumns } from '../types';
import type { Arena } from './arena';

/** The first candle that has an average true range. */
export const ATR_CANDLES = 14;
const LOW_BELOW_PCT = 33;
const HIGH_ABOVE_PCT = 66;

/** Flags the candles from ATR_CANDLES on whose volatility is low, and those whose volatility is high. */
export function rankVolatility(
  arena: Arena,
  { h, l, c }: PriceColumns,
  isLow: Uint8Array,
  isHigh: Uint8Array,
): void {
  if (c.length <= ATR_CANDLES) return;
  const shares = arena.floats(c.length - ATR_CANDLES);
  arena.kernel.writeAtrShares(
    h.byteOffset,
    l.byteOffset,
    c.byteOffset,
    c.length,
    ATR_CANDLES,
    shares.byteOffset,
  );
  const [low, high] = cutsAt(shares, [LOW_BELOW_PCT, HIGH_ABOVE_PCT]);
  for (let i = 0; i < shares.length; i++) {
    const share = shares[i];
    isLow[ATR_CANDLES + i] = share === low.value ? +(low.percentile < LOW_BELOW_PCT) : +(share < low.value);
    isHigh[ATR_CANDLES + i] =
      share === high.value ? +(high.percentile > HIGH_ABOVE_PCT) : +(share > high.value);
  }
}

/** Sixty-four to each power of two, from 2⁻²⁴ up. */
const BUCKETS = 1536;
const FIRST_BUCKET = (1023 - 24) * 64;

/**
 * For each of `pcts`, the one value whose percentile may fall on either side of it. Equal values share their
 * middle rank. The values are counted by their leading bits, so that only one bucket of them needs sorting.
 */
function cutsAt(values: Float64Array, pcts: number[]): { value: number; percentile: number }[] {
  const { buckets, counts } = histogramOf(values);
  return pcts.map((pct) => {
    const place = Math.floor((values.length * pct) / 100);
    let [bucket, below] = [0, 0];
    while (below + counts[bucket] <= place) below += counts[bucket++];
    let at = -1;
    const sorted = new Float64Array(counts[bucket])
      .map(() => values[(at = buckets.indexOf(bucket, at + 1))])
      .sort();
    const value = sorted[place - below];
    const halfRanks = 2 * below + sorted.indexOf(value) + sorted.lastIndexOf(value) + 1;
    return { value, percentile: (50 * halfRanks) / values.length };
  });
}

function histogramOf(values: Float64Array): { buckets: Uint16Array; counts: Int32Array } {
  const words = new Int32Array(values.buffer, values.byteOffset, 2 * values.length);
  const histogram = { buckets: new Uint16Array(values.length), counts: new Int32Array(BUCKETS) };
  const { buckets, counts } = histogram;
  for (let i = 0; i < buckets.length; i++) {
    counts[(buckets[i] = Math.max(0, Math.min(BUCKETS - 1, (words[2 * i + 1] >> 14) - FIRST_BUCKET)))]++;
  }
  return histogram;
}
