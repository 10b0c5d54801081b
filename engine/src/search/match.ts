import {
  BREAK_WORDS,
  isFlat,
  MAX_MATCHES,
  outcomeStats,
  rangeOf,
  Refusal,
  resolveWindow,
  tickerOf,
  TOP_MATCHES,
  withScale,
  type MatchRequest,
  type MatchResponse,
  type PatternWindow,
  type ScaledMatch,
} from '@echoes/core';
import type { OpenIndex } from '../indexing/types';
import type { WorkerContext } from '../pruning/context';
import type { TrialResult } from '../types';
import { describeMatch, describeWindow } from './describe';
import { findEpisodes, helpFindEpisodes } from './episodes';
import { criteriaFor } from './filters';
import { FrequencySample } from './frequency';
import type { Candidate } from './ranking';
import type { Criteria } from './scanner';
import type { SharedScan } from './sharedScan';
import { breakBetween, closesOf, lastIndexOf, spanOf, type Span } from './span';

export function searchWindow(
  context: WorkerContext,
  request: MatchRequest,
  shared?: SharedScan,
): MatchResponse {
  const startedAt = performance.now();
  const { horizon, filters } = request;
  const { window, span } = locateWindow(context.index, request);
  const criteria = criteriaFor(context.index, span, horizon, filters);
  const sample = startFrequency(context, criteria, span);
  const { episodes, similar } = findEpisodes(context, criteria, MAX_MATCHES, shared);
  const matches = describeMatches(episodes, criteria);
  return {
    window,
    matches,
    stats: outcomeStats(matches),
    range: rangeOf(matches),
    frequency: sample.frequencyOf(sample.isRare ? similar : (shared?.frequency() ?? sample.estimate())),
    baseline: criteria.selection.baseline(horizon),
    source: describeWindow(span, horizon),
    searched: criteria.selection.searchedSince(startedAt),
  };
}

export function helpSearchWindow(context: WorkerContext, request: MatchRequest, shared: SharedScan): void {
  const { span } = locateWindow(context.index, request);
  const criteria = criteriaFor(context.index, span, request.horizon, request.filters);
  const sample = startFrequency(context, criteria, span);
  if (!sample.isRare) shared.offerFrequency(() => sample.estimate());
  helpFindEpisodes(context, criteria, shared);
}

export function searchTrial(context: WorkerContext, request: MatchRequest): TrialResult {
  const { horizon, filters } = request;
  const { window, span } = locateWindow(context.index, request);
  const criteria = criteriaFor(context.index, span, horizon, filters);
  const matches = describeMatches(findEpisodes(context, criteria, TOP_MATCHES).episodes, criteria);
  const { outcome } = describeWindow(span, horizon);
  return { window, stats: outcomeStats(matches), range: rangeOf(matches), outcome };
}

/** Has the search itself count the spans that are similar to a rare shape. Every thread decides alike. */
function startFrequency(context: WorkerContext, criteria: Criteria, window: Span): FrequencySample {
  const sample = new FrequencySample(context, criteria, window);
  if (sample.isRare) criteria.isSimilar = sample.isSimilar;
  return sample;
}

function describeMatches(episodes: Candidate[], { horizon, pattern }: Criteria): ScaledMatch[] {
  const matches = episodes.map((one) => describeMatch(one, horizon));
  return withScale(matches, pattern);
}

/** Finds the framed candles, or refuses with the reason that they cannot be searched for. */
export function locateWindow(index: OpenIndex, request: MatchRequest): { window: PatternWindow; span: Span } {
  const { symbolId, timeframe } = request;
  const ticker = tickerOf(symbolId);
  const series = index.byTimeframe[timeframe].get(symbolId);
  if (series === undefined) {
    throw Object.values(index.byTimeframe).some((symbols) => symbols.has(symbolId))
      ? new Refusal('no_prices', `There are no ${timeframe} prices for ${ticker}.`)
      : new Refusal('unknown_symbol', `There is no symbol ${symbolId}.`);
  }
  if (series.pegged) {
    throw new Refusal('pegged_symbol', `${ticker} is pegged to a fixed price, so it has no shape to match.`);
  }
  const { window, start } = resolveWindow(series.t, request);
  const span = spanOf(series, start, window.length);
  if (isFlat(closesOf(span))) {
    throw new Refusal(
      'flat_window',
      'This window is flat: its price never moves, so it has no shape to match.',
    );
  }
  const broken = breakBetween(series, start, lastIndexOf(span));
  if (broken) {
    throw new Refusal(
      'broken_window',
      `This window holds a break in the prices: ${BREAK_WORDS[broken.kind]}.`,
    );
  }
  return { window, span };
}
