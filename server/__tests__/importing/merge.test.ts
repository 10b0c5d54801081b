import { HOUR_MS, type Candle } from '@echoes/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toCandles } from '../../src/archive/columns';
import { merge, sameCandles } from '../../src/importing/series/merge';
import { at, columnsOf, scaled, walk } from './support';

const HISTORY = walk(100);

function merged(stored: Candle[], incoming: Candle[]) {
  return toCandles(merge(columnsOf(stored), columnsOf(incoming)).candles);
}

const withClose = (candles: Candle[], index: number, factor: number) =>
  candles.with(index, { ...candles.at(index)!, c: candles.at(index)!.c * factor });

test('a split since the last import leaves no cliff, whichever file comes first', () => {
  const [old, recent] = [HISTORY.slice(0, 70), scaled(HISTORY.slice(60), 0.25)];
  expect(merged(old, recent)).toEqual(scaled(HISTORY, 0.25));
  expect(merged(recent, old)).toEqual(scaled(HISTORY, 0.25));
});

test.each([0, 2, 5])('a corrected close, %i candles into the overlap, rescales nothing', (index) => {
  const update = withClose(HISTORY.slice(40), index, 1.005);
  expect(merged(HISTORY.slice(0, 70), update)).toEqual([...HISTORY.slice(0, 40), ...update]);
});

test('an unadjusted file cannot put its split into an adjusted series', () => {
  const unadjusted = [...scaled(HISTORY.slice(10, 85), 2), ...HISTORY.slice(85)];
  expect(() => merged(HISTORY.slice(0, 90), unadjusted)).toThrow(/leave unadjusted/);
});

test('closes that stand still are one instrument, as they keep one ratio', () => {
  const halted = HISTORY.map((candle, i) => (i >= 60 && i < 70 ? { ...candle, c: HISTORY[60].c } : candle));
  expect(merged(halted.slice(0, 70), halted.slice(60))).toEqual(halted);
  expect(merged(halted.slice(0, 70), scaled(halted.slice(60), 4))).toEqual(scaled(halted, 4));
});

test('a last candle that was saved while open is replaced, and does not count against the file', () => {
  expect(merged(withClose(HISTORY.slice(0, 70), -1, 1.3), HISTORY.slice(64))).toEqual(HISTORY);
});

test('on shared dates the series that ends later wins, or else the new file', () => {
  const corrected = withClose(HISTORY, 50, 1.01);
  expect(merged(HISTORY, corrected)).toEqual(corrected);
  expect(merged(HISTORY, corrected.slice(0, 90))).toEqual(HISTORY);
});

test("another vendor's closes pass, and another instrument's do not", () => {
  const vendor = HISTORY.map((candle, i) => ({ ...candle, c: candle.c * (1 + (i % 3) / 2000) }));
  expect(merged(HISTORY, vendor)).toEqual(vendor);
  expect(() => merged(HISTORY, walk(100, { seed: 99 }))).toThrow(/another instrument.*--replace/);
});

test.each([70, 67])('with too little overlap, from candle %i, a split-sized jump is refused', (start) => {
  expect(merged(HISTORY.slice(0, 70), HISTORY.slice(start))).toEqual(HISTORY);
  expect(() => merged(HISTORY.slice(0, 70), scaled(HISTORY.slice(start), 2 / 3))).toThrow(/overlaps/);
});

test('a real crash inside a short overlap is no split', () => {
  const crashed = [...HISTORY.slice(0, 70), ...scaled(HISTORY.slice(70), 0.48)];
  expect(merged(crashed.slice(0, 70), crashed.slice(68))).toEqual(crashed);
});

test('across a gap of months, a jump may be a split or another holder of the ticker', () => {
  const later = walk(10, { start: at('2021-01-01') });
  expect(merged(HISTORY, later)).toEqual([...HISTORY, ...later]);
  expect(() => merged(HISTORY, scaled(later, 3))).toThrow(/overlaps/);
});

test('hours on another grid are not woven in', () => {
  const hours = (start: string) => walk(20, { start: at(start), step: HOUR_MS });
  expect(() => merged(hours('2024-01-02T14:00'), hours('2024-01-02T14:30'))).toThrow(/other minutes/);
});

test('any two parts of one history merge into their union, and merging again changes nothing', () => {
  const part = fc.subarray(HISTORY, { minLength: 1 });
  fc.assert(
    fc.property(part, part, (stored, incoming) => {
      const result = merged(stored, incoming);
      expect(result).toEqual(
        HISTORY.filter((candle) => stored.includes(candle) || incoming.includes(candle)),
      );
      expect(sameCandles(columnsOf(merged(result, incoming)), columnsOf(result))).toBe(true);
    }),
    { seed: 5, numRuns: 200 },
  );
});

test.each([1.01, 0.9, 2])('ten candles merge with any one close corrected by ×%d', (factor) => {
  for (let index = 0; index < 10; index++) {
    const update = withClose(HISTORY.slice(90), index, factor);
    expect(merged(HISTORY, update)).toEqual([...HISTORY.slice(0, 90), ...update]);
    expect(merged(HISTORY, scaled(update, 0.5))).toEqual(scaled([...HISTORY.slice(0, 90), ...update], 0.5));
  }
});

test('four in five closes must keep one ratio, and a refusal says what --replace would cost', () => {
  const corrected = (...indices: number[]) =>
    indices.reduce((candles, index) => withClose(candles, index, 1.05), HISTORY.slice(89));
  expect(merged(HISTORY, corrected(2, 6))).toHaveLength(100);
  expect(() => merged(HISTORY, corrected(2, 6, 8))).toThrow(/another instrument.*drop 89 candles/);
});

test('volumes follow a split where the source adjusts them', () => {
  const split = scaled(HISTORY, 0.5).map((candle) => ({ ...candle, v: 2 * candle.v }));
  expect(merged(HISTORY.slice(0, 90), split.slice(80))).toEqual(split);
});
