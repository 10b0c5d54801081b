import { countBefore, type IndexRange } from '@echoes/core';

const CALENDARS_TRIED = 32;

/**
 * Stores candle times. Most series trade on the same days, so one that is a part of an earlier series'
 * calendar shares it. Windows that begin at the same place here thus have the very same times.
 */
export class Calendars {
  private used = 0;
  /** The most lately matched first. */
  private readonly recent: IndexRange[] = [];

  constructor(private readonly times: Float64Array) {}

  /** Returns where the series' times begin. */
  place(seriesTimes: Float64Array): number {
    for (const [i, calendar] of this.recent.entries()) {
      const at = calendar.from + countBefore(this.times, seriesTimes[0], calendar.from, calendar.to);
      const part = this.times.subarray(at, Math.min(calendar.to, at + seriesTimes.length));
      if (bytesOf(part).equals(bytesOf(seriesTimes))) {
        this.recent.unshift(...this.recent.splice(i, 1));
        return at;
      }
    }
    const from = this.used;
    this.times.set(seriesTimes, from);
    this.used += seriesTimes.length;
    this.recent.splice(CALENDARS_TRIED - 1, 1, { from, to: this.used });
    return from;
  }
}

function bytesOf({ buffer, byteOffset, byteLength }: Float64Array): Buffer {
  return Buffer.from(buffer, byteOffset, byteLength);
}
