// The memory through which threads share one search. Its own thread, the leader, sets the threshold and ranks.
// Helpers take parts of the archive and report their candidates. The leader scans any part that is not reported,
// so a helper may come late, leave or crash without changing the result.
import type { IndexRange } from '@echoes/core';
import type { OpenIndex } from '../indexing/types';
import { candidateOf, PARTS, type Batch } from './scanner';

const [NEXT_PART, THRESHOLD, WORKING, RECALLED, FREQUENCY_TAKEN, LOG_END] = [0, 1, 2, 3, 4, 5];
const HEADER_BYTES = 32;
/** After the header come float64 values: the frequency, then a log of batches. */
const [FREQUENCY, LOG] = [0, 1];
const LOG_VALUES = 2 ** 18;
const [HEADING_VALUES, CANDIDATE_VALUES] = [5, 4];
const THRESHOLD_STEPS = 1e9;
/** Only a thread that has crashed keeps another waiting this long. */
const PATIENCE_MS = 1000;

export class SharedScan {
  private readonly state: Int32Array;
  private readonly values: Float64Array;
  private readTo = LOG;

  constructor(readonly memory = new SharedArrayBuffer(HEADER_BYTES + 8 * LOG_VALUES)) {
    this.state = new Int32Array(memory);
    this.values = new Float64Array(memory, HEADER_BYTES);
  }

  /** For the next search, once every thread has left. */
  reset(): void {
    this.values.fill(0, 0, LOG + this.state[LOG_END]);
    this.state.fill(0, 0, HEADER_BYTES / 4);
  }

  /** Helpers leave after the part that they are on. */
  recall(): void {
    Atomics.store(this.state, RECALLED, 1);
    Atomics.compareExchange(this.state, THRESHOLD, 0, THRESHOLD_STEPS);
    Atomics.notify(this.state, THRESHOLD);
  }

  setThreshold(threshold: number): void {
    Atomics.store(this.state, THRESHOLD, Math.floor(threshold * THRESHOLD_STEPS));
    Atomics.notify(this.state, THRESHOLD);
  }

  /** Waits for the first. Undefined once the helpers are recalled. */
  threshold(): number | undefined {
    if (Atomics.wait(this.state, THRESHOLD, 0, PATIENCE_MS) === 'timed-out') return undefined;
    return Atomics.load(this.state, RECALLED)
      ? undefined
      : Atomics.load(this.state, THRESHOLD) / THRESHOLD_STEPS;
  }

  /** Takes up to `most` of the parts before `end` that nobody has taken. */
  takeParts(most: number, end = PARTS): IndexRange | undefined {
    for (let from; (from = Atomics.load(this.state, NEXT_PART)) < end;) {
      const to = Math.min(from + most, end);
      if (Atomics.compareExchange(this.state, NEXT_PART, from, to) === from) return { from, to };
    }
    return undefined;
  }

  /** Only the first thread to call this makes the estimate. */
  offerFrequency(estimate: () => number): void {
    if (Atomics.compareExchange(this.state, FREQUENCY_TAKEN, 0, 1) !== 0) return;
    this.values[FREQUENCY] = estimate();
    Atomics.store(this.state, FREQUENCY_TAKEN, 2);
  }

  frequency(): number | undefined {
    return Atomics.compareExchange(this.state, FREQUENCY_TAKEN, 0, 1) === 2
      ? this.values[FREQUENCY]
      : undefined;
  }

  asHelper(work: () => void): void {
    Atomics.add(this.state, WORKING, 1);
    try {
      if (!Atomics.load(this.state, RECALLED)) work();
    } finally {
      Atomics.sub(this.state, WORKING, 1);
      Atomics.notify(this.state, WORKING);
    }
  }

  /** Recalls the helpers, and waits for their last reports. */
  finish(): void {
    this.recall();
    for (let working; (working = Atomics.load(this.state, WORKING)) > 0;) {
      if (Atomics.wait(this.state, WORKING, working, PATIENCE_MS) === 'timed-out') return;
    }
  }

  /** A batch is a heading and then its candidates. The heading's size is written last. False if the log is full. */
  report({ parts, threshold, candidates, similar }: Batch): boolean {
    const size = HEADING_VALUES + CANDIDATE_VALUES * candidates.length;
    const at = LOG + Atomics.add(this.state, LOG_END, size);
    if (at + size >= LOG_VALUES) return false;
    this.values.set([parts.from, parts.to, threshold, similar], at + 1);
    candidates.forEach(({ series, start, length, score }, i) =>
      this.values.set([series.number, start, length, score], at + HEADING_VALUES + CANDIDATE_VALUES * i),
    );
    Atomics.store(this.state, sizePlace(at), size);
    return true;
  }

  /** The batches that were reported since the last call. */
  collect({ series }: OpenIndex): Batch[] {
    const { values } = this;
    const batches: Batch[] = [];
    for (let size; (size = Atomics.load(this.state, sizePlace(this.readTo))) > 0; this.readTo += size) {
      const at = this.readTo;
      const candidates: Batch['candidates'] = [];
      for (let i = at + HEADING_VALUES; i < at + size; i += CANDIDATE_VALUES) {
        candidates.push(candidateOf(series[values[i]], values[i + 1] | 0, values[i + 2] | 0, values[i + 3]));
      }
      batches.push({
        parts: { from: values[at + 1] | 0, to: values[at + 2] | 0 },
        threshold: values[at + 3],
        similar: values[at + 4],
        candidates,
      });
    }
    return batches;
  }
}

/** A batch's size is an integer in the place of its first value, so that it can be read and written atomically. */
function sizePlace(at: number): number {
  return HEADER_BYTES / 4 + 2 * at;
}
