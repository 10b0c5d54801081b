import { matchFiltersSchema, patternWindowSchema } from '@echoes/core';
import { z } from 'zod';
import type { SearchParams, StackRoutes } from '@/constants/routes';
import { SORTS } from './order';

const searchParamsSchema = patternWindowSchema.safeExtend({
  ...matchFiltersSchema.shape,
  sort: z.enum(SORTS).optional(),
});

/** The search in the address of Matches or Echo, if it holds a valid one. */
export function readSearch(params: unknown): SearchParams | undefined {
  return searchParamsSchema.safeParse(params).data;
}

/** The address of Frame on the window of a search. */
export function frameOf({ symbolId, timeframe, endT, length, horizon }: SearchParams): StackRoutes['Frame'] {
  return { symbolId, timeframe, endT, length, horizon };
}
