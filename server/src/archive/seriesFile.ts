// One series is one Arrow IPC file of six float64 columns, never changed once written. It can be recovered without
// a manifest: its metadata names the series, and its file name ends in its checksum.
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { kindOf } from '@echoes/core';
import { tableFromArrays, tableFromIPC, tableToIPC, type Table } from '@uwdata/flechette';
import { makeColumns, type CandleColumns } from './columns';
import { readHeldFile } from './heldFiles';
import { Damage, type StoredSeries } from './manifest';
import { nameText, summarise, type SeriesName } from './summary';

const endingOf = (checksum: number): string => `-${checksum.toString(16)}.arrow`;

function columnsOf(table: Table): CandleColumns {
  return makeColumns((name) => table.getChild(name).toArray() as Float64Array);
}

export async function writeSeriesFile(
  folder: string,
  { symbolId, timeframe }: SeriesName,
  candles: CandleColumns,
): Promise<StoredSeries> {
  const table = tableFromArrays(makeColumns((name) => candles[name]));
  table.schema.metadata = new Map(Object.entries({ symbolId, timeframe }));
  const bytes = tableToIPC(table, { format: 'file' }) as Uint8Array;
  const checksum = crc32(bytes);
  const file = randomUUID() + endingOf(checksum);
  await writeFile(join(folder, file), bytes);
  return { ...summarise(candles, kindOf(symbolId), timeframe), file, crc32: checksum };
}

export type ReadBytes = (path: string, name: SeriesName) => Promise<Uint8Array>;

export async function readSeriesFile(
  folder: string,
  stored: StoredSeries,
  name: SeriesName,
  readBytes: ReadBytes = (path) => readFile(path),
): Promise<CandleColumns> {
  const path = join(folder, stored.file);
  const bytes = await readBytes(path, name).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return readHeldFile(path);
  });
  if (bytes && crc32(bytes) === stored.crc32) return columnsOf(tableFromIPC(bytes));
  const state = bytes ? 'damaged' : 'missing';
  throw new Damage(`${path} (${nameText(name)})`, state, 'import its whole history again with --replace');
}

interface UnlistedFile {
  candles: CandleColumns;
  crc32: number;
  /** Files from before 0.3.0 do not name their series. */
  name: SeriesName | undefined;
}

/** Reads a file that no manifest lists. Undefined if it is damaged. */
export async function readUnlistedFile(path: string): Promise<UnlistedFile | undefined> {
  const bytes = await readFile(path);
  const checksum = crc32(bytes);
  const hasChecksum = /-[\da-f]{1,8}\.arrow$/.test(path);
  if (hasChecksum && !path.endsWith(endingOf(checksum))) return undefined;
  try {
    const table = tableFromIPC(bytes);
    const name = hasChecksum
      ? (Object.fromEntries(table.schema.metadata ?? []) as object as SeriesName)
      : undefined;
    return { candles: columnsOf(table), crc32: checksum, name };
  } catch {
    return undefined;
  }
}
