// A series beyond its newest candles: its overview, its older pages, and where a date lies in it.
import type { CandlesResponse, OverviewResponse } from '@echoes/core';
import {
  useMutation,
  useQueries,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { cutPages, indexAtOrBefore, type CandlePage } from '@/lib/candlePages';
import { ApiFailure } from '@/services/api/failure';
import { fetchCandles, fetchOverview } from '@/services/api/market';
import { queryCache } from '@/services/queryCache';
import { refreshSeries, type Series } from './series';

/** An answer about another edition would be drawn at the wrong place, so the series is read afresh. */
function expectCount(series: Series, count: number | undefined): void {
  if (count === series.count) return;
  refreshSeries(series);
  throw new ApiFailure('window_mismatch');
}

function overviewQuery(series: Series): UseQueryOptions<OverviewResponse> {
  const { symbolId, timeframe, edition } = series;
  return {
    queryKey: ['overview', edition],
    queryFn: async () => {
      const overview = await fetchOverview({ symbolId, timeframe });
      expectCount(series, overview.points[overview.points.length - 1].index + 1);
      return overview;
    },
    staleTime: Infinity,
    meta: { keepNewest: 4 },
  };
}

export function useOverview(series: Series): UseQueryResult<OverviewResponse> {
  return useQuery(overviewQuery(series));
}

function pageQuery(series: Series, { from, to }: CandlePage): UseQueryOptions<CandlesResponse> {
  const { symbolId, timeframe, edition } = series;
  return {
    queryKey: ['candles', edition, from],
    queryFn: async () => {
      const page = await fetchCandles({ symbolId, timeframe, from, to });
      expectCount(series, page.symbol.coverage[timeframe]?.count);
      return page;
    },
    staleTime: Infinity,
    meta: { keepNewest: 2 },
  };
}

interface CandlePages {
  /** Behind a function, or React Query would compare every candle to see what changed. */
  loaded: () => CandlesResponse[];
  error: Error | null;
}

function combinePages(results: UseQueryResult<CandlesResponse>[]): CandlePages {
  return {
    loaded: () => results.flatMap(({ data }) => data ?? []),
    error: results.find(({ error }) => error)?.error ?? null,
  };
}

export function useCandlePages(series: Series, pages: CandlePage[]): CandlePages {
  return useQueries({ queries: pages.map((page) => pageQuery(series, page)), combine: combinePages });
}

/** The older candles of a series that are in the cache, in no order. */
export function cachedPages({ edition }: Series): CandlesResponse[] {
  return queryCache
    .getQueriesData<CandlesResponse>({ queryKey: ['candles', edition] })
    .flatMap(([, page]) => page ?? []);
}

/** Asks again for whatever of the chart on screen has failed. */
export function retryCandles(): void {
  void queryCache.refetchQueries({
    type: 'active',
    predicate: ({ queryKey: [kind], state }) =>
      state.status === 'error' && ['series', 'overview', 'candles'].includes(kind as string),
  });
}

/** The index of the last candle that opened by `t`, or of the first candle if none did. */
async function locate(series: Series, t: number): Promise<number> {
  if (t >= series.candles[0].t || series.firstIndex === 0) return indexAtOrBefore(series, t);
  const { points } = await queryCache.fetchQuery(overviewQuery(series));
  const pages = cutPages(points, series);
  const page = pages.find(({ to }) => t <= to) ?? pages[0];
  return indexAtOrBefore(await queryCache.fetchQuery(pageQuery(series, page)), t);
}

export function useCandleIndex(series: Series, t: number): UseQueryResult<number> {
  return useQuery({
    queryKey: ['candleIndex', series.edition, t],
    queryFn: () => locate(series, t),
    initialData: t >= series.candles[0].t ? indexAtOrBefore(series, t) : undefined,
    staleTime: Infinity,
  });
}

export function useLocateCandle(series: Series): UseMutationResult<number, Error, number> {
  return useMutation({ mutationFn: (t: number) => locate(series, t) });
}
