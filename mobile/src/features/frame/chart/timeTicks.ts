import type { Timeframe } from '@echoes/core';
import { candleClock, candleDateParts } from '@/lib/format';
import type { LabelText } from './LiveLabel';

const WEIGHT = { hour: 1, day: 4, month: 7, year: 10 };
const UNIT_WEIGHTS = [WEIGHT.year, WEIGHT.month, WEIGHT.day];

/** How round a moment this candle opens: a new year beats a new quarter, month, week, day and hour. */
function weightOf(before: Date, now: Date): number {
  'worklet';
  const year = now.getUTCFullYear();
  if (year !== before.getUTCFullYear()) return WEIGHT.year + Number(year % 2 === 0);
  const month = now.getUTCMonth();
  if (month !== before.getUTCMonth()) return WEIGHT.month + Number(month % 3 === 0) + Number(month === 6);
  const dayBefore = before.getUTCDate();
  const day = now.getUTCDate();
  const passes = (date: number): boolean => dayBefore < date && day >= date;
  if (day !== dayBefore) return WEIGHT.day + (passes(15) ? 2 : Number(passes(8) || passes(22)));
  const hour = now.getUTCHours();
  return WEIGHT.hour + Number(hour % 6 === 0) + Number(hour === 12);
}

interface TimeTick {
  index: number;
  t: number;
  weight: number;
}

/** The roundest dates among the loaded candles `from`..`to` that lie at least `gap` candles apart. */
export function timeTicks(
  times: Float64Array,
  from: number,
  to: number,
  gap: number,
  timeframe: Timeframe,
): TimeTick[] {
  'worklet';
  const candidates: TimeTick[] = [];
  let before: Date | null = null;
  for (let index = Math.max(0, from - 1); index <= Math.min(to, times.length - 1); index++) {
    const t = times[index];
    const now = Number.isNaN(t) ? null : candleClock(t, timeframe);
    if (before && now) candidates.push({ index, t, weight: weightOf(before, now) });
    before = now;
  }
  const kept: TimeTick[] = [];
  let leastWeight = WEIGHT.hour;
  for (const candidate of candidates.sort((a, b) => b.weight - a.weight || a.index - b.index)) {
    // An hour says nothing unless every day has its label, nor a day without its month, nor a month without its year.
    if (candidate.weight < leastWeight) break;
    if (kept.every(({ index }) => Math.abs(index - candidate.index) >= gap)) kept.push(candidate);
    else leastWeight = UNIT_WEIGHTS.find((weight) => weight <= candidate.weight) ?? leastWeight;
  }
  return kept.sort((a, b) => a.index - b.index);
}

export function timeTickText(t: number, weight: number, timeframe: Timeframe): LabelText {
  const { year, month, day, time } = candleDateParts(t, timeframe);
  if (weight >= WEIGHT.month) return { text: weight >= WEIGHT.year ? String(year) : month, tone: 'mainText' };
  return { text: weight >= WEIGHT.day ? String(day) : time, tone: 'mutedText' };
}
