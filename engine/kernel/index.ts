// AssemblyScript. It only ever rules spans out; docs/engine.md says why it cannot rule out a match.
import { addToCounter, filterBySegments } from './segments';
import { prefetchCloses, filterByCorrelation } from './correlation';
import { listCandidates } from './candidates';
import * as layout from './layout';

export { configureSegments, listClearBits, skipSegments } from './segments';
export { configureCorrelation } from './correlation';
export { addRival, configureCandidates, scoreToBeat } from './candidates';
export { roughness, toSteps, toTotals, writeSegments } from './quantise';

/**
 * Scans the table's rows from `row` until one has candidates, and returns that row, or else `end`.
 * A span has a wanted start, and `reach` unbroken candles from there.
 */
export function scan(scratch: usize, row: usize, end: usize, reach: i32): usize {
  for (; row < end; row += layout.BLOCK_BYTES) {
    const from = load<i32>(row, layout.BLOCK_FROM);
    const startRanges = scratch + layout.START_RANGES + 8 * load<i32>(row, layout.BLOCK_SERIES);
    const to = min(load<i32>(startRanges, 4), load<i32>(row, layout.BLOCK_STARTS_TO));
    const first = max(0, load<i32>(startRanges) - from);
    const last = min(to - 1, load<i32>(row, layout.BLOCK_UNBROKEN_TO) - reach) - from;
    if (first > last) continue;
    const slot = load<u32>(row, layout.BLOCK_SLOT);
    prefetchCloses(scratch, slot + first, last - first);
    const starts = filterBySegments(scratch, slot, first, last, load<f32>(row, layout.BLOCK_ROUGHNESS));
    addToCounter(scratch + layout.SCANNED_STARTS, last + 1 - first);
    addToCounter(scratch + layout.TESTED_STARTS, starts);
    if (starts == 0) continue;
    const candidates = listCandidates(scratch, row, filterByCorrelation(scratch, slot, starts, first, last));
    store<i32>(scratch, candidates, layout.CANDIDATE_COUNT);
    if (candidates > 0) break;
  }
  return row;
}
