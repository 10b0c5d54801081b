import type { ErrorCode } from '@echoes/core';
import type { Searches } from '../types';

export interface Order<Name extends keyof Searches> {
  name: Name;
  request: Searches[Name]['request'];
  asJson: boolean;
}

export interface Task<Name extends keyof Searches> extends Order<Name> {
  /** No other running search has this number, so its scratch area is this one's alone. */
  lane: number;
}

/** A thrown error loses its class and code between threads, so a refusal travels as data. */
export type Reply<Answer> = { answer: Answer } | { refusal: { code: ErrorCode; message: string } };
