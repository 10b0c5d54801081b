// The segment test, on a piecewise aggregate approximation (PAA) of the closes. Segments lie on a fixed grid, so
// the `width` starts that lead up to a segment (its phases) share its position, and one norm.
// No loop branches on the prices: each pass packs what it keeps into a list. Loops test last, or V8 would
// remake their constant vectors at every turn.
import { closesOf } from './correlation';
import * as layout from './layout';
import { normScale, normsOf } from './norms';
import { addProducts, append, prefetch, prefetchRange } from './vectors';

/** The outer pass prefetches four cache lines of closes a turn, which wider segments outrun. */
const WIDEST_PREFETCHED_IN_PASSING: u32 = 4;

let allSegments: usize = 0;
let width: u32 = 0;
let segments = 0;
let roundingError: f32 = 0;
let errorPerRoughness: f32 = 0;
let outerGain = 0;
let outerSlack: f32 = 0;
let phaseGain = 0;
let phaseSlack: f32 = 0;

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
  outerGain = <i32>(gainOfOuter / normScale(segments));
  phaseGain = <i32>(gainOfPhases / normScale(segments));
  outerSlack = slackOfOuter;
  phaseSlack = slackOfPhases;
}

/** Lets every start pass. */
export function skipSegments(): void {
  segments = 0;
}

/** Lists at STARTS those of a block's starts `first` to `last` that pass, and returns their number. */
export function filterBySegments(scratch: usize, row: usize, first: i32, last: i32): i32 {
  addToCounter(scratch + layout.SCANNED_STARTS, last + 1 - first);
  if (segments == 0) {
    for (let i = 0; i <= last - first; i++) store<i16>(scratch + 2 * i, <i16>(first + i), layout.STARTS);
    return last + 1 - first;
  }
  const means = allSegments + 2 * (load<u32>(row, layout.BLOCK_SLOT) / width);
  const lastPosition: usize = (last + width - 1) / width;
  const error = errorOf(row);
  const norms = normsOf(scratch, row, means, width, segments, error);
  if (width > WIDEST_PREFETCHED_IN_PASSING) {
    prefetchRange(scratch, means, 2 * (lastPosition + segments));
    prefetchRange(scratch, norms, 2 * lastPosition);
    prefetchRange(scratch, closesOf(row), 2 * (last + layout.LONGEST_WINDOW));
  }
  const allowed = allowance(outerSlack, error);
  const listEnd = passOuterCone(scratch, row, means, norms, lastPosition, allowed, outerGain, true);
  const positions = (<i32>(listEnd - scratch - layout.POSITIONS)) >> 1;
  if (positions == 0) return 0;
  addToCounter(scratch + layout.TESTED_POSITIONS, positions);
  // Pads the list with a position whose starts all lie past the last.
  v128.store(listEnd, i16x8.splat(<i16>(lastPosition + 1)));
  const slack = allowance(phaseSlack, error);
  let starts = scratch + layout.STARTS;
  for (let phase: u32 = 0; phase < width; phase += 4) {
    starts = passPhaseCones(scratch, means, norms, listEnd, starts, phase, slack, first, last);
  }
  return (<i32>(starts - scratch - layout.STARTS)) >> 1;
}

/** The same for one phase, whose cone takes the outer cone's place. The phase differs from block to block. */
export function filterOnePhase(scratch: usize, row: usize, first: i32, last: i32, sample: u32): i32 {
  // Any bits will do that depend on the block's prices alone.
  const hash = load<u32>(row, layout.BLOCK_ROUGHNESS);
  const phase = <i32>((hash + sample) % width);
  const firstPosition = (first + phase + <i32>width - 1) / <i32>width;
  const lastPosition = (last + phase) / <i32>width;
  addToCounter(scratch + layout.SCANNED_STARTS, lastPosition + 1 - firstPosition);
  let pairBefore: u32 = 0;
  for (let at = scratch; at <= scratch + 16 * segments; at += 32) {
    const pair = load<u32>(at + 4 * phase, layout.PHASE_CONES);
    v128.store(at, i32x4.splat(pair), layout.OUTER_CONE);
    v128.store(at, i32x4.splat((pair << 16) | (pairBefore >> 16)), layout.OUTER_CONE + 16);
    pairBefore = pair;
  }
  const means = allSegments + 2 * (load<u32>(row, layout.BLOCK_SLOT) / width);
  const error = errorOf(row);
  const norms = normsOf(scratch, row, means, width, segments, error);
  prefetchRange(scratch, means, 2 * (lastPosition + segments));
  prefetchRange(scratch, norms, 2 * lastPosition);
  const allowed = allowance(phaseSlack, error);
  const listEnd = passOuterCone(scratch, row, means, norms, lastPosition, allowed, phaseGain, false);
  let starts = 0;
  for (let list = scratch + layout.POSITIONS; list < listEnd; list += 2) {
    const position = <i32>load<u16>(list);
    store<i16>(scratch + 2 * starts, <i16>(position * width - phase), layout.STARTS);
    prefetch(scratch, closesOf(row) + 2 * position * width);
    starts += (<i32>(position >= firstPosition)) & (<i32>(position <= lastPosition));
  }
  return starts;
}

function errorOf(row: usize): f32 {
  return roundingError + errorPerRoughness * load<f32>(row, layout.BLOCK_ROUGHNESS);
}

/**
 * Takes 32 positions at a time, and returns the end of their list. A vector holds four pairs of segments. One set
 * of weights gives the sums of four even positions from it, and the set that lags by a segment those of four odd.
 */
function passOuterCone(
  scratch: usize,
  row: usize,
  means: usize,
  norms: usize,
  lastPosition: usize,
  allowed: i32,
  gain: i32,
  prefetchesCloses: bool,
): usize {
  const slack = i32x4.splat(allowed);
  const evenGain = i32x4.splat(gain);
  const oddGain = i32x4.splat(gain << 16);
  const weightsEnd = scratch + layout.OUTER_CONE + 32 * (segments >> 1);
  const end = means + 2 * lastPosition;
  const closesStep: usize = prefetchesCloses ? 16 * width : 0;
  let closes = closesOf(row) + 2 * layout.LONGEST_WINDOW;
  let masks = scratch;
  do {
    // For the correlation test, whose own scattered reads would wait one after another.
    prefetch(scratch, closes);
    prefetch(scratch, closes + closesStep);
    prefetch(scratch, closes + 2 * closesStep);
    prefetch(scratch, closes + 3 * closesStep);
    closes += 4 * closesStep;
    let evenA = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load(norms), evenGain));
    let oddA = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load(norms), oddGain));
    let evenB = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load(norms, 16), evenGain));
    let oddB = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load(norms, 16), oddGain));
    let evenC = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load(norms, 32), evenGain));
    let oddC = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load(norms, 32), oddGain));
    let evenD = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load(norms, 48), evenGain));
    let oddD = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load(norms, 48), oddGain));
    let pair = means;
    let weights = scratch + layout.OUTER_CONE;
    do {
      const even = v128.load(weights);
      const odd = v128.load(weights, 16);
      let pairs = v128.load(pair);
      evenA = addProducts(evenA, pairs, even);
      oddA = addProducts(oddA, pairs, odd);
      pairs = v128.load(pair, 16);
      evenB = addProducts(evenB, pairs, even);
      oddB = addProducts(oddB, pairs, odd);
      pairs = v128.load(pair, 32);
      evenC = addProducts(evenC, pairs, even);
      oddC = addProducts(oddC, pairs, odd);
      pairs = v128.load(pair, 48);
      evenD = addProducts(evenD, pairs, even);
      oddD = addProducts(oddD, pairs, odd);
      pair += 4;
      weights += 32;
    } while (weights <= weightsEnd);
    store<u16>(masks, <u16>inline.always(signsOf(evenA, oddA, evenB, oddB)), layout.OUTSIDE_BITS);
    store<u16>(masks, <u16>inline.always(signsOf(evenC, oddC, evenD, oddD)), layout.OUTSIDE_BITS + 2);
    masks += 4;
    norms += 64;
    means += 64;
  } while (means <= end);

  const step = i16x8.splat(8);
  let positions = i16x8(0, 2, 4, 6, 1, 3, 5, 7);
  let list = scratch + layout.POSITIONS;
  masks = scratch;
  do {
    list = inline.always(append(scratch, list, positions, load<u8>(masks, layout.OUTSIDE_BITS)));
    positions = i16x8.add(positions, step);
  } while (++masks <= scratch + (lastPosition >> 3));
  return list;
}

function signsOf(a: v128, b: v128, c: v128, d: v128): i32 {
  return i8x16.bitmask(i8x16.narrow_i16x8_s(i16x8.narrow_i32x4_s(a, b), i16x8.narrow_i32x4_s(c, d)));
}

/** Takes four positions at a time, with one of four phases in each lane. */
function passPhaseCones(
  scratch: usize,
  means: usize,
  norms: usize,
  listEnd: usize,
  starts: usize,
  firstPhase: u32,
  allowed: i32,
  first: i32,
  last: i32,
): usize {
  const slack = i32x4.splat(allowed);
  const gain = i32x4.splat(phaseGain);
  const widths = i16x8.splat(<i16>width);
  let phases = i16x8.add(i16x8(0, 1, 2, 3, 0, 1, 2, 3), i16x8.splat(<i16>firstPhase));
  // A lane with no phase gets a start far before the first.
  phases = v128.or(phases, i16x8.shr_u(i16x8.ge_s(phases, widths), 2));
  const firsts = i16x8.splat(<i16>first);
  const lasts = i16x8.splat(<i16>last);
  const pairBytes: usize = 2 * segments;
  let list = scratch + layout.POSITIONS;
  do {
    const atA: usize = 2 * <usize>load<u16>(list);
    const atB: usize = 2 * <usize>load<u16>(list, 2);
    const atC: usize = 2 * <usize>load<u16>(list, 4);
    const atD: usize = 2 * <usize>load<u16>(list, 6);
    let a = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load32_splat(norms + atA), gain));
    let b = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load32_splat(norms + atB), gain));
    let c = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load32_splat(norms + atC), gain));
    let d = i32x4.sub(slack, i32x4.dot_i16x8_s(v128.load32_splat(norms + atD), gain));
    let pair = means;
    let weights = scratch + layout.PHASE_CONES + 4 * firstPhase;
    do {
      const cones = v128.load(weights);
      a = addProducts(a, v128.load32_splat(pair + atA), cones);
      b = addProducts(b, v128.load32_splat(pair + atB), cones);
      c = addProducts(c, v128.load32_splat(pair + atC), cones);
      d = addProducts(d, v128.load32_splat(pair + atD), cones);
      pair += 4;
      weights += 32;
    } while (pair < means + pairBytes);
    const four = i16x8.mul(v128.load(list), widths);
    const twice = v128.shuffle<i16>(four, four, 0, 0, 1, 1, 2, 2, 3, 3);
    const low = i16x8.sub(v128.shuffle<i32>(twice, twice, 0, 0, 1, 1), phases);
    const high = i16x8.sub(v128.shuffle<i32>(twice, twice, 2, 2, 3, 3), phases);
    const outside = i8x16.bitmask(
      i8x16.narrow_i16x8_s(
        v128.or(i16x8.narrow_i32x4_s(a, b), v128.or(i16x8.sub(low, firsts), i16x8.sub(lasts, low))),
        v128.or(i16x8.narrow_i32x4_s(c, d), v128.or(i16x8.sub(high, firsts), i16x8.sub(lasts, high))),
      ),
    );
    starts = inline.always(append(scratch, starts, low, outside & 255));
    starts = inline.always(append(scratch, starts, high, outside >> 8));
    list += 8;
  } while (list < listEnd);
  return starts;
}

/** An error that reaches the cap exceeds every norm, so nothing is ruled out with it. */
function allowance(slack: f32, error: f32): i32 {
  return <i32>min<f32>(ceil(slack * error), 1e9);
}

export function addToCounter(counter: usize, amount: i32): void {
  store<i32>(counter, load<i32>(counter) + amount);
}
