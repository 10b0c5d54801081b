import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS, FLAG_FILTERS, HORIZONS, isUnbroken, SCOPES } from '@echoes/core';
import {
  around,
  awkwardCloses,
  copiesIn,
  expectRefusal,
  PATTERN,
  REQUEST,
  SOURCE,
  searcherOf,
  seriesOf,
  walk,
  windowOf,
} from './fixtures';

describe('equals the reference', () => {
  const filters = fc.record(
    {
      scope: fc.constantFrom(...SCOPES),
      symbolIds: fc.array(
        fc.nat(12).map((i) => idOf(i)),
        { minLength: 5 },
      ),
      fromT: fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2002, 0) }),
      toT: fc.integer({ min: Date.UTC(2002, 0), max: Date.UTC(2016, 0) }),
      ...Object.fromEntries(FLAG_FILTERS.map((name) => [name, fc.boolean()])),
    },
    { requiredKeys: [] },
  );
  const searchAtRandom = async (inputs, numRuns) => {
    const searcher = await searcherOf(inputs);
    const lengths = fc.integer({ min: 20, max: 120 });
    const property = (input, place, length, horizon, filters) => {
      const start = place % (input.count - length + 1);
      fc.pre(isUnbroken(input.columns, '1d', start, start + length - 1));
      searcher.match(windowOf(input, start, length, { horizon, filters }));
    };
    fc.assert(
      fc.property(
        fc.constantFrom(...inputs),
        fc.nat(),
        lengths,
        fc.constantFrom(...HORIZONS),
        filters,
        property,
      ),
      { seed: inputs.length, numRuns, endOnFailure: true },
    );
  };
  const idOf = (i) => `${i % 3 === 0 ? 'crypto' : 'stock'}:S${i}`;

  test('on awkward prices', () =>
    searchAtRandom(
      Array.from({ length: 9 }, (_, i) => seriesOf(idOf(i), awkwardCloses(i, 2500), { from: i * 400 })),
      60,
    ));

  test('on many symbols that move together over few dates', () => {
    const market = walk(99, 900);
    const closesOf = (i) => walk(i, 900, 1, 0.02).map((own, day) => own * market[day]);
    return searchAtRandom(
      Array.from({ length: 30 }, (_, i) => seriesOf(idOf(i), closesOf(i))),
      30,
    );
  });

  test('where the best matches fill most of the time, so that only the gaps are searched for more', () =>
    searchAtRandom(
      Array.from({ length: 120 }, (_, i) => seriesOf(idOf(i), walk(i, 700 - i), { from: i })),
      40,
    ));

  test('on series that each miss different days', () => {
    const timesOf = (i) => {
      let day = 0;
      return awkwardCloses(i, 1500).map(
        (close) => (day += 1 + ((Math.floor(Math.log(close) * 1e7) & 7) ** 3 % (2 + 2 * i))) * DAY_MS,
      );
    };
    const inputs = Array.from({ length: 6 }, (_, i) => seriesOf(idOf(i), walk(i, 1500), { t: timesOf(i) }));
    return searchAtRandom(inputs, 30);
  });

  test('on an archive large enough to try several segment widths', () =>
    searchAtRandom(
      Array.from({ length: 40 }, (_, i) => seriesOf(idOf(i), walk(i, 9000))),
      6,
    ));

  test('when the first blocks hold the best matches and so mislead the thresholds', async () => {
    const cycles = Array.from({ length: 1000 }, (_, i) => PATTERN[i % 40]);
    const others = Array.from({ length: 8 }, (_, i) =>
      seriesOf(`stock:S${i}`, walk(i, 990), { from: 1000 + i * 400 }),
    );
    const { matches } = (await searcherOf([seriesOf('stock:CYCLE', cycles), SOURCE, ...others])).match(
      REQUEST,
    );
    expect(matches).toHaveLength(50);
    expect(matches[49].similarity).toBeLessThan(95);
  });
});

describe('finds an exact copy', () => {
  test.each([1e-10, 1e6])('scaled by %d', async (factor) => {
    const copy = seriesOf('stock:A', around(PATTERN.map((close) => close * factor)));
    expect(await copiesIn([copy])).toEqual(['A@100']);
  });

  test.each([1e-250, 1e250])('scaled by %d, whose squares no float64 holds', async (factor) => {
    const copy = seriesOf('stock:A', around(PATTERN.map((close) => close * factor)));
    const { unchecked } = await searcherOf([SOURCE, copy]);
    const { matches } = unchecked.match({ ...REQUEST, filters: { similarSize: true } });
    expect(matches[0]).toMatchObject({ similarity: 100, startT: copy.columns.t[100] });
    expect(matches[1].similarity).toBeLessThan(100);
  });

  test('shifted by 1e8', async () => {
    expect(
      await copiesIn([
        seriesOf(
          'stock:A',
          around(PATTERN).map((close) => close + 1e8),
        ),
      ]),
    ).toEqual(['A@100']);
  });

  test('at tiny prices just after huge ones end', async () => {
    const tiny = around(
      PATTERN.map((close) => close * 1e-11),
      0,
    );
    expect(await copiesIn([seriesOf('stock:A', [...walk(1, 100, 1e9), ...tiny])])).toEqual(['A@100']);
  });

  test('whose moves are far smaller than a step of its block', async () => {
    const faint = PATTERN.map((close) => 100 + close * 1e-7);
    expect(await copiesIn([seriesOf('stock:A', around(faint))])).toEqual(['A@100']);
  });

  test.each([958, 959, 960, 961])(
    'at offset %i, where one block ends and the next begins',
    async (offset) => {
      expect(await copiesIn([seriesOf('stock:A', around(PATTERN, offset))])).toEqual([`A@${offset}`]);
    },
  );
});

describe('a candidate', () => {
  test.each([
    [11, 20, ['A@11']],
    [10, 20, []],
    [11, 19, []],
  ])('with %i candles before it and %i after', async (before, after, expected) => {
    expect(await copiesIn([seriesOf('stock:A', around(PATTERN, before, after))])).toEqual(expected);
  });

  // Each makes a break between candle `at` and the one before. The copy and its horizon are candles 100 to 159.
  const breaks = {
    jump: (closes, at) =>
      seriesOf(
        'stock:A',
        closes.map((close, i) => (i < at ? close / 6 : close)),
      ),
    gap: (closes, at) =>
      seriesOf('stock:A', closes, { t: closes.map((_, i) => (i < at ? i : i + 14) * DAY_MS) }),
    split: (closes, at) => seriesOf('stock:A', closes, { splits: [at] }),
    'flat run': (closes, at) =>
      seriesOf(
        'stock:A',
        at <= 101 ? closes.fill(closes[100], at - 9, at + 1) : closes.fill(closes[at], at - 1, at + 9),
      ),
  };
  test.each(Object.keys(breaks))('may lie beside a %s, but not across one', async (kind) => {
    const copiesAt = (at) => copiesIn([breaks[kind](around(PATTERN), at)]);
    expect(await copiesAt(100)).toEqual(['A@100']);
    expect(await copiesAt(101)).toEqual([]);
    expect(await copiesAt(159)).toEqual([]);
    expect(await copiesAt(160)).toEqual(['A@100']);
  });

  test('never spans two series', async () => {
    const whole = around(PATTERN);
    const halves = [
      seriesOf('stock:A', whole.slice(0, 120)),
      seriesOf('stock:B', whole.slice(120), { from: 120 }),
    ];
    expect(await copiesIn(halves)).toEqual([]);
  });

  test('is never of a pegged coin or another timeframe', async () => {
    const pegged = seriesOf('crypto:A', around(PATTERN), { pegged: true });
    expect(await copiesIn([pegged, seriesOf('stock:B', around(PATTERN), { timeframe: '1w' })])).toEqual([]);
  });

  test.each([
    [-40, ['A@100']],
    [-39, []],
    [39, []],
    [40, ['A@100']],
  ])('%i candles from the source', async (shift, expected) => {
    expect(await copiesIn([seriesOf('stock:A', around(PATTERN), { from: 5000 + shift })])).toEqual(expected);
  });

  test.each([
    [-20, ['A@100']],
    [-19, []],
  ])('is earlier only if its horizon ends by the window’s end (%i)', async (shift, expected) => {
    const copy = seriesOf('stock:A', around(PATTERN), { from: 5000 + shift - 20 });
    expect(await copiesIn([copy], { ...REQUEST, horizon: 40, filters: { earlierOnly: true } })).toEqual(
      expected,
    );
  });

  test.each([
    [0.499, []],
    [0.501, ['A@100']],
    [1.999, ['A@100']],
    [2.001, []],
  ])('of %d times the window’s size', async (factor, expected) => {
    const level = PATTERN.reduce((sum, close) => sum + close) / 40;
    const copy = seriesOf('stock:A', around(PATTERN.map((close) => level + (close - level) * factor)));
    expect(await copiesIn([copy], { ...REQUEST, filters: { similarSize: true } })).toEqual(expected);
  });
});

describe('ranking', () => {
  const copyFrom = (symbolId, from) => seriesOf(symbolId, around(PATTERN), { from });

  test('keeps an overlap of exactly half, and drops one candle more', async () => {
    expect(await copiesIn([copyFrom('stock:A', 0), copyFrom('stock:B', 20)])).toEqual(['B@100', 'A@100']);
    expect(await copiesIn([copyFrom('stock:A', 0), copyFrom('stock:B', 19)])).toEqual(['B@100']);
  });

  test('counts a coin’s weekend candles against a stock’s dates', async () => {
    // The stock's copy runs over days 140 to 193. From day 174, 20 of the coin's candles lie in it.
    expect(await copiesIn([copyFrom('stock:A', 0), copyFrom('crypto:B', 74)])).toEqual(['B@100', 'A@100']);
    expect(await copiesIn([copyFrom('stock:A', 0), copyFrom('crypto:B', 73)])).toEqual(['B@100']);
  });

  test('gives a tie to the later end, then to the smaller symbol id', async () => {
    const copies = [copyFrom('stock:Z', 0), copyFrom('stock:B', 300), copyFrom('stock:A', 300)];
    expect(await copiesIn(copies)).toEqual(['A@100', 'Z@100']);
  });

  test('holds when thousands of spans tie at 100', async () => {
    const lines = [1, 2, 3].map((slope) =>
      seriesOf(
        `stock:L${slope}`,
        Array.from({ length: 2000 }, (_, i) => 50 + slope * i),
      ),
    );
    const { matches } = (await searcherOf(lines)).match(windowOf(lines[0], 0, 23));
    expect(matches.map(({ similarity }) => similarity)).toEqual(Array(50).fill(100));
  });

  test('lists fewer than 50 matches, or none', async () => {
    const zigzag = seriesOf(
      'stock:Z',
      Array.from({ length: 110 }, (_, i) => 10 + (i % 2)),
    );
    const searcher = await searcherOf([zigzag, SOURCE, seriesOf('stock:A', walk(1, 400))]);
    expect(searcher.match(REQUEST).matches.length).toBeLessThan(20);
    expect(searcher.match(windowOf(zigzag, 35, 40))).toMatchObject({ matches: [], stats: null });
    expect(searcher.match({ ...REQUEST, filters: { scope: 'crypto' } })).toMatchObject({
      baseline: { upPct: null },
      searched: { symbols: 0, firstT: null },
    });
  });
});

test('refuses a window that cannot be searched for, with the reason', async () => {
  const closes = [...walk(1, 100), ...Array(40).fill(90), ...walk(2, 100, 900)];
  const [stock, coin, young] = [
    seriesOf('stock:A', closes),
    seriesOf('crypto:USD', walk(3, 200), { pegged: true }),
    seriesOf('stock:NEW', walk(4, 109)),
  ];
  const { match } = (await searcherOf([stock, coin, young])).unchecked;
  const good = windowOf(stock, 0, 40);
  expectRefusal(() => match({ ...good, symbolId: 'stock:NONE' }), 'unknown_symbol');
  expectRefusal(() => match({ ...good, timeframe: '1h' }), 'no_prices');
  expectRefusal(() => match(windowOf(coin, 0, 40)), 'pegged_symbol');
  expectRefusal(() => match(windowOf(young, 0, 40)), 'not_enough_history');
  expectRefusal(() => match({ ...good, length: 41 }), 'window_mismatch');
  expectRefusal(() => match({ ...good, startT: good.startT + 1 }), 'window_mismatch');
  expectRefusal(() => match(windowOf(stock, 100, 40)), 'flat_window');
  expectRefusal(() => match(windowOf(stock, 62, 40)), 'broken_window');
  expectRefusal(() => match(windowOf(stock, 139, 40)), 'broken_window');
  expect(match(windowOf(young, 0, 39)).source).toMatchObject({ trend: null });
  expect(match(windowOf(stock, 61, 40)).source).toMatchObject({ outcome: null });
});
