// Serves the API and Expo's dev server to a phone on the same network. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { distPath } from '../server/src/paths';
import { startExpo } from './expo';

/** Plain HTTP is for private networks alone. Home routers hand out the first range, and Docker takes the last. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function privateAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((links = []) =>
    links.map((link) => link.address),
  );
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}

const host = process.env.HOST || privateAddress();
if (!host || host === '0.0.0.0' || host === '::') {
  console.error(
    'error: Join the network that the phone is on, or set HOST to this computer’s address there.',
  );
  process.exit(1);
}

const api = spawn(process.execPath, [distPath('server/echoes.js'), 'serve', '--unencrypted'], {
  env: { ...process.env, HOST: host },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const children = [api as ReturnType<typeof startExpo>];

function stopAll(exitCode: number | null): void {
  process.exitCode ??= exitCode ?? 1;
  for (const child of children) child.kill();
}

api.on('exit', stopAll);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopAll(0));

const lines = createInterface(api.stdout);
lines.on('line', console.log);
void once(lines, 'line').then(([line]: string[]) => {
  // EXPO_OFFLINE is left to the user: it hides their account, without which an iPhone refuses the project.
  const expo = startExpo(['start', ...process.argv.slice(2)], {
    EXPO_PUBLIC_API_URL: /https?:\S+/.exec(line)?.[0],
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  });
  children.push(expo.on('exit', stopAll));
});
