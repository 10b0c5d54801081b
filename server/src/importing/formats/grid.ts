// The formats with typed cells are written out as CSV, so that columns, dates and numbers are read in one place.
import { BadFile } from '../badFile';
import { MAX_CELLS, MAX_FILE_BYTES, MAX_ROWS, tooLarge } from '../files/limits';
import type { DecimalMark } from '../options';

/** Lines are joined this many at a time, since each takes far more memory by itself. */
const BLOCK_ROWS = 1000;

/** A sheet of a workbook, a Parquet file, or a list found in JSON. */
export interface CellGrid {
  /** The sheet's name, or the key that the list stands under. */
  name: string;
  /** What the file says its ticker and its market's zone are, apart from the rows. */
  ticker?: string;
  zone?: string;
  /** The names of the columns, where they are not among the rows. */
  header?: readonly unknown[];
  /** A list, or whatever makes its rows only as they are asked for. */
  rows: { length: number; slice(start: number, end: number): unknown[][] };
}

export function checkGridSize(rows: number, cells: number): void {
  if (rows > MAX_ROWS || cells > MAX_CELLS)
    throw new BadFile(`it passes the limit of ${MAX_ROWS} rows or ${MAX_CELLS} cells in a file; split it.`);
}

/** One line for each row. Numbers take the decimal mark that the text will be read with. */
export function gridText({ header, rows }: CellGrid, decimal: DecimalMark = 'point'): string {
  let length = 0;
  const lineOf = (cells: readonly unknown[]): string => {
    const line = cells.map((cell) => cellText(cell, decimal)).join();
    length += line.length + 1;
    if (length > MAX_FILE_BYTES) throw tooLarge('unpacks to', MAX_FILE_BYTES);
    return line;
  };
  const blocks = header ? [lineOf(header)] : [];
  for (let start = 0; start < rows.length; start += BLOCK_ROWS)
    blocks.push(
      rows
        .slice(start, start + BLOCK_ROWS)
        .map(lineOf)
        .join('\n'),
    );
  return [...blocks, ''].join('\n');
}

function cellText(cell: unknown, decimal: DecimalMark): string {
  if (typeof cell === 'string')
    return /[",\r\n]/.test(cell) ? `"${cell.replace(/[\r\n]/g, ' ').replaceAll('"', '""')}"` : cell;
  if (typeof cell === 'bigint') return String(cell);
  if (typeof cell !== 'number' || !Number.isFinite(cell)) return '';
  let text = String(cell);
  // 109.125 could be taken for thousands, and 109.1250 cannot.
  if (text.at(-4) === '.') text += '0';
  return decimal === 'point' ? text : `"${text.replace('.', ',')}"`;
}

/** ISO 8601 with no zone. A count that is no time stays a number, to be refused with its row. */
export function wallText(time: number): string {
  return new Date(time).toJSON()?.slice(0, -1) ?? String(time);
}
