import { randomUUID } from 'expo-crypto';
import { readSecret, writeSecret } from './secrets';

const KEY = 'echoes.installId';
let known: string | null = null;

/** A bearer secret: whoever holds it can read this device's alerts. */
export function currentInstallId(): string {
  known ??= readSecret(KEY) ?? renewInstallId();
  return known;
}

export function renewInstallId(): string {
  const installId = randomUUID();
  writeSecret(KEY, installId);
  known = installId;
  return installId;
}
