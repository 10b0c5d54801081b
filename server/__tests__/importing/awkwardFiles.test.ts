import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MARKET_DATA } from '../../../testing/product';
import { findPriceFiles } from '../../src/importing/files/priceFiles';
import { readPriceFile } from '../../src/importing/readPrices';
import { namerWith } from './support';

const FOLDER = MARKET_DATA && join(MARKET_DATA, '../awkward-files');
const TEN_DAYS = '1d 10 2024-01-15 2024-01-26 110';
const BHAVCOPY = ['stock:AAA 1d 1 2024-01-15 2024-01-15 100', 'stock:BBB 1d 1 2024-01-15 2024-01-15 50'];
const timeOf = (time: number) => new Date(time).toISOString().slice(0, 16).replace('T00:00', '');

test.skipIf(!FOLDER || !existsSync(FOLDER)).each(
  Object.entries({
    'yymmdd-daily': [`stock:ACME ${TEN_DAYS}`],
    'yymmdd-hourly': ['stock:ACME 1h 30 2024-01-15T10:00 2024-01-26T12:00 112'],
    'yy-mm-dd': ['stock:ACME 1d 600 2022-01-03 2024-04-19 699'],
    'exchange-prefix': [`stock:ALPHA ${TEN_DAYS}`, 'stock:BETA 1d 10 2024-01-29 2024-02-09 130'],
    'evening-before': [`stock:ACME ${TEN_DAYS}`],
    coingecko: ['crypto:BTC 1d 10 2024-01-15 2024-01-24 110'],
    json: ['crypto:BTC 1d 10 2024-01-15 2024-01-24 110'],
    fred: ['stock:ACMEIDX 1d 9 2024-01-15 2024-01-26 110'],
    wide: [`stock:AAA ${TEN_DAYS}`, 'stock:BBB 1d 10 2024-01-15 2024-01-26 90'],
    chinese: [`stock:600000 ${TEN_DAYS}`],
    russian: [`stock:ACME ${TEN_DAYS}`],
    names: [`stock:AAPL ${TEN_DAYS}`, `stock:ACME ${TEN_DAYS}`],
    bhavcopy: BHAVCOPY,
    'bhavcopy-refused': BHAVCOPY,
    'bse-bhavcopy': ['stock:500001 1d 1 2024-01-15 2024-01-15 100'],
    'cut-off': ['stock:ACME 1d 9 2024-01-15 2024-01-25 107.25'],
    'filler-hours': ['stock:ACME 1h 140 2024-01-15T14:00 2024-02-09T20:00 101.35'],
  }),
)('the awkward files in %s give their symbol, count, dates and last close', async (folder, expected) => {
  const { files } = await findPriceFiles([join(FOLDER, folder)]);
  const context = { options: {}, namer: namerWith(), now: Date.now() };
  const series = (await Promise.all(files.map((file) => readPriceFile(file, context)))).flatMap(
    (read) => read.series,
  );
  expect(
    series.map(({ symbolId, timeframe, candles: { t, c } }) =>
      [symbolId, timeframe, t.length, timeOf(t[0]), timeOf(t.at(-1)), c.at(-1)].join(' '),
    ),
  ).toEqual(expected);
});
