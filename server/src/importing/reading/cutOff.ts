// A download that breaks off leaves a last row with no line end. So do many whole files, so the row is judged by
// those above it.
import Papa from 'papaparse';
import { BadFile } from '../badFile';
import type { DecimalMark } from '../options';
import type { Tally } from '../tally';
import { numberColumns, type Layout } from './layout';
import { looksNumeric, readNumberCell } from './numbers';
import { countOf } from './rows';
import { looksLikeTime } from './times';

const TAIL_LENGTH = 16_384;
/** Losing a digit before the decimal mark leaves a tenth or less. */
const CUT_PRICE_SHARE = 0.25;
/** Fewer rows than this show no habit in how they write numbers. */
const MIN_ROWS_ABOVE = 3;

/** The text, less a last row or volume that looks cut. It refuses a row that stops before its last price. */
export function withoutCutEnd(text: string, layout: Layout, decimal: DecimalMark, tally: Tally): string {
  const lastStart = text.lastIndexOf('\n') + 1;
  const lastLine = text.slice(lastStart);
  // A closing quote shows that the cell is whole, and the parser refuses one that stays open.
  if (lastLine === '' || lastLine.endsWith('"') || countOf(lastLine, '"') % 2 === 1) return text;
  const parse = (part: string): string[][] =>
    Papa.parse<string[]>(part, { delimiter: layout.delimiter, newline: '\n' }).data;
  const [cells] = parse(lastLine);
  const column = cells.length - 1;
  const numbers = numberColumns(layout);
  const isDated = (row: string[]): boolean => layout.date < 0 || looksLikeTime(row[layout.date] ?? '');

  const withoutRow = (): string => {
    tally.cutOff++;
    return text.slice(0, lastStart);
  };

  if (cells.length < layout.width) {
    if (column > Math.max(...numbers, layout.date, layout.clock, layout.ticker)) return text;
    if (!numbers.some((at) => looksNumeric(cells[at] ?? '')))
      return /^\d[\d :./TZ+-]*$/.test(cells[layout.date] ?? '') ? withoutRow() : text;
    if (column > layout.date && !isDated(cells)) return text;
    throw new BadFile('the file ends in the middle of this row; download it again.', countOf(text, '\n') + 1);
  }

  const tailStart = lastStart > TAIL_LENGTH ? text.indexOf('\n', lastStart - TAIL_LENGTH) + 1 : 0;
  const rows = parse(text.slice(tailStart, lastStart)).filter(
    (row) => row.length === cells.length && isDated(row),
  );
  const own = numbers.includes(column)
    ? rows.filter((row) => row[layout.ticker] === cells[layout.ticker])
    : rows;
  const above = own.map((row) => row[column].trim());
  const cell = cells[column].trim();
  const isVolume = layout.prices.some(({ volume }) => volume === column);
  const isCut = (): boolean => {
    if (column === layout.ticker) return !above.includes(cell) && repeatsLonger(above, cell);
    if (column === layout.date || column === layout.clock)
      return above.every(({ length }) => cell.length < length);
    return numbers.includes(column) && isDated(cells) && isCutNumber(cell, above, decimal, isVolume);
  };
  if (above.length === 0 || !isCut()) return text;
  if (!isVolume) return withoutRow();
  // The prices are whole, and a day that has only begun has a small volume too.
  tally.cutVolume++;
  return text.slice(0, text.length - cells[column].length);
}

function repeatsLonger(tickers: string[], start: string): boolean {
  const longer = tickers.filter((ticker) => ticker.startsWith(start));
  return new Set(longer).size < longer.length;
}

function isCutNumber(cell: string, cellsAbove: string[], decimal: DecimalMark, isVolume: boolean): boolean {
  const above = cellsAbove.filter(looksNumeric);
  if (cell === '') return above.length === cellsAbove.length;
  if (!/\d/.test(cell) || above.length === 0) return false;
  const mark = decimal === 'point' ? '.' : ',';
  if (cell.endsWith(mark)) return true;

  const decimalsOf = (text: string): number => text.split(mark)[1]?.length ?? 0;
  const [fewest, most] = [Math.min, Math.max].map((pick) => pick(...above.map(decimalsOf)));
  // Where decimals vary it takes many rows to show a habit, and the last digits of a long float change no price.
  const hasHabit =
    fewest === most
      ? above.length >= MIN_ROWS_ABOVE
      : !isVolume && above.length >= 20 && decimalsOf(cell) <= 6;
  if (hasHabit && decimalsOf(cell) < fewest) return true;

  if (cell.includes(mark)) return false;
  const valueOf = (text: string): number => readNumberCell(text, decimal) ?? NaN;
  if (!isVolume)
    return valueOf(cell) > 0 && valueOf(cell) < CUT_PRICE_SHARE * valueOf(above[above.length - 1]);
  return (
    above.length >= MIN_ROWS_ABOVE &&
    valueOf(cell) > 0 &&
    above.every((other) => valueOf(cell) < valueOf(other) / 3)
  );
}
