import readWorkbook from 'read-excel-file/universal';
import { BadFile } from '../badFile';
import { unpackAll } from '../files/zip';
import { checkGridSize, wallText, type CellGrid } from './grid';

/** A cell with only a time of day counts from a day in 1899, or from the first of 1904. */
const CLOCK_ONLY = /^(1899-12-3\d|1904-01-01)T/;

export async function workbookGrids(bytes: Buffer): Promise<CellGrid[]> {
  await checkWorkbook(bytes);
  const sheets = await readWorkbook(new Uint8Array(bytes).buffer);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map((cell) => (cell instanceof Date ? dateText(cell) : cell))),
  }));
}

/** A spreadsheet's times have no zone, and its fraction of a day is seldom exact to the millisecond. */
function dateText(date: Date): string {
  return wallText(Math.round(date.getTime() / 1000) * 1000).replace(CLOCK_ONLY, '');
}

/** The library has no limits and tests no checksums, and it fills in every empty cell up to the last. */
async function checkWorkbook(bytes: Buffer): Promise<void> {
  let isWorkbook = false;
  let [rows, cells] = [0, 0];
  for await (const [name, part] of unpackAll(bytes)) {
    isWorkbook ||= name === 'xl/workbook.xml';
    let [height, lastColumn] = [0, 'A'];
    for (const [, column, row] of part.toString('latin1').matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)/g)) {
      height = Math.max(height, Number(row));
      if (column.length > lastColumn.length || (column.length === lastColumn.length && column > lastColumn))
        lastColumn = column;
    }
    const width = [...lastColumn].reduce((count, letter) => 26 * count + letter.charCodeAt(0) - 64, 0);
    checkGridSize((rows += height), (cells += height * width));
  }
  if (!isWorkbook) {
    throw new BadFile(
      'it is a zip and not an .xlsx workbook. End its name in .zip, or save a spreadsheet as .xlsx or CSV.',
    );
  }
}
