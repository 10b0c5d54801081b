import { DAY_MS } from '@echoes/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TimeReader } from '../../src/importing/reading/timeReader';
import { readTime } from '../../src/importing/reading/times';
import { read, refusalOr, seeded } from './support';

test('a file gives the same candles however it is written', () => {
  const price = fc.integer({ min: 1, max: 2 ** 31 }).map((cents) => cents / 100);
  const dates: ((date: Date) => string)[] = [
    (date) => date.toISOString(),
    (date) => date.toISOString().slice(0, 10).replaceAll('-', ''),
    (date) => date.toUTCString(),
    (date) => String(date.getTime() / 1000),
    (date) => `${date.getTime()}000`,
    ...['en-US', 'en-GB', 'de-DE'].map(
      (locale) => new Intl.DateTimeFormat(locale, { timeZone: 'UTC' }).format,
    ),
  ];
  const numbers = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'].flatMap((locale) =>
    [true, false].map(
      (useGrouping) => new Intl.NumberFormat(locale, { useGrouping, minimumFractionDigits: 2 }).format,
    ),
  );
  const style = fc.record({
    date: fc.constantFrom(...dates),
    number: fc.constantFrom(...numbers),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\n\n'),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
    title: fc.constantFrom([], [['Daily prices']]),
    newestFirst: fc.boolean(),
  });
  const rows = fc.array(fc.tuple(price, price, price), { minLength: 14, maxLength: 30 });
  fc.assert(
    fc.property(rows, fc.integer({ min: 4000, max: 19_000 }), style, (prices, firstDay, how) => {
      const candles = prices.map(([o, c, v], i) => ({
        t: (firstDay + i) * DAY_MS,
        o,
        h: Math.max(o, c),
        l: Math.min(o, c),
        c,
        v,
      }));
      const body = candles.map(({ t, o, h, l, c, v }) => [
        how.date(new Date(t)),
        ...[o, h, l, c, v].map(how.number),
      ]);
      const table = [
        ['Date', 'Open', 'High', 'Low', 'Close', 'Volume'],
        ...(how.newestFirst ? body.reverse() : body),
      ];
      const text = [...how.title, ...table.map((cells) => how.order.map((column) => cells[column]))]
        .map((cells) =>
          cells.map((cell) => (cell.includes(how.delimiter) ? `"${cell}"` : cell)).join(how.delimiter),
        )
        .join(how.newline);
      expect(read(text).candles).toEqual(candles);
    }),
    seeded(300),
  );
});

test('plain lines read as they do through the CSV parser', () => {
  const number = fc.stringMatching(/^([1-9]\d{0,11}(\.\d{0,14})?|0\.0{0,9}\d{1,9}|null|)$/);
  const rows = fc.array(fc.array(number, { minLength: 5, maxLength: 5 }), { minLength: 20, maxLength: 40 });
  fc.assert(
    fc.property(rows, fc.boolean(), (prices, decimalComma) => {
      const table = prices.map((cells, i) => [
        new Date(i * DAY_MS).toISOString(),
        'note',
        ...cells.map((cell) => (decimalComma ? cell.replace('.', ',') : cell)),
      ]);
      // A quote keeps a line off the fast path.
      const [plain, quoted] = ['', '"'].map(
        (quote) =>
          `date;note;open;high;low;close;volume\n${table.map((cells) => `${quote}${cells.join(`${quote};${quote}`)}${quote}\n`).join('')}`,
      );
      expect(refusalOr(() => read(plain).series)).toEqual(refusalOr(() => read(quoted).series));
    }),
    seeded(200),
  );
});

test("the time reader's short cuts agree with the plain reading", () => {
  const cell = fc.oneof(
    fc.stringMatching(
      /^(1[69]|20)\d\d-[01]\d-[0-3]\d([T ][0-2]\d:[0-6]\d(:[0-6]\d(\.\d{3})?)?(Z|[+-][01]\d:[03]0| UTC)?| |\d)?$/,
    ),
    fc.stringMatching(/^(18|19|20)\d\d[01]\d[0-3]\d$/),
    fc.stringMatching(/^\d{1,19}$/),
  );
  const numbers = fc.constantFrom('compact', 'serial', 'seconds', 'milliseconds');
  fc.assert(
    fc.property(fc.array(cell), numbers, (cells, kind) => {
      const notation = { numbers: kind, dateOrder: undefined };
      const reader = new TimeReader(notation);
      expect(cells.map((text) => reader.date(`,${text},`, 1, text.length + 1))).toEqual(
        cells.map((text) => readTime(text, notation)),
      );
    }),
    seeded(500),
  );
});
