import type { ErrorCode, MatchRequest, MatchResponse, ShapeRequest, ShapeResponse } from '@echoes/core';

export interface Searches {
  match: { request: MatchRequest; response: MatchResponse };
  shape: { request: ShapeRequest; response: ShapeResponse };
}

export interface Task<Name extends keyof Searches> {
  request: Searches[Name]['request'];
  /** No other running search has this number, so its scratch area is this one's alone. */
  lane: number;
}

/** A thrown error loses its class and code between threads, so a refusal travels as data. */
export type Reply<Name extends keyof Searches> =
  { response: Searches[Name]['response'] } | { refusal: { code: ErrorCode; message: string } };
