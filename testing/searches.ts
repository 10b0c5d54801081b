// Addresses of searches on a running server. Shared by the browser tests and benchmarks.
import type { PatternWindow } from '@echoes/core';
import { apiOf, newestWindow, type Framing } from './api';

export function frameWindow(
  serverUrl: string,
  framing: Framing & { symbolId: string },
): Promise<PatternWindow> {
  return newestWindow(apiOf(serverUrl), framing.symbolId, framing);
}

export function searchAddress(screen: 'matches' | 'echo', params: object): string {
  return `/app/${screen}?${new URLSearchParams(Object.entries(params).map(([key, value]) => [key, `${value}`]))}`;
}
