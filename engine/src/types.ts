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

export interface Searches {
  match: { request: MatchRequest; response: MatchResponse };
  shape: { request: ShapeRequest; response: ShapeResponse };
}

/** Searches one set of series. A search rejects with a Refusal for a request that cannot be served. */
export interface SearchEngine {
  match(request: MatchRequest): Promise<MatchResponse>;
  /**
   * Has the search's own thread write the answer out, which would otherwise be most of the caller's work.
   * `signal` drops a search that has not begun.
   */
  searchAsJson<Name extends keyof Searches>(
    name: Name,
    request: Searches[Name]['request'],
    signal?: AbortSignal,
  ): Promise<string>;
  /** Lets accepted searches finish, then frees the threads and the index. */
  close(): Promise<void>;
}
