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

export interface Framing extends Partial<Pick<PatternWindow, 'timeframe' | 'length' | 'horizon'>> {
  /** An ISO date. Later candles are left out. */
  end?: string;
  /** How many candles the window ends before the newest. */
  ago?: number;
}

/** By default the window that Frame starts with: the newest 40 daily candles. */
export async function newestWindow(
  call: ApiCall,
  symbolId: string,
  framing: Framing = {},
): Promise<PatternWindow> {
  const {
    end,
    ago = 0,
    timeframe = '1d',
    length = WINDOW_LENGTH.default,
    horizon = DEFAULT_HORIZON,
  } = framing;
  const query = new URLSearchParams({ symbolId, timeframe, limit: `${length + ago}` });
  if (end !== undefined) query.set('to', `${Date.parse(end)}`);
  const { candles } = (await call<CandlesResponse>('GET', `/candles?${query}`)).body;
  return { symbolId, timeframe, startT: candles[0].t, endT: candles[length - 1].t, length, horizon };
}

/** The body of an answer that must be a success. */
export async function bodyOf<Body>(answer: Promise<Answer<Body>>): Promise<Body> {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
