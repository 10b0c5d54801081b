// Settles, over the whole file, what one time leaves open: 01/02/2024, 22/01/03, 230103 and 86400000.
import { DAY_MS } from '@echoes/core';
import { floorTo } from '../../archive/timeframes';
import { BadFile, quoted } from '../badFile';
import { DATE_ORDERS, type DateOrder } from '../options';
import { isPlausibleCalendar } from './calendar';
import {
  BARE_NUMBER,
  COMPACT_DATE,
  isPackedDate,
  MAX_EPOCH_SECONDS,
  plainTime,
  readTime,
  SHORT_FIRST,
  type TimeNotation,
} from './times';

/** Walks the file's date cells, until `visit` returns true. */
export type EachDate = (visit: (cell: string, ticker: string, line?: number) => boolean | void) => void;

/** More than the 58 days after 1970-01-01 in which milliseconds are as small as seconds. */
const TIME_SAMPLE = 60;
const CALENDAR_SAMPLE = 40;
/** 2401151030, with or without seconds. */
const PACKED_TIME = /^\d\d(0[1-9]|1[0-2])[0-3]\d[0-2]\d([0-5]\d){1,2}$/;
const YEAR_AND_MONTH = /^(19|20)\d\d(0[1-9]|1[0-2])$/;
/** One mistyped date must not hand the file to an order that happens to fit it. */
const MAX_MISFIT_SHARE = 0.1;
const ORDER_WORDS = { dmy: 'day-first', mdy: 'month-first', ymd: 'year-first' };

export function detectTimeNotation(
  eachDate: EachDate,
  stated: DateOrder | undefined,
  now: number,
): TimeNotation {
  const sample: string[] = [];
  eachDate((cell) => {
    const time = plainTime(cell);
    return /\d/.test(time) && sample.push(time) === TIME_SAMPLE;
  });
  if (!stated && new Set(sample).size > 2 && sample.every((time) => YEAR_AND_MONTH.test(time))) {
    throw new BadFile(
      `${quoted(sample[0])} may be a month, and monthly prices are not read. If it is a day, give --date-order.`,
    );
  }
  const isShort = sample.some((time) => SHORT_FIRST.test(time));
  const candidates = numberReadings(sample).flatMap((numbers): TimeNotation[] =>
    !stated && (isShort || numbers === 'packed')
      ? DATE_ORDERS.map((dateOrder) => ({ numbers, dateOrder }))
      : [{ numbers, dateOrder: stated }],
  );
  return candidates.length === 1 ? candidates[0] : choose(candidates, eachDate, stated, now);
}

/** The ways in which the sample's bare numbers could be times. */
function numberReadings(sample: string[]): TimeNotation['numbers'][] {
  const withClock = sample.filter((time) => isPackedDate(time) && !BARE_NUMBER.test(time));
  if (withClock.length > sample.length / 2 || sample.some((time) => /^0\d{5}/.test(time))) return ['packed'];
  const numbers = sample.filter((time) => BARE_NUMBER.test(time));
  const mostly = (pattern: RegExp): boolean =>
    numbers.filter((time) => pattern.test(time)).length >= 0.9 * numbers.length;
  if (mostly(COMPACT_DATE)) return ['compact'];
  const counts = [...new Set(numbers.map((time) => Math.abs(parseFloat(time))))];
  const largest = Math.max(...counts);
  if (largest < 100_000) return numbers.length < sample.length ? ['serial'] : ['serial', 'packed'];
  // Epoch times of as few digits as a date lie before 1974, when no candle was finer than half an hour.
  const areRound = (step: number): boolean => counts.every((count) => count % step === 0);
  if (mostly(/^\d{5,8}(\.0)?$/) && !areRound(1800)) return ['packed'];
  if (mostly(PACKED_TIME) && counts.length > 1 && !areRound(60)) return ['packed'];
  return [largest < MAX_EPOCH_SECONDS ? 'seconds' : 'milliseconds'];
}

interface DateCells {
  /** For each distinct cell, its date in each notation, or NaN where it does not fit. */
  dates: Map<string, number[]>;
  /** Those of the ticker with the most, in the file's order. */
  longest: string[];
  first?: { cell: string; line?: number };
}

function readDateCells(candidates: TimeNotation[], eachDate: EachDate): DateCells {
  const dates = new Map<string, number[]>();
  const byTicker = new Map<string, Set<string>>();
  let fitting = [...candidates.keys()];
  let first: DateCells['first'];
  eachDate((cell, ticker, line) => {
    const date = cell.replace(/,?\s\d\d?:.*/, '');
    if (!dates.has(date)) {
      const read = candidates.map((notation) => floorTo(readTime(date, notation)?.wall ?? NaN, DAY_MS));
      // A cell that fits no notation is a note, or is refused when its row is read.
      if (read.every(Number.isNaN)) return false;
      dates.set(date, read);
      fitting = fitting.filter((at) => !Number.isNaN(read[at]));
    }
    first ??= { cell, line };
    byTicker.set(ticker, (byTicker.get(ticker) ?? new Set<string>()).add(date));
    return fitting.length <= 1 && dates.size >= CALENDAR_SAMPLE;
  });
  const longest = [...byTicker.values()].reduce((a, b) => (b.size > a.size ? b : a), new Set());
  return { dates, longest: [...longest], first };
}

/** The one notation that makes a plausible calendar or, where none does, the one that fits every date. */
function choose(
  candidates: TimeNotation[],
  eachDate: EachDate,
  stated: DateOrder | undefined,
  now: number,
): TimeNotation {
  const { dates, longest, first: example } = readDateCells(candidates, eachDate);
  const all = [...dates.values()];
  const misfits = candidates.map((_, at) => all.filter((read) => Number.isNaN(read[at])).length);
  const best = (among: number[]): number[] =>
    among.filter((at) => among.every((other) => misfits[at] <= misfits[other]));
  const plausible = [...candidates.keys()].filter((at) => {
    const own = longest.map((cell) => dates.get(cell)?.[at] ?? NaN).filter((date) => !Number.isNaN(date));
    return misfits[at] <= MAX_MISFIT_SHARE * all.length && isPlausibleCalendar([...new Set(own)], now);
  });
  const left = best(plausible.length > 0 ? plausible : [...candidates.keys()]);
  const open = left.map((at) => candidates[at]);
  const agree = all.every((read) => left.every((at) => read[at] === read[left[0]]));
  // Reading on names the row that does not fit.
  if (!example || agree || misfits[left[0]] > 0) return open[0];
  // Five digits are a spreadsheet's day count, unless the calendar or the option says that a zero was lost.
  if (open[0].numbers !== open[1].numbers) return open[stated ? 1 : 0];
  const orders = open.map(({ dateOrder }) => dateOrder as DateOrder);
  throw new BadFile(
    `${quoted(example.cell)} may be ${orders.map((order) => ORDER_WORDS[order]).join(' or ')}` +
      `${plausible.length > 0 ? '' : ', and no order gives past, evenly spaced trading days'}. ` +
      `Say which with ${orders.map((order) => `--date-order ${order}`).join(' or ')}.`,
    example.line,
  );
}
