// A shape is compared with a span's resampled points, but the kernel holds cells of its closes. So each cell
// is written as a blend of the points. The bound rests on how good the blends turn out, not on their being best.
import { SHAPE_POINTS } from '@echoes/core';
import { cellCount, probeOf, type Probe } from './probe';
import { centred, dot, scaled, type Vector } from './vectors';

/** Keeps blends small where the points say little about the closes. */
const RIDGE = 1e-3;

/** A resampled point: `share` of the way from close `below` to the next. */
interface SamplePoint {
  below: number;
  share: number;
}

interface PhaseBlends {
  /** For each cell, its weights on the points. They sum to 1. */
  blends: Vector[];
  /** The most that the blends can lengthen a vector. */
  stretch: number;
  errorPerRoughness: number;
}

/** Blends depend on the span's length and the cells' width alone, so every shape shares them. */
const blendsByGrid = new Map<string, PhaseBlends[]>();

export function samplePoints(length: number): SamplePoint[] {
  return Array.from({ length: SHAPE_POINTS }, (_, i) => {
    const position = (i * (length - 1)) / (SHAPE_POINTS - 1);
    const below = Math.min(length - 2, Math.floor(position));
    return { below, share: position - below };
  });
}

export function shapeProbe(pattern: Vector, length: number): Probe {
  return probeOf({ length, pattern, resampled: true }, (width) => {
    const key = `${length}/${width}`;
    const phases =
      blendsByGrid.get(key) ?? Array.from({ length: width }, (_, phase) => blendCells(length, width, phase));
    blendsByGrid.set(key, phases);
    const targets = phases.map(({ blends, stretch }) =>
      scaled(centred(blends.map((blend) => dot(blend, pattern))), 1 / stretch),
    );
    return { targets, errorPerRoughness: Math.max(...phases.map((phase) => phase.errorPerRoughness)) };
  });
}

function blendCells(length: number, width: number, phase: number): PhaseBlends {
  const cells = cellCount(length, width);
  const points = samplePoints(length);
  const blends: Vector[] = [];
  const errors: Vector[] = [];
  for (let from = phase; from < phase + cells * width; from += width) {
    const cell = Array.from({ length }, (_, i) => (i >= from && i < from + width ? 1 / width : 0));
    const blend = closestBlend(points, cell);
    blends.push(blend);
    // What the blend misses sums to 0, so it weighs the moves between closes by its running total.
    const missed = [...cell];
    for (const [i, { below, share }] of points.entries()) {
      missed[below] -= blend[i] * (1 - share);
      missed[below + 1] -= blend[i] * share;
    }
    let total = 0;
    errors.push(missed.map((weight) => (total += weight)));
  }
  return { blends, stretch: largestStretch(blends), errorPerRoughness: largestStretch(errors) };
}

/** Ridge least squares: R (RᵀR + RIDGE)⁻¹ cell, where R resamples and RᵀR is tridiagonal. */
function closestBlend(points: readonly SamplePoint[], cell: Vector): Vector {
  const diagonal = cell.map(() => RIDGE);
  const beside = cell.map(() => 0);
  for (const { below, share } of points) {
    diagonal[below] += (1 - share) ** 2;
    diagonal[below + 1] += share ** 2;
    beside[below] += share * (1 - share);
  }
  const solved = [...cell];
  for (let i = 1; i < cell.length; i++) {
    const factor = beside[i - 1] / diagonal[i - 1];
    diagonal[i] -= factor * beside[i - 1];
    solved[i] -= factor * solved[i - 1];
  }
  for (let i = cell.length - 1; i >= 0; i--) {
    solved[i] = (solved[i] - beside[i] * (solved[i + 1] ?? 0)) / diagonal[i];
  }
  const blend = points.map(({ below, share }) => solved[below] * (1 - share) + solved[below + 1] * share);
  return scaled(blend, 1 / blend.reduce((sum, weight) => sum + weight));
}

/** An upper bound on a matrix's largest singular value, by Gershgorin's circles. */
function largestStretch(rows: readonly Vector[]): number {
  const reaches = rows.map((row) => rows.reduce((sum, other) => sum + Math.abs(dot(row, other)), 0));
  return Math.sqrt(Math.max(...reaches));
}
