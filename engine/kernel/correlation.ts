// The correlation test: Pearson's r over the whole span, on the quantised closes.
import * as layout from './layout';
import { addProducts } from './vectors';

let allCloses: usize = 0;
let length = 0;
let resamples = false;
let gainSquared: f64 = 0;
let allowance: f64 = 0;

/** Rules out `count` values, resampled first or not, whose weighted sum is under gain × norm − slack. */
export function configureCorrelation(
  closes: usize,
  count: i32,
  resampled: bool,
  gain: f64,
  slack: f64,
): void {
  allCloses = closes;
  length = count;
  resamples = resampled;
  gainSquared = (gain * gain) / count;
  allowance = slack;
}

export function closesOf(row: usize): usize {
  return allCloses + 2 * load<u32>(row, layout.BLOCK_SLOT);
}

/** Tests the starts at STARTS two at a time, lists at SURVIVORS those that pass, and returns their number. */
export function filterByCorrelation(scratch: usize, row: usize, starts: i32): i32 {
  const closes = closesOf(row);
  const lastVector: usize = 16 * ((length - 1) >> 3);
  const lastMask = i16x8.lt_s(i16x8(0, 1, 2, 3, 4, 5, 6, 7), i16x8.splat(<i16>(((length - 1) & 7) + 1)));
  const lastWeights = v128.load(scratch + lastVector, layout.PATTERN_WEIGHTS);
  const ones = i16x8.splat(1);
  const count = f64x2.splat(length);
  const gain = f64x2.splat(gainSquared);
  const slack = f64x2.splat(allowance);
  let survivor = scratch + layout.SURVIVORS;
  let list = scratch + layout.STARTS;
  const listEnd = list + 2 * starts;
  store<u16>(listEnd, 0);
  do {
    let a = closes + 2 * <usize>load<u16>(list);
    let b = closes + 2 * <usize>load<u16>(list, 2);
    if (resamples) {
      a = inline.always(resample(scratch, a, scratch + layout.RESAMPLED));
      b = inline.always(resample(scratch, b, scratch + layout.RESAMPLED + layout.RESAMPLED_BYTES));
    }
    let sumsA = v128.and(v128.load(a + lastVector), lastMask);
    let sumsB = v128.and(v128.load(b + lastVector), lastMask);
    let productsA = i32x4.dot_i16x8_s(sumsA, lastWeights);
    let productsB = i32x4.dot_i16x8_s(sumsB, lastWeights);
    let squaresA = i32x4.dot_i16x8_s(sumsA, sumsA);
    let squaresB = i32x4.dot_i16x8_s(sumsB, sumsB);
    let at: usize = 0;
    do {
      const weights = v128.load(scratch + at, layout.PATTERN_WEIGHTS);
      const valuesA = v128.load(a + at);
      const valuesB = v128.load(b + at);
      productsA = addProducts(productsA, valuesA, weights);
      productsB = addProducts(productsB, valuesB, weights);
      squaresA = addProducts(squaresA, valuesA, valuesA);
      squaresB = addProducts(squaresB, valuesB, valuesB);
      sumsA = i16x8.add(sumsA, valuesA);
      sumsB = i16x8.add(sumsB, valuesB);
      at += 16;
    } while (at < lastVector);
    const products = inline.always(sumLanes(productsA, productsB));
    const sums = inline.always(sumLanes(i32x4.dot_i16x8_s(sumsA, ones), i32x4.dot_i16x8_s(sumsB, ones)));
    const squares = inline.always(sumLanes(squaresA, squaresB));
    const reach = f64x2.add(f64x2.convert_low_i32x4_s(products), slack);
    const sum = f64x2.convert_low_i32x4_s(sums);
    const spread = f64x2.sub(f64x2.mul(f64x2.convert_low_i32x4_s(squares), count), f64x2.mul(sum, sum));
    const passed = i64x2.bitmask(f64x2.ge(f64x2.mul(reach, f64x2.abs(reach)), f64x2.mul(gain, spread)));
    if (passed & 1) {
      v128.store(
        survivor,
        i32x4(
          i32x4.extract_lane(products, 0),
          i32x4.extract_lane(sums, 0),
          i32x4.extract_lane(squares, 0),
          load<u16>(list),
        ),
      );
      survivor += 16;
    }
    if (passed & 2 && list + 2 < listEnd) {
      v128.store(
        survivor,
        i32x4(
          i32x4.extract_lane(products, 1),
          i32x4.extract_lane(sums, 1),
          i32x4.extract_lane(squares, 1),
          load<u16>(list, 2),
        ),
      );
      survivor += 16;
    }
    list += 4;
  } while (list < listEnd);
  return (<i32>(survivor - scratch - layout.SURVIVORS)) >> 4;
}

/** The totals of `a` and `b`, in the first two lanes. */
function sumLanes(a: v128, b: v128): v128 {
  const halves = i32x4.add(v128.shuffle<i32>(a, b, 0, 4, 1, 5), v128.shuffle<i32>(a, b, 2, 6, 3, 7));
  return i32x4.add(halves, v128.shuffle<i32>(halves, halves, 2, 3, 2, 3));
}

/** Reads a shape's number of points off the line through the closes, and returns their address. */
function resample(scratch: usize, closes: usize, points: usize): usize {
  let step = scratch + layout.RESAMPLING;
  for (
    let at: usize = 0;
    at < <usize>layout.RESAMPLED_BYTES;
    at += 16, step += 2 * layout.RESAMPLING_STEP_BYTES
  ) {
    const four = inline.always(fourPoints(closes, step));
    const nextFour = inline.always(fourPoints(closes, step + layout.RESAMPLING_STEP_BYTES));
    v128.store(points + at, i16x8.narrow_i32x4_s(four, nextFour));
  }
  return points;
}

function fourPoints(closes: usize, step: usize): v128 {
  const neighbours = i8x16.swizzle(v128.load(closes + load<usize>(step, 32)), v128.load(step));
  return i32x4.shr_s(i32x4.dot_i16x8_s(neighbours, v128.load(step, 16)), layout.SHARE_BITS);
}
