import { HOUR_MS, MINUTE_MS } from '@echoes/core';
import { describe, expect, test } from 'vitest';
import { at, csvOf, read, walk } from './support';

const closesAt = (...times: string[]) =>
  `time,close,volume\n${times.map((time, i) => `${time},${i + 1},1`).join('\n')}`;
const times = (text: string, options = {}) =>
  read(text, options).candles.map(({ t }) => new Date(t).toISOString().slice(5, 16));

test('rows are skipped or repaired by the rules, and counted', () => {
  const { candles, tally } = read(
    'Date,Open,High,Low,Close\n2024-01-01,0,12,9,10\n2024-01-02,10,9,12,11\n2024-01-03,1,1,1,0\n' +
      '2024-01-04,,,,\n2024-01-05,10,11,0,12\n2024-01-08,1,1,1,1\n2024-01-08,2,2,2,2\n',
  );
  expect(candles.map(({ o, h, l, c, v }) => [o, h, l, c, v])).toEqual([
    [10, 12, 9, 10, null],
    [10, 12, 9, 11, null],
    [10, 12, 10, 12, null],
    [2, 2, 2, 2, null],
  ]);
  expect(tally).toMatchObject({ noOpen: 1, range: 2, noClose: 2, repeated: 1 });
});

test('all four prices follow the adjusted close, and a missing one leaves no spike', () => {
  const { candles } = read(
    'Date,Open,High,Low,Close,Adj Close\n2024-01-01,8,12,6,10,5\n2024-01-02,8,12,6,10,\n',
  );
  expect(candles).toMatchObject(Array(2).fill({ o: 4, h: 6, l: 3, c: 5 }));
});

test('a candle is left out until it has closed', () => {
  const days = closesAt('2024-01-01', '2024-01-02');
  expect(times(days, { now: at('2024-01-02T23:59') })).toEqual(['01-01T00:00']);
  expect(times(days, { now: at('2024-01-03') })).toHaveLength(2);
  expect(times(closesAt('2024-01-01 05:00', '2024-01-01 06:00'), { now: at('2024-01-01T06:59') })).toEqual([
    '01-01T05:00',
  ]);
});

describe('the timeframe', () => {
  test('shows in rows that are then skipped', () => {
    const rows = Array.from({ length: 28 }, (_, i) => `2024-02-${i + 1},${i % 9 === 0 ? 5 : 'null'}`);
    expect(read(`Date,Close\n${rows.join('\n')}`).timeframe).toBe('1d');
  });

  test("of one row comes from the option, the file's name, or its midnight", () => {
    const row = closesAt('2024-01-02 00:00:00-05:00');
    expect(read(row).timeframe).toBe('1d');
    expect(read(row, { stem: 'BTCUSDT-1h-2024' }).timeframe).toBe('1h');
    expect(read(row, { timeframe: '1h' }).timeframe).toBe('1h');
  });

  test('is not daily for two hours with a weekend between them', () => {
    expect(() => read(closesAt('2024-01-05 20:30', '2024-01-08 14:30'))).toThrow(/--timeframe/);
  });

  test('cannot be forced against the spacing', () => {
    expect(() => read(csvOf(walk(9, { step: HOUR_MS })), { timeframe: '1d' })).toThrow(/1 hour apart/);
    expect(() => read(csvOf(walk(9)), { timeframe: '1h' })).toThrow(/1 day apart/);
  });
});

describe('zones', () => {
  const zone = 'America/New_York';

  test('times are UTC unless they or the option say otherwise', () => {
    const text = closesAt('2024-07-01 9:30 AM', '2024-07-01 10:30');
    expect(times(text)[0]).toBe('07-01T09:30');
    expect(times(text, { zone })[0]).toBe('07-01T13:30');
    expect(times(closesAt('2024-07-01T09:30+02:00', '2024-07-01T10:30+02:00'), { zone })[0]).toBe(
      '07-01T07:30',
    );
  });

  test('the hour that is written twice when clocks go back stays two hours', () => {
    const text = closesAt(...['00', '01', '01', '02', '03'].map((hour) => `2024-11-03 ${hour}:00`));
    expect(times(text, { zone })).toEqual([4, 5, 6, 7, 8].map((hour) => `11-03T0${hour}:00`));
  });
});

describe('hours', () => {
  test.each(['20:00', '21:00'])('a stray bar at %s folds into the one before', (stray) => {
    const text = closesAt(...['17:30', '18:30', '19:30', stray].map((clock) => `2024-07-01 ${clock}`));
    expect(read(text).candles.at(-1)).toEqual({ t: at('2024-07-01T19:30'), o: 3, h: 4, l: 3, c: 4, v: 2 });
  });

  test("a coin's minutes roll up to clock hours, less an unfinished last one", () => {
    const minutes = walk(150, { step: MINUTE_MS });
    const { candles } = read(csvOf(minutes), { kind: 'crypto' });
    const second = minutes.slice(60, 120);
    expect(candles).toHaveLength(2);
    expect(candles[1]).toEqual({
      t: second[0].t,
      o: second[0].o,
      h: Math.max(...second.map(({ h }) => h)),
      l: Math.min(...second.map(({ l }) => l)),
      c: second[59].c,
      v: second.reduce((sum, { v }) => sum + v!, 0),
    });
  });

  test("a stock's minutes roll up from its opening bell, to the short last hour", () => {
    const session = walk(78, { start: at('2024-07-01T13:30'), step: 5 * MINUTE_MS });
    expect(times(csvOf(session))).toEqual([13, 14, 15, 16, 17, 18, 19].map((hour) => `07-01T${hour}:30`));
    expect(times(csvOf(session.slice(0, -1)))).toHaveLength(6);
  });
});
