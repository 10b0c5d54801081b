// Tells a file's format by its content, since a download may have any name.
import { BadFile, quotedMessage } from '../badFile';
import { decodeText } from '../files/text';
import type { DecimalMark } from '../options';
import { findLayout, HEAD_ROWS } from '../reading/findLayout';
import type { Layout } from '../reading/layout';
import { gridText, type CellGrid } from './grid';
import { jsonGrids, noPricesIn, parseJson } from './json';

/** Delimited text, whatever format it came in. */
export interface TextTable extends Pick<CellGrid, 'name' | 'ticker' | 'zone'> {
  text: string;
  /** For a format that has rows and no lines: how many lines of the text come before its row 1. */
  linesBeforeRows?: number;
}

const UNREAD_FORMATS = Object.entries({
  '\xD0\xCF\x11\xE0': 'an .xls or password-protected workbook',
  '%PDF': 'a PDF',
  ARROW1: 'an Arrow or Feather file',
  'SQLite f': 'an SQLite database',
});
const JSON_START = /^\s*(\{\s*["}]|\[\s*[[\]{"\d])/;
const MARKUP_START = /^\s*<(!|\?xml|(html|head|body|meta|title|script|table|div|h1|p)[\s>])/i;

export async function readTables(bytes: Buffer, decimal?: DecimalMark): Promise<TextTable[]> {
  const toTable = (grid: CellGrid): TextTable => ({
    name: grid.name,
    ticker: grid.ticker,
    zone: grid.zone,
    text: gridText(grid, decimal),
    linesBeforeRows: grid.header ? 1 : 0,
  });
  const magic = bytes.toString('latin1', 0, 8);
  const unread = UNREAD_FORMATS.find(([start]) => magic.startsWith(start));
  if (unread) throw new BadFile(`it is ${unread[1]}; save it as CSV, JSON, .xlsx or Parquet.`);
  // These two load their libraries only when needed.
  if (magic.startsWith('PAR1')) {
    const { parquetGrid } = await import('./parquet');
    return [toTable(await parquetGrid(bytes).catch(damaged('Parquet file')))];
  }
  if (magic.startsWith('PK\x03\x04')) {
    const { workbookGrids } = await import('./xlsx');
    const sheets = await workbookGrids(bytes).catch(damaged('workbook or zip'));
    const priced = priceGrids(sheets);
    // Where no sheet has prices, reading the first says why.
    return (priced.length > 0 ? priced : sheets.slice(0, 1)).map(toTable);
  }

  const text = decodeText(bytes);
  const start = text.slice(0, 2000);
  if (MARKUP_START.test(start)) throw webPage(start);
  if (!JSON_START.test(start)) return [{ name: '', text }];
  const json = parseJson(text);
  const grids = jsonGrids(json);
  const priced = priceGrids(grids);
  if (priced.length === 0) throw noPricesIn(json, grids);
  return priced.map(toTable);
}

/** Those that name a date and a close or, failing that, those that only look like prices. */
function priceGrids(grids: CellGrid[]): CellGrid[] {
  const layouts = grids.map(layoutOf);
  const named = grids.filter((_, i) => layouts[i]?.namesClose && layouts[i].date >= 0);
  return named.length > 0 ? named : grids.filter((_, i) => layouts[i]);
}

function layoutOf(grid: CellGrid): Layout | undefined {
  try {
    return findLayout(gridText({ ...grid, rows: grid.rows.slice(0, HEAD_ROWS) }));
  } catch (error) {
    if (error instanceof BadFile) return undefined;
    throw error;
  }
}

function damaged(format: string): (error: Error) => never {
  return (error) => {
    if (error instanceof BadFile) throw error;
    throw new BadFile(
      `it is a ${format} that is cut short or damaged (${error.message}); download it again.`,
    );
  };
}

function webPage(start: string): BadFile {
  const title = /<(?:title|h1|message)[^<>]*>([^<]+)/i.exec(start)?.[1];
  return new BadFile(
    `it is a web page${title ? `, ${quotedMessage(title)},` : ''} and not a price file. ` +
      'The site may want a sign-in, or the address may be wrong.',
  );
}
