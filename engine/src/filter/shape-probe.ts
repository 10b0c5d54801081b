import { blendsOf } from './blends';
import { probeOf, viewOf, type CellView, type Probe } from './probe';
import { leastStretch, ontoCloses, resamplingOf } from './resampling';
import { centred, dot, norm, scaled, type Vector } from './vectors';

export function shapeProbe(pattern: Vector, length: number): Probe {
  return probeOf({ length, pattern, resampled: true }, (width) =>
    width === 1 ? viewOfCloses(pattern, length) : viewOfBlends(pattern, length, width),
  );
}

function viewOfBlends(pattern: Vector, length: number, width: number): CellView {
  const phases = blendsOf(length, width);
  const targets = phases.map(({ blends, stretch }) =>
    scaled(centred(blends.map((blend) => dot(blend, pattern))), 1 / stretch),
  );
  return viewOf(targets, Math.max(...phases.map((phase) => phase.errorPerRoughness)));
}

/**
 * The closes give a score's numerator exactly, and its denominator is at least `leastStretch` times their norm.
 * This still rules out most spans where a scribble's low threshold leaves the blends no cone.
 */
function viewOfCloses(pattern: Vector, length: number): CellView {
  const resampling = resamplingOf(length);
  const axis = ontoCloses(resampling, pattern);
  const cosinePerScore = leastStretch(resampling) / norm(axis);
  return {
    conesAt: (threshold) => [{ axis, angle: Math.acos(Math.min(1, threshold * cosinePerScore)) }],
    errorPerRoughness: 0,
  };
}
