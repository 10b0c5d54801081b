import { z } from 'zod';
import { SHAPE_POINTS, SHAPE_SPANS } from './limits';
import {
  baselineSchema,
  matchSchema,
  outcomeStatsSchema,
  searchedSchema,
  trendSchema,
  volatilitySchema,
} from './match';

export const SHAPE_MODES = ['today', 'history'] as const;
export type ShapeMode = (typeof SHAPE_MODES)[number];

const POINTS_RULE = `must be ${SHAPE_POINTS} finite numbers`;

export const shapeRequestSchema = z.object({
  points: z.array(z.number(POINTS_RULE), POINTS_RULE).length(SHAPE_POINTS, POINTS_RULE),
  mode: z.enum(SHAPE_MODES),
  spans: z.array(z.literal(SHAPE_SPANS)).min(1).optional().describe('The lengths to search; all by default.'),
});
export type ShapeRequest = z.infer<typeof shapeRequestSchema>;

export interface ShapeQuery extends ShapeRequest {
  id: string;
  presetId: string | null;
  createdAt: string;
}

/** A span that ends on its symbol's last candle, so nothing has followed it yet. */
export const todayMatchSchema = matchSchema.extend({
  forwardReturnPct: z.null(),
  maxUpPct: z.null(),
  maxDownPct: z.null(),
  trend: trendSchema.nullable(),
  volatility: volatilitySchema.nullable(),
});
export type TodayMatch = z.infer<typeof todayMatchSchema>;

export const shapeResponseSchema = z.discriminatedUnion('mode', [
  z.object({
    mode: z.literal('today'),
    matches: z.array(todayMatchSchema),
    stats: z.null(),
    baseline: z.null(),
    searched: searchedSchema,
  }),
  z.object({
    mode: z.literal('history'),
    matches: z.array(matchSchema),
    stats: outcomeStatsSchema.nullable(),
    baseline: baselineSchema,
    searched: searchedSchema,
  }),
]);
export type ShapeResponse = z.infer<typeof shapeResponseSchema>;
