// Puts intraday candles on an hourly grid.
import { DAY_MS, HOUR_MS, type SymbolKind } from '@echoes/core';
import { rollUp, sliceColumns, type CandleColumns } from '../../archive/columns';
import { floorTo, tradingDateOf } from '../../archive/timeframes';
import { BadFile } from '../badFile';
import type { Tally } from '../tally';

const QUARTER_HOUR_MS = HOUR_MS / 4;
/** A longer pause than this is a night. */
const MAX_PAUSE_MS = 6 * HOUR_MS;
const REGULAR_SESSION_MS = 6.5 * HOUR_MS;

/** Folds a stray bar, such as 20:00 after 19:30, into the one before. One that begins a new grid stays. */
export function foldOffGrid(bars: CandleColumns, tally: Tally): CandleColumns {
  const { t } = bars;
  let start = -Infinity;
  const hours = rollUp(bars, (i) => {
    const gap = t[i] - start;
    const stray = gap < MAX_PAUSE_MS && gap % HOUR_MS !== 0 && t[i + 1] - t[i] !== HOUR_MS;
    return stray ? start : (start = t[i]);
  });
  if (t.length - hours.t.length > Math.max(2, t.length / 3))
    throw new BadFile(
      'its candles do not fit into hours. Import hourly ones, or ones of 30 minutes or less.',
    );
  tally.offGrid += t.length - hours.t.length;
  return hours;
}

/** A coin's hours follow the clock, and a stock's begin when its sessions do. An unfinished last hour is left out. */
export function rollUpToHours(
  bars: CandleColumns,
  spacing: number,
  kind: SymbolKind,
  tally: Tally,
): CandleColumns {
  const { t } = bars;
  const sessions = kind === 'stock' ? sessionsOf(t) : [];
  const shift = usualStart(sessions);
  const hours = rollUp(bars, (i) => floorTo(t[i] - shift, HOUR_MS) + shift);
  const lastHour = hours.t[hours.t.length - 1];
  const end = t[t.length - 1] + spacing;
  const closed = end >= lastHour + HOUR_MS || endsSession(sessions, spacing);
  const unfinished = closed ? 0 : t.length - t.findIndex((time) => time >= lastHour);
  tally.stillOpen += unfinished;
  tally.rolledUp += t.length - unfinished;
  return closed ? hours : sliceColumns(hours, 0, -1);
}

interface Session {
  first: number;
  last: number;
}

function sessionsOf(times: Float64Array): Session[] {
  const dateOf = tradingDateOf(times);
  const sessions: Session[] = [];
  times.forEach((time, i) => {
    if (i > 0 && dateOf(time) === dateOf(times[i - 1])) sessions[sessions.length - 1].last = time;
    else sessions.push({ first: time, last: time });
  });
  return sessions;
}

/** The quarter past the hour in which most sessions begin; on a tie the latest, as a file may begin mid-session. */
function usualStart(sessions: Session[]): number {
  const votes = new Map<number, number>();
  let best = 0;
  for (const { first } of sessions) {
    const shift = floorTo(first - floorTo(first, HOUR_MS), QUARTER_HOUR_MS);
    votes.set(shift, (votes.get(shift) ?? 0) + 1);
    if ((votes.get(shift) ?? 0) >= (votes.get(best) ?? 0)) best = shift;
  }
  return best;
}

/** Whether the last session ran as late as the one before or, alone in its file, as long as a regular one. */
function endsSession(sessions: Session[], spacing: number): boolean {
  const [before, last] = [sessions.at(-2), sessions.at(-1)];
  if (!last) return false;
  const regular = last.last + spacing - last.first === REGULAR_SESSION_MS;
  return regular || (before !== undefined && (last.last - before.last) % DAY_MS === 0);
}
