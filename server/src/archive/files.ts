// Writing that survives a power cut, and locks that processes on several machines can share.
import { randomUUID } from 'node:crypto';
import { mkdtemp, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pRetry from 'p-retry';
import { lock } from 'proper-lockfile';

/** A lock that its holder has not touched for this long was left by a killed process. */
const STALE_LOCK_MS = 5000;

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

/** Empty where there is no such folder. */
export function namesIn(folder: string): Promise<string[]> {
  return readdir(folder).catch((error: Error) => {
    if (hasCode(error, 'ENOENT')) return [];
    throw error;
  });
}

export async function inTemporaryFolder<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'echoes-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

export async function flushFile(path: string, flags = 'r+'): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') await flushFile(path, 'r');
}

/** Readers find the old text or the new, never a part. */
export async function replaceFile(path: string, text: string, mode?: number): Promise<void> {
  const draft = `${path}.${randomUUID()}.draft`;
  try {
    await writeFile(draft, text, { mode, flush: true });
    // Windows refuses while a reader or a virus scanner holds either file.
    await pRetry(() => rename(draft, path), {
      minTimeout: 10,
      shouldRetry: ({ error }) => hasCode(error, 'EPERM', 'EACCES', 'EBUSY'),
    });
  } finally {
    await rm(draft, { force: true });
  }
  await flushFolder(dirname(path));
}

/** Waits its turn. A process that is suspended for long loses the lock, which aborts `lost`. */
export async function withLock<Result>(
  path: string,
  onWait: () => void,
  work: (lost: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const lost = new AbortController();
  const onCompromised = (): void => lost.abort(new TakenOver());
  const options = { stale: STALE_LOCK_MS, update: 1000, onCompromised };
  const release = await pRetry(() => lock(path, options), {
    retries: Infinity,
    minTimeout: 100,
    factor: 1,
    shouldRetry({ error, attemptNumber }) {
      const locked = hasCode(error, 'ELOCKED');
      if (locked && attemptNumber === 1) onWait();
      return locked;
    },
  });
  try {
    return await work(lost.signal);
  } finally {
    if (!lost.signal.aborted) await release();
  }
}

export class TakenOver extends Error {
  override message = 'Another command took over while this one was paused. Run this one again.';
}
