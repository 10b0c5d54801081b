import { candlesNeeded, WINDOW_LENGTH } from '../limits';
import type { MatchRequest, PatternWindow } from '../match';
import { Refusal } from '../refusal';
import { tickerOf } from '../symbolIds';
import { countBefore, indexAtOrBefore } from '../time';

/**
 * Finds the window that a request means among its series' `times`, and the index of its first candle.
 * One end alone may be any time; two must be the times of candles.
 */
export function resolveWindow(
  times: ArrayLike<number>,
  request: MatchRequest,
): { window: PatternWindow; start: number } {
  const { symbolId, timeframe, horizon, startT, endT } = request;
  const ticker = tickerOf(symbolId);
  const first = countBefore(times, startT ?? -Infinity);
  const last = indexAtOrBefore(times, endT ?? Infinity);
  const available = last + 1 - first;
  const hasBothEnds = startT !== undefined && endT !== undefined;
  const { min, max } = WINDOW_LENGTH;
  const length =
    request.length ?? (hasBothEnds ? Math.min(Math.max(available, min), max) : WINDOW_LENGTH.default);

  const tooShort = (needed: number, has: string): Refusal =>
    new Refusal(
      'not_enough_history',
      `Not enough history: this search needs ${needed} candles, and ${ticker} has ${has}.`,
    );
  const needed = candlesNeeded(length, horizon);
  if (times.length < needed) throw tooShort(needed, `${times.length}`);
  if (hasBothEnds && (times[first] !== startT || times[last] !== endT || available !== length)) {
    const count = request.length ?? `${min} to ${max}`;
    throw new Refusal(
      'window_mismatch',
      `The window’s start and end are not the first and last of ${count} ${timeframe} candles of ${ticker}.`,
    );
  }
  if (available < length)
    throw tooShort(length, `${available} ${startT === undefined ? 'up to' : 'from'} there`);

  const start = startT === undefined ? last + 1 - length : first;
  const ends = { startT: times[start], endT: times[start + length - 1] };
  return { window: { symbolId, timeframe, ...ends, length, horizon }, start };
}
