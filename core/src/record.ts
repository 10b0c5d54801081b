// A track record replays one symbol's past windows, and holds what their echoes showed against what happened.
import { z } from 'zod';
import { WINDOW_LENGTH } from './limits';
import { timeSchema } from './market';
import { matchRequestSchema, moveRangeSchema, windowLengthSchema } from './match';
import { callOf, wilsonInterval } from './maths/statistics';

export const MAX_TRIALS = 200;

/** A client that accepts this gets lines of progress, and the record or an error as the last line. */
export const NDJSON_TYPE = 'application/x-ndjson';

export const recordRequestSchema = z
  .object({ ...matchRequestSchema.shape, length: windowLengthSchema.default(WINDOW_LENGTH.default) })
  .omit({ startT: true });
export type RecordRequest = z.infer<typeof recordRequestSchema>;

export const recordProgressSchema = z.object({ done: z.number().int(), total: z.number().int() });
export type RecordProgress = z.infer<typeof recordProgressSchema>;

const trialSchema = z.object({
  startT: timeSchema,
  endT: timeSchema,
  upPct: z.number(),
  range: moveRangeSchema,
  realisedPct: z.number(),
});
export type Trial = z.infer<typeof trialSchema>;

/** Null when there is nothing to count. */
const shareSchema = z.number().nullable();

const recordSummarySchema = z.object({
  count: z.number().int(),
  middleHeldPct: shareSchema.describe('How often the move ended from p25 to p75.'),
  outerHeldPct: shareSchema.describe('How often the move ended from p10 to p90.'),
  calls: z.number().int().describe('The trials in which at least 65% of the echoes went one way.'),
  callsRightPct: shareSchema,
  alwaysUpPct: shareSchema.describe('How often "up" was right in those same trials.'),
  beatsChance: z
    .boolean()
    .describe('Whether the 95% Wilson interval of the right calls lies above always "up" and always "down".'),
});
export type RecordSummary = z.infer<typeof recordSummarySchema>;

export const recordResponseSchema = z.object({
  trials: z.array(trialSchema).describe('Oldest first.'),
  summary: recordSummarySchema,
});
export type RecordResponse = z.infer<typeof recordResponseSchema>;

/** The narrowest band of its range that held a trial's real move. */
export function bandOf({
  range,
  realisedPct,
}: Pick<Trial, 'range' | 'realisedPct'>): 'middle' | 'outer' | 'outside' {
  if (realisedPct >= range.p25 && realisedPct <= range.p75) return 'middle';
  return realisedPct >= range.p10 && realisedPct <= range.p90 ? 'outer' : 'outside';
}

export function summariseTrials(trials: readonly Trial[]): RecordSummary {
  const percent = (part: number, whole: number): number | null => (whole === 0 ? null : (100 * part) / whole);
  const bands = trials.map(bandOf);
  const calls = trials.filter(({ upPct }) => callOf(upPct) !== null);
  const right = calls.filter(
    ({ upPct, realisedPct }) => callOf(upPct) === (realisedPct > 0 ? 'up' : 'down'),
  ).length;
  const risen = calls.filter(({ realisedPct }) => realisedPct > 0).length;
  const bestGuessPct = percent(Math.max(risen, calls.length - risen), calls.length);
  return {
    count: trials.length,
    middleHeldPct: percent(bands.filter((band) => band === 'middle').length, bands.length),
    outerHeldPct: percent(bands.filter((band) => band !== 'outside').length, bands.length),
    calls: calls.length,
    callsRightPct: percent(right, calls.length),
    alwaysUpPct: percent(risen, calls.length),
    beatsChance: bestGuessPct !== null && wilsonInterval(right, calls.length).lowPct > bestGuessPct,
  };
}
