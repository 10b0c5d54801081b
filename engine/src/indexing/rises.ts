// Running counts of the spans that rose over each horizon, so that a baseline between any dates is a subtraction.
import { HORIZONS, type Horizon } from '@echoes/core';
import type { Series } from './types';

/** Each 32 starts have a word with a bit for each one that rose, and each four words the count before them. */
const GROUP_STARTS = 128;
const GROUP_WORDS = 1 + GROUP_STARTS / 32;

function wordsPerHorizon(candles: number): number {
  return GROUP_WORDS * Math.ceil(candles / GROUP_STARTS);
}

export function riseWords(candles: number): number {
  return HORIZONS.length * wordsPerHorizon(candles);
}

export function writeRises(closes: Float64Array, words: Int32Array): void {
  for (const [place, horizon] of HORIZONS.entries()) {
    let at = place * wordsPerHorizon(closes.length);
    let risen = 0;
    for (let from = 0; from < closes.length; from += 32) {
      if (from % GROUP_STARTS === 0) words[at++] = risen;
      let bits = 0;
      for (let i = Math.min(from + 32, closes.length - horizon) - 1; i >= from; i--) {
        bits = (bits << 1) | +(closes[i + horizon] > closes[i]);
      }
      words[at++] = bits;
      risen += countBits(bits);
    }
  }
}

/** How many of the candles before `start` closed lower than the one a horizon later, breaks aside. */
export function risesBefore({ rises, count }: Series, horizon: Horizon, start: number): number {
  let at =
    HORIZONS.indexOf(horizon) * wordsPerHorizon(count) + GROUP_WORDS * Math.floor(start / GROUP_STARTS);
  let risen = rises[at++];
  let left = start % GROUP_STARTS;
  for (; left >= 32; left -= 32) risen += countBits(rises[at++]);
  return risen + countBits(rises[at] & ~(-1 << left));
}

function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
