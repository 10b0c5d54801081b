import type { Baseline, Candle, Match, OutcomeStats, PatternWindow, Source } from '@echoes/core';

export interface FramedSubject {
  kind: 'window';
  window: PatternWindow;
  /** The window's own candles. */
  candles: Candle[];
  source: Source;
}

export interface DrawnSubject {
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
