import {
  DAY_MS,
  DEFAULT_HORIZON,
  isFlat,
  MAX_MATCHES,
  outcomeStats,
  Refusal,
  resampleInto,
  SHAPE_POINTS,
  SHAPE_SPANS,
  type ShapeRequest,
  type ShapeResponse,
} from '@echoes/core';
import type { WorkerContext } from '../pruning/context';
import { shapeQuery } from '../pruning/shapeQuery';
import type { OpenIndex, Series } from '../indexing/types';
import { baselineOf, describeMatch, describeSearched, describeTodayMatch } from './describe';
import { findEpisodes } from './episodes';
import { byRank, MIN_SCORE, type Candidate } from './ranking';
import { scorerFor, unitPattern } from './score';
import { closesOf, spanOf, type Span } from './span';
import { createScanner } from './scanner';

const CURRENT_WITHIN_MS = 7 * DAY_MS;

export function searchShape(
  index: OpenIndex,
  context: WorkerContext,
  { points, mode }: ShapeRequest,
): ShapeResponse {
  const startedAt = performance.now();
  if (isFlat(points)) throw new Refusal('flat_shape', 'This shape is flat. Draw one that rises or falls.');
  const pattern = Float64Array.from(points);
  const score = scorerFor(pattern);
  const resampled = new Float64Array(SHAPE_POINTS);
  const scoreOf = (span: Span): number => score(resampleInto(resampled, closesOf(span)));
  const daily = [...index.byTimeframe['1d'].values()];

  if (mode === 'today') {
    const series = currentSeries(daily);
    const best = series.flatMap((one) => bestEndingToday(one, scoreOf)).sort(byRank);
    const matches = best.slice(0, MAX_MATCHES).map(describeTodayMatch);
    return { mode, matches, stats: null, baseline: null, searched: describeSearched(series, startedAt) };
  }

  const series = daily.filter(({ pegged }) => !pegged);
  const horizon = DEFAULT_HORIZON;
  const unit = unitPattern(pattern);
  const queries = SHAPE_SPANS.map((length) => shapeQuery(unit, length));
  const episodes = findEpisodes(
    createScanner(index, context, { timeframe: '1d', series, queries, horizon }),
    scoreOf,
  );
  const matches = episodes.map((episode) => describeMatch(episode, horizon));
  return {
    mode,
    matches,
    stats: outcomeStats(matches),
    baseline: baselineOf(series, horizon),
    searched: describeSearched(series, startedAt),
  };
}

/** The catalogue's symbols, less those whose prices stop well before the others' of their kind. */
function currentSeries(daily: readonly Series[]): Series[] {
  return (['stock', 'crypto'] as const).flatMap((kind) => {
    const listed = daily.filter((one) => one.kind === kind && one.catalogued);
    const ends = Float64Array.from(listed, ({ lastT }) => lastT).sort();
    const reachedByAQuarter = ends[ends.length - Math.ceil(ends.length / 4)];
    return listed.filter((one) => !one.pegged && reachedByAQuarter - one.lastT <= CURRENT_WITHIN_MS);
  });
}

/** The series' best unbroken span that ends on its last candle, if that is a match. The longer wins a tie. */
function bestEndingToday(series: Series, scoreOf: (span: Span) => number): Candidate[] {
  return SHAPE_SPANS.filter((length) => length <= series.unbrokenTail)
    .map((length) => spanOf(series, series.count - length, length))
    .map((span) => Object.assign(span, { score: scoreOf(span), exact: true }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort(byRank)
    .slice(0, 1);
}
