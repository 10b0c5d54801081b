import { DAY_MS } from '@echoes/core';

/** Mulberry32: numbers in [0, 1) that the seed fixes. */
export function seededRandom(seed) {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let bits = Math.imul(seed ^ (seed >>> 15), seed | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function walk(seed, count, price = 100, step = 0.04) {
  const random = seededRandom(seed);
  return Array.from({ length: count }, () => (price *= Math.exp(step * (random() - 0.5))));
}

const MONDAY = Date.UTC(2001, 0, 1);

/** Coins trade daily and stocks on weekdays. `from` counts such candles. */
export function seriesOf(symbolId, closes, { from = 0, t = undefined, ...overrides } = {}) {
  const [kind, ticker] = symbolId.split(':');
  const day = (i) => (kind === 'crypto' ? i : i + 2 * Math.floor(i / 5));
  const c = Float64Array.from(closes);
  const columns = {
    t: t ? Float64Array.from(t) : c.map((_, i) => MONDAY + day(from + i) * DAY_MS),
    h: c.map((close, i) => close * (1 + (i % 7) / 500)),
    l: c.map((close, i) => close * (1 - (i % 5) / 400)),
    c,
  };
  const symbol = { symbolId, kind, ticker, name: `${ticker} Inc.`, pegged: false, catalogued: true };
  return { ...symbol, timeframe: '1d', count: c.length, columns, read: async () => columns, ...overrides };
}

export function windowOf({ symbolId, timeframe, columns: { t } }, start, length, rest = {}) {
  return { symbolId, timeframe, startT: t[start], endT: t[start + length - 1], length, horizon: 20, ...rest };
}
