import { START_RANGES } from '../../kernel/layout';
import { openIndex } from '../indexing/open';
import type { OpenIndex, SharedIndex } from '../indexing/types';
import type { QuantisedIndex } from '../indexing/quantised';
import { instantiateKernel, type Kernel } from '../kernel';

/** All that one thread searches with: its view of the index, a kernel instance and a scratch area. */
export interface WorkerContext {
  thread: number;
  index: OpenIndex;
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

export function createContext(shared: SharedIndex, thread: number): WorkerContext {
  const { quantised } = shared;
  const { buffer } = quantised.memory;
  const kernel = instantiateKernel(quantised.module, quantised.memory);
  const scratch = thread * quantised.scratchBytes;
  kernel.listClearBits(scratch);
  return {
    thread,
    index: openIndex(shared),
    kernel,
    quantised,
    scratch,
    shorts: new Int16Array(buffer, scratch, START_RANGES / 2),
    ints: new Int32Array(buffer, scratch, START_RANGES / 4),
    startRanges: new Int32Array(buffer, scratch + START_RANGES, (quantised.scratchBytes - START_RANGES) / 4),
    memory: new DataView(buffer),
  };
}
