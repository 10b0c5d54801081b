import type { MatchResponse, PatternWindow } from '@echoes/core';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { failureCode } from '@/services/api/failure';
import { queryCache } from '@/services/queryCache';
import { refreshSeries } from './candles';
import { matchesQuery } from './matches';

/** Searches in the background. Moving on to another window, or to none, cancels a search under way. */
export function useLiveEchoes(window: PatternWindow | null): UseQueryResult<MatchResponse> {
  return useQuery(window ? matchesQuery(window) : { queryKey: ['noWindow'], queryFn: skipToken });
}

export function hasEchoes(window: PatternWindow): boolean {
  return queryCache.getQueryState(matchesQuery(window).queryKey)?.status === 'success';
}

/** Settles once Matches has its answer in the cache. It joins a background search that is under way. */
export function useFindEchoes(): UseMutationResult<MatchResponse, Error, PatternWindow> {
  return useMutation({
    mutationFn: (window: PatternWindow) => queryCache.fetchQuery(matchesQuery(window)),
    onError: (error, window) => {
      if (failureCode(error) === 'window_mismatch') refreshSeries(window);
    },
  });
}
