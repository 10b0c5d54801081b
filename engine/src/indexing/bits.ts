// Bit vectors with rank: how many bits are set before any place is known without counting from the start.
import type { Arena } from './arena';

/** Each group is the count so far, then four words of bits. */
const GROUP_BITS = 128;
const GROUP_WORDS = 1 + GROUP_BITS / 32;

/** Zeroed bytes, one for each bit, with room to fill the last group and to ask the rank of the very end. */
export function flagsFor(arena: Arena, count: number): Uint8Array {
  return arena.bytes(GROUP_BITS * (1 + Math.floor(count / GROUP_BITS)));
}

export function wordsFor(count: number): number {
  return GROUP_WORDS * (1 + Math.floor(count / GROUP_BITS));
}

/** Packs flags of 0 or 1 into the vector that begins at word `at`. */
export function writeBits(flags: Uint8Array, words: Int32Array, at: number): void {
  const fours = new Int32Array(flags.buffer, flags.byteOffset, flags.length / 4);
  let rank = 0;
  for (let from = 0; from < fours.length; from += 8) {
    if ((4 * from) % GROUP_BITS === 0) words[at++] = rank;
    let word = 0;
    // The product gathers the lowest bits of four bytes in its top four.
    for (let i = 0; i < 8; i++) word |= (Math.imul(fours[from + i], 0x10204080) >>> 28) << (4 * i);
    words[at++] = word;
    rank += countSet(word);
  }
}

export function isSet(words: Int32Array, at: number, place: number): boolean {
  return ((words[at + 1 + Math.floor(place / GROUP_BITS) + (place >> 5)] >> (place & 31)) & 1) === 1;
}

export function rankOf(words: Int32Array, at: number, place: number): number {
  let word = at + GROUP_WORDS * Math.floor(place / GROUP_BITS);
  let rank = words[word++];
  let left = place % GROUP_BITS;
  for (; left >= 32; left -= 32) rank += countSet(words[word++]);
  return rank + countSet(words[word] & ~(-1 << left));
}

function countSet(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
