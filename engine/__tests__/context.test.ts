import { expect, test } from 'vitest';
import { flagWords, volatilityAt, writeFlags } from '../src/indexing/flags';
import { arena, searcherOf, seriesOf, windowOf } from './fixtures';

test.each([
  [1.00051, 'up'],
  [1.00049, 'flat'],
  [0.99951, 'flat'],
  [0.99949, 'down'],
])('prices that grow by %d a candle trend %s', async (growth, trend) => {
  const series = seriesOf(
    'stock:A',
    Array.from({ length: 110 }, (_, i) => growth ** i),
  );
  expect((await searcherOf([series])).match(windowOf(series, 11, 40)).source.trend).toBe(trend);
});

function labelsOf(rangeAt, closeAt) {
  const c = Float64Array.from({ length: 114 }, (_, i) => closeAt(i));
  const flags = new Int32Array(flagWords(c.length));
  writeFlags(arena, arena.begin({ t: c, c, l: c, h: c.map((close, i) => close + rangeAt(i)) }), flags);
  return Array.from(c, (_, i) => volatilityAt({ flags, count: c.length }, i)).slice(14);
}

test('volatility is low below the 33rd percentile and high above the 66th', () => {
  const thirds = [...Array(33).fill('low'), ...Array(33).fill('normal'), ...Array(34).fill('high')];
  expect(
    labelsOf(
      (i) => i,
      () => 100,
    ),
  ).toEqual(thirds);
});

test('volatility is a share of the close, so a steady range calms as the price rises', () => {
  expect(
    labelsOf(
      () => 5,
      (i) => 100 + i,
    ).at(-1),
  ).toBe('low');
});

test('volatility that never changes is normal', () => {
  expect(
    labelsOf(
      () => 2,
      () => 100,
    ),
  ).toEqual(Array(100).fill('normal'));
});
