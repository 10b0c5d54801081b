import { Readable } from 'node:stream';
import { HORIZONS, unbrokenRanges, type IndexRange, type Timeframe } from '@echoes/core';
import type { PriceColumns, SeriesInput } from '../types';
import { cutIntoBlocks } from './blocks';
import { Calendars } from './calendars';
import { quantiseBlocks, type SeriesBlock } from './quantised';
import type { Columns, RiseCount, SeriesEntry, SharedIndex } from './types';
import { rankVolatility } from './volatility';

const READ_AHEAD = 16;

/** Holds its thread for a long time. The index serves `threads` searches at once, and can be posted to another thread. */
export async function buildIndex(inputs: readonly SeriesInput[], threads: number): Promise<SharedIndex> {
  const columns = sharedColumns(inputs.reduce((sum, { count }) => sum + count, 0));
  const calendars = new Calendars(columns.t);
  const entries: SeriesEntry[] = [];
  const blocks: Record<Timeframe, SeriesBlock[]> = { '1h': [], '4h': [], '1d': [], '1w': [] };
  let pricesAt = 0;

  for await (const { prices, ...symbol } of readLongestFirst(inputs)) {
    const { symbolId, timeframe, count, pegged } = symbol;
    if (prices.c.length !== count) {
      throw new Error(`${symbolId} has ${prices.c.length} ${timeframe} candles where ${count} were listed.`);
    }
    for (const column of ['h', 'l', 'c'] as const) columns[column].set(prices[column], pricesAt);
    rankVolatility(prices, columns.volatilityLevels.subarray(pricesAt, pricesAt + count));

    const closes = columns.c.subarray(pricesAt, pricesAt + count);
    const timesAt = calendars.place(prices.t);
    const ranges = unbrokenRanges(prices, timeframe);
    for (const block of pegged ? [] : ranges.flatMap((range) => cutIntoBlocks(closes, range))) {
      blocks[timeframe].push({ block, series: entries.length, timesAt, closes });
    }
    const rises = Object.fromEntries(
      HORIZONS.map((horizon) => [horizon, countRises(closes, ranges, horizon)]),
    ) as SeriesEntry['rises'];
    const tail = ranges.at(-1);
    const unbrokenTail = tail?.to === count ? count - tail.from : 1;
    entries.push({ ...symbol, timesAt, pricesAt, unbrokenTail, rises });
    pricesAt += count;
  }
  return { threads, entries, columns, quantised: await quantiseBlocks(blocks, entries.length, threads) };
}

/**
 * Shorter series then find their calendar already stored. A symbol's timeframes stay together, since they may
 * come from one file.
 */
function readLongestFirst(
  inputs: readonly SeriesInput[],
): AsyncIterable<Omit<SeriesInput, 'read'> & { prices: PriceColumns }> {
  const longest = new Map<string, number>();
  for (const { symbolId, count } of inputs)
    longest.set(symbolId, Math.max(count, longest.get(symbolId) ?? 0));
  const ordered = inputs
    .filter(({ count }) => count > 0)
    .sort((a, b) => longest.get(b.symbolId)! - longest.get(a.symbolId)!);
  return Readable.from(ordered).map(
    async ({ read, ...symbol }: SeriesInput) => ({ ...symbol, prices: await read() }),
    { concurrency: READ_AHEAD },
  );
}

/** Pages that are never written, as most of `t` is not, take no memory. */
function sharedColumns(count: number): Columns {
  const floats = (): Float64Array => new Float64Array(new SharedArrayBuffer(count * 8));
  const volatilityLevels = new Uint8Array(new SharedArrayBuffer(count));
  return { t: floats(), h: floats(), l: floats(), c: floats(), volatilityLevels };
}

/** Counts the unbroken spans of one horizon, and those that rose. */
function countRises(closes: Float64Array, ranges: readonly IndexRange[], horizon: number): RiseCount {
  let spans = 0;
  let risen = 0;
  for (const { from, to } of ranges) {
    spans += Math.max(0, to - from - horizon);
    for (let i = from + horizon; i < to; i++) risen += Number(closes[i] > closes[i - horizon]);
  }
  return { spans, risen };
}
