import { cpSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';
import manifest from '../package.json';
import { compileKernel } from './kernel';

/**
 * Every import thread loads these. Bundled, they spare it resolving their files and scanning CommonJS for its
 * exports, which takes longer than reading a small price file.
 */
const BUNDLED = [
  '@exodus/bytes',
  '@uwdata/flechette',
  'p-retry',
  'papaparse',
  'proper-lockfile',
  'tinyglobby',
  'yauzl',
];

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
    external: Object.keys(manifest.dependencies).filter((name) => !BUNDLED.includes(name)),
    // The bundled CommonJS asks for Node's own modules with `require`, which an ES module lacks.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  await compileKernel('engine/kernel/index.ts', resolve(folder, 'kernel.wasm'));
  cpSync('server/assets', resolve(folder, 'assets'), { recursive: true });
}
