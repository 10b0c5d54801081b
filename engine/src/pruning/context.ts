import type { IndexRange } from '@echoes/core';
import { RIVALS, START_RANGES } from '../../kernel/layout';
import type { QuantisedIndex } from '../indexing/quantised';
import { instantiateKernel, type Kernel } from '../kernel';

/** A kernel instance and the scratch area that it works in. */
export interface WorkerContext {
  kernel: Kernel;
  quantised: QuantisedIndex;
  scratch: number;
  /** Two views of the scratch area. */
  shorts: Int16Array;
  ints: Int32Array;
  /** The starts that a scan wants of each series. */
  startRanges: Int32Array;
  /** The whole memory. */
  memory: DataView;
}

export function createContext(quantised: QuantisedIndex, number: number): WorkerContext {
  const { buffer } = quantised.memory;
  const kernel = instantiateKernel(quantised.module, quantised.memory);
  const scratch = number * quantised.scratchBytes;
  kernel.listClearBits(scratch);
  return {
    kernel,
    quantised,
    scratch,
    shorts: new Int16Array(buffer, scratch, START_RANGES / 2),
    ints: new Int32Array(buffer, scratch, START_RANGES / 4),
    startRanges: new Int32Array(buffer, scratch + START_RANGES, (quantised.scratchBytes - START_RANGES) / 4),
    memory: new DataView(buffer),
  };
}

export function setStartRange(
  { startRanges }: WorkerContext,
  series: number,
  { from, to }: IndexRange,
): void {
  startRanges[2 * series] = from;
  startRanges[2 * series + 1] = to;
}

export function clearRivals({ ints }: WorkerContext): void {
  ints.fill(0, RIVALS / 4, START_RANGES / 4);
}
