import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { latestCheck, type Archive } from '../archive';
import { distPath } from '../paths';
import type { RunMessage } from './source.worker';
import { readState, sourceFolder, sourceNames } from './store';

const POLL_MS = 2000;
/** After a failure that may not have been recorded, such as a disk that cannot be written. */
const REST_MS = 5 * 60_000;

/**
 * Runs each source when it is due, for as long as the process lives. Of several servers, the one that gets a
 * source's lock runs it, and the others then find that it is no longer due.
 */
export async function runSourcesWhenDue(dataDir: string, served: () => Archive, log: Logger): Promise<never> {
  const isLatest = latestCheck(dataDir);
  /** Infinity while the source runs. */
  const notBefore = new Map<string, number>();

  const runIfDue = async (name: string): Promise<void> => {
    if (Date.now() < (await readState(sourceFolder(dataDir, name))).dueAt) return;
    // While the archive is away or damaged, a run would start a new one in its place.
    if (!(await isLatest(served()).catch(() => false))) return;
    const child = fork(distPath('server/source.worker.js'), [dataDir, name]);
    child.on('message', ({ level, result, report }: RunMessage) =>
      log[level]({ source: name, report }, result),
    );
    const [exitCode] = (await once(child, 'close')) as [number | null];
    if (exitCode !== 0) throw new Error('The run did not finish, and will be tried again.');
  };

  for (;;) {
    const names = await sourceNames(dataDir).catch((error: Error) => void log.error(error.message));
    for (const name of names ?? []) {
      if (Date.now() < (notBefore.get(name) ?? 0)) continue;
      notBefore.set(name, Infinity);
      runIfDue(name).then(
        () => notBefore.delete(name),
        (error: Error) => {
          log.error({ source: name }, error.message);
          notBefore.set(name, Date.now() + REST_MS);
        },
      );
    }
    await sleep(names ? POLL_MS : REST_MS, undefined, { ref: false });
  }
}
