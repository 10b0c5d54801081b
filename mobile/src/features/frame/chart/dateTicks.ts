import type { Timeframe } from '@echoes/core';
import { candleClock, candleDateParts } from '@/lib/format';

const WEIGHT = { hour: 1, day: 4, month: 7, year: 10 };

/** How round a moment this candle opens: a new year beats a new quarter, month, week, day and hour. */
function weightOf(before: Date, now: Date): number {
  if (now.getUTCFullYear() !== before.getUTCFullYear())
    return WEIGHT.year + Number(now.getUTCFullYear() % 2 === 0);
  const month = now.getUTCMonth();
  if (month !== before.getUTCMonth()) return WEIGHT.month + Number(month % 3 === 0) + Number(month === 6);
  const [dayBefore, day] = [before.getUTCDate(), now.getUTCDate()];
  const passes = (date: number): boolean => dayBefore < date && day >= date;
  if (day !== dayBefore) return WEIGHT.day + (passes(15) ? 2 : Number(passes(8) || passes(22)));
  const hour = now.getUTCHours();
  return WEIGHT.hour + Number(hour % 6 === 0) + Number(hour === 12);
}

export interface DateTick {
  index: number;
  label: string;
  /** A month or a year. */
  major: boolean;
}

/** The roundest dates among the loaded candles `from`..`to` that lie at least `gap` candles apart. */
export function dateTicks(
  times: Float64Array,
  { from, to, gap }: { from: number; to: number; gap: number },
  timeframe: Timeframe,
): DateTick[] {
  const candidates: { index: number; weight: number }[] = [];
  for (let index = Math.max(1, from); index <= Math.min(to, times.length - 1); index++) {
    if (Number.isNaN(times[index - 1] + times[index])) continue;
    const weight = weightOf(candleClock(times[index - 1], timeframe), candleClock(times[index], timeframe));
    candidates.push({ index, weight });
  }
  const kept: typeof candidates = [];
  for (const candidate of candidates.sort((a, b) => b.weight - a.weight || a.index - b.index))
    if (kept.every(({ index }) => Math.abs(index - candidate.index) >= gap)) kept.push(candidate);
  return kept
    .sort((a, b) => a.index - b.index)
    .map(({ index, weight }) => {
      const { year, month, day, time } = candleDateParts(times[index], timeframe);
      const label =
        weight >= WEIGHT.year ? year : weight >= WEIGHT.month ? month : weight >= WEIGHT.day ? day : time;
      return { index, label: String(label), major: weight >= WEIGHT.month };
    });
}
