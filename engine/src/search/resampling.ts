import { SHAPE_POINTS, SHAPE_SPANS } from '@echoes/core';
import type { Span } from './span';

/** For each span length, where each point lies: after which close, and how far towards the next. */
const PLACES = new Map<number, { below: Int32Array; share: Float64Array }>(
  SHAPE_SPANS.map((length) => {
    const positions = Float64Array.from(
      { length: SHAPE_POINTS },
      (_, i) => (i * (length - 1)) / (SHAPE_POINTS - 1),
    );
    return [length, { below: Int32Array.from(positions), share: positions.map((position) => position % 1) }];
  }),
);

/** Equals core's `resample` of the span's closes, which is too slow for the thousands that Today scores. */
export function resampleSpan({ series, start, length }: Span, points: Float64Array): Float64Array {
  const { below, share } = PLACES.get(length)!;
  const closes = series.c;
  for (let i = 0; i < SHAPE_POINTS; i++) {
    const at = start + below[i];
    points[i] = share[i] === 0 ? closes[at] : closes[at] + (closes[at + 1] - closes[at]) * share[i];
  }
  return points;
}
