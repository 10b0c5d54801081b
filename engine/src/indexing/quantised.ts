// The kernel's memory: a scratch area for each thread, the table of blocks, their segments by width, and the
// cache of norms. It is reserved for the most that the series could need; pages never written take no memory.
import { TIMEFRAMES, WINDOW_LENGTH, type IndexRange, type Timeframe } from '@echoes/core';
import * as layout from '../../kernel/layout';
import { createMemory, loadKernel } from '../kernel';
import type { Arena } from './arena';
import type { Block } from './blocks';
import { reserveNormCache, type NormCache } from './normCache';

/** Segments of width 1 are the closes. */
export const SEGMENT_WIDTHS = [6, 4, 3, 2, 1];

export interface QuantisedIndex {
  module: WebAssembly.Module;
  memory: WebAssembly.Memory;
  threads: number;
  scratchBytes: number;
  tableAt: number;
  /** By width. */
  segmentsAt: number[];
  normCache: NormCache;
  /** How many rows and closes there is room for, and how many the indexing threads have taken. */
  capacity: [rows: number, slots: number];
  taken: Int32Array;
}

const [ROWS, SLOTS] = [0, 1];
/** Vector loads reach this far past the values that they use. */
const OVERREACH = 512;
/** What WebAssembly's 4 GiB can hold. */
const MOST_SLOTS = 400e6;
const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

export async function reserveIndex(
  series: readonly { count: number }[],
  threads: number,
): Promise<QuantisedIndex> {
  const candles = series.reduce((sum, { count }) => sum + count, 0);
  // Blocks overlap, but no close is in more than two. None has fewer closes of its own than the shortest window.
  const slots = Math.min(2 * candles, MOST_SLOTS);
  const rows = Math.ceil(slots / 2 / WINDOW_LENGTH.min);
  let bytes = 0;
  const allocate = (size: number): number => {
    const at = bytes;
    bytes += Math.ceil(size / layout.CACHE_LINE) * layout.CACHE_LINE;
    return at;
  };
  for (let thread = 0; thread < threads; thread++) allocate(layout.START_RANGES + 8 * series.length);
  const tableAt = allocate(rows * layout.BLOCK_BYTES);
  const segmentsAt: number[] = [];
  for (const width of SEGMENT_WIDTHS) segmentsAt[width] = allocate((2 * slots) / width);
  const normCache = reserveNormCache({ candles, rows, slots, threads }, allocate);

  return {
    module: await loadKernel(),
    memory: createMemory(bytes + OVERREACH),
    threads,
    scratchBytes: tableAt / threads,
    tableAt,
    segmentsAt,
    normCache,
    capacity: [rows, slots],
    taken: new Int32Array(new SharedArrayBuffer(8)),
  };
}

/** Returns a function that stores one series' blocks and says where their rows are. Any thread may have one. */
export function blockWriter(
  index: QuantisedIndex,
  arena: Arena,
): (blocks: Block[], closes: Float64Array) => IndexRange {
  const table = new DataView(index.memory.buffer);
  const stored = new Int16Array(index.memory.buffer);
  const { kernel } = arena;

  const take = (what: number, amount: number): number => {
    const first = Atomics.add(index.taken, what, amount);
    if (first + amount > index.capacity[what])
      throw new Error('The archive has more candles than an index can hold.');
    return first;
  };

  return (blocks, closes) => {
    const input = arena.floats(layout.BLOCK_STARTS + layout.LONGEST_WINDOW);
    const output = new Int16Array(input.buffer, arena.floats(input.length).byteOffset);
    const firstRow = index.tableAt + take(ROWS, blocks.length) * layout.BLOCK_BYTES;
    let row = firstRow;
    let slot = take(
      SLOTS,
      blocks.reduce((sum, { count }) => sum + count, 0),
    );
    for (const { from, startsTo, unbrokenTo, count, centre, step } of blocks) {
      input.set(closes.subarray(from, from + count));
      kernel.toSteps(input.byteOffset, count, centre, step);
      table.setInt32(row + layout.BLOCK_SLOT, slot, true);
      table.setInt32(row + layout.BLOCK_COUNT, count, true);
      table.setInt32(row + layout.BLOCK_FROM, from, true);
      table.setInt32(row + layout.BLOCK_STARTS_TO, startsTo, true);
      table.setInt32(row + layout.BLOCK_UNBROKEN_TO, unbrokenTo, true);
      table.setFloat32(row + layout.BLOCK_ROUGHNESS, kernel.roughness(input.byteOffset, count), true);
      table.setFloat64(row + layout.BLOCK_CENTRE, centre / step, true);
      kernel.toTotals(input.byteOffset, count);
      for (const width of SEGMENT_WIDTHS) {
        // V8 copies shared memory byte by byte, unless both ends are aligned alike.
        const to = index.segmentsAt[width] / 2 + Math.floor(slot / width);
        const segments = output.subarray(to % 4, (to % 4) + count / width);
        kernel.writeSegments(input.byteOffset, count, width, segments.byteOffset);
        stored.set(segments, to);
      }
      slot += count;
      row += layout.BLOCK_BYTES;
    }
    return { from: firstRow, to: row };
  };
}

/** Puts the table in the order of the series, and returns each timeframe's rows. */
export function orderRows(
  { memory, tableAt, taken }: QuantisedIndex,
  series: readonly { timeframe: Timeframe; timesAt: number; rows: IndexRange }[],
): Record<Timeframe, IndexRange> {
  const table = Buffer.from(memory.buffer, tableAt, taken[ROWS] * layout.BLOCK_BYTES);
  const unordered = Buffer.from(table);
  let at = 0;
  const ranges = TIMEFRAMES.map((wanted) => {
    const from = tableAt + at;
    for (const [number, { timeframe, timesAt, rows }] of series.entries()) {
      if (timeframe !== wanted) continue;
      const end = at + unordered.copy(table, at, rows.from - tableAt, rows.to - tableAt);
      for (; at < end; at += layout.BLOCK_BYTES) {
        table.writeInt32LE(number, at + layout.BLOCK_SERIES);
        table.writeInt32LE(timesAt, at + layout.BLOCK_TIMES_AT);
      }
    }
    return [wanted, { from, to: tableAt + at }];
  });
  return Object.fromEntries(ranges) as Record<Timeframe, IndexRange>;
}

/** Orders the items by a golden-ratio sequence, so that any first few leave no wide gap. */
export function spreadEvenly<Item>(items: readonly Item[]): Item[] {
  const place = (i: number): number => (i * GOLDEN_SHARE) % 1;
  return [...items.keys()].sort((a, b) => place(a) - place(b)).map((i) => items[i]);
}
