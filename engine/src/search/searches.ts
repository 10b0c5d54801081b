import type { WorkerContext } from '../pruning/context';
import type { Searches } from '../types';
import { helpSearchWindow, searchTrial, searchWindow } from './match';
import { helpSearchShape, searchShape } from './shape';
import type { SharedScan } from './sharedScan';

type Search<Name extends keyof Searches, Shared, Result> = (
  context: WorkerContext,
  request: Searches[Name]['request'],
  shared: Shared,
) => Result;

/** What a search's own thread does, and what idle threads may do for it. */
export const SEARCHES: {
  [Name in keyof Searches]: {
    lead: Search<Name, SharedScan | undefined, Searches[Name]['response']>;
    help?: Search<Name, SharedScan, void>;
  };
} = {
  match: { lead: searchWindow, help: helpSearchWindow },
  shape: { lead: searchShape, help: helpSearchShape },
  trial: { lead: searchTrial },
};
