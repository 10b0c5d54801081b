import { firstBreak, percentChange, type PriceBreak } from '@echoes/core';
import type { CandleColumns } from '@/components/charts/candlePaths';
import { toneOfMove } from '@/constants/palette';
import type { Series } from '@/hooks/queries/series';
import { formatMove } from '@/lib/format';
import type { LabelText } from './LiveLabel';

/** Whether equal closes make a break depends on this many candles to each side. */
const NEIGHBOURS = 10;

/** The times and closes of the candles `first`..`last` and their neighbours, with indexes into these arrays. */
interface Closes {
  t: number[];
  c: number[];
  first: number;
  last: number;
}

export function closesAround({ t, c }: CandleColumns, first: number, last: number): Closes {
  'worklet';
  const from = Math.max(0, first - NEIGHBOURS);
  const to = last + NEIGHBOURS;
  return {
    t: Array.from(t.subarray(from, to)),
    c: Array.from(c.subarray(from, to)),
    first: first - from,
    last: last - from,
  };
}

/** The move from the first close to the last, or the break that lies between. Nothing while an end is missing. */
export function moveText(
  { t, c, first, last }: Closes,
  { timeframe, splitTimes }: Series,
  nameBreak: (found: PriceBreak) => string,
): LabelText {
  const found = firstBreak(
    { t: Float64Array.from(t), c: Float64Array.from(c), splitTimes },
    timeframe,
    first,
    last,
  );
  if (found) return { text: nameBreak(found), tone: 'cautionText' };
  const move = percentChange(c[first], c[last]);
  return Number.isNaN(move) ? { text: '' } : { text: formatMove(move), tone: toneOfMove(move) };
}
