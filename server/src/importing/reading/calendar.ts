// Where a file's dates can be read in several ways, the right one is the one that makes a market's calendar.
import { DAY_MS } from '@echoes/core';
import { spacingOf } from '../series/spacing';

export const [SUNDAY, FRIDAY, SATURDAY] = [0, 5, 6];
/** No place on Earth has reached a date or clock this far ahead of UTC. */
export const MAX_LEAD_MS = DAY_MS;

/** Halts and stray rows. A wrong order turns one step in 12 or in 21 into a leap. */
const MAX_ODD_SHARE = 0.02;
const LONGEST_HOLIDAY_DAYS = 14;

export function weekdayOf(time: number): number {
  return (((Math.floor(time / DAY_MS) + 4) % 7) + 7) % 7;
}

/** Whether one instrument's distinct dates, as the file orders them, are past, in order, evenly spaced and on trading days. */
export function isPlausibleCalendar(dates: number[], now: number): boolean {
  if (dates.some((date) => date > now + MAX_LEAD_MS)) return false;
  if (dates.length < 3) return true;
  const direction = Math.sign(dates[dates.length - 1] - dates[0]);
  const gaps = dates.slice(1).map((date, i) => (direction * (date - dates[i])) / DAY_MS);
  const step = spacingOf(Float64Array.from(dates)) / DAY_MS;
  const odd = gaps.filter((gap) => gap <= 0 || gap > step + LONGEST_HOLIDAY_DAYS);
  if (odd.length > MAX_ODD_SHARE * gaps.length) return false;
  // No wrong order stays even for longer than a month has days, and long histories have seen other trading weeks.
  if (dates.length > 31) return true;

  const weekdays = new Set(dates.map(weekdayOf));
  if (!weekdays.has(SATURDAY) && !weekdays.has(SUNDAY)) return true;
  if (step > LONGEST_HOLIDAY_DAYS) return dates.every(isAtTurnOfMonth);
  // Coins trade every day, and some markets on Sundays.
  return !weekdays.has(SATURDAY) || gaps.every((gap) => gap === step);
}

/** Monthly and yearly prices are stamped there, whatever the weekday. */
function isAtTurnOfMonth(date: number): boolean {
  return [date, date + DAY_MS].some((time) => new Date(time).getUTCDate() === 1);
}
