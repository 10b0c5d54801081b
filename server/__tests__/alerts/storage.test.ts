import { randomBytes, randomUUID } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { alertBodySchema, DAY_MS } from '@echoes/core';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { apiOf } from '../../../testing/api';
import { scratchFolder, startServer } from '../../../testing/product';
import { addressBucket, EVENTS_PER_ALERT, forgetUnused, PER_ADDRESS } from '../../src/alerts/storageLimits';
import { DeviceStore } from '../../src/alerts/store';
import { Database } from '../../src/db/database';
import { devices, events } from '../../src/db/schema';
import { freshSettings, locationOf, POSTGRES } from './support';

const alert = alertBodySchema.parse({ type: 'projection', symbolId: 'crypto:BTC', timeframe: '1d' });
const addAlert = (store: DeviceStore, id: string = randomUUID()) => store.save(id, alert, () => 0);

function open(location, warn = vi.fn()) {
  const database = new Database(location, warn);
  onTestFinished(() => database.close());
  return database;
}

/** Returns what could be found of the device in a file. */
async function fill(store: DeviceStore, tokenBytes = 20) {
  const pushToken = randomBytes(tokenBytes).toString('base64');
  await store.register({ pushToken });
  const { id } = await addAlert(store);
  return [store.deviceId, pushToken.slice(0, 24), Buffer.from(id.replaceAll('-', ''), 'hex')];
}

function foundIn(folder: string, traces) {
  const files = readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name as string))
    .filter((path) => statSync(path).isFile())
    .map((path) => readFileSync(path));
  return traces.filter((trace) => files.some((bytes) => bytes.includes(trace)));
}

describe.skipIf(POSTGRES)('after a deletion, no file of the embedded database holds the device', () => {
  it.each(['the next vacuum', 'a clean stop', 'a kill and a start'])('by %s', async (moment) => {
    let dataDir = scratchFolder();
    const database = new Database({ dataDir }, vi.fn());
    const stores = Array.from({ length: 3 }, () => new DeviceStore(database, randomUUID()));
    // A long token is stored apart from its row.
    const [kept, ...erased] = [await fill(stores[0]), await fill(stores[1]), await fill(stores[2], 3000)];
    await database.vacuum();
    for (const store of stores.slice(1)) await store.erase();

    if (moment === 'a clean stop') await database.close();
    else onTestFinished(() => database.close());
    if (moment === 'the next vacuum') await database.vacuum();
    if (moment === 'a kill and a start') {
      cpSync(join(dataDir, 'database'), join((dataDir = scratchFolder()), 'database'), { recursive: true });
      await open({ dataDir }).execute('select');
    }
    expect(foundIn(dataDir, [...kept, ...erased.flat()])).toEqual(kept);
  });
});

describe.skipIf(POSTGRES)('a damaged embedded database', () => {
  const [whole, installId] = [scratchFolder(), randomUUID()];
  const files = {};
  const DAMAGE = {
    removed: (path) => rmSync(path, { recursive: true }),
    emptied: (path) => writeFileSync(path, ''),
    zeroed: (path) => writeFileSync(path, readFileSync(path).fill(0)),
    garbled: (path) => writeFileSync(path, readFileSync(path).fill('noise')),
  };

  beforeAll(async () => {
    const database = new Database({ dataDir: whole }, vi.fn());
    await fill(new DeviceStore(database, installId));
    const { rows } = await database.execute(
      'select relname, pg_relation_filepath(oid) as path from pg_class',
    );
    for (const { relname, path } of rows) files[relname] = path;
    await database.close();
  });

  it.each([
    ['PG_VERSION', 'removed'],
    ['global/pg_control', 'emptied'],
    ['pg_wal', 'removed'],
    ['pg_class', 'garbled'],
    ['pg_authid', 'zeroed'],
    ['pg_trigger', 'zeroed'],
    ['alerts', 'emptied'],
    ['alerts', 'zeroed'],
    ['devices', 'garbled'],
    ['events', 'removed'],
  ])('is set aside and logged when %s is %s, and takes alerts again', async (name, damage) => {
    const [dataDir, warn] = [scratchFolder(), vi.fn()];
    onTestFinished(() => rmSync(dataDir, { recursive: true }));
    cpSync(whole, dataDir, { recursive: true });
    DAMAGE[damage](join(dataDir, 'database', files[name] ?? name));
    const store = new DeviceStore(open({ dataDir }, warn), installId);
    expect(await store.alerts()).toEqual([]);
    const copy = join(dataDir, 'database.damaged');
    expect(warn).toHaveBeenCalledWith(expect.stringContaining(`set aside as ${copy}`));
    expect(existsSync(join(copy, 'base'))).toBe(true);

    await addAlert(store);
    expect(await store.alerts()).toHaveLength(1);
    await store.erase();
    expect(existsSync(copy)).toBe(false);
  });
});

describe('one address', () => {
  it('keeps only its newest devices that hold nothing, and takes none from another', async () => {
    const settings = { ...(await freshSettings()), RATE_LIMIT: '600', TRUST_PROXY: '127.0.0.1' };
    const server = await startServer(settings);
    onTestFinished(() => server.stop());
    const newDevice = (ip) => apiOf(server.url, randomUUID(), { 'x-forwarded-for': ip });
    await newDevice('192.0.2.1')('POST', '/device', { pushToken: 'neighbour' });
    await newDevice('2001:db8::1')('PUT', `/alerts/${randomUUID()}`, alert);
    for (let i = 0; i < 150; i++)
      expect((await newDevice(`2001:db8::${i}`)('POST', '/device', { pushToken: `${i}` })).status).toBe(204);
    await server.stop();

    const rows = await open(locationOf(settings)).use((tables) => tables.select().from(devices));
    expect(rows.length).toBeLessThanOrEqual(PER_ADDRESS.emptyDevices + 2);
    expect(rows.map(({ pushToken }) => pushToken)).toEqual(
      expect.arrayContaining(['neighbour', null, '149']),
    );
  });

  it('adds no alert past its limit until one is deleted, and can still change them', async () => {
    const database = open(locationOf(await freshSettings()));
    const newDevice = (ip) => new DeviceStore(database, randomUUID(), addressBucket(ip));
    const first = newDevice('192.0.2.1');
    const { id } = await addAlert(first);
    await database.execute(`insert into alerts
      select (jsonb_populate_record(alerts, jsonb_build_object('id', gen_random_uuid()))).*
      from alerts, generate_series(2, ${PER_ADDRESS.alerts})`);
    await expect(addAlert(newDevice('192.0.2.1'))).rejects.toMatchObject({ code: 'alert_limit' });
    await addAlert(newDevice('192.0.2.2'));
    await addAlert(first, id);
    await first.deleteAlert(id);
    await addAlert(newDevice('192.0.2.1'));
  });
});

it('forgets a device that has held nothing for a day, and an alert’s oldest events', async () => {
  const database = open(locationOf(await freshSettings()));
  const [holder, idle, recent] = Array.from({ length: 3 }, () => new DeviceStore(database, randomUUID()));
  const { deviceId, id: alertId } = await addAlert(holder);
  const fired = Array.from({ length: EVENTS_PER_ALERT + 2 }, (_, firedAt) => ({
    deviceId,
    alertId,
    id: randomUUID(),
    firedAt,
    body: { firedAt },
  }));
  await database.use((tables) => tables.insert(events).values(fired));
  await idle.register({ pushToken: 'idle' });
  vi.setSystemTime(Date.now() + DAY_MS);
  onTestFinished(() => void vi.useRealTimers());
  await recent.register({ pushToken: 'recent' });

  await database.use(forgetUnused);
  const kept = await database.use((tables) => tables.select().from(devices));
  expect(kept.map(({ id }) => id).sort()).toEqual([holder.deviceId, recent.deviceId].sort());
  expect(await holder.events()).toEqual(fired.slice(2).map(({ body }) => body));
});
