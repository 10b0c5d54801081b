// How common a window's shape is. Counting every span that is similar to a common shape would take far longer than
// the search, so a sample is counted, in a fixed order, until its estimate is close enough. A rare shape would
// need most of the archive in its sample, so the search itself counts that one in full.
import type { Frequency } from '@echoes/core';
import { BLOCK_BYTES } from '../../kernel/layout';
import { spreadEvenly } from '../indexing/quantised';
import { configureCorrelationTest, configureWidestTest } from '../pruning/configure';
import type { WorkerContext } from '../pruning/context';
import { scanRows, type Scan } from '../pruning/scan';
import { SIMILAR_SCORE, type Criteria } from './scanner';
import { scorerFor } from './score';
import { countUnbroken, startsIn } from './selection';
import { candlesBefore, closesOf, shareTime, spanOf, type Span } from './span';

/** Against the estimate. The formula ignores how evenly the sample is spread, so real errors are about two thirds. */
const STANDARD_ERROR = 0.06;
/** The error cannot be judged from fewer blocks with a similar span in them. */
const FEWEST_BLOCKS = 30;
/** A shape is rare if a pilot sample of this size suggests fewer similar spans than this in all. */
const PILOT = { share: 0.005, starts: 8000 };
const RARE_BELOW = 5000;
/** Over this many starts, sampling errs far more than the kernel's rounding does, so exact scores would add nothing. */
const ROUNDED_SCORES = { fromStarts: 200_000, widestBounds: 0.1 };
const ENOUGH_CANDIDATES = 500_000;
/** A batch takes every so-manyth block. */
const BATCHES = spreadEvenly(Array.from({ length: 127 }, (_, i) => i));

/**
 * Neighbouring starts are alike, so a block gives only those of one phase at a time. Its count is one draw of a
 * cluster sample, whose variance says when to stop.
 */
export class FrequencySample {
  readonly isRare: boolean;
  readonly isSimilar: NonNullable<Criteria['isSimilar']>;
  /** Candidates, and spans that would be if they did not share time with the window. */
  private readonly allStarts: number;
  private batches = 0;
  private scanned = 0;
  private hits = 0;
  private squaredHits = 0;
  private blocksWithHits = 0;

  /** Takes the pilot sample. */
  constructor(
    private readonly context: WorkerContext,
    private readonly criteria: Criteria,
    private readonly window: Span,
  ) {
    const score = scorerFor(criteria.pattern);
    this.isSimilar = (span, lowestScore) =>
      !shareTime(span, window) && (lowestScore >= SIMILAR_SCORE || score(closesOf(span)) >= SIMILAR_SCORE);
    this.allStarts = criteria.selection.startsOf(window.length, criteria.horizon).count;
    this.extendTo(Math.max(PILOT.starts, PILOT.share * this.allStarts));
    this.isRare = !this.isEnough() && this.estimateSoFar() < RARE_BELOW;
  }

  /** How many candidates are similar. */
  estimate(): number {
    this.extendTo(Infinity);
    return this.estimateSoFar();
  }

  frequencyOf(similar: number): Frequency {
    const candidates = Math.round(this.allStarts * this.candidateShare());
    return { sharePct: candidates === 0 ? null : (100 * similar) / candidates };
  }

  private estimateSoFar(): number {
    return this.hits && this.hits * (this.allStarts / this.scanned);
  }

  private isEnough(): boolean {
    const { hits, scanned, allStarts } = this;
    const { from, to } = this.context.index.rows[this.criteria.timeframe];
    const draws = (this.batches / BATCHES.length) * ((to - from) / BLOCK_BYTES);
    const variance = (1 - scanned / allStarts) * (this.squaredHits - hits ** 2 / draws);
    return (
      scanned === allStarts ||
      (this.blocksWithHits >= FEWEST_BLOCKS && variance <= (STANDARD_ERROR * hits) ** 2)
    );
  }

  private extendTo(starts: number): void {
    if (this.isEnough()) return;
    const { context } = this;
    const { timeframe, selection, horizon, queries } = this.criteria;
    const [query] = queries;
    const { length } = query;
    let lastRow = 0;
    let hitsInRow = 0;
    const report: Scan['report'] = (series, start, lowestScore, highestScore, row) => {
      const rounded = (lowestScore + highestScore) / 2;
      const rounds =
        this.allStarts >= ROUNDED_SCORES.fromStarts &&
        highestScore - lowestScore < ROUNDED_SCORES.widestBounds;
      if (rounds && rounded < SIMILAR_SCORE) return;
      if (!this.isSimilar(spanOf(series, start, length), rounds ? rounded : lowestScore)) return;
      hitsInRow = row === lastRow ? hitsInRow + 1 : 1;
      lastRow = row;
      this.blocksWithHits += Number(hitsInRow === 1);
      this.squaredHits += 2 * hitsInRow - 1;
      this.hits++;
    };

    context.kernel.clearRivals(context.scratch);
    context.startRanges.set(selection.startsOf(length, horizon).ranges);
    configureCorrelationTest(context, query, SIMILAR_SCORE);
    const phases = configureWidestTest(context, query, query.usualWidth, SIMILAR_SCORE);
    const job = { query, threshold: SIMILAR_SCORE, reach: length + horizon, report };
    const { from, to } = context.index.rows[timeframe];
    for (
      ;
      this.batches < phases * BATCHES.length && this.scanned < starts && !this.isEnough();
      this.batches++
    ) {
      const rows = { from: from + BATCHES[this.batches % BATCHES.length] * BLOCK_BYTES, to };
      const sample = Math.floor(this.batches / BATCHES.length);
      this.scanned += scanRows(context, job, rows, BATCHES.length * BLOCK_BYTES, sample);
    }
  }

  /** The share of all starts that share no time with the window. The first series are an even sample of all. */
  private candidateShare(): number {
    const { selection, horizon } = this.criteria;
    const { length, startT, endT } = this.window;
    const [fromOf, toOf] = [startT, endT + 1].map(candlesBefore);
    let all = 0;
    let overlapping = 0;
    for (const slice of selection.slices) {
      const starts = startsIn(slice, length, horizon);
      const from = Math.max(starts.from, fromOf(slice.series) + 1 - length);
      const to = Math.min(starts.to, toOf(slice.series));
      all += countUnbroken(slice.series, starts, length + horizon);
      overlapping += countUnbroken(slice.series, { from, to }, length + horizon);
      if (all - overlapping > ENOUGH_CANDIDATES) break;
    }
    return all && 1 - overlapping / all;
  }
}
