import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@echoes/core';
import { Piscina } from 'piscina';
import { BLOCK_BYTES } from '../../kernel/layout';
import { collectGarbage } from '../garbage';
import type { SharedIndex } from '../indexing/types';
import { builtFile } from '../kernel';
import type { SharedScan } from '../search/sharedScan';
import type { SearchEngine, Searches } from '../types';
import { ThreadQueue } from './queue';
import type { Reply, Setup, Task } from './search.worker';

/**
 * Makes a pool's threads give way to the one that takes requests, when the cores are all busy.
 * Only Linux has a niceness for each thread.
 */
export const POOL_NICENESS = process.platform === 'linux' ? 5 : 0;

/** With less to scan than this, a helper costs more than it saves. */
const BLOCKS_PER_HELPER = 1000;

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
  for (let thread = 0; thread < index.quantised.threads; thread++) {
    threads.push(startThread({ index, thread }));
    // Starting one holds the event loop for about ten milliseconds.
    await setImmediate();
  }
  await Promise.all(threads.map((thread) => thread.run(undefined)));
  const queue = new ThreadQueue(threads.length);

  const { rows } = index;
  const helpersFor = (request: Searches[keyof Searches]['request']): number => {
    const { from, to } = rows['timeframe' in request ? request.timeframe : '1d'];
    return Math.floor((to - from) / BLOCK_BYTES / BLOCKS_PER_HELPER);
  };
  const search = async <Answer>(task: Task<keyof Searches>): Promise<Answer> => {
    const call =
      (name: string) =>
      (thread: number, shared?: SharedScan): Promise<Reply<Answer>> =>
        threads[thread].run({ ...task, memory: shared?.memory }, { name });
    const reply = await queue.run(
      call('search'),
      call('help'),
      task.name === 'trial' ? 0 : helpersFor(task.request),
    );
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
      collectGarbage('major');
    },
  };
}
