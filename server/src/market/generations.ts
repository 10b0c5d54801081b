import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { startEngine, type SharedIndex } from '@echoes/engine';
import type { Logger } from 'pino';
import { watchArchive, type Archive } from '../archive';
import { distPath } from '../paths';
import type { Settings } from '../settings';
import type { Generation, Market } from './market';

export const STARTER_NOTE = 'Prices: the small starter archive. Add your own with "echoes import PATH".';

export async function indexArchive(archive: Archive, threads: number): Promise<Generation> {
  const indexer = new Worker(distPath('server/index.worker.js'), {
    workerData: { origin: archive.origin, threads },
  });
  const [index] = (await once(indexer, 'message')) as [SharedIndex];
  return { archive, engine: await startEngine(index) };
}

/** Moves the market to each newly imported generation once that is indexed. Returns a function that stops it. */
export function followImports(market: Market, { dataDir, searchThreads }: Settings, log: Logger): () => void {
  return watchArchive(
    dataDir,
    market.archive,
    async (archive) => {
      await market.switchTo(await indexArchive(archive, searchThreads));
      log.info({ generation: archive.generation, symbols: archive.symbols.length }, 'Serving new prices');
    },
    (error) => log.error(`The earlier prices stay in service: ${error.message}`),
  );
}
