import { deviation, isFlat, mean, resampleInto } from '@echoes/core';
import { centred, dot, norm, scaled, type Vector } from '../pruning/vectors';
import { closesOf, type Span } from './span';

/** Scores are rounded to this many parts, so that rounding noise never decides an order. */
const SCORE_PARTS = 1e9;

/** Returns the exact score against `pattern`: Pearson's r in two float64 passes, capped and rounded. */
export function scorerFor(pattern: Float64Array): (values: Float64Array) => number {
  const patternOffsets = offsetsOf(pattern, new Float64Array(pattern.length));
  const patternNorm = norm(patternOffsets);
  const offsets = new Float64Array(pattern.length);

  return (values) => {
    if (isFlat(values)) return 0;
    offsetsOf(values, offsets);
    const r = dot(patternOffsets, offsets) / (patternNorm * norm(offsets));
    return Math.round(Math.min(1, r) * SCORE_PARTS) / SCORE_PARTS;
  };
}

/** The same for a span, which is resampled first unless it has the pattern's length. */
export function spanScorerFor(pattern: Float64Array): (span: Span) => number {
  const score = scorerFor(pattern);
  const points = new Float64Array(pattern.length);
  return (span) =>
    score(span.length === points.length ? closesOf(span) : resampleInto(points, closesOf(span)));
}

/** The pattern at unit norm, and centred twice: one pass leaves a mean if the level dwarfs the moves. */
export function unitPattern(values: Float64Array): Vector {
  const pattern = centred(Array.from(offsetsOf(values, new Float64Array(values.length))));
  return scaled(pattern, 1 / norm(pattern));
}

/** Deviation ÷ mean. */
export function sizeOf(closes: Float64Array): number {
  const unit = unitOf(closes);
  const units = closes.map((close) => close / unit);
  return deviation(units) / mean(units);
}

/** Writes the values' offsets from their mean, in their own unit. */
function offsetsOf(values: Float64Array, offsets: Float64Array): Float64Array {
  const unit = unitOf(values);
  let sum = 0;
  for (let i = 0; i < offsets.length; i++) sum += offsets[i] = values[i] / unit;
  const centre = sum / offsets.length;
  for (let i = 0; i < offsets.length; i++) offsets[i] -= centre;
  return offsets;
}

/** A power of two. Dividing by it changes no digit, and keeps the values' squares in float64's range. */
function unitOf(values: Float64Array): number {
  let largest = 0;
  for (let i = 0; i < values.length; i++) if (Math.abs(values[i]) > largest) largest = Math.abs(values[i]);
  if (largest > 1e-30 && largest < 1e30) return 1;
  return 2 ** Math.min(1023, Math.ceil(Math.log2(largest)));
}

/** Out of 100, with no digits beyond the score's own. */
export function toSimilarity(score: number): number {
  return Math.round(score * SCORE_PARTS) / (SCORE_PARTS / 100);
}
