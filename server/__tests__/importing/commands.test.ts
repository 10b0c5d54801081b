import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, truncateSync, watch, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { ECHOES, scratchFolder, startServer } from '../../../testing/product';
import { openArchive, toCandles, watchArchive, type Archive } from '../../src/archive';
import { findPriceFiles } from '../../src/importing/files/priceFiles';
import { threadsFor } from '../../src/importing/threads';
import { newArchive } from '../archive/support';
import { csvOf, folderWith, scaled, walk } from './support';

// Each test starts several processes.
vi.setConfig({ testTimeout: 180_000 });

const HISTORY = walk(200);
const bytesOf = (text: string) => new TextEncoder().encode(text);

test('good files go in from folders, gzip, zips and UTF-16, and each bad one is named', async () => {
  const { dataDir, echoes, add, candles } = newArchive();
  const starter = await openArchive(dataDir);
  expect(starter.symbols.map(({ name }) => name)).toContain('Bitcoin');
  const next = new Promise<Archive>((resolve, reject) => watchArchive(dataDir, starter, resolve, reject));
  const files = {
    'AAPL.csv.gz': gzipSync(csvOf(HISTORY)),
    'crypto/STX.csv': Buffer.from(`\uFEFF${csvOf(HISTORY)}`, 'utf16le'),
    'months.zip': zipSync({
      'ETHUSDT-1d-2.csv': bytesOf(csvOf(HISTORY.slice(100))),
      'ETHUSDT-1d-1.csv': bytesOf(csvOf(HISTORY.slice(0, 100))),
    }),
    'symbols.csv': 'ticker,kind,name,rank\nSTX,crypto,=1+1,3\n',
    'BAD.csv': 'Date,Close\n2024-01-02,5\n2024-01-03,=A1\n',
    'BOMB.csv.gz': gzipSync(Buffer.alloc(20_000_000)),
    'escape.zip': zipSync({ '../../X.csv': bytesOf(csvOf(HISTORY)) }),
    'HUGE.csv': 'x',
  };
  const folder = folderWith(files);
  truncateSync(join(folder, 'HUGE.csv'), 600_000_000);
  const { exitCode, stderr } = await echoes('import', folder);
  expect(exitCode).toBe(1);
  expect(stderr).toContain("BAD.csv: line 3: the close “'=A1” is not a number");
  expect(stderr).toContain('BOMB.csv.gz: it unpacks to more than 16 MB');
  expect(stderr).toContain('HUGE.csv: it is more than 500 MB');
  expect(stderr).toContain('escape.zip: it cannot be read');

  const { symbols, generation } = await next;
  expect(symbols.map(({ id }) => id)).toEqual(['crypto:ETH', 'crypto:STX', 'stock:AAPL']);
  for (const { id } of symbols) expect(await candles(id)).toEqual(HISTORY);
  expect(JSON.parse((await echoes('candles', 'aapl', '--json')).stdout)).toEqual(HISTORY);
  expect((await echoes('list')).stdout).toMatch(/crypto:STX +1d +200 +2020-01-01 +2020-07-18 +'=1\+1/);

  await add({
    'months.zip': files['months.zip'],
    'AAPL.csv': (await echoes('candles', 'stock:AAPL')).stdout,
  });
  expect((await openArchive(dataDir)).generation).toBe(generation);
});

test('an update merges, another instrument needs --replace, and remove takes the symbol away', async () => {
  const { dataDir, echoes, add, candles } = newArchive();
  await add({ 'AAPL.csv': csvOf(HISTORY.slice(0, 150)) });
  const before = await openArchive(dataDir);
  expect((await add({ 'AAPL.csv': csvOf(scaled(HISTORY.slice(140), 0.5)) })).stdout).toContain('×0.5');
  const other = walk(200, { seed: 7 });
  expect((await add({ 'AAPL.csv': csvOf(other) })).stderr).toContain('another instrument');
  expect(await candles('stock:AAPL')).toEqual(scaled(HISTORY, 0.5));
  await add({ 'AAPL.csv': csvOf(other) }, '--replace');
  expect(await candles('stock:AAPL')).toEqual(other);
  expect(toCandles(await before.readSeries('stock:AAPL', '1d'))).toEqual(HISTORY.slice(0, 150));
  await echoes('remove', 'stock:AAPL');
  expect((await openArchive(dataDir)).starter).toBe(true);
});

test('a damaged file is named at start, and --replace mends it', async () => {
  const { dataDir, series, add, candles } = newArchive();
  await add({ 'AAPL.csv': csvOf(HISTORY) });
  const path = join(series, readdirSync(series)[0]);
  const bytes = readFileSync(path);
  bytes[2000] ^= 1;
  writeFileSync(path, bytes);
  await expect(startServer({ DATA_DIR: dataDir })).rejects.toThrow(`${path} (stock:AAPL 1d) is damaged`);
  await add({ 'AAPL.csv': csvOf(HISTORY) }, '--replace');
  expect(await candles('stock:AAPL')).toEqual(HISTORY);
});

test('a full disk or a kill leaves the archive whole, and two imports at once both go in', async () => {
  const { dataDir, series, add, candles } = newArchive();
  await add({ 'AAPL.csv': csvOf(HISTORY) });
  const long = csvOf(walk(2000));
  const folder = folderWith(Object.fromEntries(Array.from({ length: 40 }, (_, i) => [`T${i}.csv`, long])));
  const env = { ...process.env, DATA_DIR: dataDir };

  // A limit on file size fails a write part of the way, as a full disk does.
  const command = [process.execPath, ECHOES, 'import', folder];
  expect(spawnSync('sh', ['-c', 'ulimit -f 64 && exec "$@"', 'sh', ...command], { env }).status).toBe(1);
  expect((await openArchive(dataDir)).symbols).toHaveLength(1);
  expect(readdirSync(series)).toHaveLength(1);

  // Killed as its files move into place, just before the manifest does.
  const child = spawn(command[0], command.slice(1), { env });
  const watcher = watch(series, (_, name) => name.endsWith('.arrow') && child.kill('SIGKILL'));
  await once(child, 'exit');
  watcher.close();
  expect(await candles('stock:AAPL')).toEqual(HISTORY);

  await Promise.all([add({ 'IBM.csv': long }), add({ 'MSFT.csv': long })]);
  const { symbols } = await openArchive(dataDir);
  expect(symbols.map(({ ticker }) => ticker)).toEqual(expect.arrayContaining(['AAPL', 'IBM', 'MSFT']));
  expect(readdirSync(series)).not.toContain('staging');
});

test('large files get fewer threads, so that memory stays bounded', async () => {
  const folder = folderWith({ 'A.csv': 'x', 'B.csv.gz': 'x', 'C.csv': 'x', 'D.csv': 'x' });
  const threads = async () => threadsFor((await findPriceFiles([folder])).files, 3);
  expect(await threads()).toBe(3);
  truncateSync(join(folder, 'B.csv.gz'), 25_000_000);
  expect(await threads()).toBe(2);
  truncateSync(join(folder, 'A.csv'), 400_000_000);
  expect(await threads()).toBe(1);
});

test.skipIf(!existsSync('/dev/full'))(
  'output that a reader stops taking is no failure, and output that cannot be written is one line',
  () => {
    const candles = (redirection: string) =>
      spawnSync(
        'sh',
        ['-c', `{ "$@"; echo $? >&2; } ${redirection}`, 'sh', process.execPath, ECHOES, 'candles', 'NDX'],
        {
          env: { ...process.env, DATA_DIR: scratchFolder() },
          encoding: 'utf8',
        },
      ).stderr;
    expect(candles('| head -1')).toBe('0\n');
    expect(candles('>/dev/full')).toMatch(/^error: ENOSPC.*\n1\n$/);
  },
);
