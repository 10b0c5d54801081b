import { describe, expect, it } from 'vitest';
import { alertBodySchema, DAY_MS, outcomeStats, projectionOf, shouldFire, type Match } from '../src';

function search(risen: number, similarities: number[]) {
  const matches = similarities.map((similarity, i) => ({ similarity, forwardReturnPct: i < risen ? 1 : -1 }));
  return { matches: matches as Match[], stats: outcomeStats(matches), baseline: { upPct: 57 } };
}

describe('projectionOf', () => {
  it.each([
    [13, 'bullish'],
    [12, undefined],
    [8, undefined],
    [7, 'bearish'],
  ])('reads %i risen of 20 as %s', (risen, direction) => {
    expect(projectionOf(search(risen, Array(20).fill(80)))?.direction).toBe(direction);
  });

  it('averages the top 20 alone, or all if fewer', () => {
    const ranked = [...Array(10).fill(90), ...Array(10).fill(80), ...Array(30).fill(60)];
    expect(projectionOf(search(20, ranked))).toMatchObject({ strength: 85, baseline: { upPct: 57 } });
    expect(projectionOf(search(2, [90, 70]))?.strength).toBe(80);
  });

  it('finds nothing without a match', () => {
    expect(projectionOf(search(0, []))).toBeNull();
  });
});

describe('shouldFire', () => {
  const now = Date.UTC(2025, 0, 2);
  const ago = (ms: number) => new Date(now - ms).toISOString();

  it.each([
    [{}, true],
    [{ direction: 'either' }, true],
    [{ direction: 'bearish' }, false],
    [{ minStrength: 80 }, true],
    [{ minStrength: 81 }, false],
    [{ lastFiredAt: ago(DAY_MS - 1) }, false],
    [{ lastFiredAt: ago(DAY_MS) }, true],
    [{ lastFiredAt: ago(-1000) }, false],
  ] as const)('on a bullish 80 with %j is %s', (change, fires) => {
    const alert = { direction: 'bullish', minStrength: 75, lastFiredAt: null, ...change } as const;
    expect(shouldFire(alert, { direction: 'bullish', strength: 80 }, now)).toBe(fires);
  });
});

describe('alertBodySchema', () => {
  const series = { symbolId: 'crypto:BTC', timeframe: '1d' };
  const window = { ...series, startT: 0, endT: 39 * DAY_MS, length: 40, horizon: 20 };

  it('fills in what a projection leaves out', () => {
    expect(alertBodySchema.parse({ type: 'projection', ...series })).toMatchObject({
      direction: 'either',
      minStrength: 90,
      active: true,
      workspaceId: null,
      window: null,
    });
  });

  it('wants an outcome alert’s window to be of its own series', () => {
    const accepts = (change: object) =>
      alertBodySchema.safeParse({ type: 'outcome', ...series, ...change }).success;
    expect(accepts({ window })).toBe(true);
    expect(accepts({})).toBe(false);
    expect(accepts({ window, timeframe: '1w' })).toBe(false);
    expect(accepts({ window, symbolId: 'crypto:ETH' })).toBe(false);
  });
});
