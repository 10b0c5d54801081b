import {
  BLOCK_CENTRE,
  BLOCK_FROM,
  BLOCK_SERIES,
  FINE_WEIGHTS,
  RESAMPLING,
  RESAMPLING_STEP_BYTES,
  SHARE_BITS,
  SURVIVORS,
} from '../../kernel/layout';
import { STORED_ERROR, type Lane } from './lane';
import type { Probe } from './probe';
import { samplePoints } from './shape-probe';
import { angleBetween, norm, WEIGHTS_NORM, wholeWeights } from './vectors';

/** Resampling adds a rounded share and a floor, whose even half step no correlation sees. */
const RESAMPLED_ERROR = STORED_ERROR + 0.125 + 0.5;

/** Covers the rounding of an exact score to nine decimals. */
export const SCORE_MARGIN = 1e-8;

/** What the kernel's sums say of one span. Sizes are deviation ÷ mean. */
export interface Estimate {
  series: number;
  start: number;
  lowestScore: number;
  highestScore: number;
  lowestSize: number;
  highestSize: number;
}

/** Sets the fine test, and returns a reader of the survivors of a row's scan. */
export function aimFineTest(
  lane: Lane,
  { pattern, resampled, length }: Probe,
  threshold: number,
): (row: number, survivor: number) => Estimate {
  const { ints, memory } = lane;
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

  return (row, survivor) => {
    const at = SURVIVORS / 4 + 4 * survivor;
    const sum = ints[at + 1];
    const deviation = Math.sqrt(ints[at + 2] * count - sum * sum) / count;
    const cosine = deviation > 0 ? ints[at] / (weightsNorm * deviation * Math.sqrt(count)) : 0;
    // The sine of the most that rounding can have turned the span against the pattern.
    const turn = Math.min(1, valueError / deviation + weightsAngle);
    const margin = turn * (Math.sqrt(Math.max(0, 1 - cosine * cosine)) + 2 * turn) + SCORE_MARGIN;
    const level = memory.getFloat64(row + BLOCK_CENTRE, true) + sum / count;
    return {
      series: memory.getInt32(row + BLOCK_SERIES, true),
      start: memory.getInt32(row + BLOCK_FROM, true) + ints[at + 3],
      lowestScore: cosine - margin,
      highestScore: Math.min(1, cosine + margin),
      lowestSize: (deviation - valueError) / (level + valueError),
      highestSize: (deviation + valueError) / Math.max(0, level - valueError),
    };
  };
}

function writeResampling({ ints }: Lane, length: number): void {
  const points = samplePoints(length);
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
