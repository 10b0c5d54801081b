import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import SqliteStorage from 'expo-sqlite/kv-store';
import { queryCache } from '@/services/queryCache';
import { createFakeServer, FAKE_CANDLES } from '../../testing/fake-server';
import released from './released/0.1.0.json';
import { launchApp, press } from './support/app';

const WEB_PAGE = '<!doctype html><title>Sign in to this network</title>';
const SEARCH = `symbolId=crypto:BTC&timeframe=1d&startT=${FAKE_CANDLES[560].t}&endT=${FAKE_CANDLES[599].t}&length=40&horizon=20`;

it.each([
  ['GET /symbols', '', 'Popular coins'],
  ['POST /match', `app/matches?${SEARCH}`, '8 echoes'],
  ['GET /candles', 'app/frame?symbolId=crypto:BTC', 'Find echoes'],
])('takes a web page from %s for a failure, stores none of it, and recovers', async (route, at, text) => {
  const server = createFakeServer();
  const answer = server.routes[route];
  server.routes[route] = () => WEB_PAGE;
  await launchApp({ server, at });
  await screen.findByText("Can't reach the server");
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(SqliteStorage.getItemSync('echoes.cache')).not.toContain('doctype');
  server.routes[route] = answer;
  await press('Try again');
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('takes a web page from POST /shape for a failure', async () => {
  const server = await launchApp({ at: 'app/shapes' });
  server.routes['POST /shape'] = () => WEB_PAGE;
  await press('Double bottom', 'radio');
  await press(/^Search/);
  await screen.findByText("Can't reach the server");
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it.each(['matches', 'shapes', 'series', 'overview', 'windowCandles'])(
  'drops a web page that an earlier release cached as %s, and keeps the other answers',
  async (kind) => {
    const cache = JSON.parse(released['echoes.cache']);
    const { queries } = cache.clientState;
    queries.find(({ queryKey }) => queryKey[0] === kind).state.data = WEB_PAGE;
    jest.setSystemTime(cache.timestamp);
    SqliteStorage.setItemSync('echoes.cache', JSON.stringify(cache));
    onlineManager.setOnline(false);
    await launchApp();
    const lost = queries
      .map(({ queryKey }) => queryKey[0])
      .filter((stored) => !queryCache.getQueriesData({ queryKey: [stored] }).some(([, data]) => data));
    expect(lost).toEqual([kind]);
  },
);
