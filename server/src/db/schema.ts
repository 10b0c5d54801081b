// After a change here, `npm run migration` writes the next file of server/assets/migrations.
import type { Alert, AlertEvent, PatternWindow, Timeframe } from '@echoes/core';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

// Every time is in epoch milliseconds, as in the archive.
const TIME = { mode: 'number' } as const;

export const devices = pgTable(
  'devices',
  {
    /** The SHA-256 of the installId, which is never stored. */
    id: text('id').primaryKey(),
    pushToken: text('push_token'),
    disclaimerAcceptedAt: bigint('disclaimer_accepted_at', TIME),
    writtenAt: bigint('written_at', TIME).notNull().default(0),
    /** Of the address that last wrote; null while limits are off. */
    addressBucket: smallint('address_bucket'),
  },
  (table) => [index('devices_by_address').on(table.addressBucket)],
);

export const alerts = pgTable(
  'alerts',
  {
    deviceId: text('device_id')
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    /** Chosen by the device, so it is unique only together with `deviceId`. */
    id: uuid('id').notNull(),
    type: text('type').$type<Alert['type']>().notNull(),
    symbolId: text('symbol_id').notNull(),
    timeframe: text('timeframe').$type<Timeframe>().notNull(),
    window: jsonb('window').$type<PatternWindow>(),
    workspaceId: text('workspace_id'),
    direction: text('direction').$type<Alert['direction']>().notNull(),
    minStrength: smallint('min_strength').notNull(),
    filters: jsonb('filters').$type<Alert['filters']>().notNull().default({}),
    matchId: text('match_id'),
    /** Stays true while the alert is expired, so that it watches again when its series returns. */
    active: boolean('active').notNull(),
    pauseAt: bigint('pause_at', TIME),
    /** A projection is never stored as triggered: that follows from `lastFiredAt`. */
    state: text('state').$type<Alert['state']>().notNull(),
    lastFiredAt: bigint('last_fired_at', TIME),
    createdAt: bigint('created_at', TIME).notNull(),
    /** The series' newest candle when the alert was last checked. An active alert is due once that differs. */
    checkedT: bigint('checked_t', TIME).notNull(),
    /** Of the address that made it; null while limits are off. */
    addressBucket: smallint('address_bucket'),
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.id] }),
    index('alerts_by_address').on(table.addressBucket),
    index('alerts_by_series').on(table.symbolId, table.timeframe, table.deviceId, table.id),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;

export const events = pgTable(
  'events',
  {
    deviceId: text('device_id').notNull(),
    id: uuid('id').notNull(),
    alertId: uuid('alert_id').notNull(),
    firedAt: bigint('fired_at', TIME).notNull(),
    body: jsonb('body').$type<AlertEvent>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.id] }),
    foreignKey({
      columns: [table.deviceId, table.alertId],
      foreignColumns: [alerts.deviceId, alerts.id],
    }).onDelete('cascade'),
  ],
);
