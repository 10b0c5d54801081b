import * as SecureStore from 'expo-secure-store';

// The background task reads the installId while the phone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** The keychain is too slow to ask at every request. */
const known: Record<string, string | null> = {};

export function readSecret(key: string): string | null {
  return (known[key] ??= SecureStore.getItem(key, OPTIONS));
}

export function writeSecret(key: string, value: string): void {
  SecureStore.setItem(key, value, OPTIONS);
  known[key] = value;
}
