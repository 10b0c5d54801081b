import type { IndexRange } from '@echoes/core';

export interface RiseCount {
  spans: number;
  risen: number;
}

/** Counts the unbroken spans of one horizon, and those that rose. */
export function countRises(closes: Float64Array, ranges: readonly IndexRange[], horizon: number): RiseCount {
  let spans = 0;
  let risen = 0;
  for (const { from, to } of ranges) {
    spans += Math.max(0, to - from - horizon);
    for (let i = from + horizon; i < to; i++) risen += Number(closes[i] > closes[i - horizon]);
  }
  return { spans, risen };
}
