// What the overlay shows, in the unit of its axis: prices for a framed window, and for a drawn shape
// percentages from the echo's last close.
import { percentChange, scaledMoves, type Match } from '@echoes/core';
import type { Findings, FramedSubject } from '@/lib/findings';
import { fitOnto, windowCloses } from '@/src/features/matches';

type Subject = Findings['subject'];

/** The user's closes, or the drawn shape fitted to this echo. */
export function ownValues(subject: Subject, match: Match): number[] {
  return subject.kind === 'window'
    ? subject.candles.map(({ c }) => c)
    : fitOnto(subject.points, echoValues(subject, match));
}

/** The echo's closes, fitted to a framed window. */
export function echoValues(subject: Subject, match: Match): number[] {
  const closes = windowCloses(match);
  return subject.kind === 'window'
    ? fitOnto(closes, ownValues(subject, match))
    : closes.map((close) => percentChange(closes[closes.length - 1], close));
}

/** Where a move from the window's last close ends. */
export function valueAfter(subject: Subject, movePct: number): number {
  return subject.kind === 'window' ? subject.candles.at(-1)!.c * (1 + movePct / 100) : movePct;
}

export interface Realised {
  /** Percentage moves from the window's last close, starting with its own 0. */
  moves: number[];
  movePct: number;
  /** False while the horizon is still running. */
  whole: boolean;
}

/** What the user's own symbol has done since the window. Null if nothing, or if the horizon holds a break. */
export function realisedOf({ window, source }: FramedSubject): Realised | null {
  const moves = scaledMoves({ path: source.path, length: window.length });
  // A workspace that an alert settled has its outcome, but may lack the closes that led there.
  if (source.outcome) return { moves, movePct: source.outcome.forwardReturnPct, whole: true };
  const passed = moves.length - 1;
  if (source.outcomeBreak || passed === 0 || passed >= window.horizon) return null;
  return { moves, movePct: moves[passed], whole: false };
}
