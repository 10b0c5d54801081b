import { createHash } from 'node:crypto';
import type { AlertEvent, PatternWindow } from '@echoes/core';
import { sql } from 'drizzle-orm';
import type { Tables } from '../db/database';
import { alerts, events, type AlertRow } from '../db/schema';
import { NEVER_CHECKED, toAlert } from './rows';

type EventDetails<Event = AlertEvent> = Event extends unknown
  ? Omit<Event, 'id' | 'firedAt' | 'alert'>
  : never;
type CheckResult = EventDetails | 'waiting' | 'expired';
export type Rule = (row: AlertRow, now: number) => CheckResult;

const FIRED: Record<AlertRow['type'], Partial<AlertRow>> = {
  projection: { state: 'watching' },
  outcome: { state: 'triggered', active: false },
};

/** The same firing always gets the same id, so a device knows it even from a server that lost its records. */
function eventId(alertId: string, { symbolId, timeframe, endT, horizon }: PatternWindow): string {
  return createHash('sha256')
    .update([alertId, symbolId, timeframe, endT, horizon].join())
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

async function updateRows(tables: Tables, rows: AlertRow[], values: Partial<AlertRow>): Promise<void> {
  if (rows.length === 0) return;
  const deviceIds = sql.param(rows.map((row) => row.deviceId));
  const ids = sql.param(rows.map((row) => row.id));
  await tables
    .update(alerts)
    .set(values)
    .where(
      sql`(${alerts.deviceId}, ${alerts.id}) in (select * from unnest(${deviceIds}::text[], ${ids}::uuid[]))`,
    );
}

/** Stores each row's result and the candle it was checked on, in the caller's transaction. */
export async function saveResults(
  tables: Tables,
  rows: AlertRow[],
  rule: Rule,
  checkedT?: number,
): Promise<void> {
  const now = Date.now();
  const sorted: Record<'waiting' | 'expired' | 'fired', AlertRow[]> = { waiting: [], expired: [], fired: [] };
  const firing = { ...FIRED[rows[0].type], lastFiredAt: now };
  const fired: (typeof events.$inferInsert)[] = [];
  for (const row of rows) {
    const result = rule(row, now);
    sorted[typeof result === 'string' ? result : 'fired'].push(row);
    if (typeof result === 'string') continue;
    const id = eventId(row.id, result.window);
    const alert = toAlert({ ...row, ...firing }, now);
    const body = { ...result, id, firedAt: new Date(now).toISOString(), alert };
    fired.push({ deviceId: row.deviceId, id, alertId: row.id, firedAt: now, body });
  }
  await updateRows(tables, sorted.waiting, { state: 'watching', checkedT });
  // When its series returns, an outcome is checked at once, and a projection only on a new candle.
  const expiredT = rows[0].type === 'outcome' ? (checkedT ?? NEVER_CHECKED) : undefined;
  await updateRows(tables, sorted.expired, { state: 'expired', checkedT: expiredT });
  await updateRows(tables, sorted.fired, { ...firing, checkedT });
  if (fired.length > 0) await tables.insert(events).values(fired).onConflictDoNothing();
}
