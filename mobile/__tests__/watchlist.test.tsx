import { DAY_MS, Refusal } from '@echoes/core';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { priceAge } from '@/lib/priceAge';
import { rememberSymbol } from '@/services/preferences';
import { queryCache } from '@/services/queryCache';
import { eraseStoredState } from '@/services/storedState';
import { useStarredSymbols } from '@/src/features/market/watchlist';
import { rememberSearch } from '@/src/features/matches';
import { createFakeServer, FAKE_CANDLES, FAKE_SYMBOLS } from '../../testing/fake-server';
import { launchApp, press, setOnline } from './support/app';

const [BTC, AAPL] = FAKE_SYMBOLS;
const LAST_T = FAKE_CANDLES.at(-1).t;
const FIGURES = /Best echo 97\.0% · \d+ of 20 rose, \w+ normal \(57%\)/;

const madeUp = (ticker) => ({ ...AAPL, id: `stock:${ticker}`, ticker, name: `${ticker} Inc` });
const type = (text) => fireEvent.changeText(screen.getByLabelText('Search by ticker or name'), text);
const starred = () => useStarredSymbols.getState().symbols.map(({ ticker }) => ticker);
const rowsOf = (ticker) => screen.queryAllByRole('button', { name: new RegExp(`^${ticker}`) });

it('stars a search result, and shows its figures on Market', async () => {
  await launchApp();
  type('apple');
  await press('Watch AAPL', 'checkbox');
  await press('Clear search');
  await screen.findAllByText(FIGURES);
  expect(rowsOf('AAPL')).toHaveLength(2);
  const [before, last] = FAKE_CANDLES.slice(-2).map(({ c }) => c);
  const change = `${last > before ? '▲' : '▼'} ${Math.abs(100 * (last / before - 1)).toFixed(1)}%`;
  expect(rowsOf('AAPL')[0]).toHaveTextContent(last.toFixed(2) + change, { exact: false });
});

it('takes a symbol off while editing, where it can be put back, and is cleared by a deletion', async () => {
  await useStarredSymbols.setState({ symbols: [BTC, AAPL] });
  await launchApp();
  await press('Edit watchlist');
  await press('Watch BTC', 'checkbox');
  expect(starred()).toEqual(['AAPL']);
  await press('Watch BTC', 'checkbox');
  expect(starred()).toEqual(['AAPL', 'BTC']);
  await act(eraseStoredState);
  expect(starred()).toEqual([]);
});

it('refuses a 31st symbol, and says why', async () => {
  await useStarredSymbols.setState({ symbols: Array.from({ length: 30 }, (_, i) => madeUp(`S${i}`)) });
  await launchApp();
  type('apple');
  await press('Watch AAPL', 'checkbox');
  expect(await screen.findByText(/^The watchlist holds 30 symbols/)).toBeOnTheScreen();
  expect(starred()).not.toContain('AAPL');
});

it('opens the window that a row describes, whatever was remembered', async () => {
  rememberSearch({ length: 60, horizon: 40 });
  const server = await launchApp();
  await screen.findAllByText(FIGURES);
  await press(/^AAPL/);
  await waitFor(() => expect(server.requests.map(({ path }) => path)).toContain('/match'));
  expect(server.requests.findLast(({ path }) => path === '/match').body).toMatchObject({
    symbolId: AAPL.id,
    endT: LAST_T,
    length: 40,
    horizon: 20,
  });
});

it('shows rows before their figures, and gives a symbol that cannot be searched its own reason', async () => {
  const codes = { YOUNG: 'not_enough_history', PEG: 'pegged_symbol', GONE: 'unknown_symbol' };
  await useStarredSymbols.setState({ symbols: [...Object.keys(codes).map(madeUp), AAPL] });
  const server = createFakeServer();
  const summarise = server.routes['GET /summaries'];
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  server.routes['GET /summaries'] = async (request) => {
    await answered;
    const { summaries } = summarise(request);
    for (const { symbolId, error } of summaries) if (error) error.code = codes[symbolId.slice(6)];
    return { summaries };
  };
  await launchApp({ server });
  expect(rowsOf('YOUNG')[0]).toHaveTextContent(/Looking for echoes/);
  answer();
  await screen.findAllByText(FIGURES);
  expect(rowsOf('YOUNG')[0]).toHaveTextContent(/Not enough history/);
  expect(rowsOf('PEG')[0]).toHaveTextContent(/is pegged/);
  expect(rowsOf('GONE')[0]).toHaveTextContent(/No longer on this server/);
  expect(rowsOf('AAPL')[0]).toHaveTextContent(FIGURES);
});

it('shows the last figures with their date after a restart offline', async () => {
  await useStarredSymbols.setState({ symbols: [AAPL] });
  await launchApp();
  await screen.findAllByText(FIGURES);
  expect(screen.queryByText(/As of/)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  await screen.unmountAsync();
  queryCache.clear();

  onlineManager.setOnline(false);
  rememberSymbol(BTC);
  await launchApp();
  expect(await screen.findAllByText(/rose.* As of 22 Aug 2024/)).toHaveLength(2);
  await setOnline(true);
  await screen.findByText('Popular coins');
  expect(screen.queryByText(/As of/)).toBeNull();
});

it('shows a failed search in place of the recents', async () => {
  rememberSymbol(BTC);
  const server = await launchApp();
  await screen.findByText('Popular coins');
  server.routes['GET /symbols'] = () => Promise.reject(new Refusal('busy', ''));
  type('apple');
  expect(await screen.findByText('The server is busy')).toBeOnTheScreen();
  expect(screen.queryByText('Recent')).toBeNull();
});

it('says that a symbol which the server knows has no prices there', async () => {
  const server = await launchApp();
  await screen.findByText('Popular coins');
  const missing = [{ id: 'stock:NVDA', kind: 'stock', ticker: 'NVDA', name: 'Nvidia' }];
  server.routes['GET /symbols'] = () => ({ symbols: [], missing, starter: true });
  type('nvda');
  expect(await screen.findByText('No symbols found')).toBeOnTheScreen();
  expect(screen.getByText('Nvidia has no prices on this server yet.')).toBeOnTheScreen();
});

it.each([
  [7.9, null],
  [8, '8 days old'],
  [100, '3 months old'],
  [1000, '2 years old'],
])('calls prices from %d days ago %p', async (days, age) => {
  jest.setSystemTime(LAST_T + days * DAY_MS);
  expect(priceAge(LAST_T)).toBe(age);
  await launchApp();
  await screen.findAllByText(FIGURES);
  expect(screen.getByText(`Daily prices to 22 Aug 2024${age ? ` · ${age}` : ''}`)).toBeOnTheScreen();
});

it('dates a row whose prices stopped before the others', async () => {
  const server = createFakeServer();
  const summarise = server.routes['GET /summaries'];
  server.routes['GET /summaries'] = (request) => {
    const { summaries } = summarise(request);
    summaries.find(({ symbolId }) => symbolId === AAPL.id).window.endT -= 10 * DAY_MS;
    return { summaries };
  };
  jest.setSystemTime(LAST_T + DAY_MS);
  await launchApp({ server });
  await screen.findAllByText(FIGURES);
  expect(rowsOf('AAPL')[0]).toHaveTextContent(/As of 12 Aug 2024 · 11 days old/);
  expect(rowsOf('BTC')[0]).not.toHaveTextContent(/As of/);
});
