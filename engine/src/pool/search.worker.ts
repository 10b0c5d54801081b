import { Refusal } from '@echoes/core';
import { workerData } from 'piscina';
import { openLane, type Lane } from '../filter/lane';
import { openIndex } from '../indexing/open';
import type { OpenIndex, SharedIndex } from '../indexing/types';
import { searchWindow } from '../search/match';
import { searchShape } from '../search/shape';
import type { Searches } from '../types';
import type { Reply, Task } from './messages';

const SEARCHES: {
  [Name in keyof Searches]: (
    index: OpenIndex,
    lane: Lane,
    request: Searches[Name]['request'],
  ) => Searches[Name]['response'];
} = { match: searchWindow, shape: searchShape };

const shared = workerData as SharedIndex;
const index = openIndex(shared);
const lanes: Lane[] = [];

/** Answers once the thread has loaded. */
export function ready(): void {}

export function search<Name extends keyof Searches>({
  name,
  request,
  asJson,
  lane,
}: Task<Name>): Reply<Searches[Name]['response'] | string> {
  try {
    const response = SEARCHES[name](index, (lanes[lane] ??= openLane(shared.sketches, lane)), request);
    return { answer: asJson ? JSON.stringify(response) : response };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
