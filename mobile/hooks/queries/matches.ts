import type { MatchResponse } from '@echoes/core';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SearchParams } from '@/constants/routes';
import { filtersOf, windowOf } from '@/lib/findings';
import { API_URL } from '@/services/api/address';
import { failureCode } from '@/services/api/failure';
import { fetchMatches } from '@/services/api/search';
import { queryCache } from '@/services/queryCache';
import { refreshSeries } from './series';

/** One key for one search, so that Frame's background search is the one that Matches and Echo show. */
function matchesQuery(search: SearchParams): UseQueryOptions<MatchResponse> {
  const request = { ...windowOf(search), filters: filtersOf(search) };
  return {
    queryKey: ['matches', request],
    queryFn: ({ signal }) => fetchMatches(request, signal),
    meta: { keepNewest: 2 },
  };
}

/** Moving on to another search, or to none, cancels one that is under way. */
export function useMatches(search: SearchParams | null): UseQueryResult<MatchResponse> {
  return useQuery(search ? matchesQuery(search) : { queryKey: ['noSearch'], queryFn: skipToken });
}

/** A search that the user asked for. It joins one that is under way, and leaves its answer in the cache. */
export function useFindEchoes(): UseMutationResult<MatchResponse, Error, SearchParams> {
  return useMutation({
    mutationFn: (search) => queryCache.fetchQuery(matchesQuery(search)),
    onError(error, search) {
      if (failureCode(error) === 'window_mismatch') refreshSeries(search);
    },
    gcTime: 0,
  });
}

/** The address of a search in the web app, which the server holds too. */
export function searchLink(search: SearchParams): string {
  const params = {
    ...windowOf(search),
    ...filtersOf(search),
    ...(search.sort === 'date' && { sort: 'date' }),
  };
  const query = new URLSearchParams(Object.entries(params).map(([name, value]) => [name, String(value)]));
  return `${API_URL.replace(/\/$/, '')}/app/matches?${query.toString()}`;
}
