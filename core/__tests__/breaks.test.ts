import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadReference } from '../../testing/reference';
import { DAY_MS, firstBreak, outcomeAfter, resolveWindow, suspectedSplits } from '../src';

const days = (count) => Float64Array.from({ length: count }, (_, i) => i * DAY_MS);

describe('a suspected split', () => {
  /** Thirty calm days, then one that moves by `factor`. */
  function prices({ factor, spread = 1.02, turnover = 1, volume = 1000 }) {
    const c = days(40).map((_, i) => (100 + (i % 2) / 100) * (i < 30 ? 1 : factor));
    const h = c.map((close, i) => close * (i === 30 ? spread : 1.02));
    return { t: days(40), h, l: c, c, v: c.map((close, i) => (volume * (i === 30 ? turnover : 1)) / close) };
  }

  it.each([
    [{ factor: 1 / 2 }, true],
    [{ factor: 4 }, true],
    [{ factor: 1.06 / 3 }, true],
    [{ factor: 1.03 / 1.5 }, true],
    [{ factor: 1 / 2, turnover: 2.9 }, true],
    [{ factor: 1 / 2, volume: NaN }, true],
    [{ factor: 1.07 / 3 }, false],
    [{ factor: 1.04 / 1.5 }, false],
    [{ factor: 1 / 2, turnover: 3.1 }, false],
    [{ factor: 1 / 2, spread: 1.11 }, false],
  ])('%j: %s', (day, suspected) => {
    const series = prices(day);
    const splitTimes = suspectedSplits(series);
    expect(splitTimes).toEqual(suspected ? [30 * DAY_MS] : []);
    expect(outcomeAfter({ ...series, splitTimes }, '1d', 25, 10) === null).toBe(suspected);
  });
});

it('finds the first break of any span, and its kind, as the reference does', async () => {
  const step = fc.record({
    factor: fc.constantFrom(1.01, 0.99, 1.02, 6, 1 / 6),
    pause: fc.constantFrom(1, 1, 3, 14, 15),
    repeats: fc.constantFrom(1, 1, 1, 9, 10),
    split: fc.constantFrom(false, false, false, true),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 2 }),
      fc.nat(),
      fc.nat(12),
      async (steps, position, length) => {
        const [times, closes, splitTimes] = [[0], [100], []];
        for (const { factor, pause, repeats, split } of steps) {
          const [time, close] = [times.at(-1) + pause * DAY_MS, closes.at(-1) * factor];
          times.push(...days(repeats).map((day) => time + day));
          closes.push(...Array(repeats).fill(close));
          if (split) splitTimes.push(time);
        }
        const series = { t: Float64Array.from(times), c: Float64Array.from(closes), splitTimes };
        const [{ breakKinds }] = await loadReference([
          { timeframe: '1d', read: async () => series } as never,
        ]);
        const first = position % times.length;
        const index = breakKinds.findIndex((kind, i) => kind && i > first && i <= first + length);
        expect(firstBreak(series, '1d', first, first + length)).toEqual(
          index < 0 ? null : { kind: breakKinds[index], t: times[index] },
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

describe('a request’s window, among 300 candles ten apart', () => {
  const times = Array.from({ length: 300 }, (_, i) => i * 10);
  const resolve = (given) =>
    resolveWindow(times, { symbolId: 'stock:X', timeframe: '1d', horizon: 20, ...given });

  it.each([
    [{}, 2600, 2990],
    [{ length: 20, endT: 1005 }, 810, 1000],
    [{ startT: 995 }, 1000, 1390],
    [{ startT: 1000, endT: 1590 }, 1000, 1590],
  ])('%j runs from %i to %i', (given, startT, endT) => {
    expect(resolve(given)).toMatchObject({
      start: startT / 10,
      window: { startT, endT, length: (endT - startT) / 10 + 1 },
    });
  });

  it.each([
    [{ endT: 385 }, /needs 40 candles, and X has 39 up to there/],
    [{ startT: 2900 }, /has 10 from there/],
    [{ startT: 1000, endT: 1100 }, /first and last of 20 to 120/],
    [{ startT: 995, endT: 1390, length: 40 }, /first and last of 40/],
  ])('%j is refused', (given, reason) => {
    expect(() => resolve(given)).toThrow(reason);
  });
});
