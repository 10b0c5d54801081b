import { describe, expect, test } from 'vitest';
import { FLAG_FILTERS } from '@echoes/core';
import { findEpisodes } from '../src/search/episodes';
import { criteriaFor } from '../src/search/filters';
import { spanOf } from '../src/search/span';
import { around, copiesIn, PATTERN, REQUEST, searcherOf, seriesOf, SOURCE, walk, windowOf } from './fixtures';

/** They move together on one calendar, so most spans have close rivals. */
const market = walk(99, 3000);
const stocks = Array.from({ length: 24 }, (_, i) =>
  seriesOf(
    `stock:S${i}`,
    walk(i, 3000, 1, 0.01 + i / 400).map((own, day) => own * market[day]),
  ),
);
const searcher = await searcherOf(stocks);

describe('a span that a filter refuses beats no rival on its dates', () => {
  test.each(FLAG_FILTERS)('under %s', (name) => {
    for (const [i, stock] of stocks.slice(0, 6).entries()) {
      const window = windowOf(stock, 1500 + 200 * i, 20 + 9 * i);
      const { matches } = searcher.match({ ...window, filters: { [name]: true } });
      expect(matches.length).toBeGreaterThan(0);
      expect(matches).not.toEqual(searcher.unchecked.match(window).matches);
    }
  });

  test('under a filter that the kernel knows nothing of', async () => {
    const copy = seriesOf('stock:A', around(PATTERN));
    const close = seriesOf('stock:B', around(PATTERN.map((price, i) => price + (i % 2))));
    const { context } = await searcherOf([SOURCE, copy, close]);
    const window = spanOf(context.index.byTimeframe['1d'].get(SOURCE.symbolId), 100, 40);
    const accepts = ({ series }) => series.ticker === 'B';
    const [best] = findEpisodes(context, { ...criteriaFor(context.index, window, 20), accepts }, 50).episodes;
    expect([best.series.ticker, best.start]).toEqual(['B', 100]);
  });
});

test.each([
  [0, 0, ['A@100']],
  [1, 0, []],
  [0, -1, []],
])('dates hold a candidate’s own candles, both ends included (%i, %i ms)', async (from, to, expected) => {
  const copy = seriesOf('stock:A', around(PATTERN));
  const filters = { fromT: copy.columns.t[100] + from, toT: copy.columns.t[139] + to };
  expect(await copiesIn([copy], { ...REQUEST, filters })).toEqual(expected);
});

test('the baseline counts only spans within the dates, wherever those fall', () => {
  const { t } = stocks[0].columns;
  for (const from of [0, 31, 32, 127, 128, 129]) {
    for (const to of [from + 19, from + 20, 275, 276, 2999]) {
      const filters = { fromT: t[from], toT: t[to], scope: 'symbol' };
      const { baseline, searched } = searcher.match(windowOf(stocks[0], 900, 20, { filters }));
      expect(searched.candles).toBe(to + 1 - from);
      expect(baseline.upPct === null).toBe(to - from < 20);
    }
  }
});

test('a window whose last five closes are flat shares its ending with nothing', async () => {
  const closes = [...walk(1, 200), ...Array(5).fill(90)];
  const [own, copy] = [seriesOf('stock:A', closes, { from: 900 }), seriesOf('stock:B', around(closes))];
  const { match } = await searcherOf([own, copy]);
  expect(match(windowOf(own, 165, 40)).matches[0].similarity).toBe(100);
  expect(match(windowOf(own, 165, 40, { filters: { sameEnding: true } })).matches).toEqual([]);
});

test('a break in the window’s horizon ends its path and gives the reason', async () => {
  const stock = seriesOf('stock:A', walk(1, 300), { splits: [150] });
  const { match, unchecked } = await searcherOf([stock]);
  const { source } = match(windowOf(stock, 100, 40));
  expect(source).toMatchObject({ outcome: null, outcomeBreak: { kind: 'split', t: stock.columns.t[150] } });
  expect(source.path).toHaveLength(50);
  expect(() => unchecked.match(windowOf(stock, 120, 40))).toThrow('a suspected split');
});

test('frequency is repeatable, and the same under filters that leave the symbols and dates alone', async () => {
  const many = Array.from({ length: 100 }, (_, i) => seriesOf(`stock:S${i}`, walk(i, 8000)));
  const { match, unchecked } = await searcherOf(many);
  for (const length of [20, 33, 60]) {
    const window = windowOf(many[length], 500, length);
    const { frequency } = match(window);
    const filters = { sameEnding: true, sameContext: true, similarSize: true };
    expect(frequency.sharePct).toBeGreaterThan(0);
    expect(unchecked.match({ ...window, filters }).frequency).toEqual(frequency);
  }
});

test('a sampled frequency leaves out the charts that moved with the window', async () => {
  const market = walk(1, 600, 100, 0.003).map((close, i) => close + Math.min(40, Math.max(0, i - 300)));
  const many = Array.from({ length: 500 }, (_, i) => {
    const own = walk(i + 2, 600, 1, 0.003);
    return seriesOf(
      `stock:S${i}`,
      market.map((close, day) => close * own[day]),
    );
  });
  const { match } = await searcherOf(many);
  expect(match(windowOf(many[0], 300, 40)).frequency.sharePct).toBeGreaterThan(3);
});
