import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gapsIn } from '../src/search/gaps';

const COUNT = 150;
const calendars = fc
  .array(fc.integer({ min: 1, max: 4 }), { minLength: COUNT, maxLength: COUNT })
  .map((steps) =>
    Float64Array.from(steps, (_, i) => steps.slice(0, i + 1).reduce((sum, step) => sum + step)),
  );
const periods = fc
  .tuple(fc.integer({ min: -60, max: 450 }), fc.nat(70))
  .map(([startT, lasts]) => ({ startT, endT: startT + lasts }));
const taken = fc.record({
  matches: fc.array(periods, { maxLength: 6 }),
  window: fc.option(periods, { nil: undefined }),
});

test('the gaps hold just the starts that neither lie mostly in a match nor touch the window', () =>
  fc.assert(
    fc.property(calendars, fc.integer({ min: 5, max: 24 }), taken, (times, length, { matches, window }) => {
      const starts = { from: 3, to: COUNT - length - 5 };
      const listOf = ({ from, to }) => Array.from({ length: to - from }, (_, i) => from + i);
      const within = (start, { startT, endT }) =>
        times.slice(start, start + length).filter((time) => time >= startT && time <= endT).length;
      const open = listOf(starts).filter(
        (start) =>
          matches.every((match) => within(start, match) <= length / 2) && !(window && within(start, window)),
      );
      expect(gapsIn(times, starts, length, { matches, window } as never).flatMap(listOf)).toEqual(open);
    }),
    { seed: 1, numRuns: 300 },
  ));
