import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { filesToSpare, holdFiles } from './heldFiles';
import { EMPTY_MANIFEST, filesOf, keepCopy, manifestPath, seriesFolder, type Manifest } from './manifest';
import { openArchive } from './open';
import type { Archive } from './types';

const POLL_MS = 250;
const RETRY_MS = { first: 2000, longest: 60_000 };

function manifestStamp(dataDir: string): Promise<string> {
  return stat(manifestPath(dataDir)).then(
    ({ ino, mtimeMs, size }) => `${ino} ${mtimeMs} ${size}`,
    () => 'absent',
  );
}

/** Makes a quick test of whether an archive is the one that the folder holds at this moment. */
export function latestCheck(dataDir: string): (archive: Archive) => Promise<boolean> {
  let latest = { stamp: '', generation: '' };
  return async ({ generation }) => {
    const stamp = await manifestStamp(dataDir);
    if (stamp !== latest.stamp) latest = { stamp, generation: (await openArchive(dataDir)).generation };
    return generation === latest.generation;
  };
}

/** An archive that was there and has gone, as during a restore, is not an empty one. */
export function checkStillThere(dataDir: string, earlier: Manifest, now: Manifest): void {
  if (now !== EMPTY_MANIFEST || filesOf(earlier).size === 0) return;
  throw new Error(`${manifestPath(dataDir)} has gone. Put its folder back, or restart to go on without it.`);
}

/**
 * Calls `onChange` with each new generation, and waits for it before looking again. A failure goes to `onError`,
 * and is tried again ever more slowly, or with the next manifest. It polls, since file events do not cross network
 * mounts. Returns a function that stops the watch.
 */
export function watchArchive(
  dataDir: string,
  current: Archive,
  onChange: (archive: Archive) => void | Promise<void>,
  onError: (error: Error) => void,
): () => void {
  const spare = filesToSpare();
  let stopped = false;
  let seen: string | undefined;
  let retry = { at: Infinity, after: RETRY_MS.first };

  const protect = async ({ starter, origin: { manifest } }: Archive): Promise<void> => {
    holdFiles([...filesOf(manifest)].slice(0, spare).map((file) => join(seriesFolder(dataDir), file)));
    // An archive from before 0.3.0 has no copy of its manifest yet. On a read-only mount it stays without.
    if (!starter) await keepCopy(dataDir, manifest).catch(() => {});
  };

  const checkManifest = async (): Promise<void> => {
    const stamp = await manifestStamp(dataDir);
    if (stamp === seen && Date.now() < retry.at) return;
    retry = {
      at: Infinity,
      after: stamp === seen ? Math.min(2 * retry.after, RETRY_MS.longest) : RETRY_MS.first,
    };
    seen = stamp;
    const archive = await openArchive(dataDir);
    if (stopped || archive.generation === current.generation) return;
    checkStillThere(dataDir, current.origin.manifest, archive.origin.manifest);
    await onChange(archive);
    current = archive;
    await protect(current);
  };

  const poll = async (): Promise<void> => {
    await protect(current);
    for (;;) {
      await sleep(POLL_MS, undefined, { ref: false });
      if (stopped) return;
      await checkManifest().catch((error: Error) => {
        retry.at = Date.now() + retry.after;
        onError(error);
      });
    }
  };

  void poll();
  return () => {
    stopped = true;
  };
}
