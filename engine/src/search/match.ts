import { outcomeStats, rangeOf, withScale, type MatchRequest, type MatchResponse } from '@echoes/core';
import { windowQuery } from '../pruning/query';
import type { WorkerContext } from '../pruning/context';
import type { OpenIndex, Series } from '../indexing/types';
import { baselineOf, describeMatch, describeSearched, describeSource } from './describe';
import { findEpisodes } from './episodes';
import { scorerFor, sizeOf, unitPattern } from './score';
import { locateWindow } from './window';
import { closesOf, shareTime, type Span } from './span';
import { createScanner } from './scanner';

const SIZE_FACTOR = 2;

export function searchWindow(index: OpenIndex, context: WorkerContext, request: MatchRequest): MatchResponse {
  const startedAt = performance.now();
  const { timeframe, horizon } = request;
  const { scope = 'all', earlierOnly = false, similarSize = false } = request.filters ?? {};
  const source = locateWindow(index, request);
  const isSearched = (one: Series): boolean =>
    !one.pegged && (scope === 'all' || scope === one.kind || (scope === 'symbol' && one === source.series));
  const series = [...index.byTimeframe[timeframe].values()].filter(isSearched);

  const score = scorerFor(closesOf(source));
  const size = sizeOf(closesOf(source));
  const sizes = similarSize ? { min: size / SIZE_FACTOR, max: size * SIZE_FACTOR } : undefined;
  const scoreOf = (span: Span): number => {
    if (shareTime(span, source)) return 0;
    const closes = closesOf(span);
    if (sizes === undefined) return score(closes);
    const spanSize = sizeOf(closes);
    return spanSize >= sizes.min && spanSize <= sizes.max ? score(closes) : 0;
  };
  const queries = [windowQuery(unitPattern(closesOf(source)))];
  const latestT = earlierOnly ? source.endT : undefined;
  const episodes = findEpisodes(
    createScanner(index, context, { timeframe, series, queries, horizon, source, latestT, sizes }),
    scoreOf,
  );

  const matches = withScale(
    episodes.map((episode) => describeMatch(episode, horizon)),
    closesOf(source),
  );
  const { startT, endT, length } = source;
  return {
    window: { symbolId: request.symbolId, timeframe, startT, endT, length, horizon },
    matches,
    stats: outcomeStats(matches),
    range: rangeOf(matches),
    frequency: { sharePct: null },
    baseline: baselineOf(series, horizon),
    source: describeSource(source, horizon),
    searched: describeSearched(series, startedAt),
  };
}
