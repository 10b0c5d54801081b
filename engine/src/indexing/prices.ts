// A series' exact prices, which are most of the index. All but the last few candles are its history, which the
// next generation takes over if it has not changed. Of the history's highs and lows, only those that can be a
// horizon's extreme are kept: about a third.
import { isDeepStrictEqual } from 'node:util';
import { HORIZONS } from '@echoes/core';
import { DECIMAL_PLACES_BITS, MOST_DECIMAL_PLACES } from '../../kernel/layout';
import type { PriceColumns } from '../types';
import type { Arena } from './arena';
import { flagsFor, rankOf, wordsFor, writeBits } from './bits';

export interface ExactPrices {
  historyCount: number;
  /** The closes, the kept highs and the kept lows: as 32-bit decimals, if that changes none of them. */
  history: Float64Array | Int32Array;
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

const POWERS_OF_TEN = Array.from({ length: MOST_DECIMAL_PLACES + 1 }, (_, places) => Number(`1e${places}`));
const [CLOSE, HIGH, LOW] = [0, 1, 2];

type History = Omit<ExactPrices, 'recent'>;

export function packPrices(arena: Arena, prices: PriceColumns, earlier?: ExactPrices): ExactPrices {
  const { h, l, c } = prices;
  const settled = Math.max(0, c.length - RECENT_CANDLES);
  const isReusable = ({ historyCount, history, kept }: History): boolean =>
    historyCount <= c.length &&
    historyCount * (1 + MOST_GROWTH) >= settled &&
    isDeepStrictEqual(packHistory(arena, prices, historyCount), { historyCount, history, kept });
  const { historyCount, history, kept } =
    earlier && isReusable(earlier) ? earlier : toShared(packHistory(arena, prices, settled));
  const recent: number[] = [];
  for (let i = historyCount; i < c.length; i++) recent.push(c[i], h[i], l[i]);
  return { historyCount, history, kept, recent: new Float64Array(recent) };
}

function packHistory(arena: Arena, { h, l, c }: PriceColumns, count: number): History {
  const { kernel } = arena;
  const flags = flagsFor(arena, 2 * count);
  const spare = arena.floats(2 * (count + SHORTEST_HORIZON)).byteOffset;
  const values = arena.floats(3 * count);
  values.set(c.subarray(0, count));
  let end = count;
  for (const [i, { byteOffset }] of [h, l].entries()) {
    const [flagsAt, listAt] = [flags.byteOffset + i * count, values.byteOffset + 8 * end];
    end += kernel.listExtremes(byteOffset, count, i === 0 ? 1 : -1, SHORTEST_HORIZON, spare, flagsAt, listAt);
  }
  const kept = new Int32Array(wordsFor(2 * count));
  writeBits(flags, kept, 0);
  const history = kernel.writeDecimals(values.byteOffset, end, spare)
    ? new Int32Array(values.buffer, spare, end)
    : values.subarray(0, end);
  return { historyCount: count, history, kept };
}

function toShared({ historyCount, history, kept }: History): History {
  const buffer = new SharedArrayBuffer(history.byteLength + kept.byteLength);
  const shared = {
    historyCount,
    history:
      history instanceof Int32Array
        ? new Int32Array(buffer, 0, history.length)
        : new Float64Array(buffer, 0, history.length),
    kept: new Int32Array(buffer, history.byteLength),
  };
  shared.history.set(history);
  shared.kept.set(kept);
  return shared;
}

function priceAt(history: History['history'], place: number): number {
  return history instanceof Int32Array ? fromDecimal(history[place]) : history[place];
}

function fromDecimal(decimal: number): number {
  return (decimal >> DECIMAL_PLACES_BITS) / POWERS_OF_TEN[decimal & MOST_DECIMAL_PLACES];
}

export function closeAt({ historyCount, history, recent }: ExactPrices, index: number): number {
  return index < historyCount ? priceAt(history, index) : recent[3 * (index - historyCount) + CLOSE];
}

const closesByCount: Float64Array[] = [];

/** The next call for as many closes overwrites them. */
export function closesIn(prices: ExactPrices, from: number, to: number): Float64Array {
  const closes = (closesByCount[to - from] ??= new Float64Array(to - from));
  const { history, historyCount } = prices;
  let i = from;
  // V8 checks the array's type at each turn of the general loop.
  if (history instanceof Int32Array)
    for (const end = Math.min(to, historyCount); i < end; i++) closes[i - from] = fromDecimal(history[i]);
  for (; i < to; i++) closes[i - from] = closeAt(prices, i);
  return closes;
}

/** The highest high and lowest low of a horizon's candles. */
export function extremesIn(prices: ExactPrices, from: number, to: number): { high: number; low: number } {
  return {
    high: Math.max(...keptIn(prices, HIGH, from, to)),
    low: Math.min(...keptIn(prices, LOW, from, to)),
  };
}

function keptIn(
  { historyCount, history, kept, recent }: ExactPrices,
  column: number,
  from: number,
  to: number,
): number[] {
  const placeOf = (index: number): number =>
    historyCount + rankOf(kept, 0, (column - HIGH) * historyCount + Math.min(index, historyCount));
  const values: number[] = [];
  for (let i = placeOf(from), end = placeOf(to); i < end; i++) values.push(priceAt(history, i));
  for (let i = Math.max(from, historyCount); i < to; i++)
    values.push(recent[3 * (i - historyCount) + column]);
  return values;
}
