import type { findBreaks, IndexRange, Timeframe } from '@echoes/core';
import type { PriceColumns, SeriesInput } from '../types';
import type { QuantisedIndex } from './quantised';

export interface Columns extends PriceColumns {
  volatilityLevels: Uint8Array;
}

export interface SeriesEntry extends Omit<SeriesInput, 'read'> {
  /** Where its times begin in the shared `t`. */
  timesAt: number;
  /** Where it begins in the other shared columns. */
  pricesAt: number;
  breaks: ReturnType<typeof findBreaks>;
  unbroken: IndexRange[];
  rises: Int32Array;
}

/** All that a search thread is given. The columns and the quantised index are shared between threads. */
export interface SharedIndex {
  /** The quantised index has a scratch area for each. */
  threads: number;
  entries: SeriesEntry[];
  columns: Columns;
  quantised: QuantisedIndex;
}

export interface Series extends SeriesEntry, Columns {
  /** Its place in the index. */
  number: number;
  firstT: number;
  lastT: number;
}

/** One thread's view of the shared index. */
export interface OpenIndex {
  series: Series[];
  /** Keyed by symbol id. */
  byTimeframe: Record<Timeframe, Map<string, Series>>;
}
