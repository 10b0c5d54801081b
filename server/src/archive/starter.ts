// The few real daily series that ship with Echoes. docs/archive.md has their credits.
import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { kindOf, tickerOf, toSymbolId } from '@echoes/core';
import Papa from 'papaparse';
import { distPath } from '../paths';
import { COLUMN_NAMES, makeColumns, type CandleColumns } from './columns';
import { summarise, type SeriesSummary, type SeriesTable } from './summary';

const STOCKS = ['AAPL', 'AMZN', 'GOOG', 'IBM', 'IXIC', 'MSFT', 'NDX', 'SPX'];

export const STARTER_FILES = ['crypto:BTC', ...STOCKS.map((ticker) => toSymbolId('stock', ticker))].map(
  (id) => ({
    id,
    path: distPath(`server/assets/starter/${tickerOf(id)}.csv.gz`),
  }),
);

export const STARTER_LISTINGS = {
  'stock:IXIC': { name: 'Nasdaq Composite', rank: null },
  'stock:NDX': { name: 'Nasdaq-100', rank: null },
  'stock:SPX': { name: 'S&P 500', rank: null },
};

type StarterSeries = SeriesSummary & { candles: CandleColumns };

/** They are small enough to stay in memory. */
export async function readStarter(): Promise<SeriesTable<StarterSeries>> {
  const table: SeriesTable<StarterSeries> = {};
  for (const { id, path } of STARTER_FILES) {
    const text = gunzipSync(await readFile(path)).toString();
    const rows = Papa.parse<string[]>(text.trimEnd(), { delimiter: ',', newline: '\n' }).data.slice(1);
    const candles = makeColumns((name) => {
      const column = COLUMN_NAMES.indexOf(name);
      const parse = name === 't' ? Date.parse : parseFloat;
      return new Float64Array(rows.map((row) => parse(row[column])));
    });
    table[id] = { '1d': { ...summarise(candles, kindOf(id), '1d'), candles } };
  }
  return table;
}
