import { TIMEFRAMES, type Timeframe } from '@echoes/core';
import { startEngine, type SeriesInput } from '@echoes/engine';
import type { Logger } from 'pino';
import { watchArchive, type Archive } from '../archive';
import type { Settings } from '../settings';
import type { Generation, Market } from './market';

export const STARTER_NOTE = 'Prices: the small starter archive. Add your own with "echoes import PATH".';

export function seriesOf(archive: Archive, timeframes: readonly Timeframe[] = TIMEFRAMES): SeriesInput[] {
  return archive.symbols.flatMap(({ id, kind, ticker, name, pegged, catalogued, coverage }) =>
    timeframes.flatMap((timeframe): SeriesInput[] => {
      const count = coverage[timeframe]?.count;
      if (!count) return [];
      const read: SeriesInput['read'] = () => archive.readSeries(id, timeframe);
      return [{ symbolId: id, kind, ticker, name, timeframe, count, pegged, catalogued, read }];
    }),
  );
}

export async function indexArchive(archive: Archive, threads: number): Promise<Generation> {
  return { archive, engine: await startEngine(seriesOf(archive), { threads }) };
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
