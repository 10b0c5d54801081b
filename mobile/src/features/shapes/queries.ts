import type { ShapeQuery, ShapeResponse } from '@echoes/core';
import type { UseQueryOptions } from '@tanstack/react-query';
import { fetchShapeMatches } from '@/services/api/search';

export function shapeMatchesQuery({ id, points, mode }: ShapeQuery): UseQueryOptions<ShapeResponse> {
  return {
    queryKey: ['shapes', id],
    queryFn: ({ signal }) => fetchShapeMatches({ points, mode }, signal),
    // One query is one search: asking again is the user's choice, and may cost their free one.
    staleTime: Infinity,
    meta: { keepNewest: 2 },
  };
}
