import fc from 'fast-check';
import { expect, it } from 'vitest';
import { makeColumns, toCandles } from '../../src/archive/columns';
import { selectCandles, downsampleCloses } from '../../src/market/candles';

const columnsOf = (closes) =>
  makeColumns((name) => Float64Array.from(closes, (close, i) => (name === 't' ? i * 10 : close)));
const closes = (maxLength) =>
  fc.array(fc.integer({ min: 1, max: 999 }), { minLength: 1, maxLength, size: 'max' });
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });

it('selects the candles that a plain filter would', () => {
  const time = maybe(fc.integer({ min: -20, max: 320 }));
  const range = fc.record({ from: time, to: time, limit: maybe(fc.integer({ min: 1, max: 40 })) });
  fc.assert(
    fc.property(closes(30), range, (values, { from, to, limit }) => {
      const all = toCandles(columnsOf(values));
      const expected = all.filter(({ t }) => !(t < from) && !(t > to)).slice(-limit);
      const { columns, firstIndex } = selectCandles(columnsOf(values), { from, to, limit });
      const candles = toCandles(columns);
      expect(candles).toEqual(expected);
      expect(all.slice(firstIndex, firstIndex + candles.length)).toEqual(expected);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('thins a history to a few hundred real closes that keep its ends and extremes', () => {
  fc.assert(
    fc.property(closes(3000), (values) => {
      const points = downsampleCloses(columnsOf(values));
      const [indexes, kept] = [points.map(({ index }) => index), points.map(({ c }) => c)];
      expect(points).toEqual(indexes.map((index) => ({ index, t: index * 10, c: values[index] })));
      expect(indexes).toEqual([...new Set(indexes)].sort((a, b) => a - b));
      expect([indexes[0], indexes.at(-1)]).toEqual([0, values.length - 1]);
      expect([Math.min(...kept), Math.max(...kept)]).toEqual([Math.min(...values), Math.max(...values)]);
      expect(points.length).toBeLessThanOrEqual(402);
      expect(points.length).toBeGreaterThanOrEqual(Math.min(values.length, 100));
    }),
    { seed: 1, numRuns: 30 },
  );
});
