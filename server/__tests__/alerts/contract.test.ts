// The app's tests trust testing/fake-alerts.ts, so each case here runs against it and the real server.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { alertEventSchema, alertSchema } from '@echoes/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createFakeServer } from '../../../testing/fake-server';
import { runEchoes, startServer } from '../../../testing/product';
import { caller, eventually, freshSettings, importDays, phone, RISE, windowEnding } from './support';

const projection = { type: 'projection', ...RISE, direction: 'bullish', minStrength: 75 } as const;
const outcome = { type: 'outcome', ...RISE, window: windowEnding(1000) } as const;
const GONE = 'crypto:GONE';

async function realServer() {
  const settings = await freshSettings();
  let lastDay = 1500;
  await importDays(settings, lastDay);
  await importDays(settings, 200, 'GONE');
  const server = await startServer(settings);
  return {
    me: phone(() => server),
    closeCandle: () => importDays(settings, ++lastDay),
    passHorizon() {}, // It has passed already.
    removeSeries: () => runEchoes(['remove', GONE], settings),
    restoreSeries: () => importDays(settings, 200, 'GONE'),
    stop: server.stop,
  };
}

function fakeServer() {
  const { answer, alerts } = createFakeServer();
  return {
    me: caller((method, path, body) => answer({ method, path, body })),
    closeCandle: () => alerts.project(windowEnding(1501, { horizon: 20 })),
    passHorizon: () => alerts.playOut(4),
    removeSeries: () => alerts.removeSeries(GONE),
    restoreSeries: () => alerts.restoreSeries(GONE),
    stop() {},
  };
}

describe.each([
  ['the real server', realServer],
  ['the fake server', fakeServer],
])('%s', (_, start) => {
  let server, me;
  beforeAll(async () => {
    server = await start();
    me = server.me;
  });
  beforeEach(async () => void (await me.ok('POST', '/deletion')));
  afterAll(() => server.stop());

  it('takes the whole Alert, and lists, changes and deletes it', async () => {
    const sent = { id: randomUUID(), ...projection, workspaceId: null, active: true, lastFiredAt: null };
    const alert = await me.save({ ...sent, state: 'watching' });
    expect(alertSchema.parse(alert)).toMatchObject({ ...sent, state: 'watching', window: null });
    expect(await me.alerts()).toEqual([alert]);

    await me.save({ ...alert, id: alert.id.toUpperCase(), active: false, minStrength: 95 });
    expect(await me.alerts()).toEqual([{ ...alert, active: false, minStrength: 95 }]);

    for (let i = 0; i < 2; i++) await me.ok('DELETE', `/alerts/${alert.id}`);
    expect(await me.alerts()).toEqual([]);
  });

  it('ignores its own fields for an alert that it holds', async () => {
    const alert = await me.save(projection);
    const now = new Date().toISOString();
    expect(await me.save({ ...alert, state: 'expired', lastFiredAt: now, createdAt: now })).toEqual(alert);
  });

  it('restores the past of an alert that it lacks, but no future, and lists the oldest first', async () => {
    const fastClock = await me.save({ ...projection, lastFiredAt: '2999-01-01T00:00:00+02:00' });
    expect(Date.parse(fastClock.lastFiredAt)).toBeLessThanOrEqual(Date.now());
    const finished = await me.save({ ...outcome, state: 'triggered', createdAt: '2020-01-01T00:00:00Z' });
    expect(finished).toMatchObject({ state: 'triggered', active: false });
    expect(await me.alerts()).toEqual([finished, fastClock]);
  });

  it('keeps a projection on when it fires, and deletes its event with it', async () => {
    const { id } = await me.save(projection);
    await server.closeCandle();
    const { alert, firedAt } = alertEventSchema.parse(await me.nextEvent());
    expect(alert).toMatchObject({ id, active: true, state: 'triggered', lastFiredAt: firedAt });
    expect(await me.alerts()).toEqual([alert]);
    await me.ok('DELETE', `/alerts/${id}`);
    expect(await me.events()).toEqual([]);
  });

  it('switches an outcome alert off for good when it fires', async () => {
    const sent = await me.save(outcome);
    await server.passHorizon();
    const { id, alert } = alertEventSchema.parse(await me.nextEvent());
    expect(alert).toMatchObject({ active: false, state: 'triggered' });
    await me.ok('DELETE', `/events/${id}`);
    expect(await me.save({ ...sent, workspaceId: 'w2' })).toEqual({ ...alert, workspaceId: 'w2' });
    expect(await me.events()).toEqual([]);
  });

  it('gives back the echo and filters of an outcome alert in its event', async () => {
    const addedOn = { matchId: 'stock:KO:1d:-5:7', filters: { scope: 'stock', earlierOnly: true } };
    await me.save({ ...outcome, ...addedOn });
    await server.passHorizon();
    expect((await me.nextEvent()).alert).toMatchObject(addedOn);
  });

  it('switches an alert off at its `pauseAt`, unasked, and fires only the others', async () => {
    const pauseAt = new Date(Date.now() + 500).toISOString();
    const paused = { ...(await me.save({ ...projection, pauseAt })), active: false };
    const { id } = await me.save({ ...projection, pauseAt: '2999-01-01T00:00:00.000Z' });
    await sleep(500);
    await server.closeCandle();
    expect((await me.nextEvent()).alert.id).toBe(id);
    expect(await me.alerts()).toContainEqual(paused);
    expect(await me.save({ ...paused, active: true })).toEqual(paused);
    expect(await me.save({ ...paused, active: true, pauseAt: null })).toMatchObject({ active: true });
  });

  it('expires the alerts of a removed series, and brings each back as it was when that returns', async () => {
    const alerts = [
      await me.save({ ...projection, symbolId: GONE }),
      await me.save({ ...projection, symbolId: GONE, active: false }),
      await me.save({ ...outcome, symbolId: GONE, window: windowEnding(200, { symbolId: GONE }) }),
    ];
    await server.removeSeries();
    const expired = alerts.map((alert) => ({ ...alert, state: 'expired', active: false }));
    await eventually(async () => expect(await me.alerts()).toEqual(expired));
    for (const alert of expired) expect(await me.save(alert)).toEqual(alert);
    expect((await me.call('PUT', `/alerts/${alerts[0].id}`, alerts[0])).status).toBe(404);

    await server.restoreSeries();
    await eventually(async () => expect(await me.alerts()).toEqual(alerts));
  });
});
