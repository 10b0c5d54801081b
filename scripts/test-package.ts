// Installs the package into empty folders, from its tarball and from this repository's last commit, and uses it.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import type { AlertsResponse, EventsResponse, MatchResponse, SymbolsResponse } from '@echoes/core';
import { globSync } from 'tinyglobby';
import { apiOf, newestWindow, type ApiCall } from '../testing/api';
import { scratchFolder, startServer } from '../testing/product';

function run(folder: string, command: string, args: string[], env: NodeJS.ProcessEnv = {}): string {
  return execFileSync(command, args, {
    cwd: folder,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

const SOURCES: Record<string, () => string> = {
  tarball: () => {
    const folder = scratchFolder();
    run('.', 'npm', ['pack', '--silent', '--pack-destination', folder]);
    return join(folder, readdirSync(folder)[0]);
  },
  git: () => `git+${pathToFileURL('.').href}`,
};

function install(source: string, folder: string): void {
  writeFileSync(join(folder, 'package.json'), '{}');
  const args = ['install', '--no-audit', '--no-fund', '--engine-strict', source];
  const { status, stderr } = spawnSync('npm', args, { cwd: folder, encoding: 'utf8' });
  assert.equal(status, 0, stderr);
  process.stderr.write(stderr);
}

async function checkPage(url: string): Promise<void> {
  const page = await (await fetch(`${url}/app/market`)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  assert.ok(script, 'The page names no script.');
  const code = await (await fetch(url + script)).text();
  const files = [...code.matchAll(/"(\/assets\/[^"]+\.\w+)"/g)].map(([, path]) => path);
  assert.ok(files.length > 0, 'The script names no font or image.');
  for (const path of files) assert.equal((await fetch(url + path, { method: 'HEAD' })).status, 200, path);
}

async function findEchoes(call: ApiCall): Promise<MatchResponse> {
  const [{ id }] = (await call<SymbolsResponse>('GET', '/symbols?q=bitcoin')).body.symbols;
  const { body } = await call<MatchResponse>('POST', '/match', await newestWindow(call, id));
  assert.ok(body.matches.length > 0, 'No echoes were found.');
  return body;
}

/** An outcome alert whose horizon has passed fires at once. */
async function fireAlert(call: ApiCall): Promise<void> {
  const window = await newestWindow(call, 'crypto:BTC', { ago: 30 });
  assert.equal(
    (await call('PUT', `/alerts/${randomUUID()}`, { ...window, type: 'outcome', window })).status,
    200,
  );
  const giveUpAt = Date.now() + 60_000;
  while ((await call<EventsResponse>('GET', '/events')).body.events.length === 0) {
    assert.ok(Date.now() < giveUpAt, 'The alert did not fire.');
    await sleep(100);
  }
}

async function check(source: string): Promise<void> {
  const [folder, home] = [scratchFolder(), scratchFolder()];
  install(source, folder);

  const bin = join(folder, 'node_modules/.bin/echoes');
  const env = { HOME: home, XDG_DATA_HOME: home, DATA_DIR: '', DATABASE_URL: '' };
  const echoes = (...args: string[]): string => run(folder, bin, args, env);
  const installId = randomUUID();
  async function whileServing(use: (call: ApiCall, url: string) => Promise<void>): Promise<void> {
    const server = await startServer(env, [bin]);
    await use(apiOf(server.url, installId), server.url);
    await server.stop();
    assert.equal(server.process.exitCode, 0, server.output());
    assert.doesNotMatch(server.output(), /warn|error/i);
  }

  const alert = { id: randomUUID(), type: 'projection', symbolId: 'crypto:BTC', timeframe: '1d' };
  await whileServing(async (call, url) => {
    await checkPage(url);
    const { matches } = await findEchoes(call);
    assert.deepEqual((JSON.parse(echoes('match', 'BTC', '--json')) as MatchResponse).matches, matches);
    assert.equal((await call('PUT', `/alerts/${alert.id}`, alert)).status, 200);
  });

  writeFileSync(join(folder, 'BTC-USD.csv'), echoes('candles', 'crypto:BTC'));
  echoes('import', 'BTC-USD.csv');
  await whileServing(async (call) => {
    assert.equal((await findEchoes(call)).searched.symbols, 1);
    const { alerts } = (await call<AlertsResponse>('GET', '/alerts')).body;
    assert.deepEqual(
      alerts.map(({ id }) => id),
      [alert.id],
    );
    await fireAlert(call);
  });
  assert.equal(globSync('**/echoes/archive/manifest.json', { cwd: home }).length, 1);
}

for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
  await check(SOURCES[name]());
  console.log(
    `${name}: serves the app, finds echoes, imports, keeps an alert and fires one on Node ${process.version}`,
  );
}
