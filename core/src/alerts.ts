import { z } from 'zod';
import { TOP_MATCHES } from './limits';
import { symbolIdSchema, timeframeSchema } from './market';
import {
  baselineSchema,
  matchFiltersSchema,
  outcomeStatsSchema,
  patternWindowSchema,
  priceBreakSchema,
  type MatchResponse,
} from './match';
import { DAY_MS } from './time';

export const ALERT_STRENGTH = { min: 60, max: 95, default: 90 } as const;

/** The share of the top matches that must have moved one way for a projection to fire. */
export const PROJECTION_AGREEMENT_PCT = 65;

/** An alert that has fired stays silent for this long. */
const ALERT_QUIET_MS = DAY_MS;

export const ALERT_DIRECTIONS = ['bullish', 'bearish', 'either'] as const;
export const alertDirectionSchema = z.enum(ALERT_DIRECTIONS);

export const alertStrengthSchema = z.number().int().min(ALERT_STRENGTH.min).max(ALERT_STRENGTH.max);

const instantSchema = z.iso.datetime({ offset: true });
const tokenSchema = z.string().regex(/^[ -~]+$/, 'must be printable ASCII');

const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const alertSchema = z.object({
  id: idSchema,
  type: z.enum(['outcome', 'projection']),
  symbolId: symbolIdSchema,
  timeframe: timeframeSchema,
  workspaceId: tokenSchema.max(64).nullable(),
  direction: alertDirectionSchema,
  minStrength: alertStrengthSchema,
  active: z
    .boolean()
    .describe('Also false once an outcome alert has fired, from `pauseAt`, and while expired.'),
  state: z
    .enum(['watching', 'triggered', 'expired'])
    .describe('An outcome alert stays triggered; a projection is triggered for 24 hours after it fires.'),
  lastFiredAt: instantSchema.nullable(),
  createdAt: instantSchema,
  window: patternWindowSchema.nullable().describe('What an outcome alert follows; null for a projection.'),
  filters: matchFiltersSchema.default({}).describe('Those of the search that an outcome alert was added on.'),
  matchId: tokenSchema.max(128).nullable().default(null).describe('The echo that it was added on.'),
  pauseAt: instantSchema
    .nullable()
    .default(null)
    .describe('When the server switches it off, as at the end of a subscription.'),
});
export type Alert = z.infer<typeof alertSchema>;

const { shape } = alertSchema;

/**
 * A whole Alert is a valid body. `state`, `lastFiredAt` and `createdAt` are ignored for an alert that the
 * server holds. For one that it lacks they are restored, which can only hold the alert back.
 */
export const alertBodySchema = alertSchema
  .partial({ id: true, state: true, lastFiredAt: true, createdAt: true })
  .extend({
    workspaceId: shape.workspaceId.default(null),
    direction: shape.direction.default('either'),
    minStrength: shape.minStrength.default(ALERT_STRENGTH.default),
    active: shape.active.default(true),
    window: shape.window.default(null),
  })
  .refine(
    ({ type, symbolId, timeframe, window }) =>
      type === 'projection' || (window?.symbolId === symbolId && window.timeframe === timeframe),
    { path: ['window'], message: 'an outcome alert needs a window of its own symbol and timeframe' },
  );

export const alertsResponseSchema = z.object({ alerts: z.array(alertSchema).describe('Oldest first.') });
export type AlertsResponse = z.infer<typeof alertsResponseSchema>;

const projectionSchema = z.object({
  direction: alertDirectionSchema.exclude(['either']),
  strength: z.number().describe('The mean similarity of the matches that `stats` describes.'),
  stats: outcomeStatsSchema,
  baseline: baselineSchema,
});
export type Projection = z.infer<typeof projectionSchema>;

const firingSchema = z.object({
  id: idSchema,
  firedAt: instantSchema,
  alert: alertSchema.describe('As it was just after it fired.'),
  window: patternWindowSchema,
});

export const alertEventSchema = z.discriminatedUnion('type', [
  firingSchema.extend({ type: z.literal('projection'), ...projectionSchema.shape }),
  firingSchema.extend({
    type: z.literal('outcome'),
    realisedMovePct: z.number().nullable().describe('Null if a break in the prices lies in the horizon.'),
    outcomeBreak: priceBreakSchema.nullish().describe('The first such break.'),
  }),
]);
export type AlertEvent = z.infer<typeof alertEventSchema>;

export const eventsResponseSchema = z.object({ events: z.array(alertEventSchema).describe('Oldest first.') });
export type EventsResponse = z.infer<typeof eventsResponseSchema>;

/** A field left out keeps its stored value. */
export const deviceBodySchema = z.object({
  pushToken: tokenSchema.max(4096).nullable().optional(),
  disclaimerAcceptedAt: instantSchema.nullable().optional(),
});
export type DeviceBody = z.infer<typeof deviceBodySchema>;

export const deletionResponseSchema = z.object({ deleted: z.literal(true) });

/** Which way a search's top matches went, or null if too few of them agree. */
export function projectionOf({
  matches,
  stats,
  baseline,
}: Pick<MatchResponse, 'matches' | 'stats' | 'baseline'>): Projection | null {
  if (stats === null || Math.max(stats.upPct, stats.downPct) < PROJECTION_AGREEMENT_PCT) return null;
  const top = matches.slice(0, TOP_MATCHES);
  const strength = top.reduce((sum, match) => sum + match.similarity, 0) / top.length;
  return { direction: stats.upPct > stats.downPct ? 'bullish' : 'bearish', strength, stats, baseline };
}

export function shouldFire(
  alert: Pick<Alert, 'direction' | 'minStrength' | 'lastFiredAt'>,
  projection: Pick<Projection, 'direction' | 'strength'>,
  now: number,
): boolean {
  return (
    (alert.direction === 'either' || alert.direction === projection.direction) &&
    projection.strength >= alert.minStrength &&
    !isQuiet(alert, now)
  );
}

export function isQuiet({ lastFiredAt }: Pick<Alert, 'lastFiredAt'>, now: number): boolean {
  return lastFiredAt !== null && now - Date.parse(lastFiredAt) < ALERT_QUIET_MS;
}
