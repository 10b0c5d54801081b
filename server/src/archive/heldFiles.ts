// A server keeps the files that it serves open, so that it can still read them while their folder is away.
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

const descriptors = new Map<string, number>();

/**
 * Half of what this process may have open, which leaves the rest for connections. Windows states no limit and gets
 * 0, as it would refuse to move or restore a folder with open files.
 */
export function filesToSpare(): number {
  // With the network in it, a report looks up the name of every connection's host.
  Object.assign(process.report, { excludeNetwork: true });
  const { userLimits } = process.report.getReport() as {
    userLimits?: { open_files: { soft: number | 'unlimited' } };
  };
  const limit = userLimits?.open_files.soft ?? 0;
  return limit === 'unlimited' ? Infinity : limit / 2;
}

/** Holds these files, and lets go of all others. */
export function holdFiles(paths: readonly string[]): void {
  const wanted = new Set(paths);
  for (const [path, descriptor] of descriptors) {
    if (wanted.has(path)) continue;
    descriptors.delete(path);
    closeSync(descriptor);
  }
  for (const path of wanted) {
    try {
      if (!descriptors.has(path)) descriptors.set(path, openSync(path, 'r'));
    } catch {
      // The fault is reported when the file is read.
    }
  }
}

export function readHeldFile(path: string): Buffer | undefined {
  const descriptor = descriptors.get(path);
  if (descriptor === undefined) return undefined;
  const bytes = Buffer.alloc(fstatSync(descriptor).size);
  readSync(descriptor, bytes, { position: 0 });
  return bytes;
}
