import { cpSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';
import manifest from '../package.json';
import { compileKernel } from './kernel';

export async function bundleServer(folder: string): Promise<void> {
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
