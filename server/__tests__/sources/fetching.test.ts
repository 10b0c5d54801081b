import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { scratchFolder } from '../../../testing/product';
import { originOf, requestFor, withoutKeys } from '../../src/sources/address';
import { download } from '../../src/sources/download';
import { fetchPrices } from '../../src/sources/fetchPrices';
import { fillTemplate } from '../../src/sources/template';
import { newArchive } from '../archive/support';
import { at, csvOf, walk } from '../importing/support';
import { FAULTS, startSource } from './support';

vi.setConfig({ testTimeout: 180_000 });

const CSV = csvOf(walk(30));
const KEY = 'k3y/of+mine';
const requestOf = (location: string, ...headers: string[]) =>
  requestFor({ location, headers }, {}, () => KEY);

function fetchMany(origin: string, count: number) {
  const folder = scratchFolder();
  const downloads = Array.from({ length: count }, (_, i) => ({
    label: String(i),
    request: requestOf(`${origin}/${i}`),
    options: { ticker: 'BTC' },
    folder: join(folder, String(i)),
  }));
  return fetchPrices(downloads, { waiting() {}, step() {} });
}

test.each([
  ['{from}', '2024-03-05'],
  ['{from:unix}', '1709596800'],
  ['{from:ms}', '1709596800000'],
  ['{from:iso}', '2024-03-05T00%3A00%3A00Z'],
  ['{from:yyyyMMdd}', '20240305'],
  ['{from:DD.MM.YYYY}', '05.03.2024'],
  ['{ticker}/{ticker:lower}', 'M%26M/m%26m'],
])('%s is filled in as %s', (template, filled) => {
  expect(fillTemplate(template, { from: at('2024-03-05'), ticker: 'M&M' })).toBe(filled);
});

test.each([
  ['http://127.0.0.1/{env:K}/a.csv'],
  [`http://127.0.0.1/a?apikey=${encodeURIComponent(KEY)}`],
  [`http://me:${encodeURIComponent(KEY)}@127.0.0.1/a`],
  ['http://127.0.0.1/a', `Authorization: Bearer ${KEY}`],
])('the key of %s %s is never shown, whole or cut short', (location, ...headers) => {
  const text = `“${KEY.toUpperCase()}”, “${encodeURIComponent(KEY)}”, “${KEY.slice(0, 8)}…”`;
  expect(withoutKeys(text, requestOf(location, ...headers))).toBe('“***”, “***”, “***”');
  expect(originOf(location)).toBe('http://127.0.0.1/…');
});

test('a key in place of a file name does not become a ticker', () => {
  expect(requestOf('http://127.0.0.1/{env:K}.csv').fileName).toBe('download');
});

test('headers follow a redirect within the source, and no key follows one to another host', async () => {
  const other = await startSource((_, response) => response.end(CSV));
  const source = await startSource(({ pathname, search }, response) => {
    const location = { '/a': '/b', '/b': other.origin, '/telling': other.origin + search }[pathname];
    response.writeHead(302, { location }).end();
  });
  const path = join(scratchFolder(), 'prices');
  await download(
    requestOf(`${source.origin.replace('//', '//me:{env:K}@')}/a?key={env:K}`, 'X-Api-Key: {env:K}'),
    path,
  );
  expect(source.requests.map(({ headers }) => headers['x-api-key'])).toEqual([KEY, KEY]);
  await expect(download(requestOf(`${source.origin}/telling?key={env:K}`), path)).rejects.toThrow(
    'with your key',
  );
  expect(other.requests.map(({ headers }) => Object.keys(headers).sort())).toEqual([
    ['accept-encoding', 'connection', 'host', 'user-agent'],
  ]);
});

test.each([
  ['says nothing', () => {}, 'in time'],
  [
    'never ends',
    (response) =>
      response.on(
        'close',
        clearInterval.bind(
          null,
          setInterval(() => response.write('1'), 50),
        ),
      ),
    'in time',
  ],
  [
    'announces too much',
    (response) => response.writeHead(200, { 'content-length': 2e6 }).write('1'),
    'more than 1 MB',
  ],
  [
    'unpacks to too much',
    (response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(2e6))),
    'more than 1 MB',
  ],
  ['sends a part', (response) => response.writeHead(206).end(CSV), '206'],
  ['redirects in a circle', (response) => response.writeHead(302, { location: '/' }).end(), 'REDIRECTS'],
])('a source that %s leaves no file', async (_, answer, words) => {
  const { origin } = await startSource((_, response) => answer(response));
  const path = join(scratchFolder(), 'prices');
  const silenceMs = words === 'in time' ? 500 : 60_000;
  await expect(
    download(requestOf(origin), path, { silenceMs, totalMs: 2 * silenceMs, bytes: 1e6 }),
  ).rejects.toThrow(words);
  expect(existsSync(path)).toBe(false);
});

test('four go at a time, and Retry-After pauses them all', async () => {
  const source = await startSource((_, response) =>
    source.requests.length <= 4 ? FAULTS.busy(response, CSV) : response.end(CSV),
  );
  expect((await fetchMany(source.origin, 10)).inputs).toHaveLength(10);
  expect(source.requests).toHaveLength(14);
  expect(source.requests[4].at - source.requests[0].at).toBeGreaterThanOrEqual(1000);
});

test('a source that fails every time is no longer asked again for each ticker', async () => {
  const source = await startSource((_, response) => FAULTS.quota(response, CSV));
  expect((await fetchMany(source.origin, 60)).refused).toHaveLength(60);
  expect(source.requests.length).toBeLessThan(90);
});

test('import takes URLs, named as files are, and stores no bad answer', async () => {
  const files = {
    '/crypto/STX.csv.gz': gzipSync(CSV),
    '/all.zip': zipSync({
      'ETHUSDT.csv': Buffer.from(CSV),
      'symbols.csv': Buffer.from('ticker,kind,name,rank\nETH,crypto,Ether,1\n'),
    }),
    '/query': CSV,
  };
  const bad = ['signIn', 'quota', 'cut', 'cutUnannounced'];
  const source = await startSource(({ pathname }, response) =>
    pathname in files ? response.end(files[pathname]) : FAULTS[pathname.slice(1, -4)](response, CSV),
  );
  const { echoes, ids } = newArchive();
  const paths = [...Object.keys(files), ...bad.map((name) => `/${name}.csv`)];
  const { exitCode, stderr } = await echoes(
    'import',
    ...paths.map((path) => `${source.origin}${path}?token=hush-hush`),
  );
  expect([exitCode, await ids()]).toEqual([1, ['crypto:ETH', 'crypto:STX']]);
  expect(stderr).toMatch(/Refused 127.*download: .*--ticker/);
  for (const name of bad) expect(stderr).toContain(`/${name}.csv: `);
  expect(stderr).not.toContain('hush');
});
