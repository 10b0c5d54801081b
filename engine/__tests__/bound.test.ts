import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isFlat, isUnbroken, resample, SHAPE_SPANS } from '@echoes/core';
import { SEGMENT_WIDTHS } from '../src/indexing/quantised';
import { windowQuery } from '../src/pruning/query';
import { startScan } from '../src/pruning/scan';
import { shapeQuery } from '../src/pruning/shapeQuery';
import { scorerFor, unitPattern } from '../src/search/score';
import { awkwardCloses, searcherOf, seriesOf, walk } from './fixtures';

const COUNT = 2500;

/** One series has no rivals, so the kernel must report every span at the threshold. */
function reported(context, query, threshold) {
  const highestScores = new Map();
  context.kernel.clearRivals(context.scratch);
  context.startRanges.set([0, COUNT]);
  const report = (_series, start, _lowest, score) => highestScores.set(start, score);
  startScan(context, { query, threshold, reach: query.length, report }, false)(context.index.rows['1d']);
  return highestScores;
}

async function expectNoLoss(closes, length, offset, asShape) {
  const input = seriesOf('stock:A', closes);
  const { context } = await searcherOf([input]);
  const valuesAt = (start) => {
    const span = input.columns.c.subarray(start, start + length);
    return asShape ? Float64Array.from(resample(span, 64)) : span;
  };
  fc.pre(!isFlat(valuesAt(offset)));
  const pattern = unitPattern(valuesAt(offset));
  const query = asShape ? shapeQuery(pattern, length) : windowQuery(pattern);
  const score = scorerFor(valuesAt(offset));
  const spans = Array.from({ length: COUNT - length + 1 }, (_, start) => ({
    start,
    r: score(valuesAt(start)),
  }))
    .filter(({ start, r }) => r >= 0.6 && isUnbroken(input.columns, '1d', start, start + length - 1))
    .sort((a, b) => b.r - a.r);

  // Each threshold is some span's own score, which leaves the bound no room.
  for (const rank of [0, 1, 5, 30, 200].filter((rank) => rank < spans.length)) {
    for (query.width of SEGMENT_WIDTHS) {
      const highestScores = reported(context, query, spans[rank].r);
      const lost = spans.slice(0, rank + 1).filter(({ start, r }) => !(highestScores.get(start) >= r));
      expect(lost, `width ${query.width}`).toEqual([]);
    }
  }
}

const offsets = fc.integer({ min: 0, max: COUNT - 120 });

test('no span at the threshold is lost, at any length or segment width', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), fc.integer({ min: 20, max: 120 }), offsets, (seed, length, offset) =>
      expectNoLoss(awkwardCloses(seed, COUNT), length, offset, false),
    ),
    { seed: 1, numRuns: 120, endOnFailure: true },
  ));

test('no resampled span at the threshold is lost', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), fc.constantFrom(...SHAPE_SPANS), offsets, (seed, length, offset) =>
      expectNoLoss(awkwardCloses(seed, COUNT), length, offset, true),
    ),
    { seed: 2, numRuns: 40, endOnFailure: true },
  ));

// Resampling shrinks a zigzag most, so it leaves the bound on a resampled norm least room.
test.each(SHAPE_SPANS)('no zigzag of %i resampled closes is lost', (length) => {
  const closes = walk(length, COUNT, 100, 0.004).map((close, i) => close + (i % 2));
  return expectNoLoss(closes, length, 700, true);
});

test.each([20, 119, 120])('sums of %i closes at the ends of the stored range do not overflow', (length) => {
  const closes = walk(3, COUNT, 1, 1e-4).map((close, i) => close + (i % 400 < 200 ? 0 : 3));
  return expectNoLoss(closes, length, 190, false);
});

test('the kernel reports little beyond what reaches the threshold', async () => {
  const input = seriesOf('stock:A', walk(4, COUNT));
  const { context } = await searcherOf([input]);
  const query = windowQuery(unitPattern(input.columns.c.subarray(500, 540)));
  expect([...reported(context, query, 0.99).keys()]).toEqual([500]);
});
