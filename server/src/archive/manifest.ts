// The manifest lists one generation of the archive. Its copies are what `echoes repair` and `echoes undo` go by.
import { existsSync } from 'node:fs';
import { mkdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { symbolIdSchema } from '@echoes/core';
import { z } from 'zod';
import { listingSchema } from './catalogue';
import { hasCode, namesIn, replaceFile } from './files';
import { entriesOf, seriesSummarySchema } from './summary';
import { STORED_TIMEFRAMES } from './timeframes';

const ARCHIVE_FORMAT = 1;

const SERIES_FILE = /^[\da-f-]+\.arrow$/;
const fileNameSchema = z.string().regex(SERIES_FILE);
const generationSchema = z.string().regex(/^[\w-]+$/);

const storedSeriesSchema = seriesSummarySchema.extend({ file: fileNameSchema, crc32: z.number().int() });
export type StoredSeries = z.infer<typeof storedSeriesSchema>;

const manifestSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  generation: generationSchema,
  /** The generation that `echoes undo` goes back to. */
  previous: generationSchema.optional(),
  /** When prices last came in. */
  updatedAt: z.iso.datetime().nullish(),
  series: z.record(symbolIdSchema, z.partialRecord(z.enum(STORED_TIMEFRAMES), storedSeriesSchema)),
  /** Rows of the `symbols.csv` files that were imported. */
  listings: z.record(symbolIdSchema, listingSchema),
  /** Files that changes replaced, and when. No other file that was once listed is ever deleted. */
  retired: z.record(fileNameSchema, z.number()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = {
  format: ARCHIVE_FORMAT,
  generation: 'empty',
  updatedAt: null,
  series: {},
  listings: {},
  retired: {},
};

/** A file of the archive that is missing, or not as it was written. */
export class Damage extends Error {
  constructor(what: string, state: 'missing' | 'damaged', orElse = 'restore it from a backup') {
    super(`${what} is ${state}. Run "echoes repair", or ${orElse}.`);
  }
}

export const archiveFolder = (dataDir: string): string => join(dataDir, 'archive');
export const manifestPath = (dataDir: string): string => join(archiveFolder(dataDir), 'manifest.json');
export const copiesFolder = (dataDir: string): string => join(archiveFolder(dataDir), 'generations');
export const seriesFolder = (dataDir: string): string => join(archiveFolder(dataDir), 'series');

export function copyPath(dataDir: string, generation: string): string {
  return join(copiesFolder(dataDir), `${generation}.json`);
}

export function filesOf({ series }: Pick<Manifest, 'series'>): Set<string> {
  return new Set(entriesOf(series).map((entry) => entry.series.file));
}

export async function seriesFilesIn(dataDir: string): Promise<string[]> {
  return (await namesIn(seriesFolder(dataDir))).filter((name) => SERIES_FILE.test(name));
}

/** An empty manifest while nothing has been imported. */
export async function readManifest(dataDir: string): Promise<Manifest> {
  const manifest = await readManifestFile(manifestPath(dataDir));
  if (manifest) return manifest;
  if ((await seriesFilesIn(dataDir)).length > 0) throw new Damage(manifestPath(dataDir), 'missing');
  return EMPTY_MANIFEST;
}

/** Undefined where the file is missing or damaged. */
export function manifestIfWhole(path: string): Promise<Manifest | undefined> {
  return readManifestFile(path).catch(ignoreDamage);
}

export function ignoreDamage(error: unknown): undefined {
  if (!(error instanceof Damage)) throw error;
}

async function readManifestFile(path: string): Promise<Manifest | undefined> {
  let json: { format?: unknown; crc32?: unknown } | null;
  try {
    json = JSON.parse(await readFile(path, 'utf8')) as typeof json;
  } catch (error) {
    if (hasCode(error, 'ENOENT')) return undefined;
    throw error instanceof SyntaxError ? new Damage(path, 'damaged') : error;
  }
  // Before 0.3.0, a manifest had no checksum and no `updatedAt`.
  const { crc32: checksum, ...fields } = json ?? {};
  if (checksum !== undefined && checksum !== crc32(JSON.stringify(fields))) throw new Damage(path, 'damaged');
  if (typeof fields.format === 'number' && fields.format > ARCHIVE_FORMAT) {
    throw new Error(`${path} has format ${fields.format}, which needs a newer version of Echoes.`);
  }
  const { data } = manifestSchema.safeParse(fields);
  if (!data) throw new Damage(path, 'damaged');
  return 'updatedAt' in data ? data : { ...data, updatedAt: (await stat(path)).mtime.toISOString() };
}

export function writeManifest(path: string, manifest: Manifest): Promise<void> {
  return replaceFile(path, JSON.stringify({ ...manifest, crc32: crc32(JSON.stringify(manifest)) }));
}

export async function keepCopy(dataDir: string, manifest: Manifest): Promise<void> {
  const path = copyPath(dataDir, manifest.generation);
  if (await manifestIfWhole(path)) return;
  // Not with its parent, which would take the place of an archive that has just been moved away.
  if (!existsSync(copiesFolder(dataDir))) await mkdir(copiesFolder(dataDir));
  await writeManifest(path, manifest);
}
