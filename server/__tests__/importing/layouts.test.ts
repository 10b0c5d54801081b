import { describe, expect, test } from 'vitest';
import { at, read } from './support';

const closes = (text: string, options = {}) =>
  Object.fromEntries(read(text, options).series.map(({ symbolId, candles }) => [symbolId, [...candles.c]]));

describe('rows of one ticker and date', () => {
  test('give the share and not its bonds, in any order', () => {
    const rows = ['AAA,N1,1050', 'AAA,EQ,100', 'AAA,N2,1070', 'SOL,BE,50', 'BONDS,N4,990'];
    expect(
      closes(`SYMBOL,SERIES,CLOSE,TIMESTAMP\n${rows.map((row) => `${row},15-JAN-2024\n`).join('')}`),
    ).toEqual({ 'stock:AAA': [100], 'stock:SOL': [50] });
  });

  test('are refused where another word differs, and are a correction where only a count does', () => {
    const text = (first, second) =>
      `Date,Symbol,Close,Other\n2024-01-15,A,100,${first}\n2024-01-15,A,101,${second}\n`;
    expect(() => read(text('NYSE', 'XETRA'))).toThrow(/line 3: .*“Other” is “XETRA”, not “NYSE”/);
    expect(() => read(text('25-Jan-2024', '29-Feb-2024'))).toThrow(/two securities/);
    expect(() => read('Date,Close\n2024-01-15,100\n2024-01-15,50\n')).toThrow(/need a ticker column/);
    expect(closes(text(17, 18))).toEqual({ 'stock:A': [101] });
  });
});

describe('closes under their tickers', () => {
  const under = (header: string, row: string) => `${header}\n2024-01-15,${row}\n2024-01-16,${row}\n`;

  test('are read, even tickers that look like the names of columns', () => {
    expect(closes(under('Date,AAA,C,T,BTC-USD', '1,2,3,4'))).toEqual({
      'stock:AAA': [1, 1],
      'stock:C': [2, 2],
      'stock:T': [3, 3],
      'crypto:BTC': [4, 4],
    });
    expect(closes(under('date,aapl,msft,Remarks', '1,2,fine'))).toEqual({
      'stock:AAPL': [1, 1],
      'stock:MSFT': [2, 2],
    });
    expect(closes(under('Price,Close,,Open,\nTicker,A,B,A,B', '1,2,3,4'))).toEqual({
      'stock:A': [1, 1],
      'stock:B': [2, 2],
    });
    expect(closes(under(',AAA,BBB', '1,'))).toEqual({ 'stock:AAA': [1, 1] });
    expect(closes(under('observation_date,IDX', '1'), { stem: 'fredgraph' })).toEqual({
      'stock:IDX': [1, 1],
    });
    expect(closes(under('DATE,VALUE', '1'))).toEqual({ 'stock:TEST': [1, 1] });
  });

  test('are not made of other columns in capitals', () => {
    expect(closes(under('DATE,CLOSE,ATR,OBV,ADX', '1,2,3,4'))).toEqual({ 'stock:TEST': [1, 1] });
    expect(() => read(under('DATE,BID,ASK', '1,2'))).toThrow(/no date and close columns/);
    expect(() => read(under('DATE,OPEN,HIGH,LOW,SETTLE,QTY,TRADES', '1,2,1,2,5,6'))).toThrow(
      /no date and close columns/,
    );
    expect(() => read(under('date,temp,wind', '1,2'))).toThrow(/write them in capitals/);
    expect(() => read(under('DATE,KURS', '1'))).toThrow(/ticker TEST.*under “KURS”/);
    expect(() => read(under('Date,AAA,BBB', '0.01,-0.02'))).toThrow(/below zero/);
    expect(() => read(under('Date,AAA,BBB', '500,700'), { stem: 'volumes' })).toThrow(
      /its name says “volumes”/,
    );
  });
});

describe("a date only in the file's name", () => {
  const LIST = 'SC_CODE,SC_NAME,CLOSE,NO_OF_SHRS\n500101,ACME,100,45000\n';

  test.each([
    ['EQ200421', '2021-04-20'],
    ['prices_2024_01_05', '2024-01-05'],
    ['20240105', '2024-01-05'],
    ['cm05JAN2024bhav', '2024-01-05'],
    ['list 15.01.2024', '2024-01-15'],
  ])('is read from %s', (stem, date) =>
    expect(read(LIST, { stem }).candles).toMatchObject([{ t: at(date), c: 100, v: 45_000 }]),
  );

  test('must be one date, in a known order', () => {
    expect(() => read(LIST)).toThrow(/no date column/);
    expect(() => read(LIST, { stem: '20240105-20240108' })).toThrow(/does not give one date/);
    expect(() => read(LIST, { stem: '05-01-2024' })).toThrow(/--date-order/);
  });
});

test('a last row without a line end is skipped only if it looks cut', () => {
  const ending = (last: string) =>
    read(`Date,Close\n2024-01-15,107.25\n2024-01-16,108.5\n2024-01-17,${last}`);
  expect(ending('11')).toMatchObject({ candles: [{ c: 107.25 }, { c: 108.5 }], tally: { cutOff: 1 } });
  for (const whole of ['110.25', '110', '11\n']) expect(ending(whole).candles).toHaveLength(3);
});
