import type { IndexRange, Timeframe } from '@echoes/core';
import {
  BLOCK_BYTES,
  BLOCK_SERIES,
  CANDIDATE_BYTES,
  CANDIDATE_COUNT,
  CANDIDATES,
  SCANNED_STARTS,
  TESTED_POSITIONS,
  TESTED_STARTS,
} from '../../kernel/layout';
import { aimCellTest } from './cell-test';
import { aimFineTest, type Sizes } from './fine-test';
import type { Lane } from './lane';
import { cellCount, type Probe } from './probe';

export interface Scan {
  probe: Probe;
  threshold: number;
  sizes: Sizes;
  rows: IndexRange;
  /** A span has a start that the lane wants, and this many unbroken candles from there. */
  reach: number;
  /** The cell tests take whole blocks, so they do not pay where few starts are wanted. */
  sparse: boolean;
}

/** Taken off a threshold, since a score just under it may round up to it. */
const SCORE_MARGIN = 1e-8;

/** A scan of enough rows tries each promising cell width on a few, and keeps the one that did least work. */
const TRIAL_BYTES = 24 * BLOCK_BYTES;
const FEWEST_BYTES_FOR_TRIALS = 8 * TRIAL_BYTES;

export function rowsOf(
  { sketches }: Lane,
  timeframe: Timeframe,
  fromShare: number,
  toShare: number,
): IndexRange {
  const { from, to } = sketches.rows[timeframe];
  const rowAt = (share: number): number =>
    from + Math.ceil(((to - from) / BLOCK_BYTES) * share) * BLOCK_BYTES;
  return { from: rowAt(fromShare), to: rowAt(toShare) };
}

/** Reports every span of the rows that scores the threshold and has no better rival, and few others. */
export function scan(
  lane: Lane,
  job: Scan,
  report: (series: number, start: number, highestScore: number) => void,
): void {
  const { kernel, scratch, ints, memory } = lane;
  const { probe, rows, reach } = job;
  const threshold = job.threshold - SCORE_MARGIN;
  aimFineTest(lane, probe, threshold, job.sizes);
  let row = rows.from;
  const scanTo = (end: number): void => {
    for (; (row = kernel.scan(scratch, row, end, reach)) < end; row += BLOCK_BYTES) {
      const series = memory.getInt32(row + BLOCK_SERIES, true);
      for (let i = 0; i < ints[CANDIDATE_COUNT / 4]; i++) {
        const at = scratch + CANDIDATES + i * CANDIDATE_BYTES;
        report(series, memory.getInt32(at + 8, true), memory.getFloat64(at, true));
      }
    }
  };

  if (job.sparse) {
    kernel.skipCells();
    return scanTo(rows.to);
  }
  let leastCost = fineCost(probe);
  for (const width of rows.to - rows.from < FEWEST_BYTES_FOR_TRIALS ? [] : probe.widths) {
    const cells = cellCount(probe.length, width);
    if (outerCost(width, cells) >= leastCost) break;
    if (!aimCellTest(lane, probe, width, threshold)) continue;
    ints.fill(0, SCANNED_STARTS / 4, CANDIDATE_COUNT / 4);
    scanTo(Math.min(rows.to, row + TRIAL_BYTES));
    const laterCost =
      ints[TESTED_POSITIONS / 4] * phasesCost(width, cells) + ints[TESTED_STARTS / 4] * fineCost(probe);
    const cost = outerCost(width, cells) + laterCost / Math.max(1, ints[SCANNED_STARTS / 4]);
    if (cost < leastCost) [leastCost, probe.width] = [cost, width];
  }
  aimCellTest(lane, probe, probe.width, threshold);
  scanTo(rows.to);
}

// The measured cost of each test, about in nanoseconds. These steer the speed alone, never the result.

/** For each start. */
function outerCost(width: number, cells: number): number {
  return (1 + (width > 1 ? 0.075 : 0.04) * cells) / width;
}

/** For each position tested. */
function phasesCost(width: number, cells: number): number {
  return 3 + (width > 4 ? 0.45 : 0.3) * cells;
}

/** For each start tested. */
function fineCost({ pattern, resampled }: Probe): number {
  return 6 + 0.07 * pattern.length + (resampled ? 20 : 0);
}
