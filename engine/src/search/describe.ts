import {
  percentChange,
  type Horizon,
  type Match,
  type Outcome,
  type SourceWindow,
  type TodayMatch,
} from '@echoes/core';
import { closeAt, closesIn, extremesIn } from '../indexing/prices';
import { trendOf, volatilityOf } from './labels';
import type { Candidate } from './ranking';
import { toSimilarity } from './score';
import { breakBetween, lastIndexOf, type Span } from './span';

export function describeMatch(candidate: Candidate, horizon: Horizon): Match {
  const outcome = outcomeOf(candidate, horizon);
  return Object.assign(describeTodayMatch(candidate, horizon), outcome);
}

/** All but the outcome. A candidate with a horizon has enough candles before it for both labels. */
export function describeTodayMatch(candidate: Candidate, horizon = 0): TodayMatch {
  const { series, startT, endT, length, score } = candidate;
  const { symbolId, timeframe, ticker, name } = series;
  return {
    id: `${symbolId}:${timeframe}:${startT}:${endT}`,
    symbolId,
    ticker,
    name,
    startT,
    endT,
    length,
    similarity: toSimilarity(score),
    forwardReturnPct: null,
    maxUpPct: null,
    maxDownPct: null,
    trend: trendOf(candidate),
    volatility: volatilityOf(candidate),
    path: pathOf(candidate, horizon),
  };
}

export function describeWindow(window: Span, horizon: Horizon): SourceWindow {
  const { series } = window;
  const end = lastIndexOf(window);
  const broken = breakBetween(series, end, end + horizon);
  const followed = Math.min(horizon, (broken?.index ?? series.count) - 1 - end);
  return {
    trend: trendOf(window),
    volatility: volatilityOf(window),
    outcome: followed === horizon ? outcomeOf(window, horizon) : null,
    outcomeBreak: broken ? { kind: broken.kind, t: series.t[broken.index] } : null,
    path: pathOf(window, followed),
  };
}

function outcomeOf(span: Span, horizon: Horizon): Outcome {
  const end = lastIndexOf(span);
  const close = closeAt(span.series, end);
  const { high, low } = extremesIn(span.series, end + 1, end + 1 + horizon);
  return {
    forwardReturnPct: percentChange(close, closeAt(span.series, end + horizon)),
    maxUpPct: percentChange(close, Math.max(close, high)),
    maxDownPct: percentChange(close, Math.min(close, low)),
  };
}

function pathOf({ series, start, length }: Span, following: number): number[] {
  const closes = closesIn(series, start, start + length + following);
  const path: number[] = [];
  for (let i = 0; i < closes.length; i++) path.push(closes[i]);
  return path;
}
