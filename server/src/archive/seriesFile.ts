// One series is one Arrow IPC file of six float64 columns. A file is never changed once written.
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { tableFromArrays, tableFromIPC, tableToIPC } from '@uwdata/flechette';
import { makeColumns, type CandleColumns } from './columns';
import { archiveFolder, type StoredSeries } from './manifest';

type SeriesFile = Pick<StoredSeries, 'file' | 'crc32'>;

export class DamagedSeries extends Error {}

export function seriesFolder(dataDir: string): string {
  return join(archiveFolder(dataDir), 'series');
}

export async function writeSeriesFile(dataDir: string, candles: CandleColumns): Promise<SeriesFile> {
  const bytes = tableToIPC(tableFromArrays(candles), { format: 'file' }) as Uint8Array;
  const file = `${randomUUID()}.arrow`;
  await writeFile(join(seriesFolder(dataDir), file), bytes);
  return { file, crc32: crc32(bytes) };
}

/** `label` says whose prices these are, should the file be damaged. */
export async function readSeriesFile(
  dataDir: string,
  stored: SeriesFile,
  label: string,
): Promise<CandleColumns> {
  const path = join(seriesFolder(dataDir), stored.file);
  const damaged = (state: string): Error =>
    new DamagedSeries(
      `${path} (${label}) is ${state}. Import its prices again with --replace, or remove the symbol.`,
    );
  const bytes = await readFile(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? damaged('missing') : error;
  });
  if (crc32(bytes) !== stored.crc32) throw damaged('damaged');
  const table = tableFromIPC(bytes);
  return makeColumns((name) => table.getChild(name).toArray() as Float64Array);
}
