// The norm of the centred segments at each position of a block.
import * as layout from './layout';

/** Shrinks a sum of squares by more than float32 can misjudge it and the squared sum taken from it. */
const SHRINK: f32 = 1 - 4e-7;
/** Adding this leaves the nearest whole number in a float32's lowest bits. */
const ROUNDER: f32 = 1.5 * 8388608;

let table: usize = 0;
let cachedTags: usize = 0;
let cachedNorms: usize = 0;
let tag = 0;
let smooths = false;
let lossPerRoughness: f32 = 0;

/** With `smoothed`, a norm is that of the midpoints between neighbours, and its error grows by `loss` × roughness. */
export function configureSmoothing(smoothed: bool, loss: f32): void {
  smooths = smoothed;
  lossPerRoughness = loss;
}

/** A block's norms are in the cache once it has this tag there. A tag of 0 turns the cache off. */
export function configureNormCache(tableAt: usize, tagsAt: usize, normsAt: usize, currentTag: i32): void {
  table = tableAt;
  cachedTags = tagsAt;
  cachedNorms = normsAt;
  tag = currentTag;
}

/** Norms are stored multiplied by this, so that the largest just fits 16 bits. */
export function normScale(segments: i32): f32 {
  return <f32>0x7fff / <f32>layout.MAX_STEPS / sqrt(<f32>segments);
}

/** Returns their address. Threads that fill the cache for the same block at once write the same values. */
export function normsOf(
  scratch: usize,
  row: usize,
  means: usize,
  width: u32,
  segments: i32,
  error: f32,
): usize {
  const tagAt = cachedTags + 4 * ((row - table) / layout.BLOCK_BYTES);
  const cached = cachedNorms + 2 * (load<u32>(row, layout.BLOCK_SLOT) / width);
  if (tag != 0 && atomic.load<i32>(tagAt) == tag) return cached;
  const lastPosition = min<u32>(
    load<u32>(row, layout.BLOCK_COUNT) / width - segments,
    layout.BLOCK_STARTS / width,
  );
  const scale = normScale(segments);
  if (smooths) {
    means = writeMidpoints(scratch + layout.MIDPOINTS, means, lastPosition + --segments);
    error += lossPerRoughness * load<f32>(row, layout.BLOCK_ROUGHNESS);
  }
  measureNorms(scratch + layout.NORMS, means, means + 2 * lastPosition, segments, error, scale);
  if (tag != 0) {
    memory.copy(cached, scratch + layout.NORMS, 2 * lastPosition + 2);
    atomic.store<i32>(tagAt, tag);
  }
  return scratch + layout.NORMS;
}

function writeMidpoints(midpoints: usize, values: usize, count: usize): usize {
  for (let at: usize = 0; at < 2 * count; at += 16) {
    v128.store(midpoints + at, i16x8.shr_s(i16x8.add(v128.load(values + at), v128.load(values + at, 2)), 1));
  }
  return midpoints;
}

/**
 * Writes √(norm² − error²), scaled and rounded down, for each position from `means` to `end`. Segments that move
 * less than their error get the lowest 16-bit value, with which they pass every cone. Sums slide from one position
 * to the next, exactly, in integers.
 */
function measureNorms(norms: usize, means: usize, end: usize, segments: i32, error: f32, scale: f32): void {
  const windowBytes: usize = 2 * segments;
  let firstSum = 0;
  let firstSquares = 0;
  for (let at = means; at < means + windowBytes; at += 2) {
    const segment = <i32>load<i16>(at);
    firstSum += segment;
    firstSquares += segment * segment;
  }
  const count = f32x4.splat(<f32>segments * SHRINK);
  const ones = i16x8.splat(1);
  const firstOfPairs = i32x4.splat(0xffff);
  let sum = i32x4.splat(firstSum);
  let squares = i32x4.splat(firstSquares - <i32>min<f32>(ceil(error * error), 1e9));
  let at = means;
  const factor = f32x4.splat((scale * scale) / <f32>segments);
  const rounder = f32x4.splat(ROUNDER - 1);
  do {
    const leaving = v128.load(at);
    const entering = v128.load(at + windowBytes);
    const change = i16x8.sub(entering, leaving);
    const both = i16x8.add(entering, leaving);
    const sumSteps = i32x4.dot_i16x8_s(change, ones);
    const squaresSteps = i32x4.dot_i16x8_s(change, both);
    sum = i32x4.add(sum, inline.always(runningTotals(sumSteps)));
    squares = i32x4.add(squares, inline.always(runningTotals(squaresSteps)));
    const evenSum = i32x4.sub(sum, sumSteps);
    const evenSquares = i32x4.sub(squares, squaresSteps);
    const firstChange = v128.and(change, firstOfPairs);
    const oddSum = i32x4.add(evenSum, i32x4.dot_i16x8_s(firstChange, ones));
    const oddSquares = i32x4.add(evenSquares, i32x4.dot_i16x8_s(firstChange, both));
    const even = inline.always(wholeNorms(evenSum, evenSquares, count, factor, rounder));
    const odd = inline.always(wholeNorms(oddSum, oddSquares, count, factor, rounder));
    const eight = v128.or(v128.and(even, firstOfPairs), i32x4.shl(odd, 16));
    v128.store(norms, v128.xor(eight, i16x8.shr_u(i16x8.shr_s(eight, 15), 1)));
    sum = v128.shuffle<i32>(sum, sum, 3, 3, 3, 3);
    squares = v128.shuffle<i32>(squares, squares, 3, 3, 3, 3);
    norms += 16;
    at += 16;
  } while (at <= end);
}

function runningTotals(values: v128): v128 {
  const pairs = i32x4.add(values, i64x2.shl(values, 32));
  return i32x4.add(pairs, v128.and(v128.shuffle<i32>(pairs, pairs, 1, 1, 1, 1), i32x4(0, 0, -1, -1)));
}

function wholeNorms(sum: v128, squares: v128, count: v128, factor: v128, rounder: v128): v128 {
  const total = f32x4.convert_i32x4_s(sum);
  const spread = f32x4.sub(f32x4.mul(f32x4.convert_i32x4_s(squares), count), f32x4.mul(total, total));
  return f32x4.add(f32x4.sqrt(f32x4.mul(i32x4.max_s(spread, i32x4.splat(0)), factor)), rounder);
}
