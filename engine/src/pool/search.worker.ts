import { Refusal } from '@echoes/core';
import { workerData } from 'piscina';
import { openLane, type Lane } from '../filter/lane';
import { openIndex } from '../indexing/open';
import type { OpenIndex } from '../indexing/types';
import { searchWindow } from '../search/match';
import { searchShape } from '../search/shape';
import type { Searches } from '../types';
import type { Reply, Setup, Task } from './messages';

const SEARCHES: {
  [Name in keyof Searches]: (
    index: OpenIndex,
    lane: Lane,
    request: Searches[Name]['request'],
  ) => Searches[Name]['response'];
} = { match: searchWindow, shape: searchShape };

const setup = workerData as Setup;
const index = openIndex(setup.index);
const lane = openLane(setup.index.sketches, setup.lane);

/** Answers once the thread has loaded. */
export function ready(): void {}

export function search<Name extends keyof Searches>({
  name,
  request,
  asJson,
}: Task<Name>): Reply<Searches[Name]['response'] | string> {
  try {
    const response = SEARCHES[name](index, lane, request);
    return { answer: asJson ? JSON.stringify(response) : response };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
