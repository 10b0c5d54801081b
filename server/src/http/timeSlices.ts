// Writing candles as JSON is most of the main thread's work. Done for a burst of answers at once, it would hold up
// /health, the database and the threads that wait for their next search.
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import { sliceColumns, toCandles } from '../archive';
import type { CandlePage } from '../market/candles';

export const CANDLES_PER_CHUNK = 500;
export const STALL_MS = 30_000;
const SLICE_MS = 0.5;

let queue = Promise.resolve();
let sliceEnds = 0;

/** Lets callers go on in order, and the event loop run whenever they have held it for a slice of time. */
export function yieldIfSliceSpent(): Promise<void> {
  return (queue = queue.then(async () => {
    if (performance.now() < sliceEnds) return;
    await setImmediate();
    sliceEnds = performance.now() + SLICE_MS;
  }));
}

/** The JSON of a long answer, made only as fast as it is read. It gives up on a reader that has stalled. */
export function streamCandles({ columns, ...rest }: CandlePage): Readable {
  async function* parts(): AsyncGenerator<string> {
    yield '{"candles":[';
    for (let start = 0; start < columns.t.length; start += CANDLES_PER_CHUNK) {
      await yieldIfSliceSpent();
      stall.refresh();
      const candles = toCandles(sliceColumns(columns, start, start + CANDLES_PER_CHUNK));
      yield `${start === 0 ? '' : ','}${JSON.stringify(candles).slice(1, -1)}`;
    }
    yield `],${JSON.stringify(rest).slice(1)}`;
  }
  const json = Readable.from(parts(), { objectMode: false });
  const stall = setTimeout(() => json.destroy(), STALL_MS);
  return json.once('close', () => clearTimeout(stall));
}

/** Sends an answer that is JSON already. */
export function sendJson(reply: FastifyReply, json: string | Uint8Array | Readable): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
