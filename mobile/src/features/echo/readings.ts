// What the statistics say, apart from how they are shown.
import { percentChange, quartiles, type Match, type OutcomeStats } from '@echoes/core';

/** Down is the rest of the rounded up, so that the two always make 100. */
export function sharesOf({ upPct }: OutcomeStats): { up: number; down: number } {
  const up = Math.round(upPct);
  return { up, down: 100 - up };
}

/** The most common value and how often it occurs. The value is null when several tie. */
export function mostCommon<Value>(values: readonly Value[]): { value: Value | null; count: number } {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  const [[value, count], runnerUp] = [...counts].sort((a, b) => b[1] - a[1]);
  return { value: runnerUp?.[1] === count ? null : value, count };
}

export function windowMove({ path, length }: Pick<Match, 'path' | 'length'>): number {
  return percentChange(path[0], path[length - 1]);
}

export function medianWindowMove(matches: readonly Match[]): number {
  return quartiles(matches.map(windowMove)).median;
}
