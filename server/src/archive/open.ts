import { kindOf, Refusal, tickerOf } from '@echoes/core';
import { catalogueWith, type Catalogue } from './catalogue';
import type { CandleColumns } from './columns';
import { readManifest, seriesFolder, type StoredSeries } from './manifest';
import { readSeriesFile, type ReadBytes } from './seriesFile';
import { coverageOf, entriesOf, type SeriesName, type SeriesSummary, type SeriesTable } from './summary';
import { buildTimeframe, splitTimesOf } from './timeframes';
import type { Archive, ArchiveOrigin, ArchiveSymbol } from './types';

export const STARTER_NOTE = 'Prices: the small starter archive. Add your own with "echoes import PATH".';

/** Reads the manifest alone. */
export async function openArchive(dataDir: string): Promise<Archive> {
  return archiveFrom({ dataDir, manifest: await readManifest(dataDir) });
}

/** While the manifest lists no series, the starter archive stands in. */
export async function archiveFrom(origin: ArchiveOrigin, readBytes?: ReadBytes): Promise<Archive> {
  const { generation, series, listings, updatedAt = null } = origin.manifest;
  if (Object.keys(series).length === 0) {
    const { readStarter, STARTER_LISTINGS } = await import('./starter');
    const contents = symbolsAndReader(await readStarter(), catalogueWith(STARTER_LISTINGS), ({ candles }) =>
      Promise.resolve(candles),
    );
    return { origin, generation: 'starter', starter: true, updatedAt: null, ...contents };
  }

  // A file supplies several timeframes and pages, which are asked for together.
  const reads = new Map<StoredSeries, Promise<CandleColumns>>();
  const readOnce = (stored: StoredSeries, name: SeriesName): Promise<CandleColumns> => {
    const read =
      reads.get(stored) ??
      readSeriesFile(seriesFolder(origin.dataDir), stored, name, readBytes).finally(() =>
        reads.delete(stored),
      );
    reads.set(stored, read);
    return read;
  };
  return {
    origin,
    generation,
    starter: false,
    updatedAt,
    ...symbolsAndReader(series, catalogueWith(listings), readOnce),
  };
}

/** Presents stored series as symbols with every timeframe. Daily prices, where there are any, supply 1d and 1w. */
function symbolsAndReader<Series extends SeriesSummary>(
  table: SeriesTable<Series>,
  catalogue: Catalogue,
  read: (series: Series, name: SeriesName) => Promise<CandleColumns>,
): Pick<Archive, 'symbols' | 'candles' | 'readSeries'> {
  const describe = (id: string): ArchiveSymbol => {
    const { '1h': hourly, '1d': daily } = table[id];
    const { '1h': hours, '4h': fourHours } = hourly?.coverage ?? {};
    const listing = catalogue.get(id);
    const ticker = tickerOf(id);
    return {
      id,
      kind: kindOf(id),
      ticker,
      name: listing?.name ?? ticker,
      providerId: ticker,
      coverage: {
        ...(hours && { '1h': hours }),
        ...(fourHours && { '4h': fourHours }),
        ...(daily ?? hourly)?.coverage,
      },
      rank: listing?.rank ?? null,
      catalogued: listing !== undefined,
      pegged: (daily ?? hourly)?.pegged ?? false,
    };
  };
  return {
    symbols: Object.keys(table).sort().map(describe),
    candles: entriesOf(table).reduce((sum, entry) => sum + coverageOf(entry).count, 0),
    async readSeries(id, timeframe) {
      if (!Object.hasOwn(table, id)) throw new Refusal('unknown_symbol', `There is no symbol ${id}.`);
      const from = (timeframe === '1d' || timeframe === '1w') && table[id]['1d'] ? '1d' : '1h';
      const series = table[id][from];
      if (!series?.coverage[timeframe])
        throw new Refusal('no_prices', `There are no ${timeframe} prices for ${tickerOf(id)}.`);
      const stored = await read(series, { symbolId: id, timeframe: from });
      const candles = buildTimeframe(stored, kindOf(id), from, timeframe);
      if (candles.t.length !== series.coverage[timeframe].count) {
        throw new Error(`The archive's manifest.json is damaged: it miscounts ${id} ${timeframe}.`);
      }
      return { ...candles, splitTimes: splitTimesOf(stored, kindOf(id), from, timeframe) };
    },
  };
}
