// Reads one time as a file writes it. What a single cell cannot show comes settled in the notation.
import { HOUR_MS, MINUTE_MS } from '@echoes/core';
import { DATE_ORDERS, type DateOrder } from '../options';

export interface TimeNotation {
  /** Undefined where nothing shows it; a date that depends on it is then unreadable. */
  dateOrder: DateOrder | undefined;
  /** How to take a bare number: as 20240131, as 240131 in the date order, a spreadsheet's day count, or time since 1970. */
  numbers: 'compact' | 'packed' | 'serial' | 'seconds' | 'milliseconds';
}

export interface WrittenTime {
  /** The date and clock as written, counted as if they were UTC. */
  wall: number;
  /** Milliseconds ahead of UTC; NaN where none is stated. */
  offset: number;
}

const MAX_LENGTH = 80;
const YEARS = { first: 1700, last: 2200 };
const SERIAL_OF_1970 = 25_569;
/** Seconds since 1970 stay below this until 2128, and each finer unit is a thousand times more. */
export const MAX_EPOCH_SECONDS = 5e9;

export const BARE_NUMBER = /^-?\d+([.,]\d+)?$/;
export const COMPACT_DATE =
  /^((?:19|20)\d\d)(0[1-9]|1[0-2])([0-3]\d)(?:[T ]?(\d\d)(\d\d)(\d\d)?Z?)?(?:\.0)?$/;
/** 230103 or 03012023, in any order, perhaps with a clock. A spreadsheet drops the leading zero. */
const PACKED_DATE = /^(?:(\d{5,8})(?:\.0$)?(?![\d.,])|(\d{6})(?=\d{4}$|\d{6}$))/;
const YEAR_FIRST = /^(\d{4})[-/.年년] ?(\d\d?)[-/.月월] ?(\d\d?)[.日일]?(?!\d)/;
export const SHORT_FIRST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?![\d:])/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /i;
const NAMED_MONTHS = [
  /^(?<month>\p{L}+)\.?[ -](?<day>\d\d?)(?:st|nd|rd|th)?,?[ -]'?(?<year>\d{4}|\d\d)(?![\d:])/u,
  /^(?<day>\d\d?)(?:st|nd|rd|th|\.)?[ /-]?(?<month>\p{L}+)[.,]*[ /-]?(?<year>\d{4}|\d\d)(?![\d:])/u,
  /^(?<year>\d{4})[ /-](?<month>\p{L}+)[ /-](?<day>\d\d?)/u,
];
const CLOCK = /^(\d\d?)(?::(\d\d)(?::(\d\d)(?:[.,](\d+))?)?)?(?:[ -]?([ap])\.?m\.?)?/i;
const ZONE = /^(?:(Z|UTC|GMT)|(?:UTC|GMT)?([+-])(\d\d?):?(\d\d)?)(?: UTC| \([\w ]+\))?$/i;
const ZONE_HOURS = new Map([
  ['EST', -5],
  ['EDT', -4],
  ['CET', 1],
  ['CEST', 2],
]);

let monthNumbers: Map<string, number> | undefined;

function monthNamed(name: string): number {
  monthNumbers ??= new Map(
    ['en-US', 'en-GB', 'es', 'de', 'fr', 'it', 'pt', 'nl', 'pl', 'ru'].flatMap((locale) =>
      (['short', 'long'] as const).flatMap((month) => {
        const names = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
        return Array.from({ length: 12 }, (_, i) => {
          return [names.format(Date.UTC(2000, i)).toLowerCase().replace('.', ''), i + 1] as const;
        });
      }),
    ),
  );
  return monthNumbers.get(name.toLowerCase()) ?? NaN;
}

/** NaN for a day that the calendar lacks. */
export function dayStart(year: number, month: number, day: number): number {
  if (!(year >= YEARS.first && year <= YEARS.last && month >= 1 && month <= 12 && day >= 1)) return NaN;
  const time = Date.UTC(year, month - 1, day);
  return day > 28 && time >= Date.UTC(year, month, 1) ? NaN : time;
}

/** Prices lie in the past, so a two-digit year is the latest one that has begun. */
function fullYear(text: string): number {
  if (text.length > 2) return Number(text);
  return 2000 + Number(text) > new Date().getUTCFullYear() ? 1900 + Number(text) : 2000 + Number(text);
}

function readDate(text: string, order: DateOrder | undefined): { day: number; length: number } | undefined {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    const [{ length }, year, month, day] = yearFirst;
    return { day: dayStart(+year, +month, +day), length };
  }
  const short = SHORT_FIRST.exec(text);
  if (short) {
    if (!order && +short[1] !== +short[2]) return undefined;
    const [year, month, day] = ['y', 'm', 'd'].map((part) => short[1 + (order ?? 'dmy').indexOf(part)]);
    return { day: dayStart(fullYear(year), +month, +day), length: short[0].length };
  }
  for (const pattern of NAMED_MONTHS) {
    const named = pattern.exec(text);
    if (!named?.groups) continue;
    const { year, month, day } = named.groups;
    return { day: dayStart(fullYear(year), monthNamed(month), +day), length: named[0].length };
  }
  return undefined;
}

function readOffset(text: string): number | undefined {
  if (text === '') return NaN;
  const zone = ZONE.exec(text);
  if (!zone) return ZONE_HOURS.has(text) ? (ZONE_HOURS.get(text) as number) * HOUR_MS : undefined;
  const [, utc, sign, hours, minutes = '0'] = zone;
  if (utc) return 0;
  if (+hours > 14 || +minutes > 59) return undefined;
  return (sign === '-' ? -1 : 1) * (+hours * HOUR_MS + +minutes * MINUTE_MS) + 0;
}

/** What follows a date: a clock and a zone, both optional. */
export function readClock(rest: string): WrittenTime | undefined {
  const text = rest.replace(/^(T|,? (at |- )?|_)/i, '');
  const clock = CLOCK.exec(text);
  const offset = readOffset(text.slice(clock?.[0].length).trim());
  if (offset === undefined) return undefined;
  if (!clock) return { wall: 0, offset };
  const [, hourText, minutes = '0', seconds = '0', fraction = '0', half] = clock;
  if (+hourText > (half ? 12 : 23) || +minutes > 59 || +seconds > 59) return undefined;
  const hours = half ? (+hourText % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : +hourText;
  const milliseconds = +fraction.padEnd(3, '0').slice(0, 3);
  return { wall: hours * HOUR_MS + +minutes * MINUTE_MS + +seconds * 1000 + milliseconds, offset };
}

export function readCount(count: number, numbers: TimeNotation['numbers']): WrittenTime | undefined {
  if (numbers === 'compact' || numbers === 'packed' || (numbers === 'serial' && count < 10_000))
    return undefined;
  let wall = count;
  // A spreadsheet's fraction of a day is seldom exact to the second.
  if (numbers === 'serial') wall = Math.round((count - SERIAL_OF_1970) * 1440) * MINUTE_MS;
  else if (numbers === 'seconds' && Math.abs(count) < MAX_EPOCH_SECONDS) wall *= 1000;
  else while (Math.abs(wall) >= 1000 * MAX_EPOCH_SECONDS) wall /= 1000;
  if (Math.abs(wall) >= 1000 * MAX_EPOCH_SECONDS) return undefined;
  return { wall: Math.round(wall), offset: numbers === 'serial' ? NaN : 0 };
}

/** Less a weekday and what spreadsheets add, such as the thousands marks of 1,381,017,600. */
export function plainTime(cell: string): string {
  return cell
    .trim()
    .replace(/^=?["']|"$/g, '')
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY, '')
    .replace(/^\d{1,3}([,. ]\d{3}){2,}$/, (number) => number.replace(/\D/g, ''));
}

export function isPackedDate(text: string): boolean {
  return PACKED_DATE.test(text) && !COMPACT_DATE.test(text.slice(0, 8));
}

/** Turns 230103 1030 into 23-01-03 10:30. */
function withDateMarks(text: string): string {
  const packed = PACKED_DATE.exec(text);
  if (!packed) return text;
  const digits = packed[1] ?? packed[2];
  const date = digits.padStart(digits.length > 6 ? 8 : 6, '0').replace(/^(\d\d)(\d\d)/, '$1-$2-');
  const rest = text.slice(packed[0].length);
  return date + rest.replace(/^[T ]?(\d{4}|\d{6})$/, (_, clock: string) => ` ${withColons(clock)}`);
}

function withColons(clock: string): string {
  return clock.replace(/\d\d(?=\d)/g, '$&:');
}

export function readTime(cell: string, { dateOrder, numbers }: TimeNotation): WrittenTime | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  let text = plainTime(cell);
  if (numbers !== 'compact' && numbers !== 'packed' && BARE_NUMBER.test(text))
    return readCount(Number(text.replace(',', '.')), numbers);
  const compact =
    numbers === 'packed' ? null : (COMPACT_DATE.exec(text) ?? COMPACT_DATE.exec(text.slice(0, 8)));
  if (compact) {
    const [{ length }, year, month, day, hours, minutes, seconds = '00'] = compact;
    const clock = hours ? ` ${hours}:${minutes}:${seconds}${text.endsWith('Z') ? 'Z' : ''}` : '';
    if (/^\d/.test(text.slice(length))) return undefined;
    text = `${year}-${month}-${day}${clock}${text.slice(length)}`;
  } else if (numbers === 'packed') text = withDateMarks(text);
  const date = readDate(text, dateOrder);
  if (!date || Number.isNaN(date.day)) return undefined;
  const clock = readClock(text.slice(date.length));
  return clock && { wall: date.day + clock.wall, offset: clock.offset };
}

/** A column of clocks beside the dates: 09:30, or 93000 for a file that drops the colons. */
export function readClockCell(cell: string): WrittenTime | undefined {
  const text = plainTime(cell).replace(/^(\d+)\.0$/, '$1');
  if (!/^\d{1,6}$/.test(text)) return text.length > MAX_LENGTH ? undefined : readClock(text);
  // 9 may be an hour, or the minutes of 0009.
  if (text.length < 3 && Number(text) > 0) return undefined;
  return readClock(withColons(text.padStart(text.length > 4 ? 6 : 4, '0')));
}

export function looksLikeClock(cell: string): boolean {
  return cell !== '' && readClockCell(cell) !== undefined;
}

export function looksLikeTime(cell: string): boolean {
  if (cell.length > MAX_LENGTH) return false;
  const text = plainTime(cell);
  if (/^(\d{5}|-?\d{8,19})([.,]\d+)?$/.test(text)) return true;
  const numbers = isPackedDate(text) ? 'packed' : 'compact';
  return DATE_ORDERS.some((dateOrder) => readTime(text, { dateOrder, numbers }));
}
