import { DAY_MS, HOUR_MS } from '@echoes/core';
import fc from 'fast-check';
import { candlePaths, emptyColumns, volumePaths, writeCandles } from '@/components/charts/candlePaths';
import { fitPrices, priceTicks, priceToY, yToPrice } from '@/components/charts/scale';
import { cutPages } from '@/hooks/queries/candles';
import { formatDecimal } from '@/lib/format';
import { timeTicks, timeTickText } from '@/src/features/frame/chart/timeTicks';
import { assignSlots } from '@/src/features/frame/chart/AxisLabels';
import { DRAWING_WIDTHS, nextDrawing, transformOf } from '@/src/features/frame/chart/drawing';
import { edgesOf, lengthOf, partAt, revealing, shiftPart } from '@/src/features/frame/chart/geometry';
import { layOutPlot } from '@/src/features/frame/chart/plotLayout';
import { periodEnd, readPeriod } from '@/src/features/frame/periods';
import { FAKE_CANDLES } from '../../testing/fake-server';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 7 });
const between = (min, max) => fc.integer({ min, max });
const columns = writeCandles(emptyColumns(FAKE_CANDLES.length), FAKE_CANDLES);

describe('price scales', () => {
  it.each([
    [0.000021, 0.000038, '0.000025 0.000030 0.000035'],
    [0.9985, 1.0021, '0.999 1.000 1.001 1.002'],
    [88_000, 108_000, '90,000 95,000 100,000 105,000'],
  ])('labels %d to %d with round prices', (low, high, labels) => {
    const { prices, decimals } = priceTicks(fitPrices(low, high, 0, 200), 40);
    expect(prices.map((price) => formatDecimal(price, decimals)).join(' ')).toBe(labels);
  });

  it('keeps ticks apart, in range and distinct as text, at any size and on either scale', () =>
    holds(between(-60, 60), between(1, 4000), fc.boolean(), (size, rise, log) => {
      const low = 10 ** (size / 10);
      const scale = fitPrices(low, low * 10 ** (rise / 1000), 0, 300, log);
      const { prices, decimals } = priceTicks(scale, 25);
      expect(prices.length).toBeGreaterThanOrEqual(3);
      expect(new Set(prices.map((price) => formatDecimal(price, decimals))).size).toBe(prices.length);
      prices.forEach((price, i) => {
        const y = priceToY(scale, price);
        expect(yToPrice(scale, y) / price).toBeCloseTo(1, 9);
        expect(y).toBeGreaterThan(-0.01);
        expect(y).toBeLessThan(i > 0 ? priceToY(scale, prices[i - 1]) - 24.99 : 300.01);
      });
    }));
});

it('draws a wick and a body for each loaded candle', () => {
  const two = writeCandles(emptyColumns(3), [
    { t: 0, o: 20, h: 90, l: 10, c: 70, v: null },
    { t: 1, o: 70, h: 80, l: 30, c: 40, v: null },
  ]);
  expect(
    candlePaths(two, { from: 0, to: 2, origin: 0, barSpacing: 9, density: 1 }, fitPrices(0, 100, 0, 100)),
  ).toEqual({
    rising: 'M4 10h1v80h-1M1 30h7v50h-7',
    falling: 'M13 20h1v50h-1M10 30h7v30h-7',
  });
});

it('colours a candle without an open by the close before', () => {
  const closes = writeCandles(
    emptyColumns(4),
    [50, 45, 45, 60].map((c, t) => ({ t, o: c, h: c, l: c, c, v: 1 })),
  );
  const row = { from: 0, to: 3, origin: 0, barSpacing: 1, density: 1 };
  for (const { falling } of [
    candlePaths(closes, row, fitPrices(0, 100, 0, 100)),
    volumePaths(closes, row, { floor: 9, height: 9, peak: 1 }),
  ])
    expect(falling.match(/M\d+/g)).toEqual(['M1']);
});

describe('a drawing that is moved by a transform', () => {
  const pane = { width: 300, height: 300, lows: columns.l, highs: columns.h };
  const viewAt = (right, barSpacing, log = false) => {
    const { origin, scale } = layOutPlot(
      columns,
      { right, barSpacing, width: 300 },
      { height: 300, headroom: 16, log, volumeHeight: 48 },
    );
    return { origin, barSpacing, scale };
  };
  const steps = fc.array(fc.tuple(between(-300, 300), between(-20, 20)), { size: 'medium' });

  it('holds every candle in view, and puts it where a fresh drawing would', () =>
    holds(steps, fc.boolean(), (moves, log) => {
      let [right, barSpacing, drawing, worst] = [400, 5, null, 0];
      for (const [pan, zoom] of moves) {
        right = Math.min(600, Math.max(100, right + pan / 10));
        if (zoom % 3 === 0) barSpacing = Math.min(28, Math.max(1, barSpacing * (1 + zoom / 100)));
        const view = viewAt(right, barSpacing, log);
        drawing = nextDrawing(drawing, view, pane, false);
        const { translateX, translateY, scaleX, scaleY } = transformOf(drawing, view);
        for (let i = Math.max(0, Math.ceil(right - 300 / barSpacing)); i < Math.floor(right); i++)
          for (const price of [columns.l[i], columns.h[i]]) {
            const [x, y] = [drawing.origin + i * drawing.barSpacing, priceToY(drawing.scale, price)];
            const outside = Math.max(-x, x - DRAWING_WIDTHS * 300, -y, y - 300);
            const across = x * scaleX + translateX - (view.origin + i * barSpacing);
            const down = y * scaleY + translateY - priceToY(view.scale, price);
            worst = Math.max(worst, outside, Math.abs(across), Math.abs(down));
          }
      }
      expect(worst).toBeLessThan(1e-6);
    }));

  it('serves most frames of a pan, and is drawn once more, unstretched, at rest', () => {
    const drawings = [null];
    for (let right = 600; right >= 200; right -= 2)
      drawings.push(nextDrawing(drawings.at(-1), viewAt(right, 5), pane, false));
    expect(new Set(drawings).size).toBeLessThan(drawings.length / 15);
    const resting = nextDrawing(drawings.at(-1), viewAt(200, 5), pane, true);
    expect(transformOf(resting, viewAt(200, 5))).toEqual({
      translateX: -150,
      translateY: 0,
      scaleX: 1,
      scaleY: 1,
    });
    expect(nextDrawing(resting, viewAt(200, 5), pane, true)).toBe(resting);
  });
});

it('keeps each axis label on its tick until a new tick needs it', () => {
  const ticks = (...values) => values.map((value) => ({ value, form: 0 }));
  const slots = assignSlots([null, null, null], ticks(10, 20, 30));
  expect(assignSlots(slots, ticks(20, 30))).toBe(slots);
  expect(assignSlots(slots, ticks(20, 30, 40))).toEqual(ticks(40, 20, 30));
});

it('scales to the candles in view, without a jump as one enters', () =>
  holds(between(70, 598), (right) => {
    const scaleAt = (position) =>
      layOutPlot(
        columns,
        { right: position, barSpacing: 5, width: 300 },
        { height: 300, headroom: 16, log: false, volumeHeight: 48 },
      ).scale;
    const shown = FAKE_CANDLES.slice(right - 60, right);
    const { low, high } = scaleAt(right);
    expect([low, high]).toEqual([Math.min(...shown.map(({ l }) => l)), Math.max(...shown.map(({ h }) => h))]);
    for (const near of [scaleAt(right - 0.001), scaleAt(right + 0.001)])
      expect(Math.abs(near.low - low) + Math.abs(near.high - high)).toBeLessThan(0.02);
  }));

describe('the window', () => {
  const moves = fc.array(fc.tuple(fc.constantFrom('start', 'end', 'whole'), between(-200, 200)));

  it('stays within its limits and the series, and can always be shown clear of the edges', () =>
    holds(between(80, 400), between(200, 1000), moves, (count, width, steps) => {
      let framed = { start: count - 40, end: count - 1 };
      for (const [part, candles] of steps) framed = shiftPart(framed, part, candles, count);
      expect(lengthOf(framed)).toBeGreaterThanOrEqual(20);
      expect(lengthOf(framed)).toBeLessThanOrEqual(120);
      expect(framed.start).toBeGreaterThanOrEqual(0);
      expect(framed.end).toBeLessThan(count);
      const { left, right } = edgesOf(
        revealing({ right: count, barSpacing: 9, width }, framed, count),
        framed,
      );
      expect(left).toBeGreaterThan(55.99);
      expect(right).toBeLessThan(width - 19.99);
    }));

  it.each([1, 2, 5, 9])(
    'gives each handle 44 points and keeps a middle, at %d points a candle',
    (barSpacing) => {
      const view = { right: 10 + 200 / barSpacing, barSpacing, width: 400 };
      const parts = Array.from({ length: 400 }, (_, x) => partAt(view, { start: 0, end: 19 }, x + 0.5));
      const points = (part) => parts.filter((one) => one === part).length;
      expect([points('start'), points('end')]).toEqual([44, 44]);
      expect(points('whole')).toBeGreaterThan(0);
    },
  );
});

it('labels dates by the roundest that fit', () => {
  const labels = (from, to, gap) =>
    timeTicks(columns.t, from, to, gap, '1d')
      .map(({ t, weight }) => timeTickText(t, weight, '1d').text)
      .join(' ');
  expect(labels(330, 400, 10)).toBe('Dec 15 2024 15 Feb');
  expect(labels(80, 599, 80)).toBe('Apr Jul Oct 2024 Apr Jul');
  expect(labels(260, 470, 40)).toBe('Oct 2024 Apr');
});

it('labels hours only where every day has a label', () => {
  const hours = Float64Array.from({ length: 400 }, (_, i) => i * HOUR_MS);
  const hasHours = (gap) =>
    timeTicks(hours, 0, 399, gap, '1h').some(({ t, weight }) =>
      timeTickText(t, weight, '1h').text.includes(':'),
    );
  expect([6, 25, 50].map(hasHours)).toEqual([true, false, false]);
});

it('cuts pages that cover every older candle once', () =>
  holds(between(1, 5000), between(1, 700), (older, every) => {
    const points = Array.from({ length: Math.ceil((older + 300) / every) }, (_, i) => ({
      index: i * every,
      t: i * every * DAY_MS,
    }));
    let next = 0;
    for (const { first, last, from, to } of cutPages(points, {
      firstIndex: older,
      candles: [{ t: older * DAY_MS }],
    })) {
      expect([first, from, to]).toEqual([next, first * DAY_MS, (last + 1) * DAY_MS - 1]);
      next = last + 1;
    }
    expect(next).toBe(older);
  }));

it.each([
  ['2008-10-31', '2008-10-31', '2008-11-01'],
  [' 31  oct 2008', '2008-10-31', '2008-11-01'],
  ['October 31, 2008', '2008-10-31', '2008-11-01'],
  ['Feb 2008', '2008-02-01', '2008-03-01'],
  ['2008/12', '2008-12-01', '2009-01-01'],
  ['Sept 2008', '2008-09-01', '2008-10-01'],
  ['Sept. 15, 2008', '2008-09-15', '2008-09-16'],
  ['23-Mar-2020', '2020-03-23', '2020-03-24'],
  ['23MAR2020', '2020-03-23', '2020-03-24'],
  ['2020 Mar 23', '2020-03-23', '2020-03-24'],
  ['March 23rd 2020', '2020-03-23', '2020-03-24'],
  ['Monday, the 23rd of March 2020', '2020-03-23', '2020-03-24'],
  ['1962', '1962-01-01', '1963-01-01'],
])('reads "%s" as a period', (text, from, next) =>
  expect(readPeriod(text, '1d')).toEqual({ from: Date.parse(from), to: Date.parse(next) - 1 }),
);

it.each(['', 'Oct', 'Oct 08', '01/02/2008', '10/2008', '2008-02-30', '0001', '20081031'])(
  'refuses "%s"',
  (text) => expect(readPeriod(text, '1d')).toBeNull(),
);

it.each([
  ['stock:AAPL', '4h', '2024-08-05T13:30Z', '2024-08-05T17:30Z'],
  ['stock:AAPL', '1d', '2024-08-05', '2024-08-06'],
  ['stock:AAPL', '1w', '2024-08-05', '2024-08-11'],
  ['stock:MO', '1w', '1962-05-30', '1962-06-03'],
  ['crypto:BTC', '1w', '2024-08-05', '2024-08-12'],
])(
  'ends the %s %s candle of %s just before %s, however often it is asked',
  (symbolId, timeframe, opening, next) => {
    const end = periodEnd(Date.parse(opening), { symbolId, timeframe });
    expect(end).toBe(Date.parse(next) - 1);
    expect(periodEnd(end, { symbolId, timeframe: '4h' })).toBe(end);
  },
);
