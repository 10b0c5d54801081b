import { DAY_MS } from '@echoes/core';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { eraseEverything } from '@/src/features/settings/erasure';
import { launchApp, press, setOnline } from './support/app';

async function draw(points) {
  const rising = Array.from({ length: points }, (_, i) => ({
    state: State.ACTIVE,
    x: 10 * i,
    y: 190 - 5 * i,
  }));
  await act(async () => fireGestureHandler(getByGestureTestId('draw'), rising));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const searches = (server) => server.requests.filter(({ path }) => path === '/shape').map(({ body }) => body);

it('searches for a drawn stroke, and gives a free user the next search at midnight', async () => {
  const server = await launchApp({ at: 'app/shapes' });
  await draw(20);
  await press('History', 'radio');
  await press('Search');
  expect(await screen.findByText('8 episodes in history')).toBeOnTheScreen();
  const { points } = server.requests.find(({ path }) => path === '/shape').body;
  expect([points.length, points[63] - points[0]]).toEqual([64, 95]);

  await press('Back');
  expect(await screen.findByText('0 free searches left today')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(DAY_MS + DAY_MS / 24));
  expect(screen.getByText('1 free search left today')).toBeOnTheScreen();
});

it("forgets the shape and the last search when the user's data is deleted, and gives no second free one", async () => {
  await launchApp({ at: 'app/shapes' });
  await press('V recovery', 'radio');
  await press('Search');
  await press('Back');
  await screen.findByText('Last results');
  await act(eraseEverything);
  await press('I understand');
  await press('Shape Search', 'tab');
  expect(screen.queryByText('Last results')).toBeNull();
  expect(screen.getByRole('radio', { name: 'V recovery' })).not.toBeChecked();
  expect(screen.getByText('0 free searches left today')).toBeOnTheScreen();
});

it('keeps a drawing through a stray touch, and searches the chosen length', async () => {
  const server = await launchApp({ at: 'app/shapes' });
  await draw(20);
  await draw(3);
  expect(screen.getByText('Draw a longer shape')).toBeOnTheScreen();
  await press('3 mo', 'radio');
  await press('Search');
  const [{ points, spans }] = searches(server);
  expect([points[63] - points[0], spans]).toEqual([95, [60, 90]]);
});

it('leaves the user on the tab that they went to during a slow search', async () => {
  const server = await launchApp({ at: 'app/shapes' });
  const answer = server.routes['POST /shape'];
  server.routes['POST /shape'] = (request) =>
    new Promise((resolve) => setTimeout(() => resolve(answer(request)), 9000));
  await press('V recovery', 'radio');
  await press('History', 'radio');
  await press('Search');
  await press('Settings', 'tab');
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.queryByText('8 episodes in history')).toBeNull();
  await press('Shape Search', 'tab');
  await press('Last results');
  expect(await screen.findByText('Top 8, after 20 candles')).toBeOnTheScreen();
  expect(screen.getByText(/^Up\s\d+% · Down\s\d+%$/)).toBeOnTheScreen();
});

it('keeps the last results for offline, through a long wait and searches that find nothing', async () => {
  const server = await launchApp({ at: 'app/shapes', tier: 'premium' });
  await press('V recovery', 'radio');
  await press('History', 'radio');
  await press('Search');
  await press('Back');
  const answer = server.routes['POST /shape'];
  server.routes['POST /shape'] = async (request) => {
    const { searched, ...rest } = await answer(request);
    return { ...rest, matches: [], stats: null, searched: { ...searched, symbols: 3 } };
  };
  for (let i = 0; i < 2; i++) {
    await press('Search');
    await screen.findByText(/^3 symbols were searched/);
  }
  await act(() => jest.advanceTimersByTimeAsync(DAY_MS / 24));
  await setOnline(false);
  await press('Last results');
  expect(await screen.findByText('8 episodes in history')).toBeOnTheScreen();
});

it("dates Today's results by their own last candles", async () => {
  const server = await launchApp({ at: 'app/shapes' });
  const answer = server.routes['POST /shape'];
  server.routes['POST /shape'] = async (request) => {
    const { matches, searched } = await answer(request);
    return {
      mode: 'today',
      stats: null,
      baseline: null,
      matches: [
        {
          ...matches[0],
          forwardReturnPct: null,
          maxUpPct: null,
          maxDownPct: null,
          endT: Date.UTC(2020, 3, 17),
        },
      ],
      searched: { ...searched, lastT: Date.UTC(2025, 11, 31) },
    };
  };
  await press('V recovery', 'radio');
  await press('Search');
  expect(await screen.findByText(/end on 17 Apr 2020. The newest is \d+ years old/)).toBeOnTheScreen();
  expect(screen.queryByText(/Dec 2025/)).toBeNull();
});
