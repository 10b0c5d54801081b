// What keeps the database bounded, although anyone may make up any number of devices.
import { createHash } from 'node:crypto';
import { DAY_MS, MAX_ALERTS, Refusal } from '@echoes/core';
import { normalizeIP } from '@fastify/rate-limit';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { Tables } from '../db/database';
import { alerts, devices, events } from '../db/schema';

export const PER_ADDRESS = { alerts: 20 * MAX_ALERTS, emptyDevices: 100 };
export const EVENTS_PER_ALERT = 50;

const holdsNothing = sql`not exists (select from ${alerts} where ${alerts.deviceId} = ${devices.id})`;

/** Stands for a network address. It is one of 65,536 numbers, too few to tell the address from. */
export function addressBucket(ip: string): number {
  return createHash('sha256').update(normalizeIP(ip)).digest().readInt16BE();
}

export async function requireRoomForAlert(
  tables: Tables,
  deviceId: string,
  bucket: number | null,
): Promise<void> {
  if ((await tables.$count(alerts, eq(alerts.deviceId, deviceId))) >= MAX_ALERTS)
    throw new Refusal('alert_limit', `A device may keep ${MAX_ALERTS} alerts. Delete one to add another.`);
  if (
    bucket !== null &&
    (await tables.$count(alerts, eq(alerts.addressBucket, bucket))) >= PER_ADDRESS.alerts
  )
    throw new Refusal(
      'alert_limit',
      `The devices of one address may keep ${PER_ADDRESS.alerts} alerts in all.`,
    );
}

/** Keeps the newest of an address's devices that hold no alert. */
export async function forgetSurplusDevices(tables: Tables, bucket: number): Promise<void> {
  const empty = and(eq(devices.addressBucket, bucket), holdsNothing);
  const newestSurplus = tables
    .select({ writtenAt: devices.writtenAt })
    .from(devices)
    .where(empty)
    .orderBy(desc(devices.writtenAt))
    .offset(PER_ADDRESS.emptyDevices)
    .limit(1);
  await tables.delete(devices).where(and(empty, lte(devices.writtenAt, newestSurplus)));
}

/** Forgets devices with no alert a day after their last write, and the oldest events that nobody collects. */
export async function forgetUnused(tables: Tables): Promise<void> {
  await tables.delete(devices).where(and(holdsNothing, lte(devices.writtenAt, Date.now() - DAY_MS)));
  await tables.delete(events).where(sql`(device_id, id) in (
    select device_id, id from (
      select device_id, id, row_number() over (partition by device_id, alert_id order by fired_at desc) as age
      from ${events}
    ) aged where age > ${EVENTS_PER_ALERT})`);
}
