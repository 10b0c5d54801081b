import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@echoes/core';
import { Piscina } from 'piscina';
import type { SharedIndex } from '../indexing/types';
import { builtFile } from '../paths';
import type { Searches } from '../types';
import { Lanes } from './lanes';
import type { Reply, Setup, Task } from './messages';
import { POOL_NICENESS } from './niceness';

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

/** The search threads over one index, one to a lane. */
export class Threads {
  private readonly lanes: Lanes;

  private constructor(private readonly threads: readonly Piscina[]) {
    this.lanes = new Lanes(threads.length);
  }

  static async start(index: SharedIndex): Promise<Threads> {
    const threads: Piscina[] = [];
    for (let lane = 0; lane < index.threads; lane++) {
      threads.push(startThread({ index, lane }));
      // Starting one holds the event loop for about ten milliseconds.
      await setImmediate();
    }
    await Promise.all(threads.map((thread) => thread.run(undefined)));
    return new Threads(threads);
  }

  async search<Answer>(task: Task<keyof Searches>, signal?: AbortSignal): Promise<Answer> {
    const reply = await this.lanes.run(
      (lane) => this.threads[lane].run(task, { name: 'search' }) as Promise<Reply<Answer>>,
      signal,
    );
    if ('refusal' in reply) throw new Refusal(reply.refusal.code, reply.refusal.message);
    return reply.answer;
  }

  async stop(): Promise<void> {
    await this.lanes.drain();
    await Promise.all(this.threads.map((thread) => thread.destroy()));
    // Timers and handles can keep a stopped pool reachable for a while, and the index must not stay with it.
    for (const thread of this.threads) thread.options.workerData = undefined;
  }
}
