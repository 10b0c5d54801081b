import { DAY_MS, HOUR_MS, type Candle } from '@echoes/core';
import { expect, test, vi } from 'vitest';
import { openArchive } from '../../src/archive';
import { catalogueWith } from '../../src/archive/catalogue';
import { sameCandles } from '../../src/importing/series/merge';
import { phone } from '../alerts/support';
import { newArchive } from '../archive/support';
import { at, columnsOf, csvOf, scaled, walk } from '../importing/support';
import { FAULTS, movableClock, startSource } from './support';

const MONDAY = at('2024-11-11');
const [SPLIT, CORRECTED] = [MONDAY + 2 * DAY_MS, MONDAY - 4 * DAY_MS];

const isWeekday = ({ t }: Candle) => new Date(t).getUTCDay() % 6 !== 0;
const PRICES = new Map(
  [...catalogueWith({}).keys()].map((id, i) => {
    const candles = walk(210, { seed: i + 1, start: MONDAY - 200 * DAY_MS });
    return [id, id.startsWith('stock') ? candles.filter(isWeekday) : candles];
  }),
);

/** What the source has at a time: AAPL splits on Wednesday, and a close of KO is corrected on Tuesday. */
function published(id: string, now: number): Candle[] {
  const candles = PRICES.get(id).filter(({ t }) => t + DAY_MS <= now);
  if (id === 'stock:AAPL' && now > SPLIT + DAY_MS)
    return scaled(candles, 0.25).map((candle) => ({ ...candle, v: 4 * candle.v }));
  if (id !== 'stock:KO' || now < MONDAY + DAY_MS) return candles;
  return candles.map((candle) => (candle.t === CORRECTED ? scaled([candle], 1.03)[0] : candle));
}

test('two commands fill an archive, and a server then keeps it equal to a faulty source for a week', async () => {
  const clock = movableClock(MONDAY + HOUR_MS);
  const faults = Object.values(FAULTS);
  const source = await startSource(({ pathname, searchParams }, response) => {
    const [from, to] = ['from', 'to'].map((name) => Date.parse(searchParams.get(name)));
    const csv = csvOf(
      published(pathname.slice(1).replace('/', ':'), clock.now()).filter(({ t }) => t >= from && t <= to),
    );
    const turn = source.requests.length / 79;
    return Number.isInteger(turn) ? faults[turn % faults.length](response, csv) : response.end(csv);
  });
  const { dataDir, echoes, ids, serve } = newArchive(clock.env);

  await echoes(
    'source',
    'add',
    'mine',
    `${source.origin}/{kind}/{ticker}?from={from}&to={to}`,
    '--tickers',
    'catalogue',
  );
  expect(await echoes('update')).toMatchObject({
    exitCode: 0,
    stderr: expect.not.stringContaining('Refused'),
  });
  expect(await ids()).toEqual([...PRICES.keys()].sort());
  const firstRun = source.requests.length;

  let server = await serve();
  const me = phone(() => server);
  const times = published('stock:AAPL', MONDAY).map(({ t }) => t);
  const apple = { symbolId: 'stock:AAPL', timeframe: '1d' } as const;
  // Its horizon ends on Thursday, after the split.
  const window = { ...apple, startT: times.at(-46), endT: times.at(-7), length: 40, horizon: 10 } as const;
  await me.save({ type: 'outcome', ...apple, window });

  const pricesReach = (day: number) =>
    vi.waitFor(
      async () => expect((await me.ok('GET', '/archive')).newestT.crypto).toBe(MONDAY + day * DAY_MS),
      { timeout: 180_000, interval: 200 },
    );
  for (const day of [0, 1, 2, 3]) {
    expect(await me.events()).toEqual([]);
    clock.advance(DAY_MS);
    await pricesReach(day);
  }
  const event = await me.nextEvent();
  const closes = published('stock:AAPL', clock.now()).map(({ c }) => c);
  expect(event.realisedMovePct).toBeCloseTo(100 * (closes.at(-1) / closes.at(-11) - 1), 6);

  // The server is down for the weekend.
  await server.stop();
  clock.advance(3 * DAY_MS);
  server = await serve();
  await pricesReach(6);

  const archive = await openArchive(dataDir);
  for (const id of PRICES.keys()) {
    expect(sameCandles(await archive.readSeries(id, '1d'), columnsOf(published(id, clock.now()))), id).toBe(
      true,
    );
  }
  expect(await me.events()).toEqual([event]);
  const later = source.requests.slice(firstRun).filter(({ url }) => url.pathname === '/stock/KO');
  expect(later.every(({ url }) => url.searchParams.get('from').startsWith('2024-10'))).toBe(true);
  expect((await echoes('source', 'list')).stdout).toMatch(
    /Last run: 2024-11-18.*Imported.*new\.\n +Next run: 2024-11-19T00:30Z/,
  );
}, 600_000);
