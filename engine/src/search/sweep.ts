import { TREND_CANDLES, type Timeframe } from '@echoes/core';
import type { Sizes } from '../filter/fine-test';
import { forgetRivals, type Lane } from '../filter/lane';
import type { Probe } from '../filter/probe';
import { rowsOf, scan } from '../filter/scan';
import type { OpenIndex, Series } from '../indexing/types';
import { countBefore } from '../series/times';
import type { Candidate } from './ranking';

/** Which spans may be matches. */
export interface Criteria {
  timeframe: Timeframe;
  series: readonly Series[];
  /** One for each length. */
  probes: readonly Probe[];
  horizon: number;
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
  /** False once a sweep has found a better span on the very same times. */
  isUnbeaten(candidate: Candidate): boolean;
}

export function startSweeper(index: OpenIndex, lane: Lane, criteria: Criteria): Sweeper {
  const { timeframe, probes, horizon, latestT, sizes = { min: 0, max: Infinity } } = criteria;
  forgetRivals(lane);
  lane.usable.fill(0);
  for (const { number, count, t } of criteria.series) {
    lane.usable[number] = latestT === undefined ? count : countBefore(t, latestT + 1);
  }

  return {
    sweep({ fromShare, toShare }, threshold) {
      const found: Candidate[] = [];
      const rows = rowsOf(lane, timeframe, fromShare, toShare);
      if (rows.from === rows.to) return found;
      for (const probe of probes) {
        const { length } = probe;
        const job = {
          probe,
          threshold,
          sizes,
          rows,
          earliest: TREND_CANDLES + 1 - length,
          reach: length + horizon,
        };
        scan(lane, job, (number, start, score) => {
          const series = index.series[number];
          const endT = series.t[start + length - 1];
          found.push({ series, start, length, startT: series.t[start], endT, score, exact: false });
        });
      }
      return found;
    },
    isUnbeaten: ({ series, start, length, score, exact }) =>
      exact || score >= lane.kernel.scoreToBeat(lane.scratch, series.timesAt + start, length),
  };
}
