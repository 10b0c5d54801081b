import { isDeepStrictEqual } from 'node:util';
import { isQuiet, type Alert, type alertBodySchema } from '@echoes/core';
import type { z } from 'zod';
import type { AlertRow } from '../db/schema';

export type SentAlert = z.output<typeof alertBodySchema>;
export type Target = Pick<AlertRow, 'type' | 'symbolId' | 'timeframe' | 'window'>;
type Choices = Pick<AlertRow, 'workspaceId' | 'direction' | 'minStrength' | 'filters' | 'matchId'>;

/** A `checkedT` that no series ends on. */
export const NEVER_CHECKED = Number.MIN_SAFE_INTEGER;
/** A later year would not fit an ISO date's four digits. */
const LATEST_TIME = Date.UTC(9999, 0);

const instantOf = (time: number | null): string | null =>
  time === null ? null : new Date(time).toISOString();

export function toAlert(row: AlertRow, now: number): Alert {
  const lastFiredAt = instantOf(row.lastFiredAt);
  const recentlyFired =
    row.type === 'projection' && row.state === 'watching' && isQuiet({ lastFiredAt }, now);
  return {
    id: row.id,
    ...targetOf(row),
    ...choicesOf(row),
    active: row.active && row.state !== 'expired',
    pauseAt: instantOf(row.pauseAt),
    state: recentlyFired ? 'triggered' : row.state,
    lastFiredAt,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

function choicesOf({
  type,
  workspaceId,
  direction,
  minStrength,
  filters,
  matchId,
}: AlertRow | SentAlert): Choices {
  return { workspaceId, direction, minStrength, filters: type === 'outcome' ? filters : {}, matchId };
}

export function targetOf({ type, symbolId, timeframe, window }: Target): Target {
  return { type, symbolId, timeframe, window: type === 'outcome' ? window : null };
}

/** A device's clock may be wrong in either direction. */
function clampedTime(instant: string, latest: number): number {
  return Math.min(latest, Math.max(0, Date.parse(instant)));
}

/**
 * An alert that the server lacks, not yet watching. The device's word on its past is taken, since that can only
 * keep it from firing twice after the server has lost its records.
 */
export function restore(
  key: Pick<AlertRow, 'deviceId' | 'id' | 'addressBucket'>,
  sent: SentAlert,
  now: number,
): AlertRow {
  const { lastFiredAt, createdAt } = sent;
  const finished = sent.type === 'outcome' && sent.state === 'triggered';
  return {
    ...key,
    ...targetOf(sent),
    ...choicesOf(sent),
    active: sent.state === 'expired',
    pauseAt: null,
    state: finished ? 'triggered' : sent.state === 'expired' ? 'expired' : 'watching',
    lastFiredAt: lastFiredAt ? clampedTime(lastFiredAt, now) : null,
    createdAt: createdAt ? clampedTime(createdAt, now) : now,
    checkedT: NEVER_CHECKED,
  };
}

/**
 * Applies what a device may change. `watchFrom` gives the time after which candles count, or throws why none
 * ever can; it is asked only when the alert begins to watch, so sending one again changes nothing.
 */
export function revise(stored: AlertRow, sent: SentAlert, watchFrom: () => number): AlertRow {
  if (stored.state === 'triggered') return { ...stored, workspaceId: sent.workspaceId };
  const pauseAt = sent.pauseAt === null ? null : clampedTime(sent.pauseAt, LATEST_TIME);
  const active = sent.active && (pauseAt ?? Infinity) > Date.now();
  const row = { ...stored, ...targetOf(sent), ...choicesOf(sent), active, pauseAt };
  if (!isDeepStrictEqual(targetOf(stored), targetOf(sent))) {
    return { ...row, state: 'watching', checkedT: watchFrom() };
  }
  const expired = stored.state === 'expired';
  // An expired alert reads as switched off, so sending that back does not switch it off.
  if (!active) return { ...row, active: expired && stored.active };
  if (stored.active && !expired) return row;
  // A projection never goes back to a candle that it has been checked on.
  const checkedT = row.type === 'outcome' ? watchFrom() : Math.max(stored.checkedT, watchFrom());
  return { ...row, state: 'watching', checkedT };
}
