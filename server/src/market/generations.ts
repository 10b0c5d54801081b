import { availableParallelism } from 'node:os';
import { DEFAULT_HORIZON } from '@echoes/core';
import {
  buildIndex,
  finishIndex,
  inlineEngine,
  POOL_NICENESS,
  reserveIndex,
  startEngine,
  type IndexedSeries,
  type SearchEngine,
  type SharedIndex,
} from '@echoes/engine';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import { watchArchive, type Archive, type ArchiveOrigin } from '../archive';
import { distPath } from '../paths';
import type { IndexTask } from './index.worker';
import type { Generation, Market } from './market';
import { seriesOf, type SeriesChoice } from './series';

type Indexer = (archive: Archive) => Promise<Generation>;

/** A thread takes about as long to start as this many candles take to index. */
const CANDLES_PER_THREAD = 1_500_000;
const MOST_THREADS = 8;
const WARM_UP_SEARCHES = 30;

function indexingThreadsFor(series: readonly { count: number }[]): number {
  const wanted = Math.ceil(series.reduce((sum, { count }) => sum + count, 1) / CANDLES_PER_THREAD);
  return Math.min(wanted, availableParallelism(), MOST_THREADS);
}

/** Reads and indexes on threads of its own, so that no request waits for it. */
async function indexInParallel(
  archive: Archive,
  searchThreads: number,
  choice: SeriesChoice,
  earlier: readonly IndexedSeries[] = [],
): Promise<SharedIndex> {
  const series = seriesOf(archive, choice);
  // A server that is already serving leaves half the cores to its searches.
  const count = Math.ceil(indexingThreadsFor(series) / (earlier.length > 0 ? 2 : 1));
  const quantised = await reserveIndex(series, searchThreads);
  const pool = new Piscina<IndexTask, IndexedSeries[]>({
    filename: distPath('server/index.worker.js'),
    minThreads: count,
    maxThreads: count,
    niceIncrement: POOL_NICENESS,
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
  });
  pool.on('error', (error: Error) => process.emitWarning(error));
  const ids = [...new Set(series.toSorted((a, b) => b.count - a.count).map(({ symbolId }) => symbolId))];
  const parts = Array.from({ length: count }, (_, part) => {
    const own = new Set(ids.filter((_, i) => i % count === part));
    return pool.run({
      origin: narrowedTo(own, archive.origin),
      quantised,
      timeframes: choice.timeframes,
      symbolIds: [...own],
      earlier: earlier.filter(({ symbolId }) => own.has(symbolId)),
    });
  });
  return finishIndex(quantised, (await Promise.all(parts).finally(() => pool.destroy())).flat());
}

/** A large manifest is slow to copy to each thread. */
function narrowedTo(symbolIds: Set<string>, origin: ArchiveOrigin): ArchiveOrigin {
  const all = origin.manifest.series;
  const series = [...symbolIds].filter((id) => id in all).map((id) => [id, all[id]] as const);
  return { ...origin, manifest: { ...origin.manifest, series: Object.fromEntries(series) } };
}

/** Each generation shares its unchanged prices with the one before. */
export function startIndexer(threads: number): Indexer {
  let earlier: IndexedSeries[] = [];
  return async (archive) => {
    const index = await indexInParallel(archive, threads, {}, earlier);
    const engine = await startEngine(index);
    // The first generation has none to serve in its place meanwhile.
    if (earlier.length > 0) await warmUp(engine, archive);
    earlier = index.entries;
    return { archive, engine };
  };
}

/** New threads search at half speed until V8 has compiled their code. */
async function warmUp(engine: SearchEngine, { symbols }: Archive): Promise<void> {
  const some = symbols.slice(0, WARM_UP_SEARCHES * engine.threads);
  await Promise.allSettled(
    some.map(({ id }) =>
      engine.searchAsJson('match', { symbolId: id, timeframe: '1d', horizon: DEFAULT_HORIZON }),
    ),
  );
}

/** An engine for one command, over only the series that it will search. */
export async function indexArchive(
  archive: Archive,
  { threads, ...choice }: SeriesChoice & { threads: number },
): Promise<SearchEngine> {
  const series = seriesOf(archive, choice);
  const isSmall = indexingThreadsFor(series) === 1;
  const index = await (isSmall ? buildIndex(series, threads) : indexInParallel(archive, threads, choice));
  return threads === 1 ? inlineEngine(index) : startEngine(index);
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
