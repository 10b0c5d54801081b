import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const APP_FOLDER = fileURLToPath(new URL('../mobile/', import.meta.url));

/** Hermes ships no bytecode compiler for Linux on Arm. */
const COMPILES_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

export function startExpo(args: string[], env: NodeJS.ProcessEnv): ChildProcess {
  return spawn(process.execPath, [createRequire(APP_FOLDER).resolve('expo/bin/cli'), ...args], {
    cwd: APP_FOLDER,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    // Standard output belongs to the caller: `npm pack` prints the tarball's name there.
    stdio: ['inherit', process.stderr, 'inherit'],
  });
}

/** Bundles the app without reaching Expo's servers. */
export async function exportApp(platform: 'web' | 'ios' | 'android', folder: string): Promise<void> {
  const args = ['export', '--platform', platform, '--output-dir', folder];
  const expo = startExpo(COMPILES_BYTECODE ? args : [...args, '--no-bytecode'], { EXPO_OFFLINE: '1' });
  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  if (exitCode !== 0) throw new Error(`Expo could not export the ${platform} app.`);
}
