import { randomUUID } from 'node:crypto';
import type { Alert, AlertEvent, PatternWindow } from '@echoes/core';
import pg from 'pg';
import { expect, vi } from 'vitest';
import { apiOf, newestWindow } from '../../../testing/api';
import { scratchFolder } from '../../../testing/product';
import { dayT } from '../../../testing/rising-prices';

export * from '../../../testing/rising-prices';

/** Set by `npm run test:postgres`. Without it the tests run on PGlite. */
export const POSTGRES = process.env.TEST_DATABASE_URL;

/** The settings of a server that shares nothing with another test's. */
export async function freshSettings() {
  const DATA_DIR = scratchFolder();
  if (!POSTGRES) return { DATA_DIR, DATABASE_URL: '', RATE_LIMIT: '0', SEARCH_THREADS: '1' };
  const url = new URL(POSTGRES);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(POSTGRES);
  await admin.connect();
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return { DATA_DIR, DATABASE_URL: url.href, RATE_LIMIT: '0', SEARCH_THREADS: '1' };
}
export type TestSettings = Awaited<ReturnType<typeof freshSettings>>;

export function locationOf({ DATA_DIR, DATABASE_URL }: TestSettings) {
  return { dataDir: DATA_DIR, databaseUrl: DATABASE_URL || undefined };
}

export function eventually<T>(check: () => Promise<T> | T): Promise<T> {
  return vi.waitFor(check, { timeout: 45_000, interval: 50 });
}

export const RISE = { symbolId: 'crypto:RISE', timeframe: '1d' } as const;

export function windowEnding(day: number, change: Partial<PatternWindow> = {}): PatternWindow {
  return { ...RISE, startT: dayT(day - 39), endT: dayT(day), length: 40, horizon: 10, ...change };
}

/** A phone with its own installId. `server` is asked at each call, so a test may restart it. */
export function phone(server: () => { url: string }, installId: string = randomUUID()) {
  return { installId, ...caller((...request) => apiOf(server().url, installId)(...request)) };
}

export function caller(call) {
  async function ok(method: string, path: string, body?: unknown) {
    const answer = await call(method, path, body);
    expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(300);
    return answer.body;
  }
  const events = async (): Promise<AlertEvent[]> => (await ok('GET', '/events')).events;
  return {
    call,
    ok,
    events,
    save: (body: Partial<Alert>): Promise<Alert> => ok('PUT', `/alerts/${body.id ?? randomUUID()}`, body),
    alerts: async (): Promise<Alert[]> => (await ok('GET', '/alerts')).alerts,
    nextEvent: () =>
      eventually(async () => {
        const inbox = await events();
        expect(inbox).toHaveLength(1);
        return inbox[0];
      }),
  };
}

export async function searchStarter(caller: ReturnType<typeof phone>) {
  const window = await newestWindow(caller.call, 'crypto:BTC');
  expect((await caller.ok('POST', '/match', window)).matches).not.toEqual([]);
}
