// AssemblyScript. It only ever rules spans out; docs/matching.md says why it cannot rule out a match.
import { siftCells } from './cells';
import { prefetchCloses, siftCloses } from './fine';
import { judge } from './judge';
import {
  BLOCK_BYTES,
  BLOCK_FROM,
  BLOCK_ROUGHNESS,
  BLOCK_SERIES,
  BLOCK_SLOT,
  BLOCK_STARTS_TO,
  BLOCK_UNBROKEN_TO,
  SCANNED_STARTS,
  CANDIDATE_COUNT,
  TESTED_STARTS,
  WANTED,
} from './layout';
import { tally } from './tally';

export { aimCells, listClearBits, skipCells } from './cells';
export { aimFine } from './fine';
export { aimJudge, scoreToBeat } from './judge';
export { roughness, toSteps, toTotals, writeCells } from './sketch';

/**
 * Scans the table's rows from `row` until one has candidates, and returns that row, or else `end`.
 * A span has a wanted start, and `reach` unbroken candles from there.
 */
export function scan(scratch: usize, row: usize, end: usize, reach: i32): usize {
  for (; row < end; row += BLOCK_BYTES) {
    const from = load<i32>(row, BLOCK_FROM);
    const wanted = scratch + WANTED + 8 * load<i32>(row, BLOCK_SERIES);
    const to = min(load<i32>(wanted, 4), load<i32>(row, BLOCK_STARTS_TO));
    const first = max(0, load<i32>(wanted) - from);
    const last = min(to - 1, load<i32>(row, BLOCK_UNBROKEN_TO) - reach) - from;
    if (first > last) continue;
    const slot = load<u32>(row, BLOCK_SLOT);
    prefetchCloses(scratch, slot + first, last - first);
    const starts = siftCells(scratch, slot, first, last, load<f32>(row, BLOCK_ROUGHNESS));
    tally(scratch + SCANNED_STARTS, last + 1);
    tally(scratch + TESTED_STARTS, starts);
    if (starts == 0) continue;
    const candidates = judge(scratch, row, siftCloses(scratch, slot, starts, first, last));
    store<i32>(scratch, candidates, CANDIDATE_COUNT);
    if (candidates > 0) break;
  }
  return row;
}
