import { DAY_MS, Refusal } from '@echoes/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { formatCandleDate } from '@/lib/format';
import { cacheStorage } from '@/services/cacheStorage';
import { queryCache } from '@/services/queryCache';
import { createFakeServer, FAKE_CANDLES, FAKE_SYMBOLS } from '../../testing/fake-server';
import { launchApp, press, setOnline } from './support/app';
import {
  barSpacing,
  drag,
  expectFramed,
  findEchoes,
  handleX,
  layOut,
  openFrame,
  putFingerDown,
  searches,
  slider,
  wait,
} from './support/frame';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: { Light: 'light' } }));
beforeEach(() => impactAsync.mockClear());

describe('gestures', () => {
  it('snaps a handle to candles, and stops at 20 with one tick', async () => {
    await openFrame();
    expectFramed(560, 599);
    const step = barSpacing();
    await drag(handleX('start') - 15, 5.3 * step);
    expectFramed(565, 599);
    expect(impactAsync).not.toHaveBeenCalled();
    await drag(handleX('start'), 40 * step);
    expectFramed(580, 599);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('scrolls under a handle held at the edge until 120, then shows the whole window', async () => {
    await openFrame();
    const finger = await putFingerDown(handleX('start'));
    await finger.moveTo(0);
    await wait(3000);
    expectFramed(480, 599);
    expect(impactAsync).toHaveBeenCalledTimes(1);
    await finger.lift();
    await wait(500);
    expect(handleX('start')).toBeGreaterThanOrEqual(56);
    expect(handleX('end')).toBeLessThan(330);
  });

  it('moves the whole window, also after a pause on a handle', async () => {
    await openFrame({ end: 200 });
    expectFramed(161, 200);
    await drag(handleX('start') + 80, 6 * barSpacing());
    expectFramed(167, 206);
    const finger = await putFingerDown(handleX('end'));
    await wait(1000);
    await finger.moveTo(handleX('end') - 10 * barSpacing());
    await finger.lift();
    expectFramed(167, 196);
  });

  it('pans with momentum, loads older candles and leaves the window on its own', async () => {
    const server = await openFrame();
    await drag(60, 150, { velocityX: 6000 });
    expect(server.requests.filter(({ query }) => query?.from)).toHaveLength(0);
    await wait(3000);
    expect(server.requests.filter(({ query }) => query?.from)).toHaveLength(1);
    expectFramed(560, 599);
    await press('Back to window');
    await wait(500);
    expect(handleX('end')).toBeLessThan(330);
    expect(screen.queryByText('Frame here')).toBeNull();
  });

  it('pinches about the fingers', async () => {
    await openFrame({ end: 200 });
    const [focalX, before] = [handleX('start'), barSpacing()];
    await act(async () =>
      fireGestureHandler(
        getByGestureTestId('chart-pinch'),
        [1, 1, 0.7, 0.5].map((scale) => ({ scale, focalX, numberOfPointers: 2 })),
      ),
    );
    await wait(20);
    expect(barSpacing()).toBeCloseTo(before / 2, 1);
    expect(Math.abs(handleX('start') - focalX)).toBeLessThanOrEqual(1);
  });

  it('reads candles under a long press, and moves nothing', async () => {
    await openFrame();
    const xOf = (index) => handleX('start') + (index - 560 + 0.5) * barSpacing();
    const dateOf = (index) => formatCandleDate(FAKE_CANDLES[index].t, '1d');
    const finger = await putFingerDown(xOf(575));
    await wait(500);
    expect(screen.getByTestId('candle-readout')).toHaveTextContent(new RegExp(`^${dateOf(575)}`));
    await finger.moveTo(xOf(570));
    expect(screen.getByTestId('candle-readout')).toHaveTextContent(new RegExp(`^${dateOf(570)}`));
    await finger.lift();
    expect(screen.getByTestId('candle-readout')).toHaveTextContent(new RegExp(`^${dateOf(599)}`));
    expectFramed(560, 599);
  });

  it('takes the window to a place on the strip', async () => {
    await openFrame();
    await act(async () =>
      fireGestureHandler(getByGestureTestId('history-scrub'), [{ x: 200 }, { x: 120 }, { x: 50 }]),
    );
    await wait(200);
    expectFramed(80, 119);
  });

  it('steps by buttons and by a screen reader', async () => {
    await openFrame();
    expect(screen.getByRole('button', { name: 'One candle later' })).toBeDisabled();
    await press('One candle earlier');
    await press('One candle more');
    const adjust = (name, actionName) =>
      fireEvent(slider(name), 'accessibilityAction', { nativeEvent: { actionName } });
    adjust('Window start', 'decrement');
    adjust('Window end', 'increment');
    await wait(100);
    expectFramed(557, 599);
    expect(slider('Window start')).toHaveAccessibilityValue({ text: '11 Jul 2024, 43 candles' });
  });

  it('words a dragged window only as fast as can be read, and catches up with a resting finger', async () => {
    await openFrame({ end: 200 });
    const [x, step] = [handleX('start') + 80, barSpacing()];
    const finger = await putFingerDown(x);
    await finger.moveTo(x + 3 * step);
    expectFramed(161, 200);
    await wait(160);
    expectFramed(164, 203);
    await finger.moveTo(x + 5 * step);
    await finger.lift();
    expectFramed(166, 205);
  });

  it('writes no cache while a finger moves', async () => {
    await openFrame();
    const write = jest.spyOn(cacheStorage, 'setItem');
    const finger = await putFingerDown(60);
    for (let x = 70; x < 130; x += 10) {
      await finger.moveTo(x);
      await wait(500);
    }
    expect(write).not.toHaveBeenCalled();
    await finger.lift();
    await wait(2500);
    expect(write).toHaveBeenCalledTimes(1);
    write.mockRestore();
  });
});

describe('searching', () => {
  it('searches once the window rests, and Find echoes reuses the answer', async () => {
    const server = await openFrame();
    await screen.findByRole('button', { name: /^Best echo: AAPL.*97\.0% similar/ });
    const finger = await putFingerDown(handleX('start'));
    await finger.moveTo(handleX('start') + 10 * barSpacing());
    await wait(1000);
    expect(searches(server)).toHaveLength(1);
    await finger.lift();
    await press('40', 'radio');
    await wait(1000);
    await press('Find echoes');
    expect(await screen.findByText('Echoes of BTC')).toBeOnTheScreen();
    expect(searches(server).slice(1)).toMatchObject([
      { body: { startT: FAKE_CANDLES[570].t, endT: FAKE_CANDLES[599].t, length: 30, horizon: 40 } },
    ]);
  });

  it('keeps a failed background search silent, and a failed Find echoes on Frame with a retry', async () => {
    const server = createFakeServer();
    const match = server.routes['POST /match'];
    server.routes['POST /match'] = () => Promise.reject(new Refusal('busy', ''));
    await openFrame({ server });
    await wait(1000);
    expect(searches(server)).toHaveLength(1);
    expect(screen.queryByText('The server is busy')).toBeNull();
    await press('Find echoes');
    expect(await screen.findByText('The server is busy')).toBeOnTheScreen();
    server.routes['POST /match'] = match;
    await press('Try again');
    expect(await screen.findByText('Echoes of BTC')).toBeOnTheScreen();
  });

  it('stays on Frame when the window moves before a slow answer', async () => {
    const server = createFakeServer();
    const match = server.routes['POST /match'];
    server.routes['POST /match'] = (request) =>
      new Promise((resolve) => setTimeout(resolve, 1000, match(request)));
    await openFrame({ server });
    await press('Find echoes');
    await wait(300);
    expect(findEchoes()).toBeBusy();
    await press('One candle earlier');
    await wait(1500);
    expect(findEchoes()).toBeEnabled();
    expect(screen.queryByText('Echoes of BTC')).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('names a refused window unasked, and explains it until it is moved', async () => {
    const server = createFakeServer();
    server.routes['POST /match'] = () => Promise.reject(new Refusal('flat_window', ''));
    await openFrame({ server });
    expect(await screen.findByText('This window is flat')).toBeOnTheScreen();
    await press('Find echoes');
    expect(await screen.findByText(/Its closes are all equal/)).toBeOnTheScreen();
    await press('One candle earlier');
    await wait(100);
    expect(screen.queryByText('This window is flat')).toBeNull();
  });

  it('disables Find echoes offline, and while older candles fail', async () => {
    const server = await openFrame();
    await setOnline(false);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(findEchoes()).toBeDisabled();
    await setOnline(true);
    await wait(100);
    expect(findEchoes()).toBeEnabled();

    server.rateLimited = true;
    await drag(60, 200, { velocityX: 6000 });
    await wait(3000);
    expect(screen.getByText('Prices may be stale')).toBeOnTheScreen();
    expect(findEchoes()).toBeDisabled();
    server.rateLimited = false;
    await press('Try again');
    await wait(100);
    expect(findEchoes()).toBeEnabled();
  });

  it('needs window, horizon and 50 more candles', async () => {
    const server = createFakeServer();
    const candles = server.routes['GET /candles'];
    server.routes['GET /candles'] = (request) => ({
      ...candles(request),
      candles: FAKE_CANDLES.slice(0, 109),
      firstIndex: 0,
    });
    server.routes['GET /overview'] = () => ({
      points: [0, 108].map((index) => ({ index, ...FAKE_CANDLES[index] })),
    });
    await openFrame({ server });
    expect(screen.getByText('Not enough history')).toBeOnTheScreen();
    expect(findEchoes()).toBeDisabled();
    await press('One candle fewer');
    await wait(100);
    expect(findEchoes()).toBeEnabled();
  });

  it.each([
    ['the newest candles', 599],
    ['an older page and the newest candles', 320],
  ])('opens the best echo with no further request for a window on %s', async (_, end) => {
    const server = await openFrame({ end });
    await screen.findByRole('button', { name: /^Best echo/ });
    const asked = server.requests.length;
    await press(/^Best echo/);
    expect(screen.getByRole('heading', { name: 'Echo 1 of 8' })).toBeOnTheScreen();
    await wait(100);
    expect(server.requests.slice(asked)).toEqual([]);
  });

  it('keeps the framed dates when an import adds older candles', async () => {
    const server = await openFrame({ end: 500 });
    const [candles, overview] = [server.routes['GET /candles'], server.routes['GET /overview']];
    server.routes['GET /candles'] = (request) => ({
      ...candles(request),
      firstIndex: candles(request).firstIndex + 7,
    });
    server.routes['GET /overview'] = (request) => ({
      points: [
        { index: 0, t: FAKE_CANDLES[0].t - 7 * DAY_MS, c: 100 },
        ...overview(request).points.map((point) => ({ ...point, index: point.index + 7 })),
      ],
    });
    await act(() => queryCache.invalidateQueries({ queryKey: ['series'] }));
    await wait(100);
    await layOut();
    expect(slider('Window end')).toHaveAccessibilityValue({ now: 507 });
    expectFramed(461, 500);
  });
});

describe('timeframes', () => {
  it('names the symbol and its other timeframes where one has no prices', async () => {
    await launchApp({ at: 'app/frame?symbolId=crypto:BTC&timeframe=4h', tier: 'premium' });
    expect(await screen.findByText('Try one that it has: 1d.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'BTC · Bitcoin' })).toBeOnTheScreen();
  });

  it('returns to the framed dates from a timeframe that does not reach them', async () => {
    const server = createFakeServer();
    const [candles, overview] = [server.routes['GET /candles'], server.routes['GET /overview']];
    const hourly = FAKE_CANDLES.slice(400);
    server.routes['GET /candles'] = (request) =>
      request.query.timeframe === '1h'
        ? { symbol: FAKE_SYMBOLS[0], candles: hourly, firstIndex: 0, splitTimes: [] }
        : candles(request);
    server.routes['GET /overview'] = (request) =>
      request.query.timeframe === '1h'
        ? { points: hourly.map((candle, index) => ({ index, ...candle })) }
        : overview(request);
    await openFrame({ server, end: 200, tier: 'premium' });
    for (const [timeframe, start] of [
      ['1h', 400],
      ['1d', 161],
    ]) {
      await press(timeframe, 'radio');
      await layOut();
      await wait(500);
      expectFramed(start, start + 39, timeframe);
    }
  });
});
