import { FINE_WEIGHTS, RESAMPLING, RESAMPLING_STEP_BYTES, SHARE_BITS } from '../../kernel/layout';
import { STORED_ERROR, type Lane } from './lane';
import type { Probe } from './probe';
import { resamplingOf } from './resampling';
import { angleBetween, norm, WEIGHTS_NORM, wholeWeights } from './vectors';

/** Resampling adds a rounded share and a floor, whose even half step no correlation sees. */
const RESAMPLED_ERROR = STORED_ERROR + 0.125 + 0.5;

/** Limits on a span's deviation ÷ mean. */
export interface Sizes {
  min: number;
  max: number;
}

/** Sets the fine test, and the judging of what passes it. */
export function aimFineTest(lane: Lane, probe: Probe, threshold: number, sizes: Sizes): void {
  const { pattern, resampled, length } = probe;
  const count = pattern.length;
  const weights = wholeWeights(pattern, WEIGHTS_NORM);
  const weightsNorm = norm(weights);
  const weightsAngle = angleBetween(weights, pattern);
  const valueError = resampled ? RESAMPLED_ERROR : STORED_ERROR;
  lane.shorts.fill(0, FINE_WEIGHTS / 2, RESAMPLING / 2).set(weights, FINE_WEIGHTS / 2);
  if (resampled) writeResampling(lane, length);
  // An error of norm e moves the product with a unit vector by at most e, and the norm by at most e.
  const slack = weightsNorm * 2 * valueError * Math.sqrt(count);
  const gain = weightsNorm * (threshold - weightsAngle);
  lane.kernel.aimFine(lane.sketches.cellsAt[1], count, resampled, gain, slack);
  lane.kernel.aimJudge(length, count, threshold, valueError, weightsNorm, weightsAngle, sizes.min, sizes.max);
}

function writeResampling({ ints }: Lane, length: number): void {
  const { points } = resamplingOf(length);
  for (const [i, { below, share }] of points.entries()) {
    const step = (RESAMPLING + (i >> 2) * RESAMPLING_STEP_BYTES) / 4;
    const firstBelow = points[i & ~3].below;
    const wholeShare = Math.round(share * 2 ** SHARE_BITS);
    // The four bytes of two neighbouring closes, and their two shares.
    ints[step + (i & 3)] = 0x03020100 + 0x02020202 * (below - firstBelow);
    ints[step + 4 + (i & 3)] = (2 ** SHARE_BITS - wholeShare) | (wholeShare << 16);
    ints[step + 8] = 2 * firstBelow;
  }
}
