import { matchFiltersSchema, patternWindowSchema } from '@echoes/core';
import { z } from 'zod';
import type { SearchParams, StackRoutes } from '@/constants/routes';

export const SORTS = ['similarity', 'date'] as const;
export type Sort = (typeof SORTS)[number];

const searchParamsSchema = patternWindowSchema.safeExtend({
  ...matchFiltersSchema.shape,
  sort: z.enum(SORTS).optional(),
});

const PARSERS: Partial<Record<string, (text: string) => unknown>> = {
  number: Number,
  literal: Number,
  array: (text) => text.split(','),
  boolean: (text) => text === 'true',
};

/** How to read each parameter of a search from the text of an address. */
export const searchParamParsers = Object.fromEntries(
  Object.entries(searchParamsSchema.shape).map(([name, schema]) => {
    const { type } = schema instanceof z.ZodOptional ? schema.unwrap() : schema;
    return [name, PARSERS[type] ?? String];
  }),
);

/** A list is one parameter, since only the first of a repeated one would be parsed. */
export const searchParamWriters = { symbolIds: String };

/** The search in the address of Matches or Echo, if it holds a valid one. */
export function readSearch(params: unknown): SearchParams | undefined {
  return searchParamsSchema.safeParse(params).data;
}

/** The address of Frame on the window of a search. */
export function frameOf({ symbolId, timeframe, endT, length, horizon }: SearchParams): StackRoutes['Frame'] {
  return { symbolId, timeframe, endT, length, horizon };
}
