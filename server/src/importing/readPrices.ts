// The whole way from a price file to candles.
import { kindOf, tickerOf, timeText } from '@echoes/core';
import { nameText } from '../archive/summary';
import type { StoredTimeframe } from '../archive/timeframes';
import { BadFile, quoted } from './badFile';
import type { PriceFile } from './files/priceFiles';
import { readUnpacked } from './files/text';
import { readTables, type TextTable } from './formats/tables';
import { MAX_LEAD_MS } from './reading/calendar';
import { filterRows, type Rows } from './reading/collector';
import { readTable, type TableContext } from './reading/table';
import { toFileCandles, type FileCandles } from './series/candles';
import { timeframeOf } from './series/spacing';
import type { SymbolNamer } from './symbolNames';
import { emptyTally, type Tally } from './tally';

interface ReadSeries extends FileCandles {
  symbolId: string;
  timeframe: StoredTimeframe;
}

interface ReadContext extends TableContext {
  namer: SymbolNamer;
}

interface Prices {
  series: ReadSeries[];
  tally: Tally;
}

type FileName = Pick<PriceFile, 'stem' | 'folders'>;

export async function readPriceFile(file: PriceFile, context: ReadContext): Promise<Prices> {
  return readPrices(await readTables(await readUnpacked(file), context.options.decimal), file, context);
}

/** `content` is a file's delimited text, or its tables. */
export function readPrices(content: string | TextTable[], file: FileName, context: ReadContext): Prices {
  const { namer } = context;
  const tally = emptyTally();
  const all = typeof content === 'string' ? [{ name: '', text: content }] : content;
  const labelled = all.map((table: TextTable): [string, TextTable] => [
    table.ticker ?? namer.clearTickerIn(table.name) ?? '',
    table,
  ]);
  const found = new Map<string, [TextTable, ReadSeries][]>();
  const series = chosen(labelled, context).flatMap(([label, table]) => {
    // A lone sheet often keeps the name of the file that it was copied from.
    const byOwnName = label !== '' && !table.ticker && (all.length > 1 || !namer.clearTickerIn(file.stem));
    try {
      const read = tableSeries(table, byOwnName ? { ...file, stem: table.name } : file, context, tally);
      for (const one of read) checkApart(table, one, found);
      return read;
    } catch (error) {
      if (error instanceof BadFile) error.message = located(error.message, table, all.length > 1);
      throw error;
    }
  });
  if (series.length === 0 && tally.stillOpen + tally.filler === 0)
    throw new BadFile('no row has a positive close.');
  return { series, tally };
}

function tableSeries(source: TextTable, file: FileName, context: ReadContext, tally: Tally): ReadSeries[] {
  const { options, namer, now } = context;
  const table = readTable(source.text, file.stem, context, tally);
  const { layout } = table;
  const instruments = withoutFuture(chosen(table.instruments, context), now, tally);
  if (instruments.length === 0) throw new BadFile('it has no row with a date.');
  const tickersAbove = layout.prices.flatMap(({ ticker }) => ticker ?? []);
  if (!layout.namesClose && tickersAbove.length > 0) {
    namer.checkTickersAbove(tickersAbove, file.stem);
    const figure = /(?<![a-z])(volume|return|weight|dividend|market.?cap)s?(?![a-z])/i.exec(
      `${file.stem} ${source.name}`,
    );
    if (figure) throw new BadFile(`its name says ${quoted(figure[0])}, and no column is named as a close.`);
  }

  // A table has one timeframe, which its longest series shows best.
  const [, longest] = instruments.reduce((a, b) => (b[1].wall.length > a[1].wall.length ? b : a));
  const names = [file.stem, ...file.folders.slice(0, 2)];
  const timeframe = timeframeOf(longest.wall, names, options.timeframe);
  const zone = options.zone ?? source.zone;

  return instruments.flatMap(([label, rows]) => {
    const ticker = label || (source.ticker ?? '');
    const symbolId = namer.symbolId(file, ticker, rows.line[0], layout.series < 0 ? undefined : 'stock');
    try {
      if (rows !== longest) timeframeOf(rows.wall, names, timeframe);
      const read = toFileCandles(
        rows,
        { kind: kindOf(symbolId), timeframe, zone, now, table, longest },
        tally,
      );
      return read.candles.t.length > 0 ? [{ symbolId, timeframe, ...read }] : [];
    } catch (error) {
      if (error instanceof BadFile && instruments.length > 1)
        error.message = `${tickerOf(symbolId)}: ${error.message}`;
      throw error;
    }
  });
}

/** Of several tables or instruments with their own tickers, `--ticker` picks one. It never renames them all. */
function chosen<Part>(all: [string, Part][], { namer, options: { ticker } }: ReadContext): [string, Part][] {
  const count = new Set(all.map(([label]) => label)).size;
  if (ticker === undefined || count <= 1) return all;
  const picked = all.filter(([label]) => namer.isChosen(label));
  if (picked.length > 0) return picked;
  throw new BadFile(
    `it holds ${count} tickers and ${ticker} is not among them. Leave out --ticker to import them all.`,
  );
}

/** A stray row in the future is skipped. Many of them show that the dates were misread. */
function withoutFuture(instruments: [string, Rows][], now: number, tally: Tally): [string, Rows][] {
  const limit = now + MAX_LEAD_MS;
  let [priced, future] = [0, 0];
  let example = { wall: NaN, line: 0 };
  for (const [, { wall, close, line }] of instruments) {
    for (let i = 0; i < wall.length; i++) {
      if (!(close[i] > 0)) continue;
      priced++;
      if (wall[i] > limit && future++ === 0) example = { wall: wall[i], line: line[i] };
    }
  }
  if (future === 0) return instruments;
  if (future > priced / 2) {
    throw new BadFile(
      `its date reads as ${timeText(example.wall, '1d')}, and most of the file's are in the future. ` +
        'Check --date-order, or write them as 2024-01-31.',
      example.line,
    );
  }
  tally.future += future;
  return instruments
    .map(([label, rows]): [string, Rows] => [label, filterRows(rows, (row) => rows.wall[row] <= limit)])
    .filter(([, rows]) => rows.wall.length > 0);
}

/** Tables may continue one another, as sheets of years do. Two that cover the same time are two instruments. */
function checkApart(
  table: TextTable,
  series: ReadSeries,
  found: Map<string, [TextTable, ReadSeries][]>,
): void {
  const key = nameText(series);
  const { t } = series.candles;
  const earlier = found.get(key) ?? [];
  for (const [other, { candles }] of earlier) {
    if (other === table || t[0] >= candles.t[candles.t.length - 1] || candles.t[0] >= t[t.length - 1])
      continue;
    throw new BadFile(
      `another table has prices of ${key} for the same dates. Name each after its own ticker.`,
    );
  }
  earlier.push([table, series]);
  found.set(key, earlier);
}

/** Puts a message about the text's lines in terms of the file's own tables and rows. */
function located(message: string, { name, linesBeforeRows }: TextTable, isOneOfMany: boolean): string {
  if (linesBeforeRows === undefined) return message;
  const inRows = message.replace(/\bline (\d+)/g, (_, line: string) =>
    Number(line) > linesBeforeRows ? `row ${Number(line) - linesBeforeRows}` : 'its columns',
  );
  return isOneOfMany && name ? `${quoted(name)}: ${inRows}` : inRows;
}
