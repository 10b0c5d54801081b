import type { CandlesResponse, OverviewResponse } from '@echoes/core';

/** Small enough to parse between two frames, and far more than a screenful. */
const PAGE_CANDLES = 500;

/** The candles at the indexes `first`..`last`, which opened in the times `from`..`to`. */
export interface CandlePage {
  first: number;
  last: number;
  from: number;
  to: number;
}

type Stretch = Pick<CandlesResponse, 'candles' | 'firstIndex'>;

/**
 * Divides all that is older than `newest` into pages. The server takes times and the chart counts candles,
 * so the cuts fall on the overview's points, where both are known.
 */
export function cutPages(points: OverviewResponse['points'], newest: Stretch): CandlePage[] {
  const cuts: { index: number; t: number }[] = [];
  for (const point of points)
    if (point.index < newest.firstIndex && point.index >= (cuts.at(-1)?.index ?? -Infinity) + PAGE_CANDLES)
      cuts.push(point);
  return cuts.map(({ index, t }, i) => {
    const next = cuts.at(i + 1) ?? { index: newest.firstIndex, t: newest.candles[0].t };
    return { first: index, last: next.index - 1, from: t, to: next.t - 1 };
  });
}

export function indexAtOrBefore({ candles, firstIndex }: Stretch, t: number): number {
  const later = candles.findIndex((candle) => candle.t > t);
  return firstIndex + Math.max(0, (later < 0 ? candles.length : later) - 1);
}
