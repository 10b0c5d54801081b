import { outcomeStats, Refusal } from '@echoes/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import PagerView from 'react-native-pager-view';
import { createFakeServer, FAKE_CANDLES, fakeMatches } from '../../testing/fake-server';
import { launchApp, press } from './support/app';

const MATCHES = fakeMatches(40, 20);

function addressOf(name, { end = 599, ...params } = {}) {
  const window = {
    symbolId: 'crypto:BTC',
    timeframe: '1d',
    startT: FAKE_CANDLES[end - 39].t,
    endT: FAKE_CANDLES[end].t,
    length: 40,
    horizon: 20,
  };
  return `app/${name}?${new URLSearchParams({ ...window, ...params })}`;
}

/** A fake server whose answer to a search is changed by `alter`. */
function serverThat(alter) {
  const server = createFakeServer();
  const search = server.routes['POST /match'];
  server.routes['POST /match'] = async (request) => ({ ...search(request), ...(await alter(request.body)) });
  return server;
}

const ranksShown = () =>
  screen.getAllByRole('button', { name: / similar/ }).map(({ props }) => parseInt(props.accessibilityLabel));
const searchesOf = (server) => server.requests.filter(({ path }) => path === '/match');
const heading = (name) => screen.findByRole('heading', { name });
const pager = () => screen.UNSAFE_getByType(PagerView);
const reportPage = (position) => fireEvent(pager(), 'pageSelected', { nativeEvent: { position } });

describe('Matches', () => {
  it('shows a skeleton, then the summary and the ranked rows', async () => {
    let answer;
    await launchApp({
      at: addressOf('matches'),
      server: serverThat(() => new Promise((resolve) => (answer = resolve))),
    });
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    await act(async () => answer({ stats: { ...outcomeStats(MATCHES), upPct: 62.5 } }));
    expect(await screen.findByText('5 of 8 rose, usually 57%')).toBeOnTheScreen();
    expect(screen.getByText('Searched 2 symbols · 1,200 candles · 2023–2024')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^1\. AAPL, 2 Mar – 10 Apr 2023, 97\.0% similar, then [+−]\d/),
    ).toBeOnTheScreen();
    expect(ranksShown()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('lists all 50, and marks where the statistics stop', async () => {
    const matches = Array.from({ length: 50 }, (_, i) => ({ ...MATCHES[i % 8], id: `${i}` }));
    await launchApp({ at: addressOf('matches'), server: serverThat(() => ({ matches })) });
    await screen.findByLabelText(/^50\. /);
    expect(ranksShown()).toHaveLength(50);
    expect(screen.getByText('The statistics count only the 20 above')).toBeOnTheScreen();
  });

  it('sorts by date without searching again, and Echo follows that order', async () => {
    const server = await launchApp({ at: addressOf('matches') });
    await press('Date', 'radio');
    expect(ranksShown()).toEqual([6, 3, 8, 5, 2, 7, 4, 1]);
    await press(/^3\. /);
    await heading('Echo 2 of 8');
    await press('Next echo');
    expect(screen.getByText('Rank 8')).toBeOnTheScreen();
    expect(searchesOf(server)).toHaveLength(1);
  });

  it('searches again with each filter, and offers to clear those that leave nothing', async () => {
    const server = serverThat(({ filters }) => filters.scope === 'symbol' && { matches: [], stats: null });
    await launchApp({ at: addressOf('matches'), server });
    for (const chip of ['Earlier only', 'Similar size', 'Coins', 'BTC only']) await press(chip, 'checkbox');
    expect(await screen.findByText('No close echoes')).toBeOnTheScreen();
    expect(searchesOf(server).at(-1).body.filters).toEqual({
      scope: 'symbol',
      earlierOnly: true,
      similarSize: true,
    });
    await press('Clear filters');
    expect(await screen.findByText('8 echoes')).toBeOnTheScreen();
    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  it('suggests another window when nothing is close', async () => {
    await launchApp({ at: addressOf('matches'), server: serverThat(() => ({ matches: [], stats: null })) });
    expect(await screen.findByText(/Try a different window/)).toBeOnTheScreen();
    await press('Change the window');
    expect(await screen.findByRole('button', { name: 'Find echoes' })).toBeOnTheScreen();
  });
});

it.each([
  ['matches', { length: 5 }],
  ['matches', { scope: 'moon' }],
  ['echo', { symbolId: '<b>' }],
  ['echo', { endT: 9e99 }],
])('refuses the address of %s without a request when it holds %j', async (name, params) => {
  const server = await launchApp({ at: addressOf(name, params) });
  expect(await screen.findByText('This address holds no search')).toBeOnTheScreen();
  expect(searchesOf(server)).toEqual([]);
});

describe.each(['matches', 'echo'])('the address of %s', (name) => {
  it('keeps a free user from a Premium timeframe', async () => {
    const server = await launchApp({ at: addressOf(name, { timeframe: '4h' }) });
    expect(await screen.findByText('4h candles are part of Premium')).toBeOnTheScreen();
    expect(searchesOf(server)).toEqual([]);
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
    expect(await screen.findByText(/of 8 rose/)).toBeOnTheScreen();
  });
});

describe('Echo', () => {
  it('turns pages by swipe and by button', async () => {
    await launchApp({ at: addressOf('echo') });
    await heading('Echo 1 of 8');
    expect(screen.getByRole('button', { name: 'Previous echo' })).toBeDisabled();
    reportPage(1);
    expect(await heading('Echo 2 of 8')).toBeOnTheScreen();
    expect(screen.getByText('95.0%')).toBeOnTheScreen();

    const setPage = jest.spyOn(pager().instance, 'setPageWithoutAnimation');
    await press('Next echo');
    await press('Next echo');
    expect(setPage.mock.calls).toEqual([[2], [3]]);
    // The native pager reports the first of two quick taps only now.
    reportPage(2);
    expect(await heading('Echo 4 of 8')).toBeOnTheScreen();
    reportPage(3);
    reportPage(2);
    expect(await heading('Echo 3 of 8')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Chart of/, { includeHiddenElements: true })).toHaveLength(3);
  });

  it('goes back from an address through its Matches to its Frame, loading neither before', async () => {
    const server = await launchApp({ at: addressOf('echo', { end: 500, sort: 'date' }) });
    await heading('Echo 8 of 8');
    expect(server.requests.filter(({ path }) => path === '/overview')).toEqual([]);
    await press('Back');
    expect(ranksShown()).toEqual([6, 3, 8, 5, 2, 7, 4, 1]);
    await press('Back');
    expect(await screen.findByText('6 Apr – 15 May 2024')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Find echoes' })).toBeOnTheScreen();
  });

  it('says so when the echo named is not among the results', async () => {
    await launchApp({ at: addressOf('echo', { matchId: 'gone' }) });
    expect(await screen.findByText('That echo is not among the results')).toBeOnTheScreen();
    await press('Next echo');
    expect(screen.queryByText('That echo is not among the results')).toBeNull();
  });

  it.each([
    [599, null],
    [594, /^BTC so far, 5 of 20 candles: [+−]/],
    [300, /^What BTC really did next: [+−]/],
  ])('shows as much as has followed a window that ends on candle %d', async (end, words) => {
    await launchApp({ at: addressOf('echo', { end }) });
    await heading('Echo 1 of 8');
    expect(screen.queryAllByLabelText(words ?? /BTC so far|really did/)).toHaveLength(words ? 1 : 0);
  });

  it('gives the interval, the context and a tip for a figure', async () => {
    const stats = { ...outcomeStats(MATCHES), count: 20, upPct: 60 };
    await launchApp({ at: addressOf('echo'), server: serverThat(() => ({ stats })) });
    expect(await screen.findByText(/the 95% interval, 39–78%, holds the usual 57%/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Volatility: This echo Normal, Yours Low, Top 8 Normal 8 of 8/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Not financial advice')).toBeOnTheScreen();
    await press(/^Survivors/);
    expect(screen.getByText(/failed or were delisted are missing/)).toBeOnTheScreen();
  });
});
