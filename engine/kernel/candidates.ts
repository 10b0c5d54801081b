// Turns the sums of a span that passed the correlation test into bounds on its score and size, and lists it at
// CANDIDATES unless they rule it out.
import * as layout from './layout';

/** Covers the rounding of an exact score to nine decimals, and of a rival's to float32. */
const SCORE_MARGIN = 1e-7;
/** Odd, so that the lengths of a shape search never share a slot for the same times. */
const LENGTH_STRIDE = 1103;

let length = 0;
let count: f64 = 0;
let threshold: f64 = 0;
let valueError: f64 = 0;
let weightsNorm: f64 = 0;
let weightsAngle: f64 = 0;
let leastSize: f64 = 0;
let mostSize: f64 = 0;

/** Sizes are deviation ÷ mean. */
export function configureCandidates(
  spanLength: i32,
  values: f64,
  leastScore: f64,
  errorOfValues: f64,
  normOfWeights: f64,
  angleOfWeights: f64,
  minSize: f64,
  maxSize: f64,
): void {
  length = spanLength;
  count = values;
  threshold = leastScore;
  valueError = errorOfValues;
  weightsNorm = normOfWeights;
  weightsAngle = angleOfWeights;
  leastSize = minSize;
  mostSize = maxSize;
}

/** Returns how many candidates it listed. */
export function listCandidates(scratch: usize, row: usize, survivors: i32): i32 {
  let candidates = 0;
  for (let at = scratch; at < scratch + 16 * survivors; at += 16) {
    const sum = <f64>load<i32>(at, layout.SURVIVORS + 4);
    const spread = sqrt(<f64>load<i32>(at, layout.SURVIVORS + 8) * count - sum * sum);
    const cosine =
      spread > 0 ? (<f64>load<i32>(at, layout.SURVIVORS) * sqrt(count)) / (weightsNorm * spread) : 0;
    // The sine of the most that rounding can have turned the span against the pattern.
    const turn = min(1, (valueError * count) / spread + weightsAngle);
    const margin = turn * (sqrt(max(0, 1 - cosine * cosine)) + 2 * turn) + SCORE_MARGIN;
    const start = load<i32>(row, layout.BLOCK_FROM) + load<i32>(at, layout.SURVIVORS + 12);
    const timesAt = load<i32>(row, layout.BLOCK_TIMES_AT) + start;
    const rival = scoreToBeat(scratch, timesAt, length);
    if (cosine + margin < threshold || cosine + margin < rival) continue;

    const level = load<f64>(row, layout.BLOCK_CENTRE) + sum / count;
    const lowestSize = max(0, spread / count - valueError) / (level + valueError);
    const highestSize = (spread / count + valueError) / max(0, level - valueError);
    if (highestSize < leastSize || lowestSize > mostSize) continue;
    const candidate = scratch + layout.CANDIDATE_BYTES * candidates++;
    store<f64>(candidate, min(1, cosine + margin), layout.CANDIDATES);
    store<i32>(candidate, start, layout.CANDIDATES + 8);
    store<f32>(candidate, <f32>(cosine - margin), layout.CANDIDATES + 12);
  }
  return candidates;
}

/**
 * Spans on the very same candle times are rivals: whatever overlaps one overlaps all, so only the best can be
 * a match. This is a score that one of them is sure to reach. A clash of slots only forgets it.
 */
export function scoreToBeat(scratch: usize, timesAt: i32, spanLength: i32): f64 {
  const slot = rivalSlot(scratch, timesAt, spanLength);
  return load<i32>(slot) == timesAt ? load<f32>(slot, 4) : 0;
}

/** Only the caller, which knows every filter, can say that a span is a candidate. */
export function addRival(scratch: usize, timesAt: i32, spanLength: i32, lowestScore: f32): void {
  if (lowestScore <= scoreToBeat(scratch, timesAt, spanLength)) return;
  const slot = rivalSlot(scratch, timesAt, spanLength);
  store<i32>(slot, timesAt);
  store<f32>(slot, lowestScore, 4);
}

export function clearRivals(scratch: usize): void {
  memory.fill(scratch + layout.RIVALS, 0, 8 * layout.RIVAL_SLOTS);
}

function rivalSlot(scratch: usize, timesAt: i32, spanLength: i32): usize {
  return scratch + layout.RIVALS + 8 * ((timesAt + spanLength * LENGTH_STRIDE) & (layout.RIVAL_SLOTS - 1));
}
