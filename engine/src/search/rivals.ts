const SLOTS = 1 << 16;
/** Spreads the lengths of a shape search over the table. */
const LENGTH_STRIDE = 1103;

/**
 * Spans on the very same candle times are rivals: whatever overlaps one overlaps all, so only the best can
 * be a match. This remembers a score that some span is sure to reach. A clash of slots only forgets one.
 */
export class Rivals {
  private readonly keys = new Float64Array(SLOTS);
  private readonly scores = new Float64Array(SLOTS);

  clear(): void {
    this.keys.fill(0);
  }

  scoreToBeat(timesAt: number, length: number): number {
    const slot = slotOf(timesAt, length);
    return this.keys[slot] === keyOf(timesAt, length) ? this.scores[slot] : 0;
  }

  record(timesAt: number, length: number, score: number): void {
    if (score <= this.scoreToBeat(timesAt, length)) return;
    const slot = slotOf(timesAt, length);
    this.keys[slot] = keyOf(timesAt, length);
    this.scores[slot] = score;
  }
}

function slotOf(timesAt: number, length: number): number {
  return (timesAt + length * LENGTH_STRIDE) & (SLOTS - 1);
}

function keyOf(timesAt: number, length: number): number {
  return timesAt * 128 + length;
}
