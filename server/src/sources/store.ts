// Each source has a folder in DATA_DIR/sources, with what the operator said and what its runs have done.
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { symbolIdSchema, symbolKindSchema } from '@echoes/core';
import { z } from 'zod';
import { hasCode, namesIn, replaceFile, withLock } from '../archive/files';
import { STORED_TIMEFRAMES } from '../archive/timeframes';
import { DATE_ORDERS, DECIMAL_MARKS } from '../importing/options';

const NAME = /^[A-Za-z\d][\w-]{0,39}$/;
/** An address or a header may hold a key. */
const OWNER_ONLY = 0o600;

const timeframeSchema = z.enum(STORED_TIMEFRAMES);

const sourceSchema = z.object({
  version: z.literal(1),
  location: z.string(),
  headers: z.array(z.string()),
  tickers: z.union([z.literal('catalogue'), z.array(z.string())]).optional(),
  every: timeframeSchema,
  options: z
    .looseObject({
      kind: symbolKindSchema,
      ticker: z.string(),
      timeframe: timeframeSchema,
      dateOrder: z.enum(DATE_ORDERS),
      decimal: z.enum(DECIMAL_MARKS),
      zone: z.string(),
    })
    .partial(),
});
export type Source = z.infer<typeof sourceSchema>;

/** The last good answer at one address, and how far the stored series reached with it. */
const lastFetchSchema = z.object({
  at: z.number(),
  series: z.array(
    z.object({ symbolId: symbolIdSchema, timeframe: timeframeSchema, firstT: z.number(), lastT: z.number() }),
  ),
});
export type LastFetch = z.infer<typeof lastFetchSchema>;

const stateSchema = z.object({
  version: z.literal(1),
  dueAt: z.number(),
  /** Set while a run is unfinished. */
  begunAt: z.number().optional(),
  last: z.object({ at: z.number(), result: z.string(), failedRuns: z.number() }).optional(),
  /** By the download's label. */
  fetched: z.record(z.string(), lastFetchSchema),
});
export type SourceState = z.infer<typeof stateSchema>;

export function sourceFolder(dataDir: string, name: string): string {
  if (!NAME.test(name)) throw new Error("A source's name is up to 40 letters, digits, - and _.");
  return join(dataDir, 'sources', name);
}

export function existingSourceFolder(dataDir: string, name: string): string {
  const folder = sourceFolder(dataDir, name);
  if (!existsSync(folder))
    throw new Error(`There is no source ${name}. "echoes source list" shows them all.`);
  return folder;
}

export async function sourceNames(dataDir: string): Promise<string[]> {
  return (await namesIn(join(dataDir, 'sources'))).filter((name) => NAME.test(name)).sort();
}

export async function addSource(dataDir: string, name: string, source: Source): Promise<void> {
  const folder = sourceFolder(dataDir, name);
  if (existsSync(folder))
    throw new Error(`There is a source ${name} already. Remove it first, or take another name.`);
  // A running server must not find the folder before its file.
  const draft = `${folder}.draft`;
  await mkdir(draft, { recursive: true });
  await replaceFile(join(draft, 'source.json'), JSON.stringify(source, null, 2), OWNER_ONLY);
  await rename(draft, folder);
}

/** Its prices stay. */
export async function removeSource(dataDir: string, name: string, onWait: () => void): Promise<void> {
  const folder = existingSourceFolder(dataDir, name);
  await withLock(folder, onWait, () => rm(folder, { recursive: true }));
}

export async function readSource(dataDir: string, name: string): Promise<Source> {
  const path = join(sourceFolder(dataDir, name), 'source.json');
  const source = await readChecked(path, sourceSchema);
  if (source) return source;
  throw new Error(
    `${path} is missing or damaged. Restore it, or run "echoes source remove ${name}" and add it again.`,
  );
}

/** Without its state, a source starts again as a new one does. */
export async function readState(folder: string): Promise<SourceState> {
  return (
    (await readChecked(join(folder, 'state.json'), stateSchema)) ?? { version: 1, dueAt: 0, fetched: {} }
  );
}

export function writeState(folder: string, state: SourceState): Promise<void> {
  return replaceFile(join(folder, 'state.json'), JSON.stringify(state));
}

async function readChecked<Value>(path: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
  try {
    return schema.safeParse(JSON.parse(await readFile(path, 'utf8'))).data;
  } catch (error) {
    if (error instanceof SyntaxError || hasCode(error, 'ENOENT')) return undefined;
    throw error;
  }
}
