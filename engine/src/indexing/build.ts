// An index is built in three steps, so that several threads can share the second: `reserveIndex`, then
// `indexSeries` for each part of the series, then `finishIndex`.
import { findBreaks, rangesBetween, TIMEFRAMES } from '@echoes/core';
import { collectGarbage } from '../garbage';
import type { PriceColumns, SeriesInput } from '../types';
import { cutIntoBlocks } from './blocks';
import { Calendars, mergeCalendars } from './calendars';
import { flagWords, writeFlags } from './flags';
import { packPrices } from './prices';
import { blockWriter, orderRows, reserveIndex, spreadEvenly, type QuantisedIndex } from './quantised';
import type { IndexedSeries, SharedIndex } from './types';

/** Series are read in groups, and each is freed before the next: the allocator never gives back its peak. */
const GROUP_CANDLES = 60_000;

/** Does all three steps on this thread. The index serves `threads` searches at once. */
export async function buildIndex(inputs: readonly SeriesInput[], threads: number): Promise<SharedIndex> {
  const quantised = await reserveIndex(inputs, threads);
  return finishIndex(quantised, await indexSeries(quantised, inputs));
}

/** Holds its thread for a long time. A series shares what has not changed with its `earlier` self. */
export async function indexSeries(
  quantised: QuantisedIndex,
  inputs: readonly SeriesInput[],
  earlier: readonly IndexedSeries[] = [],
): Promise<IndexedSeries[]> {
  const earlierByKey = new Map(earlier.map((one) => [keyOf(one), one]));
  const calendars = new Calendars();
  const writeBlocks = blockWriter(quantised);
  const words = inputs.reduce((sum, { count }) => sum + flagWords(count), 0);
  const allFlags = new Int32Array(new SharedArrayBuffer(4 * words));
  let flagsAt = 0;

  const indexOne = ({ read: _, ...symbol }: SeriesInput, prices: PriceColumns): IndexedSeries => {
    const { symbolId, timeframe, count, pegged } = symbol;
    if (prices.c.length !== count) {
      throw new Error(`${symbolId} has ${prices.c.length} ${timeframe} candles where ${count} were listed.`);
    }
    const flags = allFlags.subarray(flagsAt, (flagsAt += flagWords(count)));
    writeFlags(prices, flags);
    const breaks = findBreaks(prices, timeframe);
    const blocks = pegged
      ? []
      : rangesBetween(breaks, count).flatMap((range) => cutIntoBlocks(prices.c, range));
    const rows = writeBlocks(blocks, prices.c);
    const exact = packPrices(prices, earlierByKey.get(keyOf(symbol)));
    return Object.assign(symbol, exact, { t: calendars.share(prices.t), breaks, flags, rows });
  };
  const indexGroup = async (group: SeriesInput[]): Promise<IndexedSeries[]> =>
    (await Promise.all(group.map(({ read }) => read()))).map((prices, i) => indexOne(group[i], prices));

  const indexed: IndexedSeries[] = [];
  for (const group of groupLongestFirst(inputs)) {
    indexed.push(...(await indexGroup(group)));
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

/**
 * Shorter series then find their calendar already stored. A symbol's timeframes stay together, since they may
 * come from one file.
 */
function groupLongestFirst(inputs: readonly SeriesInput[]): SeriesInput[][] {
  const longest = new Map<string, number>();
  for (const { symbolId, count } of inputs)
    longest.set(symbolId, Math.max(count, longest.get(symbolId) ?? 0));
  const ordered = inputs
    .filter(({ count }) => count > 0)
    .sort((a, b) => longest.get(b.symbolId)! - longest.get(a.symbolId)!);
  const groups: SeriesInput[][] = [];
  let candles = Infinity;
  for (const [i, input] of ordered.entries()) {
    if (candles >= GROUP_CANDLES && input.symbolId !== ordered[i - 1]?.symbolId) {
      groups.push([]);
      candles = 0;
    }
    groups.at(-1)!.push(input);
    candles += input.count;
  }
  return groups;
}
