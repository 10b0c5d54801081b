import {
  DAY_MS,
  DEFAULT_HORIZON,
  isFlat,
  MAX_MATCHES,
  outcomeStats,
  Refusal,
  resample,
  SHAPE_POINTS,
  SHAPE_SPANS,
  type ShapeRequest,
  type ShapeResponse,
} from '@echoes/core';
import type { OpenIndex, Series } from '../indexing/types';
import { baselineOf, describeMatch, describeSearched, describeTodayMatch } from './describe';
import { findEpisodes } from './episodes';
import { byRank, MIN_SCORE, type Candidate } from './ranking';
import { scorerFor } from './score';
import { closesOf, spanOf, type Span } from './span';

const CURRENT_WITHIN_MS = 7 * DAY_MS;

export function searchShape(index: OpenIndex, { points, mode }: ShapeRequest): ShapeResponse {
  const startedAt = performance.now();
  if (isFlat(points)) throw new Refusal('flat_shape', 'This shape is flat. Draw one that rises or falls.');
  const score = scorerFor(inUnitRange(points));
  const scoreOf = (span: Span): number => score(Float64Array.from(resample(closesOf(span), SHAPE_POINTS)));
  const daily = [...index.series['1d'].values()];

  if (mode === 'today') {
    const series = currentSeries(daily);
    const best = series.flatMap((one) => bestEndingToday(one, scoreOf)).sort(byRank);
    const matches = best.slice(0, MAX_MATCHES).map(describeTodayMatch);
    return { mode, matches, stats: null, baseline: null, searched: describeSearched(series, startedAt) };
  }

  const series = daily.filter(({ pegged }) => !pegged);
  const horizon = DEFAULT_HORIZON;
  const episodes = findEpisodes({ series, lengths: SHAPE_SPANS, horizon, latestT: Infinity, scoreOf });
  const matches = episodes.map((episode) => describeMatch(episode, horizon));
  return {
    mode,
    matches,
    stats: outcomeStats(matches),
    baseline: baselineOf(series, horizon),
    searched: describeSearched(series, startedAt),
  };
}

/** Points may be any finite numbers, whose squares need not be. A power of two changes no digit of a score. */
function inUnitRange(points: readonly number[]): Float64Array {
  const unit = 2 ** Math.min(1023, Math.ceil(Math.log2(Math.max(...points.map(Math.abs)))));
  return Float64Array.from(points, (point) => point / unit);
}

/** The catalogue's symbols, less those whose prices stop well before the others' of their kind. */
function currentSeries(daily: readonly Series[]): Series[] {
  const lastT = ({ t, count }: Series): number => t[count - 1];
  return (['stock', 'crypto'] as const).flatMap((kind) => {
    const listed = daily.filter((one) => one.kind === kind && one.catalogued);
    const ends = Float64Array.from(listed, lastT).sort();
    const reachedByAQuarter = ends[ends.length - Math.ceil(ends.length / 4)];
    return listed.filter((one) => !one.pegged && reachedByAQuarter - lastT(one) <= CURRENT_WITHIN_MS);
  });
}

/** The series' best unbroken span that ends on its last candle, if that is a match. */
function bestEndingToday(series: Series, scoreOf: (span: Span) => number): Candidate[] {
  const stretch = series.stretches.at(-1);
  const unbroken = stretch?.to === series.count ? stretch.to - stretch.from : 0;
  return SHAPE_SPANS.filter((length) => length <= unbroken)
    .map((length) => spanOf(series, series.count - length, length))
    .map((span) => ({ ...span, score: scoreOf(span), exact: true }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort(byRank)
    .slice(0, 1);
}
