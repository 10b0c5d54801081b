import { findBreaks, kindOf, suspectedSplits } from '@echoes/core';
import type { CandleColumns } from '../../archive/columns';
import type { SeriesName } from '../../archive/summary';

export interface Jump {
  /** A suspected split, or a move so large that it is a break whatever its cause. */
  kind: 'split' | 'jump';
  time: number;
  /** The close over the one before. */
  ratio: number;
}

/** The breaks in a stock's prices that an unadjusted split may have caused. They are reported, and never changed. */
export function findSplitLikeJumps(candles: CandleColumns, { symbolId, timeframe }: SeriesName): Jump[] {
  if (kindOf(symbolId) !== 'stock') return [];
  const { t, c } = candles;
  return findBreaks({ t, c, splitTimes: suspectedSplits(candles) }, timeframe).flatMap(({ index, kind }) =>
    kind === 'split' || kind === 'jump' ? [{ kind, time: t[index], ratio: c[index] / c[index - 1] }] : [],
  );
}
