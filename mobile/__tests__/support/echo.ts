import { screen } from '@testing-library/react-native';
import { createFakeServer, FAKE_CANDLES } from '../../../testing/fake-server';

/** The address of a screen for Bitcoin's 40 candles up to candle `end`. */
export function addressOf(name, { end = 599, ...params } = {}) {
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

/** A fake server whose answer on one route takes the fields that `alter` gives for it. */
export function serverThat(alter, route = 'POST /match') {
  const server = createFakeServer();
  const usual = server.routes[route];
  server.routes[route] = async (request) => {
    const answer = usual(request);
    return { ...answer, ...(await alter(answer)) };
  };
  return server;
}

export const heading = (name) => screen.findByRole('heading', { name });
export const requestsTo = (server, wanted) => server.requests.filter(({ path }) => path === wanted);
