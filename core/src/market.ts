import { z } from 'zod';
import { TIMEFRAMES } from './limits';

export const timeframeSchema = z.enum(TIMEFRAMES);
export type Timeframe = z.infer<typeof timeframeSchema>;

export const symbolKindSchema = z.enum(['stock', 'crypto']);
export type SymbolKind = z.infer<typeof symbolKindSchema>;

export const symbolIdSchema = z
  .string()
  .max(64)
  .regex(/^(stock|crypto):[!-~]+$/, 'must read like stock:AAPL or crypto:BTC');

/** Epoch milliseconds, within what a Date can hold. */
export const timeSchema = z.number().int().min(-8.64e15).max(8.64e15);

export const coverageSchema = z.object({ firstT: timeSchema, lastT: timeSchema, count: z.number().int() });

export const marketSymbolSchema = z.object({
  id: symbolIdSchema,
  kind: symbolKindSchema,
  ticker: z.string(),
  name: z.string(),
  providerId: z.string(),
  coverage: z.partialRecord(timeframeSchema, coverageSchema),
});
export type MarketSymbol = z.infer<typeof marketSymbolSchema>;

export const candleSchema = z.object({
  t: timeSchema,
  o: z.number(),
  h: z.number(),
  l: z.number(),
  c: z.number(),
  v: z.number().nullable(),
});
export type Candle = z.infer<typeof candleSchema>;

export const symbolsQuerySchema = z.object({ q: z.string().max(100).default('') });

const starterSchema = z.boolean().describe('True while the server holds only the starter archive.');

export const symbolsResponseSchema = z.object({
  symbols: z.array(marketSymbolSchema),
  missing: z
    .array(marketSymbolSchema.pick({ id: true, kind: true, ticker: true, name: true }))
    .describe('Symbols of the catalogue that fit the query, but have no prices on this server.'),
  starter: starterSchema,
});
export type SymbolsResponse = z.infer<typeof symbolsResponseSchema>;

export const archiveStateSchema = z.object({
  starter: starterSchema,
  symbols: z.number().int(),
  candles: z.number().int().describe('Those stored, without the timeframes that are built from them.'),
  newestT: z.record(symbolKindSchema, timeSchema.nullable()).describe('The newest candle of each kind.'),
  updatedAt: z.iso.datetime({ offset: true }).nullable().describe('When prices last came in.'),
});
export type ArchiveState = z.infer<typeof archiveStateSchema>;

export const seriesQuerySchema = z.object({ symbolId: symbolIdSchema, timeframe: timeframeSchema });
export type SeriesQuery = z.infer<typeof seriesQuerySchema>;

export const candlesQuerySchema = seriesQuerySchema.extend({
  from: z.coerce.number().pipe(timeSchema).optional(),
  to: z.coerce.number().pipe(timeSchema).optional(),
  limit: z.coerce.number().int().positive().optional().describe('Keeps the newest candles.'),
});
export type CandlesQuery = z.infer<typeof candlesQuerySchema>;

export const candlesResponseSchema = z.object({
  candles: z.array(candleSchema),
  symbol: marketSymbolSchema,
  firstIndex: z.number().int().describe('How many candles of the series come before the first one sent.'),
  splitTimes: z.array(timeSchema).describe('The candles of the whole series that follow a suspected split.'),
});
export type CandlesResponse = z.infer<typeof candlesResponseSchema>;

export const overviewResponseSchema = z.object({
  points: z.array(z.object({ index: z.number().int(), t: timeSchema, c: z.number() })),
});
export type OverviewResponse = z.infer<typeof overviewResponseSchema>;
