import type { Timeframe } from '@echoes/core';
import { buildIndex, POOL_NICENESS, startEngine, type SearchEngine, type SharedIndex } from '@echoes/engine';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import { watchArchive, type Archive } from '../archive';
import { distPath } from '../paths';
import type { Generation, Market } from './market';
import { seriesOf } from './series';

type Indexer = (archive: Archive) => Promise<Generation>;

/**
 * Indexes on a thread of its own, so that no request waits for it. The thread is kept: the allocator holds on
 * to each thread's peak, so a new one at every import would make the server grow.
 */
export function startIndexer(threads: number): Indexer {
  const thread = new Piscina({
    filename: distPath('server/index.worker.js'),
    minThreads: 1,
    maxThreads: 1,
    niceIncrement: POOL_NICENESS,
  });
  thread.on('error', (error: Error) => process.emitWarning(error));
  return async (archive) => {
    const index = (await thread.run({ origin: archive.origin, threads })) as SharedIndex;
    return { archive, engine: await startEngine(index) };
  };
}

/** An engine for one command, over only the series that it will search. */
export async function indexArchive(
  archive: Archive,
  { threads, timeframes, symbolIds }: { threads: number; timeframes?: Timeframe[]; symbolIds?: string[] },
): Promise<SearchEngine> {
  const series = seriesOf(archive, timeframes).filter(
    ({ symbolId }) => symbolIds?.includes(symbolId) ?? true,
  );
  return startEngine(await buildIndex(series, threads));
}

/** Moves the market to each newly imported generation once that is indexed. Returns a function that stops it. */
export function followImports(market: Market, index: Indexer, log: Logger): () => void {
  return watchArchive(
    market.archive.origin.dataDir,
    market.archive,
    async (archive) => {
      await market.switchTo(await index(archive));
      log.info({ generation: archive.generation, symbols: archive.symbols.length }, 'Serving new prices');
    },
    (error) => log.error(`The earlier prices stay in service: ${error.message}`),
  );
}
