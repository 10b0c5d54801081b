// Builds the named targets, or all of them, into dist/. One whose inputs are unchanged is skipped.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { globSync } from 'tinyglobby';

/** One folder of dist/. */
interface Part {
  name: string;
  inputs: string[];
  /** Loads its compilers itself, because that takes seconds and there is usually nothing to build. */
  make(folder: string): Promise<void>;
}

const TARGETS: Record<string, Part[]> = {
  server: [
    {
      name: 'server',
      inputs: ['core/src/**', 'engine/{src,kernel}/**', 'server/{src,assets}/**'],
      make: async (folder) => (await import('./bundle-server')).bundleServer(folder),
    },
    {
      name: 'database',
      inputs: [],
      make: async (folder) => (await import('./blank-database')).packBlankDatabase(folder),
    },
  ],
  web: [
    {
      name: 'web',
      inputs: ['core/src/**', 'mobile/**'],
      make: async (folder) => (await import('./bundle-web')).bundleWeb(folder),
    },
  ],
};

function fingerprint(inputs: string[]): string {
  const files = globSync([...inputs, 'scripts/**', 'package*.json'], {
    ignore: ['**/node_modules/**', '**/__tests__/**', 'mobile/{android,ios}/**'],
  });
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const file of files.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

async function buildIfChanged(part: Part): Promise<void> {
  const folder = resolve('dist', part.name);
  const stampFile = resolve(folder, '.inputs');
  const stamp = fingerprint(part.inputs);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  console.error(`Building dist/${part.name}…`);
  rmSync(folder, { recursive: true, force: true });
  await part.make(folder);
  writeFileSync(stampFile, stamp);
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(TARGETS);
for (const part of names.flatMap((name) => TARGETS[name])) await buildIfChanged(part);
