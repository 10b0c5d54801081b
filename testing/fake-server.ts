// A stand-in for the backend, with fixed candles and matches and a switch that forces 429.
// It serves jest through axios, and browser tests through page.route. No release build imports it.
import {
  DAY_MS,
  ERROR_STATUS,
  matchRequestSchema,
  outcomeStats,
  percentChange,
  rangeOf,
  recordRequestSchema,
  Refusal,
  resolveWindow,
  summariseTrials,
  withScale,
  type Candle,
  type MarketSymbol,
  type Match,
  type MatchResponse,
  type RecordResponse,
  type SymbolSummary,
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

export function fakeMatches(length: number, horizon: number, count = 8): Match[] {
  return Array.from({ length: count }, (_, rank) => {
    const start = 60 + ((rank * 3) % 8) * 45 + Math.floor(rank / 8) * 7;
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
      similarity: Math.max(97 - rank * 2, 75 - rank / 4),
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

function fakeSearch(body, count: number): MatchResponse {
  const request = matchRequestSchema.parse(body);
  symbolOf(request);
  const { window, start } = resolveWindow(
    FAKE_CANDLES.map(({ t }) => t),
    request,
  );
  const { length, horizon } = window;
  const matches = withScale(fakeMatches(length, horizon, count), closes(start, length));
  const path = closes(start, length + horizon);
  const outcome = path.length === length + horizon ? outcomeOf(path, length) : null;
  return {
    window,
    matches,
    stats: outcomeStats(matches),
    range: rangeOf(matches),
    frequency: { sharePct: 100 / 340 },
    baseline: { upPct: 57 },
    source: { trend: 'up', volatility: 'low', outcome, outcomeBreak: null, path },
    searched: FAKE_SEARCHED,
  };
}

function fakeSummary(symbolId: string): SymbolSummary {
  const symbol = FAKE_SYMBOLS.find(({ id }) => id === symbolId);
  if (!symbol)
    return {
      symbolId,
      symbol: null,
      error: { code: 'unknown_symbol', message: `There is no symbol ${symbolId}.` },
    };
  const { window, matches, stats, range, baseline, source } = fakeSearch({ symbolId }, 20);
  return { symbolId, symbol, window, closes: source.path, best: matches[0], stats, range, baseline };
}

/** Twelve trials, with one range throughout and the moves that the fixed candles made. */
function fakeRecord(body): RecordResponse {
  const { length, horizon, ...series } = recordRequestSchema.parse(body);
  symbolOf(series);
  const trials = Array.from({ length: 12 }, (_, i) => {
    const start = FAKE_CANDLES.length - length - (12 - i) * horizon;
    return {
      startT: FAKE_CANDLES[start].t,
      endT: FAKE_CANDLES[start + length - 1].t,
      upPct: [70, 55, 30][i % 3],
      range: { p10: -8, p25: -3, median: 1, p75: 5, p90: 10 },
      realisedPct: outcomeOf(closes(start, length + horizon), length).forwardReturnPct,
    };
  });
  return { trials, summary: summariseTrials(trials) };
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
    /** How many matches a framed search finds. A range needs nine. */
    matchCount: 8,
    requests: [] as FakeRequest[],
    /** Keyed by method and first path segment. A test may add or replace one; a thrown Refusal becomes its error. */
    routes: {
      ...alerts.routes,
      'GET /symbols': ({ query: { q = '' } }) => ({
        symbols: FAKE_SYMBOLS.filter(({ ticker, name }) =>
          `${ticker} ${name}`.toLowerCase().includes(q.toLowerCase()),
        ),
        missing: [],
        starter: false,
      }),
      'GET /candles': ({ query }) => {
        const { from = -Infinity, to = Infinity, limit = Infinity } = query;
        const candles = FAKE_CANDLES.filter(({ t }) => t >= +from && t <= +to).slice(-limit);
        return {
          candles,
          symbol: symbolOf(query),
          firstIndex: Math.max(0, FAKE_CANDLES.indexOf(candles[0])),
          splitTimes: [],
        };
      },
      'GET /overview': () => ({ points: FAKE_CANDLES.map(({ t, c }, index) => ({ index, t, c })) }),
      'GET /archive': () => ({
        starter: false,
        symbols: FAKE_SEARCHED.symbols,
        candles: FAKE_SEARCHED.candles,
        newestT: { stock: FAKE_SEARCHED.lastT, crypto: FAKE_SEARCHED.lastT },
        updatedAt: new Date(FAKE_SEARCHED.lastT + DAY_MS).toISOString(),
      }),
      'GET /summaries': ({ query }) => ({ summaries: query.symbolIds.split(',').map(fakeSummary) }),
      'POST /match': ({ body }) => fakeSearch(body, server.matchCount),
      'POST /record': ({ body }) => fakeRecord(body),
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
