// How common a window's shape is. Counting every similar span would take longer than the search itself, so a
// sample is counted, in a fixed order, until its estimate is close enough. A rare shape is counted in full.
import { FREQUENT_SIMILARITY, type IndexRange } from '@echoes/core';
import { BLOCK_BYTES } from '../../kernel/layout';
import { spreadEvenly } from '../indexing/quantised';
import type { Series } from '../indexing/types';
import { configureCorrelationTest, configureSegmentTest } from '../pruning/configure';
import { clearRivals, type WorkerContext } from '../pruning/context';
import { scanRows, type Scan } from '../pruning/scan';
import { selectStarts, type Criteria } from './scanner';
import { scorerFor } from './score';
import { startsIn } from './selection';
import { candlesBefore, closesOf, shareTime, spanOf, type Span } from './span';

const THRESHOLD = FREQUENT_SIMILARITY / 100;

/** Against the estimate. The promised error of a fifth is four of these. */
const STANDARD_ERROR = 0.05;
/** The error cannot be judged from fewer blocks with a similar span in them. */
const FEWEST_BLOCKS = 30;
/** A batch takes every so-manyth block. */
const BATCHES = spreadEvenly(Array.from({ length: 127 }, (_, i) => i));

/** The percentage of candidates that are similar, or NaN if there are none. */
export function estimateFrequency(context: WorkerContext, criteria: Criteria, window: Span): number {
  const { slices, horizon } = criteria;
  const { length } = window;
  let allStarts = 0;
  let overlapping = 0;
  for (const slice of slices) {
    const { series } = slice;
    const starts = startsIn(slice, length, horizon);
    allStarts += countUnbroken(series, starts, length + horizon);
    const from = Math.max(starts.from, candlesBefore(series, window.startT) + 1 - length);
    const to = Math.min(starts.to, candlesBefore(series, window.endT + 1));
    overlapping += countUnbroken(series, { from, to }, length + horizon);
  }
  return (100 * estimateSimilar(context, criteria, window, allStarts)) / (allStarts - overlapping);
}

/**
 * Neighbouring starts are alike, so a block gives only those of one phase at a time. Its count is one draw of a
 * cluster sample, whose variance says when to stop.
 */
function estimateSimilar(
  context: WorkerContext,
  criteria: Criteria,
  window: Span,
  allStarts: number,
): number {
  const { timeframe, slices, horizon, pattern } = criteria;
  const [query] = criteria.queries;
  const { length, usualWidth } = query;
  const score = scorerFor(pattern);
  let [scanned, hits, squares, blocks, lastRow, hitsInRow] = [0, 0, 0, 0, 0, 0];
  const report: Scan['report'] = (series, start, lowest, _, row) => {
    const span = spanOf(series, start, length);
    if (shareTime(span, window) || (lowest < THRESHOLD && score(closesOf(span)) < THRESHOLD)) return;
    if (row !== lastRow) [lastRow, hitsInRow, blocks] = [row, 0, blocks + 1];
    squares += 2 * hitsInRow++ + 1;
    hits++;
  };

  clearRivals(context);
  selectStarts(context, slices, (slice) => startsIn(slice, length, horizon));
  configureCorrelationTest(context, query, THRESHOLD);
  const phases = configureSegmentTest(context, query, usualWidth, THRESHOLD) ? usualWidth : 1;
  if (phases === 1) configureSegmentTest(context, query, 1, THRESHOLD);
  const job = { query, threshold: THRESHOLD, reach: length + horizon, report };
  const { from, to } = context.index.rows[timeframe];
  for (let sample = 0; sample < phases; sample++) {
    for (const batch of BATCHES) {
      scanned += scanRows(
        context,
        job,
        { from: from + batch * BLOCK_BYTES, to },
        BATCHES.length * BLOCK_BYTES,
        sample,
      );
      const share = scanned / allStarts;
      const draws = (share * phases * (to - from)) / BLOCK_BYTES;
      const variance = (1 - share) * (squares - hits ** 2 / draws);
      if (blocks >= FEWEST_BLOCKS && variance <= (STANDARD_ERROR * hits) ** 2) return hits / share;
    }
  }
  return hits;
}

/** How many of these starts have `reach` unbroken candles from there. */
function countUnbroken(series: Series, starts: IndexRange, reach: number): number {
  let count = 0;
  for (const { from, to } of series.unbroken) {
    count += Math.max(0, Math.min(starts.to, to + 1 - reach) - Math.max(starts.from, from));
  }
  return count;
}
