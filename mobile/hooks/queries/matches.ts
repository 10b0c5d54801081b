import type { MatchFilters, MatchResponse, PatternWindow } from '@echoes/core';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { filtersOf, windowOf } from '@/lib/findings';
import { failureCode } from '@/services/api/failure';
import { fetchMatches } from '@/services/api/search';
import { queryCache } from '@/services/queryCache';
import { refreshSeries } from './series';

type Search = PatternWindow & MatchFilters;

/** One key for one search, so that Frame's background search is the one that Matches and Echo show. */
function matchesQuery(search: Search): UseQueryOptions<MatchResponse> {
  const request = { ...windowOf(search), filters: filtersOf(search) };
  return {
    queryKey: ['matches', request],
    queryFn: ({ signal }) => fetchMatches(request, signal),
    meta: { keepNewest: 2 },
  };
}

/** Moving on to another search, or to none, cancels one that is under way. */
export function useMatches(search: Search | null): UseQueryResult<MatchResponse> {
  return useQuery(search ? matchesQuery(search) : { queryKey: ['noSearch'], queryFn: skipToken });
}

/** A search that the user asked for. It joins one that is under way, and leaves its answer in the cache. */
export function useFindEchoes(): UseMutationResult<MatchResponse, Error, PatternWindow> {
  return useMutation({
    mutationFn: (window) => queryCache.fetchQuery(matchesQuery(window)),
    onError(error, window) {
      if (failureCode(error) === 'window_mismatch') refreshSeries(window);
    },
    gcTime: 0,
  });
}
