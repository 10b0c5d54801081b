import { z } from 'zod';
import { errorResponseSchema } from './errors';
import { marketSymbolSchema, symbolIdSchema } from './market';
import { matchResponseSchema, scaledMatchSchema } from './match';

export const MAX_SUMMARIES = 30;

export const summariesQuerySchema = z.object({
  symbolIds: z
    .string()
    .describe(`Up to ${MAX_SUMMARIES} ids, with commas between.`)
    .transform((ids) => ids.split(',').map((id) => id.trim()))
    .pipe(z.array(symbolIdSchema).max(MAX_SUMMARIES)),
});

const symbolSummarySchema = z.union([
  matchResponseSchema.pick({ window: true, stats: true, range: true, baseline: true }).extend({
    symbolId: symbolIdSchema,
    symbol: marketSymbolSchema,
    closes: z.array(z.number()).describe('Those of the window.'),
    best: scaledMatchSchema.nullable(),
  }),
  errorResponseSchema.extend({
    symbolId: symbolIdSchema,
    symbol: marketSymbolSchema.nullable().describe('Null when the archive lacks it.'),
  }),
]);
export type SymbolSummary = z.infer<typeof symbolSummarySchema>;

export const summariesResponseSchema = z.object({
  summaries: z.array(symbolSummarySchema).describe('In the order asked for.'),
});
export type SummariesResponse = z.infer<typeof summariesResponseSchema>;
