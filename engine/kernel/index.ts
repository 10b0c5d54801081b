// AssemblyScript. It only ever rules spans out; docs/engine.md says why it cannot rule out a match.
import { listCandidates } from './candidates';
import { filterByCorrelation } from './correlation';
import * as layout from './layout';
import { addToCounter, filterBySegments, filterOnePhase } from './segments';

export { addRival, clearRivals, configureCandidates, scoreToBeat } from './candidates';
export { listExtremes, writeAtrShares, writeDecimals } from './columns';
export { configureCorrelation } from './correlation';
export { configureNormCache, configureSmoothing } from './norms';
export { roughness, toSteps, toTotals, writeSegments } from './quantise';
export { configureSegments, skipSegments } from './segments';
export { listClearBits } from './vectors';

/**
 * Scans the table's rows from `row`, `stride` bytes apart, until one has candidates. Returns that row, or else
 * one at or past `end`. A span has a selected start, and `reach` unbroken candles from there.
 * With a `sample` of 0 or more, each block gives only the starts of one phase, and another for the next sample.
 */
export function scan(scratch: usize, row: usize, end: usize, stride: usize, reach: i32, sample: i32): usize {
  for (; row < end; row += stride) {
    const from = load<i32>(row, layout.BLOCK_FROM);
    const selected = scratch + layout.START_RANGES + 8 * load<i32>(row, layout.BLOCK_SERIES);
    const to = min(load<i32>(selected, 4), load<i32>(row, layout.BLOCK_STARTS_TO));
    const first = max(0, load<i32>(selected) - from);
    const last = min(to - 1, load<i32>(row, layout.BLOCK_UNBROKEN_TO) - reach) - from;
    if (first > last) continue;
    const starts =
      sample < 0
        ? filterBySegments(scratch, row, first, last)
        : filterOnePhase(scratch, row, first, last, sample);
    addToCounter(scratch + layout.TESTED_STARTS, starts);
    if (starts == 0) continue;
    const candidates = listCandidates(scratch, row, filterByCorrelation(scratch, row, starts));
    store<i32>(scratch, candidates, layout.CANDIDATE_COUNT);
    if (candidates > 0) break;
  }
  return row;
}
