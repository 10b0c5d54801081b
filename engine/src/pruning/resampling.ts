import { SHAPE_POINTS } from '@echoes/core';
import type { Vector } from './vectors';

/** The matrix R that takes a span's closes to a shape's points. */
export interface Resampling {
  /** Each lies `share` of the way from close `below` to the next. */
  points: { below: number; share: number }[];
  /** RᵀR is tridiagonal. `beside[i]` joins closes i and i + 1. */
  diagonal: Vector;
  beside: Vector;
}

export function resamplingOf(length: number): Resampling {
  const points: Resampling['points'] = [];
  const [diagonal, beside] = [Array<number>(length).fill(0), Array<number>(length).fill(0)];
  for (let i = 0; i < SHAPE_POINTS; i++) {
    const position = (i * (length - 1)) / (SHAPE_POINTS - 1);
    const below = Math.min(length - 2, Math.floor(position));
    const share = position - below;
    points.push({ below, share });
    diagonal[below] += (1 - share) ** 2;
    diagonal[below + 1] += share ** 2;
    beside[below] += share * (1 - share);
  }
  return { points, diagonal, beside };
}

/** Rᵀ: the weights on the closes that give the same sum as `weights` on the points. */
export function ontoCloses({ points, diagonal }: Resampling, weights: Vector): number[] {
  const closes = diagonal.map(() => 0);
  for (const [i, { below, share }] of points.entries()) {
    closes[below] += weights[i] * (1 - share);
    closes[below + 1] += weights[i] * share;
  }
  return closes;
}

/** A lower bound on R's smallest singular value, by Gershgorin's circles. 0 where closes outnumber points. */
export function smallestSingularValue({ diagonal, beside }: Resampling): number {
  const reaches = diagonal.map((value, i) => value - beside[i] - (beside[i - 1] ?? 0));
  return Math.sqrt(Math.max(0, Math.min(...reaches)));
}
