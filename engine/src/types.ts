import type {
  CloseSeries,
  MatchRequest,
  MatchResponse,
  ShapeRequest,
  ShapeResponse,
  SourceWindow,
  SymbolKind,
  Timeframe,
} from '@echoes/core';

/** One series, oldest first. */
export type PriceColumns = CloseSeries & Record<'h' | 'l', Float64Array>;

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

/** What a track record needs of a search. */
export type TrialResult = Pick<MatchResponse, 'window' | 'stats' | 'range'> & Pick<SourceWindow, 'outcome'>;

export interface Searches {
  trial: { request: MatchRequest; response: TrialResult };
  match: { request: MatchRequest; response: MatchResponse };
  shape: { request: ShapeRequest; response: ShapeResponse };
}

/** Searches one set of series. A search rejects with a Refusal for a request that cannot be served. */
export interface SearchEngine {
  /** How many searches run at once. Others wait in the order that they came. */
  threads: number;
  match(request: MatchRequest): Promise<MatchResponse>;
  /** Ranks only the matches that the statistics describe. */
  trial(request: MatchRequest): Promise<TrialResult>;
  /**
   * Has the search's own thread write the answer out, which would otherwise be most of the caller's work.
   */
  searchAsJson<Name extends keyof Searches>(name: Name, request: Searches[Name]['request']): Promise<string>;
  /** Lets accepted searches finish, then frees the threads and the index. */
  close(): Promise<void>;
}
