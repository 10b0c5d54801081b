// Writes a table, whose first row is its header, in the formats that the importer reads. Shared by tests and benchmarks.
import { parquetWriteBuffer } from 'hyparquet-writer';
import writeWorkbook, { type Cell } from 'write-excel-file/node';

export function workbookOf(sheets: Record<string, unknown[][]>): Promise<Buffer> {
  const cellOf = (value: unknown) =>
    (value instanceof Date ? { value, type: Date, format: 'yyyy-mm-dd hh:mm' } : value) as Cell;
  return writeWorkbook(
    Object.entries(sheets).map(([sheet, rows]) => ({ sheet, data: rows.map((row) => row.map(cellOf)) })),
  ).toBuffer();
}

export function parquetOf([header, ...rows]: unknown[][], options = {}): Buffer {
  const columnData = header.map((name, i) => ({
    name: String(name),
    data: rows.map((row) => row[i]),
    type: typeof rows[0][i] === 'number' ? ('DOUBLE' as const) : undefined,
  }));
  return Buffer.from(parquetWriteBuffer({ columnData, ...options }));
}

export const recordsOf = ([header, ...rows]: unknown[][]) =>
  rows.map((row) => Object.fromEntries(header.map((name, i) => [name, row[i]])));

export const parallelOf = ([header, ...rows]: unknown[][]) =>
  Object.fromEntries(header.map((name, i) => [name, rows.map((row) => row[i])]));
