// Calls the HTTP API as a device does. Shared by the server tests, the package check and the benchmarks.
import { randomUUID } from 'node:crypto';
import { DEFAULT_HORIZON, WINDOW_LENGTH, type CandlesResponse, type PatternWindow } from '@echoes/core';

export interface Answer<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

export type ApiCall = <Body>(method: string, path: string, body?: unknown) => Promise<Answer<Body>>;

export function apiOf(url: string, installId: string = randomUUID(), headers = {}): ApiCall {
  return async (method, path, body) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...headers,
        'x-install-id': installId,
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  };
}

/** The window that Frame starts with: the newest 40 daily candles. */
export async function newestWindow(call: ApiCall, symbolId: string): Promise<PatternWindow> {
  const [length, horizon] = [WINDOW_LENGTH.default, DEFAULT_HORIZON] as const;
  const path = `/candles?symbolId=${symbolId}&timeframe=1d&limit=${length}`;
  const { candles } = (await call<CandlesResponse>('GET', path)).body;
  return { symbolId, timeframe: '1d', startT: candles[0].t, endT: candles[length - 1].t, length, horizon };
}
