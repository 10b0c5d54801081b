import { Refusal, type ErrorCode } from '@echoes/core';
import { workerData } from 'piscina';
import { createContext, type WorkerContext } from '../pruning/context';
import type { SharedIndex } from '../indexing/types';
import { searchTrial, searchWindow } from '../search/match';
import { searchShape } from '../search/shape';
import type { Searches } from '../types';

export interface Setup {
  index: SharedIndex;
  /** No other thread has this number, so its scratch area is this one's alone. */
  thread: number;
}

export interface Task<Name extends keyof Searches> {
  name: Name;
  request: Searches[Name]['request'];
  asJson: boolean;
}

/** A thrown error loses its class and code between threads, so a refusal travels as data. */
export type Reply<Answer> = { answer: Answer } | { refusal: { code: ErrorCode; message: string } };

const SEARCHES: {
  [Name in keyof Searches]: (
    context: WorkerContext,
    request: Searches[Name]['request'],
  ) => Searches[Name]['response'];
} = { match: searchWindow, trial: searchTrial, shape: searchShape };

const setup = workerData as Setup;
const context = createContext(setup.index, setup.thread);

/** Answers once the thread has loaded. */
export function ready(): void {}

export function search<Name extends keyof Searches>({
  name,
  request,
  asJson,
}: Task<Name>): Reply<Searches[Name]['response'] | string> {
  try {
    const response = SEARCHES[name](context, request);
    return { answer: asJson ? JSON.stringify(response) : response };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
