import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { CANDLES_PER_CHUNK, streamCandles, yieldIfSliceSpent } from '../../src/http/timeSlices';

it.each([CANDLES_PER_CHUNK + 1, 2 * CANDLES_PER_CHUNK])(
  'streams %i candles as their plain JSON',
  async (length) => {
    const candles = Array.from({ length }, (_, t) => ({ t, o: 1, h: 2, l: 0.5, c: t / 7, v: null }));
    const answer = { candles, symbol: { name: 'Estée "]}' }, firstIndex: 3 };
    expect(await text(streamCandles(answer as never))).toBe(JSON.stringify(answer));
  },
);

it('lets the event loop run in the midst of a burst of answers, which keep their order', async () => {
  let now = performance.now() + 1000;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
  onTestFinished(() => clock.mockRestore());
  const order = [];
  const answer = async (name) => {
    await yieldIfSliceSpent();
    if (order.push(name) === 1) setImmediate(() => order.push('loop'));
    now += 2;
  };
  await Promise.all(['a', 'b', 'c', 'd'].map(answer));
  expect(order).toEqual(['a', 'b', 'loop', 'c', 'd']);
});
