// How common a window's shape is. Counting every similar span would take longer than the search itself, so
// blocks are counted in a fixed order until the estimate is close enough. A rare shape is counted in full.
import { FREQUENT_SIMILARITY, type Frequency, type IndexRange } from '@echoes/core';
import type { Series } from '../indexing/types';
import { clearRivals, type WorkerContext } from '../pruning/context';
import { rowsOf, scanBlocks } from '../pruning/scan';
import { selectStarts, type Criteria } from './scanner';
import { scorerFor } from './score';
import { startsIn } from './selection';
import { candlesBefore, closesOf, shareTime, spanOf, type Span } from './span';

const THRESHOLD = FREQUENT_SIMILARITY / 100;

/** Against the estimate. The promised error of a fifth is four of these. */
const STANDARD_ERROR = 0.05;
/** The error cannot be judged from fewer blocks with a similar span in them. */
const FEWEST_BLOCKS = 40;
const FIRST_SHARE = 0.004;
const GROWTH = 1.5;

export function estimateFrequency(context: WorkerContext, criteria: Criteria, window: Span): Frequency {
  const { timeframe, slices, horizon, queries, pattern } = criteria;
  const { length } = window;
  const reach = length + horizon;
  let allStarts = 0;
  let overlapping = 0;
  for (const slice of slices) {
    const { series } = slice;
    const starts = startsIn(slice, length, horizon);
    allStarts += countUnbroken(series, starts, reach);
    const from = Math.max(starts.from, candlesBefore(series, window.startT) + 1 - length);
    const to = Math.min(starts.to, candlesBefore(series, window.endT + 1));
    overlapping += countUnbroken(series, { from, to }, reach);
  }
  if (allStarts === overlapping) return { sharePct: null };

  const score = scorerFor(pattern);
  const hitsByBlock = new Map<number, number>();
  clearRivals(context);
  selectStarts(context, slices, (slice) => startsIn(slice, length, horizon));
  let scanned = 0;
  let hits = 0;
  let squares = 0;
  for (let from = 0, to = FIRST_SHARE; from < 1; from = to, to = Math.min(1, to * GROWTH)) {
    const rows = rowsOf(context.quantised.rows[timeframe], from, to);
    const job = { query: queries[0], threshold: THRESHOLD, rows, reach, sparse: false };
    scanned += scanBlocks(context, job, (series, start, lowest, _, row) => {
      const span = spanOf(series, start, length);
      if (shareTime(span, window) || (lowest < THRESHOLD && score(closesOf(span)) < THRESHOLD)) return;
      const before = hitsByBlock.get(row) ?? 0;
      hitsByBlock.set(row, before + 1);
      hits++;
      squares += 2 * before + 1;
    });
    if (hitsByBlock.size >= FEWEST_BLOCKS && (1 - to) * squares <= (STANDARD_ERROR * hits) ** 2) break;
  }
  return { sharePct: (100 * hits * (allStarts / scanned)) / (allStarts - overlapping) };
}

/** How many of these starts have `reach` unbroken candles from there. */
function countUnbroken(series: Series, starts: IndexRange, reach: number): number {
  let count = 0;
  for (const { from, to } of series.unbroken) {
    count += Math.max(0, Math.min(starts.to, to + 1 - reach) - Math.max(starts.from, from));
  }
  return count;
}
