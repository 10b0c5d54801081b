import { createHash } from 'node:crypto';
import type { Alert, AlertEvent, DeviceBody } from '@echoes/core';
import { and, eq } from 'drizzle-orm';
import type { Database, Tables } from '../db/database';
import { alerts, devices, events, type AlertRow } from '../db/schema';
import { restore, revise, toAlert, type SentAlert } from './rows';
import { forgetSurplusDevices, requireRoomForAlert } from './storageLimits';

const EVENTS_PER_ANSWER = 500;

/** One device's records. Every query here names the device, so no other's can be reached. */
export class DeviceStore {
  readonly deviceId: string;

  constructor(
    private readonly database: Database,
    installId: string,
    /** Null while limits are off. */
    private readonly addressBucket: number | null = null,
  ) {
    this.deviceId = createHash('sha256').update(installId).digest('hex');
  }

  async register({ pushToken, disclaimerAcceptedAt: accepted }: DeviceBody): Promise<void> {
    const disclaimerAcceptedAt = typeof accepted === 'string' ? Date.parse(accepted) : accepted;
    await this.write((tables) => this.upsertDevice(tables, { pushToken, disclaimerAcceptedAt }));
  }

  async alerts(): Promise<Alert[]> {
    const rows = await this.database.use((tables) =>
      tables
        .select()
        .from(alerts)
        .where(eq(alerts.deviceId, this.deviceId))
        .orderBy(alerts.createdAt, alerts.id),
    );
    return rows.map((row) => toAlert(row, Date.now()));
  }

  /** See `revise` for `watchFrom`. */
  save(id: string, sent: SentAlert, watchFrom: () => number): Promise<AlertRow> {
    const { deviceId, addressBucket } = this;
    const thisAlert = and(eq(alerts.deviceId, deviceId), eq(alerts.id, id));
    return this.write(async (tables) => {
      // Writing the device's row locks it, so its requests pass the cap one at a time.
      await this.upsertDevice(tables, {});
      const [stored] = await tables.select().from(alerts).where(thisAlert).for('update');
      if (!stored) await requireRoomForAlert(tables, deviceId, addressBucket);
      const row = revise(
        stored ?? restore({ deviceId, id, addressBucket }, sent, Date.now()),
        sent,
        watchFrom,
      );
      await (stored ? tables.update(alerts).set(row).where(thisAlert) : tables.insert(alerts).values(row));
      return row;
    });
  }

  async deleteAlert(id: string): Promise<void> {
    await this.database.use((tables) =>
      tables.delete(alerts).where(and(eq(alerts.deviceId, this.deviceId), eq(alerts.id, id))),
    );
  }

  async events(): Promise<AlertEvent[]> {
    const rows = await this.database.use((tables) =>
      tables
        .select({ body: events.body })
        .from(events)
        .where(eq(events.deviceId, this.deviceId))
        .orderBy(events.firedAt, events.id)
        .limit(EVENTS_PER_ANSWER),
    );
    return rows.map(({ body }) => body);
  }

  async acknowledge(id: string): Promise<void> {
    await this.database.use((tables) =>
      tables.delete(events).where(and(eq(events.deviceId, this.deviceId), eq(events.id, id))),
    );
  }

  /** Alerts and events go with the device's row. */
  async erase(): Promise<void> {
    await this.database.transaction(async (tables) => {
      await this.upsertDevice(tables, {});
      // Taking the alerts' locks in the order that checking does rules out a deadlock.
      await tables
        .select({ id: alerts.id })
        .from(alerts)
        .where(eq(alerts.deviceId, this.deviceId))
        .orderBy(alerts.id)
        .for('update');
      await tables.delete(devices).where(eq(devices.id, this.deviceId));
    });
    await this.database.schedulePurge();
  }

  /** A transaction that may add the device. */
  private async write<T>(work: (tables: Tables) => Promise<T>): Promise<T> {
    const { addressBucket } = this;
    const result = await this.database.transaction(work);
    if (addressBucket !== null)
      await this.database.use((tables) => forgetSurplusDevices(tables, addressBucket));
    return result;
  }

  private async upsertDevice(tables: Tables, values: Partial<typeof devices.$inferInsert>): Promise<void> {
    const row = { ...values, id: this.deviceId, addressBucket: this.addressBucket, writtenAt: Date.now() };
    await tables.insert(devices).values(row).onConflictDoUpdate({ target: devices.id, set: row });
  }
}
