// The symbols and dates that a search covers, and what can be counted over them without scoring anything.
import {
  HORIZONS,
  TREND_CANDLES,
  type Baseline,
  type Horizon,
  type IndexRange,
  type Searched,
} from '@echoes/core';
import { countRises } from '../indexing/flags';
import type { Series } from '../indexing/types';
import { candlesBefore } from './span';

/** A candidate's own candles lie from `from` up to `to`, and its horizon's before `horizonTo`. */
export interface SeriesSlice extends IndexRange {
  series: Series;
  horizonTo: number;
}

/** All three times are included. */
interface Dates {
  fromT?: number;
  toT?: number;
  horizonToT?: number;
}

/** Leaves out a series with no candle within the dates. */
export function sliceByDates(all: readonly Series[], dates: Dates = {}): SeriesSlice[] {
  const { fromT = -Infinity, toT = Infinity, horizonToT = Infinity } = dates;
  const [fromOf, toOf, horizonToOf] = [fromT, toT + 1, horizonToT + 1].map(candlesBefore);
  const slices: SeriesSlice[] = [];
  for (const series of all) {
    const from = fromOf(series);
    const horizonTo = horizonToOf(series);
    const to = Math.min(horizonTo, toOf(series));
    if (from < to) slices.push({ series, from, to, horizonTo });
  }
  return slices;
}

/** The starts of a slice's candidates, breaks aside. */
export function startsIn({ from, to, horizonTo }: SeriesSlice, length: number, horizon: number): IndexRange {
  return {
    from: Math.max(from, TREND_CANDLES + 1 - length),
    to: Math.min(to, horizonTo - horizon) + 1 - length,
  };
}

export function baselineOf(slices: readonly SeriesSlice[], horizon: Horizon): Baseline {
  const place = HORIZONS.indexOf(horizon);
  let spans = 0;
  let risen = 0;
  for (const slice of slices) {
    const { series } = slice;
    const isWhole = slice.to - slice.from === series.count;
    const count = isWhole ? (series.rises[place] ??= risesIn(slice, horizon)) : risesIn(slice, horizon);
    spans += count.spans;
    risen += count.risen;
  }
  return { upPct: spans === 0 ? null : (100 * risen) / spans };
}

function risesIn(slice: SeriesSlice, horizon: Horizon): Series['rises'][0] {
  const count = { spans: 0, risen: 0 };
  for (const unbroken of slice.series.unbroken) {
    const from = Math.max(slice.from, unbroken.from);
    const to = Math.min(slice.to, unbroken.to) - horizon;
    if (from >= to) continue;
    count.spans += to - from;
    count.risen += countRises(slice.series, horizon, from, to);
  }
  return count;
}

export function describeSearched(slices: readonly SeriesSlice[], startedAt: number): Searched {
  let candles = 0;
  let firstT = Infinity;
  let lastT = -Infinity;
  for (const { series, from, to } of slices) {
    candles += to - from;
    firstT = Math.min(firstT, from === 0 ? series.firstT : series.t[from]);
    lastT = Math.max(lastT, to === series.count ? series.lastT : series.t[to - 1]);
  }
  const times = candles === 0 ? { firstT: null, lastT: null } : { firstT, lastT };
  return { symbols: slices.length, candles, ...times, ms: performance.now() - startedAt };
}
