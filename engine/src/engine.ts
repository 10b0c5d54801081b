import { Refusal } from '@echoes/core';
import { Piscina } from 'piscina';
import { buildIndex } from './indexing/build';
import { builtFile } from './paths';
import { Lanes } from './pool/lanes';
import type { Reply, Searches } from './pool/messages';
import type { SearchEngine, SearchOptions, SeriesInput } from './types';

/** Indexes the series without holding the event loop for long, and starts the threads that search them. */
export async function startEngine(
  series: readonly SeriesInput[],
  { threads }: { threads: number },
): Promise<SearchEngine> {
  const pool = new Piscina({
    filename: builtFile('search.worker.js'),
    name: 'match',
    workerData: await buildIndex(series),
    minThreads: threads,
    maxThreads: threads,
    recordTiming: false,
  });
  const lanes = new Lanes(threads);

  async function search<Name extends keyof Searches>(
    name: Name,
    request: Searches[Name]['request'],
    options?: SearchOptions,
  ): Promise<Searches[Name]['response']> {
    const run = (): Promise<Reply<Name>> => pool.run({ request }, { name }) as Promise<Reply<Name>>;
    const reply = await lanes.run(run, options?.signal);
    if ('refusal' in reply) throw new Refusal(reply.refusal.code, reply.refusal.message);
    return reply.response;
  }

  return {
    match: (request, options) => search('match', request, options),
    shape: (request, options) => search('shape', request, options),
    async close() {
      await lanes.drain();
      await pool.destroy();
    },
  };
}
