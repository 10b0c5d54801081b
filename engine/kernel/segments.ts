// The segment test, on a piecewise aggregate approximation (PAA) of the closes.
// Segments lie on a fixed grid, so the `width` starts that lead up to a segment (its phases) share
// its position, and one norm. No loop branches on the prices: each pass packs what it keeps into a list.
// Loops test last, or V8 would remake their constant vectors at every turn.
import {
  CLEAR_BITS,
  CONE_BYTES,
  NORMS,
  OUTER_CONES,
  PHASE_CONES,
  POSITIONS,
  STARTS,
  TESTED_POSITIONS,
} from './layout';
import { measureNorms, normAddress } from './norms';

let allSegments: usize = 0;
let width: u32 = 0;
let segments = 0;
let roundingError: f32 = 0;
let errorPerRoughness: f32 = 0;
let outerGain: f32 = 0;
let outerSlack: f32 = 0;
let phaseGain: f32 = 0;
let phaseSlack: f32 = 0;

/** Readies a scratch area. */
export function listClearBits(scratch: usize): void {
  for (let byte = 0; byte < 256; byte++) {
    for (let clear = byte ^ 255, at = scratch + 16 * byte; clear != 0; clear &= clear - 1, at += 2) {
      store<i16>(at, <i16>ctz(clear), CLEAR_BITS);
    }
  }
}

/**
 * With segments that are off by a vector of norm `error`, a cone rules out those whose weighted sum is under
 * gain × √(norm² − error²) − slack × error.
 */
export function configureSegments(
  address: usize,
  segmentWidth: u32,
  segmentCount: i32,
  fixedError: f32,
  roughError: f32,
  gainOfOuter: f32,
  slackOfOuter: f32,
  gainOfPhases: f32,
  slackOfPhases: f32,
): void {
  allSegments = address;
  width = segmentWidth;
  segments = segmentCount;
  roundingError = fixedError;
  errorPerRoughness = roughError;
  // Norms are compared as squares, which are left multiplied by the number of segments.
  outerGain = (gainOfOuter * gainOfOuter) / <f32>segments;
  phaseGain = (gainOfPhases * gainOfPhases) / <f32>segments;
  outerSlack = slackOfOuter;
  phaseSlack = slackOfPhases;
}

/** Lets every start pass. */
export function skipSegments(): void {
  segments = 0;
}

/** Lists at STARTS a block's starts that pass, and returns their number. Some may lie outside `first` to `last`. */
export function filterBySegments(scratch: usize, slot: u32, first: i32, last: i32, roughness: f32): i32 {
  if (segments == 0) {
    let starts = i16x8.add(i16x8.splat(<i16>first), v128.load(scratch, CLEAR_BITS));
    for (let i = 0; i <= last - first; i += 8, starts = i16x8.add(starts, i16x8.splat(8))) {
      v128.store(scratch + 2 * i, starts, STARTS);
    }
    return last - first + 1;
  }
  const means = allSegments + 2 * (slot / width);
  const end = means + 2 * ((last + width - 1) / width);
  const error = roundingError + errorPerRoughness * roughness;
  measureNorms(scratch, means, end, segments, error);
  // Each pass is compiled twice, so that it does half the work where its early cones are all there are.
  const listEnd =
    width > 1
      ? inline.always(passOuterCones(scratch, means, end, error, true))
      : inline.always(passOuterCones(scratch, means, end, error, false));
  addToCounter(scratch + TESTED_POSITIONS, (<i32>(listEnd - scratch)) >> 1);
  if (listEnd == scratch) return 0;
  if (width > 4) return inline.always(passPhaseCones(scratch, means, listEnd, error, true));
  return inline.always(passPhaseCones(scratch, means, listEnd, error, false));
}

/** Takes eight positions at a time: a vector holds a pair of segments for each even one, or for each odd one. */
function passOuterCones(scratch: usize, means: usize, end: usize, error: f32, hasLate: bool): usize {
  const gain = f32x4.splat(outerGain);
  const slack = inline.always(allowance(outerSlack, error));
  const weightsEnd = scratch + 16 * ((segments + 1) >> 1);
  let at = means;
  let norms = scratch;
  let list = scratch;
  do {
    let even = slack;
    let odd = even;
    let lateEven = even;
    let lateOdd = even;
    let pair = at;
    let weights = scratch;
    do {
      const evenPairs = v128.load(pair);
      const oddPairs = v128.load(pair, 2);
      const early = v128.load(weights, OUTER_CONES);
      even = i32x4.add(even, i32x4.dot_i16x8_s(evenPairs, early));
      odd = i32x4.add(odd, i32x4.dot_i16x8_s(oddPairs, early));
      if (hasLate) {
        const late = v128.load(weights, OUTER_CONES + CONE_BYTES);
        lateEven = i32x4.add(lateEven, i32x4.dot_i16x8_s(evenPairs, late));
        lateOdd = i32x4.add(lateOdd, i32x4.dot_i16x8_s(oddPairs, late));
      }
      pair += 4;
      weights += 16;
    } while (weights < weightsEnd);
    if (hasLate) {
      even = i32x4.max_s(even, lateEven);
      odd = i32x4.max_s(odd, lateOdd);
    }
    const evenOut = inline.always(isUnder(even, f32x4.mul(v128.load(norms, NORMS), gain)));
    const oddOut = inline.always(isUnder(odd, f32x4.mul(v128.load(norms, NORMS + 16), gain)));
    const outside = i16x8.bitmask(v128.shuffle<i16>(evenOut, oddOut, 0, 9, 2, 11, 4, 13, 6, 15));
    const position = i16x8.splat(<i16>((at - means) >> 1));
    v128.store(list, i16x8.add(position, v128.load(scratch + 16 * outside, CLEAR_BITS)), POSITIONS);
    list += 16 - 2 * popcnt(outside);
    norms += 32;
    at += 16;
  } while (at <= end);
  return list;
}

/** Takes one position at a time, with a phase in each lane. */
function passPhaseCones(scratch: usize, means: usize, listEnd: usize, error: f32, hasLate: bool): i32 {
  const phases = width;
  const noPhases = 255 & (255 << phases);
  const gain = f32x4.splat(phaseGain);
  const slack = inline.always(allowance(phaseSlack, error));
  const weightsEnd = scratch + 16 * ((segments + 1) >> 1);
  let list = scratch;
  let starts = scratch;
  do {
    const position = <u32>load<u16>(list, POSITIONS);
    let early = slack;
    let late = early;
    let pair = means + 2 * position;
    let weights = scratch;
    do {
      const pairs = v128.load32_splat(pair);
      early = i32x4.add(early, i32x4.dot_i16x8_s(pairs, v128.load(weights, PHASE_CONES)));
      if (hasLate)
        late = i32x4.add(late, i32x4.dot_i16x8_s(pairs, v128.load(weights, PHASE_CONES + CONE_BYTES)));
      pair += 4;
      weights += 16;
    } while (weights < weightsEnd);
    const norm = v128.load32_splat(inline.always(normAddress(scratch, position)));
    const least = f32x4.mul(norm, gain);
    let outside = noPhases | i32x4.bitmask(inline.always(isUnder(early, least)));
    if (hasLate) outside |= i32x4.bitmask(inline.always(isUnder(late, least))) << 4;
    const segmentStart = i16x8.splat(<i16>(position * phases));
    v128.store(starts, i16x8.sub(segmentStart, v128.load(scratch + 16 * outside, CLEAR_BITS)), STARTS);
    starts += 16 - 2 * popcnt(outside);
    list += 2;
  } while (list < listEnd);
  return (<i32>(starts - scratch)) >> 1;
}

/** An error that reaches the cap exceeds every norm, so nothing is ruled out with it. */
function allowance(slack: f32, error: f32): v128 {
  return i32x4.splat(<i32>min<f32>(ceil(slack * error), 1e9));
}

/** Never true of segments that move less than their error, whose least square is negative. */
function isUnder(weighted: v128, leastSquare: v128): v128 {
  const positive = f32x4.convert_i32x4_s(i32x4.max_s(weighted, i32x4.splat(0)));
  return f32x4.lt(f32x4.mul(positive, positive), leastSquare);
}

export function addToCounter(counter: usize, amount: i32): void {
  store<i32>(counter, load<i32>(counter) + amount);
}
