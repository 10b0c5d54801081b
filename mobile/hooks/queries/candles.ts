// A series beyond its newest candles: its overview, its older pages, and where a date lies in it.
import { indexAtOrBefore, type CandlesResponse, type OverviewResponse } from '@echoes/core';
import {
  skipToken,
  useMutation,
  useQueries,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ApiFailure } from '@/services/api/failure';
import { fetchCandles, fetchOverview } from '@/services/api/market';
import { queryCache } from '@/services/queryCache';
import { refreshSeries, versionOf, type Series } from './series';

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
    meta: { keepNewest: 4 },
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
export function cachedPages(series: Series): CandlesResponse[] {
  return queryCache
    .getQueriesData<CandlesResponse>({ queryKey: ['candles', versionOf(series)] })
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
  });
}

export function useLocateCandle(series: Series): UseMutationResult<number, Error, number> {
  return useMutation({ mutationFn: (t: number) => locate(series, t) });
}
