import {
  baselineSchema,
  candleSchema,
  firstBreak,
  matchFiltersSchema,
  matchResponseSchema,
  matchSchema,
  outcomeAfter,
  outcomeSchema,
  outcomeStatsSchema,
  patternWindowSchema,
  priceBreakSchema,
  rangeOf,
  sourceWindowSchema,
  withScale,
  type CandlesResponse,
  type PatternWindow,
  type PriceBreak,
  type SourceWindow,
} from '@echoes/core';
import { t } from 'i18next';
import { z } from 'zod';
import type { Findings, FramedSubject } from '@/lib/findings';
import { formatMove } from '@/lib/format';

export const MAX_NAME_LENGTH = 40;
export const workspaceNameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** What the Saved list needs, and all that changes after saving. */
export const workspaceSchema = z.object({
  id: z.guid(),
  name: workspaceNameSchema,
  window: patternWindowSchema,
  /** The echo that was in view. */
  matchId: z.string(),
  savedAt: z.iso.datetime(),
  status: z.enum(['pending', 'played_out']),
  /** Stays null after playing out if a break lies in the horizon. */
  realisedMovePct: z.number().nullable(),
  outcome: outcomeSchema.nullable(),
  outcomeBreak: priceBreakSchema.nullable().default(null),
  /** The horizon's closes so far, as multiples of the window's last close, which no split can distort. */
  followed: z.array(z.number()),
});
export type Workspace = z.infer<typeof workspaceSchema>;

export const savedFindingsSchema: z.ZodType<Findings<FramedSubject>> = z
  .object({
    subject: z.object({
      kind: z.literal('window'),
      window: patternWindowSchema,
      candles: z.array(candleSchema).min(1),
      source: sourceWindowSchema,
      filters: matchFiltersSchema.optional(),
    }),
    matches: z.array(matchSchema).min(1),
    stats: outcomeStatsSchema,
    baseline: baselineSchema,
    frequency: matchResponseSchema.shape.frequency.nullish(),
  })
  // Scale and range follow from the stored closes, so workspaces of every version have them.
  .transform((findings) => {
    const matches = withScale(
      findings.matches,
      findings.subject.candles.map(({ c }) => c),
    );
    return { ...findings, matches, range: rangeOf(matches) };
  });

export type Settlement = Pick<
  Workspace,
  'status' | 'realisedMovePct' | 'outcome' | 'outcomeBreak' | 'followed'
>;

export function hasMove({ realisedMovePct }: Settlement): boolean {
  return realisedMovePct !== null;
}

/** `closes` runs from the window's last close through as much of the horizon as exists before any break. */
function settlement(
  closes: number[],
  { outcome, outcomeBreak }: Pick<SourceWindow, 'outcome' | 'outcomeBreak'>,
): Settlement {
  return {
    status: outcome || outcomeBreak ? 'played_out' : 'pending',
    realisedMovePct: outcome?.forwardReturnPct ?? null,
    outcome,
    outcomeBreak,
    followed: closes.slice(1).map((close) => close / closes[0]),
  };
}

export function settlementAtSaving({ window, source }: FramedSubject): Settlement {
  return settlement(source.path.slice(window.length - 1), source);
}

/** Reads settlements off today's candles. A window whose last candle is not among them has none. */
export function settlementsFrom({
  candles,
  splitTimes,
}: CandlesResponse): (window: PatternWindow) => Settlement | null {
  const column = (field: 't' | 'h' | 'l' | 'c'): Float64Array =>
    Float64Array.from(candles, (candle) => candle[field]);
  const prices = { t: column('t'), h: column('h'), l: column('l'), c: column('c'), splitTimes };
  return ({ timeframe, endT, horizon }) => {
    const end = prices.t.indexOf(endT);
    if (end < 0) return null;
    const outcomeBreak = firstBreak(prices, timeframe, end, end + horizon);
    const closes = prices.c.subarray(
      end,
      outcomeBreak ? prices.t.indexOf(outcomeBreak.t) : end + horizon + 1,
    );
    return settlement(Array.from(closes), {
      outcome: outcomeAfter(prices, timeframe, end, horizon),
      outcomeBreak,
    });
  };
}

/** The saved findings with what has followed since, at the scale of the saved candles. */
export function withRealPath(
  findings: Findings<FramedSubject>,
  workspace: Settlement,
): Findings<FramedSubject> {
  const { subject } = findings;
  const { realisedMovePct: move, outcomeBreak, followed } = workspace;
  const closes = subject.candles.map(({ c }) => c);
  const path = [...closes, ...followed.map((multiple) => multiple * closes[closes.length - 1])];
  // An alert's event tells only the move, which is the least that the highs or lows reached.
  const fromEvent =
    move === null
      ? null
      : { forwardReturnPct: move, maxUpPct: Math.max(0, move), maxDownPct: Math.min(0, move) };
  const source = { ...subject.source, outcome: workspace.outcome ?? fromEvent, outcomeBreak, path };
  return { ...findings, subject: { ...subject, source } };
}

export function describeStatus({
  status,
  realisedMovePct,
  outcomeBreak,
  followed,
  window,
}: Workspace): string {
  if (realisedMovePct !== null) return t('saved.playedOut', { move: formatMove(realisedMovePct) });
  if (status === 'played_out') return t('saved.noOutcome', { reason: describeBreak(outcomeBreak) });
  return t('saved.pending', { passed: followed.length, horizon: window.horizon });
}

/** What an earlier release stored names no kind. */
export function describeBreak(found?: PriceBreak | null): string {
  return t(`saved.breaks.${found?.kind ?? 'unknown'}`);
}
