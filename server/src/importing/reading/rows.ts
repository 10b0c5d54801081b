import Papa from 'papaparse';
import { BadFile } from '../badFile';
import { MAX_LINE_LENGTH } from '../files/limits';

export const DELIMITERS = [',', ';', '\t', '|'] as const;

/** Returning true ends the walk. `line` counts from 1. */
export type RowVisitor = (cells: string[], line: number) => boolean | void;

const MAX_HEAD_LINES = 1000;
const FIRST_BLOCK = 256;

export function withPlainLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

export function countOf(text: string, character: string): number {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0; at = text.indexOf(character, at + 1)) count++;
  return count;
}

export interface TextCursor {
  start: number;
  line: number;
}

export interface FastPath {
  /** May move `cursor` past whole lines that it has dealt with itself. */
  advance(text: string, cursor: TextCursor): void;
}

/** Parses block by block, so that a look at the first rows is cheap and a large file's cells never pile up. */
export function eachRow(text: string, delimiter: string, visit: RowVisitor, fastPath?: FastPath): void {
  const cursor = { start: 0, line: 1 };
  for (let size = FIRST_BLOCK; ; size = Math.min(2 * size, MAX_LINE_LENGTH + 1)) {
    const before = cursor.start;
    fastPath?.advance(text, cursor);
    const { start } = cursor;
    if (start >= text.length) return;
    if (start > before) size = FIRST_BLOCK;
    const block = text.slice(start, start + size);
    const more = start + size < text.length;
    const parser = new Papa.Parser({ delimiter, newline: '\n' });
    const { data, errors, meta } = parser.parse(block, 0, more) as Papa.ParseResult<string[]>;
    const quotes = block.includes('"');
    if (data.length === 0 && size > MAX_LINE_LENGTH) {
      const hint = quotes ? ', or a quote is not closed' : '';
      throw new BadFile(`it is longer than the limit of ${MAX_LINE_LENGTH} characters${hint}.`, cursor.line);
    }
    const brokenRow = errors.at(0)?.row;
    for (let row = 0; row < data.length; row++) {
      if (row === brokenRow) throw new BadFile('a quote is not closed where its cell ends.', cursor.line);
      if (visit(data[row], cursor.line)) return;
      cursor.line += quotes ? data[row].join('').split('\n').length : 1;
    }
    cursor.start += more ? meta.cursor : size;
  }
}

export interface CsvRow {
  cells: string[];
  line: number;
}

export function isBlank(cells: readonly string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

/** The first rows that are not blank, with trimmed cells, and the fault that cut them short, if any. */
export function firstRows(
  text: string,
  delimiter: string,
  count: number,
): { rows: CsvRow[]; fault?: BadFile } {
  const rows: CsvRow[] = [];
  try {
    eachRow(text, delimiter, (cells, line) => {
      if (!isBlank(cells)) rows.push({ cells: cells.map((cell) => cell.trim()), line });
      return rows.length === count || line > MAX_HEAD_LINES;
    });
  } catch (fault) {
    if (fault instanceof BadFile) return { rows, fault };
    throw fault;
  }
  return { rows };
}
