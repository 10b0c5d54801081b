import type { MatchFilters, MatchResponse, PatternWindow } from '@echoes/core';
import type { UseQueryOptions } from '@tanstack/react-query';
import { fetchMatches } from '@/services/api/search';

/** One key for one search, so that Frame's background search is the one that Matches and Echo show. */
export function matchesQuery(search: PatternWindow & MatchFilters): UseQueryOptions<MatchResponse> {
  const { symbolId, timeframe, startT, endT, length, horizon } = search;
  const { scope = 'all', earlierOnly = false, similarSize = false } = search;
  const request = {
    symbolId,
    timeframe,
    startT,
    endT,
    length,
    horizon,
    filters: { scope, earlierOnly, similarSize },
  };
  return {
    queryKey: ['matches', request],
    queryFn: ({ signal }) => fetchMatches(request, signal),
    meta: { keepNewest: 2 },
  };
}
