import { once } from 'node:events';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inspect } from 'node:util';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { freePort, startServer } from '../../../testing/product';
import { Database } from '../../src/db/database';
import { devices } from '../../src/db/schema';
import { eventually, freshSettings, locationOf, phone, POSTGRES, searchStarter } from './support';

const alert = { type: 'projection', symbolId: 'crypto:BTC', timeframe: '1d' } as const;

describe.skipIf(POSTGRES)('the embedded database', () => {
  it('starts at the first write, is held by one server, and outlives a kill', async () => {
    const settings = await freshSettings();
    let server = await startServer(settings);
    onTestFinished(() => server.stop());
    const me = phone(() => server);
    expect([await me.alerts(), await me.events()]).toEqual([[], []]);
    await me.ok('POST', '/deletion');
    expect(readdirSync(settings.DATA_DIR)).toEqual([]);

    // What a server leaves when it is killed while it makes the database.
    mkdirSync(join(settings.DATA_DIR, 'database.new'));
    writeFileSync(join(settings.DATA_DIR, 'database.new', 'PG_VERSION'), '0');
    const saved = await me.save(alert);

    const second = await startServer(settings);
    onTestFinished(() => second.stop());
    const elsewhere = phone(() => second, me.installId);
    await searchStarter(elsewhere);
    expect((await elsewhere.call('GET', '/alerts')).body.error.code).toBe('database_unavailable');
    await eventually(() => expect(second.output()).toContain('Another server is using'));

    server.process.kill('SIGKILL');
    await once(server.process, 'exit');
    server = second;
    await eventually(async () => expect(await me.alerts()).toEqual([saved]));
    await server.stop();
    expect(readdirSync(settings.DATA_DIR)).toEqual(['database']);
  });

  it('keeps none of its answers in memory', async () => {
    const database = new Database(locationOf(await freshSettings()), vi.fn());
    onTestFinished(() => database.close());
    const readMegabytes = async (count) => {
      for (let i = 0; i < count; i++) {
        const { rows } = await database.execute(`select repeat('x', 100000) from generate_series(1, 10)`);
        expect(rows).toHaveLength(10);
      }
      return process.memoryUsage.rss() / 1e6;
    };
    const before = await readMegabytes(100);
    const growth = (await readMegabytes(500)) - before;
    expect(growth).toBeLessThan(200);
  });
});

describe('a database that cannot be reached', () => {
  it('leaves search working, gives 503 for every alert call, and is logged once without its password', async () => {
    const server = await startServer({
      DATABASE_URL: `postgres://me:sesame@127.0.0.1:${await freePort()}/db`,
    });
    onTestFinished(() => server.stop());
    const me = phone(() => server);
    const id = crypto.randomUUID();
    for (const [method, path, body] of [
      ['GET', '/alerts'],
      ['PUT', `/alerts/${id}`, alert],
      ['DELETE', `/alerts/${id}`],
      ['GET', '/events'],
      ['DELETE', `/events/${id}`],
      ['POST', '/device', { pushToken: 'token' }],
      ['POST', '/deletion'],
    ] as const) {
      const answer = await me.call(method, path, body);
      expect(answer).toMatchObject({ status: 503, body: { error: { code: 'database_unavailable' } } });
      expect(answer.headers.get('retry-after')).toBe('5');
    }
    await searchStarter(me);
    await eventually(() => expect(server.output().match(/ECONNREFUSED/g)).toHaveLength(1));
    expect(server.output()).not.toContain('sesame');
  });
});

describe('a Database', () => {
  it('rolls back a failed transaction, keeps values out of its error, and refuses a newer format', async () => {
    const location = locationOf(await freshSettings());
    const warn = vi.fn();
    const database = new Database(location, warn);
    const failure = await database
      .transaction(async (tables) => {
        for (let i = 0; i < 2; i++) await tables.insert(devices).values({ id: 'private' });
      })
      .catch((error) => error);
    expect(failure.message).toContain('23505');
    expect(inspect(failure)).not.toContain('private');
    await database.vacuum();
    expect(await database.use((tables) => tables.select().from(devices))).toEqual([]);

    await database.execute(
      `insert into drizzle.__drizzle_migrations (hash, created_at) values ('next', 9e12)`,
    );
    await database.close();
    const older = new Database(location, warn);
    onTestFinished(() => older.close());
    await expect(older.use(async () => {})).rejects.toMatchObject({ code: 'database_unavailable' });
    expect(warn.mock.calls).toEqual([[expect.stringContaining('has format 3')]]);
  });
});
