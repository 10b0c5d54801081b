import { toSymbolId, symbolKindSchema } from '@echoes/core';
import { z } from 'zod';
import builtIn from '../../assets/catalogue.json';

export const listingSchema = z.object({ name: z.string(), rank: z.number().int().positive().nullable() });
export type Listing = z.infer<typeof listingSchema>;

/** By symbol id. */
export type Catalogue = ReadonlyMap<string, Listing>;

/** Other names that people search for, by symbol id. */
export const ALIASES: Partial<Record<string, string[]>> = builtIn.aliases;

/** The built-in catalogue, with the operator's own listings laid over it. */
export function catalogueWith(listings: Record<string, Listing>): Catalogue {
  const rows = symbolKindSchema.options.flatMap((kind) =>
    Object.entries<Listing>(builtIn[kind]).map(([ticker, row]) => [toSymbolId(kind, ticker), row] as const),
  );
  return new Map([...rows, ...Object.entries(listings)]);
}
