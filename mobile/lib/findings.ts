import {
  matchFiltersSchema,
  type Baseline,
  type Candle,
  type Match,
  type MatchFilters,
  type OutcomeStats,
  type PatternWindow,
  type SourceWindow,
  type Timeframe,
} from '@echoes/core';

export interface FramedSubject {
  kind: 'window';
  window: PatternWindow;
  /** The window's own candles. */
  candles: Candle[];
  source: SourceWindow;
}

interface DrawnSubject {
  kind: 'shape';
  points: number[];
}

/** All that Echo, a saved workspace and an export show of one search, with no need of the server. */
export interface Findings<Subject = FramedSubject | DrawnSubject> {
  subject: Subject;
  /** Ranked by similarity, and never empty. */
  matches: Match[];
  stats: OutcomeStats;
  baseline: Baseline;
}

/** Shapes are searched for among daily candles. */
export function timeframeOf({ subject }: Findings): Timeframe {
  return subject.kind === 'window' ? subject.window.timeframe : '1d';
}

/** The window alone, out of anything that holds one. */
export function windowOf({
  symbolId,
  timeframe,
  startT,
  endT,
  length,
  horizon,
}: PatternWindow): PatternWindow {
  return { symbolId, timeframe, startT, endT, length, horizon };
}

export const FILTER_KEYS = matchFiltersSchema.keyof().options;

/** The filters that are on, out of anything that holds some. */
export function filtersOf(search: MatchFilters): MatchFilters {
  const isOn = (value: unknown): boolean => value !== undefined && value !== false && value !== 'all';
  return Object.fromEntries(FILTER_KEYS.filter((key) => isOn(search[key])).map((key) => [key, search[key]]));
}
