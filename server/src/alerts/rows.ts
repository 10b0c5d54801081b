import { isDeepStrictEqual } from 'node:util';
import { isQuiet, type Alert, type alertBodySchema } from '@echoes/core';
import type { z } from 'zod';
import type { AlertRow } from '../db/schema';

export type SentAlert = z.output<typeof alertBodySchema>;
export type Target = Pick<AlertRow, 'type' | 'symbolId' | 'timeframe' | 'window'>;

export function toAlert(row: AlertRow, now: number): Alert {
  const { id, type, symbolId, timeframe, window, workspaceId, direction, minStrength, active } = row;
  const lastFiredAt = row.lastFiredAt === null ? null : new Date(row.lastFiredAt).toISOString();
  const recentlyFired = type === 'projection' && row.state === 'watching' && isQuiet({ lastFiredAt }, now);
  return {
    id,
    type,
    symbolId,
    timeframe,
    window,
    workspaceId,
    direction,
    minStrength,
    active,
    state: recentlyFired ? 'triggered' : row.state,
    lastFiredAt,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export function targetOf({ type, symbolId, timeframe, window }: Target): Target {
  return { type, symbolId, timeframe, window: type === 'outcome' ? window : null };
}

/** A device's clock may be wrong in either direction. */
function pastTime(instant: string, now: number): number {
  return Math.min(now, Math.max(0, Date.parse(instant)));
}

/**
 * An alert that the server lacks, switched off. The device's word on its past is taken, since that can only
 * keep it from firing twice after the server has lost its records.
 */
export function restore(key: Pick<AlertRow, 'deviceId' | 'id'>, sent: SentAlert, now: number): AlertRow {
  const { workspaceId, direction, minStrength, lastFiredAt, createdAt } = sent;
  const finished = sent.type === 'outcome' && sent.state === 'triggered';
  return {
    ...key,
    ...targetOf(sent),
    workspaceId,
    direction,
    minStrength,
    active: false,
    state: finished ? 'triggered' : sent.state === 'expired' ? 'expired' : 'watching',
    lastFiredAt: lastFiredAt ? pastTime(lastFiredAt, now) : null,
    createdAt: createdAt ? pastTime(createdAt, now) : now,
    checkedT: Number.MIN_SAFE_INTEGER,
  };
}

/**
 * Applies what a device may change. `watchFrom` gives the time after which candles count, or throws why none
 * ever can; it is asked only when the alert begins to watch, so sending one again changes nothing.
 */
export function revise(stored: AlertRow, sent: SentAlert, watchFrom: () => number): AlertRow {
  const { workspaceId, direction, minStrength, active } = sent;
  if (stored.state === 'triggered') return { ...stored, workspaceId };
  const row = { ...stored, ...targetOf(sent), workspaceId, direction, minStrength, active };
  if (!isDeepStrictEqual(targetOf(stored), targetOf(sent))) {
    return { ...row, state: 'watching', checkedT: watchFrom() };
  }
  if (!active || stored.active) return row;
  return { ...row, state: 'watching', checkedT: Math.max(stored.checkedT, watchFrom()) };
}
