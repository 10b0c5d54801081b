import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { symbolIdSchema } from '@echoes/core';
import { z } from 'zod';
import { listingSchema } from './catalogue';
import { seriesSummarySchema } from './summary';
import { STORED_TIMEFRAMES } from './timeframes';

const ARCHIVE_FORMAT = 1;

const fileNameSchema = z.string().regex(/^[\da-f-]+\.arrow$/);

const storedSeriesSchema = seriesSummarySchema.extend({ file: fileNameSchema, crc32: z.number().int() });
export type StoredSeries = z.infer<typeof storedSeriesSchema>;

const manifestSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  generation: z.string(),
  /** When prices last came in. */
  updatedAt: z.iso.datetime().nullable().default(null),
  series: z.record(symbolIdSchema, z.partialRecord(z.enum(STORED_TIMEFRAMES), storedSeriesSchema)),
  /** Rows of the `symbols.csv` files that were imported. */
  listings: z.record(symbolIdSchema, listingSchema),
  /** Files of earlier generations that a server may still be reading, with the time each was replaced. */
  retired: z.record(fileNameSchema, z.number()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function archiveFolder(dataDir: string): string {
  return join(dataDir, 'archive');
}

export function manifestPath(dataDir: string): string {
  return join(archiveFolder(dataDir), 'manifest.json');
}

/** An empty manifest while nothing has been imported. */
export async function readManifest(dataDir: string): Promise<Manifest> {
  const path = manifestPath(dataDir);
  const damaged = (cause: unknown): Error =>
    new Error(`${path} is damaged. Restore it from a backup, or delete its folder and import again.`, {
      cause,
    });
  let json: { format?: unknown } | null;
  try {
    json = JSON.parse(await readFile(path, 'utf8')) as typeof json;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT')
      throw error instanceof SyntaxError ? damaged(error) : error;
    return {
      format: ARCHIVE_FORMAT,
      generation: 'empty',
      updatedAt: null,
      series: {},
      listings: {},
      retired: {},
    };
  }
  if (typeof json?.format === 'number' && json.format > ARCHIVE_FORMAT) {
    throw new Error(`${path} has format ${json.format}, which needs a newer version of Echoes.`);
  }
  const { data, error } = manifestSchema.safeParse(json);
  if (error) throw damaged(error);
  return { ...data, updatedAt: data.updatedAt ?? (await stat(path)).mtime.toISOString() };
}
