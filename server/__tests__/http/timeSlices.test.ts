import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { makeColumns, toCandles } from '../../src/archive/columns';
import { CANDLES_PER_CHUNK, STALL_MS, streamCandles, yieldIfSliceSpent } from '../../src/http/timeSlices';

const columnsOf = (length) =>
  makeColumns((name) => Float64Array.from({ length }, (_, i) => (name === 'v' ? NaN : i / 7)));

it.each([0, CANDLES_PER_CHUNK + 1, 2 * CANDLES_PER_CHUNK])(
  'streams %i candles as their plain JSON',
  async (length) => {
    const columns = columnsOf(length);
    const rest = { symbol: { name: 'Estée "]}' }, firstIndex: 3 };
    expect(await text(streamCandles({ columns, ...rest } as never))).toBe(
      JSON.stringify({ candles: toCandles(columns), ...rest }),
    );
  },
);

it('gives up on a reader that has stalled', () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const json = streamCandles({ columns: columnsOf(5000) } as never);
  vi.advanceTimersByTime(STALL_MS - 1);
  expect(json.destroyed).toBe(false);
  vi.advanceTimersByTime(1);
  expect(json.destroyed).toBe(true);
});

it('lets the event loop run in the midst of a burst of answers, which keep their order', async () => {
  let now = performance.now() + 1000;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
  onTestFinished(() => clock.mockRestore());
  const order = [];
  const answer = async (name) => {
    await yieldIfSliceSpent();
    if (order.push(name) === 1) setImmediate(() => order.push('loop'));
    now += 0.3;
  };
  await Promise.all(['a', 'b', 'c', 'd'].map(answer));
  expect(order).toEqual(['a', 'b', 'loop', 'c', 'd']);
});
