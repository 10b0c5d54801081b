import { TIMEFRAMES, type IndexRange, type Timeframe } from '@echoes/core';
import * as layout from '../../kernel/layout';
import { instantiateKernel, loadKernel } from '../kernel';
import type { Block } from './blocks';

/** The kernel's view of the archive: scratch areas, then the table of blocks, then their segments by width. */
export interface QuantisedIndex {
  module: WebAssembly.Module;
  memory: WebAssembly.Memory;
  scratchBytes: number;
  /** The addresses of each timeframe's rows. Any first part of them is an even sample of the whole. */
  rows: Record<Timeframe, IndexRange>;
  /** By width. Segments of width 1 are the closes. */
  segmentsAt: number[];
}

export interface SeriesBlock {
  block: Block;
  /** The series' number in the index. */
  series: number;
  timesAt: number;
  closes: Float64Array;
}

const PAGE_BYTES = 65_536;
/** Vector loads reach this far past the segments that they use. */
const OVERREACH = 512;
const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

/** Segments are stored in the order that they are scanned, so that a search reads memory straight through. */
export async function quantiseBlocks(
  blocks: Record<Timeframe, SeriesBlock[]>,
  seriesCount: number,
  threads: number,
): Promise<QuantisedIndex> {
  const scratchBytes =
    Math.ceil((layout.START_RANGES + 8 * seriesCount) / layout.CACHE_LINE) * layout.CACHE_LINE;
  let bytes = threads * scratchBytes;
  const allocate = (size: number): IndexRange => ({ from: bytes, to: (bytes += size) });
  const rows = Object.fromEntries(
    TIMEFRAMES.map((timeframe) => [timeframe, allocate(blocks[timeframe].length * layout.BLOCK_BYTES)]),
  ) as QuantisedIndex['rows'];
  let slots = 0;
  for (const { block } of Object.values(blocks).flat()) slots += block.count;
  const segmentsAt = [0];
  for (let width = 1; width <= layout.WIDEST_SEGMENT; width++) {
    segmentsAt.push(allocate(2 * Math.floor(slots / width)).from);
  }

  const pages = Math.ceil((bytes + OVERREACH) / PAGE_BYTES);
  const memory = new WebAssembly.Memory({ initial: pages, maximum: pages, shared: true });
  const module = await loadKernel();
  const kernel = instantiateKernel(module, memory);
  const table = new DataView(memory.buffer);
  // No search uses the first scratch area yet.
  const staging = new Float64Array(memory.buffer, 0, layout.BLOCK_STARTS + layout.LONGEST_WINDOW);

  let slot = 0;
  for (const timeframe of TIMEFRAMES) {
    let row = rows[timeframe].from;
    for (const { block, series, timesAt, closes } of spreadEvenly(blocks[timeframe])) {
      const { from, count, centre, step } = block;
      staging.set(closes.subarray(from, from + count));
      kernel.toSteps(0, count, centre, step);
      table.setInt32(row + layout.BLOCK_SLOT, slot, true);
      table.setInt32(row + layout.BLOCK_SERIES, series, true);
      table.setInt32(row + layout.BLOCK_FROM, from, true);
      table.setInt32(row + layout.BLOCK_STARTS_TO, block.startsTo, true);
      table.setInt32(row + layout.BLOCK_UNBROKEN_TO, block.unbrokenTo, true);
      table.setInt32(row + layout.BLOCK_TIMES_AT, timesAt, true);
      table.setFloat32(row + layout.BLOCK_ROUGHNESS, kernel.roughness(0, count), true);
      table.setFloat64(row + layout.BLOCK_CENTRE, centre / step, true);
      kernel.toTotals(0, count);
      for (let width = 1; width <= layout.WIDEST_SEGMENT; width++) {
        kernel.writeSegments(0, count, width, segmentsAt[width] + 2 * Math.floor(slot / width));
      }
      slot += count;
      row += layout.BLOCK_BYTES;
    }
  }
  return { module, memory, scratchBytes, rows, segmentsAt };
}

/** Orders the items by a golden-ratio sequence, so that any first few leave no wide gap. */
function spreadEvenly<Item>(items: readonly Item[]): Item[] {
  const place = (i: number): number => (i * GOLDEN_SHARE) % 1;
  return [...items.keys()].sort((a, b) => place(a) - place(b)).map((i) => items[i]);
}
