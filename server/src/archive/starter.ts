import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { kindOf, tickerOf } from '@echoes/core';
import Papa from 'papaparse';
import { distPath } from '../paths';
import { COLUMN_NAMES, makeColumns, type CandleColumns } from './columns';
import { summarise, type SeriesSummary, type SeriesTable } from './summary';

const SYMBOL_IDS = ['crypto:BTC', 'stock:AAPL', 'stock:AMZN', 'stock:NDX', 'stock:SPX', 'stock:URTH'];

export const STARTER_LISTINGS = {
  'stock:NDX': { name: 'Nasdaq-100', rank: null },
  'stock:SPX': { name: 'S&P 500', rank: null },
  'stock:URTH': { name: 'iShares MSCI World ETF', rank: null },
};

type StarterSeries = SeriesSummary & { candles: CandleColumns };

/** The few real series that ship with Echoes. They are small enough to stay in memory. */
export async function readStarter(): Promise<SeriesTable<StarterSeries>> {
  const table: SeriesTable<StarterSeries> = {};
  for (const id of SYMBOL_IDS) {
    const timeframe = id === 'stock:URTH' ? '1h' : '1d';
    const packed = await readFile(distPath(`server/assets/starter/${tickerOf(id)}.csv.gz`));
    const rows = Papa.parse<string[]>(gunzipSync(packed).toString().trimEnd()).data.slice(1);
    const candles = makeColumns((name) => {
      const column = COLUMN_NAMES.indexOf(name);
      const parse = name === 't' ? Date.parse : parseFloat;
      return new Float64Array(rows.map((row) => parse(row[column])));
    });
    table[id] = { [timeframe]: { ...summarise(candles, kindOf(id), timeframe), candles } };
  }
  return table;
}
