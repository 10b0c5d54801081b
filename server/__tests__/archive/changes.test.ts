import { existsSync, readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@echoes/core';
import { expect, test, vi } from 'vitest';
import { openArchive } from '../../src/archive';
import { importPrices } from '../../src/importing/importPrices';
import { eventually, phone } from '../alerts/support';
import { csvOf, folderWith, walk } from '../importing/support';
import { movableClock } from '../sources/support';
import { newArchive } from './support';

vi.setConfig({ testTimeout: 180_000 });

const HISTORY = walk(200);

test('a replacing import says what it dropped, undo brings that back, and another undo redoes', async () => {
  const { echoes, add, candles, ids } = newArchive();
  expect((await echoes('undo')).stderr).toContain('no change to undo');
  await add({ 'BTC.csv': csvOf(HISTORY) });
  const { stdout } = await add(
    { 'BTC.csv': csvOf(HISTORY.slice(190)), 'ETH.csv': csvOf(HISTORY) },
    '--replace',
  );
  expect(stdout).toMatch(
    /10 candles, replaced[^]*echoes undo[^]*dropped 190 candles, 2020-01-01 to 2020-07-08/,
  );
  // An import that changes nothing is no change to take back.
  await add({ 'ETH.csv': csvOf(HISTORY) });
  expect((await echoes('undo')).stdout).toMatch(/before:\s+crypto:BTC 1d\s+No longer.*\s+crypto:ETH 1d/);
  expect([await ids(), await candles('crypto:BTC')]).toEqual([['crypto:BTC'], HISTORY]);
  await echoes('undo');
  expect(await candles('crypto:BTC')).toEqual(HISTORY.slice(190));
  expect(await candles('crypto:ETH')).toEqual(HISTORY);
});

test('days of changes keep two generations on disk, and undo still works days later', async () => {
  const clock = movableClock(Date.UTC(2024, 0, 1));
  const { dataDir, series, echoes, add, candles } = newArchive(clock.env);
  for (const count of [197, 198, 199, 200]) {
    await add({ 'BTC.csv': csvOf(HISTORY.slice(0, count)) });
    clock.advance(DAY_MS);
  }
  expect(readdirSync(series)).toHaveLength(2);
  expect(readdirSync(join(dataDir, 'archive/generations'))).toHaveLength(2);
  await echoes('remove', 'BTC');
  clock.advance(DAY_MS);
  await echoes('undo');
  expect(await candles('crypto:BTC')).toEqual(HISTORY);
  expect((await openArchive(dataDir)).updatedAt).toMatch(/^2024-01-04/);
});

test('a dry run shows each reading and what would change, and writes nothing', async () => {
  const { dataDir, add, candles } = newArchive();
  await add({ 'BTC.csv': csvOf(HISTORY) }, '--dry-run');
  expect(readdirSync(dataDir)).toEqual([]);
  await add({ 'BTC.csv': csvOf(HISTORY.slice(0, 150)) });
  const { stdout, stderr, exitCode } = await add(
    { 'BTC.csv': csvOf(HISTORY.slice(140)), 'BAD.csv': 'x' },
    '--dry-run',
  );
  expect(stdout).toMatch(
    new RegExp(`crypto:BTC +1d +60 +2020-05-20 +2020-07-18 +${HISTORY[199].c} .*BTC.csv`),
  );
  expect(stdout).toContain('Would import 1 symbol with 200 candles, 50 of them new.');
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('BAD.csv')]);
  expect(await candles('crypto:BTC')).toHaveLength(150);
});

test('progress counts bytes, also within one long file', async () => {
  const rows = Array.from(
    { length: 200_000 },
    (_, minute) => `${1_600_000_020 + 60 * minute},${100 + (minute % 7)}\n`,
  );
  const text = `time,close\n${rows.join('')}`;
  const inputs = [{ paths: [folderWith({ 'BTC.csv': text })], options: {} }];
  const step = vi.fn();
  await importPrices(newArchive().dataDir, { inputs, now: Date.now() }, { waiting() {}, step });
  const done = step.mock.calls.filter(([name]) => name === 'Reading').map(([, bytes]) => Math.round(bytes));
  expect(done.length).toBeGreaterThan(2);
  expect([done[0], done.at(-1)]).toEqual([0, text.length]);
});

test('the first import says that the starter leaves, and --starter keeps all of it', async () => {
  const { dataDir, echoes, add } = newArchive();
  const starter = await openArchive(dataDir);
  expect((await add({ 'ADA.csv': csvOf(HISTORY) })).stdout).toContain('"echoes import --starter" keeps them');
  expect(await echoes('import', '--starter')).toMatchObject({ exitCode: 0, stderr: '' });
  const [ada, ...others] = (await openArchive(dataDir)).symbols;
  expect([ada.id, others]).toEqual(['crypto:ADA', starter.symbols]);
});

test('while the archive is away, a server keeps its prices and alerts, and its sources wait', async () => {
  const { dataDir, add, echoes, serve } = newArchive();
  await add({ 'ADA.csv': csvOf(HISTORY.slice(0, 190)) });
  const server = await serve();
  const me = phone(() => server);
  const ada = { symbolId: 'crypto:ADA', timeframe: '1d' } as const;
  await me.save({ type: 'projection', ...ada });
  const served = async () => (await me.ok('GET', `/candles?${new URLSearchParams(ada)}`)).candles;

  const [folder, away] = [join(dataDir, 'archive'), join(dataDir, 'away')];
  renameSync(folder, away);
  await echoes('source', 'add', 'mine', folderWith({ 'ADA.csv': csvOf(HISTORY.slice(180)) }));
  await eventually(() =>
    expect(server.output().match(/earlier prices stay.*Put its folder back/g).length).toBeGreaterThan(2),
  );
  expect(await served()).toEqual(HISTORY.slice(0, 190));
  expect((await me.ok('POST', '/match', { ...ada, horizon: 10 })).searched.candles).toBe(190);
  expect(await me.alerts()).toMatchObject([{ active: true, state: 'watching' }]);
  expect(existsSync(folder)).toBe(false);

  renameSync(away, folder);
  await eventually(async () => expect(await served()).toEqual(HISTORY));
});
