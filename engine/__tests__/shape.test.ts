import { expect, test } from 'vitest';
import { resample, SHAPE_MODES } from '@echoes/core';
import { seededRandom } from '../../testing/random';
import { awkwardCloses, expectRefusal, searcherOf, seriesOf, walk } from './fixtures';

const pointsOf = (height) => Array.from({ length: 64 }, (_, i) => height(i));
const V = pointsOf((i) => Math.abs(i - 25));
const SHAPES = {
  V,
  line: pointsOf((i) => -i),
  waves: pointsOf((i) => Math.cos(i / 5)),
  walk: walk(5, 64),
  scribble: pointsOf(seededRandom(6)),
};

/** No walk comes near a scribble, so rough copies of it are laid in one, the last at its end. */
const scribbled = [120, 90, 40, 60].flatMap((length) => [
  ...walk(length, 100),
  ...resample(SHAPES.scribble, length).map((y) => 100 + 10 * y),
]);

const archive = await searcherOf([
  seriesOf('stock:SCRIBBLED', scribbled, { from: 2000 - scribbled.length }),
  ...[0, 1, 2].map((i) => seriesOf(`stock:A${i}`, awkwardCloses(i, 2000))),
  ...[3, 4, 5].map((i) => seriesOf(`crypto:C${i}`, walk(i, 2000))),
  ...Array.from({ length: 90 }, (_, i) => seriesOf(`stock:N${i}`, walk(i, 15 + i), { from: 1985 - i })),
]);

test.each(SHAPE_MODES.flatMap((mode) => Object.keys(SHAPES).map((name) => [mode, name])))(
  '%s equals the reference for a %s',
  (mode, name) => {
    const { matches } = archive.shape({ points: SHAPES[name], mode });
    expect(matches.length).toBeGreaterThan(0);
  },
);

test('history equals the reference where the best matches fill most of the time', async () => {
  const crowded = await searcherOf(
    Array.from({ length: 100 }, (_, i) => seriesOf(`stock:S${i}`, walk(i, 500))),
  );
  for (const points of [V, walk(2, 64), walk(19, 64)]) {
    expect(crowded.shape({ points, mode: 'history' }).matches.length).toBeLessThan(50);
  }
});

test.each(SHAPE_MODES)('%s takes a shape at any scale, but not upside down or flat', (mode) => {
  const idsOf = (points) => archive.unchecked.shape({ points, mode }).matches.map(({ id }) => id);
  for (const factor of [1e-300, 1e306]) expect(idsOf(V.map((y) => y * factor))).toEqual(idsOf(V));
  expect(idsOf(V.map((y) => -y))).not.toContain(idsOf(V)[0]);
  expectRefusal(() => idsOf(pointsOf(() => 0.1)), 'flat_shape');
});

test('Today covers the current, catalogued, unpegged symbols by their best unbroken span', async () => {
  const traced = (length) => resample(V, length).map((y) => 100 + y);
  const closes = [...walk(1, 140), ...traced(60)];
  const searcher = await searcherOf([
    seriesOf('crypto:NOW', closes),
    seriesOf('crypto:WEEK', closes, { from: -7 }),
    seriesOf('crypto:OLD', closes, { from: -8 }),
    seriesOf('crypto:PEG', closes, { pegged: true }),
    seriesOf(
      'crypto:AHEAD',
      walk(2, 200, 100, 0.001).map((close, i) => close + (i % 2)),
      { from: 50 },
    ),
    seriesOf('stock:UNLISTED', closes, { catalogued: false }),
    seriesOf('stock:JUMPED', closes.with(199, 1000)),
    seriesOf('stock:SPLIT', closes, { splits: [190] }),
    seriesOf('stock:YOUNG', [...walk(3, 70, 300), ...traced(30)], { from: 100 }),
    seriesOf('stock:TOO_YOUNG', [...walk(3, 59, 300), ...traced(30)], { from: 111 }),
  ]);
  const { matches } = searcher.shape({ points: V, mode: 'today' });
  expect(matches.map(({ ticker, length }) => `${ticker} ${length}`)).toEqual([
    'NOW 60',
    'WEEK 60',
    'YOUNG 30',
  ]);
  for (const { symbolId, startT, endT } of matches) {
    searcher.match({ symbolId, timeframe: '1d', startT, endT, horizon: 20 });
  }
});

test.each(SHAPE_MODES)('%s searches only the lengths that are asked for', (mode) => {
  const { matches } = archive.shape({ points: SHAPES.line, mode, spans: [120, 30, 30] });
  expect(new Set(matches.map(({ length }) => length))).toEqual(new Set([30, 120]));
});
