// A few bits for each candle, as bit vectors one after another: low volatility, high volatility, and for each
// horizon whether the close was higher by then.
import { HORIZONS, type Horizon, type Volatility } from '@echoes/core';
import type { PriceColumns } from '../types';
import type { Arena } from './arena';
import { flagsFor, isSet, rankOf, wordsFor, writeBits } from './bits';
import { ATR_CANDLES, rankVolatility } from './volatility';

interface FlaggedSeries {
  count: number;
  flags: Int32Array;
}

const [LOW, HIGH, RISES] = [0, 1, 2];

export function flagWords(count: number): number {
  return (RISES + HORIZONS.length) * wordsFor(count);
}

export function writeFlags(arena: Arena, prices: PriceColumns, words: Int32Array): void {
  const { c } = prices;
  const size = wordsFor(c.length);
  const [flags, high] = [flagsFor(arena, c.length), flagsFor(arena, c.length)];
  rankVolatility(arena, prices, flags, high);
  writeBits(flags, words, LOW * size);
  writeBits(high, words, HIGH * size);
  for (const [place, horizon] of HORIZONS.entries()) {
    markRises(c, horizon, flags);
    writeBits(flags, words, (RISES + place) * size);
  }
}

function markRises(closes: Float64Array, horizon: number, flags: Uint8Array): void {
  for (let i = horizon; i < closes.length; i++) flags[i - horizon] = +(closes[i] > closes[i - horizon]);
  flags.fill(0, Math.max(0, closes.length - horizon));
}

export function volatilityAt({ flags, count }: FlaggedSeries, index: number): Volatility | null {
  if (index < ATR_CANDLES) return null;
  if (isSet(flags, LOW * wordsFor(count), index)) return 'low';
  return isSet(flags, HIGH * wordsFor(count), index) ? 'high' : 'normal';
}

/** How many of the candles `from` up to `to` closed lower than the one a horizon later, breaks aside. */
export function countRises(
  { flags, count }: FlaggedSeries,
  horizon: Horizon,
  from: number,
  to: number,
): number {
  const at = (RISES + HORIZONS.indexOf(horizon)) * wordsFor(count);
  return rankOf(flags, at, to) - (from === 0 ? 0 : rankOf(flags, at, from));
}
