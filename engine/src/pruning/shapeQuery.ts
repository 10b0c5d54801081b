// A shape is compared with a span's resampled points, but the kernel holds segments of its closes. So each segment
// is estimated by a weighted mean of the points. The bound holds for any such estimator, good or bad.
import { segmentCount, queryOf, STORED_ERROR, viewOf, type SegmentView, type Query } from './query';
import { midpointFactor, ontoCloses, resamplingOf, type Resampling } from './resampling';
import { centred, dot, norm, scaled, WEIGHTS_NORM, wholeWeights, type Vector } from './vectors';

export function shapeQuery(pattern: Vector, length: number): Query {
  return queryOf({ length, pattern, resampled: true }, (width) =>
    width === 1 ? viewOfCloses(pattern, length) : viewOfEstimators(pattern, length, width),
  );
}

function viewOfEstimators(pattern: Vector, length: number, width: number): SegmentView {
  const phases = estimatorsOf(length, width);
  const targets = phases.map(({ estimators, singularValue }) =>
    scaled(centred(estimators.map((estimator) => dot(estimator, pattern))), 1 / singularValue),
  );
  return viewOf(targets, Math.max(...phases.map((phase) => phase.errorPerRoughness)));
}

/**
 * The closes give a score's numerator exactly, and the norm of their midpoints bounds its denominator closely.
 * This rules out nearly all spans even where a scribble's low threshold leaves the estimators no cone.
 */
function viewOfCloses(pattern: Vector, length: number): SegmentView {
  const resampling = resamplingOf(length);
  const axis = ontoCloses(resampling, pattern);
  // Where closes outnumber points, some moves fall between the points, and only the roughness bounds those.
  const movesWeight = length > pattern.length ? 0.1 : 0;
  const factor = midpointFactor(resampling, movesWeight);
  const scale = WEIGHTS_NORM / Math.max(norm(axis), Math.sqrt(factor));
  const weights = [wholeWeights(axis, scale * norm(axis))];
  // The error counts once in the weighted sum, and at most twice in the norm.
  const slack = 3 * WEIGHTS_NORM;
  return (threshold) => {
    const cone = { weights, gain: scale * threshold * Math.sqrt(factor), slack };
    return {
      phases: cone,
      outer: cone,
      // A midpoint is rounded down, and each running total of the weights is off by up to a half.
      fixedError: (STORED_ERROR + 0.25) * Math.sqrt(length),
      errorPerRoughness: (0.5 * Math.sqrt(length)) / slack,
      smoothingLoss: Math.sqrt(movesWeight / factor),
    };
  };
}

/** Keeps estimators small where the points say little about the closes. */
const RIDGE = 1e-3;

interface PhaseEstimators {
  /** For each segment, its weights on the points. They sum to 1. */
  estimators: Vector[];
  /** The most that the estimators can lengthen a vector. */
  singularValue: number;
  errorPerRoughness: number;
}

/** Estimators depend on the span's length and the segments' width alone, so every shape shares them. */
const estimatorsByGrid = new Map<string, PhaseEstimators[]>();

/** One for each phase. */
function estimatorsOf(length: number, width: number): PhaseEstimators[] {
  const key = `${length}/${width}`;
  const phases =
    estimatorsByGrid.get(key) ??
    Array.from({ length: width }, (_, phase) => estimateSegments(length, width, phase));
  estimatorsByGrid.set(key, phases);
  return phases;
}

function estimateSegments(length: number, width: number, phase: number): PhaseEstimators {
  const segments = segmentCount(length, width);
  const resampling = resamplingOf(length);
  const estimators: Vector[] = [];
  const errors: Vector[] = [];
  for (let from = phase; from < phase + segments * width; from += width) {
    const segment = Array.from({ length }, (_, i) => (i >= from && i < from + width ? 1 / width : 0));
    const estimator = closestEstimator(resampling, segment);
    estimators.push(estimator);
    // What the estimator misses sums to 0, so it weighs the moves between closes by its running total.
    let total = 0;
    errors.push(ontoCloses(resampling, estimator).map((weight, i) => (total += segment[i] - weight)));
  }
  return {
    estimators,
    singularValue: largestSingularValue(estimators),
    errorPerRoughness: largestSingularValue(errors),
  };
}

/** Ridge least squares: R (RᵀR + RIDGE)⁻¹ segment. */
function closestEstimator(resampling: Resampling, segment: Vector): Vector {
  const { points, beside } = resampling;
  const diagonal = resampling.diagonal.map((value) => value + RIDGE);
  const solved = [...segment];
  for (let i = 1; i < segment.length; i++) {
    const factor = beside[i - 1] / diagonal[i - 1];
    diagonal[i] -= factor * beside[i - 1];
    solved[i] -= factor * solved[i - 1];
  }
  for (let i = segment.length - 1; i >= 0; i--) {
    solved[i] = (solved[i] - beside[i] * (solved[i + 1] ?? 0)) / diagonal[i];
  }
  const estimator = points.map(({ below, share }) => solved[below] * (1 - share) + solved[below + 1] * share);
  return scaled(estimator, 1 / estimator.reduce((sum, weight) => sum + weight));
}

/** An upper bound on a matrix's largest singular value, by Gershgorin's circles. */
function largestSingularValue(rows: readonly Vector[]): number {
  const reaches = rows.map((row) => rows.reduce((sum, other) => sum + Math.abs(dot(row, other)), 0));
  return Math.sqrt(Math.max(...reaches));
}
