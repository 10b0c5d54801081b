// Runs the built product as its users do. Shared by the server tests, browser tests and benchmarks.
import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ECHOES = fileURLToPath(new URL('../dist/server/echoes.js', import.meta.url));

function ifPresent(folder: string): string | undefined {
  return existsSync(folder) ? folder : undefined;
}

/** A folder of real prices. What needs it is skipped when it is absent. */
export const MARKET_DATA = ifPresent(
  process.env.MARKET_DATA ?? fileURLToPath(new URL('../../shared/market-data', import.meta.url)),
);

/** Beside it, a folder of real sources' exports, with their right readings in `expected.tsv`. */
export const PRICE_FILES = MARKET_DATA && ifPresent(join(MARKET_DATA, '../price-files'));

const cleanUps: (() => void)[] = [];
process.on('exit', () => cleanUps.reverse().forEach((cleanUp) => cleanUp()));

/** A new folder, removed when this process exits. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'echoes-'));
  cleanUps.push(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** A loopback port that nothing listens on. */
export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export function runEchoes(args: string[], env: NodeJS.ProcessEnv): Promise<CommandResult> {
  return new Promise((resolve) => {
    const options = { env: { ...process.env, ...env }, maxBuffer: Infinity };
    const child = execFile(process.execPath, [ECHOES, ...args], options, (_error, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}

export interface RunningServer {
  url: string;
  dataDir: string;
  process: ChildProcess;
  /** All that it has printed so far. */
  output(): string;
  stop(): Promise<void>;
}

/** Serves the starter archive on a free loopback port, unless `env` says otherwise. */
export async function startServer(
  env: NodeJS.ProcessEnv = {},
  args = [ECHOES, 'serve'],
): Promise<RunningServer> {
  const dataDir = env.DATA_DIR ?? scratchFolder();
  const child = spawn(process.execPath, args, {
    env: { ...process.env, PORT: '0', ...env, DATA_DIR: dataDir },
  });
  cleanUps.push(() => child.kill('SIGKILL'));
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      output += text;
      const address = /https?:\/\/[^\s/]+:\d+/.exec(text);
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error(`The server stopped: ${output}`)));
  });
  const stop = async (): Promise<void> => {
    child.kill();
    await exited;
  };
  return { url, dataDir, process: child, output: () => output, stop };
}
