import { main as asc } from 'assemblyscript/asc';

/** Compiles AssemblyScript to WebAssembly SIMD over a shared memory that the caller supplies. */
export async function compileKernel(entry: string, outFile: string): Promise<void> {
  const { error } = await asc([entry, '--config', 'engine/kernel/asconfig.json', '--outFile', outFile], {
    stderr: process.stderr,
  });
  if (error) throw error;
}
