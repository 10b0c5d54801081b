import type { SharedIndex } from '../indexing/types';
import { createContext } from '../pruning/context';
import { SEARCHES } from '../search/searches';
import type { SearchEngine, Searches } from '../types';

/** Searches on the caller's thread, which suits a command: a few searches take less time than a thread's start. */
export function inlineEngine(index: SharedIndex): SearchEngine {
  const context = createContext(index, 0);
  const search = <Name extends keyof Searches>(
    name: Name,
    request: Searches[Name]['request'],
  ): Promise<Searches[Name]['response']> =>
    new Promise((resolve) => resolve(SEARCHES[name].lead(context, request, undefined)));
  return {
    threads: 1,
    trial: (request) => search('trial', request),
    match: (request) => search('match', request),
    searchAsJson: async (name, request) => JSON.stringify(await search(name, request)),
    close: () => Promise.resolve(),
  };
}
