// Indexing's loops over whole float64 columns. JavaScript would branch on the prices in each, and so take three
// times as long. Flags are bytes of 0 or 1.
import { DECIMAL_PLACES_BITS, MOST_DECIMAL_PLACES } from './layout';

/** Writes Wilder's average true range as a share of the close, for each candle from `period` on. */
export function writeAtrShares(
  h: usize,
  l: usize,
  c: usize,
  count: usize,
  period: usize,
  shares: usize,
): void {
  let atr: f64 = 0;
  for (let at: usize = 8; at < 8 * count; at += 8) {
    const before = v128.load64_zero(c + at - 8);
    const high = f64x2.pmax(v128.load64_zero(h + at), before);
    const range = f64x2.extract_lane(f64x2.sub(high, f64x2.pmin(v128.load64_zero(l + at), before)), 0);
    atr = (at > 8 * period ? atr * <f64>(period - 1) : atr) + range;
    if (at < 8 * period) continue;
    atr /= <f64>period;
    store<f64>(shares + at - 8 * period, atr / load<f64>(c + at));
  }
}

/**
 * Flags, lists and counts the values that are the largest of some `run` of them, or of a shorter one at the end.
 * With a `sign` of -1, the smallest. They are those that equal the least maximum of the runs that they lie in.
 * `spare` needs room for two runs more than the values.
 */
export function listExtremes(
  values: usize,
  count: usize,
  sign: f64,
  run: usize,
  spare: usize,
  flags: usize,
  list: usize,
): usize {
  const maxima = spare + 8 * (run - 1);
  for (let i: usize = 0; i < run; i++) {
    store<f64>(spare + 8 * i, Infinity);
    store<f64>(maxima + 8 * (count + i), -Infinity);
  }
  for (let at: usize = 0; at < 8 * count; at += 8) store<f64>(maxima + at, sign * load<f64>(values + at));
  for (let covered: usize = 1; covered < run; covered *= 2) {
    const shift: usize = 8 * min(covered, run - covered);
    for (let at = maxima; at < maxima + 8 * count; at += 16)
      v128.store(at, f64x2.pmax(v128.load(at), v128.load(at + shift)));
  }
  for (let covered: usize = 1; covered < run; covered *= 2) {
    const shift: usize = 8 * min(covered, run - covered);
    for (let at = spare; at < maxima + 8 * count; at += 16)
      v128.store(at, f64x2.pmin(v128.load(at), v128.load(at + shift)));
  }
  let listed: usize = 0;
  for (let i: usize = 0; i < count; i++) {
    const value = load<f64>(values + 8 * i);
    const isExtreme = <usize>(sign * value >= load<f64>(spare + 8 * i));
    store<u8>(flags + i, <u8>isExtreme);
    store<f64>(list + 8 * listed, value);
    listed += isExtreme;
  }
  return listed;
}

/** Writes each value as 32 bits: its digits, then its number of decimal places. False if one is no such decimal. */
export function writeDecimals(values: usize, count: usize, decimals: usize): bool {
  let places: u32 = 0;
  let power: f64 = 1;
  for (let i: usize = 0; i < count; i++) {
    const value = load<f64>(values + 8 * i);
    if (!isDecimal(value, power)) {
      for (places = 0, power = 1; !isDecimal(value, power); places++, power *= 10) {
        if (places == MOST_DECIMAL_PLACES) return false;
      }
    }
    store<u32>(decimals + 4 * i, ((<i32>nearest(value * power)) << DECIMAL_PLACES_BITS) | places);
  }
  return true;
}

function isDecimal(value: f64, power: f64): bool {
  const digits = nearest(value * power);
  const limit = 1 << (31 - DECIMAL_PLACES_BITS);
  return abs(digits) < <f64>limit && digits / power == value;
}
