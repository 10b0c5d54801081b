import type { findBreaks, IndexRange, Timeframe } from '@echoes/core';
import type { SeriesInput } from '../types';
import type { ExactPrices } from './prices';
import type { QuantisedIndex } from './quantised';

/** A series as the thread that read it indexed it. */
export interface IndexedSeries extends Omit<SeriesInput, 'read'>, ExactPrices {
  t: Float64Array;
  breaks: ReturnType<typeof findBreaks>;
  flags: Int32Array;
  /** Where its blocks' rows were written, before the table was put in order. */
  rows: IndexRange;
}

export interface SeriesEntry extends IndexedSeries {
  /** Its first candle's place among all the calendars. */
  timesAt: number;
}

/** All that a search thread is given. Its large arrays are shared between threads. */
export interface SharedIndex {
  entries: SeriesEntry[];
  quantised: QuantisedIndex;
  /** The addresses of each timeframe's rows. Any first part of them is an even sample of its series. */
  rows: Record<Timeframe, IndexRange>;
}

export interface Series extends SeriesEntry {
  /** Its place in the index. */
  number: number;
  firstT: number;
  lastT: number;
  unbroken: IndexRange[];
}

/** One thread's view of the shared index. */
export interface OpenIndex extends Pick<SharedIndex, 'rows'> {
  series: Series[];
  /** Keyed by symbol id. */
  byTimeframe: Record<Timeframe, Map<string, Series>>;
}
