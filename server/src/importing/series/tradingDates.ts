// Gives each daily row the date on which it traded, which is not always the date that it is stamped with.
import { DAY_MS, HOUR_MS, type SymbolKind } from '@echoes/core';
import { floorTo } from '../../archive/timeframes';
import { BadFile } from '../badFile';
import { FRIDAY, SATURDAY, SUNDAY, weekdayOf } from '../reading/calendar';
import type { Rows } from '../reading/collector';
import type { Tally } from '../tally';
import { isFiller } from './fillers';
import { offsetsIn } from './openingTimes';

/** The earliest hour of UTC at which each city's next day begins, and the hour by which markets close. */
const HOURS = { auckland: 11, sydney: 13, tokyo: 15, shanghai: 16, evening: 18 };
const LATE_MS = HOURS.auckland * HOUR_MS;
const INDIAN_MIDNIGHT_MS = 18.5 * HOUR_MS;
/** One weekday counts as absent when it is this many times rarer than another. */
const RARER = 4;

interface Market {
  kind: SymbolKind;
  zone: string | undefined;
  /** The file's longest series, which speaks for one too short to show its week. */
  longest: Rows;
}

const clockOf = (time: number): number => time - floorTo(time, DAY_MS);

/** Midnight UTC of each row's trading date. */
export function tradingDates(rows: Rows, market: Market, tally: Tally): Float64Array {
  const { zone, longest } = market;
  const walls = localWalls(rows, zone);
  const dates = new Float64Array(walls.length);
  let firstLate = -1;
  for (let i = 0; i < dates.length; i++) {
    dates[i] = floorTo(walls[i], DAY_MS);
    if (firstLate < 0 && walls[i] - dates[i] >= LATE_MS) firstLate = i;
  }
  if (firstLate < 0) return dates;

  const clock = clockOf(rows.wall[firstLate]);
  const sharesClock = (): boolean => longest.wall.some((wall) => clockOf(wall) === clock);
  const early = isStampedEarly(rows, market) ?? (sharesClock() ? isStampedEarly(longest, market) : undefined);
  if (early === undefined) {
    throw new BadFile(
      `its days are stamped at ${new Date(clock).toISOString().slice(11, 16)}, which may end that date or begin ` +
        "the next. Give the market's zone with --zone, or --zone UTC to keep the dates as written.",
      rows.line[firstLate],
    );
  }
  if (!early) return dates;
  return dates.map((date, i) => {
    if (walls[i] - date < LATE_MS) return date;
    tally.eveningBefore++;
    return date + DAY_MS;
  });
}

/** A zone moves only times in UTC, which write no local date. */
function localWalls({ wall: walls, offset: offsets }: Rows, zone: string | undefined): Float64Array {
  if (zone === undefined) return walls;
  const offsetAt = offsetsIn(zone);
  return walls.map((wall, i) => (offsets[i] === 0 && wall % DAY_MS !== 0 ? wall + offsetAt(wall) : wall));
}

/** Whether the rows with a late clock belong to the day after, or undefined where both readings make a calendar. */
function isStampedEarly(rows: Rows, { kind, zone }: Market): boolean | undefined {
  const walls = localWalls(rows, zone);
  const traded = [...walls.keys()].filter((i) => rows.close[i] > 0 && !isFiller(rows, i));
  const late = traded.filter((i) => clockOf(walls[i]) >= LATE_MS);
  const mostly = (test: (row: number) => boolean): boolean => late.filter(test).length > late.length / 2;
  // Daylight saving moves a day's start between 00:00 and 23:00. Other stray clocks are moments of download.
  const isHourEarly = (row: number): boolean => clockOf(walls[row]) === DAY_MS - HOUR_MS;
  if (traded.some((i) => clockOf(walls[i]) === 0)) return mostly(isHourEarly);
  if (late.length <= traded.length / 2) return false;

  const [sundays, fridays, saturdays] = [SUNDAY, FRIDAY, SATURDAY].map((weekday) =>
    kind === 'stock' ? late.filter((i) => weekdayOf(walls[i]) === weekday).length : 0,
  );
  if (fridays > RARER * (sundays + saturdays)) return false;
  const fromSunday = sundays > RARER * (fridays + saturdays);
  const inUtc = (row: number): boolean => rows.offset[row] === 0 && zone === undefined;
  const hasNoZone = (row: number): boolean => Number.isNaN(rows.offset[row]);
  // Some markets do trade from Sunday to Thursday, but none closes at these clocks.
  const isNoClose = (i: number): boolean =>
    clockOf(walls[i]) >= HOURS.evening * HOUR_MS ||
    mayBeginDay(walls[i], inUtc(i) ? HOURS.tokyo : HOURS.shanghai);
  if (fromSunday && mostly(isNoClose)) return true;

  // A time in UTC may have lost its mark, as in a spreadsheet. In the afternoon it is more likely a local close.
  const mayBeUtcMidnight = (i: number): boolean =>
    hasNoZone(i) && mayBeginDay(walls[i], fromSunday ? HOURS.auckland : HOURS.evening);
  if (zone !== undefined) {
    const offsetAt = offsetsIn(zone);
    return mostly((i) =>
      walls[i] === rows.wall[i]
        ? mayBeUtcMidnight(i) && clockOf(walls[i] + offsetAt(walls[i])) === 0
        : isHourEarly(i),
    );
  }
  const isOpen = (i: number): boolean =>
    inUtc(i) ? fromSunday || mayBeginDay(walls[i], HOURS.sydney) : mayBeUtcMidnight(i) || isHourEarly(i);
  return mostly(isOpen) ? undefined : false;
}

/** Whether a clock from `firstHour` on, taken as UTC, is midnight in some market. */
function mayBeginDay(wall: number, firstHour: number): boolean {
  const clock = clockOf(wall);
  return clock >= firstHour * HOUR_MS && (clock % HOUR_MS === 0 || clock === INDIAN_MIDNIGHT_MS);
}
