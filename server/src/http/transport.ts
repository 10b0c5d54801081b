import { readFileSync } from 'node:fs';
import { BlockList, isIPv6 } from 'node:net';
import { createSecureContext } from 'node:tls';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

export type Credentials = Record<'cert' | 'key', Buffer>;

const GRACE_MS = 5000;
const IDLE_SWEEP_MS = 50;

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

const LISTEN_FAULTS: Record<string, string> = {
  EADDRINUSE: 'the port is taken. Stop what uses it, or set PORT',
  EACCES: 'the port needs privileges. Set PORT to another',
  EADDRNOTAVAIL: 'HOST is not an address of this machine',
};

export function isLoopback(host: string): boolean {
  return host.toLowerCase() === 'localhost' || LOOPBACK.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');
}

/** InstallIds are secrets, so they cross a network only under TLS, ours or a proxy's. */
export function requireEncryption({ host, tls, proxies }: Pick<Settings, 'host' | 'tls' | 'proxies'>): void {
  if (tls || proxies.length > 0 || isLoopback(host)) return;
  throw new Error(
    `HOST ${host} is not a loopback address, so it needs TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that encrypts.`,
  );
}

export function readCredentials(paths: NonNullable<Settings['tls']>): Credentials {
  try {
    const credentials = { cert: readFileSync(paths.cert), key: readFileSync(paths.key) };
    createSecureContext(credentials);
    return credentials;
  } catch (cause) {
    const { message } = cause as Error;
    throw new Error(`TLS_CERT and TLS_KEY must name a PEM certificate and its key: ${message}`, { cause });
  }
}

/** Resolves to the address being served. */
export async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (cause) {
    const { code = '', message } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot listen on ${host} port ${port}: ${LISTEN_FAULTS[code] ?? message}.`, { cause });
  }
}

/** Stops listening, and hangs up on each client once it is answered or the grace has run out. */
export async function drain(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
