// Reads a file's rows into numbers, one list for each instrument, exactly as they are written.
import { BadFile, quoted } from '../badFile';
import type { ImportOptions } from '../options';
import type { Tally } from '../tally';
import { RowCollector, type Rows } from './collector';
import { headerLayout, noLayout } from './headerLayout';
import { headerlessLayout } from './headerlessLayout';
import { numberColumns, type Layout } from './layout';
import { detectNotation } from './notation';
import { readNumberCell } from './numbers';
import {
  checkColumnOrder,
  checkEnding,
  checkUndated,
  hasPricesInPlace,
  isEventRow,
  notANumber,
} from './rowChecks';
import { PlainLines } from './plainLines';
import { countLines, DELIMITERS, eachRow, firstRows, isBlank, withPlainLineEnds, type CsvRow } from './rows';
import { TimeReader } from './timeReader';

const HEAD_ROWS = 60;

/** By the ticker as the file writes it, or '' where it writes none. */
export function readTable(fileText: string, options: ImportOptions, tally: Tally): [string, Rows][] {
  const text = withPlainLineEnds(fileText);
  const layout = findLayout(text);
  const notation = detectNotation(text, layout, options);
  const { decimal } = notation;
  const times = new TimeReader(notation);
  const columnsToRead = numberColumns(layout);
  const collector = new RowCollector(layout, countLines(text));

  /** False for a row that holds no prices. */
  const readRow = (row: CsvRow): boolean => {
    const { cells, line } = row;
    const dateCell = cells[layout.date] ?? '';
    const date = times.date(dateCell, 0, dateCell.length);
    if (!date) {
      checkUndated(row, layout, notation);
      return false;
    }
    if (cells.length !== layout.width && !hasPricesInPlace(row, layout, decimal)) return false;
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

  let lastPrices: CsvRow | undefined;
  eachRow(
    text,
    layout.delimiter,
    (cells, line) => {
      if (line < layout.firstLine) return;
      const row = { cells, line };
      lastPrices = readRow(row) ? row : undefined;
      if (!lastPrices && !isBlank(cells)) tally.notPrices++;
    },
    new PlainLines(layout, decimal, times, collector),
  );
  if (lastPrices && !text.endsWith('\n')) checkEnding(lastPrices, layout);
  const instruments = collector.instruments();
  if (!layout.hasHeader) for (const [, rows] of instruments) checkColumnOrder(rows);
  return instruments;
}

/** Tries each separator on the file's first rows: with a header, and failing that without one. */
function findLayout(text: string): Layout {
  const heads = [];
  for (const delimiter of DELIMITERS) {
    const head = { delimiter, ...firstRows(text, delimiter, HEAD_ROWS) };
    const layout = headerLayout(head.rows, delimiter, head.fault);
    if (layout) return layout;
    heads.push(head);
  }
  // Decimal commas split a row too, so a comma is the last separator to believe.
  const layout = heads.map(({ rows, delimiter }) => headerlessLayout(rows, delimiter)).findLast(Boolean);
  if (layout) return layout;
  const widthOf = (rows: CsvRow[]): number => Math.max(0, ...rows.map(({ cells }) => cells.length));
  const { rows, fault } = heads.reduce((best, head) =>
    widthOf(head.rows) > widthOf(best.rows) ? head : best,
  );
  throw fault ?? noLayout(rows.find(({ cells }) => cells.length === widthOf(rows)));
}
