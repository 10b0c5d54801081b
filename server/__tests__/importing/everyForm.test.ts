// One series, written in every supported form, comes back as it was or is refused. It is never other candles.
import { DAY_MS, HOUR_MS } from '@echoes/core';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { BadFile } from '../../src/importing/badFile';
import { at, read, readAny, refusalOr, seeded, walk, weekdayWalk } from './support';
import { parallelOf, parquetOf, recordsOf, workbookOf } from '../../../testing/price-formats';

const NOW = at('2026-06-01');
const HEADER = ['date', 'open', 'high', 'low', 'close', 'volume'];
const HEADERS = [
  HEADER,
  [...'tohlcv'],
  ['日期', '开盘', '最高', '最低', '收盘', '成交量'],
  ['Дата', 'Откр.', 'Макс.', 'Мин.', 'Цена', 'Объём'],
];

const iso = (time: number) => new Date(time).toISOString();
const patterned = (pattern: string) => (time: number, hourly: boolean) =>
  iso(time).replace(
    /^(?<c>..)(?<y>..)-(?<m>..)-(?<d>..)T(?<clock>.{5}).*/,
    `${pattern.replace(/[cymd]/g, '$<$&>')}${hourly ? ' $<clock>' : ''}`,
  );
const PATTERNS = [
  'cy-m-d',
  'cymd',
  'cy年m月d日',
  'd.m.cy',
  'm/d/cy',
  'd/m/y',
  'm/d/y',
  'y/m/d',
  'ymd',
  'dmy',
  'mdy',
  'dmcy',
  'mdcy',
];

const TIMES = {
  ...Object.fromEntries(PATTERNS.map((pattern) => [pattern, patterned(pattern)])),
  iso,
  seconds: (time) => time / 1000,
  milliseconds: (time) => time,
  serial: (time) => time / DAY_MS + 25_569,
  typed: (time) => new Date(time),
  eveningBefore: (time, hourly) => iso(hourly ? time : time - 2 * HOUR_MS).slice(0, 19),
  shanghaiMidnight: (time, hourly) => (hourly ? time : time - 8 * HOUR_MS),
  newYorkClose: (time, hourly) => iso(hourly ? time : time + 21 * HOUR_MS),
};

const FORMATS = {
  csv: (table) => `${Papa.unparse(table)}\n`,
  semicolons: (table) => `${Papa.unparse(table, { delimiter: ';' })}\n`,
  headerless: (table) => `${Papa.unparse(table.slice(1))}\n`,
  arrays: (table) => table.slice(1),
  wrappedArrays: (table) => ({ status: 'ok', result: { list: table.slice(1) } }),
  namedArrays: ([columns, ...data]) => ({ history: { columns, data } }),
  records: recordsOf,
  wrappedRecords: (table) => ({ count: 1, results: recordsOf(table) }),
  lines: (table) =>
    recordsOf(table)
      .map((row) => JSON.stringify(row))
      .join('\n'),
  parallel: (table) => ({ s: 'ok', ...parallelOf(table) }),
  workbook: (table) => workbookOf({ Sheet1: table }),
  parquet: parquetOf,
};

test('every form gives the same candles or a refusal, and a month of prices is never refused', async () => {
  const forms = fc.record({
    time: fc.constantFrom(...Object.keys(TIMES)),
    format: fc.constantFrom(...Object.keys(FORMATS)),
    header: fc.constantFrom(...HEADERS),
    kind: fc.constantFrom('stock', 'crypto'),
    hourly: fc.boolean(),
    newestFirst: fc.boolean(),
    days: fc.constantFrom(1, 2, 3, 4, 5, 8, 12, 35, 70),
    firstDay: fc.noBias(fc.integer({ min: 4000, max: 20_000 })),
  });
  await fc.assert(
    fc.asyncProperty(forms, async ({ time, format, header, kind, hourly, newestFirst, days, firstDay }) => {
      const start = firstDay * DAY_MS;
      const daily =
        kind === 'stock' ? weekdayWalk(days, start, firstDay) : walk(days, { start, seed: firstDay });
      const candles = hourly
        ? daily.flatMap((day) => [14, 15, 16].map((hour) => ({ ...day, t: day.t + hour * HOUR_MS })))
        : daily;
      const rows = candles.map(({ t, o, h, l, c, v }) => [TIMES[time](t, hourly), o, h, l, c, v]);
      const file = await FORMATS[format]([header, ...(newestFirst ? rows.reverse() : rows)]);
      const result = await readAny(file, { kind, now: NOW }).catch((error) => error);
      if (!(result instanceof BadFile)) {
        expect(result).toMatchObject({ candles, series: [{ symbolId: `${kind}:TEST` }] });
      } else if (days > 31) {
        // A coin has no weekends to show which day an evening belongs to.
        expect([kind, result.message]).toEqual(['crypto', expect.stringContaining('--zone')]);
      }
    }),
    seeded(1500),
  );
}, 120_000);

test('a file cut at any character gives only candles that the whole file gives', () => {
  const candles = weekdayWalk(12).map((candle) => ({ ...candle, v: candle.v * 1000 }));
  for (const columns of ['t,c', 't,o,h,l,c', 't,o,h,l,c,v', 'c,v,t', 't,c,symbol']) {
    const cell = (candle, name) =>
      name === 't' ? iso(candle.t).slice(0, 10) : (candle[name]?.toFixed(name === 'v' ? 0 : 2) ?? 'ACME');
    const lines = [
      columns,
      ...candles.map((candle) =>
        columns
          .split(',')
          .map((name) => cell(candle, name))
          .join(),
      ),
    ];
    const text = lines.join('\n');
    const whole = read(text);
    expect(whole.candles).toHaveLength(12);
    for (let end = lines.slice(0, 4).join().length; end < text.length; end++) {
      const part = refusalOr(() => read(text.slice(0, end)));
      if (typeof part === 'string') expect(part).toMatch(/ends in the middle/);
      else {
        // A volume that was cut is left unknown.
        const expected = part.candles.map(({ v }, i) => ({
          ...whole.candles[i],
          v: v && whole.candles[i].v,
        }));
        expect([part.series.length, part.candles], text.slice(0, end)).toEqual([1, expected]);
      }
    }
  }
});

test('damaged JSON, Excel and Parquet give candles or a refusal, and never another error', async () => {
  const table = [HEADER, ...walk(12).map(({ t, o, h, l, c, v }) => [new Date(t), o, h, l, c, v])];
  const json = ['wrappedArrays', 'namedArrays', 'wrappedRecords', 'parallel'].map((format) =>
    Buffer.from(JSON.stringify(FORMATS[format](table))),
  );
  const file = fc.constantFrom(...json, parquetOf(table), await workbookOf({ Sheet1: table }));
  await fc.assert(
    fc.asyncProperty(file, fc.noBias(fc.nat()), fc.nat(127), async (bytes, place, byte) => {
      const result = await readAny(bytes.with(place % bytes.length, byte)).catch((error) => error);
      if (result instanceof Error) expect(result).toBeInstanceOf(BadFile);
    }),
    seeded(600),
  );
});
