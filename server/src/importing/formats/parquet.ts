import { DAY_MS, MINUTE_MS } from '@echoes/core';
import {
  parquetMetadata,
  parquetRead,
  parquetSchema,
  type ColumnData,
  type FileMetaData,
  type SchemaElement,
} from 'hyparquet';
import { compressors } from 'hyparquet-compressors';
import { z } from 'zod';
import { tooLarge, unpackedLimit } from '../files/limits';
import { offsetsIn, zoneOffset } from '../series/openingTimes';
import { checkGridSize, wallText, type CellGrid } from './grid';

const pandasSchema = z.object({
  columns: z.array(
    z.object({
      field_name: z.string().nullish(),
      metadata: z.object({ timezone: z.string().nullish() }).nullish(),
    }),
  ),
});

/** Times as epoch milliseconds: a Date for each row would take more memory than its prices. */
const parsers = {
  dateFromDays: (days: number) => days * DAY_MS,
  timestampFromMilliseconds: (count: bigint) => Number(count),
  timestampFromMicroseconds: (count: bigint) => Number(count / 1000n),
  timestampFromNanoseconds: (count: bigint) => Number(count / 1_000_000n),
};

export async function parquetGrid(bytes: Buffer): Promise<CellGrid> {
  const file = new Uint8Array(bytes).buffer;
  const metadata = parquetMetadata(file);
  const columns = parquetSchema(metadata).children.map(({ element }) => element);
  checkSize(metadata, bytes.length);

  const chunks: ColumnData[] = [];
  await parquetRead({ file, metadata, compressors, parsers, onChunk: (chunk) => chunks.push(chunk) });
  const length = chunks.reduce((most, { rowEnd }) => Math.max(most, rowEnd), 0);
  const writers = columns.map((column) => timeWriter(column, metadata));
  const positions = new Map(columns.map(({ name }, at) => [name, at]));
  const slice = (start: number, end: number): unknown[][] => {
    const rows = Array.from(
      { length: Math.min(end, length) - start },
      () => new Array<unknown>(columns.length),
    );
    for (const { columnName, columnData, rowStart, rowEnd } of chunks) {
      const at = positions.get(columnName) as number;
      const write = writers[at];
      for (let row = Math.max(start, rowStart); row < Math.min(end, rowEnd); row++) {
        const cell: unknown = columnData[row - rowStart];
        rows[row - start][at] = write && typeof cell === 'number' ? write(cell) : cell;
      }
    }
    return rows;
  };
  const header = columns.map(({ name }) => name.replace(/^__index_level_\d+__$/, ''));
  return { name: '', header, rows: { length, slice } };
}

function checkSize({ row_groups: groups }: FileMetaData, packedBytes: number): void {
  const sum = (counts: (bigint | undefined)[]): number =>
    counts.reduce((total, count) => total + Number(count ?? 0), 0);
  const chunks = groups.flatMap(({ columns }) => columns.map((column) => column.meta_data));
  checkGridSize(sum(groups.map((group) => group.num_rows)), sum(chunks.map((chunk) => chunk?.num_values)));
  const limit = unpackedLimit(packedBytes);
  if (sum(chunks.map((chunk) => chunk?.total_uncompressed_size)) > limit) throw tooLarge('unpacks to', limit);
}

/**
 * Undefined for a column that holds no times. Parquet stores a zoned time in UTC; pandas notes the zone, in which
 * a daily candle has its true date.
 */
function timeWriter(column: SchemaElement, metadata: FileMetaData): ((time: number) => string) | undefined {
  const { name, logical_type: logical, converted_type: converted } = column;
  if (!/^(DATE|TIMESTAMP|INT96)/.test(logical?.type ?? converted ?? column.type ?? '')) return undefined;
  const inUtc = logical?.type === 'TIMESTAMP' ? logical.isAdjustedToUTC : converted?.startsWith('TIMESTAMP');
  if (!inUtc) return wallText;
  const pandas = metadata.key_value_metadata?.find(({ key }) => key === 'pandas')?.value ?? 'null';
  const noted = pandasSchema.safeParse(JSON.parse(pandas)).data?.columns;
  const zone = noted?.find(({ field_name }) => field_name === name)?.metadata?.timezone;
  if (!zone || zone === 'UTC' || Number.isNaN(zoneOffset(zone, 0))) return (time) => `${wallText(time)}Z`;
  const offsetAt = offsetsIn(zone);
  return (time) => {
    const offset = Math.round(offsetAt(time) / MINUTE_MS) * MINUTE_MS;
    return `${wallText(time + offset)}${offset < 0 ? '-' : '+'}${wallText(Math.abs(offset)).slice(11, 16)}`;
  };
}
