import { Refusal } from '@echoes/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { CandleSeries } from '@/components/charts/CandleSeries';
import { formatPrice } from '@/lib/format';
import { createFakeServer, FAKE_CANDLES, fakeMatches } from '../../testing/fake-server';
import { launchApp, press, setOnline } from './support/app';
import { addressOf, heading, requestsTo, serverThat } from './support/echo';

const MATCHES = fakeMatches(40, 20);

it.each([
  ['matches', { length: 5 }],
  ['matches', { scope: 'moon' }],
  ['echo', { symbolId: '<b>' }],
  ['echo', { endT: 9e99 }],
])('refuses the address of %s without a request when it holds %j', async (name, params) => {
  const server = await launchApp({ at: addressOf(name, params) });
  expect(await screen.findByText('This address holds no search')).toBeOnTheScreen();
  expect(requestsTo(server, '/match')).toEqual([]);
});

describe.each(['matches', 'echo'])('the address of %s', (name) => {
  it('keeps a free user from a Premium timeframe', async () => {
    const server = await launchApp({ at: addressOf(name, { timeframe: '4h' }) });
    expect(await screen.findByText('4h candles are part of Premium')).toBeOnTheScreen();
    expect(requestsTo(server, '/match')).toEqual([]);
  });

  it('says in plain words why a search was declined', async () => {
    const server = serverThat(() => Promise.reject(new Refusal('flat_window', '')));
    await launchApp({ at: addressOf(name), server });
    expect(await screen.findByText('This window is flat')).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).toBeNull();
  });

  it('recovers from a failure with one retry', async () => {
    const server = Object.assign(createFakeServer(), { rateLimited: true });
    await launchApp({ at: addressOf(name), server });
    await screen.findByText('Too many requests');
    server.rateLimited = false;
    await press('Try again');
    expect(await screen.findByText(/^\d+% rose \(\d of 8\)\.$/)).toBeOnTheScreen();
  });
});

describe('Echo', () => {
  it('goes back from an address through its Matches to its Frame, loading neither before', async () => {
    const server = await launchApp({ at: addressOf('echo', { end: 500, sort: 'date' }) });
    await heading('Echo 8 of 8');
    expect(screen.getByText('Rank 1')).toBeOnTheScreen();
    expect(requestsTo(server, '/overview')).toEqual([]);
    await press('Back');
    await heading('Echoes of BTC');
    await press('Back');
    expect(await screen.findByText(/6 Apr – 15 May 2024/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Find echoes' })).toBeOnTheScreen();
  });

  it('says so when the echo named is not among the results', async () => {
    await launchApp({ at: addressOf('echo', { matchId: 'gone' }) });
    expect(await screen.findByText('That echo is not among the results')).toBeOnTheScreen();
    await press('Next echo');
    expect(screen.queryByText('That echo is not among the results')).toBeNull();
  });

  it('names the user’s symbol and filters, and gives one verdict and both sizes of each move', async () => {
    const server = serverThat(({ matches, stats }) => ({
      matches: [{ ...matches[0], forwardReturnPct: 10, scale: 2 }, ...matches.slice(1)],
      stats: { ...stats, upPct: 55, p25: -1, p75: 2 },
      range: { p10: -9, p25: -4, median: 1, p75: 6, p90: 12 },
    }));
    server.matchCount = 20;
    await launchApp({ at: addressOf('echo', { scope: 'stock', earlierOnly: true }), server });
    await heading('BTC and its echoes');
    for (const text of [
      '55% rose (11 of 20). Normal is 57%: no different.',
      'Filters: Stocks · Earlier only',
      'AAPL moved +10.0%; +21.0% at BTC’s size',
      '−4.0% to +6.0%',
      '−9.0% to +12.0%',
      '−1.0% to +2.0%',
      '45%',
      /^About 1 chart in 340/,
      'Not financial advice',
    ])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Volatility: This echo Normal, Yours Low, Top 20 Normal 20 of 20/),
    ).toBeOnTheScreen();
    await press('About these figures');
    expect(screen.getByText(/luck could explain the gap/)).toBeOnTheScreen();
  });

  it.each([
    [599, null],
    [594, 'BTC so far, 5 of 20 candles'],
    [300, 'What BTC really did next'],
  ])('shows as much as has followed a window that ends on candle %d', async (end, words) => {
    await launchApp({ at: addressOf('echo', { end }) });
    await heading('Echo 1 of 8');
    expect(screen.queryAllByText(words ?? /BTC so far|really did/)).toHaveLength(words ? 1 : 0);
  });

  it.each([
    ['gap', /a long gap before 2 Jan 2024/],
    ['jump', /fivefold or more on 2 Jan 2024/],
    ['flat', /stands still around 2 Jan 2024/],
    ['split', /split on 2 Jan 2024/],
  ])('gives no figure across a %s in the horizon, and says why', async (kind, reason) => {
    const outcomeBreak = { kind, t: Date.UTC(2024, 0, 2) };
    const server = serverThat(({ source }) => ({ source: { ...source, outcomeBreak } }));
    await launchApp({ at: addressOf('echo', { end: 594 }), server });
    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.queryByText(/so far|really did/)).toBeNull();
  });
});

describe('studying an echo', () => {
  const reader = () => screen.getByLabelText('Read candle by candle');
  const step = (actionName) =>
    act(async () => fireEvent(reader(), 'accessibilityAction', { nativeEvent: { actionName } }));
  const timesDrawn = () =>
    screen.UNSAFE_getAllByType(CandleSeries).map(({ props }) => props.candles.map(({ t }) => t));
  const timesOf = (first, last) => FAKE_CANDLES.slice(first, last + 1).map(({ t }) => t);
  const unspoken = { includeHiddenElements: true };

  it('reads both series at one candle', async () => {
    await launchApp({ at: addressOf('echo', { end: 500 }) });
    await heading('Echo 1 of 8');
    await step('increment');
    await screen.findByText('11 Apr 2023', unspoken);
    const [own, echo] = reader().props['aria-valuetext'].split('. ');
    expect(own).toContain(`BTC, 16 May 2024: ${formatPrice(FAKE_CANDLES[501].c)} (`);
    expect(echo).toContain(`AAPL, 11 Apr 2023: ${formatPrice(MATCHES[0].path[40])} (`);
  });

  it('stacks the echo’s candles under the user’s, each with its lead-in and what followed', async () => {
    await launchApp({ at: addressOf('echo', { end: 594 }) });
    await press('Candles', 'radio');
    await screen.findByLabelText('Candles and volume of AAPL, 2 Mar – 10 Apr 2023');
    expect(timesDrawn().slice(0, 2)).toEqual([timesOf(535, 599), timesOf(40, 119)]);
  });

  it('shows the user’s candles and reads both closes without the server', async () => {
    await launchApp({ at: addressOf('echo') });
    await heading('Echo 1 of 8');
    await setOnline(false);
    await press('Candles', 'radio');
    await screen.findByText("You're offline");
    expect(timesDrawn()).toEqual([timesOf(560, 599)]);
    await step('decrement');
    expect(reader().props['aria-valuetext']).toContain(
      `AAPL, 1 candle earlier: ${formatPrice(MATCHES[0].path[38])}`,
    );
    await setOnline(true);
    expect(await screen.findByLabelText(/^Candles and volume of AAPL/)).toBeOnTheScreen();
  });

  it('opens the echo’s own window in Frame, and comes back to the same echo and chart', async () => {
    await launchApp({ at: addressOf('echo') });
    await press('Next echo');
    await press('Candles', 'radio');
    const dates = screen.getByText(/^\d+ \w+ – /).props.children;
    await press('Open the AAPL chart');
    await screen.findByRole('button', { name: 'Find echoes' });
    expect(await screen.findByText(new RegExp(dates))).toBeOnTheScreen();
    await press('Back');
    expect(await heading('Echo 2 of 8')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Candles' })).toBeChecked();
  });
});
