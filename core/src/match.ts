import { z } from 'zod';
import { DEFAULT_HORIZON, HORIZONS, MAX_FILTER_SYMBOLS, WINDOW_LENGTH } from './limits';
import { symbolIdSchema, timeframeSchema, timeSchema } from './market';
import { BREAK_WORDS, type BreakKind } from './maths/breaks';

export const horizonSchema = z.literal(HORIZONS);
export type Horizon = z.infer<typeof horizonSchema>;

export const windowLengthSchema = z.number().int().min(WINDOW_LENGTH.min).max(WINDOW_LENGTH.max);

const endsInOrder = z.refine<{ startT?: number; endT?: number }>(
  ({ startT = -Infinity, endT = Infinity }) => startT < endT,
  { path: ['endT'], message: 'must come after startT' },
);

export const patternWindowSchema = z
  .object({
    symbolId: symbolIdSchema,
    timeframe: timeframeSchema,
    startT: timeSchema,
    endT: timeSchema,
    length: windowLengthSchema,
    horizon: horizonSchema,
  })
  .check(endsInOrder);
export type PatternWindow = z.infer<typeof patternWindowSchema>;

export const SCOPES = ['all', 'stock', 'crypto', 'symbol'] as const;

/** The descriptions are the help of the command line and of the API reference. */
export const matchFiltersSchema = z
  .strictObject({
    scope: z.enum(SCOPES).describe('which symbols to search'),
    earlierOnly: z.boolean().describe('keep echoes whose horizon had ended by the end of the window'),
    similarSize: z.boolean().describe('keep echoes whose swings are half to twice those of the window'),
    sameEnding: z.boolean().describe('keep echoes whose last five closes move like those of the window'),
    sameContext: z.boolean().describe('keep echoes with the trend and volatility of the window'),
    symbolIds: z.array(symbolIdSchema).min(1).max(MAX_FILTER_SYMBOLS).describe('search only these symbols'),
    fromT: timeSchema.describe('keep echoes that begin at or after this time'),
    toT: timeSchema.describe('keep echoes that end at or before this time'),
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

export const matchRequestSchema = z
  .object({
    symbolId: symbolIdSchema,
    timeframe: timeframeSchema.default('1d'),
    startT: timeSchema.optional(),
    endT: timeSchema.optional().describe('The newest candle by default.'),
    length: windowLengthSchema.optional().describe(`${WINDOW_LENGTH.default}, unless both ends are given.`),
    horizon: horizonSchema.default(DEFAULT_HORIZON),
    filters: matchFiltersSchema
      .refine(({ fromT = -Infinity, toT = Infinity }) => fromT <= toT, {
        path: ['toT'],
        message: 'must not come before fromT',
      })
      .optional(),
  })
  .check(endsInOrder);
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

export const scaledMatchSchema = matchSchema.extend({
  scale: z.number().describe('The window’s typical move ÷ this match’s.'),
});
export type ScaledMatch = z.infer<typeof scaledMatchSchema>;

export const moveRangeSchema = z
  .object({ p10: z.number(), p25: z.number(), median: z.number(), p75: z.number(), p90: z.number() })
  .describe('Percentiles of the top matches’ moves at the window’s size, in percent.');
export type MoveRange = z.infer<typeof moveRangeSchema>;

export const frequencySchema = z.object({
  sharePct: z
    .number()
    .nullable()
    .describe(
      'The share of candidates that are at least 80% similar, to within a fifth. Null with no candidate.',
    ),
});
export type Frequency = z.infer<typeof frequencySchema>;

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
  upPct: z
    .number()
    .nullable()
    .describe('Null when the symbols and dates searched hold no span of this horizon.'),
});
export type Baseline = z.infer<typeof baselineSchema>;

export const priceBreakSchema = z.object({
  kind: z.enum(Object.keys(BREAK_WORDS) as BreakKind[]),
  t: timeSchema.describe('The candle just after it.'),
});
export type PriceBreak = z.infer<typeof priceBreakSchema>;

export const sourceWindowSchema = z.object({
  trend: trendSchema.nullable().describe('Null when too few candles lead up to the window’s end.'),
  volatility: volatilitySchema.nullable(),
  outcome: outcomeSchema.nullable().describe('Null until a whole horizon without a break has followed.'),
  outcomeBreak: priceBreakSchema.nullable().default(null).describe('The first break in the horizon.'),
  path: z
    .array(z.number())
    .describe('The closes of the window, then those of the horizon so far, up to any break.'),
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
  window: patternWindowSchema,
  matches: z.array(scaledMatchSchema),
  stats: outcomeStatsSchema.nullable(),
  range: moveRangeSchema.nullable(),
  frequency: frequencySchema,
  baseline: baselineSchema,
  source: sourceWindowSchema,
  searched: searchedSchema,
});
export type MatchResponse = z.infer<typeof matchResponseSchema>;
