import { NORMS } from './layout';

/** Shrinks a sum of squares by more than float32 can misjudge it and the squared sum taken from it. */
const SHRINK: f32 = 1 - 4e-7;

/**
 * Writes segments × (norm² − error²) of the centred segments at each position from `means` to `end`: four even
 * positions, then the four odd ones between. Sums slide from one position to the next, exactly, in integers.
 */
export function measureNorms(scratch: usize, means: usize, end: usize, segments: i32, error: f32): void {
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
  let norms = scratch;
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
    v128.store(norms, inline.always(normsOf(evenSum, evenSquares, count)), NORMS);
    v128.store(norms, inline.always(normsOf(oddSum, oddSquares, count)), NORMS + 16);
    sum = v128.shuffle<i32>(sum, sum, 3, 3, 3, 3);
    squares = v128.shuffle<i32>(squares, squares, 3, 3, 3, 3);
    norms += 32;
    at += 16;
  } while (at <= end);
}

export function normAddress(scratch: usize, position: u32): usize {
  return scratch + NORMS + 4 * (position & ~7) + 2 * (position & 6) + 16 * (position & 1);
}

function runningTotals(values: v128): v128 {
  const pairs = i32x4.add(values, i64x2.shl(values, 32));
  return i32x4.add(pairs, v128.and(v128.shuffle<i32>(pairs, pairs, 1, 1, 1, 1), i32x4(0, 0, -1, -1)));
}

function normsOf(sum: v128, squares: v128, count: v128): v128 {
  const total = f32x4.convert_i32x4_s(sum);
  return f32x4.sub(f32x4.mul(f32x4.convert_i32x4_s(squares), count), f32x4.mul(total, total));
}
