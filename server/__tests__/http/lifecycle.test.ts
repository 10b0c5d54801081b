import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { get as httpsGet } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import type { CandlesResponse, MatchResponse } from '@echoes/core';
import { generate } from 'selfsigned';
import { describe, expect, it, onTestFinished } from 'vitest';
import { apiOf, newestWindow } from '../../../testing/api';
import { runEchoes, scratchFolder, startServer } from '../../../testing/product';
import { seriesFolder } from '../../src/archive/manifest';
import { eventually, freshSettings, importDays, windowEnding } from '../alerts/support';

async function serve(env = {}) {
  const server = await startServer({ SEARCH_THREADS: '1', RATE_LIMIT: '0', ...env });
  onTestFinished(() => server.stop());
  return { server, call: apiOf(server.url) };
}

function scratchFile(name, content) {
  const path = join(scratchFolder(), name);
  writeFileSync(path, content);
  return path;
}

async function expectRefusedStart(env, words) {
  const result = await runEchoes([], { DATA_DIR: scratchFolder(), PORT: '0', SEARCH_THREADS: '1', ...env });
  expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringMatching(/^error: [^\n]+\n$/) });
  expect(result.stderr).toMatch(words);
}

describe('a start that cannot work is refused in one line', () => {
  it('for a bad setting', () => expectRefusedStart({ PORT: 'eighty' }, /PORT must be/));

  // The refusal comes before any socket is opened.
  it('for plain HTTP beyond loopback', () =>
    expectRefusedStart({ HOST: '0.0.0.0' }, /TLS_CERT.*TRUST_PROXY/));

  it('for a certificate that is missing or is none', async () => {
    const TLS_KEY = scratchFile('key.pem', 'not a key');
    await expectRefusedStart({ TLS_CERT: `${TLS_KEY}.gone`, TLS_KEY }, /TLS_CERT.*key\.pem\.gone/);
    await expectRefusedStart({ TLS_CERT: TLS_KEY, TLS_KEY }, /TLS_CERT/);
  });

  it('for a taken port', async () => {
    const { port } = new URL((await serve()).server.url);
    await expectRefusedStart({ PORT: port }, new RegExp(`port ${port}.*taken`));
  });
});

it('serves HTTPS alone when given a certificate', async () => {
  const extensions = [{ name: 'subjectAltName' as const, altNames: [{ type: 7 as const, ip: '127.0.0.1' }] }];
  const pems = await generate([{ name: 'commonName', value: 'test' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions,
  });
  const { server } = await serve({
    TLS_CERT: scratchFile('cert.pem', pems.cert),
    TLS_KEY: scratchFile('key.pem', pems.private),
  });
  const [response] = await once(httpsGet(`${server.url}/health`, { ca: pems.cert }), 'response');
  expect(await json(response)).toMatchObject({ status: 'ok' });
  expect(response.headers['strict-transport-security']).toMatch(/^max-age=/);
  await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow();
});

it('finishes a request under way on SIGTERM, takes no new connection, and exits with 0', async () => {
  const { server, call } = await serve();
  const window = await newestWindow(call, 'stock:SPX');
  const headers = {
    'x-install-id': randomUUID(),
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const request = httpRequest(`${server.url}/match`, { method: 'POST', headers });
  await once(request, 'continue');

  const exited = once(server.process, 'exit');
  server.process.kill('SIGTERM');
  await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
  const [response] = await once(request.end(JSON.stringify(window)), 'response');
  expect(((await json(response)) as MatchResponse).matches).not.toEqual([]);
  expect(await exited).toEqual([0, null]);
});

it('replaces a search thread when it dies', async () => {
  const preload = scratchFile(
    'crash.mjs',
    `const running = new Set();
     process.on('worker', (worker) => running.add(worker.on('exit', () => running.delete(worker))));
     process.on('SIGUSR2', async () => {
       const ended = await Promise.all([...running].map((worker) => worker.terminate()));
       console.log('ended', ended.length, 'threads');
     });`,
  );
  const { server, call } = await serve({ NODE_OPTIONS: `--import ${pathToFileURL(preload)}` });
  const window = await newestWindow(call, 'stock:SPX');
  const { matches } = (await call<MatchResponse>('POST', '/match', window)).body;
  for (const round of [1, 2]) {
    server.process.kill('SIGUSR2');
    await eventually(() => expect(server.output().match(/ended 1 threads/g)).toHaveLength(round));
    expect(await call('POST', '/match', window)).toMatchObject({ status: 200, body: { matches } });
  }
});

describe('a running server', () => {
  it('moves to each import without failing a request, and never moves back', async () => {
    const settings = await freshSettings();
    await importDays(settings, 399);
    const { call } = await serve(settings);
    const clients = Array.from({ length: 3 }, async () => {
      const counts = [400];
      while (counts.at(-1) < 600) {
        const search = await call<MatchResponse>('POST', '/match', windowEnding(300));
        const page = await call<CandlesResponse>('GET', '/candles?symbolId=crypto:RISE&timeframe=1d&limit=1');
        expect([search.status, page.status]).toEqual([200, 200]);
        expect(page.body.symbol.coverage['1d'].count).toBe(page.body.firstIndex + 1);
        counts.push(search.body.searched.candles, page.body.firstIndex + 1);
      }
      expect(counts).toEqual(counts.toSorted());
    });
    await Promise.all([...clients, importDays(settings, 499).then(() => importDays(settings, 599))]);
  });

  it('leaves the starter archive at the first import, and keeps its prices when the next are damaged', async () => {
    const settings = await freshSettings();
    const { server, call } = await serve(settings);
    await importDays(settings, 399);
    const onlyRise = { starter: false, symbols: [{ id: 'crypto:RISE' }] };
    await eventually(async () => expect((await call('GET', '/symbols')).body).toMatchObject(onlyRise));

    // The server is held still, so that it meets the new file only once that is damaged.
    const folder = seriesFolder(settings.DATA_DIR);
    const before = readdirSync(folder);
    server.process.kill('SIGSTOP');
    try {
      await importDays(settings, 399, 'LATE');
      writeFileSync(
        join(
          folder,
          readdirSync(folder).find((file) => !before.includes(file)),
        ),
        'damaged',
      );
    } finally {
      server.process.kill('SIGCONT');
    }
    await eventually(() => expect(server.output()).toMatch(/earlier prices stay.*crypto:LATE/));
    expect((await call('GET', '/symbols')).body).toMatchObject(onlyRise);
    expect((await call('POST', '/match', windowEnding(300))).status).toBe(200);
    await expectRefusedStart(settings, /crypto:LATE.*damaged/);
  });
});
