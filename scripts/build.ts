// Builds the named targets, or all of them, into dist/. One whose inputs are unchanged is skipped.
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { brotliCompressSync, constants as zlib, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';
import manifest from '../package.json';
import { packBlankDatabase } from './blank-database';
import { exportApp } from './expo';
import { compileKernel } from './kernel';

/** One folder of dist/. */
interface Part {
  name: string;
  inputs: string[];
  make(folder: string): Promise<void>;
}

const TARGETS: Record<string, Part[]> = {
  server: [
    {
      name: 'server',
      inputs: ['core/src/**', 'engine/{src,kernel}/**', 'server/{src,assets}/**'],
      make: bundleServer,
    },
    { name: 'database', inputs: [], make: packBlankDatabase },
  ],
  web: [{ name: 'web', inputs: ['core/src/**', 'mobile/**'], make: bundleWeb }],
};

async function bundleServer(folder: string): Promise<void> {
  const workers = globSync('{engine,server}/src/**/*.worker.ts');
  await build({
    entryPoints: [
      { in: 'server/src/cli/main.ts', out: 'echoes' },
      ...workers.map((file) => ({ in: file, out: basename(file, '.ts') })),
    ],
    outdir: folder,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(manifest.dependencies),
  });
  await compileKernel('engine/kernel/index.ts', resolve(folder, 'kernel.wasm'));
  cpSync('server/assets', resolve(folder, 'assets'), { recursive: true });
}

/** Files are compressed here, once, so that serving them costs the searches nothing. */
async function bundleWeb(folder: string): Promise<void> {
  await exportApp('web', folder);
  for (const file of globSync('**/*.{js,css,html,ttf}', { cwd: folder, absolute: true })) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [zlib.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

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
