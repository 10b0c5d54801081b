import { gzipSync } from 'node:zlib';
import { DAY_MS, HOUR_MS } from '@echoes/core';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { at, readAny, walk } from './support';
import { parallelOf, parquetOf, recordsOf, workbookOf } from '../../../testing/price-formats';

const CANDLES = walk(8, { start: at('2024-01-15') });
const HEADER = ['date', 'open', 'high', 'low', 'close', 'volume'];
const rowsOf = (order: string, time = (t) => t) =>
  CANDLES.map((candle) => [time(candle.t), ...[...order].map((name) => candle[name])]);
const TABLE = [HEADER, ...rowsOf('ohlcv', (t) => new Date(t))];
const day = (time: number) => new Date(time).toISOString().slice(0, 10);
const idsOf = async (content, options = {}) =>
  (await readAny(content, options)).series.map(({ symbolId }) => symbolId);

describe('JSON', () => {
  const { date: timestamp, ...quote } = parallelOf([HEADER, ...rowsOf('ohlcv', (t) => t / 1000)]);

  test.each([
    [
      'Yahoo',
      'stock:ACME',
      {
        chart: {
          result: [
            {
              meta: { symbol: 'ACME', validRanges: ['1d'] },
              timestamp,
              indicators: { quote: [quote], adjclose: [{ adjclose: quote.close }] },
            },
          ],
          error: null,
        },
      },
    ],
    [
      'Alpha Vantage',
      'stock:ACME',
      {
        'Meta Data': { '1. Information': 'Daily Prices', '2. Symbol': 'ACME' },
        'Time Series (Daily)': Object.fromEntries(
          CANDLES.map(({ t, o, h, l, c, v }) => [
            day(t),
            {
              '1. open': `${o}`,
              '2. high': `${h}`,
              '3. low': `${l}`,
              '4. close': `${c}`,
              '5. volume': `${v}`,
            },
          ]),
        ),
      },
    ],
    ['Kraken', 'crypto:BTC', { error: [], result: { XXBTZUSD: rowsOf('ohlcovv'), last: 1 } }],
    ['Coinbase', 'stock:TEST', rowsOf('lhocv').reverse()],
    ['Bitfinex', 'stock:TEST', rowsOf('ochlv')],
    [
      'OANDA',
      'stock:EURUSD',
      { instrument: 'EUR_USD', candles: CANDLES.map(({ t, v, ...mid }) => ({ time: t, volume: v, mid })) },
    ],
    [
      'pandas',
      'stock:TEST',
      Object.fromEntries([...'ohlcv'].map((name) => [name, Object.fromEntries(rowsOf(name))])),
    ],
    [
      'pandas, split',
      'stock:TEST',
      { columns: HEADER.slice(1), index: timestamp, data: rowsOf('ohlcv').map((row) => row.slice(1)) },
    ],
    ['a chart with its volumes apart', 'stock:TEST', { volume: rowsOf('v'), ohlc: rowsOf('ohlcv') }],
  ])('in the form of %s gives %s', async (_, symbolId, json) => {
    const stem = symbolId === 'stock:TEST' ? 'TEST' : 'download';
    expect(await readAny(json, { stem })).toMatchObject({ candles: CANDLES, series: [{ symbolId }] });
  });

  test("in CoinGecko's form holds snapshots", async () => {
    const [prices, caps, volumes] = [...'chv'].map((name) => rowsOf(name, (t) => t + DAY_MS));
    const { candles } = await readAny({ prices, market_caps: caps, total_volumes: volumes });
    expect(candles).toMatchObject(CANDLES.map(({ t, c, v }) => ({ t, c, v })));
  });

  test('may come from Python, by row numbers and with NaN', async () => {
    const { candles } = await readAny('{"0": {"date": "2024-01-15", "close": 5, "volume": NaN}}');
    expect(candles).toMatchObject([{ c: 5, v: null }]);
  });

  test('may state the zone of its times', async () => {
    const bars = { '2024-01-15 10:00': { close: 5 }, '2024-01-15 11:00': { close: 6 } };
    const { candles } = await readAny({ 'Meta Data': { '6. Time Zone': 'US/Eastern' }, bars });
    expect(candles[0].t).toBe(at('2024-01-15T15:00'));
  });

  test('may hold several tickers, of which --ticker picks one', async () => {
    const bars = { AAA: recordsOf(TABLE), BBB: { prices: recordsOf(TABLE) } };
    expect(await idsOf({ bars })).toEqual(['stock:AAA', 'stock:BBB']);
    expect(await idsOf({ bars }, { ticker: 'BBB' })).toEqual(['stock:BBB']);
    await expect(readAny({ bid: bars.AAA, ask: bars.AAA })).rejects.toThrow(
      /another table has prices of stock:TEST/,
    );
  });

  test('keeps its numbers whatever the decimal mark of other cells or files', async () => {
    const json = [{ date: '2024-01-15', close: 1.234, change: '0,5%' }];
    for (const decimal of [undefined, 'comma'])
      expect((await readAny(json, { decimal })).candles[0].c).toBe(1.234);
  });
});

describe('a workbook', () => {
  test('gives each sheet of prices, under its own ticker or that of the file', async () => {
    const notes = [['Prices from my broker']];
    expect(
      await idsOf(await workbookOf({ Notes: notes, AAA: [...notes, [], ...TABLE], Apple: TABLE })),
    ).toEqual(['stock:AAA', 'stock:AAPL']);
    expect(
      await idsOf(await workbookOf({ 2023: TABLE.slice(0, 4), 2024: [HEADER, ...TABLE.slice(4)] })),
    ).toEqual(['stock:TEST', 'stock:TEST']);
    const lone = await workbookOf({ AAPL: TABLE });
    expect(await idsOf(lone, { stem: 'MSFT' })).toEqual(['stock:MSFT']);
    expect(await idsOf(lone, { stem: 'Book1' })).toEqual(['stock:AAPL']);
  });

  test('may keep the time of day in a column of its own', async () => {
    const rows = [10, 11].map((hour) => [new Date('2024-01-15'), new Date(Date.UTC(1899, 11, 30, hour)), 5]);
    const { candles } = await readAny(await workbookOf({ Sheet1: [['Date', 'Time', 'Close'], ...rows] }));
    expect(candles.map(({ t }) => t)).toEqual([at('2024-01-15T10:00'), at('2024-01-15T11:00')]);
  });

  test('is held to the limits before it is opened', async () => {
    const parts = unzipSync(await workbookOf({ Sheet1: TABLE }));
    const sheet = 'xl/worksheets/sheet1.xml';
    const farCell = Buffer.from(parts[sheet])
      .toString()
      .replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&');
    await expect(readAny(zipSync({ ...parts, [sheet]: Buffer.from(farCell) }))).rejects.toThrow(
      /passes the limit/,
    );
    await expect(readAny(zipSync({ ...parts, [sheet]: Buffer.alloc(17_000_000) }))).rejects.toThrow(
      /unpacks to more than 16 MB/,
    );
  });
});

describe('Parquet', () => {
  test('from pandas has its dates in the noted zone, and its tickers in the names', async () => {
    const pandas = { columns: [{ field_name: 'Date', metadata: { timezone: 'Asia/Tokyo' } }] };
    const file = parquetOf(
      [
        ["('Volume', 'ACME')", "('Close', 'ACME')", 'Date'],
        [4, 5, new Date(at('2024-01-17') - 9 * HOUR_MS)],
      ],
      { kvMetadata: [{ key: 'pandas', value: JSON.stringify(pandas) }] },
    );
    expect(await readAny(file)).toMatchObject({
      candles: [{ t: at('2024-01-17'), v: 4, c: 5 }],
      series: [{ symbolId: 'stock:ACME' }],
    });
  });

  test('is read whole across its row groups', async () => {
    const candles = walk(2500, { step: HOUR_MS });
    const file = parquetOf([HEADER, ...candles.map(Object.values)], { rowGroupSize: 700 });
    expect((await readAny(file)).candles).toEqual(candles);
  });

  test('is held to the limit on unpacked size', async () => {
    const file = parquetOf([['note'], ['x'.repeat(17_000_000)]], {
      codec: 'GZIP',
      compressors: { GZIP: gzipSync },
      statistics: false,
    });
    await expect(readAny(file)).rejects.toThrow(/unpacks to more than 16 MB/);
  });
});

test.each([
  ['<!DOCTYPE html><html><head><title>Sign in</title></head></html>', /a web page, “Sign in”/],
  ['Exceeded the daily hits limit', /only the message “Exceeded the daily hits limit”/],
  ['429 Too Many Requests\n', /only the message “429 Too/],
  [{ Information: 'The limit is 25 requests per day.' }, /only the message “The limit is 25/],
  [
    { chart: { result: null, error: { code: 'Not Found', description: 'Delisted' } } },
    /“Not Found: Delisted”/,
  ],
  [{ results: [{ strike: 5, bid: 1 }] }, /no list of dates and closes; the first list has “strike, bid”/],
  [{ t: [1705276800, 1705363200], c: [5] }, /2 times and 1 closes/],
  [
    [
      { date: '2024-01-15', close: 5 },
      { date: '2024-01-16', close: 'soon' },
    ],
    /^row 2: the close “soon”/,
  ],
  [JSON.stringify(rowsOf('c')).slice(0, -3), /JSON is cut short/],
  ['[{"date": "2024-01-15", "close": 5},]', /not valid JSON/],
  [parquetOf(TABLE).subarray(0, -20), /Parquet file that is cut short or damaged/],
  [(await workbookOf({ Sheet1: TABLE })).subarray(0, -30), /workbook or zip that is cut short/],
  [
    await workbookOf({
      Sheet1: [
        ['Year', 'Sales'],
        [2024, 5],
      ],
    }),
    /row 1: found no date and close/,
  ],
  [zipSync({ 'A.csv': Buffer.from('x') }), /a zip and not an .xlsx/],
  [Buffer.from('D0CF11E0A1B11AE1', 'hex'), /an .xls or password-protected workbook/],
])('refusal %# names its true cause', async (content, cause) => {
  await expect(readAny(content)).rejects.toThrow(cause);
});
