import { DAY_MS, HOUR_MS, MINUTE_MS } from '@echoes/core';
import { describe, expect, test } from 'vitest';
import { at, csvOf, read, walk, weekdayWalk } from './support';

const closesAt = (times: unknown[]) =>
  `Date,Close\n${times.map((time, i) => `${time},${100 + i}\n`).join('')}`;
const datesOf = (times: unknown[], options = {}) =>
  read(closesAt(times), options).candles.map(({ t }) => new Date(t).toISOString().slice(0, 10));

describe('the order of a date', () => {
  test.each([
    ['240118 240119 240122', '2024-01-18'],
    ['180124 190124 220124', '2024-01-18'],
    ['24/01/18 24/01/19 24/01/22', '2024-01-18'],
    ['04/01/2024 05/01/2024 08/01/2024', '2024-01-04'],
    ['01/04/2024 01/05/2024 01/08/2024', '2024-01-04'],
    ['30012024 31012024 1022024', '2024-01-30'],
    ['30130 30131 30203', '2003-01-30'],
    ['41226 41227 41228', '2012-11-13'],
  ])('in %s is the one that makes a calendar', (times, first) => {
    expect(datesOf(times.split(' '))[0]).toBe(first);
  });

  test('is not the one that lies in the future', () => {
    expect(datesOf(['05/01/2024'], { now: at('2024-01-08') })).toEqual(['2024-01-05']);
  });

  test.each([
    '01/01/2024 01/02/2024 01/03/2024 01/04/2024',
    '240115',
    '201101 201102 201103 201104',
    '24/01/15 03/06/22 11/02/09 17/11/01',
  ])('is asked for in %s', (times) => expect(() => datesOf(times.split(' '))).toThrow(/--date-order/));

  test('is not changed by one mistyped date', () => {
    const times = weekdayWalk(60).map(({ t }) => new Date(t).toISOString().slice(2, 10));
    expect(() => datesOf(times.with(1, '24-01-61'))).toThrow(/line 3: “24-01-61” does not fit the ymd order/);
  });

  test('is settled by the option', () => {
    expect(datesOf(['240115'], { dateOrder: 'ymd' })).toEqual(['2024-01-15']);
  });

  test('holds with the clock in the same number', () => {
    expect(read(closesAt([2401181000, 2401181100, 2401191000, 2401221000])).candles[0].t).toBe(
      at('2024-01-18T10:00'),
    );
  });
});

describe('daily candles', () => {
  const WEEK = weekdayWalk(5).map(({ t }) => t);
  const stamped = (hours: number, zone = '', days = WEEK) =>
    days.map((day) => new Date(day + hours * HOUR_MS).toISOString().slice(0, 19) + zone);

  test.each([
    [-1, ''],
    [-3, 'Z'],
    [-5.5, 'Z'],
    [-9, 'Z'],
    [-7, '-05:00'],
    [16, ''],
    [21, 'Z'],
    [14.5, 'Z'],
  ])('stamped %d hours from midnight%s fall on Monday to Friday', (hours, zone) =>
    expect(read(closesAt(stamped(hours, zone))).candles.map(({ t }) => t)).toEqual(WEEK),
  );

  test('that daylight saving moves from 00:00 to 23:00 keep their days', () => {
    const times = ['2024-03-30 00:00', '2024-03-31 00:00', '2024-03-31 23:00', '2024-04-01 23:00'];
    expect(datesOf(times, { kind: 'crypto' })).toEqual([
      '2024-03-30',
      '2024-03-31',
      '2024-04-01',
      '2024-04-02',
    ]);
  });

  test('whose weekdays fit either day need a zone', () => {
    for (const times of [stamped(22, 'Z').slice(0, 3), stamped(22).slice(0, 3)]) {
      expect(() => datesOf(times)).toThrow(/stamped at 22:00.*--zone/);
      expect(datesOf(times, { zone: 'Europe/Athens' })[0]).toBe('2024-01-16');
      expect(datesOf(times, { zone: 'UTC' })[0]).toBe('2024-01-15');
    }
  });

  test('of a market that closes on Sunday afternoons stay there', () => {
    expect(datesOf(stamped(-9, '+03:00'))[0]).toBe('2024-01-14');
  });

  test("of a ticker with one row follow the file's longest series", () => {
    const rows = stamped(-2).map((time) => `${time},AAA,5\n`);
    const { series } = read(`Date,Ticker,Close\n${rows.join('')}${stamped(-2)[2]},BBB,7\n`);
    expect([...series[1].candles.t]).toEqual([WEEK[2]]);
  });

  test('from midnight snapshots close the day before, since CoinGecko began to take them', () => {
    const text =
      'snapped_at,price\n2024-01-16 00:00:00 UTC,5\n2024-01-17 00:02:11 UTC,6\n2024-01-18 00:00:00 UTC,7\n';
    expect(read(text).candles.map(({ t, c }) => [t, c])).toEqual([5, 6, 7].map((c, i) => [WEEK[i], c]));
    expect(read(text.replaceAll('2024', '2017')).candles[0].t).toBe(at('2017-01-16'));
  });
});

describe('fillers', () => {
  const filled = (candles, isOpen) => {
    let last = candles[0].o;
    return candles.map((candle) => {
      if (!isOpen(new Date(candle.t))) return { t: candle.t, o: last, h: last, l: last, c: last, v: 0 };
      last = candle.c;
      return candle;
    });
  };
  const hours = filled(walk(72, { step: HOUR_MS }), (time) => time.getUTCHours() > 16);

  test("are skipped in a stock's hours, and kept in a coin's", () => {
    expect(read(csvOf(hours))).toMatchObject({
      candles: hours.filter(({ v }) => v > 0),
      tally: { filler: 51 },
    });
    expect(read(csvOf(hours), { kind: 'crypto' }).candles).toEqual(hours);
  });

  test('are skipped among days only where weekends are filled too', () => {
    const isOpen = (time) => ![0, 3, 6].includes(time.getUTCDay());
    expect(read(csvOf(filled(walk(14), isOpen))).candles).toHaveLength(8);
    expect(read(csvOf(filled(weekdayWalk(10), isOpen))).candles).toHaveLength(10);
  });

  test('are not the closes of an index without volume', () => {
    const index = walk(9, { step: HOUR_MS }).map(({ t, c }) => ({ t, o: c, h: c, l: c, c, v: 0 }));
    expect(read(csvOf(index)).candles).toEqual(index);
  });
});

test('a reading that throws most rows away is refused', () => {
  const days = walk(10);
  expect(() => read(csvOf(days), { now: days[2].t })).toThrow(/in the future/);
  expect(() => read(csvOf(walk(40, { step: 45 * MINUTE_MS })))).toThrow(/do not fit into hours/);
  expect(() => read(csvOf(walk(8, { step: MINUTE_MS })))).toThrow(/do not fill one hour/);
  const typo = { ...days[9], t: days[9].t + 365 * DAY_MS };
  expect(read(csvOf([...days, typo]), { now: days[9].t + DAY_MS })).toMatchObject({
    candles: days,
    tally: { future: 1 },
  });
});
