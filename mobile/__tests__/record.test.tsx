import { summariseTrials } from '@echoes/core';
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { transport } from '@/services/api/client';
import { createFakeServer, FAKE_CANDLES } from '../../testing/fake-server';
import { launchApp, press } from './support/app';
import { addressOf, heading, requestsTo, serverThat } from './support/echo';

/** Three trials with a middle half of −3% to +5%, within −8% to +10%. The first calls up, and the last down. */
function recordOf(summary = {}) {
  return serverThat(({ trials: all }) => {
    const trials = [4, 7, 12].map((realisedPct, i) => ({ ...all[i], realisedPct }));
    return { trials, summary: { ...summariseTrials(trials), ...summary } };
  }, 'POST /record');
}

it.each(['matches', 'echo'])('is one tap from %s, for the same settings', async (from) => {
  const server = await launchApp({ at: addressOf(from, { similarSize: true }), server: recordOf() });
  await press(/^Track record/);
  expect(
    await screen.findByText(/^In 3 past tests, .* 33% of the time, .* no better than chance\.$/),
  ).toBeOnTheScreen();
  for (const label of [
    /^Middle half: 33%/,
    /^8 in 10: 67%/,
    'Following the echoes: 50%',
    'Always saying “up”: 100%',
  ])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  for (const text of ['So few tests say little.', 'Filters: Similar size'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(requestsTo(server, '/record').map(({ body }) => body)).toEqual([
    {
      symbolId: 'crypto:BTC',
      timeframe: '1d',
      length: 40,
      horizon: 20,
      endT: FAKE_CANDLES[599].t,
      filters: { similarSize: true },
    },
  ]);
});

it.each([
  ['its row', () => press(/In the middle/)],
  ['its bar', () => act(async () => fireGestureHandler(getByGestureTestId('trial-tap'), [{ x: 20 }]))],
])('opens a trial’s search from %s, with no hindsight, and comes back', async (_, tap) => {
  const server = await launchApp({ at: addressOf('record'), server: recordOf() });
  await screen.findByText(/^In 3 past tests/);
  await tap();
  await heading('Echoes of BTC');
  expect(requestsTo(server, '/match').map(({ body }) => body)).toMatchObject([
    { startT: FAKE_CANDLES[320].t, endT: FAKE_CANDLES[359].t, filters: { earlierOnly: true } },
  ]);
  await press('Back');
  expect(await heading('Track record on BTC')).toBeOnTheScreen();
  expect(requestsTo(server, '/record')).toHaveLength(1);
});

it.each([
  [{ count: 200, beatsChance: true }, [/down better than chance/, /a few will do so by luck/]],
  [{ calls: 0, callsRightPct: null, alwaysUpPct: null }, [/never leaned clearly/, /^In no test did 65%/]],
])('words the summary %j', async (summary, texts) => {
  await launchApp({ at: addressOf('record'), server: recordOf(summary) });
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('says what to do when there is no trial', async () => {
  const server = serverThat(() => ({ trials: [], summary: summariseTrials([]) }), 'POST /record');
  await launchApp({ at: addressOf('record', { scope: 'symbol' }), server });
  expect(await screen.findByText(/within these filters. Go back and remove one/)).toBeOnTheScreen();
});

it('shows progress after a retry, and cancels its request when the user leaves', async () => {
  await launchApp({
    at: addressOf('record'),
    server: Object.assign(createFakeServer(), { rateLimited: true }),
  });
  await screen.findByText('Too many requests');
  const calls = [];
  transport.defaults.adapter = (config) => new Promise(() => calls.push(config));
  await press('Try again');
  await screen.findByText('Replaying past searches');
  const { onDownloadProgress, signal } = calls.find(({ url }) => url === '/record');
  const target = { responseText: '{"done":10,"total":200}\n{"done":50,"total":200}\n' };
  await act(async () => onDownloadProgress({ event: { target } }));
  expect(screen.getByText('Replaying past searches: 50 of 200')).toBeOnTheScreen();
  expect(signal.aborted).toBe(false);
  await press('Back');
  expect(signal.aborted).toBe(true);
});
