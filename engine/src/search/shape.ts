import {
  candlesNeeded,
  DAY_MS,
  DEFAULT_HORIZON,
  isFlat,
  MAX_MATCHES,
  outcomeStats,
  Refusal,
  SHAPE_SPANS,
  type ShapeRequest,
  type ShapeResponse,
} from '@echoes/core';
import type { OpenIndex, Series } from '../indexing/types';
import type { WorkerContext } from '../pruning/context';
import { shapeQuery } from '../pruning/shapeQuery';
import { describeMatch, describeTodayMatch } from './describe';
import { findEpisodes, helpFindEpisodes } from './episodes';
import { byRank, MIN_SCORE, type Candidate } from './ranking';
import type { Criteria } from './scanner';
import { spanScorerFor, unitPattern } from './score';
import { select, Selection } from './selection';
import type { SharedScan } from './sharedScan';
import { breakBetween, spanOf, type Span } from './span';

const CURRENT_WITHIN_MS = 7 * DAY_MS;

export function searchShape(
  context: WorkerContext,
  request: ShapeRequest,
  shared?: SharedScan,
): ShapeResponse {
  const startedAt = performance.now();
  const { mode } = request;
  const criteria = criteriaForShape(context.index, request);
  const { pattern, queries, selection, horizon } = criteria;

  if (mode === 'today') {
    const series = currentSeries([...context.index.byTimeframe['1d'].values()]);
    const lengths = queries.map(({ length }) => length);
    const scoreOf = spanScorerFor(pattern);
    const best = series.flatMap((one) => bestEndingToday(one, lengths, scoreOf)).sort(byRank);
    const matches = best.slice(0, MAX_MATCHES).map((one) => describeTodayMatch(one));
    const searched = new Selection(context.index, series).searchedSince(startedAt);
    return { mode, matches, stats: null, baseline: null, searched };
  }

  const { episodes } = findEpisodes(context, criteria, MAX_MATCHES, shared);
  const matches = episodes.map((one) => describeMatch(one, horizon));
  return {
    mode,
    matches,
    stats: outcomeStats(matches),
    baseline: selection.baseline(horizon),
    searched: selection.searchedSince(startedAt),
  };
}

export function helpSearchShape(context: WorkerContext, request: ShapeRequest, shared: SharedScan): void {
  if (request.mode === 'history') helpFindEpisodes(context, criteriaForShape(context.index, request), shared);
}

function criteriaForShape(index: OpenIndex, { points, spans }: ShapeRequest): Criteria {
  if (isFlat(points)) throw new Refusal('flat_shape', 'This shape is flat. Draw one that rises or falls.');
  const pattern = Float64Array.from(points);
  const unit = unitPattern(pattern);
  const lengths = SHAPE_SPANS.filter((length) => spans?.includes(length) ?? true);
  return {
    timeframe: '1d',
    horizon: DEFAULT_HORIZON,
    pattern,
    queries: lengths.map((length) => shapeQuery(unit, length)),
    selection: select(index, { timeframe: '1d' }),
    accepts: () => true,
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

/** Of the spans that end on the series' last candle and can be framed, the best if it is a match. */
function bestEndingToday(series: Series, lengths: number[], scoreOf: (span: Span) => number): Candidate[] {
  return lengths
    .filter((length) => series.count >= candlesNeeded(length, DEFAULT_HORIZON))
    .map((length) => spanOf(series, series.count - length, length))
    .filter(({ start }) => !breakBetween(series, start, series.count))
    .map((span) => Object.assign(span, { score: scoreOf(span), exact: true }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort(byRank)
    .slice(0, 1);
}
