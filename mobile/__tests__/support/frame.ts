import { act, fireEvent, screen } from '@testing-library/react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { formatDateRange } from '@/lib/format';
import { FAKE_CANDLES } from '../../../testing/fake-server';
import { launchApp } from './app';

const Y = 100;
const measure = (element, width, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { width, height } } });
export const slider = (name) => screen.getByLabelText(name);
export const handleX = (part) => getAnimatedStyle(slider(`Window ${part}`)).transform[0].translateX + 22;
export const barSpacing = (length = 40) => (handleX('end') - handleX('start')) / length;
export const searches = (server) => server.requests.filter(({ path }) => path === '/match');
export const findEchoes = () => screen.getByRole('button', { name: 'Find echoes' });

/** In steps, because React renders only between them. */
export async function wait(ms) {
  const step = Math.max(20, ms / 8);
  for (let left = ms; left > 0; left -= step) await act(() => jest.advanceTimersByTimeAsync(step));
}

export function expectFramed(start, end, timeframe = '1d') {
  expect(
    screen.getByText(formatDateRange(FAKE_CANDLES[start].t, FAKE_CANDLES[end].t, timeframe)),
  ).toBeOnTheScreen();
  expect(screen.getByText(`${end - start + 1} candles`)).toBeOnTheScreen();
}

export async function layOut() {
  measure(await screen.findByTestId('chart'), 390, 400);
  measure(slider('Whole history'), 300, 52);
  await wait(160);
}

export async function openFrame({ end = undefined, ...options } = {}) {
  const endT = end === undefined ? '' : `&endT=${FAKE_CANDLES[end].t}`;
  const server = await launchApp({ at: `app/frame?symbolId=crypto:BTC${endT}`, ...options });
  await layOut();
  return server;
}

export async function drag(from, dx, { velocityX = 0 } = {}) {
  const at = (state, x) => ({ state, x, y: Y, velocityX });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('chart-drag'), [
      at(State.BEGAN, from),
      at(State.ACTIVE, from + Math.sign(dx) * 4),
      at(State.ACTIVE, from + dx / 2),
      at(State.ACTIVE, from + dx),
      at(State.END, from + dx),
    ]),
  );
  await wait(20);
}

/** A finger that stays down while time passes, which fireGestureHandler cannot play. */
export async function putFingerDown(x) {
  const send = (name, at) =>
    act(async () =>
      getByGestureTestId('chart-drag').handlers[name](
        { x: at, y: Y, velocityX: 0, pointerType: PointerType.TOUCH },
        true,
      ),
    );
  await send('onBegin', x);
  return {
    moveTo: async (to) => (await send('onStart', to), await send('onUpdate', to), wait(20)),
    lift: async () => (await send('onEnd', x), await send('onFinalize', x), wait(20)),
  };
}
