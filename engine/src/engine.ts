import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { buildIndex } from './indexing/build';
import { Threads } from './pool/threads';
import type { SearchEngine, SeriesInput } from './types';

/** Indexes the series without holding the event loop for long, and starts the threads that search them. */
export async function startEngine(
  series: readonly SeriesInput[],
  options: { threads: number },
): Promise<SearchEngine> {
  const threads = new Threads(await buildIndex(series, options.threads), options.threads);
  await threads.ready();
  return {
    match: (request, { signal } = {}) => threads.search('match', request, signal),
    shape: (request, { signal } = {}) => threads.search('shape', request, signal),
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
