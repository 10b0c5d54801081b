import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { Refusal } from '@echoes/core';
import { Piscina } from 'piscina';
import type { SharedIndex } from '../indexing/types';
import { builtFile } from '../kernel';
import type { SearchEngine, Searches } from '../types';
import { ThreadQueue } from './queue';
import type { Reply, Setup, Task } from './search.worker';

/**
 * Makes a pool's threads give way to the one that takes requests, when the cores are all busy.
 * Only Linux has a niceness for each thread.
 */
export const POOL_NICENESS = process.platform === 'linux' ? 5 : 0;

/** A pool of one, which replaces its thread if that crashes. */
function startThread(setup: Setup): Piscina {
  const thread = new Piscina({
    filename: builtFile('search.worker.js'),
    name: 'ready',
    workerData: setup,
    minThreads: 1,
    maxThreads: 1,
    niceIncrement: POOL_NICENESS,
    recordTiming: false,
  });
  // If the thread had no search to fail, nobody else hears of it.
  return thread.on('error', (error: Error) => process.emitWarning(error));
}

/** Starts the threads that search an index. */
export async function startEngine(index: SharedIndex): Promise<SearchEngine> {
  const threads: Piscina[] = [];
  for (let thread = 0; thread < index.threads; thread++) {
    threads.push(startThread({ index, thread }));
    // Starting one holds the event loop for about ten milliseconds.
    await setImmediate();
  }
  await Promise.all(threads.map((thread) => thread.run(undefined)));
  const queue = new ThreadQueue(threads.length);

  const search = async <Answer>(task: Task<keyof Searches>): Promise<Answer> => {
    const run = (thread: number): Promise<Reply<Answer>> => threads[thread].run(task, { name: 'search' });
    const reply = await queue.run(run);
    if ('refusal' in reply) throw new Refusal(reply.refusal.code, reply.refusal.message);
    return reply.answer;
  };
  return {
    threads: threads.length,
    trial: (request) => search({ name: 'trial', request, asJson: false }),
    match: (request) => search({ name: 'match', request, asJson: false }),
    searchAsJson: (name, request) => search({ name, request, asJson: true }),
    async close() {
      await queue.drain();
      await Promise.all(threads.map((thread) => thread.destroy()));
      // Timers and handles can keep a stopped pool reachable for a while, and the index must not stay with it.
      for (const thread of threads) thread.options.workerData = undefined;
      collectGarbage();
    },
  };
}

/** V8 does not count shared memory as pressure, so it could leave a dropped index in place indefinitely. */
function collectGarbage(): void {
  setFlagsFromString('--expose-gc');
  (runInNewContext('gc') as () => void)();
}
