// Writing candles as JSON is most of the main thread's work. Done for a burst of answers at once, it would hold up
// /health, the database and the threads that wait for their next search.
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { CandlesResponse } from '@echoes/core';

export const CANDLES_PER_CHUNK = 1000;
const SLICE_MS = 3;

let queue = Promise.resolve();
let sliceEnds = 0;

/** Lets callers go on in order, and the event loop run whenever they have held it for a few milliseconds. */
export function yieldIfSliceSpent(): Promise<void> {
  return (queue = queue.then(async () => {
    if (performance.now() < sliceEnds) return;
    await setImmediate();
    sliceEnds = performance.now() + SLICE_MS;
  }));
}

/** The JSON of a long answer, written over several time slices. */
export function streamCandles({ candles, ...rest }: CandlesResponse): Readable {
  async function* parts(): AsyncGenerator<string> {
    for (let start = 0; start < candles.length; start += CANDLES_PER_CHUNK) {
      await yieldIfSliceSpent();
      const items = JSON.stringify(candles.slice(start, start + CANDLES_PER_CHUNK)).slice(1, -1);
      yield `${start === 0 ? '{"candles":[' : ','}${items}`;
    }
    yield `],${JSON.stringify(rest).slice(1)}`;
  }
  return Readable.from(parts(), { objectMode: false });
}
