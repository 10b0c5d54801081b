import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import type { SharedIndex } from './indexing/types';
import { Threads } from './pool/threads';
import type { SearchEngine } from './types';

/** Starts the threads that search an index. */
export async function startEngine(index: SharedIndex): Promise<SearchEngine> {
  const threads = await Threads.start(index);
  return {
    match: (request) => threads.search({ name: 'match', request, asJson: false }),
    searchAsJson: (name, request, signal) => threads.search({ name, request, asJson: true }, signal),
    async close() {
      await threads.stop();
      collectGarbage();
    },
  };
}

/** V8 does not count shared memory as pressure, so it could leave a dropped index in place indefinitely. */
function collectGarbage(): void {
  setFlagsFromString('--expose-gc');
  (runInNewContext('gc') as () => void)();
}
