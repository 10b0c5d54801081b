import type { Horizon, IndexRange, Timeframe } from '@echoes/core';
import type { Sizes } from '../pruning/configure';
import { clearRivals, type WorkerContext } from '../pruning/context';
import type { Query } from '../pruning/query';
import { rowsOf, scanBlocks } from '../pruning/scan';
import { gapsIn } from './gaps';
import { MIN_SCORE, type Candidate } from './ranking';
import { startsIn, type SeriesSlice } from './selection';
import type { Span } from './span';

/** What to look for, and which spans may be matches. */
export interface Criteria {
  timeframe: Timeframe;
  horizon: Horizon;
  /** A window's closes or a shape's points. A span's score depends on these alone. */
  pattern: Float64Array;
  /** One for each length. */
  queries: readonly Query[];
  slices: readonly SeriesSlice[];
  /** The only place for a filter. A span becomes a candidate, and can beat a rival, only once it has passed. */
  accepts: (span: Span) => boolean;
  /** These two only save work: `accepts` must itself refuse all that shares the window's time or has another size. */
  window?: Span;
  sizes?: Sizes;
}

/** A part of the archive, in shares of the whole. Each is an even sample. */
export interface Part {
  fromShare: number;
  toShare: number;
}

export interface Scanner {
  /** Lists every span of a part that scores `threshold` and could be a match, and a few more. */
  scan(part: Part, threshold: number): Candidate[];
  /** Lists every span that could be a match beside these. Undefined if the gaps are too wide for that. */
  scanGaps(matches: readonly Span[]): Candidate[] | undefined;
  /** False once a scan has found a better span on the very same times. */
  isUnbeaten: (candidate: Candidate) => boolean;
}

/** Of all starts, the most that it pays to put straight to the correlation test. */
const WIDEST_GAPS = 0.25;

/** Tells the kernel which starts of each series to scan. */
export function selectStarts(
  { startRanges }: WorkerContext,
  slices: readonly SeriesSlice[],
  startsOf: (slice: SeriesSlice, i: number) => IndexRange | undefined,
): void {
  startRanges.fill(0);
  slices.forEach((slice, i) => {
    const starts = startsOf(slice, i);
    if (starts === undefined) return;
    startRanges[2 * slice.series.number] = starts.from;
    startRanges[2 * slice.series.number + 1] = starts.to;
  });
}

export function createScanner(context: WorkerContext, criteria: Criteria): Scanner {
  const { kernel, scratch } = context;
  const { slices, queries, horizon, accepts, window, sizes } = criteria;
  const allRows = context.quantised.rows[criteria.timeframe];
  clearRivals(context);

  const collect = (
    query: Query,
    threshold: number,
    rows: IndexRange,
    sparse: boolean,
    found: Candidate[],
  ): void => {
    const { length } = query;
    const job = { query, threshold, rows, sparse, sizes, reach: length + horizon };
    scanBlocks(context, job, (series, start, lowest, score) => {
      const [startT, endT] = [series.t[start], series.t[start + length - 1]];
      const candidate = { series, start, length, startT, endT, score, exact: false };
      if (!accepts(candidate)) return;
      kernel.addRival(scratch, series.timesAt + start, length, lowest);
      found.push(candidate);
    });
  };

  return {
    scan({ fromShare, toShare }, threshold) {
      const found: Candidate[] = [];
      const rows = rowsOf(allRows, fromShare, toShare);
      if (rows.from === rows.to) return found;
      for (const query of queries) {
        selectStarts(context, slices, (slice) => startsIn(slice, query.length, horizon));
        collect(query, threshold, rows, false, found);
      }
      return found;
    },

    scanGaps(matches) {
      let room = WIDEST_GAPS * queries.length * slices.reduce((sum, { from, to }) => sum + to - from, 0);
      const gapsByQuery = queries.map((): IndexRange[][] => []);
      for (const slice of slices) {
        for (const [q, { length }] of queries.entries()) {
          const gaps = gapsIn(slice.series.t, startsIn(slice, length, horizon), length, { matches, window });
          gapsByQuery[q].push(gaps);
          for (const { from, to } of gaps) room -= to - from;
        }
        if (room < 0) return undefined;
      }

      const found: Candidate[] = [];
      for (const [q, query] of queries.entries()) {
        // A scan takes one range of each series.
        for (let turn = 0; gapsByQuery[q].some((gaps) => turn < gaps.length); turn++) {
          selectStarts(context, slices, (_, i) => gapsByQuery[q][i].at(turn));
          collect(query, MIN_SCORE, allRows, true, found);
        }
      }
      return found;
    },

    isUnbeaten: ({ series, start, length, score, exact }) =>
      exact || score >= kernel.scoreToBeat(scratch, series.timesAt + start, length),
  };
}
