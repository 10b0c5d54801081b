// A series' exact prices, which are most of the index. All but the last few candles are its history, which the
// next generation takes over if it has not changed. Of the history's highs and lows, only those that can be a
// horizon's extreme are kept: about a third.
import { isDeepStrictEqual } from 'node:util';
import { HORIZONS } from '@echoes/core';
import { temporaryArray } from '../garbage';
import type { PriceColumns } from '../types';
import { flagsFor, rankOf, wordsFor, writeBits } from './bits';

export interface ExactPrices {
  historyCount: number;
  /** The closes, the kept highs and the kept lows. */
  history: Float64Array;
  /** A bit vector over every high of the history and then every low, set for those that are kept. */
  kept: Int32Array;
  /** The close, high and low of each later candle. */
  recent: Float64Array;
}

/** An update often corrects the newest candles. */
const RECENT_CANDLES = 16;
/** A history is packed afresh once the recent candles have grown by this share of it. */
const MOST_GROWTH = 1 / 16;
const SHORTEST_HORIZON = Math.min(...HORIZONS);

/** Lows are stored negated, so that both extremes are maxima. */
const [CLOSE, HIGH, LOW] = [0, 1, 2];

export function packPrices(prices: PriceColumns, earlier?: ExactPrices): ExactPrices {
  const { h, l, c } = prices;
  const settled = Math.max(0, c.length - RECENT_CANDLES);
  const mayFit =
    earlier && earlier.historyCount <= c.length && earlier.historyCount * (1 + MOST_GROWTH) >= settled;
  const { historyCount, history, kept } =
    mayFit && isSameHistory(earlier, packHistory(prices, earlier.historyCount))
      ? earlier
      : toShared(packHistory(prices, settled));
  const recent: number[] = [];
  for (let i = historyCount; i < c.length; i++) recent.push(c[i], h[i], -l[i]);
  return { historyCount, history, kept, recent: new Float64Array(recent) };
}

type History = Omit<ExactPrices, 'recent'>;

function packHistory({ h, l, c }: PriceColumns, count: number): History {
  const flags = flagsFor(2 * count);
  const values = temporaryArray(3 * count);
  values.set(c.subarray(0, count));
  let end = count;
  end += markMaxima(h.subarray(0, count), 1, flags, values.subarray(end));
  end += markMaxima(l.subarray(0, count), -1, flags.subarray(count), values.subarray(end));
  const kept = new Int32Array(wordsFor(2 * count));
  writeBits(flags, kept, 0);
  return { historyCount: count, history: values.subarray(0, end), kept };
}

function isSameHistory(a: History, b: History): boolean {
  return isDeepStrictEqual(a.history, b.history) && isDeepStrictEqual(a.kept, b.kept);
}

function toShared({ historyCount, history, kept }: History): History {
  const buffer = new SharedArrayBuffer(history.byteLength + kept.byteLength);
  const shared = {
    historyCount,
    history: new Float64Array(buffer, 0, history.length),
    kept: new Int32Array(buffer, history.byteLength),
  };
  shared.history.set(history);
  shared.kept.set(kept);
  return shared;
}

/**
 * Flags, lists and counts the largest signed value of each run as long as the shortest horizon, and of each
 * shorter one at the end. A longer horizon's largest is the largest of one of its runs.
 */
function markMaxima(values: Float64Array, sign: number, flags: Uint8Array, maxima: Float64Array): number {
  let count = 0;
  let best = -1;
  let largest = 0;
  for (let from = 0; from < values.length; from++) {
    const last = Math.min(from + SHORTEST_HORIZON, values.length) - 1;
    if (best < from) {
      best = from;
      largest = sign * values[from];
      for (let i = from + 1; i <= last; i++)
        if (sign * values[i] > largest) largest = sign * values[(best = i)];
    } else if (sign * values[last] > largest) largest = sign * values[(best = last)];
    else continue;
    flags[best] = 1;
    maxima[count++] = largest;
  }
  return count;
}

export function closeAt({ historyCount, history, recent }: ExactPrices, index: number): number {
  return index < historyCount ? history[index] : recent[3 * (index - historyCount) + CLOSE];
}

/** Not to be written to. */
export function closesIn(prices: ExactPrices, from: number, to: number): Float64Array {
  if (to <= prices.historyCount) return prices.history.subarray(from, to);
  const closes = new Float64Array(to - from);
  for (let i = from; i < to; i++) closes[i - from] = closeAt(prices, i);
  return closes;
}

/** The highest high and lowest low of a horizon's candles. */
export function extremesIn(prices: ExactPrices, from: number, to: number): { high: number; low: number } {
  return { high: maximumIn(prices, HIGH, from, to), low: -maximumIn(prices, LOW, from, to) };
}

function maximumIn(
  { historyCount, history, kept, recent }: ExactPrices,
  column: number,
  from: number,
  to: number,
): number {
  const placeOf = (index: number): number =>
    historyCount + rankOf(kept, 0, (column - HIGH) * historyCount + Math.min(index, historyCount));
  let largest = -Infinity;
  for (let i = placeOf(from), end = placeOf(to); i < end; i++) largest = Math.max(largest, history[i]);
  for (let i = Math.max(from, historyCount); i < to; i++) {
    largest = Math.max(largest, recent[3 * (i - historyCount) + column]);
  }
  return largest;
}
