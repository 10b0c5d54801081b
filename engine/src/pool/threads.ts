import { Refusal } from '@echoes/core';
import { Piscina } from 'piscina';
import type { SharedIndex } from '../indexing/types';
import { builtFile } from '../paths';
import type { Searches } from '../types';
import { Lanes } from './lanes';
import type { Order, Reply } from './messages';

/** The search threads over one index. */
export class Threads {
  private readonly pool: Piscina;
  private readonly lanes: Lanes;

  constructor(index: SharedIndex) {
    this.lanes = new Lanes(index.threads);
    this.pool = new Piscina({
      filename: builtFile('search.worker.js'),
      name: 'ready',
      workerData: index,
      minThreads: index.threads,
      maxThreads: index.threads,
      recordTiming: false,
    });
    // The pool replaces a thread that crashes. If the thread had no search to fail, nobody else hears of it.
    this.pool.on('error', (error: Error) => process.emitWarning(error));
  }

  async ready(): Promise<void> {
    await Promise.all(Array.from({ length: this.pool.maxThreads }, () => this.pool.run(undefined)));
  }

  async search<Answer>(order: Order<keyof Searches>, signal?: AbortSignal): Promise<Answer> {
    const reply = await this.lanes.run(
      (lane) => this.pool.run({ ...order, lane }, { name: 'search' }) as Promise<Reply<Answer>>,
      signal,
    );
    if ('refusal' in reply) throw new Refusal(reply.refusal.code, reply.refusal.message);
    return reply.answer;
  }

  async stop(): Promise<void> {
    await this.lanes.drain();
    await this.pool.destroy();
    // Timers and handles can keep a stopped pool reachable for a while, and the index must not stay with it.
    this.pool.options.workerData = undefined;
  }
}
