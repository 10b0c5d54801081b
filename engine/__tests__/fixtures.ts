import { expect } from 'vitest';
import { DAY_MS } from '@echoes/core';
import { seededRandom } from '../../testing/random';
import { asReference, loadReference, referenceMatch, referenceShape, untimed } from '../../testing/reference';
import { createContext } from '../src/pruning/context';
import { Arena } from '../src/indexing/arena';
import { loadKernel } from '../src/kernel';
import { buildIndex } from '../src/indexing/build';
import { searchWindow } from '../src/search/match';
import { searchShape } from '../src/search/shape';

export function walk(seed, count, price = 100, step = 0.04) {
  const random = seededRandom(seed);
  return Array.from({ length: count }, () => (price *= Math.exp(step * (random() - 0.5))));
}

const MONDAY = Date.UTC(2001, 0, 1);

/** Coins trade daily and stocks on weekdays. `from` counts such candles. */
export function seriesOf(symbolId, closes, { from = 0, t = undefined, splits = [], ...overrides } = {}) {
  const [kind, ticker] = symbolId.split(':');
  const day = (i) => (kind === 'crypto' ? i : i + 2 * Math.floor(i / 5));
  const c = Float64Array.from(closes);
  const columns = {
    t: t ? Float64Array.from(t) : c.map((_, i) => MONDAY + day(from + i) * DAY_MS),
    h: c.map((close, i) => close * (1 + (i % 7) / 500)),
    l: c.map((close, i) => close * (1 - (i % 5) / 400)),
    c,
  };
  columns.splitTimes = splits.map((index) => columns.t[index]);
  const symbol = { symbolId, kind, ticker, name: `${ticker} Inc.`, pegged: false, catalogued: true };
  return { ...symbol, timeframe: '1d', count: c.length, columns, read: async () => columns, ...overrides };
}

export function windowOf({ symbolId, timeframe, columns: { t } }, start, length, rest = {}) {
  return { symbolId, timeframe, startT: t[start], endT: t[start + length - 1], length, horizon: 20, ...rest };
}

/** Searches on this thread. `match` and `shape` also hold each answer to the reference's, field by field. */
export async function searcherOf(inputs) {
  const shared = await buildIndex(inputs, 1);
  const context = createContext(shared, 0);
  const reference = await loadReference(inputs);
  const checked = (answer, expected) => {
    expect(answer.frequency ? asReference(answer, expected) : untimed(answer)).toEqual(expected);
    return answer;
  };
  const unchecked = {
    match: (request) => searchWindow(context, request),
    shape: (request) => searchShape(context, request),
  };
  return {
    context,
    unchecked,
    match: (request) => checked(unchecked.match(request), referenceMatch(reference, request)),
    shape: (request) => checked(unchecked.shape(request), referenceShape(reference, request)),
  };
}

/** Closes that try the bounds: calm or wild, smooth or noisy, with spikes, jumps, ticks and flat runs. */
export function awkwardCloses(seed, count) {
  const random = seededRandom(seed);
  const pick = (...options) => options[Math.floor(random() * options.length)];
  const closes = [];
  let price = pick(1e-9, 0.003, 100, 1e7);
  while (closes.length < count) {
    const step = pick(1e-6, 0.001, 0.03, 0.03, 0.03, 0.2);
    const drift = step * pick(0, 0, 0.3, -0.3, 2);
    const noise = step * pick(0, 0, 0, 4);
    const hold = pick(1, 1, 1, 1, 2, 3, 4, 8);
    for (let left = 30 + random() * 300; left > 0; left--) {
      if (closes.length % hold === 0) price *= Math.exp(step * (random() - 0.5) + Math.min(0.02, drift));
      closes.push(price * (1 + noise * (random() - 0.5)) * (random() < 0.002 ? 2.2 : 1));
    }
    if (random() < 0.1) closes.push(...Array(pick(8, 9, 10, 30)).fill(price));
    price *= pick(1, 1, 1, 1, 1, 1, 0.48, 4.6, 27, 0.01);
  }
  return closes.slice(0, count);
}

export function expectRefusal(search, code) {
  expect(search).toThrow(expect.objectContaining({ code }));
}

export const PATTERN = walk(7, 40);
/** It lies after every other series in time, so no copy overlaps it. */
export const SOURCE = seriesOf('stock:SOURCE', [...walk(8, 100), ...PATTERN], { from: 5000 });
export const REQUEST = windowOf(SOURCE, 100, 40);

export const around = (copy, before = 100, after = 100) => [
  ...walk(9, before, copy[0]).reverse(),
  ...copy,
  ...walk(10, after, copy.at(-1)),
];

/** The perfect matches of PATTERN among `others`, as ticker@offset. */
export async function copiesIn(others, request = REQUEST, source = SOURCE) {
  const { matches } = (await searcherOf([source, ...others])).match(request);
  const offsetOf = ({ symbolId, startT }) =>
    others.find((one) => one.symbolId === symbolId).columns.t.indexOf(startT);
  return matches
    .filter(({ similarity }) => similarity === 100)
    .map((one) => `${one.ticker}@${offsetOf(one)}`);
}

export const arena = new Arena(await loadKernel(), 1000);
