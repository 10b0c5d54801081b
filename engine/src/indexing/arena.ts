import { BLOCK_STARTS, LONGEST_WINDOW } from '../../kernel/layout';
import { createMemory, instantiateKernel, type Kernel } from '../kernel';
import type { PriceColumns } from '../types';

/** A kernel with a memory of its own, in which one thread indexes one series at a time. */
export class Arena {
  readonly kernel: Kernel;
  private readonly buffer: ArrayBufferLike;
  private used = 0;

  constructor(module: WebAssembly.Module, mostCandles: number) {
    // Room for a series' three columns and all that is made of them, its history being packed twice.
    const memory = createMemory(160 * (mostCandles + BLOCK_STARTS + LONGEST_WINDOW));
    this.kernel = instantiateKernel(module, memory);
    this.buffer = memory.buffer;
  }

  /** Frees every earlier array, and copies in the highs, lows and closes. */
  begin({ t, h, l, c, splitTimes }: PriceColumns): PriceColumns {
    this.used = 0;
    const copy = (column: Float64Array): Float64Array => {
      const floats = this.floats(column.length);
      floats.set(column);
      return floats;
    };
    return { t, h: copy(h), l: copy(l), c: copy(c), splitTimes };
  }

  /** They hold old values. */
  floats(length: number): Float64Array {
    this.used += 8 * length;
    return new Float64Array(this.buffer, this.used - 8 * length, length);
  }

  /** Zeroed. */
  bytes(length: number): Uint8Array {
    return new Uint8Array(this.buffer, this.floats(Math.ceil(length / 8)).fill(0).byteOffset, length);
  }
}
