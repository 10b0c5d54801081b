import {
  candlesNeeded,
  DEFAULT_HORIZON,
  ERROR_STATUS,
  projectionOf,
  Refusal,
  WINDOW_LENGTH,
  type PatternWindow,
  type Projection,
  type SeriesQuery,
} from '@echoes/core';
import type { Archive, ArchiveSymbol } from '../archive/types';
import type { Market } from '../market/market';
import type { Target } from './rows';

const PROJECTION_CANDLES = candlesNeeded(WINDOW_LENGTH.default, DEFAULT_HORIZON);

const symbolsById = new WeakMap<Archive, Map<string, ArchiveSymbol>>();

function findSymbol(archive: Archive, symbolId: string): ArchiveSymbol | undefined {
  const symbols = symbolsById.get(archive) ?? new Map(archive.symbols.map((symbol) => [symbol.id, symbol]));
  symbolsById.set(archive, symbols);
  return symbols.get(symbolId);
}

/** Undefined for a series that the archive lacks. */
export function newestCandleTime(archive: Archive, { symbolId, timeframe }: SeriesQuery): number | undefined {
  return findSymbol(archive, symbolId)?.coverage[timeframe]?.lastT;
}

/** The time after which a new alert's candles count. Refuses one that could not fire. */
export async function watchFrom(market: Market, { symbolId, timeframe, window }: Target): Promise<number> {
  const { candles, symbol, firstIndex } = await market.candles({
    symbolId,
    timeframe,
    to: window?.endT,
    limit: 1,
  });
  if (window && candles[0]?.t !== window.endT) {
    throw new Refusal('window_mismatch', `${symbol.ticker} has no ${timeframe} candle at the window’s end.`);
  }
  if (!window && findSymbol(market.archive, symbolId)?.pegged) {
    throw new Refusal('pegged_symbol', `${symbol.ticker} is pegged, so it has no patterns to watch for.`);
  }
  if (!window && firstIndex + 1 < PROJECTION_CANDLES) {
    throw new Refusal(
      'not_enough_history',
      `Not enough history: this alert needs ${PROJECTION_CANDLES} candles.`,
    );
  }
  return candles[0].t;
}

/** What the echoes of a series' newest candles agree on, if anything. */
export async function projectNewest(
  market: Market,
  series: SeriesQuery,
): Promise<(Projection & { window: PatternWindow }) | null> {
  try {
    const request = { ...series, length: WINDOW_LENGTH.default, horizon: DEFAULT_HORIZON } as const;
    const answer = await market.match(request, { device: 'alerts', background: true });
    const projection = projectionOf(answer);
    return projection && { ...projection, window: answer.window };
  } catch (error) {
    // A window that cannot be searched, such as a flat one, projects nothing.
    if (error instanceof Refusal && ERROR_STATUS[error.code] === 422) return null;
    throw error;
  }
}
