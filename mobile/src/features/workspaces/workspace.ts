import {
  baselineSchema,
  candleSchema,
  matchSchema,
  outcomeAfter,
  outcomeSchema,
  outcomeStatsSchema,
  patternWindowSchema,
  sourceWindowSchema,
  type Candle,
  type PatternWindow,
  type SourceWindow,
} from '@echoes/core';
import type { TFunction } from 'i18next';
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
  /** The horizon's closes so far, as multiples of the window's last close, which no split can distort. */
  followed: z.array(z.number()),
});
export type Workspace = z.infer<typeof workspaceSchema>;

export const savedFindingsSchema: z.ZodType<Findings<FramedSubject>> = z.object({
  subject: z.object({
    kind: z.literal('window'),
    window: patternWindowSchema,
    candles: z.array(candleSchema).min(1),
    source: sourceWindowSchema,
  }),
  matches: z.array(matchSchema).min(1),
  stats: outcomeStatsSchema,
  baseline: baselineSchema,
});

export type Settlement = Pick<Workspace, 'status' | 'realisedMovePct' | 'outcome' | 'followed'>;

/** `closes` runs from the window's last close through as much of the horizon as exists. */
function settlement(closes: number[], horizon: number, outcome: SourceWindow['outcome']): Settlement {
  return {
    status: closes.length > horizon ? 'played_out' : 'pending',
    realisedMovePct: outcome?.forwardReturnPct ?? null,
    outcome,
    followed: closes.slice(1).map((close) => close / closes[0]),
  };
}

export function settlementAtSaving({ window, source }: FramedSubject): Settlement {
  return settlement(source.path.slice(window.length - 1), window.horizon, source.outcome);
}

/** Reads settlements off today's candles. A window whose last candle is not among them has none. */
export function settlementsFrom(candles: Candle[]): (window: PatternWindow) => Settlement | null {
  const column = (field: 't' | 'h' | 'l' | 'c'): Float64Array =>
    Float64Array.from(candles, (candle) => candle[field]);
  const prices = { t: column('t'), h: column('h'), l: column('l'), c: column('c') };
  return ({ timeframe, endT, horizon }) => {
    const end = prices.t.indexOf(endT);
    if (end < 0) return null;
    const closes = Array.from(prices.c.subarray(end, end + horizon + 1));
    return settlement(closes, horizon, outcomeAfter(prices, timeframe, end, horizon));
  };
}

/** The saved findings with what has followed since, at the scale of the saved candles. */
export function withRealPath(
  findings: Findings<FramedSubject>,
  { outcome, followed }: Settlement,
): Findings<FramedSubject> {
  const { subject } = findings;
  const closes = subject.candles.map(({ c }) => c);
  const path = [...closes, ...followed.map((multiple) => multiple * closes[closes.length - 1])];
  return { ...findings, subject: { ...subject, source: { ...subject.source, outcome, path } } };
}

export function describeStatus(
  t: TFunction,
  { status, realisedMovePct, followed, window }: Workspace,
): string {
  if (realisedMovePct !== null) return t('saved.playedOut', { move: formatMove(realisedMovePct) });
  if (status === 'played_out') return t('saved.noOutcome');
  return t('saved.pending', { passed: followed.length, horizon: window.horizon });
}
