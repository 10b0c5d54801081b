import type { ShapeQuery, ShapeResponse } from '@echoes/core';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { fetchShapeMatches } from '@/services/api/search';
import { spendSearch, useShapeHistory } from './usage';

export function shapeMatchesQuery({ id, points, mode, spans }: ShapeQuery): UseQueryOptions<ShapeResponse> {
  return {
    queryKey: ['shapes', id],
    queryFn: ({ signal }) => fetchShapeMatches({ points, mode, spans }, signal),
    // One query is one search: asking again is the user's choice, and may cost their free one.
    staleTime: Infinity,
    gcTime: Infinity,
    meta: { keepNewest: 1 },
  };
}

type ShapeDraft = Pick<ShapeQuery, 'points' | 'presetId' | 'mode' | 'spans'>;

/** Runs a search, and spends one of the day's only if it returns results. The last such results are kept. */
export function useShapeSearch(): UseMutationResult<ShapeResponse, Error, ShapeDraft> {
  const cache = useQueryClient();
  return useMutation({
    async mutationFn(draft: ShapeDraft) {
      const query = { ...draft, id: randomUUID(), createdAt: new Date().toISOString() };
      const response = await cache.fetchQuery(shapeMatchesQuery(query));
      if (response.matches.length > 0) spendSearch(query);
      const keptId = useShapeHistory.getState().lastQuery?.id;
      cache.removeQueries({ queryKey: ['shapes'], predicate: ({ queryKey: [, id] }) => id !== keptId });
      return response;
    },
  });
}
