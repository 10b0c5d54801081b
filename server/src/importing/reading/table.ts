// Reads a file's rows into numbers, one list for each instrument, exactly as they are written.
import { BadFile, quoted } from '../badFile';
import { dateInName } from '../fileNames';
import type { ImportOptions } from '../options';
import type { Tally } from '../tally';
import { RowCollector, type Rows } from './collector';
import { isShareSeries } from './columnNames';
import { withoutCutEnd } from './cutOff';
import { detectDecimalMark } from './decimalMark';
import { findLayout } from './findLayout';
import { eachPriceRow, numberColumns, type Layout } from './layout';
import { readNumberCell } from './numbers';
import {
  checkColumnOrder,
  checkUndated,
  hasPricesInPlace,
  isEventRow,
  notANumber,
  sameSecurityCheck,
} from './rowChecks';
import { PlainLines } from './plainLines';
import { countOf, eachRow, isBlank, withPlainLineEnds, type CsvRow } from './rows';
import { detectTimeNotation, type EachDate } from './timeNotation';
import { TimeReader } from './timeReader';

export interface PriceTable {
  /** By the ticker as the file writes it, or '' where it writes none. */
  instruments: [string, Rows][];
  layout: Layout;
  /** Refuses two lines with one ticker and time, unless the later can be a correction of the earlier. */
  checkSameSecurity(line: number, later: number): void;
}

export interface TableContext {
  options: ImportOptions;
  /** Candles that end after this time are still open. */
  now: number;
  /** Hears now and then what share of a large table has been read. */
  onProgress?: (share: number) => void;
}

export function readTable(fileText: string, stem: string, context: TableContext, tally: Tally): PriceTable {
  const { options, now, onProgress } = context;
  const whole = withPlainLineEnds(fileText);
  const layout = findLayout(whole);
  const decimal = options.decimal ?? detectDecimalMark(whole, layout);
  const text = withoutCutEnd(whole, layout, decimal, tally);
  if (layout.series >= 0 && !listsShares(text, layout)) layout.series = -1;

  const named = layout.date < 0 ? dateInName(stem) : undefined;
  const dateOf = (cells: string[]): string => named?.date ?? cells[layout.date] ?? '';
  const eachDate: EachDate = (visit) =>
    named
      ? visit(named.date, '')
      : eachPriceRow(text, layout, (cells, line) => visit(dateOf(cells), cells[layout.ticker] ?? '', line));
  const notation = detectTimeNotation(eachDate, named?.order ?? options.dateOrder, now);
  const times = new TimeReader(notation);
  const columnsToRead = numberColumns(layout);
  const collector = new RowCollector(layout, countOf(text, '\n') + 1, onProgress);

  /** False for a row that holds no prices. */
  const readRow = (row: CsvRow): boolean => {
    const { cells, line } = row;
    const dateCell = dateOf(cells);
    const date = times.date(dateCell, 0, dateCell.length);
    if (!date) {
      checkUndated(row, layout, notation);
      return false;
    }
    if (cells.length !== layout.width && !hasPricesInPlace(row, layout, decimal)) return false;
    if (layout.series >= 0 && !isShareSeries(cells[layout.series] ?? '')) {
      tally.otherSeries++;
      return true;
    }
    const time = layout.clock < 0 ? date : times.withClock(date, cells[layout.clock] ?? '');
    if (!time) throw new BadFile(`${quoted(cells[layout.clock])} is not a time of day.`, line);
    for (const column of columnsToRead) {
      const value = readNumberCell(cells[column] ?? '', decimal);
      if (value !== undefined) collector.numbers[column] = value;
      else if (isEventRow(row, layout)) return false;
      else throw notANumber(row, column, layout, decimal);
    }
    collector.accept(time, cells[layout.ticker] ?? '', line);
    return true;
  };

  eachRow(
    text,
    layout.delimiter,
    (cells, line) => {
      if (line >= layout.firstLine && !isBlank(cells) && !readRow({ cells, line })) tally.notPrices++;
    },
    new PlainLines(layout, decimal, times, collector),
  );

  const instruments = collector.instruments();
  if (layout.header.length === 0) for (const [, rows] of instruments) checkColumnOrder(rows);
  return { instruments, layout, checkSameSecurity: sameSecurityCheck(text, layout) };
}

function listsShares(text: string, layout: Layout): boolean {
  let found = false;
  eachPriceRow(text, layout, (cells) => (found = isShareSeries(cells[layout.series] ?? '')));
  return found;
}
