// Tells the rows that may be passed over from those that would be misread, and names the fault of the latter.
import { BadFile, quoted } from '../badFile';
import type { DecimalMark } from '../options';
import type { Rows } from './collector';
import { NUMBER_ROLES, numberColumns, type Layout } from './layout';
import { looksNumeric, readNumberCell } from './numbers';
import { firstRows, isBlank, type CsvRow } from './rows';
import { looksLikeTime, type TimeNotation } from './times';

const SUMMARY = /^\s?(grand )?(totals?|sum|summe|average|avg|mean|count|minimum|maximum|highest|lowest)\b/i;
/** A date and four numbers, all in one cell. */
const UNSPLIT_PRICES = /^"?\d[^;,\t|]{5,30}([;,\t|]"?[\d.]+(,\d+)?"?){4}/;

function hasClose({ cells }: CsvRow, { prices }: Layout): boolean {
  return prices.some(({ close }) => looksNumeric(cells[close] ?? ''));
}

/** Some sources list dividends and splits among the prices. */
export function isEventRow(row: CsvRow, layout: Layout): boolean {
  return !hasClose(row, layout) && row.cells.some((cell) => /dividend|split/i.test(cell));
}

export function notANumber(
  { cells, line }: CsvRow,
  column: number,
  { prices }: Layout,
  decimal: DecimalMark,
): BadFile {
  const role = NUMBER_ROLES.find((name) => prices.some((columns) => columns[name] === column));
  const cell = cells[column];
  const fault = looksNumeric(cell)
    ? `does not fit the decimal ${decimal} that the file is read with`
    : 'is not a number';
  return new BadFile(`the ${role === 'adjusted' ? 'adjusted close' : role} ${quoted(cell)} ${fault}.`, line);
}

/** For a dated row of another width than the header: false if it has no prices, a fault if they may have slipped. */
export function hasPricesInPlace({ cells, line }: CsvRow, layout: Layout, decimal: DecimalMark): boolean {
  const { width, prices } = layout;
  if (cells.length > width && isBlank(cells.slice(width))) return true;
  if (cells.length < width) {
    if (!cells.some((cell, column) => column !== layout.date && looksNumeric(cell))) return false;
    const inPlace = prices.every((columns) => {
      const [low, close, high] = [columns.low, columns.close, columns.high].map(
        (column) => readNumberCell(cells[column < 0 ? columns.close : column] ?? '', decimal) ?? NaN,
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
export function checkUndated(row: CsvRow, layout: Layout, { dateOrder }: TimeNotation): void {
  const { cells, line } = row;
  const cell = cells[layout.date] ?? '';
  if (!hasClose(row, layout)) {
    if (!UNSPLIT_PRICES.test(cells.join(layout.delimiter))) return;
    throw new BadFile('its separator is not that of the rows above.', line);
  }
  if (cells.some((text) => SUMMARY.test(text)) && (!/\d/.test(cell) || looksNumeric(cell))) return;
  if (cell.trim() === '') throw new BadFile('the date is missing.', line);
  if (/^\d[.,]\d+e\+?\d+$/i.test(cell.trim())) {
    throw new BadFile(
      `a spreadsheet has rounded the time to ${quoted(cell)}; import the original file.`,
      line,
    );
  }
  if (!looksLikeTime(cell) || /^(\d{5}|[\d\s]{8,})$/.test(cell))
    throw new BadFile(`${quoted(cell)} is not a date.`, line);
  const fault = dateOrder
    ? `does not fit the ${dateOrder} order that the file is read in.`
    : 'may be day-first or month-first. Say which with --date-order dmy or --date-order mdy.';
  throw new BadFile(`${quoted(cell)} ${fault}`, line);
}

/** Rows of one ticker and time that differ in a word, such as an exchange or an expiry, are two securities. */
export function sameSecurityCheck(text: string, layout: Layout): (line: number, later: number) => void {
  const read = new Set([layout.date, layout.clock, layout.ticker, ...numberColumns(layout)]);
  // A count or the moment of download may change in a correction.
  const isWord = (cell = ''): boolean =>
    cell !== '' && !looksNumeric(cell.replace('%', '')) && !/\d:\d\d|^(true|false)$/i.test(cell);
  const lineStarts = [0, 0];
  const cellsAt = (line: number): string[] => {
    while (lineStarts.length <= line) lineStarts.push(text.indexOf('\n', lineStarts.at(-1)) + 1);
    return firstRows(text.slice(lineStarts[line]), layout.delimiter, 1).rows[0]?.cells ?? [];
  };
  const others = [...layout.header.keys()].filter((column) => !read.has(column));
  return (line, later) => {
    if (others.length === 0) return;
    const [first, second] = [cellsAt(line), cellsAt(later)];
    const column = others.find((at) => first[at] !== second[at] && isWord(first[at]) && isWord(second[at]));
    if (column === undefined) return;
    throw new BadFile(
      `it has the time of line ${line} and another close, and its ${quoted(layout.header[column])} is ` +
        `${quoted(second[column])}, not ${quoted(first[column])}. Keep one of the two securities, or give each its own ticker.`,
      later,
    );
  };
}

/** Without a header the order of the columns is an assumption, which the prices must bear out. */
export function checkColumnOrder({ open, high, low, close }: Rows): void {
  const misfits = close.filter(
    (last, row) => high[row] < Math.max(open[row], last) || low[row] > Math.min(open[row] || last, last),
  );
  if (misfits.length > close.length / 5) {
    throw new BadFile(
      'it has no header, and its columns are not open, high, low, close. Add a header that names them.',
    );
  }
}
