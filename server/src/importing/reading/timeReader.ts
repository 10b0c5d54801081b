import { DAY_MS } from '@echoes/core';
import {
  dayStart,
  readClock,
  readClockCell,
  readCount,
  readTime,
  type TimeNotation,
  type WrittenTime,
} from './times';

const HYPHEN = '-'.charCodeAt(0);
const ISO_DATE_LENGTH = 10;
const MAX_CACHED = 4096;

/** NaN unless all are digits. */
function digitsAt(text: string, start: number, end: number): number {
  let value = 0;
  for (let at = start; at < end; at++) {
    const digit = text.charCodeAt(at) - 48;
    if (!(digit >= 0 && digit <= 9)) return NaN;
    value = value * 10 + digit;
  }
  return value;
}

/** A file repeats few clocks, and a daily one mostly the same. */
class ClockCache {
  private readonly known = new Map<string, WrittenTime | undefined>();
  private lastText = '';
  private lastClock: WrittenTime | undefined;

  constructor(private readonly read: (text: string) => WrittenTime | undefined) {
    this.lastClock = read('');
  }

  at(clock: string): WrittenTime | undefined {
    if (clock === this.lastText) return this.lastClock;
    this.lastText = clock;
    if (this.known.size > MAX_CACHED) this.known.clear();
    if (!this.known.has(clock)) this.known.set(clock, this.read(clock));
    return (this.lastClock = this.known.get(clock));
  }
}

/** Gives what `readTime` does, with fast paths for ISO 8601 and for whole numbers. */
export class TimeReader {
  private readonly clockAfterDate = new ClockCache((rest) =>
    /^([T ]\d\S{0,29})?$/.test(rest) ? readClock(rest) : undefined,
  );
  private readonly clockCell = new ClockCache(readClockCell);
  private month = NaN;
  private monthStart = NaN;
  private monthEnd = NaN;

  constructor(private readonly notation: TimeNotation) {}

  date(text: string, start: number, end: number): WrittenTime | undefined {
    return this.fastPath(text, start, end) ?? readTime(text.slice(start, end), this.notation);
  }

  /** Adds the cell of a clock column, unless the date brings its own clock. */
  withClock(date: WrittenTime, cell: string): WrittenTime | undefined {
    if (date.wall % DAY_MS !== 0) return date;
    const clock = this.clockCell.at(cell);
    return (
      clock && {
        wall: date.wall + clock.wall,
        offset: Number.isNaN(clock.offset) ? date.offset : clock.offset,
      }
    );
  }

  private fastPath(text: string, start: number, end: number): WrittenTime | undefined {
    const length = end - start;
    if (
      length >= ISO_DATE_LENGTH &&
      text.charCodeAt(start + 4) === HYPHEN &&
      text.charCodeAt(start + 7) === HYPHEN
    ) {
      const day = this.day(
        digitsAt(text, start, start + 4),
        digitsAt(text, start + 5, start + 7),
        digitsAt(text, start + 8, start + 10),
      );
      const clock = this.clockAfterDate.at(text.slice(start + ISO_DATE_LENGTH, end));
      return clock && !Number.isNaN(day) ? { wall: day + clock.wall, offset: clock.offset } : undefined;
    }
    const count = length > 0 && length <= 16 ? digitsAt(text, start, end) : NaN;
    if (!Number.isSafeInteger(count)) return undefined;
    if (this.notation.numbers !== 'compact') return readCount(count, this.notation.numbers);
    if (length !== 8 || count < 19_000_000 || count >= 21_000_000) return undefined;
    const day = this.day(Math.floor(count / 10_000), Math.floor(count / 100) % 100, count % 100);
    return Number.isNaN(day) ? undefined : { wall: day, offset: NaN };
  }

  private day(year: number, month: number, day: number): number {
    if (year * 100 + month !== this.month) {
      this.month = year * 100 + month;
      this.monthStart = dayStart(year, month, 1);
      this.monthEnd = Date.UTC(year, month, 1);
    }
    const time = this.monthStart + (day - 1) * DAY_MS;
    return day >= 1 && time < this.monthEnd ? time : NaN;
  }
}
