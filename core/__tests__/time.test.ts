import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countBefore, indexAtOrBefore } from '../src';

it('finds a time among candles as a plain scan does', () => {
  const time = fc.integer({ min: -20, max: 20 });
  const ascending = fc.uniqueArray(time).map((times) => times.sort((a, b) => a - b));
  const sought = fc.oneof(time, fc.constantFrom(-Infinity, Infinity));
  fc.assert(
    fc.property(ascending, sought, fc.nat(), fc.nat(), (times, at, a, b) => {
      expect(indexAtOrBefore(times, at)).toBe(times.filter((t) => t <= at).length - 1);
      const [from, to] = [a, b].map((n) => n % (times.length + 1)).sort((x, y) => x - y);
      expect(countBefore(times, at, from, to)).toBe(times.slice(from, to).filter((t) => t < at).length);
    }),
    { seed: 1, numRuns: 500 },
  );
});
