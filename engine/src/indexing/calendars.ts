import { isDeepStrictEqual } from 'node:util';
import { countBefore } from '@echoes/core';

const CALENDARS_TRIED = 32;

/**
 * Stores candle times. Most series trade on the same days, so one that is a part of an earlier series'
 * calendar shares it. Spans that begin at the same place in a calendar thus have the very same times.
 */
export class Calendars {
  /** The most lately matched first. */
  private readonly recent: Float64Array[] = [];

  /** Returns the same times in shared memory. */
  share(times: Float64Array): Float64Array {
    for (const [i, calendar] of this.recent.entries()) {
      const at = countBefore(calendar, times[0]);
      const part = calendar.subarray(at, at + times.length);
      if (isDeepStrictEqual(part, times)) {
        this.recent.unshift(...this.recent.splice(i, 1));
        return part;
      }
    }
    let calendar = times;
    if (!(times.buffer instanceof SharedArrayBuffer)) {
      calendar = new Float64Array(new SharedArrayBuffer(times.byteLength));
      calendar.set(times);
    }
    this.recent.splice(CALENDARS_TRIED - 1, 1, calendar);
    return calendar;
  }
}

/**
 * Makes one set of calendars of those that several threads stored. Returns each series' times in it, and a
 * number for its first candle that only a candle at the same place in the same calendar shares.
 */
export function mergeCalendars(all: readonly Float64Array[]): { t: Float64Array; timesAt: number }[] {
  const calendars = new Calendars();
  const longestFirst = [...new Set(all.map(({ buffer }) => buffer))].sort(
    (a, b) => b.byteLength - a.byteLength,
  );
  const merged = new Map(longestFirst.map((buffer) => [buffer, calendars.share(new Float64Array(buffer))]));
  let bytes = 0;
  const offsets = new Map(
    longestFirst.map((buffer) => [buffer, (bytes += buffer.byteLength) - buffer.byteLength]),
  );
  return all.map(({ buffer, byteOffset, length }) => {
    const t = merged.get(buffer)!.subarray(byteOffset / 8, byteOffset / 8 + length);
    return { t, timesAt: (offsets.get(t.buffer)! + t.byteOffset) / 8 };
  });
}
