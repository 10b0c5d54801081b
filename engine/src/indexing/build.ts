import { Readable } from 'node:stream';
import { findBreaks, rangesBetween, type Timeframe } from '@echoes/core';
import type { PriceColumns, SeriesInput } from '../types';
import { cutIntoBlocks } from './blocks';
import { Calendars } from './calendars';
import { quantiseBlocks, type SeriesBlock } from './quantised';
import { riseWords, writeRises } from './rises';
import type { Columns, SeriesEntry, SharedIndex } from './types';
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
    const breaks = findBreaks(prices, timeframe);
    const ranges = rangesBetween(breaks, count);
    for (const block of pegged ? [] : ranges.flatMap((range) => cutIntoBlocks(closes, range))) {
      blocks[timeframe].push({ block, series: entries.length, timesAt, closes });
    }
    const rises = new Int32Array(riseWords(count));
    writeRises(closes, rises);
    entries.push({ ...symbol, timesAt, pricesAt, breaks, unbroken: ranges, rises });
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
