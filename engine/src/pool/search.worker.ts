import { Refusal } from '@echoes/core';
import { workerData } from 'piscina';
import { openIndex } from '../indexing/open';
import type { SharedIndex } from '../indexing/types';
import { searchWindow } from '../search/match';
import { searchShape } from '../search/shape';
import type { Reply, Searches, Task } from './messages';

const index = openIndex(workerData as SharedIndex);

export function match({ request }: Task<'match'>): Reply<'match'> {
  return reply<'match'>(() => searchWindow(index, request));
}

export function shape({ request }: Task<'shape'>): Reply<'shape'> {
  return reply<'shape'>(() => searchShape(index, request));
}

function reply<Name extends keyof Searches>(search: () => Searches[Name]['response']): Reply<Name> {
  try {
    return { response: search() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
