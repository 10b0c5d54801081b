// Addresses of searches on a running server. Shared by the browser tests and benchmarks.
import { randomUUID } from 'node:crypto';
import type { CandlesResponse, PatternWindow } from '@echoes/core';

export interface Framing extends Partial<Pick<PatternWindow, 'timeframe' | 'length' | 'horizon'>> {
  symbolId: string;
  /** An ISO date. Without it, the window ends on the newest candle. */
  end?: string;
}

export async function frameWindow(serverUrl: string, framing: Framing): Promise<PatternWindow> {
  const { symbolId, end, timeframe = '1d', length = 40, horizon = 20 } = framing;
  const query = new URLSearchParams({ symbolId, timeframe, limit: `${length}` });
  if (end !== undefined) query.set('to', `${Date.parse(end)}`);
  const response = await fetch(`${serverUrl}/candles?${query}`, {
    headers: { 'X-Install-Id': randomUUID() },
  });
  const { candles } = (await response.json()) as CandlesResponse;
  return { symbolId, timeframe, startT: candles[0].t, endT: candles[candles.length - 1].t, length, horizon };
}

export function searchAddress(screen: 'matches' | 'echo', params: object): string {
  return `/app/${screen}?${new URLSearchParams(Object.entries(params).map(([key, value]) => [key, `${value}`]))}`;
}
