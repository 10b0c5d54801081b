import type { Stretch, Horizon, Timeframe } from '@echoes/core';
import type { RiseCount } from '../series/outcome';
import type { PriceColumns, SeriesInput } from '../types';

export interface Columns extends PriceColumns {
  volatilityGrades: Uint8Array;
}

export interface SeriesEntry extends Omit<SeriesInput, 'read'> {
  /** Where its times begin in the shared `t`. */
  timesAt: number;
  /** Where it begins in the other shared columns. */
  pricesAt: number;
  stretches: Stretch[];
  rises: Record<Horizon, RiseCount>;
}

/** All that a search thread is given. The columns are shared between threads, and never change. */
export interface SharedIndex {
  entries: SeriesEntry[];
  columns: Columns;
}

export interface Series extends SeriesEntry, Columns {}

/** One thread's view of the shared index. */
export interface OpenIndex {
  /** Keyed by symbol id. */
  series: Record<Timeframe, Map<string, Series>>;
}
