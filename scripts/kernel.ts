import { main as asc } from 'assemblyscript/asc';

export async function compileKernel(outFile: string): Promise<void> {
  const { error } = await asc(['--config', 'engine/kernel/asconfig.json', '--outFile', outFile], {
    stderr: process.stderr,
  });
  if (error) throw error;
}
