import {
  countBefore,
  firstBreak,
  measureOutcome,
  outcomeAfter,
  TREND_CANDLES,
  type Baseline,
  type Horizon,
  type Match,
  type Outcome,
  type Searched,
  type SourceWindow,
  type TodayMatch,
} from '@echoes/core';
import type { Series } from '../indexing/types';
import { trendAt } from './trend';
import { ATR_CANDLES, VOLATILITY_LEVELS } from '../indexing/volatility';
import type { Candidate } from './ranking';
import { toSimilarity } from './score';
import { lastIndexOf, type Span } from './span';

type Identity = Omit<Match, keyof Outcome | keyof SourceWindow>;

export function describeMatch(candidate: Candidate, horizon: Horizon): Match {
  const { series } = candidate;
  const end = lastIndexOf(candidate);
  return Object.assign(identify(candidate), measureOutcome(series, end, horizon), {
    trend: trendAt(series.c, end),
    volatility: VOLATILITY_LEVELS[series.volatilityLevels[end]],
    path: pathOf(candidate, horizon),
  });
}

export function describeTodayMatch(candidate: Candidate): TodayMatch {
  const unknown = { forwardReturnPct: null, maxUpPct: null, maxDownPct: null };
  return Object.assign(identify(candidate), unknown, contextOf(candidate), { path: pathOf(candidate, 0) });
}

export function describeSource(span: Span, horizon: Horizon): SourceWindow {
  const end = lastIndexOf(span);
  const outcomeBreak = firstBreak(span.series, span.series.timeframe, end, end + horizon);
  return {
    ...contextOf(span),
    outcome: outcomeAfter(span.series, span.series.timeframe, end, horizon),
    outcomeBreak,
    path: pathOf(span, outcomeBreak ? countBefore(span.series.t, outcomeBreak.t) - 1 - end : horizon),
  };
}

export function baselineOf(searched: readonly Series[], horizon: Horizon): Baseline {
  let spans = 0;
  let risen = 0;
  for (const { rises } of searched) {
    spans += rises[horizon].spans;
    risen += rises[horizon].risen;
  }
  return { upPct: spans === 0 ? null : (100 * risen) / spans };
}

export function describeSearched(searched: readonly Series[], startedAt: number): Searched {
  let candles = 0;
  let firstT = Infinity;
  let lastT = -Infinity;
  for (const series of searched) {
    candles += series.count;
    firstT = Math.min(firstT, series.firstT);
    lastT = Math.max(lastT, series.lastT);
  }
  const times = candles === 0 ? { firstT: null, lastT: null } : { firstT, lastT };
  return { symbols: searched.length, candles, ...times, ms: performance.now() - startedAt };
}

function identify({ series, startT, endT, length, score }: Candidate): Identity {
  const { symbolId, timeframe, ticker, name } = series;
  const id = `${symbolId}:${timeframe}:${startT}:${endT}`;
  return { id, symbolId, ticker, name, startT, endT, length, similarity: toSimilarity(score) };
}

function contextOf(span: Span): Pick<SourceWindow, 'trend' | 'volatility'> {
  const { c, volatilityLevels } = span.series;
  const end = lastIndexOf(span);
  return {
    trend: end < TREND_CANDLES ? null : trendAt(c, end),
    volatility: end < ATR_CANDLES ? null : VOLATILITY_LEVELS[volatilityLevels[end]],
  };
}

function pathOf({ series, start, length }: Span, horizon: number): number[] {
  return [...series.c.subarray(start, start + length + horizon)];
}
