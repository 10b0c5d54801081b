// The one way to change an archive: under a lock, by adding files and then swapping the manifest.
import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { lock } from 'proper-lockfile';
import { archiveFolder, manifestPath, readManifest, type Manifest } from './manifest';
import { seriesFolder } from './seriesFile';

/** A lock that its holder has not touched for this long was left by a killed process. */
const STALE_LOCK_MS = 5000;
const LOCK_RETRY_MS = 100;
/** Time for every server to move on, even when imports follow each other at once. */
const RETIRED_FILE_MS = 60_000;
const FLUSHES_AT_ONCE = 64;

export type Contents = Pick<Manifest, 'series' | 'listings'>;

/**
 * Runs `change` on a copy of the contents, and publishes the copy if it then differs. Files that `change`
 * wrote and did not list are deleted. Resolves to whether there is a new generation.
 */
export async function updateArchive(
  dataDir: string,
  change: (contents: Contents) => void | Promise<void>,
  onWait: () => void,
): Promise<boolean> {
  await mkdir(seriesFolder(dataDir), { recursive: true });
  let held = true;
  const release = await takeLock(dataDir, onWait, () => (held = false));
  try {
    const before = await readManifest(dataDir);
    await deleteUnlisted(dataDir, before);
    try {
      const contents = structuredClone({ series: before.series, listings: before.listings });
      await change(contents);
      if (isDeepStrictEqual({ ...before, ...contents }, before)) return false;
      const after = nextGeneration(before, contents);
      const draft = await writeDraft(dataDir, before, after);
      // A process that was suspended for long loses its lock, and may not have noticed yet.
      if (!held || (await readManifest(dataDir)).generation !== before.generation) {
        throw new Error('Another import took over while this one was paused. Run this one again.');
      }
      await rename(draft, manifestPath(dataDir));
      // Windows cannot flush a folder.
      if (process.platform !== 'win32') await flush(archiveFolder(dataDir), 'r');
      return true;
    } finally {
      if (held) await deleteUnlisted(dataDir, await readManifest(dataDir));
    }
  } finally {
    if (held) await release();
  }
}

async function takeLock(
  dataDir: string,
  onWait: () => void,
  onLost: () => void,
): Promise<() => Promise<void>> {
  const options = { stale: STALE_LOCK_MS, update: 1000, onCompromised: onLost };
  for (let tries = 0; ; tries++) {
    try {
      return await lock(archiveFolder(dataDir), options);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
      if (tries === 0) onWait();
      await sleep(LOCK_RETRY_MS);
    }
  }
}

function filesOf({ series }: Contents): Set<string> {
  return new Set(Object.values(series).flatMap((stored) => Object.values(stored).map(({ file }) => file)));
}

function nextGeneration(before: Manifest, contents: Contents): Manifest {
  const now = Date.now();
  const kept = filesOf(contents);
  const retired = Object.fromEntries([
    ...Object.entries(before.retired).filter(([, time]) => now - time < RETIRED_FILE_MS),
    ...[...filesOf(before)].filter((file) => !kept.has(file)).map((file) => [file, now] as const),
  ]);
  return {
    format: before.format,
    generation: randomUUID(),
    updatedAt: new Date(now).toISOString(),
    ...contents,
    retired,
  };
}

/** Puts the new files and a draft of the manifest safely on disk, and returns the draft's path. */
async function writeDraft(dataDir: string, before: Manifest, after: Manifest): Promise<string> {
  const draft = join(seriesFolder(dataDir), `${after.generation}.draft`);
  await writeFile(draft, JSON.stringify(after));
  const old = filesOf(before);
  const added = [...filesOf(after)].filter((file) => !old.has(file));
  const paths = [draft, ...added.map((file) => join(seriesFolder(dataDir), file))];
  while (paths.length > 0) await Promise.all(paths.splice(-FLUSHES_AT_ONCE).map((path) => flush(path, 'r+')));
  if (process.platform !== 'win32') await flush(seriesFolder(dataDir), 'r');
  return draft;
}

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

async function deleteUnlisted(dataDir: string, manifest: Manifest): Promise<void> {
  const needed = filesOf(manifest);
  const folder = seriesFolder(dataDir);
  const unused = (await readdir(folder)).filter(
    (file) => /\.(arrow|draft)$/.test(file) && !needed.has(file) && !(file in manifest.retired),
  );
  await Promise.all(unused.map((file) => rm(join(folder, file), { force: true })));
}
