import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

/** What the kernel exports. Its source, in engine/kernel, describes each call. */
export interface Kernel {
  writeAtrShares(h: number, l: number, c: number, count: number, period: number, shares: number): void;
  listExtremes(
    values: number,
    count: number,
    sign: number,
    run: number,
    spare: number,
    flags: number,
    list: number,
  ): number;
  writeDecimals(values: number, count: number, decimals: number): 0 | 1;
  toSteps(closes: number, count: number, centre: number, step: number): void;
  roughness(steps: number, count: number): number;
  toTotals(steps: number, count: number): void;
  writeSegments(totals: number, count: number, width: number, segments: number): void;
  listClearBits(scratch: number): void;
  configureSegments(
    address: number,
    width: number,
    segments: number,
    fixedError: number,
    errorPerRoughness: number,
    outerGain: number,
    outerSlack: number,
    phaseGain: number,
    phaseSlack: number,
  ): void;
  configureNormCache(tableAt: number, tagsAt: number, normsAt: number, tag: number): void;
  configureSmoothing(smoothed: boolean, lossPerRoughness: number): void;
  skipSegments(): void;
  configureCorrelation(closes: number, count: number, resampled: boolean, gain: number, slack: number): void;
  configureCandidates(
    length: number,
    count: number,
    threshold: number,
    valueError: number,
    weightsNorm: number,
    weightsAngle: number,
    minSize: number,
    maxSize: number,
  ): void;
  clearRivals(scratch: number): void;
  addRival(scratch: number, timesAt: number, length: number, lowestScore: number): void;
  scoreToBeat(scratch: number, timesAt: number, length: number): number;
  scan(scratch: number, row: number, end: number, stride: number, reach: number, sample: number): number;
}

export async function loadKernel(): Promise<WebAssembly.Module> {
  return WebAssembly.compile(await readFile(builtFile('kernel.wasm')));
}

const PAGE_BYTES = 65_536;

export function createMemory(bytes: number): WebAssembly.Memory {
  const pages = Math.ceil(bytes / PAGE_BYTES);
  return new WebAssembly.Memory({ initial: pages, maximum: pages, shared: true });
}

export function instantiateKernel(module: WebAssembly.Module, memory: WebAssembly.Memory): Kernel {
  return new WebAssembly.Instance(module, { env: { memory } }).exports as unknown as Kernel;
}

/** This file and its bundle (in dist/server) both lie two folders below the package root. */
export function builtFile(name: string): string {
  return fileURLToPath(new URL(`../../dist/server/${name}`, import.meta.url));
}
