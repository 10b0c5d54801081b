import type { SymbolSummary } from '@echoes/core';
import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { fetchSummaries } from '@/services/api/search';
import { queryCache } from '@/services/queryCache';

/** Enough for a full watchlist, the recents and the popular picks. */
const SYMBOLS_KEPT = 60;
const LATEST_KEY = ['latestSummaries'];

async function refreshSummaries(symbolIds: string[], signal: AbortSignal): Promise<SymbolSummary[]> {
  const { summaries } = await fetchSummaries(symbolIds, signal);
  queryCache.setQueryData<SymbolSummary[]>(LATEST_KEY, (earlier = []) =>
    [...summaries, ...earlier.filter(({ symbolId }) => !symbolIds.includes(symbolId))].slice(0, SYMBOLS_KEPT),
  );
  return summaries;
}

interface Summaries {
  latest: SymbolSummary[];
  error: Error | null;
  retry: () => void;
}

/**
 * Asks for each list of symbols in one call. Answers are kept by symbol, so that figures stay when a
 * symbol moves to another list, offline too.
 */
export function useSummaries(lists: string[][], enabled: boolean): Summaries {
  const { data: latest = [] } = useQuery<SymbolSummary[]>({
    queryKey: LATEST_KEY,
    queryFn: skipToken,
    // Sharing compares by position, and would copy each summary that has only moved.
    structuralSharing: false,
    gcTime: Infinity,
    meta: { keepNewest: 1 },
  });
  const failed = useQueries({
    queries: [...new Set(lists.filter((ids) => ids.length > 0).map((ids) => [...ids].sort().join()))].map(
      (ids) => ({
        queryKey: ['summaries', ids],
        queryFn: ({ signal }: { signal: AbortSignal }) => refreshSummaries(ids.split(','), signal),
        enabled,
      }),
    ),
  }).filter(({ error }) => error);
  return {
    latest,
    error: failed.at(0)?.error ?? null,
    retry: () => failed.forEach(({ refetch }) => void refetch()),
  };
}
