// Every call, with requests that are right, nearly right and plain wrong. SEED and RUNS widen the search.
import { randomUUID } from 'node:crypto';
import { ERROR_STATUS, errorResponseSchema, presetPoints, SCOPES, TIMEFRAMES } from '@echoes/core';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { apiOf, newestWindow } from '../../../testing/api';
import { startServer } from '../../../testing/product';

const server = await startServer({ SEARCH_THREADS: '1', RATE_LIMIT: '0' });
afterAll(() => server.stop());
const call = apiOf(server.url);
const window = await newestWindow(call, 'stock:SPX');
const series = { symbolId: window.symbolId, timeframe: '1d' };

const plausible = fc.constantFrom(
  ...[
    ...TIMEFRAMES,
    ...SCOPES,
    'crypto:BTC',
    'stock:IBM',
    'stock:../x',
    '__proto__',
    'outcome',
    'history',
    '\0',
  ],
  ...[0, -1, 10, 20, 120, 121, 8.64e15, -8.64e15, 2 ** 53, window.startT, window.endT],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
);
const anything = fc.oneof(
  plausible,
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constant(undefined),
);

/** The valid value, with some of its parts replaced or left out. */
function damaged(valid) {
  const parts =
    valid?.constructor === Object
      ? fc.record(Object.fromEntries(Object.entries(valid).map(([key, part]) => [key, damaged(part)])))
      : fc.constant(valid);
  return fc.oneof({ arbitrary: parts, weight: 7 }, { arbitrary: anything, weight: 1 });
}

const query = (valid) =>
  damaged(valid).map((fields) => ({ path: `?${new URLSearchParams(asText(fields))}` }));
const asText = (fields) =>
  Object.entries(fields ?? {}).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : `${JSON.stringify(value)}`,
  ]);
const body = (arbitrary) => fc.record({ body: arbitrary });
const id = fc.oneof(
  fc.constant(randomUUID()),
  fc.uuid(),
  fc.string({ minLength: 3, maxLength: 200, size: 'max' }),
);
const addressed = (fields = {}) =>
  fc.record({ path: id.map((text) => `/${encodeURIComponent(text)}`), ...fields });

const doubles = fc.array(fc.double({ noNaN: true, noDefaultInfinity: true }), {
  minLength: 64,
  maxLength: 64,
});
const scaled = fc
  .integer({ min: -324, max: 307 })
  .map((power) => presetPoints('doubleTop').map((y) => y * 10 ** power));
const now = new Date(window.endT).toISOString();
const alert = {
  ...series,
  type: 'projection',
  minStrength: 90,
  workspaceId: 'w',
  lastFiredAt: now,
  createdAt: now,
};

const REQUESTS = {
  'GET /health': query({}),
  'GET /symbols': query({ q: 'a' }),
  'GET /candles': query({ ...series, from: window.startT, to: window.endT, limit: 30 }),
  'GET /overview': query(series),
  'POST /match': body(
    damaged({ ...window, filters: { scope: 'stock', earlierOnly: true, similarSize: false } }),
  ),
  'POST /record': body(
    damaged({
      symbolId: 'crypto:BTC',
      length: 20,
      horizon: 40,
      filters: { symbolIds: ['stock:SPX'], fromT: 0 },
    }),
  ),
  'GET /summaries': query({ symbolIds: 'crypto:BTC,stock:SPX' }),
  'GET /archive': query({}),
  'POST /shape': body(
    fc.record({
      points: fc.oneof(doubles, scaled, anything),
      mode: fc.constantFrom('today', 'history', 'both'),
    }),
  ),
  'PUT /alerts/{id}': addressed({
    body: fc.oneof(damaged(alert), damaged({ ...series, type: 'outcome', window })),
  }),
  'GET /alerts': query({}),
  'DELETE /alerts/{id}': addressed(),
  'GET /events': query({}),
  'DELETE /events/{id}': addressed(),
  'POST /device': body(damaged({ pushToken: 'token', disclaimerAcceptedAt: now })),
  'POST /deletion': body(anything),
};

it('covers every documented call', async () => {
  const { paths } = (await call<{ paths: object }>('GET', '/openapi.json')).body;
  const documented = Object.entries(paths).flatMap(([path, calls]) =>
    Object.keys(calls).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(REQUESTS).sort()).toEqual(documented.sort());
});

it.each(Object.entries(REQUESTS))('%s gives an answer or a documented refusal', async (name, requests) => {
  const [method, route] = name.replace('/{id}', '').split(' ');
  let answered = 0;
  await fc.assert(
    fc.asyncProperty(
      requests as fc.Arbitrary<{ path?: string; body?: unknown }>,
      async ({ path = '', body }) => {
        const answer = await call<{ matches?: { similarity: number }[] }>(method, route + path, body);
        expect(answer.status).toBeLessThan(500);
        if (answer.status >= 300) {
          expect(ERROR_STATUS[errorResponseSchema.parse(answer.body).error.code]).toBe(answer.status);
          return;
        }
        answered++;
        for (const { similarity } of answer.body.matches ?? [])
          expect(similarity >= 60 && similarity <= 100).toBe(true);
      },
    ),
    { seed: Number(process.env.SEED ?? 3), numRuns: Number(process.env.RUNS ?? 80) },
  );
  expect(answered).toBeGreaterThan(0);
  expect(server.output()).not.toContain('"level":"error"');
});
