import { DAY_MS, HOUR_MS, kindOf, type SeriesQuery, type Timeframe } from '@echoes/core';
import { add } from 'date-fns/add';
import { parse } from 'date-fns/parse';
import { isIntraday } from '@/lib/format';

/** No form is all digits with the year last, which reads differently from country to country. */
const FORMS = {
  days: ['yyyy M d', 'yyyy MMMM d', 'd MMMM yyyy', 'MMMM d yyyy'],
  months: ['yyyy M', 'yyyy MMMM', 'MMMM yyyy'],
  years: ['yyyy'],
};

/** Ordinals' endings, weekdays and the like. */
const FILLER = /^(st|nd|rd|th|the|of|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;

/** The first and last millisecond of the day, month or year that the text names, as the chart shows dates. */
export function readPeriod(text: string, timeframe: Timeframe): { from: number; to: number } | null {
  if (!/\d{4}/.test(text)) return null;
  const words = text.toLowerCase().match(/\d+|[^\d\s,./-]+/g) ?? [];
  const tidied = words
    .filter((word) => !FILLER.test(word))
    .join(' ')
    .replace(/\bsept\b/, 'sep');
  const timeOf = (date: Date): number =>
    isIntraday(timeframe) ? date.getTime() : Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  for (const [unit, forms] of Object.entries(FORMS))
    for (const form of forms) {
      const start = parse(tidied, form, new Date(2000, 0, 1));
      if (start.getFullYear() >= 1000)
        return { from: timeOf(start), to: timeOf(add(start, { [unit]: 1 })) - 1 };
    }
  return null;
}

const A_MONDAY = Date.UTC(1970, 0, 5);
const WEEK_MS = 7 * DAY_MS;

/** The last millisecond of the series' candle at `t`, so that a finer timeframe's window ends with that candle. */
export function periodEnd(t: number, { symbolId, timeframe }: SeriesQuery): number {
  // Candles open on whole seconds, so this is an end already.
  if (t % 1000 !== 0) return t;
  if (isIntraday(timeframe)) return t + (timeframe === '4h' ? 4 : 1) * HOUR_MS - 1;
  if (timeframe === '1d') return (Math.floor(t / DAY_MS) + 1) * DAY_MS - 1;
  const monday = A_MONDAY + Math.floor((t - A_MONDAY) / WEEK_MS) * WEEK_MS;
  // A stock's Sunday belongs to the week after.
  return monday + WEEK_MS - (kindOf(symbolId) === 'stock' ? DAY_MS : 0) - 1;
}
