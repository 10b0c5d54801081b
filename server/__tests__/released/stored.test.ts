// Each folder here is what a release stored, and is never edited: its archive, its database (a pg_dump, or
// the embedded one's whole folder), and what it answered one device. The prices are made up.
import { cpSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { HOUR_MS } from '@echoes/core';
import pg from 'pg';
import { extract } from 'tar';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runEchoes, startServer } from '../../../testing/product';
import { asReference, loadReference, referenceMatch } from '../../../testing/reference';
import { openArchive, toCandles } from '../../src/archive';
import { Database } from '../../src/db/database';
import { EmbeddedPostgres } from '../../src/db/embedded';
import { embeddedFolder } from '../../src/db/location';
import { devices } from '../../src/db/schema';
import { seriesOf } from '../../src/market/series';
import {
  dayT,
  eventually,
  freshSettings,
  importDays,
  locationOf,
  phone,
  POSTGRES,
  risingClose,
  type TestSettings,
} from '../alerts/support';

/** Goes round `Database`, which would migrate the empty database first. */
async function restoreDump(release: string, { DATA_DIR, DATABASE_URL }: TestSettings) {
  const embedded = DATABASE_URL ? undefined : new EmbeddedPostgres(embeddedFolder(DATA_DIR), console.error);
  await embedded?.start();
  const client = new pg.Client(embedded?.poolConfig ?? DATABASE_URL);
  await client.connect();
  await client.query(gunzipSync(readFileSync(join(release, 'database.sql.gz'))).toString());
  await client.end();
  await embedded?.stop();
}

async function restoreFolder(release: string, { DATA_DIR }: TestSettings) {
  const packed = brotliDecompressSync(await readFile(join(release, 'database.tar.br')));
  extract({ cwd: DATA_DIR, sync: true, strict: true, preserveOwner: false }).end(packed);
}

describe.each([
  { version: '0.1.0', restoreDatabase: restoreDump, only: {} },
  { version: '0.2.0', restoreDatabase: restoreFolder, only: { DATABASE_URL: '' } },
])('what $version stored', ({ version, restoreDatabase, only }) => {
  const release = join(import.meta.dirname, version);
  const answers = JSON.parse(readFileSync(join(release, 'answers.json'), 'utf8'));

  it('opens with every symbol, name and candle', async () => {
    const archive = await openArchive(release);
    expect(archive.symbols).toMatchObject(answers.symbols);
    expect(archive.symbols[1]).toMatchObject({ name: 'Hourly Café', rank: 7, catalogued: true });
    expect(toCandles(await archive.readSeries('crypto:RISE', '1d'))).toEqual(
      Array.from({ length: 181 }, (_, day) => {
        const price = expect.closeTo(risingClose(day), 12);
        return { t: dayT(day), o: price, h: price, l: price, c: price, v: 1 };
      }),
    );
    expect(toCandles(await archive.readSeries('stock:HOUR', '1h'))).toEqual(
      Array.from({ length: 7 }, (_, i) => {
        const t = Date.UTC(2024, 6, 1, 13, 30) + i * HOUR_MS;
        return { t, o: 10 + i, h: 12 + i, l: 9 + i, c: 11 + i, v: i === 2 ? null : 100 };
      }),
    );
  });

  it('is searched as the reference does', async () => {
    const answer = JSON.parse((await runEchoes(['match', 'RISE', '--json'], { DATA_DIR: release })).stdout);
    const expected = referenceMatch(await loadReference(seriesOf(await openArchive(release))), answer.window);
    expect(answer.matches).not.toEqual([]);
    expect(asReference(answer, expected)).toEqual(expected);
  });

  it('gives a device its alerts and events, and goes on judging them', async () => {
    const settings = { ...(await freshSettings()), ...only };
    cpSync(join(release, 'archive'), join(settings.DATA_DIR, 'archive'), { recursive: true });
    await restoreDatabase(release, settings);
    const server = await startServer(settings);
    onTestFinished(() => server.stop());
    const me = phone(() => server, answers.installId);

    const [projection, playedOut, pending] = answers.alerts;
    // A projection reads as triggered for only a day after it fired.
    expect(await me.alerts()).toMatchObject([
      { ...projection, state: expect.any(String) },
      playedOut,
      pending,
    ]);
    expect(await me.events()).toMatchObject(answers.events);

    await importDays(settings, 189);
    const fired = expect.objectContaining({
      window: pending.window,
      realisedMovePct: expect.closeTo((risingClose(189) / risingClose(179) - 1) * 100, 6),
    });
    await eventually(async () => expect(await me.events()).toContainEqual(fired));
    await server.stop();

    const database = new Database(locationOf(settings), console.error);
    onTestFinished(() => database.close());
    expect(await database.use((tables) => tables.select().from(devices))).toMatchObject([
      { pushToken: 'local-token', disclaimerAcceptedAt: Date.UTC(2024, 6, 1, 12) },
    ]);
  });
});

// PostgreSQL opens no folder of another major version, so a PGlite that brings one needs a migration first.
it.skipIf(POSTGRES)('released folders are of the PostgreSQL version that is embedded today', async () => {
  const database = new Database(locationOf(await freshSettings()), console.error);
  onTestFinished(() => database.close());
  const { rows } = await database.execute('show server_version');
  expect(parseInt(rows[0].server_version)).toBe(19);
});
