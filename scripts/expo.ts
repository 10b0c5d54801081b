import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const APP_FOLDER = fileURLToPath(new URL('../mobile/', import.meta.url));

/** Starts Expo's command line, told not to reach its own servers. */
export function startExpo(args: string[], env: NodeJS.ProcessEnv = {}): ChildProcess {
  return spawn(process.execPath, [createRequire(APP_FOLDER).resolve('expo/bin/cli'), ...args], {
    cwd: APP_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    // Standard output belongs to the caller: `npm pack` prints the tarball's name there.
    stdio: ['inherit', process.stderr, 'inherit'],
  });
}

export async function exportApp(platform: 'web' | 'ios' | 'android', folder: string): Promise<void> {
  // Hermes ships no bytecode compiler for Linux on Arm, and the bundle alone proves the imports.
  const expo = startExpo(['export', '--platform', platform, '--no-bytecode', '--output-dir', folder]);
  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  if (exitCode !== 0) throw new Error(`Expo could not export the ${platform} app.`);
}
