import { kindOf, Refusal, tickerOf } from '@echoes/core';
import type { Catalogue } from './catalogue';
import type { SeriesSummary } from './summary';
import { buildTimeframe, type StoredTimeframe } from './timeframes';
import type { Archive, ArchiveSymbol, CandleColumns } from './types';

export type SeriesTable<Series> = Record<string, Partial<Record<StoredTimeframe, Series>>>;

/** Presents stored series as symbols with every timeframe. Daily prices, where there are any, supply 1d and 1w. */
export function assemble<Series extends SeriesSummary>(
  table: SeriesTable<Series>,
  catalogue: Catalogue,
  read: (series: Series, label: string) => Promise<CandleColumns>,
): Pick<Archive, 'symbols' | 'readSeries'> {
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
    async readSeries(id, timeframe) {
      if (!Object.hasOwn(table, id)) throw new Refusal('unknown_symbol', `There is no symbol ${id}.`);
      const from = (timeframe === '1d' || timeframe === '1w') && table[id]['1d'] ? '1d' : '1h';
      const series = table[id][from];
      if (!series?.coverage[timeframe])
        throw new Refusal('no_prices', `There are no ${timeframe} prices for ${tickerOf(id)}.`);
      const candles = buildTimeframe(await read(series, `${id} ${from}`), kindOf(id), from, timeframe);
      if (candles.t.length !== series.coverage[timeframe].count) {
        throw new Error(`The archive's manifest.json is damaged: it miscounts ${id} ${timeframe}.`);
      }
      return candles;
    },
  };
}
