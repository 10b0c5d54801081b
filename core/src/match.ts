import { z } from 'zod';
import { HORIZONS, WINDOW_LENGTH } from './limits';
import { symbolIdSchema, timeframeSchema, timeSchema } from './market';

export const horizonSchema = z.literal(HORIZONS);
export type Horizon = z.infer<typeof horizonSchema>;

export const patternWindowSchema = z
  .object({
    symbolId: symbolIdSchema,
    timeframe: timeframeSchema,
    startT: timeSchema,
    endT: timeSchema,
    length: z.number().int().min(WINDOW_LENGTH.min).max(WINDOW_LENGTH.max),
    horizon: horizonSchema,
  })
  .refine((window) => window.startT < window.endT, { path: ['endT'], message: 'must come after startT' });
export type PatternWindow = z.infer<typeof patternWindowSchema>;

export const SCOPES = ['all', 'stock', 'crypto', 'symbol'] as const;

/** The descriptions are the help of the command line and of the API reference. */
export const matchFiltersSchema = z
  .strictObject({
    scope: z.enum(SCOPES).describe('which symbols to search'),
    earlierOnly: z.boolean().describe('keep echoes whose horizon had ended by the end of the window'),
    similarSize: z.boolean().describe('keep echoes whose swings are half to twice those of the window'),
  })
  .partial();
export type MatchFilters = z.infer<typeof matchFiltersSchema>;

export type FlagFilter = keyof {
  [Name in keyof MatchFilters as true extends MatchFilters[Name] ? Name : never]: unknown;
};

/** The yes-or-no filters, in the schema's order. */
export const FLAG_FILTERS = Object.entries(matchFiltersSchema.shape)
  .filter(([, filter]) => filter.unwrap().type === 'boolean')
  .map(([name]) => name as FlagFilter);

export const matchRequestSchema = patternWindowSchema.safeExtend({ filters: matchFiltersSchema.optional() });
export type MatchRequest = z.infer<typeof matchRequestSchema>;

export const trendSchema = z.enum(['up', 'down', 'flat']);
export type Trend = z.infer<typeof trendSchema>;

export const volatilitySchema = z.enum(['low', 'normal', 'high']);
export type Volatility = z.infer<typeof volatilitySchema>;

export const outcomeSchema = z.object({
  forwardReturnPct: z.number(),
  maxUpPct: z.number(),
  maxDownPct: z.number(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

export const matchSchema = z.object({
  id: z.string(),
  symbolId: symbolIdSchema,
  ticker: z.string(),
  name: z.string(),
  startT: timeSchema,
  endT: timeSchema,
  length: z.number().int().describe('How many closes of `path` are the matched window.'),
  similarity: z.number(),
  ...outcomeSchema.shape,
  trend: trendSchema,
  volatility: volatilitySchema,
  path: z.array(z.number()).describe('The closes of the window, then those of the horizon.'),
});
export type Match = z.infer<typeof matchSchema>;

export const outcomeStatsSchema = z.object({
  count: z.number().int(),
  upPct: z.number(),
  downPct: z.number(),
  medianMovePct: z.number(),
  p25: z.number(),
  p75: z.number(),
});
export type OutcomeStats = z.infer<typeof outcomeStatsSchema>;

export const baselineSchema = z.object({
  upPct: z.number().nullable().describe('Null when the symbols searched hold no span of this horizon.'),
});
export type Baseline = z.infer<typeof baselineSchema>;

export const sourceWindowSchema = z.object({
  trend: trendSchema.nullable().describe('Null when too few candles lead up to the window’s end.'),
  volatility: volatilitySchema.nullable(),
  outcome: outcomeSchema.nullable().describe('Null until a whole horizon without a break has followed.'),
  path: z
    .array(z.number())
    .describe('The closes of the window, then those of the horizon that exist so far.'),
});
export type SourceWindow = z.infer<typeof sourceWindowSchema>;

export const searchedSchema = z.object({
  symbols: z.number().int(),
  candles: z.number().int(),
  firstT: timeSchema.nullable(),
  lastT: timeSchema.nullable(),
  ms: z.number(),
});
export type Searched = z.infer<typeof searchedSchema>;

export const matchResponseSchema = z.object({
  matches: z.array(matchSchema),
  stats: outcomeStatsSchema.nullable(),
  baseline: baselineSchema,
  source: sourceWindowSchema,
  searched: searchedSchema,
});
export type MatchResponse = z.infer<typeof matchResponseSchema>;
