import type { IndexRange } from '@echoes/core';
import * as layout from '../../kernel/layout';
import type { Series } from '../indexing/types';
import {
  configureCorrelationTest,
  configureSegmentTest,
  configureWidestTest,
  hasCachedNorms,
  type Sizes,
} from './configure';
import type { WorkerContext } from './context';
import { segmentCount, type Query } from './query';

export interface Scan {
  query: Query;
  threshold: number;
  sizes?: Sizes;
  /** A span has a selected start, and this many unbroken candles from there. */
  reach: number;
  /** Hears of every span that scores the threshold and has no better rival, and of few others. */
  report(series: Series, start: number, lowestScore: number, highestScore: number, row: number): void;
}

/** Each promising segment width is tried on this many rows, and the one that did least work is kept. */
const TRIAL_BYTES = 24 * layout.BLOCK_BYTES;
/** They are tried again once the threshold has moved by this share of its distance from 1. */
const RETRIAL_SHIFT = 0.15;

export function rowsOf({ from, to }: IndexRange, fromShare: number, toShare: number): IndexRange {
  const rowAt = (share: number): number =>
    from + Math.ceil(((to - from) / layout.BLOCK_BYTES) * share) * layout.BLOCK_BYTES;
  return { from: rowAt(fromShare), to: rowAt(toShare) };
}

/** Runs the kernel as it is configured, and returns how many starts it took. The kernel describes `sample`. */
export function scanRows(
  context: WorkerContext,
  job: Scan,
  { from, to }: IndexRange,
  stride = layout.BLOCK_BYTES,
  sample = -1,
): number {
  const { kernel, scratch, ints, memory } = context;
  ints.fill(0, layout.SCANNED_STARTS / 4, layout.CANDIDATE_COUNT / 4);
  for (let row = from; (row = kernel.scan(scratch, row, to, stride, job.reach, sample)) < to; row += stride) {
    const series = context.index.series[memory.getInt32(row + layout.BLOCK_SERIES, true)];
    for (let i = 0; i < ints[layout.CANDIDATE_COUNT / 4]; i++) {
      const at = scratch + layout.CANDIDATES + i * layout.CANDIDATE_BYTES;
      const lowest = memory.getFloat32(at + 12, true);
      const highest = memory.getFloat64(at, true);
      job.report(series, memory.getInt32(at + 8, true), lowest, highest, row);
    }
  }
  return ints[layout.SCANNED_STARTS / 4];
}

/**
 * Configures the kernel, and returns a function that scans rows until it is configured for something else.
 * A scan that `isLong` tries segment widths on its first rows, and has the norms of the best one cached.
 */
export function startScan(context: WorkerContext, job: Scan, isLong: boolean): (rows: IndexRange) => void {
  const { ints } = context;
  const { query, threshold } = job;
  const retries = isLong && Math.abs(threshold - query.triedAt) > RETRIAL_SHIFT * (1 - threshold);
  const untried = retries ? [...query.widths] : [];
  if (retries) query.triedAt = threshold;
  let leastCost = correlationCost(query);
  let isSettled = false;
  configureCorrelationTest(context, query, threshold, job.sizes);

  return ({ from, to }) => {
    while (untried.length > 0 && from < to) {
      const width = untried.shift()!;
      const segments = segmentCount(query.length, width);
      const firstCost = outerCost(width, segments, hasCachedNorms(context, query, width));
      if (firstCost >= leastCost || !configureSegmentTest(context, query, width, threshold)) continue;
      const rows = { from, to: Math.min(to, from + TRIAL_BYTES) };
      const scanned = scanRows(context, job, rows);
      from = rows.to;
      const laterCost =
        ints[layout.TESTED_POSITIONS / 4] * phasesCost(width, segments) +
        ints[layout.TESTED_STARTS / 4] * correlationCost(query);
      const cost = firstCost + laterCost / scanned;
      if (cost < leastCost) [leastCost, query.width] = [cost, width];
    }
    if (from === to) return;
    if (!isSettled) configureWidestTest(context, query, query.width, threshold, isLong);
    isSettled = true;
    scanRows(context, job, { from, to });
  };
}

// The measured cost of each test, about in nanoseconds. These steer the speed alone, never the result.

/** For each start. */
function outerCost(width: number, segments: number, hasNorms: boolean): number {
  return ((hasNorms ? 0.35 : 1.4) + 0.03 * segments) / width;
}

/** For each position tested. */
function phasesCost(width: number, segments: number): number {
  return (2 + 0.2 * segments) * Math.ceil(width / 4);
}

/** For each start tested. */
function correlationCost({ pattern, resampled }: Query): number {
  return 5 + 0.08 * pattern.length + (resampled ? 20 : 0);
}
