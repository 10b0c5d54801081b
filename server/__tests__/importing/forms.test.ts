import { describe, expect, test } from 'vitest';
import { at, read } from './support';

const CANDLES = [
  { t: at('2024-03-12'), o: 1200.5, h: 1250, l: 1190.25, c: 1234.5, v: 1_500_000 },
  { t: at('2024-03-13'), o: 1234.5, h: 1260, l: 1230, c: 1255.75, v: 2_000_000 },
];
const HEADER = 'Date,Open,High,Low,Close,Volume';
const [A, B] = ['1200.5,1250,1190.25,1234.5,1500000', '1234.5,1260,1230,1255.75,2000000'];
const dated = (first: string, second: string) => `${HEADER}\n${first},${A}\n${second},${B}\n`;
const PLAIN = dated('2024-03-12', '2024-03-13');

describe('the same candles come from', () => {
  test.each(
    Object.entries({
      'a plain file': PLAIN,
      'Windows line ends': PLAIN.replaceAll('\n', '\r\n'),
      'old Mac line ends, and none at the end': PLAIN.trim().replaceAll('\n', '\r'),
      'tabs and capitals': PLAIN.replaceAll(',', '\t').toUpperCase(),
      'bars between the cells': PLAIN.replaceAll(',', ' | '),
      'semicolons and decimal commas': `sep=;\n${PLAIN.replaceAll(',', ';').replaceAll('.', ',')}`,
      'quotes around everything': PLAIN.replace(/[^,\n]+/g, '"$&"'),
      'titles, blank rows and a footer': `Closing prices\nExported,2024-03-14\n\n${PLAIN.replaceAll('\n', '\n,,,,,\n')}Source: an exchange\n`,
      'a row of totals': `${PLAIN}Total,2435,2510,2420.25,2490.25,3500000\n`,
      'two files joined': PLAIN + PLAIN,
      'an index column and trailing commas': `,${HEADER}\n0,2024-03-12,${A},\n1,2024-03-13,${B},\n`,
      'a note with a line break': `${HEADER},Note\n2024-03-12,${A},"one,\ntwo"\n2024-03-13,${B}\n`,
      'a dividend among the prices': `${PLAIN}2024-03-13,0.24 Dividend,,,,\n`,
      'no header': `2024-03-12,${A}\n2024-03-13,${B}\n`,
      'no header, with a clock': `2024.03.12,00:00,${A}\n2024.03.13,00:00,${B}\n`,
      'no header and epoch seconds': `1710201600,${A},7\n1710288000,${B},9\n`,
      'epoch milliseconds': dated('1710201600000', '1710288000000'),
      'epoch milliseconds, then microseconds': dated('1710201600000', '1710288000000000'),
      'epoch with thousands marks': dated('"1,710,201,600"', '"1,710,288,000"'),
      "a spreadsheet's day numbers": dated('45363', '45364'),
      'day first': dated('12/03/2024', '13/03/2024'),
      'month first, with short years': dated('3/12/24', '3/13/24'),
      'names of months': dated('12-Mar-24', '"Wednesday, March 13th, 2024"'),
      'midnight in Tokyo': dated('2024-03-12 00:00:00+09:00', '2024-03-13 00:00:00+09:00'),
      'evening in New York': dated('2024-03-12T20:00-04:00', '2024-03-13T20:00-04:00'),
      'dollar signs, newest first':
        'Date,Close/Last,Volume,Open,High,Low\n03/13/2024,$1255.75,2000000,$1234.50,$1260,$1230\n03/12/2024,$1234.50,1500000,$1200.50,$1250,$1190.25',
      'Spanish, with thousands and M':
        '"Fecha","Último","Apertura","Máximo","Mínimo","Vol.","% var."\n"13.03.2024","1.255,75","1.234,50","1.260,00","1.230,00","2,00M","1,7%"\n"12.03.2024","1.234,50","1.200,50","1.250,00","1.190,25","1,50M","0,4%"',
      'angle brackets and compact dates': `<TICKER>,<PER>,<DATE>,<TIME>,<OPEN>,<HIGH>,<LOW>,<CLOSE>,<VOL>\nX.US,D,20240312,000000,${A}\nX.US,D,20240313,000000,${B}\n`,
      'a header of three rows': `Price,Open,High,Low,Close,Volume\nTicker,X,X,X,X,X\nDate,,,,,\n2024-03-12,${A}\n2024-03-13,${B}\n`,
      'the ticker within each name': `"",X.Open,X.High,X.Low,X.Close,X.Volume\n2024-03-12,${A}\n2024-03-13,${B}\n`,
    }),
  )('%s', (_, text) => {
    expect(read(text)).toMatchObject({ candles: CANDLES, timeframe: '1d' });
  });
});

describe('a file is refused with its cause for', () => {
  test.each([
    [dated('01/02/2024', '02/02/2024'), /line 2: “01\/02\/2024” may be day-first.*--date-order/],
    [dated('13/02/2024', '02/14/2024'), /line 3: “02\/14\/2024” does not fit the dmy order/],
    [dated('2024-02-28', '2024-02-30'), /line 3: “2024-02-30” is not a date/],
    [dated('2024-03-12', ''), /line 3: the date is missing/],
    [dated('1.7102E+12', '1.7103E+12'), /line 2: a spreadsheet has rounded the time/],
    ['Date;Close\n2024-03-12;1.234\n2024-03-13;1.255', /line 2: “1.234” may hold decimals or thousands/],
    [
      'Date;Close\n2024-03-12;12,5\n2024-03-13;12.5',
      /line 3: the close “12.5” does not fit the decimal comma/,
    ],
    [PLAIN.replace('1255.75', 'soon'), /line 3: the close “soon” is not a number/],
    [PLAIN.replace('1255.75', '1255,75'), /line 3: it has 7 cells where 6 are expected/],
    [PLAIN.replace('1260,', ''), /line 3: it has 5 cells where 6 are expected/],
    [PLAIN.replace('.75,2000000\n', ''), /line 3: the file ends in the middle of this row/],
    [PLAIN.replace('1255.75', '"1255.75'), /line 3: a quote is not closed/],
    [PLAIN.replace('1255.75', '1e99'), /line 3: a price is too large/],
    [`${PLAIN}2024-03-14;1;2;1;2;5\n`, /line 4: its separator is not that of the rows above/],
    [`${PLAIN}${'x'.repeat(70_000)}\n`, /line 4: it is longer than the limit of 65536/],
    [PLAIN.replace('Close', 'Kurs'), /line 1: found no date and close columns/],
    [PLAIN.replace('High', 'M\uFFFDximo'), /line 1: it is not UTF-8/],
    ['1710201600,9,12,10,11,5\n1710288000,10,13,11,12,5\n', /its columns are not open, high, low, close/],
    ['Date,Close,Close\n2024-03-12,1,2', /several close columns/],
    [
      'Date,Close\n2024-03-12,1\n2024-03-12,5\n2024-03-13,2\n2024-03-13,6',
      /line 3: it has the time of line 2/,
    ],
    ['Date,Close\n2024-03-04,1\n2024-03-11,2\n2024-03-18,3', /7 days apart/],
    ['Date,Close\n2024-03-04 14:30,1', /one candle shows no timeframe/],
    ['Date,Close\n2024-03-04,null\n2024-03-05,0', /no row has a positive close/],
    ['Date,Symbol,Close\n2024-03-04,=CMD(),1', /line 2: “=CMD\(\)” is not a ticker/],
    ['Date,Symbol,Close\n2024-03-04,../../X,1', /is not a ticker/],
    [HEADER, /a header and no prices/],
    ['', /empty/],
  ])('fault %#', (text, cause) => {
    expect(() => read(text)).toThrow(cause);
  });
});

test('options settle what a file cannot', () => {
  const text = 'Date;Close\n01/02/2024;1.234';
  expect(read(text, { dateOrder: 'dmy', decimal: 'comma' }).candles).toMatchObject([
    { t: at('2024-02-01'), c: 1234 },
  ]);
  expect(read(text, { dateOrder: 'mdy', decimal: 'point' }).candles).toMatchObject([
    { t: at('2024-01-02'), c: 1.234 },
  ]);
});

test('the last row of a file can settle its date order and decimal mark', () => {
  const days = Array.from({ length: 13 }, (_, i) => `${i + 1}/1/2024;${i < 12 ? '1.234' : '1.234,5'}`);
  expect(read(`Date;Close\n${days.join('\n')}`).candles[1]).toMatchObject({ t: at('2024-01-02'), c: 1234 });
});

test('milliseconds near 1970 are not taken for seconds', () => {
  const rows = Array.from({ length: 70 }, (_, day) => `${(day + 1) * 86_400_000},5`);
  expect(read(`timestamp,close\n${rows.join('\n')}`).candles[0].t).toBe(at('1970-01-02'));
});

test('a file with no header may hold an adjusted close', () => {
  const rows = [12, 13, 14].map((day) => `2024-03-${day},10,14,8,${day},${day / 2},${day}00`);
  expect(read(rows.join('\n')).candles[0]).toMatchObject({ o: 5, h: 7, l: 4, c: 6, v: 1200 });
});

describe('many tickers', () => {
  const closes = (text: string, options = {}) =>
    Object.fromEntries(read(text, options).series.map(({ symbolId, candles }) => [symbolId, [...candles.c]]));
  const LONG =
    'date,symbol,close\n2024-03-12,BTC/USD,1\n2024-03-12,aapl,2\n2024-03-13,BTC/USD,3\n2024-03-13,AAPL,4\n';

  test('in a column', () => {
    expect(closes(LONG)).toEqual({ 'crypto:BTC': [1, 3], 'stock:AAPL': [2, 4] });
  });

  test('side by side, with the tickers below or above the names', () => {
    const rows = 'Date,,,,\n2024-03-12,1,2,10,20\n2024-03-13,3,,30,\n';
    const [names, tickers] = ['Price,Close,Close,Volume,Volume\n', 'Ticker,AAPL,MSFT,AAPL,MSFT\n'];
    expect(closes(names + tickers + rows)).toEqual({ 'stock:AAPL': [1, 3], 'stock:MSFT': [2] });
    expect(closes(tickers + names + rows)).toEqual({ 'stock:AAPL': [1, 3], 'stock:MSFT': [2] });
  });

  test('of which --ticker picks one, and never renames them all', () => {
    expect(closes(LONG, { ticker: 'BTC' })).toEqual({ 'crypto:BTC': [1, 3] });
    expect(() => closes(LONG, { ticker: 'MSFT' })).toThrow(/holds 2 tickers and MSFT is not among them/);
  });
});
