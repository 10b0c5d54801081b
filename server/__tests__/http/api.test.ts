import {
  archiveStateSchema,
  FLAG_FILTERS,
  NDJSON_TYPE,
  recordResponseSchema,
  summariesResponseSchema,
  summariseTrials,
  candlesResponseSchema,
  DAY_MS,
  matchResponseSchema,
  overviewResponseSchema,
  presetPoints,
  shapeResponseSchema,
  symbolsResponseSchema,
} from '@echoes/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { apiOf, newestWindow } from '../../../testing/api';
import { scratchFolder, startServer } from '../../../testing/product';
import {
  asReference,
  referenceTrials,
  loadReference,
  referenceMatch,
  referenceShape,
  untimed,
} from '../../../testing/reference';
import { openArchive } from '../../src/archive';
import { seriesOf } from '../../src/market/series';

let server, call, reference, bitcoin;

beforeAll(async () => {
  server = await startServer({ SEARCH_THREADS: '1' });
  call = apiOf(server.url);
  reference = await loadReference(seriesOf(await openArchive(scratchFolder())));
  bitcoin = await newestWindow(call, 'crypto:BTC');
});
afterAll(() => server.stop());

/** The body, which must be exactly what the schema describes, since these routes send it unchecked. */
async function answer(schema, method, path, request = undefined) {
  const { status, body } = await call(method, path, request);
  expect(status).toBe(200);
  expect(schema.parse(body)).toEqual(body);
  return body;
}

describe('on the starter archive', () => {
  it('picks and finds symbols', async () => {
    const { symbols, starter } = await answer(symbolsResponseSchema, 'GET', '/symbols');
    expect(starter).toBe(true);
    expect(symbols.map(({ ticker }) => ticker)).toEqual(
      'BTC GOOG AAPL MSFT AMZN IBM SPX NDX IXIC'.split(' '),
    );
    for (const [q, id] of Object.entries({ BTC: 'crypto:BTC', apple: 'stock:AAPL', 'S%26P': 'stock:SPX' })) {
      expect((await answer(symbolsResponseSchema, 'GET', `/symbols?q=${q}`)).symbols[0].id).toBe(id);
    }
  });

  it('pages back through a series without a gap or a repeat', async () => {
    const get = (range) =>
      answer(candlesResponseSchema, 'GET', `/candles?symbolId=stock:NDX&timeframe=1d${range}`);
    const whole = await get('');
    expect(whole.candles).toHaveLength(whole.symbol.coverage['1d'].count);
    let page = await get('&limit=900');
    const pages = [page.candles];
    while (page.firstIndex > 0) {
      page = await get(`&limit=900&to=${page.candles[0].t - 1}`);
      pages.unshift(page.candles);
    }
    expect(pages).toHaveLength(8);
    expect(pages.flat()).toEqual(whole.candles);
  });

  it('keeps the close of the crash of 1987 in the overview', async () => {
    const { points } = await answer(
      overviewResponseSchema,
      'GET',
      '/overview?symbolId=stock:NDX&timeframe=1d',
    );
    expect(points.map(({ t }) => t)).toContain(Date.UTC(1987, 9, 26));
  });

  it('answers POST /match as the float64 reference does, on 20 seeded windows', async () => {
    const requests = fc.record({
      series: fc.constantFrom(
        ...reference.filter(({ count, timeframe }) => count > 250 && !timeframe.endsWith('h')),
      ),
      position: fc.nat(),
      length: fc.integer({ min: 20, max: 120 }),
      horizon: fc.constantFrom(10, 20, 40),
      filters: fc.record(
        {
          scope: fc.constantFrom('all', 'stock', 'symbol'),
          symbolIds: fc.subarray(['stock:SPX', 'stock:NDX', 'stock:AAPL'], { minLength: 1 }),
          fromT: fc.constant(Date.UTC(1998)),
          toT: fc.constant(Date.UTC(2015)),
          ...Object.fromEntries(FLAG_FILTERS.map((name) => [name, fc.boolean()])),
        },
        { requiredKeys: [] },
      ),
    });
    let matches = 0;
    for (const { series, position, ...rest } of fc.sample(requests, {
      seed: 2,
      numRuns: 20,
      unbiased: true,
    })) {
      const { symbolId, timeframe, t } = series;
      const start = position % (t.length - rest.length);
      const request = { symbolId, timeframe, startT: t[start], endT: t[start + rest.length - 1], ...rest };
      const body = await answer(matchResponseSchema, 'POST', '/match', request);
      const expected = referenceMatch(reference, request);
      expect(asReference(body, expected)).toEqual(expected);
      matches += body.matches.length;
    }
    expect(matches).toBeGreaterThan(200);
  });

  it('needs only a symbol to search its newest 40 daily candles', async () => {
    expect((await answer(matchResponseSchema, 'POST', '/match', { symbolId: 'crypto:BTC' })).window).toEqual(
      bitcoin,
    );
  });

  it('gives the trials of the reference, with or without progress', async () => {
    const filters = { symbolIds: ['stock:NDX'], earlierOnly: false };
    const request = {
      symbolId: 'stock:NDX',
      timeframe: '1d',
      length: 30,
      horizon: 40,
      endT: Date.UTC(2001, 5, 3),
      filters,
    } as const;
    const trials = referenceTrials(reference, request);
    expect(trials.length).toBeGreaterThan(30);
    const record = await answer(recordResponseSchema, 'POST', '/record', request);
    expect(record).toEqual({ trials, summary: summariseTrials(trials) });

    const headers = {
      'x-install-id': crypto.randomUUID(),
      'content-type': 'application/json',
      accept: NDJSON_TYPE,
    };
    const response = await fetch(`${server.url}/record`, {
      method: 'POST',
      headers,
      body: JSON.stringify(request),
    });
    const lines = (await response.text())
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines.pop()).toEqual(record);
    expect(lines.slice(0, 3).map(({ done }) => done)).toEqual([1, 6, 11]);
  });

  it('summarises each symbol as POST /match does, and one that it lacks spoils no other', async () => {
    const { summaries } = await answer(
      summariesResponseSchema,
      'GET',
      '/summaries?symbolIds=stock:NOPE,crypto:BTC',
    );
    const { window, matches, stats, range, baseline, source } = (await call('POST', '/match', bitcoin)).body;
    expect(summaries).toMatchObject([
      { symbolId: 'stock:NOPE', symbol: null, error: { code: 'unknown_symbol' } },
      { symbol: { name: 'Bitcoin' }, window, closes: source.path, best: matches[0], stats, range, baseline },
    ]);
  });

  it('describes the archive, and names what it lacks', async () => {
    const daily = reference.filter(({ timeframe }) => timeframe === '1d');
    expect(await answer(archiveStateSchema, 'GET', '/archive')).toMatchObject({
      starter: true,
      symbols: daily.length,
      newestT: { crypto: bitcoin.endT },
    });
    expect(await answer(symbolsResponseSchema, 'GET', '/symbols?q=NVDA')).toMatchObject({
      symbols: [],
      missing: [{ name: 'Nvidia' }],
    });
  });

  it.each(['today', 'history'] as const)('answers POST /shape for %s as the reference does', async (mode) => {
    const request = { points: presetPoints('vRecovery'), mode };
    const body = await answer(shapeResponseSchema, 'POST', '/shape', request);
    expect(untimed(body)).toEqual(referenceShape(reference, request));
  });
});

describe('a refusal', () => {
  const refusal = (status, code, words) => ({
    status,
    body: { error: { code, message: expect.stringMatching(words) } },
  });

  it.each([
    [{ length: 15 }, 400, 'bad_request', /^length/],
    [{ horizon: 30 }, 400, 'bad_request', /^horizon/],
    [{ symbolId: 'BTC' }, 400, 'bad_request', /^symbolId must read like/],
    [{ endT: 0 }, 400, 'bad_request', /^endT must come after startT/],
    [{ filters: { earlyOnly: true } }, 400, 'bad_request', /^filters.*earlyOnly/],
    [{ filters: { fromT: 2, toT: 1 } }, 400, 'bad_request', /^filters.toT must not come before/],
    [{ filters: { symbolIds: [] } }, 400, 'bad_request', /^filters.symbolIds/],
    [{ filters: { symbolIds: ['stock:NOPE'] } }, 404, 'unknown_symbol', /stock:NOPE/],
    [{ symbolId: 'stock:NOPE' }, 404, 'unknown_symbol', /stock:NOPE/],
    [{ timeframe: '4h' }, 404, 'no_prices', /4h prices/],
    [{ padding: 'x'.repeat(40_000) }, 413, 'too_large', /32 kB/],
    [{ length: 41 }, 422, 'window_mismatch', /41/],
    [{ timeframe: '1w' }, 422, 'not_enough_history', /^Not enough history/],
  ])('of a search names its cause: case %#', async (change, status, code, words) => {
    expect(await call('POST', '/match', { ...bitcoin, ...change })).toMatchObject(
      refusal(status, code, words),
    );
  });

  it.each([[[1, 2, 3]], [Array(65).fill(1)], [[...Array(63).fill(1), null]], ['points'], [undefined]])(
    'of points that are not 64 finite numbers says so: case %#',
    async (points) => {
      expect(await call('POST', '/shape', { points, mode: 'today' })).toMatchObject(
        refusal(400, 'bad_request', /^points must be 64 finite numbers\.$/),
      );
    },
  );

  it('of a flat shape is a 422', async () => {
    const flat = { points: Array(64).fill(3), mode: 'history' };
    expect(await call('POST', '/shape', flat)).toMatchObject(refusal(422, 'flat_shape', /flat/));
  });

  it.each([
    ['/candles?symbolId=crypto:BTC', 400, 'bad_request', /^timeframe/],
    ['/candles?symbolId=crypto:BTC&timeframe=1d&limit=0', 400, 'bad_request', /^limit/],
    ['/candles?symbolId=crypto:BTC&timeframe=1d&from=2024-01-01', 400, 'bad_request', /^from/],
    [`/candles?symbolId=crypto:BTC&timeframe=1d&from=${DAY_MS}&to=0`, 400, 'bad_request', /^from/],
    ['/candles?symbolId=stock:NOPE&timeframe=1d', 404, 'unknown_symbol', /stock:NOPE/],
    ['/overview?symbolId=crypto:BTC&timeframe=1h', 404, 'no_prices', /1h prices/],
    ['/summaries?symbolIds=BTC', 400, 'bad_request', /^symbolIds must read like/],
    ['/match', 404, 'not_found', /GET \/match/],
    ['/%zz', 400, 'bad_request', /url/],
  ])('of GET %s names its cause', async (path, status, code, words) => {
    expect(await call('GET', path)).toMatchObject(refusal(status, code, words));
  });

  it('takes an empty from or to as left out, not as 1970', async () => {
    const { body } = await call('GET', '/candles?symbolId=crypto:BTC&timeframe=1d&from=&to=&limit=');
    expect(body.candles).toHaveLength(body.symbol.coverage['1d'].count);
  });
});

it('serves an OpenAPI document of every call, without an installId', async () => {
  const { openapi, paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(openapi).toBe('3.1.0');
  expect(Object.keys(paths).sort().join(' ')).toBe(
    '/alerts /alerts/{id} /archive /candles /deletion /device /events /events/{id} /health /match /overview /record /shape /summaries /symbols',
  );
  const { requestBody, responses } = paths['/match'].post;
  expect(requestBody.content['application/json'].schema.properties.length).toMatchObject({
    minimum: 20,
    maximum: 120,
  });
  expect(responses.default.content['application/json'].schema.required).toEqual(['error']);
});
