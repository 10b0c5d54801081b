// Writing candles as JSON is most of the main thread's work. Done for a burst of answers at once, it would hold up
// /health, the database and the threads that wait for their next search.
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { CandlesResponse } from '@echoes/core';

export const CANDLES_PER_TURN = 1000;
const TURN_MS = 3;

let queue = Promise.resolve();
let turnEnds = 0;

/** Lets callers go on in order, and the event loop run whenever they have held it for a few milliseconds. */
export function takeTurn(): Promise<void> {
  return (queue = queue.then(async () => {
    if (performance.now() < turnEnds) return;
    await setImmediate();
    turnEnds = performance.now() + TURN_MS;
  }));
}

/** The JSON of a long answer, written over several turns. */
export function streamCandles({ candles, ...rest }: CandlesResponse): Readable {
  async function* parts(): AsyncGenerator<string> {
    for (let start = 0; start < candles.length; start += CANDLES_PER_TURN) {
      await takeTurn();
      const items = JSON.stringify(candles.slice(start, start + CANDLES_PER_TURN)).slice(1, -1);
      yield `${start === 0 ? '{"candles":[' : ','}${items}`;
    }
    yield `],${JSON.stringify(rest).slice(1)}`;
  }
  return Readable.from(parts(), { objectMode: false });
}
