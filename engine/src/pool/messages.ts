import type { ErrorCode } from '@echoes/core';
import type { SharedIndex } from '../indexing/types';
import type { Searches } from '../types';

export interface Setup {
  index: SharedIndex;
  /** No other thread has this number, so its scratch area is this one's alone. */
  lane: number;
}

export interface Task<Name extends keyof Searches> {
  name: Name;
  request: Searches[Name]['request'];
  asJson: boolean;
}

/** A thrown error loses its class and code between threads, so a refusal travels as data. */
export type Reply<Answer> = { answer: Answer } | { refusal: { code: ErrorCode; message: string } };
