// The whole way from a file's text to candles, with no files or threads involved.
import { kindOf, tickerOf } from '@echoes/core';
import type { StoredTimeframe } from '../archive/timeframes';
import { BadFile } from './badFile';
import type { PriceFile } from './files/priceFiles';
import type { ImportOptions } from './options';
import type { Rows } from './reading/collector';
import { readTable } from './reading/table';
import { toFileCandles, type FileCandles } from './series/candles';
import { timeframeOf } from './series/spacing';
import type { SymbolNamer } from './symbolNames';
import { emptyTally, type Tally } from './tally';

interface ReadSeries extends FileCandles {
  symbolId: string;
  timeframe: StoredTimeframe;
}

interface ReadContext {
  options: ImportOptions;
  namer: SymbolNamer;
  /** Candles that end after this time are still open. */
  now: number;
}

export function readPrices(
  text: string,
  file: Pick<PriceFile, 'stem' | 'folders'>,
  { options, namer, now }: ReadContext,
): { series: ReadSeries[]; tally: Tally } {
  const tally = emptyTally();
  const instruments = chosen(readTable(text, options, tally), namer, options);
  if (instruments.length === 0) throw new BadFile('it has no row with a date.');

  // A file has one timeframe, which its longest series shows best.
  const [, longest] = instruments.reduce((a, b) => (b[1].wall.length > a[1].wall.length ? b : a));
  const names = [file.stem, ...file.folders.slice(0, 2)];
  const timeframe = timeframeOf(longest.wall, names, options.timeframe);

  const series = instruments.flatMap(([label, rows]) => {
    const symbolId = namer.symbolId(file, label, rows.line[0]);
    try {
      if (rows !== longest) timeframeOf(rows.wall, names, timeframe);
      const read = toFileCandles(rows, { kind: kindOf(symbolId), timeframe, zone: options.zone, now }, tally);
      return read.candles.t.length > 0 ? [{ symbolId, timeframe, ...read }] : [];
    } catch (error) {
      if (error instanceof BadFile && instruments.length > 1)
        error.message = `${tickerOf(symbolId)}: ${error.message}`;
      throw error;
    }
  });
  if (series.length === 0 && tally.stillOpen === 0) throw new BadFile('no row has a positive close.');
  return { series, tally };
}

function chosen(all: [string, Rows][], namer: SymbolNamer, { ticker }: ImportOptions): [string, Rows][] {
  if (ticker === undefined || all.length <= 1) return all;
  const picked = all.filter(([label]) => namer.isChosen(label));
  if (picked.length > 0) return picked;
  throw new BadFile(
    `it holds ${all.length} tickers and ${ticker} is not among them. Leave out --ticker to import them all.`,
  );
}
