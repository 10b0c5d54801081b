import { Refusal } from '@echoes/core';
import { workerData } from 'piscina';
import { openLane, type Lane } from '../filter/lane';
import { openIndex } from '../indexing/open';
import type { SharedIndex } from '../indexing/types';
import { searchWindow } from '../search/match';
import { searchShape } from '../search/shape';
import type { Reply, Searches, Task } from './messages';

const shared = workerData as SharedIndex;
const index = openIndex(shared);
const lanes: Lane[] = [];

/** Answers once the thread has loaded. */
export function ready(): void {}

export function match({ request, lane }: Task<'match'>): Reply<'match'> {
  return reply<'match'>(() => searchWindow(index, laneOf(lane), request));
}

export function shape({ request, lane }: Task<'shape'>): Reply<'shape'> {
  return reply<'shape'>(() => searchShape(index, laneOf(lane), request));
}

function laneOf(number: number): Lane {
  return (lanes[number] ??= openLane(shared.sketches, number));
}

function reply<Name extends keyof Searches>(search: () => Searches[Name]['response']): Reply<Name> {
  try {
    return { response: search() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
