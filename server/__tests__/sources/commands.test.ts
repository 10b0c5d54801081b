import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DAY_MS, HOUR_MS } from '@echoes/core';
import { expect, test, vi } from 'vitest';
import { ECHOES } from '../../../testing/product';
import { EMPTY_MANIFEST } from '../../src/archive/manifest';
import { targetsOf } from '../../src/sources/plan';
import { eventually } from '../alerts/support';
import { newArchive } from '../archive/support';
import { at, csvOf, walk } from '../importing/support';
import { movableClock, startSource } from './support';

vi.setConfig({ testTimeout: 180_000 });

const HISTORY = walk(100);
const COINS = ['BTC', 'ETH', 'SOL', 'ADA', 'XRP', 'DOGE', 'BNB', 'TRX'];

/** An archive with one source. `fault` answers in the source's place by returning something. */
async function withSource(
  tickers: string[],
  fault?: (ticker: string, response) => unknown,
  env = {},
  ...flags: string[]
) {
  const source = await startSource(
    ({ pathname, searchParams }, response) =>
      fault?.(pathname.slice(1), response) ||
      response.end(csvOf(HISTORY.filter(({ t }) => t >= at(searchParams.get('from'))))),
  );
  const archive = newArchive({ MY_KEY: 'hush-hush', ...env });
  const location = `${source.origin}/{ticker}?from={from}&key={env:MY_KEY}`;
  await archive.echoes('source', 'add', 'mine', location, '--tickers', tickers.join(), ...flags);
  /** The requests since it was last called. */
  const asked = () =>
    source.requests
      .splice(0)
      .map(({ url }) => `${url.pathname.slice(1)} ${url.searchParams.get('from')}`)
      .sort();
  return { ...archive, asked };
}

test.each([
  [['../up', '.'], 'name is up to 40'],
  [['a', 'ftp://127.0.0.1/prices'], 'no folder or file'],
  [['a', 'http://127.0.0.1/{ticker}'], 'with --tickers'],
  [['a', 'http://127.0.0.1/a.csv', '--tickers', 'A'], 'needs {ticker}'],
  [['a', 'http://127.0.0.1/?from={from:soon}'], 'no date form'],
  [['a', 'http://127.0.0.1/', '--header', 'hush-hush'], '--header must read like'],
])('source add %j is refused', async (args, words) => {
  const { exitCode, stderr } = await newArchive().echoes('source', 'add', ...args);
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining(words)]);
});

test('of a stock and a coin with one ticker, an address gives both only if it tells them apart', () => {
  const stx = (location: string, options = {}) =>
    targetsOf(
      { location, tickers: 'catalogue', options },
      { ...EMPTY_MANIFEST, listings: { 'crypto:STX': { name: 'Stacks', rank: null } } },
    )
      .map(({ label }) => label)
      .filter((label) => /:(STX|KO)$/.test(label))
      .sort();
  expect(stx('/{kind}/{ticker}')).toEqual(['crypto:STX', 'stock:KO', 'stock:STX']);
  expect(stx('/{ticker}')).toEqual(['stock:KO', 'stock:STX']);
  expect(stx('/{ticker}', { kind: 'crypto' })).toEqual(['crypto:STX']);
});

test('later runs reach back a month, but take all history again where the archive has lost it', async () => {
  const { echoes, add, asked, candles } = await withSource(['BTC', 'ETH']);
  expect(asked()).toEqual([]);
  await echoes('update');
  expect(asked()).toEqual(['BTC 2009-01-01', 'ETH 2009-01-01']);
  await add({ 'ETH.csv': csvOf(HISTORY.slice(90)) }, '--replace');
  await echoes('update', 'mine');
  expect(asked()).toEqual(['BTC 2020-03-10', 'ETH 2009-01-01']);

  await echoes('source', 'remove', 'mine');
  expect((await echoes('source', 'list')).stdout).toContain('There are no sources');
  expect(await candles('crypto:ETH')).toEqual(HISTORY);
});

test('a killed run resumes with what it had not fetched', async () => {
  let stalled = 0;
  const { env, echoes, asked, ids } = await withSource(
    COINS,
    (ticker) => COINS.indexOf(ticker) >= 3 && stalled < 4 && ++stalled,
  );
  const child = spawn(process.execPath, [ECHOES, 'update'], { env: { ...process.env, ...env } });
  await eventually(() => expect(stalled).toBe(4));
  child.kill('SIGKILL');
  await once(child, 'exit');
  asked();
  await echoes('update');
  expect(asked()).toEqual(
    COINS.slice(3)
      .sort()
      .map((ticker) => `${ticker} 2009-01-01`),
  );
  expect(await ids()).toHaveLength(COINS.length);
});

test('of two servers one runs a source, tries only its failures again, and shows its key nowhere', async () => {
  const clock = movableClock(at('2024-01-01T01:00'));
  let failing = true;
  const fault = (ticker, response) =>
    ticker === 'ETH' && failing && response.end('Date,Close\n2020-01-01,1\n2020-01-02,hush-hush\n');
  const { echoes, serve, asked, ids } = await withSource(['BTC', 'ETH'], fault, clock.env);
  const servers = await Promise.all([serve(), serve()]);
  const logs = () => servers.map((server) => server.output()).join();
  await eventually(() => expect(logs()).toMatch(/Imported 1 symbol.*Refused crypto:ETH.*\*\*\*/));
  expect(asked().filter((request) => request.startsWith('BTC'))).toHaveLength(1);
  const { stdout } = await echoes('source', 'list');
  expect(stdout).toMatch(/Refused crypto:ETH.*\n +Next run: 2024-01-01T01:1/);

  failing = false;
  clock.advance(HOUR_MS / 2);
  await eventually(async () => expect(await ids()).toEqual(['crypto:BTC', 'crypto:ETH']));
  expect(asked()).toEqual(['ETH 2009-01-01']);
  expect(logs() + stdout + JSON.stringify(await servers[0].call('GET', '/archive'))).not.toContain('hush');
});

test('a long Retry-After ends the run, and the next one begins with those left out', async () => {
  let quota = 4;
  const fault = (_, response) =>
    quota-- <= 0 && response.writeHead(429, { 'retry-after': DAY_MS / 4000 }).end();
  const { echoes, ids } = await withSource(
    COINS,
    fault,
    movableClock(at('2024-01-01T01:10')).env,
    '--every',
    '1h',
  );
  expect((await echoes('update')).stderr).toContain('429 (Too Many Requests)');
  expect(await ids()).toHaveLength(4);
  expect((await echoes('source', 'list')).stdout).toContain('Next run: 2024-01-01T07:1');
  quota = 7;
  await echoes('update');
  expect(await ids()).toHaveLength(COINS.length);
});

test('a key that is not in the environment is named, and nothing is fetched', async () => {
  const { echoes, asked } = await withSource(['BTC'], undefined, { MY_KEY: '' });
  expect(await echoes('update')).toMatchObject({
    exitCode: 1,
    stderr: 'error: The environment variable MY_KEY is not set.\n',
  });
  expect((await echoes('source', 'list')).stdout).toContain('Failed: The environment variable MY_KEY');
  expect(asked()).toEqual([]);
});
