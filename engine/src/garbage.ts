import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

let gc: ((options?: { type: 'minor' }) => void) | undefined;

/** V8 gives little weight to the memory behind arrays, and none to shared memory, so it may leave both for long. */
export function collectGarbage(type: 'minor' | 'major'): void {
  if (gc === undefined) {
    setFlagsFromString('--expose-gc');
    gc = runInNewContext('gc') as NonNullable<typeof gc>;
  }
  if (type === 'minor') gc({ type });
  else gc();
}
