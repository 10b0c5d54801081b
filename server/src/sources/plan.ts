// When a source is due, and what to ask it for.
import { DAY_MS, HOUR_MS, kindOf, tickerOf, type SymbolKind } from '@echoes/core';
import { catalogueWith } from '../archive/catalogue';
import type { Manifest } from '../archive/manifest';
import { floorTo } from '../archive/timeframes';
import type { ImportOptions } from '../importing/options';
import { SymbolNamer } from '../importing/symbolNames';
import type { LastFetch, Source } from './store';
import { placeholdersIn } from './template';

/** A run waits a little after the candle's close, for the source to publish it. */
const PERIODS = {
  '1d': { length: DAY_MS, delay: 30 * 60_000 },
  '1h': { length: HOUR_MS, delay: 2 * 60_000 },
};
const FIRST_RETRY_MS = 15 * 60_000;
/** About 20 candles or more, even over holidays: enough to measure a split and to outvote a correction. */
const OVERLAP_MS = { '1d': 30 * DAY_MS, '1h': 7 * DAY_MS };
const START_OF_HISTORY = { stock: Date.UTC(1900, 0, 1), crypto: Date.UTC(2009, 0, 1) };

/** When the period that holds `time` fell due. */
export function periodStart({ every }: Pick<Source, 'every'>, time: number): number {
  const { length, delay } = PERIODS[every];
  return floorTo(time - delay, length) + delay;
}

/** The next period, or sooner after a failure: in 15 minutes, then in an hour, then in four. */
export function nextDue(source: Pick<Source, 'every'>, begunAt: number, failedRuns: number): number {
  const retryAt = failedRuns > 0 ? Date.now() + FIRST_RETRY_MS * 4 ** (failedRuns - 1) : Infinity;
  return Math.min(periodStart(source, begunAt) + PERIODS[source.every].length, retryAt);
}

/** One address of a source. */
interface Target {
  label: string;
  kind?: SymbolKind;
  options: ImportOptions;
}

export function targetsOf({ location, tickers, options }: Source, { listings }: Manifest): Target[] {
  if (!tickers) return [{ label: 'the download', kind: options.kind, options }];
  const catalogue = catalogueWith(listings);
  const idOf = (ticker: string): string =>
    new SymbolNamer(catalogue, { ...options, ticker }).symbolId({ stem: '', folders: [] }, '');
  const target = (ticker: string, id: string): Target => {
    const kind = kindOf(id);
    return { label: `${kind}:${ticker}`, kind, options: { ...options, ticker, kind } };
  };
  if (tickers !== 'catalogue') return tickers.map((ticker) => target(ticker, idOf(ticker)));
  // A stock and a coin may share a ticker. An address without {kind} can be only one of them.
  const tellsKinds = placeholdersIn(location, 'kind').length > 0;
  return [...catalogue.keys()]
    .filter((id) => (tellsKinds && !options.kind) || idOf(tickerOf(id)) === id)
    .map((id) => target(tickerOf(id), id));
}

/** All history, unless the archive still holds what this address gave before. */
export function fetchFrom(
  { kind = 'stock' }: Target,
  last: LastFetch | undefined,
  manifest: Manifest,
): number {
  if (!last?.series.length) return START_OF_HISTORY[kind];
  // In a file of many, a series that has ended must not hold the others back.
  const newest = last.series.reduce((latest, { lastT }) => Math.max(latest, lastT), -Infinity);
  let from = Infinity;
  for (const { symbolId, timeframe, firstT, lastT } of last.series) {
    const stored = manifest.series[symbolId]?.[timeframe]?.coverage[timeframe];
    if (!stored || stored.firstT > firstT) return START_OF_HISTORY[kind];
    from = Math.min(from, (stored.lastT < lastT ? stored.lastT : newest) - OVERLAP_MS[timeframe]);
  }
  return floorTo(from, DAY_MS);
}
