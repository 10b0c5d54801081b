import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { main as asc } from 'assemblyscript/asc';
import * as layout from '../engine/kernel/layout';

/** The layout follows core's limits, which AssemblyScript cannot read, so it is given the values alone. */
const LAYOUT_SOURCE = Object.entries(layout)
  .map(([name, value]) => `export const ${name} = ${value};`)
  .join('\n');

/** Compiles AssemblyScript to WebAssembly SIMD over a shared memory that the caller supplies. */
export async function compileKernel(entry: string, outFile: string): Promise<void> {
  const { error } = await asc([entry, '--config', 'engine/kernel/asconfig.json', '--outFile', outFile], {
    stderr: process.stderr,
    readFile: (file, folder) =>
      file.endsWith('/layout.ts') ? LAYOUT_SOURCE : readFile(resolve(folder, file), 'utf8').catch(() => null),
  });
  if (error) throw error;
}
