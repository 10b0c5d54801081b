import { describe, expect, it } from 'vitest';
import { outcomeStats, resample, risenCount, tierOf, wilsonInterval, zScores } from '../src';

const ranked = (returns) => returns.map((forwardReturnPct) => ({ forwardReturnPct }));

describe('series', () => {
  it('scores by the population deviation', () => {
    expect(zScores([2, 4, 4, 4, 5, 5, 7, 9])).toEqual([-1.5, -0.5, -0.5, -0.5, 0, 0, 1, 2]);
  });

  it('scores a flat series as zeros, although its mean rounds', () => {
    expect(zScores([0.1, 0.1, 0.1])).toEqual([0, 0, 0]);
  });

  it('resamples linearly and keeps both ends', () => {
    expect(resample([0, 10, 0], 5)).toEqual([0, 5, 10, 5, 0]);
    expect(resample([1, 2, 3, 4, 5], 3)).toEqual([1, 3, 5]);
  });
});

describe('outcome statistics', () => {
  it('counts a zero return as down and interpolates the quartiles', () => {
    expect(outcomeStats(ranked([4, 0, -2, 10]))).toEqual({
      count: 4,
      upPct: 50,
      downPct: 50,
      medianMovePct: 2,
      p25: -0.5,
      p75: 5.5,
    });
  });

  it('reads only the top 20', () => {
    const stats = outcomeStats(ranked([...Array(13).fill(1), ...Array(7).fill(-1), ...Array(30).fill(9)]));
    expect(stats).toMatchObject({ count: 20, upPct: 65, p75: 1 });
    expect(risenCount(stats)).toBe(13);
  });

  it('has nothing to say of no matches', () => {
    expect(outcomeStats([])).toBeNull();
  });

  it('gives the Wilson interval', () => {
    const { lowPct, highPct } = wilsonInterval(12, 20);
    expect(lowPct).toBeCloseTo(38.658, 2);
    expect(highPct).toBeCloseTo(78.119, 2);
  });
});

it('tells free, Premium and lapsed users apart', () => {
  const bought = { premium: true, productId: 'monthly', expiresAt: '2025-02-01T00:00:00Z' };
  expect(tierOf({ premium: false, productId: null, expiresAt: null }, 0)).toBe('free');
  expect(tierOf(bought, Date.parse('2025-01-31'))).toBe('premium');
  expect(tierOf(bought, Date.parse('2025-02-01'))).toBe('lapsed');
});
