import type { Timeframe } from '@echoes/core';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import { directionOf } from '@/constants/palette';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const MINUS = '−';

const numberFormats: Intl.NumberFormat[] = [];

export function formatDecimal(value: number, decimals = 0): string {
  numberFormats[decimals] ??= new Intl.NumberFormat('en-US', {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return numberFormats[decimals].format(value);
}

/** Enough decimals for four significant digits, and cents below 10,000. */
function priceDecimals(price: number): number {
  if (price >= 10_000) return 0;
  return price > 0 ? Math.min(12, Math.max(2, 3 - Math.floor(Math.log10(price)))) : 2;
}

export function formatPrice(price: number): string {
  return formatDecimal(price, priceDecimals(price));
}

/** "31.4M" */
export function abbreviateVolume(volume: number): string {
  const thousands = Math.min(4, Math.max(0, Math.floor(Math.log10(volume / 0.99995) / 3)));
  return `${formatDecimal(volume / 1000 ** thousands, volume < 1 ? 3 : 1)}${['', 'K', 'M', 'B', 'T'][thousands]}`;
}

function formatMoveSize(movePct: number): string {
  const size = Math.abs(movePct);
  return `${formatDecimal(size, size >= 99.95 ? 0 : 1)}%`;
}

/** "+1.8%" */
export function formatSignedPct(movePct: number): string {
  return { up: '+', down: MINUS, flat: '' }[directionOf(movePct)] + formatMoveSize(movePct);
}

/** "▲ 1.8%" */
export function formatMove(movePct: number): string {
  return { up: '▲\u00a0', down: '▼\u00a0', flat: '' }[directionOf(movePct)] + formatMoveSize(movePct);
}

/** "40 daily candles" */
export function formatCandleCount(count: number, timeframe: Timeframe): string {
  return t(`common.candles.${timeframe}`, { length: count });
}

/** Rounds down, so that only an exact copy reads 100%. */
export function formatSimilarity(similarity: number): string {
  return `${(Math.floor(similarity * 10 + 1e-9) / 10).toFixed(1)}%`;
}

interface DateParts {
  year: number;
  month: string;
  day: number;
  time: string;
}

export function isIntraday(timeframe: Timeframe): boolean {
  'worklet';
  return timeframe === '1h' || timeframe === '4h';
}

/** Read it in UTC. Trading dates never shift with the phone's zone; hourly candles show its local time. */
export function candleClock(t: number, timeframe: Timeframe): Date {
  'worklet';
  return new Date(isIntraday(timeframe) ? t - new Date(t).getTimezoneOffset() * 60_000 : t);
}

export function candleDateParts(t: number, timeframe: Timeframe): DateParts {
  const date = candleClock(t, timeframe);
  return {
    year: date.getUTCFullYear(),
    month: MONTHS[date.getUTCMonth()],
    day: date.getUTCDate(),
    time: date.toISOString().slice(11, 16),
  };
}

/** "7 Dec 2024", or "7 Dec 2024 14:00" */
export function formatCandleDate(t: number, timeframe: Timeframe): string {
  const { year, month, day, time } = candleDateParts(t, timeframe);
  return `${day} ${month} ${year}${isIntraday(timeframe) ? ` ${time}` : ''}`;
}

/** "3 Apr – 30 May 2013", "3 Apr 14:00 – 9 Apr 2013 10:00", or within one day "3 Apr 2013 01:00–20:00" */
export function formatDateRange(startT: number, endT: number, timeframe: Timeframe): string {
  const start = candleDateParts(startT, timeframe);
  const end = candleDateParts(endT, timeframe);
  if (start.day === end.day && start.month === end.month && start.year === end.year)
    return `${formatCandleDate(startT, timeframe)}–${end.time}`;
  const startYear = start.year === end.year ? '' : ` ${start.year}`;
  const startTime = isIntraday(timeframe) ? ` ${start.time}` : '';
  return `${start.day} ${start.month}${startYear}${startTime} – ${formatCandleDate(endT, timeframe)}`;
}

/** Breaks a range of dates after its dash. */
export function onTwoLines(dateRange: string): string {
  return dateRange.replace('– ', '–\n');
}

/** In the phone's zone: "7 Dec 2024". */
export function formatLocalDay(time: string | Date): string {
  return format(time, 'd MMM yyyy');
}

/** "1962–2024" */
export function formatYears(firstT: number, lastT: number): string {
  const [first, last] = [firstT, lastT].map((t) => new Date(t).getUTCFullYear());
  return first === last ? `${first}` : `${first}–${last}`;
}
