import { DAY_MS } from '@echoes/core';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { eraseEverything } from '@/src/features/settings/erasure';
import { launchApp, press } from './support/app';

it('searches for a drawn stroke, and gives a free user the next search at midnight', async () => {
  const server = await launchApp({ at: 'app/shapes' });
  const rising = Array.from({ length: 20 }, (_, i) => ({ state: State.ACTIVE, x: 10 * i, y: 190 - 5 * i }));
  await act(async () => fireGestureHandler(getByGestureTestId('draw'), rising));
  await act(() => jest.advanceTimersByTimeAsync(0));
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

it("forgets the last search when the user's data is deleted, and gives no second free one", async () => {
  await launchApp({ at: 'app/shapes' });
  await press('V recovery', 'radio');
  await press('Search');
  await press('Back');
  await screen.findByText('Last results');
  await act(eraseEverything);
  await press('I understand');
  expect(screen.queryByText('Last results')).toBeNull();
  expect(screen.getByText('0 free searches left today')).toBeOnTheScreen();
});
