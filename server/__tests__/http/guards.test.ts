// The app in this process, over an engine that the tests control.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { NDJSON_TYPE, presetPoints, Refusal } from '@echoes/core';
import type { InjectOptions } from 'light-my-request';
import { pino } from 'pino';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { scratchFolder } from '../../../testing/product';
import { Alerts } from '../../src/alerts';
import { openArchive } from '../../src/archive';
import { buildApp } from '../../src/http/app';
import { CANDLES_PER_CHUNK } from '../../src/http/timeSlices';
import { Market } from '../../src/market/market';
import { readSettings } from '../../src/settings';

const archive = await openArchive(scratchFolder());
const SHAPE = {
  method: 'POST',
  url: '/shape',
  body: { points: presetPoints('vRecovery'), mode: 'today' },
} as const;

async function serve({ env = {}, webRoot = undefined } = {}) {
  const engine = { threads: 1, match: vi.fn(), trial: vi.fn(), searchAsJson: vi.fn(), close: vi.fn() };
  const market = new Market({ archive, engine });
  const settings = readSettings({ DATA_DIR: scratchFolder(), ...env });
  const logged = [];
  const log = pino({ level: 'trace' }, { write: (line) => logged.push(line) });
  const alerts = new Alerts(settings, market, vi.fn());
  const app = await buildApp({ ...settings, market, alerts, log, webRoot });
  onTestFinished(() => app.close());
  const send = (options: InjectOptions = {}, installId: string = randomUUID()) =>
    app.inject({
      url: '/symbols?q=-',
      ...options,
      headers: { 'x-install-id': installId, ...options.headers },
    });
  /** The distinct statuses of `count` requests, in order of first appearance. */
  const statuses = async (count, make) => {
    const seen = new Set();
    for (let i = 0; i < count; i++) seen.add((await make(i)).statusCode);
    return [...seen];
  };
  return { app, market, engine, logged, send, statuses };
}

afterEach(() => vi.useRealTimers());

describe('the installId', () => {
  it('is needed by every documented call but /health', async () => {
    const { app } = await serve();
    const { paths } = (await app.inject('/openapi.json')).json();
    for (const [path, calls] of Object.entries(paths)) {
      for (const method of Object.keys(calls)) {
        for (const headers of [{}, { 'x-install-id': 'me' }]) {
          const answer = await app.inject({
            method: method as 'get',
            url: path.replace('{id}', randomUUID()),
            headers,
          });
          expect([path, answer.statusCode]).toEqual([path, path === '/health' ? 200 : 400]);
          if (path !== '/health') expect(answer.json().error.message).toContain('X-Install-Id');
        }
      }
    }
  });

  it('stays out of the log of a failure, whose cause stays out of the answer', async () => {
    const { engine, logged, send } = await serve();
    const installId = randomUUID();
    engine.searchAsJson.mockRejectedValue(new Error('out of memory'));
    const answer = await send(SHAPE, installId);
    await send({ url: `/nowhere/${installId}` }, installId);
    expect([answer.statusCode, answer.json().error.code]).toEqual([500, 'internal']);
    expect(answer.body).not.toContain('out of memory');
    expect(logged).toEqual([expect.stringMatching(/out of memory.*POST \/shape/)]);
    expect(logged[0]).not.toContain(installId);
  });
});

describe('rate limits', () => {
  it('hold one device for the rest of its minute, in any letter case, and no other', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const { send, statuses } = await serve({ env: { RATE_LIMIT: '3' } });
    const device = 'abcdef00-0000-4000-8000-000000000000';
    expect(await statuses(3, () => send({}, device))).toEqual([200]);
    vi.advanceTimersByTime(20_000);
    const refused = await send({}, device.toUpperCase());
    expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '40']);
    expect(refused.json().error.code).toBe('rate_limited');
    expect(await statuses(100, () => send({}, device))).toEqual([429]);
    expect((await send()).statusCode).toBe(200);
    expect((await send({ url: '/health' }, device)).statusCode).toBe(200);
    vi.advanceTimersByTime(40_000);
    expect((await send({}, device)).statusCode).toBe(200);
  });

  it('hold an address that keeps changing its installId, and believe only a trusted proxy about it', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const from = (i) => ({ headers: { 'x-forwarded-for': `192.0.2.${i}` } });
    const direct = await serve({ env: { RATE_LIMIT: '1' } });
    expect(await direct.statuses(20, (i) => direct.send(from(i)))).toEqual([200]);
    expect((await direct.send(from(20))).json().error.message).toContain('this address');

    const proxied = await serve({ env: { RATE_LIMIT: '1', TRUST_PROXY: 'true' } });
    expect(await proxied.statuses(30, (i) => proxied.send(from(i)))).toEqual([200]);
    const prefixed = (i) => ({ headers: { 'x-forwarded-for': `192.0.2.${i}, 198.51.100.1` } });
    expect(await proxied.statuses(21, (i) => proxied.send(prefixed(i)))).toEqual([200, 429]);
  });

  it('allow by default a minute of live echoes and paging at 15 requests a second', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const { send, statuses } = await serve();
    const device = randomUUID();
    expect(await statuses(15 * 60, () => send({}, device))).toEqual([200]);
  });

  it('allow by default 64 devices behind one address a request a second each', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const { send, statuses } = await serve();
    const devices = Array.from({ length: 64 }, () => randomUUID());
    expect(await statuses(64 * 60, (i) => send({}, devices[i % 64]))).toEqual([200]);
  });

  it('are off at 0', async () => {
    const { send, statuses } = await serve({ env: { RATE_LIMIT: '0' } });
    expect(await statuses(3, () => send())).toEqual([200]);
  });
});

describe('a burst of shapes', () => {
  it('gets 503 with Retry-After for its excess, while another device takes the next turn', async () => {
    const { engine, market, send } = await serve();
    let open;
    engine.searchAsJson.mockReturnValue(new Promise((resolve) => (open = resolve)));
    const device = randomUUID();
    const burst = Array.from({ length: 60 }, () =>
      send({ ...SHAPE, body: { ...SHAPE.body, mode: 'history' } }, device),
    );
    expect(await Promise.race(burst)).toMatchObject({ statusCode: 503, headers: { 'retry-after': '1' } });
    const queued = vi.spyOn(market, 'matchAsJson');
    const other = send({ method: 'POST', url: '/match', body: { symbolId: 'stock:SPX' } });
    await vi.waitUntil(() => queued.mock.calls.length, 30_000);
    open('{}');
    expect((await other).statusCode).toBe(200);
    expect(engine.searchAsJson.mock.calls.findIndex(([name]) => name === 'match')).toBe(1);
    await Promise.all(burst);
  });
});

describe('a record with progress', () => {
  const RECORD = {
    method: 'POST',
    url: '/record',
    body: { symbolId: 'stock:SPX' },
    headers: { accept: NDJSON_TYPE },
  } as const;

  it('sends it uncompressed as it goes, and stops when its client hangs up, which is no failure', async () => {
    const { app, market, engine, logged } = await serve();
    const record = vi.spyOn(market, 'record');
    let finish;
    engine.trial.mockResolvedValueOnce({}).mockReturnValue(new Promise((resolve) => (finish = resolve)));
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const headers = {
      ...RECORD.headers,
      'x-install-id': randomUUID(),
      'content-type': 'application/json',
      'accept-encoding': 'gzip',
      'x-forwarded-for': '192.0.2.1',
    };
    const client = httpRequest(`${url}/record`, { method: 'POST', headers }).on('error', vi.fn());
    const [response] = await once(client.end(JSON.stringify(RECORD.body)), 'response');
    expect(`${await once(response, 'data')}`).toBe('{"done":1,"total":200}\n');
    client.destroy();
    await once(record.mock.calls[0][1].signal, 'abort');
    finish({});
    await expect(record.mock.results[0].value).rejects.toThrow('had left');
    expect([engine.trial.mock.calls.length, logged]).toEqual([2, []]);
  });

  it('keeps the status of a refusal, and ends on the error of a later failure', async () => {
    const { engine, send } = await serve();
    engine.trial.mockResolvedValueOnce({}).mockRejectedValue(new Error('crash'));
    const lines = (await send(RECORD)).body.trim().split('\n');
    expect(JSON.parse(lines.at(-1)).error.code).toBe('internal');
    engine.trial.mockRejectedValue(new Refusal('pegged_symbol', 'It is pegged.'));
    expect((await send(RECORD)).statusCode).toBe(422);
  });
});

it('frees a device’s slots when it hangs up on long answers', async () => {
  const { app } = await serve();
  const url = `${await app.listen({ host: '127.0.0.1', port: 0 })}/candles?symbolId=stock:SPX&timeframe=1d`;
  const headers = { 'x-install-id': randomUUID(), 'x-forwarded-for': '192.0.2.1' };
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  for (const encoding of ['gzip', 'gzip', 'identity', 'identity', 'gzip']) {
    const client = httpRequest(url, { headers: { ...headers, 'accept-encoding': encoding } }).on(
      'error',
      vi.fn(),
    );
    const [response] = await once(client.end(), 'response');
    expect(response.statusCode).toBe(200);
    client.destroy();
  }
});

describe('a body', () => {
  it.each([
    ['application/json', '{"points":', /JSON/],
    ['application/json', '{"__proto__":{"mode":"today"}}', /JSON/],
    ['application/x-www-form-urlencoded', 'mode=today', /application\/json/],
    ['text/plain', JSON.stringify(SHAPE.body), /application\/json/],
  ])('of %s that reads %s gets a 400', async (type, body, words) => {
    const { send } = await serve();
    const answer = await send({ ...SHAPE, body, headers: { 'content-type': type } });
    expect([answer.statusCode, answer.json().error.message]).toEqual([400, expect.stringMatching(words)]);
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'may be absent where none is needed, though the client names %s',
    async (type) => {
      const { send } = await serve();
      const headers = { 'content-type': type };
      expect((await send({ method: 'POST', url: '/deletion', headers })).statusCode).toBe(200);
      expect((await send({ method: 'DELETE', url: `/alerts/${randomUUID()}`, headers })).statusCode).toBe(
        204,
      );
    },
  );
});

describe('an answer', () => {
  it('is compressed unless it stays on this machine, and kept by no cache', async () => {
    const { send } = await serve();
    const url = '/candles?symbolId=stock:SPX&timeframe=1d';
    const headers = { 'accept-encoding': 'gzip' };
    const local = await send({ url, headers });
    const remote = await send({ url, headers, remoteAddress: '192.0.2.1' });
    const proxied = await send({ url, headers: { ...headers, 'x-forwarded-for': '192.0.2.1' } });
    for (const { rawPayload } of [remote, proxied])
      expect(gunzipSync(rawPayload).toString()).toBe(local.body);
    expect(local.json().candles.length).toBeGreaterThan(CANDLES_PER_CHUNK);
    expect(local.headers['cache-control']).toBe('no-store');
  });

  it('lets a page on another origin put, delete and read Retry-After', async () => {
    const { app, send } = await serve();
    const origin = 'http://localhost:8081';
    const asks = { 'access-control-request-method': 'PUT', 'access-control-request-headers': 'x-install-id' };
    const preflight = await app.inject({ method: 'OPTIONS', url: '/alerts/1', headers: { origin, ...asks } });
    expect(preflight.headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': expect.stringContaining('PUT, DELETE'),
      'access-control-allow-headers': 'x-install-id',
    });
    expect((await send({ headers: { origin } })).headers['access-control-expose-headers']).toBe(
      'Retry-After',
    );
  });
});

describe('the web build', () => {
  const webRoot = join(scratchFolder(), '.hidden', 'web');
  const script = `index-${'0a'.repeat(16)}.js`;
  mkdirSync(webRoot, { recursive: true });
  const files = {
    'index.html': 'page',
    [script]: 'code',
    [`${script}.gz`]: gzipSync('code'),
    '.inputs': 'stamp',
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webRoot, name), content);

  it.each(['/', '/app', '/app/', '/app/frame/stock:BRK.B?length=40'])('has its page at %s', async (url) => {
    const { body, headers } = await (await serve({ webRoot })).app.inject(url);
    expect(body).toBe('page');
    expect(headers).toMatchObject({
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringMatching(/^default-src 'self';[^*/]+$/),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
  });

  it.each(['/apple', '/symbol', '/missing.js', '/.inputs'])('leaves %s a JSON 404', async (url) => {
    const answer = await (await serve({ webRoot })).app.inject(url);
    expect([answer.statusCode, answer.json().error.code]).toEqual([404, 'not_found']);
  });

  it('sends a hashed file compressed, to be kept for good', async () => {
    const { app } = await serve({ webRoot });
    const answer = await app.inject({ url: `/${script}`, headers: { 'accept-encoding': 'gzip, br' } });
    expect(gunzipSync(answer.rawPayload).toString()).toBe('code');
    expect(answer.headers).toMatchObject({
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
      vary: expect.stringMatching(/accept-encoding/i),
    });
    expect((await app.inject(`/${script}`)).body).toBe('code');
  });
});
