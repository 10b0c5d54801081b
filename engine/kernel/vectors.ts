import { CACHE_LINE, CLEAR_BITS, PREFETCHED } from './layout';

export function addProducts(sums: v128, values: v128, weights: v128): v128 {
  return i32x4.add(sums, i32x4.dot_i16x8_s(values, weights));
}

/** Readies a scratch area for `append`. */
export function listClearBits(scratch: usize): void {
  for (let byte = 0; byte < 256; byte++) {
    for (let clear = byte ^ 255, at = scratch + 16 * byte; clear != 0; clear &= clear - 1, at += 2) {
      store<i16>(at, <i16>(0x0100 + 0x0202 * ctz(clear)), CLEAR_BITS);
    }
  }
}

/** Adds to a list those of eight 16-bit values whose bit is clear, and returns its new end. */
export function append(scratch: usize, list: usize, values: v128, bits: i32): usize {
  v128.store(list, i8x16.swizzle(values, v128.load(scratch + 16 * bits, CLEAR_BITS)));
  return list + 16 - 2 * popcnt(bits);
}

/**
 * Reads memory ahead of its use, so that the waits for it overlap with each other and with other work.
 * WebAssembly has no instruction for this, and drops a read that is not used.
 */
export function prefetch(scratch: usize, at: usize): void {
  store<i32>(scratch, load<i32>(at), PREFETCHED);
}

export function prefetchRange(scratch: usize, from: usize, bytes: usize): void {
  for (let at = from; at < from + bytes; at += CACHE_LINE) prefetch(scratch, at);
}
