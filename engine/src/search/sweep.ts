import { TREND_CANDLES, type Timeframe } from '@echoes/core';
import type { Probe } from '../filter/probe';
import type { Estimate } from '../filter/fine-test';
import type { Lane } from '../filter/lane';
import { rowsOf, scan } from '../filter/scan';
import type { OpenIndex, Series } from '../indexing/types';
import { countBefore } from '../series/times';
import type { Candidate } from './ranking';
import { Rivals } from './rivals';

/** Which spans may be matches. */
export interface Criteria {
  timeframe: Timeframe;
  series: readonly Series[];
  /** One for each length. */
  probes: readonly Probe[];
  horizon: number;
  /** A span's horizon must end by this time. */
  latestT?: number;
  /** Limits on deviation ÷ mean. */
  sizes?: { min: number; max: number };
}

/** A part of the archive, in shares of the whole. Each is an even sample. */
export interface Part {
  fromShare: number;
  toShare: number;
}

/** Lists every span of a part that scores `threshold` and could be kept, and a few more. */
export type Sweep = (part: Part, threshold: number) => Candidate[];

// A thread runs one search at a time.
const rivals = new Rivals();

export function startSweeping(index: OpenIndex, lane: Lane, criteria: Criteria): Sweep {
  const { timeframe, probes, horizon, latestT, sizes } = criteria;
  rivals.clear();
  lane.usable.fill(0);
  for (const { number, count, t } of criteria.series) {
    lane.usable[number] = latestT === undefined ? count : countBefore(t, latestT + 1);
  }

  return ({ fromShare, toShare }, threshold) => {
    const found: Candidate[] = [];
    const rows = rowsOf(lane, timeframe, fromShare, toShare);
    for (const probe of rows.from < rows.to ? probes : []) {
      const { length } = probe;
      const consider = ({
        series: number,
        start,
        lowestScore,
        highestScore,
        lowestSize,
        highestSize,
      }: Estimate): void => {
        if (highestScore < threshold) return;
        const series = index.series[number];
        const { t, timesAt } = series;
        if (highestScore < rivals.scoreToBeat(timesAt + start, length)) return;
        if (sizes && (highestSize < sizes.min || lowestSize > sizes.max)) return;
        const surelyEligible = !sizes || (lowestSize >= sizes.min && highestSize <= sizes.max);
        if (surelyEligible) rivals.record(timesAt + start, length, lowestScore);
        const endT = t[start + length - 1];
        found.push({ series, start, length, startT: t[start], endT, score: highestScore, exact: false });
      };
      scan(
        lane,
        { probe, threshold, rows, earliest: TREND_CANDLES + 1 - length, reach: length + horizon },
        consider,
      );
    }
    return found;
  };
}
