import { percentChange } from '@echoes/core';
import { toneOfMove } from '@/constants/palette';
import { formatMove } from '@/lib/format';
import type { Wording } from './live/props';

/** Says nothing of a move with an end that is missing. */
export function wordMove([from, to]: number[]): Wording {
  const move = percentChange(from, to);
  return Number.isNaN(move) ? { text: '' } : { text: formatMove(move), tone: toneOfMove(move) };
}
