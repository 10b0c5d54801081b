import { readFile } from 'node:fs/promises';
import { builtFile } from './paths';

/** What the kernel exports. Its source, in engine/kernel, describes each call. */
export interface Kernel {
  toSteps(closes: number, count: number, centre: number, step: number): void;
  roughness(steps: number, count: number): number;
  toTotals(steps: number, count: number): void;
  writeCells(totals: number, count: number, width: number, cells: number): void;
  listClearBits(scratch: number): void;
  aimCells(
    address: number,
    width: number,
    cells: number,
    fixedError: number,
    errorPerRoughness: number,
    outerGain: number,
    outerSlack: number,
    phaseGain: number,
    phaseSlack: number,
  ): void;
  skipCells(): void;
  aimFine(closes: number, count: number, resampled: boolean, gain: number, slack: number): void;
  aimJudge(
    length: number,
    count: number,
    threshold: number,
    valueError: number,
    weightsNorm: number,
    weightsAngle: number,
    minSize: number,
    maxSize: number,
  ): void;
  scoreToBeat(scratch: number, timesAt: number, length: number): number;
  scan(scratch: number, row: number, end: number, reach: number): number;
}

export async function loadKernel(): Promise<WebAssembly.Module> {
  return WebAssembly.compile(await readFile(builtFile('kernel.wasm')));
}

export function instantiateKernel(module: WebAssembly.Module, memory: WebAssembly.Memory): Kernel {
  return new WebAssembly.Instance(module, { env: { memory } }).exports as unknown as Kernel;
}
