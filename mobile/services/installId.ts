import { randomUUID } from 'expo-crypto';
import { readSecret, writeSecret } from './secrets';

const KEY = 'echoes.installId';

/** A bearer secret: whoever holds it can read this device's alerts. Another browser tab may have renewed it. */
export function currentInstallId(): string {
  return readSecret(KEY) ?? renewInstallId();
}

export function renewInstallId(): string {
  const installId = randomUUID();
  writeSecret(KEY, installId);
  return installId;
}
