import { WINDOW_LENGTH, type IndexRange } from '@echoes/core';
import { BLOCK_STARTS, LONGEST_WINDOW, MAX_STEPS } from '../../kernel/layout';

/** Closes from one unbroken range, to be rounded to whole steps from a centre. */
export interface Block {
  /** It serves the spans that begin at `from` up to but not including `startsTo`. */
  from: number;
  startsTo: number;
  /** How many closes it holds. */
  count: number;
  unbrokenTo: number;
  centre: number;
  step: number;
}

/** A block whose prices span more than this factor is halved, or its low prices would get too few steps. */
const WIDEST_RANGE = 8;

/** Against the highest close. It keeps all the rounding of float64 arithmetic far below a step. */
const SMALLEST_STEP = 2 ** -36;

export function cutIntoBlocks(closes: Float64Array, { from: first, to }: IndexRange): Block[] {
  const blocks: Block[] = [];
  let from = first;
  while (to - from >= WINDOW_LENGTH.min) {
    const block = blockAt(closes, from, to, BLOCK_STARTS);
    blocks.push(block);
    from = block.startsTo;
  }
  return blocks;
}

function blockAt(closes: Float64Array, from: number, unbrokenTo: number, starts: number): Block {
  const count = Math.min(unbrokenTo - from, starts + LONGEST_WINDOW - 1);
  let lowest = closes[from];
  let highest = lowest;
  for (let i = from; i < from + count; i++) {
    if (closes[i] < lowest) lowest = closes[i];
    if (closes[i] > highest) highest = closes[i];
  }
  if (highest > lowest * WIDEST_RANGE && starts > LONGEST_WINDOW) {
    return blockAt(closes, from, unbrokenTo, starts >> 1);
  }
  const reach = (highest - lowest) / 2;
  const step = Math.max(reach / MAX_STEPS, highest * SMALLEST_STEP);
  return { from, startsTo: from + starts, count, unbrokenTo, centre: lowest + reach, step };
}
