import { isFlat, isUnbroken, Refusal, resolveWindow, tickerOf, type MatchRequest } from '@echoes/core';
import type { OpenIndex } from '../indexing/types';
import { closesOf, lastIndexOf, spanOf, type Span } from './span';

/** Finds the framed candles, or refuses with the reason that they cannot be searched for. */
export function locateWindow(index: OpenIndex, request: MatchRequest): Span {
  const { symbolId, timeframe } = request;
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
  const { window, start } = resolveWindow(series.t, request);
  const source = spanOf(series, start, window.length);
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
