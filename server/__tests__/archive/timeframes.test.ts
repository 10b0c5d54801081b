import { HOUR_MS, type Candle, type SymbolKind, type Timeframe } from '@echoes/core';
import { describe, expect, test } from 'vitest';
import { toCandles } from '../../src/archive/columns';
import { summarise } from '../../src/archive/summary';
import { buildTimeframe } from '../../src/archive/timeframes';
import { at, columnsOf, walk } from '../importing/support';

function built(candles: Candle[], kind: SymbolKind, from: '1h' | '1d', to: Timeframe) {
  return toCandles(buildTimeframe(columnsOf(candles), kind, from, to));
}

function joined(t: number, parts: Candle[]) {
  return {
    t,
    o: parts[0].o,
    h: Math.max(...parts.map(({ h }) => h)),
    l: Math.min(...parts.map(({ l }) => l)),
    c: parts.at(-1)!.c,
    v: parts.reduce((sum, { v }) => sum + v!, 0),
  };
}

const hours = (start: string, count: number) => walk(count, { start: at(start), step: HOUR_MS });

describe('weeks', () => {
  // Monday 1 January to Sunday 14 January.
  const days = walk(14, { start: at('2024-01-01') });

  test("a coin's run from Monday and close on Sunday", () => {
    expect(built(days, 'crypto', '1d', '1w')).toEqual([
      joined(days[0].t, days.slice(0, 7)),
      joined(days[7].t, days.slice(7)),
    ]);
    expect(built(days.slice(0, 13), 'crypto', '1d', '1w')).toHaveLength(1);
  });

  test("a stock's close on Friday, and its Sunday joins the week after", () => {
    expect(built(days.slice(6, 12), 'stock', '1d', '1w')).toEqual([joined(days[7].t, days.slice(6, 12))]);
    expect(built(days.slice(7, 11), 'stock', '1d', '1w')).toEqual([]);
  });

  test('one that lacks its Friday closes when the next begins, and is dated its Monday', () => {
    expect(built([...days.slice(1, 4), days[7]], 'stock', '1d', '1w')).toEqual([
      joined(days[0].t, days.slice(1, 4)),
    ]);
  });

  test('before 1970 they begin on Monday too', () => {
    expect(built(walk(4, { start: at('1962-01-02') }), 'stock', '1d', '1w')[0].t).toBe(at('1962-01-01'));
  });
});

describe('from hours', () => {
  test("a coin's four hours and days count from midnight UTC", () => {
    const all = hours('2024-01-01T02:00', 25);
    const fours = built(all, 'crypto', '1h', '4h');
    expect(fours).toHaveLength(6);
    expect(fours[1]).toEqual(joined(at('2024-01-01T04:00'), all.slice(2, 6)));
    expect(built(all, 'crypto', '1h', '1d')).toEqual([joined(at('2024-01-01'), all.slice(0, 22))]);
  });

  test("a stock's day is its first four hours and then the rest", () => {
    const day = hours('2024-01-02T14:30', 7);
    expect(built(day, 'stock', '1h', '4h')).toEqual([
      joined(day[0].t, day.slice(0, 4)),
      joined(day[4].t, day.slice(4)),
    ]);
    const counts = (to: Timeframe) => day.map((_, i) => built(day.slice(0, i + 1), 'stock', '1h', to).length);
    expect(counts('4h')).toEqual([0, 0, 0, 1, 1, 1, 2]);
    expect(counts('1d')).toEqual([0, 0, 0, 0, 0, 0, 1]);
  });

  test.each([
    ['in Sydney', ['2024-01-01T23:00', '2024-01-02T23:00'], 7],
    ["with New York's evening hours", ['2024-01-02T09:00', '2024-01-03T09:00'], 16],
  ])('a trading day %s is not cut at midnight UTC', (_, starts, length) => {
    const [first, second] = starts.map((start) => hours(start, length));
    expect(built([...first, ...second], 'stock', '1h', '1d')).toEqual([
      joined(at('2024-01-02'), first),
      joined(at('2024-01-03'), second),
    ]);
  });
});

test('a coin is pegged when 90% of at least 90 closes lie within 2% of their median', () => {
  const pegged = (count: number, away: number, kind: SymbolKind = 'crypto') => {
    const candles = walk(count).map((candle, i) => ({ ...candle, c: i < away ? 1.03 : 1 }));
    return summarise(columnsOf(candles), kind, '1d').pegged;
  };
  expect([pegged(100, 10), pegged(100, 11), pegged(89, 0), pegged(100, 0, 'stock')]).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
