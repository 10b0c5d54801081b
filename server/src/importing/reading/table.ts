// Reads a file's rows into numbers, one list for each instrument, exactly as they are written.
import { DAY_MS } from '@echoes/core';
import { BadFile, quoted } from '../badFile';
import type { DecimalMark, ImportOptions } from '../options';
import type { Tally } from '../tally';
import { findLayout, type Layout, type PriceColumns } from './layout';
import { settleNotation, type Notation } from './notation';
import { looksNumeric, readNumber, readNumberFast } from './numbers';
import { eachRow, isBlank, withPlainLineEnds } from './rows';
import { FIELD, RowList } from './rowList';
import { fastTimeReader, looksLikeTime, readClockCell, type WrittenTime } from './times';

const SUMMARY_ROW = /^\W*(grand )?(total|sum|summe|average|avg|mean|count|m[ai][xn]\w*|highest|lowest)\b/i;
/** Some sources list corporate actions among the prices. */
const EVENT_ROW = /dividend|split/i;

/** By the ticker as the file writes it, or '' where it writes none. */
export function readTable(fileText: string, options: ImportOptions, tally: Tally): Map<string, RowList> {
  const text = withPlainLineEnds(fileText);
  const layout = findLayout(text);
  const notation = settleNotation(text, layout, options);
  const readTime = fastTimeReader(notation);
  const { decimal } = notation;
  const instruments = new Map<string, RowList>();
  let [lastLabel, lastRows]: [string?, RowList?] = [];
  let lastRow: string[] = [];
  let lastLine = 0;

  const rowsOf = (label: string, line: number): RowList => {
    if (label === lastLabel && lastRows) return lastRows;
    const ticker = label.trim().toUpperCase();
    if (ticker === '' && layout.ticker >= 0) throw new BadFile('the ticker is missing.', line);
    lastLabel = label;
    lastRows = instruments.get(ticker) ?? new RowList();
    instruments.set(ticker, lastRows);
    return lastRows;
  };

  eachRow(text, layout.delimiter, (cells, line) => {
    if (line < layout.firstLine) return;
    [lastRow, lastLine] = [cells, line];
    let time = readTime(cells[layout.date] ?? '');
    if (time && layout.clock >= 0) time = withClock(time, cells[layout.clock] ?? '', line);
    if (!time || (cells.length !== layout.width && !isPriceRow(cells, line, layout, decimal))) {
      if (!time) checkUndated(cells, line, layout, notation);
      if (!isBlank(cells)) tally.notPrices++;
      return;
    }
    for (const columns of layout.prices) {
      const rows = rowsOf(layout.ticker < 0 ? (columns.ticker ?? '') : (cells[layout.ticker] ?? ''), line);
      const at = rows.add();
      const { values } = rows;
      values[at + FIELD.wall] = time.wall;
      values[at + FIELD.offset] = time.offset;
      values[at + FIELD.line] = line;
      if (!readCells(cells, columns, decimal, values, at)) throw notANumber(cells, line, columns, decimal);
    }
  });

  if (!text.endsWith('\n') && lastRow.length < layout.width && readTime(lastRow[layout.date] ?? '')) {
    const used = layout.prices.some(({ close, adjusted }) => Math.max(close, adjusted) >= lastRow.length - 1);
    if (used) throw new BadFile('the file ends in the middle of this row; download it again.', lastLine);
  }
  if (!layout.headed) for (const rows of instruments.values()) checkColumnOrder(rows);
  return instruments;
}

function withClock(date: WrittenTime, cell: string, line: number): WrittenTime {
  const clock = readClockCell(cell);
  if (!clock) throw new BadFile(`${quoted(cell)} is not a time of day.`, line);
  // A date that brings its own clock needs no second one.
  if (date.wall % DAY_MS !== 0) return date;
  return { wall: date.wall + clock.wall, offset: Number.isNaN(clock.offset) ? date.offset : clock.offset };
}

function numberAt(cells: string[], column: number, decimal: DecimalMark): number | undefined {
  return column < 0 || column >= cells.length ? NaN : readNumberFast(cells[column], decimal);
}

function readCells(
  cells: string[],
  columns: PriceColumns,
  decimal: DecimalMark,
  into: Float64Array,
  at: number,
): boolean {
  const open = numberAt(cells, columns.open, decimal);
  const high = numberAt(cells, columns.high, decimal);
  const low = numberAt(cells, columns.low, decimal);
  const close = numberAt(cells, columns.close, decimal);
  const adjusted = numberAt(cells, columns.adjusted, decimal);
  const volume = numberAt(cells, columns.volume, decimal);
  if (open === undefined || high === undefined || low === undefined || close === undefined) {
    into.fill(NaN, at + FIELD.open, at + FIELD.volume + 1);
    return cells.some((cell) => EVENT_ROW.test(cell)) && !looksNumeric(cells[columns.close] ?? '');
  }
  if (adjusted === undefined || volume === undefined) return false;
  // An absent column is no fault of the row.
  into[at + FIELD.open] = columns.open < 0 ? close : open;
  into[at + FIELD.high] = columns.high < 0 ? close : high;
  into[at + FIELD.low] = columns.low < 0 ? close : low;
  into[at + FIELD.close] = close;
  into[at + FIELD.adjusted] = adjusted;
  into[at + FIELD.volume] = volume;
  return true;
}

function notANumber(cells: string[], line: number, columns: PriceColumns, decimal: DecimalMark): BadFile {
  const roles = ['close', 'open', 'high', 'low', 'adjusted', 'volume'] as const;
  const role = roles.find((name) => numberAt(cells, columns[name], decimal) === undefined) ?? 'close';
  const cell = cells[columns[role]];
  const fault = looksNumeric(cell)
    ? `does not fit the decimal ${decimal} that the file is read with`
    : 'is not a number';
  return new BadFile(`the ${role === 'adjusted' ? 'adjusted close' : role} ${quoted(cell)} ${fault}.`, line);
}

/** A dated row of another width than the header may have its cells in the wrong columns. */
function isPriceRow(cells: string[], line: number, layout: Layout, decimal: DecimalMark): boolean {
  const { width, prices } = layout;
  if (cells.length > width && isBlank(cells.slice(width))) return true;
  if (cells.length < width) {
    if (cells.filter((cell, column) => column !== layout.date && looksNumeric(cell)).length === 0)
      return false;
    const inPlace = prices.every((columns) => {
      const [low, close, high] = [columns.low, columns.close, columns.high].map(
        (column) => readNumber(cells[column < 0 ? columns.close : column] ?? '', decimal) ?? NaN,
      );
      return low <= close && close <= high;
    });
    if (inPlace) return true;
  }
  const hint =
    cells.length > width && layout.delimiter === ',' ? ' A number with a comma in it needs quotes.' : '';
  throw new BadFile(`it has ${cells.length} cells where ${width} are expected.${hint}`, line);
}

/** Notes, totals and repeated headers are passed over. Prices without a readable date are not. */
function checkUndated(cells: string[], line: number, layout: Layout, { dateOrder }: Notation): void {
  const cell = cells[layout.date] ?? '';
  if (!layout.prices.some(({ close }) => looksNumeric(cells[close] ?? ''))) {
    // As when files with different separators were joined.
    const unsplit = /^"?\d[^;,\t|]{5,30}([;,\t|]"?[\d.,]+"?){4}/.test(cells.join(layout.delimiter));
    if (unsplit) throw new BadFile('its separator is not that of the rows above.', line);
    return;
  }
  if (cells.some((text) => SUMMARY_ROW.test(text)) && !/\d/.test(cell)) return;
  if (cell.trim() === '') throw new BadFile('the date is missing.', line);
  if (/^\d[.,]\d+e\+?\d+$/i.test(cell.trim())) {
    throw new BadFile(
      `a spreadsheet has rounded the time to ${quoted(cell)}; import the original file.`,
      line,
    );
  }
  if (!looksLikeTime(cell) || looksNumeric(cell)) throw new BadFile(`${quoted(cell)} is not a date.`, line);
  const fault = dateOrder
    ? `does not fit the ${dateOrder} order that the file is read in.`
    : 'may be day-first or month-first. Say which with --date-order dmy or --date-order mdy.';
  throw new BadFile(`${quoted(cell)} ${fault}`, line);
}

/** Without a header the order of the columns is an assumption, which the prices must bear out. */
function checkColumnOrder(rows: RowList): void {
  let misfits = 0;
  for (let row = 0; row < rows.count; row++) {
    const [open, close] = [rows.get(row, FIELD.open), rows.get(row, FIELD.close)];
    const [high, low] = [rows.get(row, FIELD.high), rows.get(row, FIELD.low)];
    if (high < Math.max(open, close) || low > Math.min(open || close, close)) misfits++;
  }
  if (misfits > rows.count / 5) {
    throw new BadFile(
      'it has no header, and its columns are not open, high, low, close. Add a header that names them.',
    );
  }
}
