// Runs the alert tests against a throwaway PostgreSQL cluster on loopback. Arguments go to vitest.
import { execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import which from 'which';
import { freePort, scratchFolder } from '../testing/product';

function output(command: string, ...args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8' }).trim();
}

/** Debian keeps the server's programs off the PATH, in the folder that pg_config names. */
function programFolder(): string {
  const path = which.sync('pg_config', { nothrow: true }) ? output('pg_config', '--bindir') : undefined;
  const program = which.sync('pg_ctl', { path, nothrow: true }) ?? which.sync('pg_ctl', { nothrow: true });
  if (program) return dirname(program);
  console.error('These tests need the PostgreSQL server (on Debian: apt-get install postgresql).');
  process.exit(1);
}

async function run(command: string, args: string[], options: SpawnOptions): Promise<void> {
  const child = spawn(command, args, { stdio: ['ignore', 'ignore', 'inherit'], ...options });
  const [code] = (await once(child, 'exit')) as [number | null];
  if (code !== 0) throw new Error(`${command} ended with ${code}.`);
}

const programs = programFolder();
const folder = scratchFolder();
const [cluster, passwordFile] = [join(folder, 'cluster'), join(folder, 'password')];
const [password, port] = [randomUUID(), await freePort()];
writeFileSync(passwordFile, password, { mode: 0o644 });

// PostgreSQL will not run as root.
const owner =
  process.getuid?.() === 0
    ? { uid: Number(output('id', '-u', 'nobody')), gid: Number(output('id', '-g', 'nobody')) }
    : undefined;
if (owner) for (const path of [folder, passwordFile]) chownSync(path, owner.uid, owner.gid);

const postgres = (program: string, ...args: string[]): Promise<void> =>
  run(join(programs, program), ['-D', cluster, ...args], { ...owner, cwd: folder });

const initial = ['-U', 'echoes', '-A', 'scram-sha-256', '-E', 'UTF8', '--no-locale', '--no-sync'];
await postgres('initdb', ...initial, '--pwfile', passwordFile);

// A signal ends the tests; this process stays to stop the cluster.
const interrupted = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => interrupted.abort());
await postgres('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k '' -F`);
try {
  const TEST_DATABASE_URL = `postgres://echoes:${password}@127.0.0.1:${port}/postgres`;
  const tests =
    process.argv.length > 2
      ? process.argv.slice(2)
      : ['server/__tests__/alerts', 'server/__tests__/released'];
  await run('vitest', ['run', ...tests], {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL },
    signal: interrupted.signal,
  });
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  await postgres('pg_ctl', 'stop', '-m', 'immediate');
}
