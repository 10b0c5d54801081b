import {
  indexAtOrBefore,
  isUnbroken,
  candlesNeeded,
  isFlat,
  Refusal,
  tickerOf,
  type PatternWindow,
} from '@echoes/core';
import type { OpenIndex } from '../indexing/types';
import { closesOf, lastIndexOf, spanOf, type Span } from './span';

/** Finds the framed candles, or refuses with the reason that they cannot be searched for. */
export function locateWindow(index: OpenIndex, window: PatternWindow): Span {
  const { symbolId, timeframe, startT, endT, length, horizon } = window;
  const ticker = tickerOf(symbolId);
  const series = index.byTimeframe[timeframe].get(symbolId);
  if (series === undefined) {
    throw Object.values(index.byTimeframe).some((symbols) => symbols.has(symbolId))
      ? new Refusal('no_prices', `There are no ${timeframe} prices for ${ticker}.`)
      : new Refusal('unknown_symbol', `There is no symbol ${symbolId}.`);
  }
  if (series.pegged) {
    throw new Refusal('pegged_symbol', `${ticker} is pegged to a fixed price, so it has no shape to match.`);
  }
  const needed = candlesNeeded(length, horizon);
  if (series.count < needed) {
    throw new Refusal(
      'not_enough_history',
      `Not enough history: this search needs ${needed} candles, and ${ticker} has ${series.count}.`,
    );
  }
  const start = indexAtOrBefore(series.t, startT);
  if (series.t[start] !== startT || series.t[start + length - 1] !== endT) {
    throw new Refusal(
      'window_mismatch',
      `The window’s start and end are not the first and last of ${length} ${timeframe} candles of ${ticker}.`,
    );
  }
  const source = spanOf(series, start, length);
  if (isFlat(closesOf(source))) {
    throw new Refusal(
      'flat_window',
      'This window is flat: its price never moves, so it has no shape to match.',
    );
  }
  if (!isUnbroken(series, timeframe, start, lastIndexOf(source))) {
    throw new Refusal(
      'broken_window',
      'This window holds a break in the prices: a long gap, a fivefold jump or a run of unchanged closes.',
    );
  }
  return source;
}
