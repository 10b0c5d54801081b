import { DAY_MS, HOUR_MS, Refusal } from '@echoes/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { formatCandleDate } from '@/lib/format';
import { cacheStorage } from '@/services/cacheStorage';
import { queryCache } from '@/services/queryCache';
import { rememberSearch, useSearchSettings } from '@/src/features/matches';
import { createFakeServer, FAKE_CANDLES, FAKE_SYMBOLS } from '../../testing/fake-server';
import { launchApp, press } from './support/app';
import {
  barSpacing,
  drag,
  expectFramed,
  findEchoes,
  handleX,
  layOut,
  openFrame,
  searches,
  slider,
  wait,
} from './support/frame';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: { Light: 'light' } }));

const busy = () => Promise.reject(new Refusal('busy', ''));
const staleBanner = () => screen.queryByText('Prices may be stale');

/** Answers the requests that `applies` picks with `answer`, until the returned function is called. */
function intercept(server, route, answer, applies = (request) => !!request) {
  const usual = server.routes[route];
  server.routes[route] = (request) => (applies(request) ? answer : usual)(request);
  return () => (server.routes[route] = usual);
}

describe('a failing server', () => {
  it.each(['GET /overview', 'GET /candles'])(
    'shows the newest candles while %s fails for a past date, then goes there unasked',
    async (route) => {
      const server = createFakeServer();
      const mend = intercept(server, route, busy, ({ query }) => !query.limit);
      await openFrame({ server, end: 200 });
      expectFramed(560, 599);
      expect(staleBanner()).toBeOnTheScreen();
      mend();
      await wait(11_000);
      await wait(200);
      expectFramed(161, 200);
      expect(staleBanner()).toBeNull();
    },
  );

  it('fetches the candles that a pan lacked once the server is back', async () => {
    const server = await openFrame();
    server.rateLimited = true;
    await drag(30, 2000);
    await wait(300);
    expect(screen.getByText('Waiting for these candles')).toBeOnTheScreen();
    expect(staleBanner()).toBeOnTheScreen();
    server.rateLimited = false;
    await wait(11_000);
    await wait(200);
    expect(screen.queryByText('Waiting for these candles')).toBeNull();
    expect(findEchoes()).toBeEnabled();
  });

  it('says that it is waiting for a server that hangs, also after Try again', async () => {
    const server = await openFrame();
    intercept(server, 'GET /candles', () => new Promise((resolve) => setTimeout(resolve, 15_000)).then(busy));
    await act(async () => void queryCache.invalidateQueries({ queryKey: ['series'] }));
    await wait(500);
    expect(screen.queryByText(/Waiting for the server/)).toBeNull();
    await wait(1000);
    expect(screen.getByText(/Waiting for the server/)).toBeOnTheScreen();
    await wait(14_000);
    expect(screen.queryByText(/Waiting for the server/)).toBeNull();
    await press('Try again');
    await wait(400);
    expect(screen.getByText(/Waiting for the server/)).toBeOnTheScreen();
    expect(staleBanner()).toBeOnTheScreen();
  });

  it('stores every timeframe of eight symbols', async () => {
    await openFrame();
    const { meta, state } = queryCache.getQueryCache().find({ queryKey: ['series', 'crypto:BTC', '1d'] });
    for (let other = 1; other < 32; other++)
      await queryCache.prefetchQuery({ queryKey: ['series', other], queryFn: () => state.data, meta });
    await wait(3000);
    expect(cacheStorage.getItem('echoes.cache').match(/"queryKey":\["series"/g)).toHaveLength(32);
  });
});

it('ends a finer window with the day that was framed', async () => {
  const server = createFakeServer();
  const day = FAKE_CANDLES[500].t;
  const candles = FAKE_CANDLES.slice(0, 240).map((candle, i) => ({
    ...candle,
    t: day + (i - 120) * 4 * HOUR_MS,
  }));
  const isFine = ({ query }) => query.timeframe === '4h';
  intercept(
    server,
    'GET /candles',
    () => ({ symbol: FAKE_SYMBOLS[0], candles, firstIndex: 0, splitTimes: [] }),
    isFine,
  );
  intercept(
    server,
    'GET /overview',
    () => ({ points: candles.map((candle, index) => ({ index, ...candle })) }),
    isFine,
  );
  await openFrame({ server, end: 500, tier: 'premium' });
  await press('4h', 'radio');
  await layOut();
  expect(slider('Window end')).toHaveAccessibilityValue({ now: 125 });
  await press('1d', 'radio');
  await layOut();
  expectFramed(461, 500);
});

it('goes to a day inside the last weekly candle', async () => {
  const server = createFakeServer();
  const candles = FAKE_CANDLES.slice(0, 200).map((candle, i) => ({
    ...candle,
    t: Date.UTC(2024, 7, 5 + 7 * (i - 199)),
  }));
  const coverage = { '1w': { firstT: candles[0].t, lastT: candles[199].t, count: 200 } };
  server.routes['GET /candles'] = () => ({
    symbol: { ...FAKE_SYMBOLS[0], coverage },
    candles,
    firstIndex: 0,
    splitTimes: [],
  });
  server.routes['GET /overview'] = () => ({ points: candles.map((candle, index) => ({ index, ...candle })) });
  await launchApp({
    server,
    tier: 'premium',
    at: `app/frame?symbolId=crypto:BTC&timeframe=1w&endT=${candles[99].t}`,
  });
  await layOut();
  await press('Go to a date');
  fireEvent.changeText(screen.getByPlaceholderText('Oct 2008'), '8 Aug 2024');
  await press('Go');
  await wait(100);
  expect(slider('Window end')).toHaveAccessibilityValue({ now: 199 });
});

it('reads out a candle in view after a pan', async () => {
  await openFrame();
  await drag(30, 100 * barSpacing());
  await wait(400);
  const date = formatCandleDate(FAKE_CANDLES[503].t, '1d');
  expect(screen.getByTestId('candle-readout')).toHaveTextContent(new RegExp(`^${date}`));
});

const from = (first, change) => (candle, index) =>
  index >= first ? { ...candle, ...change(candle) } : candle;

it.each([
  ['Long gap before 11 Sep 2024', 'Gap', from(299, ({ t }) => ({ t: t + 20 * DAY_MS })), []],
  ['Fivefold jump on 22 Aug 2024', 'Jump', from(299, ({ c }) => ({ c: 6 * c })), []],
  ['Frozen price on 14 Aug 2024', 'Frozen', from(290, () => ({ c: 150 })), []],
  ['Suspected split on 22 Aug 2024', 'Split?', (candle) => candle, [FAKE_CANDLES[599].t]],
])('says "%s" and gives no move across it', async (words, mark, change, splitTimes) => {
  const server = createFakeServer();
  const usual = server.routes['GET /candles'];
  server.routes['GET /candles'] = (request) => ({
    ...usual(request),
    candles: usual(request).candles.map(change),
    splitTimes,
  });
  await openFrame({ server });
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByText(mark)).toBeOnTheScreen();
  expect(screen.queryByText(/[▲▼]/)).toBeNull();
});

it.each([
  [7, /^Prices through 22 Aug 2024$/],
  [12, /^Prices through 22 Aug 2024 \(12 days old\)$/],
])('dates prices that are %d days old', async (days, words) => {
  const now = Date.now();
  jest.setSystemTime(FAKE_CANDLES[599].t + days * DAY_MS);
  await launchApp({ at: 'app/frame?symbolId=crypto:BTC' });
  expect(await screen.findByText(words)).toBeOnTheScreen();
  jest.setSystemTime(now);
});

describe('remembered settings', () => {
  it('remembers what the user changes, and nothing that an address asks for', async () => {
    await launchApp({ at: 'app/frame?symbolId=crypto:BTC&length=30&horizon=10' });
    await layOut();
    await press('One candle earlier');
    await wait(400);
    expect(useSearchSettings.getState()).toMatchObject({ length: 40, horizon: 20 });
    await drag(handleX('start'), 5 * barSpacing(30));
    await press('40', 'radio');
    await wait(400);
    expect(useSearchSettings.getState()).toMatchObject({ length: 25, horizon: 40 });
  });

  it('opens and searches with them, and resets them in one tap', async () => {
    rememberSearch({ length: 60, horizon: 10, filters: { earlierOnly: true } });
    const server = await openFrame();
    expectFramed(540, 599);
    await press('One candle earlier');
    await wait(600);
    expect(searches(server).at(-1).body).toMatchObject({
      endT: FAKE_CANDLES[598].t,
      length: 60,
      horizon: 10,
      filters: { earlierOnly: true },
    });
    expect(screen.getByText('Earlier only')).toBeOnTheScreen();

    await press(/^Reset/);
    await wait(600);
    expectFramed(559, 598);
    const { length, horizon, filters } = searches(server).at(-1).body;
    expect([length, horizon, filters.earlierOnly]).toEqual([40, 20, undefined]);
    expect(screen.queryByText('Reset')).toBeNull();
  });
});
