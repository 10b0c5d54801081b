// A series beyond its newest candles: its overview, its older pages, and where a date lies in it.
import { indexAtOrBefore, type CandlesResponse, type OverviewResponse } from '@echoes/core';
import {
  notifyManager,
  skipToken,
  useMutation,
  useQueries,
  useQuery,
  type Query,
  type QueryFilters,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ApiFailure } from '@/services/api/failure';
import { fetchCandles, fetchOverview } from '@/services/api/market';
import { queryCache } from '@/services/queryCache';
import { refreshSeries, untilAnswered, versionOf, type Series } from './series';

/** Small enough to parse between two frames, and far more than a screenful. */
const PAGE_CANDLES = 500;

/** The candles at the indexes `first`..`last`, which opened in the times `from`..`to`. */
export interface CandlePage {
  first: number;
  last: number;
  from: number;
  to: number;
}

/**
 * Divides all that is older than `newest` into pages. The server takes times and the chart counts candles,
 * so the cuts fall on the overview's points, where both are known.
 */
export function cutPages(points: OverviewResponse['points'], newest: CandlesResponse): CandlePage[] {
  const cuts: { index: number; t: number }[] = [];
  for (const point of points)
    if (point.index < newest.firstIndex && point.index >= (cuts.at(-1)?.index ?? -Infinity) + PAGE_CANDLES)
      cuts.push(point);
  return cuts.map(({ index, t }, i) => {
    const next = cuts.at(i + 1) ?? { index: newest.firstIndex, t: newest.candles[0].t };
    return { first: index, last: next.index - 1, from: t, to: next.t - 1 };
  });
}

/** An answer about another version would be drawn at the wrong place, so the series is read afresh. */
function expectCount(series: Series, count: number | undefined): void {
  if (count === series.count) return;
  refreshSeries(series);
  throw new ApiFailure('window_mismatch');
}

function overviewQuery(series: Series): UseQueryOptions<OverviewResponse> {
  const { symbolId, timeframe } = series;
  return {
    queryKey: ['overview', versionOf(series)],
    queryFn: async () => {
      const overview = await fetchOverview({ symbolId, timeframe });
      expectCount(series, overview.points[overview.points.length - 1].index + 1);
      return overview;
    },
    staleTime: Infinity,
    refetchInterval: untilAnswered,
    meta: { keepNewest: 16 },
  };
}

export function useOverview(series: Series): UseQueryResult<OverviewResponse> {
  return useQuery(overviewQuery(series));
}

function pageQuery(series: Series, { from, to }: CandlePage): UseQueryOptions<CandlesResponse> {
  const { symbolId, timeframe } = series;
  return {
    queryKey: ['candles', versionOf(series), from],
    queryFn: async () => {
      const page = await fetchCandles({ symbolId, timeframe, from, to });
      expectCount(series, page.symbol.coverage[timeframe]?.count);
      return page;
    },
    staleTime: Infinity,
    refetchInterval: untilAnswered,
    meta: { keepNewest: 2 },
  };
}

/** Behind a function, or React Query would compare every candle to see what changed. */
type LoadedPages = () => CandlesResponse[];

function combinePages(results: UseQueryResult<CandlesResponse>[]): LoadedPages {
  return () => results.flatMap(({ data }) => data ?? []);
}

export function useCandlePages(series: Series, pages: CandlePage[]): LoadedPages {
  return useQueries({ queries: pages.map((page) => pageQuery(series, page)), combine: combinePages });
}

/** The older candles of a series that are in the cache, in no order. */
export function cachedPages(series: Series): CandlesResponse[] {
  return queryCache
    .getQueriesData<CandlesResponse>({ queryKey: ['candles', versionOf(series)] })
    .flatMap(([, page]) => page ?? []);
}

/** The queries that a series' chart is using. */
function chartQueries(series: Series): QueryFilters {
  const version = versionOf(series);
  return {
    type: 'active',
    predicate: ({ queryKey: [kind, id, timeframe] }) =>
      id === version || (kind === 'series' && id === series.symbolId && timeframe === series.timeframe),
  };
}

/** True from a failure until the next answer. A query without data forgets its error while it asks again. */
function hasFailed({ state }: Query): boolean {
  return state.status === 'error' || state.errorUpdatedAt > state.dataUpdatedAt;
}

/** How long a request may take before the user is told. One who has asked again is told sooner. */
const QUIET_WAIT_MS = { first: 1000, again: 200 };

interface CandleStatus {
  failing: boolean;
  waiting: boolean;
  retry: () => void;
}

/** How the server is answering a chart. Requests that it answers in good time render nothing. */
export function useCandleStatus(series: Series): CandleStatus {
  const [failing, setFailing] = useState(false);
  const [waiting, setWaiting] = useState(false);
  const cache = queryCache.getQueryCache();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const update = notifyManager.batchCalls(() => {
      const queries = cache.findAll(chartQueries(series));
      const failed = queries.some(hasFailed);
      setFailing(failed);
      if (queries.some(({ state }) => state.fetchStatus === 'fetching')) {
        timer ??= setTimeout(() => setWaiting(true), QUIET_WAIT_MS[failed ? 'again' : 'first']);
      } else {
        clearTimeout(timer);
        timer = undefined;
        setWaiting(false);
      }
    });
    update();
    const unsubscribe = cache.subscribe(update);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [cache, series]);
  const retry = (): void => {
    for (const { queryKey } of cache.findAll(chartQueries(series)).filter(hasFailed))
      void queryCache.refetchQueries({ queryKey });
  };
  return { failing, waiting, retry };
}

function indexInPage({ candles, firstIndex }: CandlesResponse, t: number): number {
  const times = candles.map((candle) => candle.t);
  return firstIndex + Math.max(0, indexAtOrBefore(times, t));
}

/** The index of the last candle that opened by `t`, or of the first candle if none did. */
async function locate(series: Series, t: number): Promise<number> {
  if (t >= series.candles[0].t || series.firstIndex === 0) return indexInPage(series, t);
  const { points } = await queryCache.fetchQuery(overviewQuery(series));
  const pages = cutPages(points, series);
  const page = pages.find(({ to }) => t <= to) ?? pages[0];
  return indexInPage(await queryCache.fetchQuery(pageQuery(series, page)), t);
}

export function useCandleIndex(series: Series | undefined, t: number): UseQueryResult<number> {
  return useQuery({
    queryKey: ['candleIndex', series && versionOf(series), t],
    queryFn: series ? () => locate(series, t) : skipToken,
    initialData: series && t >= series.candles[0].t ? () => indexInPage(series, t) : undefined,
    staleTime: Infinity,
    refetchInterval: untilAnswered,
  });
}

export function useLocateCandle(series: Series): UseMutationResult<number, Error, number> {
  return useMutation({ mutationFn: (t: number) => locate(series, t) });
}
