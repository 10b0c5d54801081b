import { createHash, randomUUID } from 'node:crypto';
import { alertSchema, errorResponseSchema, MAX_ALERTS } from '@echoes/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startServer, type RunningServer } from '../../../testing/product';
import { latestCheck, openArchive } from '../../src/archive';
import { Database } from '../../src/db/database';
import {
  dayT,
  freshSettings,
  importDays,
  locationOf,
  phone,
  RISE,
  risingClose,
  windowEnding,
  type TestSettings,
} from './support';

const projection = { type: 'projection', ...RISE, direction: 'bullish', minStrength: 75 } as const;
const playedOut = { type: 'outcome', ...RISE, window: windowEnding(1000) } as const;

let settings: TestSettings;
let server: RunningServer;
let lastDay = 1500;
const newPhone = () => phone(() => server);

beforeAll(async () => {
  settings = await freshSettings();
  await importDays(settings, lastDay);
  await importDays(settings, 108, 'YOUNG');
  await importDays(settings, 200, 'PEG', (day) => 1 + Math.sin(day) / 1000);
  server = await startServer(settings);
});
afterAll(() => server.stop());

describe('PUT /alerts/:id', () => {
  it.each([
    [{ minStrength: 59 }, 400, 'bad_request'],
    [{ minStrength: 96 }, 400, 'bad_request'],
    [{ id: randomUUID() }, 400, 'bad_request'],
    [{ type: 'outcome' }, 400, 'bad_request'],
    [{ workspaceId: 'a\0b' }, 400, 'bad_request'],
    [{ symbolId: 'stock:NONE' }, 404, 'unknown_symbol'],
    [{ timeframe: '1h' }, 404, 'no_prices'],
    [{ symbolId: 'crypto:YOUNG' }, 422, 'not_enough_history'],
    [{ symbolId: 'crypto:PEG' }, 422, 'pegged_symbol'],
    [{ type: 'outcome', window: windowEnding(1000, { endT: dayT(1000) + 1 }) }, 422, 'window_mismatch'],
  ])('refuses %j', async (change, status, code) => {
    const me = newPhone();
    const answer = await me.call('PUT', `/alerts/${randomUUID()}`, { ...projection, ...change });
    expect(answer).toMatchObject({ status, body: { error: { code } } });
    expect(await me.alerts()).toEqual([]);
  });

  it('holds the cap against parallel requests, and still takes changes at the cap', async () => {
    const me = newPhone();
    const paused = { ...projection, active: false };
    for (let i = 0; i < MAX_ALERTS - 10; i++) await me.save(paused);
    const answers = await Promise.all(
      Array.from({ length: 40 }, () => me.call('PUT', `/alerts/${randomUUID()}`, paused)),
    );
    expect(answers.filter(({ body }) => body.error?.code === 'alert_limit')).toHaveLength(30);
    const alerts = await me.alerts();
    expect(alerts).toHaveLength(MAX_ALERTS);
    expect(await me.save({ ...alerts[0], minStrength: 60 })).toMatchObject({ minStrength: 60 });
  });

  it('answers any body with an alert or a refusal', async () => {
    const me = newPhone();
    const { id } = await me.save(projection);
    const instant = fc.oneof(
      fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
      fc.constantFrom('0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999999-23:59'),
    );
    const often = <T>(valid: fc.Arbitrary<T>) =>
      fc.oneof({ arbitrary: valid, weight: 12 }, fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' }));
    const changes = fc.record(
      {
        type: often(fc.constantFrom('outcome', 'projection')),
        window: often(fc.integer({ min: -100, max: 1600 }).map((day) => windowEnding(day))),
        state: often(fc.constantFrom('watching', 'triggered', 'expired')),
        active: often(fc.boolean()),
        minStrength: often(fc.integer({ min: 58, max: 97 })),
        workspaceId: often(fc.string()),
        pushToken: often(fc.string({ unit: 'binary-ascii' })),
        lastFiredAt: often(instant),
        pauseAt: often(instant),
        matchId: often(fc.string()),
        filters: often(fc.constant({ earlierOnly: true })),
        createdAt: often(instant),
        disclaimerAcceptedAt: often(instant),
      },
      { requiredKeys: [] },
    );
    const property = fc.asyncProperty(
      fc.oneof(fc.uuid(), fc.constant(id)),
      changes,
      async (target, change) => {
        const { status, body } = await me.call('PUT', `/alerts/${target}`, { ...projection, ...change });
        expect([200, 400, 422]).toContain(status);
        (status === 200 ? alertSchema : errorResponseSchema).parse(body);
        expect([204, 400]).toContain((await me.call('POST', '/device', change)).status);
      },
    );
    await fc.assert(property, { seed: 8, numRuns: 150 });
    await me.ok('POST', '/deletion');
  });
});

describe('a device’s records', () => {
  it('cannot be read, changed or deleted by another that knows their ids', async () => {
    const [me, stranger] = [newPhone(), newPhone()];
    const alert = await me.save(playedOut);
    const event = await me.nextEvent();
    expect(await stranger.alerts()).toEqual([]);
    expect(await stranger.events()).toEqual([]);

    expect(await stranger.save({ ...projection, id: alert.id })).toMatchObject({ lastFiredAt: null });
    await stranger.ok('DELETE', `/events/${event.id}`);
    await stranger.ok('DELETE', `/alerts/${alert.id}`);
    await stranger.ok('POST', '/deletion');
    expect(await me.alerts()).toEqual([event.alert]);
    expect(await me.events()).toEqual([event]);
  });
});

describe('imported candles', () => {
  it('fire a projection once: not again within 24 hours, when it is sent again, or after a restart', async () => {
    const me = newPhone();
    const alert = await me.save(projection);
    await importDays(settings, ++lastDay);
    const event = await me.nextEvent();
    const { stats, baseline } = await me.ok('POST', '/match', event.window);
    expect(event).toMatchObject({ window: windowEnding(lastDay, { horizon: 20 }), stats, baseline });
    expect(stats).toMatchObject({ count: 20, upPct: 100 });
    await me.ok('DELETE', `/events/${event.id}`);
    await me.save(alert);

    // A witness on the same series is checked in the same transaction, so its event marks the end of the wait.
    const [witness, laterWitness] = [newPhone(), newPhone()];
    await witness.save(projection);
    await importDays(settings, ++lastDay);
    await witness.nextEvent();
    expect(await me.events()).toEqual([]);

    await laterWitness.save(projection);
    await server.stop();
    await importDays(settings, ++lastDay);
    server = await startServer(settings);
    expect(await laterWitness.nextEvent()).toMatchObject({ window: { endT: dayT(lastDay) } });
    expect(await me.events()).toEqual([]);
    expect(await me.alerts()).toEqual([event.alert]);
  });

  it('make the archive before them unfit to check on, at once', async () => {
    const isLatest = latestCheck(settings.DATA_DIR);
    const earlier = await openArchive(settings.DATA_DIR);
    expect(await isLatest(earlier)).toBe(true);
    await importDays(settings, 200, 'NEW');
    expect(await isLatest(earlier)).toBe(false);
    expect(await isLatest(await openArchive(settings.DATA_DIR))).toBe(true);
  });

  it('fire an outcome alert with the move over its horizon', async () => {
    const me = newPhone();
    const end = lastDay;
    await me.save({ ...playedOut, window: windowEnding(end) });
    await importDays(settings, (lastDay += 12));
    expect(await me.nextEvent()).toMatchObject({
      realisedMovePct: expect.closeTo((risingClose(end + 10) / risingClose(end) - 1) * 100, 6),
    });
  });
});

describe('POST /deletion', () => {
  it('leaves nothing of the device in any table or the log, and the installId was never there', async () => {
    const traces = async (me: ReturnType<typeof newPhone>) => {
      const pushToken = `token-${randomUUID()}`;
      await me.ok('POST', '/device', { pushToken });
      await me.ok('POST', '/device', { disclaimerAcceptedAt: new Date().toISOString() });
      const alert = await me.save(playedOut);
      const event = await me.nextEvent();
      return [createHash('sha256').update(me.installId).digest('hex'), pushToken, alert.id, event.id];
    };
    const [leaver, stayer] = [newPhone(), newPhone()];
    const [erased, kept] = [await traces(leaver), await traces(stayer)];
    expect(await leaver.ok('POST', '/deletion')).toEqual({ deleted: true });
    await server.stop();

    const database = new Database(locationOf(settings), console.error);
    const { rows } = await database.execute(`
      select query_to_xml(format('table %I.%I', schemaname, tablename), true, false, '')::text
      from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
    await database.close();
    const stored = JSON.stringify(rows);
    for (const trace of kept) expect(stored).toContain(trace);
    for (const trace of [...erased, leaver.installId, stayer.installId]) {
      expect(stored + server.output()).not.toContain(trace);
    }
  });
});
