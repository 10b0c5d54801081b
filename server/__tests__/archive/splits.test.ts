import { join } from 'node:path';
import { DAY_MS, HOUR_MS, timeText } from '@echoes/core';
import { expect, test } from 'vitest';
import { openArchive } from '../../src/archive';
import { splitTimesOf } from '../../src/archive/timeframes';
import { at, columnsOf, csvOf, scaled, walk } from '../importing/support';
import { newArchive } from './support';

const weekday = (i: number) => at('2024-01-01') + (i + 2 * Math.floor(i / 5)) * DAY_MS;
const SERIES = {
  '1d': walk(28).map((candle, i) => ({ ...candle, t: weekday(i) })),
  '1h': walk(140).map((candle, i) => ({
    ...candle,
    t: weekday(Math.floor(i / 7)) + (14 + (i % 7)) * HOUR_MS,
  })),
};

test.each([
  ['on a Monday', '1d', 10, '1w', ['2024-01-15']],
  ['on a Wednesday', '1d', 12, '1d', ['2024-01-17']],
  ['on a Wednesday', '1d', 12, '1w', ['2024-01-15', '2024-01-22']],
  ['in a week that is still open', '1d', 26, '1w', []],
  ['at the opening bell', '1h', 14, '4h', ['2024-01-03T14:00:00Z']],
  ['at the opening bell', '1h', 14, '1d', ['2024-01-03']],
  ['at the opening bell', '1h', 14, '1w', ['2024-01-01', '2024-01-08']],
] as const)('a split %s of %s candle %i breaks %s at %j', (_, from, index, to, expected) => {
  const candles = columnsOf([...SERIES[from].slice(0, index), ...scaled(SERIES[from].slice(index), 0.5)]);
  expect(splitTimesOf(candles, 'stock', from, to).map((time) => timeText(time, to))).toEqual(expected);
  expect(splitTimesOf(candles, 'crypto', from, to)).toEqual([]);
});

test('an archive that 0.2.0 stored has its splits too', async () => {
  const archive = await openArchive(join(import.meta.dirname, '../released/0.2.0'));
  expect((await archive.readSeries('stock:SPLT', '1d')).splitTimes).toEqual([at('2024-01-31')]);
});

test('an import reports every split once, however many, and no crash', async () => {
  const candles = walk(160).map((candle, i) => ({
    ...scaled([candle], 0.5 ** Math.floor(i / 10))[0],
    t: weekday(i),
  }));
  candles[150].h *= 1.5;
  const { add } = newArchive();
  const splitsIn = async (count: number) =>
    (await add({ 'KO.csv': csvOf(candles.slice(0, count)) })).stdout.match(/\S+(?= ×0\.)/g);
  expect(await splitsIn(135)).toEqual(
    Array.from({ length: 13 }, (_, i) => timeText(weekday(130 - 10 * i), '1d')),
  );
  expect(await splitsIn(160)).toEqual([timeText(weekday(140), '1d')]);
});
