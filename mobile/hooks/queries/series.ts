import {
  tickerOf,
  TIMEFRAMES,
  type CandlesResponse,
  type MarketSymbol,
  type SeriesQuery,
} from '@echoes/core';
import { useQuery, type QueryState, type UseQueryResult } from '@tanstack/react-query';
import { isTransient } from '@/services/api/failure';
import { fetchCandles, fetchSymbols } from '@/services/api/market';
import { usePreferences } from '@/services/preferences';
import { queryCache } from '@/services/queryCache';

const NEWEST_CANDLES = 300;
const RETRY_MS = 10_000;

/** A `refetchInterval` that keeps asking after a failure, so that a chart recovers by itself. */
export function untilAnswered({ state: { error } }: { state: { error: Error | null } }): number | false {
  return error && isTransient(error) ? RETRY_MS : false;
}

/** A series as its newest candles found it. Older ones are asked for, and cached, under its version. */
export interface Series extends SeriesQuery, CandlesResponse {
  count: number;
}

/** Changes when an import extends or rescales the series, which shifts indexes or prices. */
export function versionOf({ symbolId, timeframe, count, candles: [{ t, c }] }: Series): string {
  return [symbolId, timeframe, count, t, c].join(' ');
}

const keyOf = ({ symbolId, timeframe }: SeriesQuery): string[] => ['series', symbolId, timeframe];

/** Asked for on every visit, so that a failing server always shows as stale prices. */
export function useSeries({ symbolId, timeframe }: SeriesQuery): UseQueryResult<Series> {
  return useQuery({
    queryKey: keyOf({ symbolId, timeframe }),
    queryFn: async ({ signal }): Promise<Series> => {
      const answer = await fetchCandles({ symbolId, timeframe, limit: NEWEST_CANDLES }, signal);
      const count = answer.firstIndex + answer.candles.length;
      queryCache.setQueryData(['symbol', symbolId], answer.symbol);
      return { ...answer, symbolId, timeframe, count };
    },
    refetchOnMount: 'always',
    refetchInterval: untilAnswered,
    gcTime: Infinity,
    // Every timeframe of the eight recent symbols.
    meta: { keepNewest: 8 * TIMEFRAMES.length },
  });
}

export function cachedSeries(series: SeriesQuery): QueryState<Series> | undefined {
  return queryCache.getQueryState(keyOf(series));
}

export function refreshSeries(series: SeriesQuery): void {
  void queryCache.invalidateQueries({ queryKey: keyOf(series) });
}

/** What another timeframe or an earlier visit told of a symbol. The server is asked only with `lookUp`. */
export function useKnownSymbol(symbolId: string, lookUp: boolean): MarketSymbol | undefined {
  const recent = usePreferences(({ recents }) => recents.find(({ id }) => id === symbolId));
  const { data } = useQuery({
    queryKey: ['symbol', symbolId],
    queryFn: async ({ signal }) =>
      (await fetchSymbols(tickerOf(symbolId), signal)).symbols.find(({ id }) => id === symbolId) ?? null,
    enabled: lookUp,
  });
  return data ?? recent;
}
