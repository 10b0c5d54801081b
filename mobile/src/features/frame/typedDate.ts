import type { Timeframe } from '@echoes/core';
import { add } from 'date-fns/add';
import { parse } from 'date-fns/parse';
import { isIntraday } from '@/lib/format';

/** No form is all digits with the year last, which reads differently from country to country. */
const FORMS = {
  days: ['yyyy-M-d', 'd MMMM yyyy', 'MMMM d yyyy'],
  months: ['yyyy-M', 'MMMM yyyy'],
  years: ['yyyy'],
};

/** The first and last millisecond of the day, month or year that the text names, as the chart shows dates. */
export function readPeriod(text: string, timeframe: Timeframe): { from: number; to: number } | null {
  if (!/\b\d{4}\b/.test(text)) return null;
  const tidied = text
    .replace(/[\s,]+/g, ' ')
    .replace(/[/.]/g, '-')
    .trim();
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
