// The correlation test: Pearson's r over the whole span, on the quantised closes.
import * as layout from './layout';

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

/**
 * Reads one value in each cache line of a block's closes, so that the waits for memory overlap. The test's own
 * scattered reads would wait one after another. WebAssembly has no prefetch, and drops a read that is not used.
 */
export function prefetchCloses(scratch: usize, slot: u32, last: i32): void {
  const closes = allCloses + 2 * slot;
  const end = closes + 2 * (last + length);
  let used = 0;
  for (let at = closes; at < end; at += layout.CACHE_LINE) used ^= load<i16>(at);
  store<i32>(scratch, used, layout.PREFETCHED);
}

/** Tests the starts listed at layout.STARTS, lists at layout.SURVIVORS those that pass, and returns their number. */
export function filterByCorrelation(scratch: usize, slot: u32, starts: i32, first: i32, last: i32): i32 {
  const closes = allCloses + 2 * slot;
  const count = length;
  const lastVector: usize = 16 * ((count - 1) >> 3);
  const lastMask = i16x8.lt_s(i16x8(0, 1, 2, 3, 4, 5, 6, 7), i16x8.splat(<i16>(((count - 1) & 7) + 1)));
  const lastWeights = v128.load(scratch + lastVector, layout.PATTERN_WEIGHTS);
  const ones = i16x8.splat(1);
  let survivor = scratch + layout.SURVIVORS;

  let i = 0;
  do {
    const start = <i32>load<i16>(scratch + 2 * i, layout.STARTS);
    if (<u32>(start - first) > <u32>(last - first)) continue;
    let values = closes + 2 * start;
    if (resamples) values = inline.always(resample(scratch, values));

    let sums = v128.and(v128.load(values + lastVector), lastMask);
    let products = i32x4.dot_i16x8_s(sums, lastWeights);
    let squares = i32x4.dot_i16x8_s(sums, sums);
    for (let at: usize = 0; at < lastVector; at += 16) {
      const eight = v128.load(values + at);
      products = i32x4.add(
        products,
        i32x4.dot_i16x8_s(eight, v128.load(scratch + at, layout.PATTERN_WEIGHTS)),
      );
      squares = i32x4.add(squares, i32x4.dot_i16x8_s(eight, eight));
      sums = i16x8.add(sums, eight);
    }
    const totals = sumLanes(products, i32x4.dot_i16x8_s(sums, ones), squares);

    const reach = <f64>i32x4.extract_lane(totals, 0) + allowance;
    const sum = <i64>i32x4.extract_lane(totals, 1);
    const spread = <i64>i32x4.extract_lane(totals, 2) * count - sum * sum;
    if (reach * abs(reach) >= gainSquared * <f64>spread) {
      v128.store(survivor, i32x4.replace_lane(totals, 3, start));
      survivor += 16;
    }
  } while (++i < starts);
  return (<i32>(survivor - scratch - layout.SURVIVORS)) >> 4;
}

/** The totals of `a`, `b` and `c` in the first three lanes. */
function sumLanes(a: v128, b: v128, c: v128): v128 {
  const ab = i32x4.add(v128.shuffle<i32>(a, b, 0, 4, 1, 5), v128.shuffle<i32>(a, b, 2, 6, 3, 7));
  const cc = i32x4.add(v128.shuffle<i32>(c, c, 0, 0, 1, 1), v128.shuffle<i32>(c, c, 2, 2, 3, 3));
  return i32x4.add(v128.shuffle<i64>(ab, cc, 0, 2), v128.shuffle<i64>(ab, cc, 1, 3));
}

/** Reads a shape's number of points off the line through the closes, and returns their address. */
function resample(scratch: usize, closes: usize): usize {
  let step = scratch + layout.RESAMPLING;
  for (
    let at: usize = 0;
    at < <usize>layout.RESAMPLED_BYTES;
    at += 16, step += 2 * layout.RESAMPLING_STEP_BYTES
  ) {
    const four = inline.always(fourPoints(closes, step));
    const nextFour = inline.always(fourPoints(closes, step + layout.RESAMPLING_STEP_BYTES));
    v128.store(scratch + at, i16x8.narrow_i32x4_s(four, nextFour), layout.RESAMPLED);
  }
  return scratch + layout.RESAMPLED;
}

function fourPoints(closes: usize, step: usize): v128 {
  const neighbours = i8x16.swizzle(v128.load(closes + load<usize>(step, 32)), v128.load(step));
  return i32x4.shr_s(i32x4.dot_i16x8_s(neighbours, v128.load(step, 16)), layout.SHARE_BITS);
}
