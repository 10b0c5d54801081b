import type { ShapeQuery, ShapeResponse } from '@echoes/core';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { shapeMatchesQuery } from './queries';
import { spendSearch } from './usage';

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
