import { FREQUENT_SIMILARITY, type Horizon, type IndexRange, type Timeframe } from '@echoes/core';
import type { Series } from '../indexing/types';
import { configureCorrelationTest, type Sizes } from '../pruning/configure';
import type { WorkerContext } from '../pruning/context';
import type { Query } from '../pruning/query';
import { rowsOf, scanRows, startScan, type Scan } from '../pruning/scan';
import { gapsIn } from './gaps';
import { MIN_SCORE, type Candidate } from './ranking';
import { startsIn, type Selection } from './selection';
import type { Span } from './span';

/** What to look for, and which spans may be matches. */
export interface Criteria {
  timeframe: Timeframe;
  horizon: Horizon;
  /** A window's closes or a shape's points. A span's score depends on these alone. */
  pattern: Float64Array;
  /** One for each length. */
  queries: readonly Query[];
  selection: Selection;
  /** The only place for a filter. A span becomes a candidate, and can beat a rival, only once it has passed. */
  accepts: (span: Span) => boolean;
  /** These two only save work: `accepts` must itself refuse all that shares the window's time or has another size. */
  window?: Span;
  sizes?: Sizes;
  /** If given, scans count the spans that it is true of. It is asked of all that may reach SIMILAR_SCORE. */
  isSimilar?: (span: Span, lowestScore: number) => boolean;
}

export const SIMILAR_SCORE = FREQUENT_SIMILARITY / 100;

/** The archive is scanned in so many parts. Any first few are an even sample of it. */
export const PARTS = 10_000;

/** Holds every span of its parts that scores the threshold and could be a match, and a few more. */
export interface Batch {
  parts: IndexRange;
  threshold: number;
  candidates: Candidate[];
  similar: number;
}

export interface Scanner {
  scan(parts: IndexRange, threshold: number): Batch;
  /** Lists every span that could be a match beside these. Undefined if the gaps are too wide for that. */
  scanGaps(matches: readonly Span[]): Candidate[] | undefined;
  /** False once a scan has found a better span on the very same times. */
  isUnbeaten: (candidate: Candidate) => boolean;
}

/** By this far into a search, its threshold is steady enough to choose a segment width for. */
const LONG_SCAN_CANDLES = 300_000;

/** Of all starts, the most that it pays to put straight to the correlation test. */
const WIDEST_GAPS = 0.25;

export function candidateOf(series: Series, start: number, length: number, highestScore: number): Candidate {
  const { t } = series;
  return {
    series,
    start,
    length,
    startT: t[start],
    endT: t[start + length - 1],
    score: highestScore,
    exact: false,
  };
}

export function createScanner(context: WorkerContext, criteria: Criteria): Scanner {
  const { kernel, scratch, startRanges } = context;
  const { selection, queries, horizon, accepts, window, sizes, isSimilar } = criteria;
  const allRows = context.index.rows[criteria.timeframe];
  const { candles } = selection.extent;
  // No threshold, rival or size may hide a span that is to be counted.
  const ceiling = isSimilar ? SIMILAR_SCORE - 1e-6 : 1;
  let found: Candidate[] = [];
  let similar = 0;
  /** What the kernel is configured for. */
  let current:
    { query: Query; threshold: number; isLong: boolean; scan: (rows: IndexRange) => void } | undefined;
  kernel.clearRivals(scratch);

  const jobFor = (query: Query, threshold: number): Scan => ({
    query,
    threshold: Math.min(threshold, ceiling),
    sizes: isSimilar ? undefined : sizes,
    reach: query.length + horizon,
    report(series, start, lowestScore, highestScore) {
      const candidate = candidateOf(series, start, query.length, highestScore);
      if (highestScore >= SIMILAR_SCORE && isSimilar?.(candidate, lowestScore)) similar++;
      if (highestScore < threshold || !accepts(candidate)) return;
      kernel.addRival(scratch, series.timesAt + start, query.length, Math.min(lowestScore, ceiling));
      found.push(candidate);
    },
  });

  return {
    scan(parts, threshold) {
      [found, similar] = [[], 0];
      const rows = rowsOf(allRows, parts.from / PARTS, parts.to / PARTS);
      const isLong = (candles * parts.to) / PARTS >= LONG_SCAN_CANDLES;
      for (const query of rows.from < rows.to ? queries : []) {
        if (current?.query !== query) startRanges.set(selection.startsOf(query.length, horizon).ranges);
        if (current?.query !== query || current.threshold !== threshold || current.isLong !== isLong) {
          current = { query, threshold, isLong, scan: startScan(context, jobFor(query, threshold), isLong) };
        }
        current.scan(rows);
      }
      return { parts, threshold, candidates: found, similar };
    },

    scanGaps(matches) {
      let room = WIDEST_GAPS * queries.length * candles;
      const gapsByQuery = queries.map((): IndexRange[][] => []);
      for (const slice of selection.slices) {
        for (const [q, { length }] of queries.entries()) {
          const gaps = gapsIn(slice.series.t, startsIn(slice, length, horizon), length, { matches, window });
          gapsByQuery[q].push(gaps);
          for (const { from, to } of gaps) room -= to - from;
        }
        if (room < 0) return undefined;
      }

      found = [];
      current = undefined;
      kernel.skipSegments();
      for (const [q, query] of queries.entries()) {
        configureCorrelationTest(context, query, MIN_SCORE, sizes);
        // A scan takes one range of each series.
        for (let turn = 0; gapsByQuery[q].some((gaps) => turn < gaps.length); turn++) {
          startRanges.set(selection.rangesBy((_, i) => gapsByQuery[q][i].at(turn)));
          scanRows(context, jobFor(query, MIN_SCORE), allRows);
        }
      }
      return found;
    },

    isUnbeaten: ({ series, start, length, score, exact }) =>
      exact || score >= kernel.scoreToBeat(scratch, series.timesAt + start, length),
  };
}
