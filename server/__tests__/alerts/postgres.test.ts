// What only a PostgreSQL server can show. `npm run test:postgres` runs these.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { MAX_ALERTS } from '@echoes/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { freePort, startServer } from '../../../testing/product';
import { dayT, eventually, freshSettings, importDays, phone, POSTGRES, RISE, windowEnding } from './support';

const projection = { type: 'projection', ...RISE, minStrength: 60 } as const;

async function serve(env: NodeJS.ProcessEnv) {
  const server = await startServer(env);
  onTestFinished(() => server.stop());
  return server;
}

/** A way to the test's own PostgreSQL that can be cut and mended. It starts cut. */
async function cable(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const url = Object.assign(new URL(databaseUrl), { port: await freePort() });
  const sockets = new Set<Socket>();
  let trigger: string | undefined;
  const cut = () => {
    trigger = undefined;
    relay.close();
    for (const socket of sockets) socket.destroy();
  };
  const relay = createServer((near) => {
    const far = connect(Number(target.port), target.hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    near.on('data', (bytes) => trigger && bytes.includes(trigger) && cut());
    near.pipe(far).pipe(near);
  });
  onTestFinished(cut);
  return {
    url: url.href,
    mend: () => once(relay.listen(Number(url.port), '127.0.0.1'), 'listening'),
    /** Cuts it as a query that holds `text` goes by. */
    cutAt: (text: string) => ((trigger = text), once(relay, 'close')),
  };
}

describe.skipIf(!POSTGRES)('two servers on one database', { timeout: 180_000 }, () => {
  it('start together, hold the cap together, and record each event once', async () => {
    const settings = await freshSettings();
    await importDays(settings, 1500);
    const servers = await Promise.all([serve(settings), serve(settings)]);
    let turn = 0;
    const [me, leaver] = [phone(() => servers[turn++ % 2]), phone(() => servers[turn++ % 2])];
    const outcome = { type: 'outcome', ...RISE, window: windowEnding(1491) };
    for (let i = 0; i < MAX_ALERTS - 20; i++) await me.save(i % 4 === 0 ? outcome : projection);
    const answers = await Promise.all(
      Array.from({ length: 50 }, () => me.call('PUT', `/alerts/${randomUUID()}`, projection)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      ...Array(20).fill(200),
      ...Array(30).fill(422),
    ]);

    let checking = true;
    const churn = (async () => {
      while (checking) {
        await Promise.all(Array.from({ length: 5 }, () => leaver.save(projection)));
        await leaver.ok('POST', '/deletion');
      }
    })();
    await importDays(settings, 1501);
    await eventually(async () => expect((await me.events()).length).toBeGreaterThanOrEqual(MAX_ALERTS));
    checking = false;
    await churn;

    const fired = (await me.events()).map(({ alert }) => alert.id);
    expect(fired.sort()).toEqual((await me.alerts()).map(({ id }) => id).sort());
    expect(await leaver.events()).toEqual([]);
    for (const server of servers) expect(server.output()).not.toMatch(/unavailable|failed/);
  });
});

describe.skipIf(!POSTGRES)('an outage', { timeout: 180_000 }, () => {
  it('at the start, or in the midst of checking, stops no search and loses no event', async () => {
    const settings = await freshSettings();
    const link = await cable(settings.DATABASE_URL);
    await importDays(settings, 1500);
    const server = await serve({ ...settings, DATABASE_URL: link.url });
    let lastDay = 1500;

    for (const step of ['start', 'insert into "events"', 'commit', 'group by']) {
      const me = phone(() => server);
      if (step !== 'start') {
        await me.save(projection);
        await Promise.all([link.cutAt(step), importDays(settings, ++lastDay)]);
      }
      expect((await me.call('GET', '/events')).status).toBe(503);
      expect((await me.ok('POST', '/match', windowEnding(lastDay))).stats.count).toBe(20);
      await link.mend();
      await eventually(() => me.alerts());
      if (step !== 'start') expect(await me.nextEvent()).toMatchObject({ window: { endT: dayT(lastDay) } });
    }
  });
});
