// Writes a block from its `count` float64 closes, which each call changes in place for the next.
import { LONGEST_WINDOW } from './layout';

/** Adding this leaves the nearest whole number in a float64's lowest bits. */
const ROUNDER: f64 = 1.5 * 4503599627370496;

export function toSteps(closes: usize, count: i32, centre: f64, step: f64): void {
  for (let at = closes; at < closes + 8 * count; at += 16) {
    v128.store(at, f64x2.div(f64x2.sub(v128.load(at), f64x2.splat(centre)), f64x2.splat(step)));
  }
}

/** The largest norm that one window's moves have. */
export function roughness(steps: usize, count: i32): f64 {
  let moves: f64 = 0;
  let most: f64 = 0;
  for (let i = 1; i < count; i++) {
    const leaving = i < LONGEST_WINDOW ? 0 : squaredMove(steps + 8 * (i - LONGEST_WINDOW + 1));
    moves += squaredMove(steps + 8 * i) - leaving;
    if (moves > most) most = moves;
  }
  return sqrt(most);
}

export function toTotals(steps: usize, count: i32): void {
  let total: f64 = 0;
  for (let at = steps; at < steps + 8 * count; at += 8) {
    total += load<f64>(at);
    store<f64>(at, total);
  }
}

/** Rounds the mean of each whole segment. Segments of width 1 are the closes. */
export function writeSegments(totals: usize, count: i32, width: i32, segments: usize): void {
  const share = 1 / <f64>width;
  let before: f64 = 0;
  for (let end = width; end <= count; end += width, segments += 2) {
    const total = load<f64>(totals + 8 * (end - 1));
    store<i16>(segments, <i16>reinterpret<i64>((total - before) * share + ROUNDER));
    before = total;
  }
}

function squaredMove(at: usize): f64 {
  const move = load<f64>(at) - load<f64>(at - 8);
  return move * move;
}
