// A shape is compared with a span's resampled points, but the kernel holds cells of its closes. So each cell
// is written as a blend of the points. The bound rests on how good the blends turn out, not on their being best.
import { cellCount } from './probe';
import { ontoCloses, resamplingOf, type Resampling } from './resampling';
import { dot, scaled, type Vector } from './vectors';

/** Keeps blends small where the points say little about the closes. */
const RIDGE = 1e-3;

interface PhaseBlends {
  /** For each cell, its weights on the points. They sum to 1. */
  blends: Vector[];
  /** The most that the blends can lengthen a vector. */
  stretch: number;
  errorPerRoughness: number;
}

/** Blends depend on the span's length and the cells' width alone, so every shape shares them. */
const blendsByGrid = new Map<string, PhaseBlends[]>();

/** One for each phase. */
export function blendsOf(length: number, width: number): PhaseBlends[] {
  const key = `${length}/${width}`;
  const phases =
    blendsByGrid.get(key) ?? Array.from({ length: width }, (_, phase) => blendCells(length, width, phase));
  blendsByGrid.set(key, phases);
  return phases;
}

function blendCells(length: number, width: number, phase: number): PhaseBlends {
  const cells = cellCount(length, width);
  const resampling = resamplingOf(length);
  const blends: Vector[] = [];
  const errors: Vector[] = [];
  for (let from = phase; from < phase + cells * width; from += width) {
    const cell = Array.from({ length }, (_, i) => (i >= from && i < from + width ? 1 / width : 0));
    const blend = closestBlend(resampling, cell);
    blends.push(blend);
    // What the blend misses sums to 0, so it weighs the moves between closes by its running total.
    let total = 0;
    errors.push(ontoCloses(resampling, blend).map((weight, i) => (total += cell[i] - weight)));
  }
  return { blends, stretch: largestStretch(blends), errorPerRoughness: largestStretch(errors) };
}

/** Ridge least squares: R (RᵀR + RIDGE)⁻¹ cell. */
function closestBlend(resampling: Resampling, cell: Vector): Vector {
  const { points, beside } = resampling;
  const diagonal = resampling.diagonal.map((value) => value + RIDGE);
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
