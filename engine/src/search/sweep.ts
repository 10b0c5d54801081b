import { TREND_CANDLES, type IndexRange, type Timeframe } from '@echoes/core';
import type { Sizes } from '../filter/fine-test';
import { forgetRivals, wantStarts, type Lane } from '../filter/lane';
import type { Probe } from '../filter/probe';
import { rowsOf, scan, type Scan } from '../filter/scan';
import type { OpenIndex, Series } from '../indexing/types';
import { countBefore } from '../series/times';
import { gapsIn } from './gaps';
import { MIN_SCORE, type Candidate } from './ranking';
import type { Span } from './span';

/** Which spans may be matches. */
interface Criteria {
  timeframe: Timeframe;
  series: readonly Series[];
  /** One for each length. */
  probes: readonly Probe[];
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

export interface Sweeper {
  /** Lists every span of a part that scores `threshold` and could be a match, and a few more. */
  sweep(part: Part, threshold: number): Candidate[];
  /** Lists every span that could be a match beside these. Undefined if they leave too much room for that to be quick. */
  sweepGaps(matches: readonly Span[]): Candidate[] | undefined;
  /** False once a sweep has found a better span on the very same times. */
  isUnbeaten: (candidate: Candidate) => boolean;
}

/** Of all starts, the most that it pays to put straight to the fine test. */
const WIDEST_GAPS = 0.25;

export function startSweeper(index: OpenIndex, lane: Lane, criteria: Criteria): Sweeper {
  const { timeframe, series, probes, horizon, source, latestT, sizes = { min: 0, max: Infinity } } = criteria;
  const usable = series.map(({ count, t }) => (latestT === undefined ? count : countBefore(t, latestT + 1)));
  const startsOf = (i: number, { length }: Probe): IndexRange => ({
    from: TREND_CANDLES + 1 - length,
    to: usable[i] + 1 - length - horizon,
  });
  forgetRivals(lane);
  lane.wanted.fill(0);

  const collect = (job: Omit<Scan, 'sizes' | 'reach'>, found: Candidate[]): void => {
    const { probe, threshold, rows, sparse } = job;
    const { length } = probe;
    scan(lane, { probe, threshold, rows, sparse, sizes, reach: length + horizon }, (number, start, score) => {
      const series = index.series[number];
      const endT = series.t[start + length - 1];
      found.push({ series, start, length, startT: series.t[start], endT, score, exact: false });
    });
  };

  return {
    sweep({ fromShare, toShare }, threshold) {
      const found: Candidate[] = [];
      const rows = rowsOf(lane, timeframe, fromShare, toShare);
      if (rows.from === rows.to) return found;
      for (const probe of probes) {
        series.forEach(({ number }, i) => wantStarts(lane, number, startsOf(i, probe)));
        collect({ probe, threshold, rows, sparse: false }, found);
      }
      return found;
    },

    sweepGaps(matches) {
      let room = WIDEST_GAPS * probes.length * usable.reduce((sum, count) => sum + count, 0);
      const gapsByProbe = probes.map((): IndexRange[][] => []);
      for (const [i, { t }] of series.entries()) {
        for (const [p, probe] of probes.entries()) {
          gapsByProbe[p][i] = gapsIn(t, startsOf(i, probe), probe.length, { matches, source });
          for (const { from, to } of gapsByProbe[p][i]) room -= to - from;
        }
        if (room < 0) return undefined;
      }

      const found: Candidate[] = [];
      const rows = rowsOf(lane, timeframe, 0, 1);
      for (const [p, probe] of probes.entries()) {
        // A scan takes one stretch of each series.
        for (let turn = 0; gapsByProbe[p].some((gaps) => turn < gaps.length); turn++) {
          series.forEach(({ number }, i) =>
            wantStarts(lane, number, gapsByProbe[p][i][turn] ?? { from: 0, to: 0 }),
          );
          collect({ probe, threshold: MIN_SCORE, rows, sparse: true }, found);
        }
      }
      return found;
    },

    isUnbeaten: ({ series, start, length, score, exact }) =>
      exact || score >= lane.kernel.scoreToBeat(lane.scratch, series.timesAt + start, length),
  };
}
