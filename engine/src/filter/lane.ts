import type { IndexRange } from '@echoes/core';
import { RIVALS, WANTED } from '../../kernel/layout';
import type { Sketches } from '../indexing/sketches';
import { instantiateKernel, type Kernel } from '../kernel';

/** The most that a stored value is off, in steps: half a step, and the rounding of float64 arithmetic. */
export const STORED_ERROR = 0.51;

/** A kernel instance and the scratch area that it works in. */
export interface Lane {
  kernel: Kernel;
  sketches: Sketches;
  scratch: number;
  /** Two views of the scratch area. */
  shorts: Int16Array;
  ints: Int32Array;
  /** The starts that a scan wants of each series. */
  wanted: Int32Array;
  /** The whole memory. */
  memory: DataView;
}

export function openLane(sketches: Sketches, number: number): Lane {
  const { buffer } = sketches.memory;
  const kernel = instantiateKernel(sketches.module, sketches.memory);
  const scratch = number * sketches.scratchBytes;
  kernel.listClearBits(scratch);
  return {
    kernel,
    sketches,
    scratch,
    shorts: new Int16Array(buffer, scratch, WANTED / 2),
    ints: new Int32Array(buffer, scratch, WANTED / 4),
    wanted: new Int32Array(buffer, scratch + WANTED, (sketches.scratchBytes - WANTED) / 4),
    memory: new DataView(buffer),
  };
}

export function wantStarts({ wanted }: Lane, series: number, { from, to }: IndexRange): void {
  wanted[2 * series] = from;
  wanted[2 * series + 1] = to;
}

export function forgetRivals({ ints }: Lane): void {
  ints.fill(0, RIVALS / 4, WANTED / 4);
}
