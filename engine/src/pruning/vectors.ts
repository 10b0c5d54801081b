import { mean } from '@echoes/core';

export type Vector = readonly number[];

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

export function norm(vector: ArrayLike<number>): number {
  return Math.sqrt(dot(vector, vector));
}

export function scaled(vector: Vector, factor: number): number[] {
  return vector.map((value) => value * factor);
}

export function centred(vector: Vector): number[] {
  const centre = mean(vector);
  return vector.map((value) => value - centre);
}

/** Covers the rounding of the arc cosine near 1, so that an angle is never understated. */
const ANGLE_MARGIN = 1e-6;

export function angleBetween(a: Vector, b: Vector): number {
  return Math.acos(Math.max(-1, Math.min(1, dot(a, b) / (norm(a) * norm(b))))) + ANGLE_MARGIN;
}

/** The norm that weights may have before rounding, and still fit 16 bits. */
export const WEIGHTS_NORM = 32_000;

/**
 * Whole weights along a centred vector. Rounding the running total keeps their sum exactly 0,
 * so that the level of the prices drops out of a weighted sum.
 */
export function wholeWeights(vector: Vector, weightsNorm: number): number[] {
  const factor = weightsNorm / norm(vector);
  let total = 0;
  return vector.map((value) => {
    const before = Math.round(total);
    total += value * factor;
    return Math.round(total) - before;
  });
}
