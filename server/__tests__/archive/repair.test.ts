// The embedded database, which also lies in DATA_DIR, is damaged in the tests of alerts.
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { seededRandom } from '../../../testing/random';
import { openArchive } from '../../src/archive';
import { readManifest, type Manifest } from '../../src/archive/manifest';
import { csvOf, folderWith, walk } from '../importing/support';
import { newArchive } from './support';

vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });

const [BTC, ETH, SOL] = [1, 2, 3].map((seed) => walk(120, { seed }));
const original = newArchive();
let first: Manifest, second: Manifest;

// Two generations: the second added ten candles to BTC, from a source.
beforeAll(async () => {
  await original.add({
    'BTC.csv': csvOf(BTC.slice(0, 110)),
    'ETH.csv': csvOf(ETH),
    'symbols.csv': 'ticker,kind,name,rank\nETH,crypto,My Ether,1\n',
  });
  first = await readManifest(original.dataDir);
  await original.echoes('source', 'add', 'mine', folderWith({ 'BTC.csv': csvOf(BTC.slice(100)) }));
  await original.echoes('update');
  second = await readManifest(original.dataDir);
});

function copyOf(dataDir = original.dataDir) {
  const archive = newArchive();
  cpSync(dataDir, archive.dataDir, { recursive: true });
  return { ...archive, path: (file: string) => join(archive.dataDir, file) };
}

const seriesFile = ({ series }: Manifest, id: string) => `archive/series/${series[id]['1d'].file}`;
const random = seededRandom(16);
const HARMS = {
  removed: (path: string) => rmSync(path),
  'cut short': (path: string, bytes: Buffer, at: number) => writeFileSync(path, bytes.subarray(0, at)),
  altered: (path: string, bytes: Buffer, at: number) => writeFileSync(path, bytes.with(at, bytes[at] ^ 1)),
};

describe.each([
  { kind: 'the manifest', file: () => 'archive/manifest.json', wayBack: /echoes repair/ },
  { kind: 'its copy', file: () => `archive/generations/${second.generation}.json` },
  {
    kind: 'the earlier manifest',
    file: () => `archive/generations/${first.generation}.json`,
    command: 'undo',
    wayBack: /Restore a backup/,
  },
  { kind: 'a series', file: () => seriesFile(second, 'crypto:BTC'), wayBack: /crypto:BTC.*echoes repair/ },
  {
    kind: 'its earlier file',
    file: () => seriesFile(first, 'crypto:BTC'),
    command: 'undo',
    wayBack: /Restore a backup/,
  },
  {
    kind: 'a source',
    file: () => 'sources/mine/source.json',
    wayBack: /echoes source remove mine/,
    harms: ['removed', 'cut short'],
  },
  { kind: 'its state', file: () => 'sources/mine/state.json' },
])('with $kind', ({ file, wayBack, command = 'update', harms = Object.keys(HARMS) }) => {
  test.each(harms.map((harm) => [harm, random()]))('%s, no command loses a price', async (harm, place) => {
    const { dataDir, series, path, echoes, add, candles } = copyOf();
    const bytes = readFileSync(path(file()));
    HARMS[harm](path(file()), bytes, Math.floor(place * bytes.length));
    const files = readdirSync(series);

    const { exitCode, stderr } = await echoes(command);
    expect([exitCode, stderr]).toEqual(wayBack ? [1, expect.stringMatching(wayBack)] : [0, '']);
    await add({ 'SOL.csv': csvOf(SOL), 'BAD.csv': 'x' });
    expect((await echoes('repair')).exitCode).toBe(0);
    expect(readdirSync(series)).toEqual(
      expect.arrayContaining(files.filter((name) => !(name in second.retired))),
    );

    await add({ 'BTC.csv': csvOf(BTC.slice(100)) });
    expect([await candles('crypto:BTC'), await candles('crypto:ETH')]).toEqual([BTC, ETH]);
    expect((await openArchive(dataDir)).symbols[1].name).toBe('My Ether');
  });
});

test('a manifest that still parses, but says something else, is damaged', async () => {
  const { path, echoes, ids } = copyOf();
  const manifest = path('archive/manifest.json');
  writeFileSync(manifest, readFileSync(manifest, 'utf8').replace('crypto:BTC', 'crypto:BTB'));
  expect((await echoes('remove', 'ETH')).stderr).toContain('manifest.json is damaged');
  await echoes('repair');
  expect(await ids()).toEqual(['crypto:BTC', 'crypto:ETH']);
});

test('undo still works after a repair, and a whole archive needs none', async () => {
  const { dataDir, path, echoes, candles } = copyOf();
  expect((await echoes('repair')).stdout).toBe('Nothing to repair: 2 series checked and whole.\n');
  expect(await readManifest(dataDir)).toEqual(second);
  rmSync(path('archive/manifest.json'));
  await echoes('repair');
  await echoes('undo');
  expect(await candles('crypto:BTC')).toEqual(BTC.slice(0, 110));
});

test('the series files alone are enough', async () => {
  const { path, echoes, candles } = copyOf();
  for (const file of ['archive/manifest.json', 'archive/generations'])
    rmSync(path(file), { recursive: true });
  await echoes('repair');
  expect([await candles('crypto:BTC'), await candles('crypto:ETH')]).toEqual([BTC, ETH]);
});

test('a series with no whole file is named as lost, and returns with its file', async () => {
  const { path, echoes, ids, candles } = copyOf();
  const file = seriesFile(second, 'crypto:ETH');
  rmSync(path(file));
  expect((await echoes('repair')).stdout).toMatch(/Lost\. Import them again.*\n +crypto:ETH 1d/);
  expect(await ids()).toEqual(['crypto:BTC']);
  cpSync(join(original.dataDir, file), path(file));
  await echoes('repair');
  expect(await candles('crypto:ETH')).toEqual(ETH);
});

test('an older manifest from a backup costs no series that came after it', async () => {
  const { path, echoes, add, candles } = copyOf();
  await add({ 'SOL.csv': csvOf(SOL) });
  cpSync(join(original.dataDir, 'archive/manifest.json'), path('archive/manifest.json'));
  await add({ 'ADA.csv': csvOf(SOL) });
  await echoes('repair');
  expect(await candles('crypto:SOL')).toEqual(SOL);
});

describe('an archive of 0.2.0 that loses its manifest', () => {
  const released = join(import.meta.dirname, '../released/0.2.0');

  test('comes back whole if it has been served since', async () => {
    const { dataDir, path, echoes, serve } = copyOf(released);
    const server = await serve();
    const copy = path(`archive/generations/${(await readManifest(dataDir)).generation}.json`);
    await vi.waitUntil(() => existsSync(copy), 30_000);
    await server.stop();
    rmSync(path('archive/manifest.json'));
    await echoes('repair');
    expect((await openArchive(dataDir)).symbols).toEqual((await openArchive(released)).symbols);
  });

  test('otherwise gives its prices as CSV, since its files do not name their symbols', async () => {
    const { series, path, echoes, add } = copyOf(released);
    const [files, { stdout: hours }] = [
      readdirSync(series),
      await echoes('candles', 'HOUR', '--timeframe', '1h'),
    ];
    rmSync(path('archive/manifest.json'));
    expect((await echoes('repair')).stdout).toMatch(/Wrote 4 files of unknown symbols.*--ticker/);
    const written = readdirSync(path('archive/unnamed')).map((name) =>
      readFileSync(path(`archive/unnamed/${name}`), 'utf8'),
    );
    expect(written).toContain(hours);
    await add({ 'SOL.csv': csvOf(SOL) });
    expect(readdirSync(series)).toEqual(expect.arrayContaining(files));
  });
});
