import {
  matchFiltersSchema,
  type Baseline,
  type Candle,
  type Match,
  type MatchFilters,
  type MatchResponse,
  type MoveRange,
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
  /** Those that were on. */
  filters?: MatchFilters;
}

interface DrawnSubject {
  kind: 'shape';
  points: number[];
  presetId?: string | null;
}

/** All that Echo, a saved workspace and an export show of one search, with no need of the server. */
export interface Findings<Subject = FramedSubject | DrawnSubject> {
  subject: Subject;
  /** Ranked by similarity, and never empty. Those of a drawn shape have no scale. */
  matches: (Match & { scale?: number })[];
  stats: OutcomeStats;
  baseline: Baseline;
  /** Null with too few matches. */
  range?: MoveRange | null;
  /** Null where it was never measured. */
  frequency?: MatchResponse['frequency'] | null;
}

/** Undefined when the search found nothing. */
export function findingsOf(
  search: PatternWindow & MatchFilters,
  { source, matches, stats, baseline, range, frequency }: MatchResponse,
  candles: Candle[],
): Findings<FramedSubject> | undefined {
  if (!stats) return undefined;
  const subject: FramedSubject = {
    kind: 'window',
    window: windowOf(search),
    candles,
    source,
    filters: filtersOf(search),
  };
  return { subject, matches, stats, baseline, range, frequency };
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
  const isOn = (value: unknown): boolean =>
    Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false && value !== 'all';
  return Object.fromEntries(FILTER_KEYS.filter((key) => isOn(search[key])).map((key) => [key, search[key]]));
}
