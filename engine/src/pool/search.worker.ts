import { Refusal, type ErrorCode } from '@echoes/core';
import { workerData } from 'piscina';
import { createContext } from '../pruning/context';
import { releaseNorms } from '../indexing/normCache';
import type { SharedIndex } from '../indexing/types';
import { SEARCHES } from '../search/searches';
import { SharedScan } from '../search/sharedScan';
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
  /** The memory of a SharedScan, if the search has helpers. */
  memory?: SharedArrayBuffer;
}

/** A thrown error loses its class and code between threads, so a refusal travels as data. */
export type Reply<Answer> = { answer: Answer } | { refusal: { code: ErrorCode; message: string } };

const setup = workerData as Setup;
const context = createContext(setup.index, setup.thread);

/** Answers once the thread has loaded. */
export function ready(): void {}

export function search<Name extends keyof Searches>({
  name,
  request,
  asJson,
  memory,
}: Task<Name>): Reply<Searches[Name]['response'] | string> {
  try {
    const response = SEARCHES[name].lead(context, request, memory && new SharedScan(memory));
    return { answer: asJson ? JSON.stringify(response) : response };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { code: error.code, message: error.message } };
    throw error;
  } finally {
    releaseNorms(context.quantised.normCache, context.thread);
  }
}

export function help<Name extends keyof Searches>({ name, request, memory }: Task<Name>): void {
  const shared = new SharedScan(memory);
  shared.asHelper(() => SEARCHES[name].help?.(context, request, shared));
  releaseNorms(context.quantised.normCache, context.thread);
}
