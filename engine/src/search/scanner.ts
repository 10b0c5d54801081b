import { countBefore, TREND_CANDLES, type IndexRange, type Timeframe } from '@echoes/core';
import type { Sizes } from '../pruning/configure';
import { clearRivals, setStartRange, type WorkerContext } from '../pruning/context';
import type { Query } from '../pruning/query';
import { rowsOf, scanBlocks, type Scan } from '../pruning/scan';
import type { OpenIndex, Series } from '../indexing/types';
import { gapsIn } from './gaps';
import { MIN_SCORE, type Candidate } from './ranking';
import type { Span } from './span';

/** Which spans may be matches. */
interface Criteria {
  timeframe: Timeframe;
  series: readonly Series[];
  /** One for each length. */
  queries: readonly Query[];
  horizon: number;
  /** The framed window, with which a match shares no time. */
  source?: Span;
  /** A span's horizon must end by this time. */
  latestT?: number;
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

export function createScanner(index: OpenIndex, context: WorkerContext, criteria: Criteria): Scanner {
  const {
    timeframe,
    series,
    queries,
    horizon,
    source,
    latestT,
    sizes = { min: 0, max: Infinity },
  } = criteria;
  const usable = series.map(({ count, t }) => (latestT === undefined ? count : countBefore(t, latestT + 1)));
  const startsOf = (i: number, { length }: Query): IndexRange => ({
    from: TREND_CANDLES + 1 - length,
    to: usable[i] + 1 - length - horizon,
  });
  clearRivals(context);
  context.startRanges.fill(0);

  const collect = (job: Omit<Scan, 'sizes' | 'reach'>, found: Candidate[]): void => {
    const { query, threshold, rows, sparse } = job;
    const { length } = query;
    scanBlocks(
      context,
      { query, threshold, rows, sparse, sizes, reach: length + horizon },
      (number, start, score) => {
        const series = index.series[number];
        const endT = series.t[start + length - 1];
        found.push({ series, start, length, startT: series.t[start], endT, score, exact: false });
      },
    );
  };

  return {
    scan({ fromShare, toShare }, threshold) {
      const found: Candidate[] = [];
      const rows = rowsOf(context.quantised.rows[timeframe], fromShare, toShare);
      if (rows.from === rows.to) return found;
      for (const query of queries) {
        series.forEach(({ number }, i) => setStartRange(context, number, startsOf(i, query)));
        collect({ query, threshold, rows, sparse: false }, found);
      }
      return found;
    },

    scanGaps(matches) {
      let room = WIDEST_GAPS * queries.length * usable.reduce((sum, count) => sum + count, 0);
      const gapsByQuery = queries.map((): IndexRange[][] => []);
      for (const [i, { t }] of series.entries()) {
        for (const [p, query] of queries.entries()) {
          gapsByQuery[p][i] = gapsIn(t, startsOf(i, query), query.length, { matches, source });
          for (const { from, to } of gapsByQuery[p][i]) room -= to - from;
        }
        if (room < 0) return undefined;
      }

      const found: Candidate[] = [];
      const rows = context.quantised.rows[timeframe];
      for (const [p, query] of queries.entries()) {
        // A scan takes one range of each series.
        for (let turn = 0; gapsByQuery[p].some((gaps) => turn < gaps.length); turn++) {
          series.forEach(({ number }, i) =>
            setStartRange(context, number, gapsByQuery[p][i][turn] ?? { from: 0, to: 0 }),
          );
          collect({ query, threshold: MIN_SCORE, rows, sparse: true }, found);
        }
      }
      return found;
    },

    isUnbeaten: ({ series, start, length, score, exact }) =>
      exact || score >= context.kernel.scoreToBeat(context.scratch, series.timesAt + start, length),
  };
}
