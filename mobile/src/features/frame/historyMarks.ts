import type { OverviewResponse } from '@echoes/core';
import { candleDateParts } from '@/lib/format';

const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600];

function monthOf(t: number): number {
  const date = new Date(t);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** Round years, or months for a short history, that lie at least `minShare` of the series apart. */
export function historyMarks(
  points: OverviewResponse['points'],
  minShare: number,
): { index: number; label: string }[] {
  const last = points[points.length - 1];
  const months = monthOf(last.t) - monthOf(points[0].t) + 1;
  const step = MONTH_STEPS.find((size) => size >= 0.8 * months * minShare) ?? 1200;
  const marks: { index: number; label: string }[] = [];
  for (let i = 1; i < points.length; i++) {
    const [before, after] = [points[i - 1], points[i]];
    const month = Math.floor(monthOf(after.t) / step) * step;
    if (month <= monthOf(before.t)) continue;
    const t = Date.UTC(Math.floor(month / 12), month % 12);
    const index = before.index + ((t - before.t) / (after.t - before.t)) * (after.index - before.index);
    // A gap in the prices can bring two marks together.
    if (index - (marks.at(-1)?.index ?? -Infinity) < 0.7 * minShare * last.index) continue;
    const parts = candleDateParts(t, '1d');
    marks.push({ index, label: month % 12 === 0 ? String(parts.year) : parts.month });
  }
  return marks;
}
