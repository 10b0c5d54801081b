import { stat } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { manifestPath } from './manifest';
import { openArchive } from './open';
import type { Archive } from './types';

const POLL_MS = 250;
const RETRY_MS = 60_000;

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

/**
 * Calls `onChange` with each new generation, and waits for it before looking again. A failure goes to
 * `onError`, and is tried again after a minute or with the next manifest. It polls, since file events do not
 * cross network mounts. Returns a function that stops the watch.
 */
export function watchArchive(
  dataDir: string,
  current: Archive,
  onChange: (archive: Archive) => void | Promise<void>,
  onError: (error: Error) => void,
): () => void {
  let stopped = false;
  let { generation } = current;
  let seen: string | undefined;
  let retryAt = Infinity;

  const checkManifest = async (): Promise<void> => {
    const stamp = await manifestStamp(dataDir);
    if (stamp === seen && Date.now() < retryAt) return;
    seen = stamp;
    retryAt = Infinity;
    const archive = await openArchive(dataDir);
    if (stopped || archive.generation === generation) return;
    await onChange(archive);
    generation = archive.generation;
  };

  const poll = async (): Promise<void> => {
    for (;;) {
      await sleep(POLL_MS, undefined, { ref: false });
      if (stopped) return;
      await checkManifest().catch((error: Error) => {
        retryAt = Date.now() + RETRY_MS;
        onError(error);
      });
    }
  };

  void poll();
  return () => {
    stopped = true;
  };
}
