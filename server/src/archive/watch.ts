import { stat } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { manifestPath } from './manifest';
import { openArchive } from './open';
import type { Archive } from './types';

const POLL_MS = 250;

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
 * Calls `onChange` with each new generation, and waits for it before looking again. When opening or
 * `onChange` fails, `onError` hears of it once, and the next manifest gets a new try. It polls, since file
 * events do not cross network mounts. Returns a function that stops the watch.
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

  const look = async (): Promise<void> => {
    const stamp = await manifestStamp(dataDir);
    if (stamp === seen) return;
    seen = stamp;
    const archive = await openArchive(dataDir);
    if (stopped || archive.generation === generation) return;
    await onChange(archive);
    generation = archive.generation;
  };

  void (async () => {
    while (await sleep(POLL_MS, true, { ref: false }).then(() => !stopped)) await look().catch(onError);
  })();
  return () => {
    stopped = true;
  };
}
