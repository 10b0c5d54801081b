// A stand-in for the backend, with fixed candles and matches and a switch that forces 429.
// It serves jest through axios, and browser tests through page.route. No release build imports it.
import {
  DAY_MS,
  ERROR_STATUS,
  outcomeStats,
  percentChange,
  Refusal,
  type Candle,
  type MarketSymbol,
  type Match,
} from '@echoes/core';
import { createFakeAlerts } from './fake-alerts';

const FIRST_T = Date.UTC(2023, 0, 1);

export const FAKE_CANDLES: Candle[] = Array.from({ length: 600 }, (_, i) => {
  const price = (at) => 100 + at / 10 + 8 * Math.sin(at / 9) + 3 * Math.sin(at / 2.3);
  const [o, c] = [price(i - 1), price(i)];
  return {
    t: FIRST_T + i * DAY_MS,
    o,
    h: Math.max(o, c) + 1,
    l: Math.min(o, c) - 1,
    c,
    v: 1000 + (i % 7) * 100,
  };
});

const coverage = { '1d': { firstT: FIRST_T, lastT: FAKE_CANDLES.at(-1).t, count: FAKE_CANDLES.length } };

export const FAKE_SYMBOLS: MarketSymbol[] = [
  { id: 'crypto:BTC', kind: 'crypto', ticker: 'BTC', name: 'Bitcoin', providerId: 'BTC', coverage },
  { id: 'stock:AAPL', kind: 'stock', ticker: 'AAPL', name: 'Apple', providerId: 'AAPL', coverage },
];

const closes = (from, count) => FAKE_CANDLES.slice(from, from + count).map(({ c }) => c);

function outcomeOf(path, length) {
  const moves = path.slice(length - 1).map((close) => percentChange(path[length - 1], close));
  return { forwardReturnPct: moves.at(-1), maxUpPct: Math.max(...moves), maxDownPct: Math.min(...moves) };
}

export function fakeMatches(length: number, horizon: number): Match[] {
  return Array.from({ length: 8 }, (_, rank) => {
    const start = 60 + ((rank * 3) % 8) * 45;
    const path = closes(start, length + horizon);
    const [startT, endT] = [FAKE_CANDLES[start].t, FAKE_CANDLES[start + length - 1].t];
    return {
      id: `stock:AAPL:1d:${startT}:${endT}`,
      symbolId: 'stock:AAPL',
      ticker: 'AAPL',
      name: 'Apple',
      startT,
      endT,
      length,
      similarity: 97 - rank * 2,
      ...outcomeOf(path, length),
      trend: 'up',
      volatility: 'normal',
      path,
    };
  });
}

const FAKE_SEARCHED = {
  symbols: 2,
  candles: 1200,
  firstT: FIRST_T,
  lastT: coverage['1d'].lastT,
  ms: 1,
};

function symbolOf({ symbolId, timeframe }) {
  const symbol = FAKE_SYMBOLS.find(({ id }) => id === symbolId);
  if (!symbol) throw new Refusal('unknown_symbol', `There is no symbol ${symbolId}.`);
  if (timeframe !== '1d') throw new Refusal('no_prices', `There are no ${timeframe} prices.`);
  return symbol;
}

interface FakeRequest {
  method: string;
  path: string;
  query?;
  body?;
}

export function createFakeServer() {
  const alerts = createFakeAlerts();
  const server = {
    alerts,
    rateLimited: false,
    requests: [] as FakeRequest[],
    /** Keyed by method and first path segment. A test may add or replace one; a thrown Refusal becomes its error. */
    routes: {
      ...alerts.routes,
      'GET /symbols': ({ query: { q = '' } }) => ({
        symbols: FAKE_SYMBOLS.filter(({ ticker, name }) =>
          `${ticker} ${name}`.toLowerCase().includes(q.toLowerCase()),
        ),
        starter: false,
      }),
      'GET /candles': ({ query }) => {
        const { from = -Infinity, to = Infinity, limit = Infinity } = query;
        const candles = FAKE_CANDLES.filter(({ t }) => t >= +from && t <= +to).slice(-limit);
        return {
          candles,
          symbol: symbolOf(query),
          firstIndex: Math.max(0, FAKE_CANDLES.indexOf(candles[0])),
        };
      },
      'GET /overview': () => ({ points: FAKE_CANDLES.map(({ t, c }, index) => ({ index, t, c })) }),
      'POST /match': ({ body }) => {
        symbolOf(body);
        const matches = fakeMatches(body.length, body.horizon);
        const path = closes((body.startT - FIRST_T) / DAY_MS, body.length + body.horizon);
        const outcome = path.length === body.length + body.horizon ? outcomeOf(path, body.length) : null;
        const source = { trend: 'up', volatility: 'low', outcome, path };
        return {
          matches,
          stats: outcomeStats(matches),
          baseline: { upPct: 57 },
          source,
          searched: FAKE_SEARCHED,
        };
      },
      'POST /shape': () => {
        const matches = fakeMatches(30, 20);
        return {
          mode: 'history',
          matches,
          stats: outcomeStats(matches),
          baseline: { upPct: 57 },
          searched: FAKE_SEARCHED,
        };
      },
    } as Record<string, (request: FakeRequest) => unknown>,

    async answer(request: FakeRequest): Promise<{ status: number; body: unknown }> {
      server.requests.push(request);
      try {
        if (server.rateLimited) throw new Refusal('rate_limited', 'Too many requests.');
        const route = server.routes[`${request.method} /${request.path.split('/')[1]}`];
        if (!route) throw new Refusal('not_found', `There is no ${request.path}.`);
        return { status: 200, body: await route(request) };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return {
          status: ERROR_STATUS[error.code],
          body: { error: { code: error.code, message: error.message } },
        };
      }
    },
  };
  return server;
}
