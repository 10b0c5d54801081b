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

/**
 * The largest c for which |Rx|² + `movesWeight` × |Dx|² ≥ c × |Sx|² whatever x is, where Dx are the moves between
 * closes and Sx their midpoints. The difference is a tridiagonal form, positive just when its pivots all are.
 */
export function midpointFactor({ diagonal, beside }: Resampling, movesWeight: number): number {
  const holds = (factor: number): boolean => {
    let pivot = Infinity;
    return diagonal.every((value, i) => {
      const neighbours = i === 0 || i === diagonal.length - 1 ? 1 : 2;
      const before = (beside[i - 1] ?? 0) - movesWeight - factor / 4;
      pivot = value + neighbours * (movesWeight - factor / 4) - before ** 2 / pivot;
      return pivot > 0;
    });
  };
  let factor = 0;
  for (let step = 2; step > 1e-3; step /= 2) if (holds(factor + step)) factor += step;
  return factor * (1 - 1e-3);
}
