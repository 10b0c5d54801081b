// The one way to change an archive: under a lock, by adding files and then swapping the manifest.
import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import pMap from 'p-map';
import { flushFile, flushFolder, inTemporaryFolder, namesIn, TakenOver, withLock } from './files';
import {
  archiveFolder,
  copiesFolder,
  EMPTY_MANIFEST,
  filesOf,
  keepCopy,
  manifestPath,
  readManifest,
  seriesFilesIn,
  seriesFolder,
  writeManifest,
  type Manifest,
} from './manifest';

/** Time for every server to move on, even when changes follow each other at once. */
const RETIRED_FILE_MS = 60_000;
const FLUSHES_AT_ONCE = 64;

const stagingFolder = (dataDir: string): string => join(seriesFolder(dataDir), 'staging');

export type Contents = Pick<Manifest, 'series' | 'listings' | 'updatedAt'>;

/** Edits `contents`, and writes any new series files to the folder `staging`. */
export type Change = (
  contents: Contents,
  context: { staging: string; before: Manifest },
) => void | Promise<void>;

/** Publishes what `change` makes of the contents. Resolves to whether there is a new generation. */
export async function updateArchive(dataDir: string, change: Change, onWait: () => void): Promise<boolean> {
  await mkdir(archiveFolder(dataDir), { recursive: true });
  return withLock(archiveFolder(dataDir), onWait, async (lost) => {
    const before = await readManifest(dataDir);
    const staging = stagingFolder(dataDir);
    // What a killed import left may be what filled the disk.
    await rm(staging, { recursive: true, force: true });
    await mkdir(staging, { recursive: true });
    try {
      const contents = await changed(before, change, staging);
      if (contents) await commit(dataDir, before, nextGeneration(before, contents), lost);
      return contents !== undefined;
    } finally {
      if (!lost.aborted) await rm(staging, { recursive: true, force: true });
    }
  });
}

/** Runs `change` without writing in `dataDir`. Resolves to whether there would be a new generation. */
export async function tryChange(dataDir: string, change: Change): Promise<boolean> {
  const before = await readManifest(dataDir);
  return (await inTemporaryFolder((staging) => changed(before, change, staging))) !== undefined;
}

/** The contents after `change`, or undefined if they are as before. */
async function changed(before: Manifest, change: Change, staging: string): Promise<Contents | undefined> {
  const contents = structuredClone(before);
  await change(contents, { staging, before });
  return isDeepStrictEqual(contents, before) ? undefined : contents;
}

async function commit(
  dataDir: string,
  before: Manifest,
  after: Manifest,
  lockLost: AbortSignal,
): Promise<void> {
  const [folder, staging] = [seriesFolder(dataDir), stagingFolder(dataDir)];
  const isCurrent = async ({ generation }: Manifest): Promise<boolean> =>
    (await readManifest(dataDir)).generation === generation;
  const [listed, present] = [filesOf(after), new Set(await seriesFilesIn(dataDir))];
  const added = [...listed].filter((file) => !present.has(file));
  await pMap(added, (file) => flushFile(join(staging, file)), { concurrency: FLUSHES_AT_ONCE });
  await keepCopy(dataDir, before);

  // A process that has lost its lock may not have noticed yet.
  if (lockLost.aborted || !(await isCurrent(before))) throw new TakenOver();
  // Series files without a manifest mean damage, so the first import starts with one.
  if (before === EMPTY_MANIFEST) await writeManifest(manifestPath(dataDir), before);
  try {
    await Promise.all(added.map((file) => rename(join(staging, file), join(folder, file))));
    await flushFolder(folder);
    await publish(dataDir, after);
  } catch (error) {
    if (await isCurrent(before)) await deleteFiles(folder, added);
    throw error;
  }
  await deleteFiles(
    folder,
    Object.keys(before.retired).filter((file) => !listed.has(file) && !(file in after.retired)),
  );
}

/** The caller holds the lock, and the manifest's files are on disk. */
export async function publish(dataDir: string, manifest: Manifest): Promise<void> {
  await keepCopy(dataDir, manifest);
  await writeManifest(manifestPath(dataDir), manifest);
  const kept = [manifest.generation, manifest.previous].map((generation) => `${generation}.json`);
  const older = (await namesIn(copiesFolder(dataDir))).filter((name) => !kept.includes(name));
  await deleteFiles(copiesFolder(dataDir), older);
}

function nextGeneration(before: Manifest, contents: Contents): Manifest {
  const now = Date.now();
  const listed = filesOf(contents);
  const retired = [
    ...Object.entries(before.retired).filter(([, time]) => now - time < RETIRED_FILE_MS),
    ...[...filesOf(before)].map((file) => [file, now] as const),
  ].filter(([file]) => !listed.has(file));
  return {
    ...before,
    ...contents,
    generation: randomUUID(),
    previous: before.generation,
    retired: Object.fromEntries(retired),
  };
}

/** A file that cannot be deleted only takes up room, which is no reason to fail. */
async function deleteFiles(folder: string, files: string[]): Promise<void> {
  await Promise.allSettled(files.map((file) => rm(join(folder, file))));
}
