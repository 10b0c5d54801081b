import type {
  MatchRequest,
  MatchResponse,
  ShapeRequest,
  ShapeResponse,
  SymbolKind,
  Timeframe,
} from '@echoes/core';

/** One series, oldest first. */
export type PriceColumns = Record<'t' | 'h' | 'l' | 'c', Float64Array>;

/** A series to index. It is read once, on demand, so that the caller need not hold every series at once. */
export interface SeriesInput {
  symbolId: string;
  kind: SymbolKind;
  ticker: string;
  name: string;
  timeframe: Timeframe;
  count: number;
  pegged: boolean;
  catalogued: boolean;
  read: () => Promise<PriceColumns>;
}

export interface SearchOptions {
  /** Drops the search if it has not begun. */
  signal?: AbortSignal;
}

/** Searches one set of series. Both calls reject with a Refusal for a request that cannot be served. */
export interface SearchEngine {
  match(request: MatchRequest, options?: SearchOptions): Promise<MatchResponse>;
  shape(request: ShapeRequest, options?: SearchOptions): Promise<ShapeResponse>;
  /** Lets accepted searches finish, then frees the threads and the index. */
  close(): Promise<void>;
}
