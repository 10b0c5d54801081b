import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { fakeMatches } from '../../testing/fake-server';
import {
  bandOf,
  compareWithBaseline,
  isMostlyTrend,
  matchesCsv,
  moveAtScale,
  oneIn,
  outcomeStats,
  rangeByStep,
  rangeOf,
  scaledMoves,
  summariseTrials,
  withScale,
} from '../src';

const ranked = (moves) => moves.map((forwardReturnPct) => ({ forwardReturnPct }));
const upTo = (count) => Array.from({ length: count }, (_, i) => i + 1);
const near = (values) => values.map((value) => expect.closeTo(value, 9));

describe('the range', () => {
  it('doubles the log moves of an echo that is half as wild', () => {
    const [echo] = withScale([{ path: [100, 110, 100, 110, 50], length: 3 }], [100, 121, 100]);
    expect(echo.scale).toBeCloseTo(2, 12);
    expect(scaledMoves(echo)).toEqual(near([0, 21, -75]));
  });

  it('puts percentile p at p × (n + 1) among the top 20', () => {
    expect(Object.values(rangeOf(ranked(upTo(50))))).toEqual(near([2.1, 5.25, 10.5, 15.75, 18.9]));
    expect(Object.values(rangeOf(ranked(upTo(9))))).toEqual(near([1, 2.5, 5, 7.5, 9]));
  });

  it('does not exist for eight matches', () => {
    expect([rangeOf(fakeMatches(40, 20, 8)), rangeByStep(fakeMatches(40, 20, 8))]).toEqual([null, []]);
  });

  it('is drawn from no move at all to the very range of the answer', () => {
    const closes = fc.uniqueArray(fc.integer({ min: 80, max: 125 }), { minLength: 20 });
    fc.assert(
      fc.property(closes, fc.integer({ min: 9, max: 30 }), (window, count) => {
        const matches = withScale(fakeMatches(window.length, 10, count), window);
        const steps = rangeByStep(matches);
        expect([steps.length, Object.values(steps[0]), steps[10]]).toEqual([
          11,
          [0, 0, 0, 0, 0],
          rangeOf(matches),
        ]);
      }),
      { seed: 1 },
    );
  });

  it('stays a number that JSON can hold at any scale', () => {
    expect([moveAtScale(10, 1e6), moveAtScale(-10, 1e6)]).toEqual([Number.MAX_SAFE_INTEGER, -100]);
  });
});

describe('a track record', () => {
  const range = { p10: -8, p25: -3, median: 1, p75: 5, p90: 10 };
  const trials = (count, upPct, realisedPct) => Array(count).fill({ upPct, range, realisedPct });

  it('counts a move on a band’s edge as held', () => {
    const bands = [-8.1, -8, -3, 5, 10, 10.1].map((realisedPct) => bandOf({ range, realisedPct }));
    expect(bands.join(' ')).toBe('outside outer middle middle outer outside');
  });

  it('judges calls alone, and a move of 0 as down', () => {
    const all = [...trials(1, 65, 4), ...trials(2, 35, 0), ...trials(1, 70, -7), ...trials(4, 60, 20)];
    expect(summariseTrials(all)).toEqual({
      count: 8,
      middleHeldPct: 37.5,
      outerHeldPct: 50,
      calls: 4,
      callsRightPct: 75,
      alwaysUpPct: 25,
      beatsChance: false,
    });
  });

  it('beats chance only by doing better than one constant answer would', () => {
    expect(summariseTrials(trials(80, 70, 1)).beatsChance).toBe(false);
    expect(summariseTrials(trials(80, 30, -1)).beatsChance).toBe(false);
    expect(summariseTrials([...trials(40, 70, 1), ...trials(40, 30, -1)]).beatsChance).toBe(true);
    expect(summariseTrials([])).toMatchObject({
      middleHeldPct: null,
      callsRightPct: null,
      beatsChance: false,
    });
  });
});

it('gives a frequency to two digits', () => {
  expect([0.2913, 19, 0.00098, 0, null].map((sharePct) => oneIn({ sharePct }))).toEqual([
    340,
    5,
    100_000,
    null,
    null,
  ]);
});

it('calls a steady rise or fall a trend, but not a V', () => {
  const shapes = [(i) => i + Math.sin(i), (i) => 99 - i, (i) => Math.abs(i - 15)];
  expect(shapes.map((shape) => isMostlyTrend(upTo(40).map(shape)))).toEqual([true, true, false]);
});

it('tells a share that differs from the baseline from one that may be chance', () => {
  const risen = (count) => outcomeStats(ranked(upTo(20).map((i) => (i <= count ? 1 : -1))));
  expect([6, 11, 15, 16].map((count) => compareWithBaseline(risen(count), { upPct: 57 }))).toEqual([
    'lower',
    'same',
    'same',
    'higher',
  ]);
});

it('writes matches as one table in which names stay text and losses stay numbers', () => {
  const names = ['=HYPERLINK("x")', '@SUM(1)\n2', 'Estée, "Inc."'];
  const matches = fakeMatches(20, 10, 3).map((match, i) => ({
    ...match,
    name: names[i],
    forwardReturnPct: -50,
    scale: 2,
  }));
  const window = {
    symbolId: 'crypto:BTC',
    timeframe: '1h',
    startT: 0,
    endT: 3_600_000,
    length: 20,
    horizon: 10,
  } as const;
  const { data, errors } = Papa.parse(matchesCsv([{ window, matches }]), { header: true });
  expect(errors).toEqual([]);
  expect(data).toMatchObject(
    [`'${names[0]}`, `'${names[1]}`, names[2]].map((name, i) => ({
      name,
      rank: `${i + 1}`,
      window_end: '1970-01-01T01:00:00Z',
      move_pct: '-50',
      move_at_window_size_pct: '-75',
      note: 'Not financial advice',
    })),
  );
});
