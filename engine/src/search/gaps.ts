import { countBefore, type IndexRange } from '@echoes/core';
import type { Span } from './span';

/** The times that no further match can have. */
interface Taken {
  matches: readonly Span[];
  window?: Span;
}

/**
 * What is left of a series' `starts` without the spans of `length` that lie mostly within a match or touch the
 * window. That is only half of the overlap rule, so some spans in the gaps may still overlap a match.
 */
export function gapsIn(times: Float64Array, starts: IndexRange, length: number, taken: Taken): IndexRange[] {
  const closed: IndexRange[] = [];
  const closeAround = ({ startT, endT }: Span, sharedCandles: number): void => {
    if (endT < times[0]) return;
    const [from, to] = [countBefore(times, startT), countBefore(times, endT + 1)];
    if (to - from >= sharedCandles)
      closed.push({ from: from + sharedCandles - length, to: to - sharedCandles + 1 });
  };
  for (const match of taken.matches) closeAround(match, (length >> 1) + 1);
  if (taken.window) closeAround(taken.window, 1);

  const gaps: IndexRange[] = [];
  let { from } = starts;
  for (const next of [...closed.sort((a, b) => a.from - b.from), { from: starts.to, to: starts.to }]) {
    const to = Math.min(next.from, starts.to);
    if (from < to) gaps.push({ from, to });
    from = Math.max(from, next.to);
  }
  return gaps;
}
