import type { Timeframe } from '@echoes/core';

/** ISO 8601 in UTC: the date alone for days and weeks. */
export function timeText(time: number, timeframe: Timeframe): string {
  const text = new Date(time).toISOString();
  return timeframe === '1d' || timeframe === '1w' ? text.slice(0, 10) : text.replace('.000', '');
}
