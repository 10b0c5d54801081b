import type { IndexRange } from '@echoes/core';
import * as layout from '../../kernel/layout';
import { configureCorrelationTest, configureSegmentTest, type Sizes } from './configure';
import type { Series } from '../indexing/types';
import type { WorkerContext } from './context';
import { segmentCount, type Query } from './query';

export interface Scan {
  query: Query;
  threshold: number;
  sizes?: Sizes;
  rows: IndexRange;
  /** A span has a start that the context wants, and this many unbroken candles from there. */
  reach: number;
  /** The segment tests take whole blocks, so they do not pay where few starts are wanted. */
  sparse: boolean;
}

/** Taken off a threshold, since a score just under it may round up to it. */
const SCORE_MARGIN = 1e-8;

/** A scan of enough rows tries each promising segment width on a few, and keeps the one that did least work. */
const TRIAL_BYTES = 24 * layout.BLOCK_BYTES;
const FEWEST_BYTES_FOR_TRIALS = 8 * TRIAL_BYTES;

export function rowsOf({ from, to }: IndexRange, fromShare: number, toShare: number): IndexRange {
  const rowAt = (share: number): number =>
    from + Math.ceil(((to - from) / layout.BLOCK_BYTES) * share) * layout.BLOCK_BYTES;
  return { from: rowAt(fromShare), to: rowAt(toShare) };
}

/** Reports every span of the rows that scores the threshold and has no better rival, and few others. Returns how many it scanned. */
export function scanBlocks(
  context: WorkerContext,
  job: Scan,
  report: (series: Series, start: number, lowestScore: number, highestScore: number, row: number) => void,
): number {
  const { kernel, scratch, ints, memory } = context;
  const { query, rows, reach } = job;
  const threshold = job.threshold - SCORE_MARGIN;
  configureCorrelationTest(context, query, threshold, job.sizes);
  let row = rows.from;
  let scanned = 0;
  const scanTo = (end: number): number => {
    ints.fill(0, layout.SCANNED_STARTS / 4, layout.CANDIDATE_COUNT / 4);
    for (; (row = kernel.scan(scratch, row, end, reach)) < end; row += layout.BLOCK_BYTES) {
      const series = context.index.series[memory.getInt32(row + layout.BLOCK_SERIES, true)];
      for (let i = 0; i < ints[layout.CANDIDATE_COUNT / 4]; i++) {
        const at = scratch + layout.CANDIDATES + i * layout.CANDIDATE_BYTES;
        report(
          series,
          memory.getInt32(at + 8, true),
          memory.getFloat32(at + 12, true),
          memory.getFloat64(at, true),
          row,
        );
      }
    }
    return (scanned += ints[layout.SCANNED_STARTS / 4]);
  };

  if (job.sparse) {
    kernel.skipSegments();
    return scanTo(rows.to);
  }
  let leastCost = correlationCost(query);
  for (const width of rows.to - rows.from < FEWEST_BYTES_FOR_TRIALS ? [] : query.widths) {
    const segments = segmentCount(query.length, width);
    if (outerCost(width, segments) >= leastCost) break;
    if (!configureSegmentTest(context, query, width, threshold)) continue;
    scanTo(Math.min(rows.to, row + TRIAL_BYTES));
    const laterCost =
      ints[layout.TESTED_POSITIONS / 4] * phasesCost(width, segments) +
      ints[layout.TESTED_STARTS / 4] * correlationCost(query);
    const cost = outerCost(width, segments) + laterCost / Math.max(1, ints[layout.SCANNED_STARTS / 4]);
    if (cost < leastCost) [leastCost, query.width] = [cost, width];
  }
  configureSegmentTest(context, query, query.width, threshold);
  return scanTo(rows.to);
}

// The measured cost of each test, about in nanoseconds. These steer the speed alone, never the result.

/** For each start. */
function outerCost(width: number, segments: number): number {
  return (1 + (width > 1 ? 0.075 : 0.04) * segments) / width;
}

/** For each position tested. */
function phasesCost(width: number, segments: number): number {
  return 3 + (width > 4 ? 0.45 : 0.3) * segments;
}

/** For each start tested. */
function correlationCost({ pattern, resampled }: Query): number {
  return 6 + 0.07 * pattern.length + (resampled ? 20 : 0);
}
