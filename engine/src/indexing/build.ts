// An index is built in three steps, so that several threads can share the second: `reserveIndex`, then
// `indexSeries` for each part of the series, then `finishIndex`.
import { findBreaks, rangesBetween, TIMEFRAMES } from '@echoes/core';
import { collectGarbage } from '../garbage';
import type { PriceColumns, SeriesInput } from '../types';
import { Arena } from './arena';
import { cutIntoBlocks } from './blocks';
import { Calendars, mergeCalendars } from './calendars';
import { flagWords, writeFlags } from './flags';
import { packPrices } from './prices';
import { blockWriter, orderRows, reserveIndex, spreadEvenly, type QuantisedIndex } from './quantised';
import type { IndexedSeries, SharedIndex } from './types';

/** Garbage that piled up would stay with the allocator for good. */
const CANDLES_PER_COLLECTION = 250_000;

/** Does all three steps on this thread. The index serves `threads` searches at once. */
export async function buildIndex(inputs: readonly SeriesInput[], threads: number): Promise<SharedIndex> {
  const quantised = await reserveIndex(inputs, threads);
  return finishIndex(quantised, await indexSeries(quantised, inputs));
}

/**
 * Holds its thread for a long time. It keeps nothing of what one symbol's reads returned once it reads the next.
 * A series shares what has not changed with its `earlier` self.
 */
export async function indexSeries(
  quantised: QuantisedIndex,
  inputs: readonly SeriesInput[],
  earlier: readonly IndexedSeries[] = [],
): Promise<IndexedSeries[]> {
  const earlierByKey = new Map(earlier.map((one) => [keyOf(one), one]));
  const calendars = new Calendars();
  const arena = new Arena(
    quantised.module,
    inputs.reduce((most, { count }) => Math.max(most, count), 0),
  );
  const writeBlocks = blockWriter(quantised, arena);
  const words = inputs.reduce((sum, { count }) => sum + flagWords(count), 0);
  const allFlags = new Int32Array(new SharedArrayBuffer(4 * words));
  let flagsAt = 0;

  const indexOne = (input: SeriesInput, read: PriceColumns): IndexedSeries => {
    const { symbolId, kind, ticker, name, timeframe, count, pegged, catalogued } = input;
    const symbol = { symbolId, kind, ticker, name, timeframe, count, pegged, catalogued };
    if (read.c.length !== count) {
      throw new Error(`${symbolId} has ${read.c.length} ${timeframe} candles where ${count} were listed.`);
    }
    const prices = arena.begin(read);
    const flags = allFlags.subarray(flagsAt, (flagsAt += flagWords(count)));
    writeFlags(arena, prices, flags);
    const breaks = findBreaks(prices, timeframe);
    const blocks = pegged
      ? []
      : rangesBetween(breaks, count).flatMap((range) => cutIntoBlocks(prices.c, range));
    const rows = writeBlocks(blocks, prices.c);
    const exact = packPrices(arena, prices, earlierByKey.get(keyOf(symbol)));
    return Object.assign(symbol, exact, { t: calendars.share(prices.t), breaks, flags, rows });
  };

  const indexed: IndexedSeries[] = [];
  let uncollected = 0;
  for (const timeframes of symbolsLongestFirst(inputs)) {
    const all = await Promise.all(timeframes.map(({ read }) => read()));
    for (const [i, input] of timeframes.entries()) {
      indexed.push(indexOne(input, all[i]));
      uncollected += input.count;
    }
    if (uncollected < CANDLES_PER_COLLECTION) continue;
    uncollected = 0;
    collectGarbage('minor');
  }
  return indexed;
}

/** The result does not depend on how the series were divided between threads. */
export function finishIndex(quantised: QuantisedIndex, indexed: readonly IndexedSeries[]): SharedIndex {
  const ordered = TIMEFRAMES.flatMap((timeframe) =>
    spreadEvenly(
      indexed
        .filter((one) => one.timeframe === timeframe)
        .sort((a, b) => b.count - a.count || (a.symbolId < b.symbolId ? -1 : 1)),
    ),
  );
  const times = mergeCalendars(ordered.map(({ t }) => t));
  const entries = ordered.map((one, i) => Object.assign(one, times[i]));
  return { entries, quantised, rows: orderRows(quantised, entries) };
}

function keyOf({ symbolId, timeframe }: Omit<SeriesInput, 'read'>): string {
  return `${symbolId} ${timeframe}`;
}

/** Each symbol's series. Shorter ones then find their calendar already stored. */
function symbolsLongestFirst(inputs: readonly SeriesInput[]): Iterable<SeriesInput[]> {
  const symbols = new Map<string, SeriesInput[]>();
  for (const input of inputs.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count)) {
    symbols.set(input.symbolId, [...(symbols.get(input.symbolId) ?? []), input]);
  }
  return symbols.values();
}
