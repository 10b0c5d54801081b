// What threads and generations share: one search, the cache of norms, the work of indexing, unchanged prices.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HORIZONS } from '@echoes/core';
import { buildIndex, finishIndex, indexSeries, reserveIndex, startEngine } from '@echoes/engine';
import { untimed } from '../../testing/reference';
import { claimNorms, reserveNormCache } from '../src/indexing/normCache';
import { closesIn, extremesIn, packPrices } from '../src/indexing/prices';
import { ThreadQueue } from '../src/pool/queue';
import { createContext } from '../src/pruning/context';
import { helpSearchWindow, searchWindow } from '../src/search/match';
import { SharedScan } from '../src/search/sharedScan';
import { arena, awkwardCloses, searcherOf, seriesOf, walk, windowOf } from './fixtures';

const inputs = Array.from({ length: 125 }, (_, i) => seriesOf(`stock:S${i}`, walk(i, 8000 - i), { from: i }));
const alone = await searcherOf(inputs);
const requests = [20, 40, 40, 77, 120].map((length, i) =>
  windowOf(inputs[i], 6000, length, { filters: { sameEnding: i === 2, earlierOnly: i === 3 } }),
);
const expected = requests.map((request) => untimed(alone.match(request)));

describe('a shared search equals a lone one', async () => {
  const index = await buildIndex(inputs, 3);

  test('on real threads, one at a time and all at once', async () => {
    const engine = await startEngine(index);
    for (const [i, request] of requests.entries())
      expect(untimed(await engine.match(request))).toEqual(expected[i]);
    expect((await Promise.all(requests.map((one) => engine.match(one)))).map(untimed)).toEqual(expected);
    const shape = { points: walk(1, 64), mode: 'history' };
    const answer = JSON.parse(String(await engine.searchAsJson('shape', shape)));
    expect(untimed(answer)).toEqual(untimed(alone.unchecked.shape(shape)));
    await expect(engine.match({ ...requests[0], symbolId: 'stock:NONE' })).rejects.toThrow('no symbol');
    await engine.close();
  });

  // Here the helper runs on this thread, as soon as it has a threshold.
  test.each([
    ['does all the rest', (shared, help) => help()],
    ['takes parts and never reports them', (shared) => shared.takeParts(7000)],
    ['is given too high a threshold', (shared, help) => (shared.setThreshold(0.999), help())],
    ['finds the log full', (shared, help) => (shared.report({ candidates: Array(1e5) }), help())],
  ])('when a helper %s', (_, act) => {
    const shared = new SharedScan();
    shared.setThreshold = (threshold) => {
      delete shared.setThreshold;
      shared.setThreshold(threshold);
      act(shared, () => helpSearchWindow(createContext(index, 1), requests[1], shared));
    };
    expect(untimed(searchWindow(createContext(index, 0), requests[1], shared))).toEqual(expected[1]);
    expect(Object.hasOwn(shared, 'setThreshold')).toBe(false);
  });
});

test('helpers are recalled as soon as another search needs a thread', async () => {
  const queue = new ThreadQueue(2);
  const never = () => new Promise(() => {});
  const shared = await new Promise(
    (resolve) => void queue.run(never, (_, scan) => (resolve(scan), never()), 1),
  );
  shared.setThreshold(0.9);
  expect(shared.threshold()).toBe(0.9);
  void queue.run(never, never, 1);
  expect(shared.threshold()).toBeUndefined();
});

test('cached norms give the same answers, also once other lengths have evicted them', () => {
  for (let length = 21; length < 120; length += 3) alone.unchecked.match(windowOf(inputs[9], 100, length));
  expect(alone.context.quantised.normCache.keys).not.toContain(0);
  for (const i of [0, 0, 1, 1, 4, 4])
    expect(untimed(alone.unchecked.match(requests[i]))).toEqual(expected[i]);
});

test('norms that another thread is reading are not evicted', () => {
  const cache = reserveNormCache({ candles: 1e9, rows: 1, slots: 1, threads: 3 }, () => 0);
  claimNorms(cache, 2, 6, true);
  const { tag } = claimNorms(cache, 0, 7, true);
  expect(claimNorms(cache, 1, 7, false).tag).toBe(tag);
  expect(claimNorms(cache, 1, 8, true)).toBeUndefined();
  expect(claimNorms(cache, 0, 8, true).tag).not.toBe(tag);
});

test('an index that is built in parts answers alike, and has one calendar', async () => {
  const quantised = await reserveIndex(inputs, 1);
  const parts = [2, 0, 1].map((part) =>
    indexSeries(
      quantised,
      inputs.filter((_, i) => i % 3 === part),
    ),
  );
  const index = finishIndex(quantised, (await Promise.all(parts)).flat());
  expect(requests.map((request) => untimed(searchWindow(createContext(index, 0), request)))).toEqual(
    expected,
  );
  expect(new Set(index.entries.map(({ t }) => t.buffer)).size).toBe(1);
});

describe('packed prices', () => {
  const pricesOf = (closes) => seriesOf('stock:A', closes).columns;
  const pack = (prices, earlier) => packPrices(arena, arena.begin(prices), earlier);
  const expectWhole = (packed, { h, l, c }) => {
    expect(closesIn(packed, 0, c.length)).toEqual(c);
    for (const horizon of HORIZONS) {
      const starts = [...c.subarray(horizon - 1).keys()];
      expect(starts.map((from) => extremesIn(packed, from, from + horizon))).toEqual(
        starts.map((from) => ({
          high: Math.max(...h.subarray(from, from + horizon)),
          low: Math.min(...l.subarray(from, from + horizon)),
        })),
      );
    }
  };

  test('give every close, and the extremes of every horizon', () =>
    fc.assert(
      fc.property(fc.nat(), fc.integer({ min: 1, max: 400 }), (seed, count) => {
        const prices = pricesOf(awkwardCloses(seed, count));
        expectWhole(pack(prices), prices);
      }),
      { seed: 1, numRuns: 60 },
    ));

  test.each([
    [100, 6, Int32Array],
    [1e-8, 4, Int32Array],
    [1e6, 8, Int32Array],
    [100, 10, Float64Array],
    [1e-14, 4, Float64Array],
    [1e9, 2, Float64Array],
  ])('near %d with %i digits take 32 bits only if that is exact', (price, digits, type) => {
    const { t, h, l, c } = pricesOf(walk(1, 900, price, 0.2));
    const round = (column) => column.map((value) => value.toPrecision(digits));
    const prices = { t, h: round(h), l: round(l), c: round(c) };
    expect(pack(prices).history).toBeInstanceOf(type);
    expectWhole(pack(prices), prices);
  });

  const closes = walk(1, 600);
  test.each([
    ['a new day and a corrected one', [...closes.with(599, 90), 91], true],
    ['a day taken back', closes.slice(0, -1), true],
    ['an old close corrected', closes.with(5, 90), false],
    ['a much longer series', walk(1, 900), false],
    ['a much shorter one', closes.slice(0, 300), false],
  ])('are right after %s', (_, changed, isShared) => {
    const earlier = pack(pricesOf(closes));
    const packed = pack(pricesOf(changed), earlier);
    expect(packed.history === earlier.history).toBe(isShared);
    expectWhole(packed, pricesOf(changed));
    expectWhole(earlier, pricesOf(closes));
  });
});
