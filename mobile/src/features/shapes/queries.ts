import type { ShapeQuery, ShapeResponse } from '@echoes/core';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { fetchShapeMatches } from '@/services/api/search';
import { spendSearch } from './usage';

export function shapeMatchesQuery({ id, points, mode }: ShapeQuery): UseQueryOptions<ShapeResponse> {
  return {
    queryKey: ['shapes', id],
    queryFn: ({ signal }) => fetchShapeMatches({ points, mode }, signal),
    // One query is one search: asking again is the user's choice, and may cost their free one.
    staleTime: Infinity,
    meta: { keepNewest: 2 },
  };
}

type ShapeDraft = Pick<ShapeQuery, 'points' | 'presetId' | 'mode'>;

/** Runs a search, and spends one of the day's only if it returns results. */
export function useShapeSearch(): UseMutationResult<ShapeResponse, Error, ShapeDraft> {
  const cache = useQueryClient();
  return useMutation({
    async mutationFn(draft: ShapeDraft) {
      const query = { ...draft, id: randomUUID(), createdAt: new Date().toISOString() };
      const response = await cache.fetchQuery(shapeMatchesQuery(query));
      if (response.matches.length > 0) spendSearch(query);
      return response;
    },
  });
}
