import { deviation, mean, outcomeStats, type MatchRequest, type MatchResponse } from '@echoes/core';
import type { OpenIndex } from '../indexing/types';
import { baselineOf, describeMatch, describeSearched, describeSource } from './describe';
import { findEpisodes } from './episodes';
import { scorerFor } from './score';
import { locateSource } from './source';
import { closesOf, shareTime, type Span } from './span';

const SIZE_FACTOR = 2;

export function searchWindow(index: OpenIndex, request: MatchRequest): MatchResponse {
  const startedAt = performance.now();
  const { timeframe, length, horizon } = request;
  const { scope = 'all', earlierOnly = false, similarSize = false } = request.filters ?? {};
  const source = locateSource(index, request);
  const series =
    scope === 'symbol'
      ? [source.series]
      : [...index.series[timeframe].values()].filter(
          ({ kind, pegged }) => !pegged && (scope === 'all' || scope === kind),
        );

  const score = scorerFor(closesOf(source));
  const size = sizeOf(source);
  const sizes = similarSize ? { min: size / SIZE_FACTOR, max: size * SIZE_FACTOR } : undefined;
  const scoreOf = (span: Span): number => {
    if (shareTime(span, source)) return 0;
    if (sizes && (sizeOf(span) < sizes.min || sizeOf(span) > sizes.max)) return 0;
    return score(closesOf(span));
  };
  const latestT = earlierOnly ? source.endT : Infinity;
  const episodes = findEpisodes({ series, lengths: [length], horizon, latestT, scoreOf });

  const matches = episodes.map((episode) => describeMatch(episode, horizon));
  return {
    matches,
    stats: outcomeStats(matches),
    baseline: baselineOf(series, horizon),
    source: describeSource(source, horizon),
    searched: describeSearched(series, startedAt),
  };
}

function sizeOf(span: Span): number {
  const closes = closesOf(span);
  return deviation(closes) / mean(closes);
}
