import { Platform } from 'react-native';

export const API_URL: string =
  process.env.EXPO_PUBLIC_API_URL ?? (Platform.OS === 'web' ? location.origin : 'http://127.0.0.1:8787');

/** Whether what we send to this address is encrypted, or never leaves the device. */
export function isPrivateInTransit(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  if (protocol === 'https:') return true;
  // Android's release manifest forbids all plain HTTP, to loopback too.
  return Platform.OS !== 'android' && /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}
