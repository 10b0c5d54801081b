// Makes sound candles of one instrument's rows: in order, once each, closed, and repaired.
import { DAY_MS, HOUR_MS, type SymbolKind } from '@echoes/core';
import { makeColumns, sliceColumns, type CandleColumns } from '../../archive/columns';
import type { StoredTimeframe } from '../../archive/timeframes';
import { BadFile } from '../badFile';
import type { Rows } from '../reading/collector';
import type { Tally } from '../tally';
import { foldOffGrid, rollUpToHours } from './hours';
import { checkWeekdays, instants, tradingDates } from './openingTimes';
import { isFinerThanHours, spacingOf } from './spacing';

/** Beyond this share of times with two different closes, the rows are not one series with corrections. */
const MAX_CORRECTED_SHARE = 0.1;
/** Far outside any price, and far inside what the search's sums of squares can hold. */
const PRICE_RANGE = { min: 1e-30, max: 1e30 };

interface SeriesFacts {
  kind: SymbolKind;
  timeframe: StoredTimeframe;
  zone: string | undefined;
  now: number;
}

export interface FileCandles {
  candles: CandleColumns;
  /** The first candle was rolled up from only the later part of its hour. */
  partialStart: boolean;
}

export function toFileCandles(rows: Rows, facts: SeriesFacts, tally: Tally): FileCandles {
  const { kind, timeframe, zone, now } = facts;
  const { wall: walls, offset: offsets } = rows;
  if (timeframe === '1d' && kind === 'stock' && zone === undefined) checkWeekdays(walls, offsets);
  const times = (timeframe === '1d' ? tradingDates : instants)(walls, offsets, zone);
  let candles = repaired(rows, times, usableRows(rows, times, tally), tally);
  const firstRow = candles.t[0];
  if (timeframe === '1h' && candles.t.length > 0) {
    const spacing = spacingOf(times);
    const finer = isFinerThanHours(spacing) && !isOneStrayBar(times);
    candles = finer ? rollUpToHours(candles, spacing, kind, tally) : foldOffGrid(candles, tally);
  }
  const length = timeframe === '1d' ? DAY_MS : HOUR_MS;
  const closed = candles.t.findLastIndex((time) => time + length <= now) + 1;
  tally.stillOpen += candles.t.length - closed;
  return { candles: sliceColumns(candles, 0, closed), partialStart: firstRow > candles.t[0] };
}

/** A few hourly rows that end on a stray bar have a short gap too, but only the one. */
function isOneStrayBar(times: Float64Array): boolean {
  return times.length < 6 && times.toSorted().some((time, i, sorted) => time - sorted[i - 1] === HOUR_MS);
}

/** The rows with a positive close, oldest first. Of those with the same time, the last in the file counts. */
function usableRows(rows: Rows, times: Float64Array, tally: Tally): Uint32Array {
  let order = new Uint32Array(rows.wall.length);
  let count = 0;
  let ascending = true;
  for (let row = 0; row < rows.wall.length; row++) {
    if (!(rows.close[row] > 0) || rows.adjusted[row] <= 0) continue;
    if (count > 0 && times[row] <= times[order[count - 1]]) ascending = false;
    order[count++] = row;
  }
  tally.noClose += rows.wall.length - count;
  order = order.subarray(0, count);
  if (ascending) return order;

  order.sort((a, b) => times[a] - times[b] || a - b);
  const corrections: number[] = [];
  const kept = order.filter((row, i) => {
    const next = order[i + 1];
    if (times[next] !== times[row]) return true;
    if (rows.close[next] !== rows.close[row]) corrections.push(i);
    return false;
  });
  if (corrections.length > Math.max(1, MAX_CORRECTED_SHARE * kept.length)) {
    const [first, second] = [0, 1].map((step) => rows.line[order[corrections[0] + step]]);
    throw new BadFile(
      `it has the time of line ${first} and another close, as do ${corrections.length - 1} more rows. ` +
        'Several instruments need a ticker column, and intraday candles need their time of day.',
      second,
    );
  }
  tally.repeated += count - kept.length;
  return kept;
}

function repaired(rows: Rows, times: Float64Array, order: Uint32Array, tally: Tally): CandleColumns {
  const candles = makeColumns(() => new Float64Array(order.length));
  const { t, o, h, l, c, v } = candles;
  let firstAdjusted: number | undefined;
  for (let i = 0; i < order.length && firstAdjusted === undefined; i++) {
    if (rows.adjusted[order[i]] > 0) firstAdjusted = order[i];
  }
  let factor = firstAdjusted === undefined ? 1 : rows.adjusted[firstAdjusted] / rows.close[firstAdjusted];
  for (let i = 0; i < order.length; i++) {
    const row = order[i];
    const close = rows.close[row];
    const high = rows.high[row];
    const low = rows.low[row];
    let open = rows.open[row];
    if (!(open > 0)) {
      open = close;
      tally.noOpen++;
    }
    const top = Math.max(open, close, high > 0 ? high : close, low > 0 ? low : close);
    const bottom = Math.min(open, close, high > 0 ? high : close, low > 0 ? low : close);
    if (top !== high || bottom !== low) tally.range++;

    const adjusted = rows.adjusted[row];
    if (adjusted > 0) factor = adjusted / close;
    else if (firstAdjusted !== undefined) tally.noAdjustment++;
    t[i] = times[row];
    c[i] = adjusted > 0 ? adjusted : close * factor;
    o[i] = open === close ? c[i] : open * factor;
    h[i] = Math.max(top === close ? 0 : top * factor, o[i], c[i]);
    l[i] = Math.min(bottom === close ? Infinity : bottom * factor, o[i], c[i]);
    const volume = rows.volume[row];
    v[i] = volume >= 0 && volume <= PRICE_RANGE.max ? volume : NaN;
    if (!(l[i] >= PRICE_RANGE.min && h[i] <= PRICE_RANGE.max)) {
      throw new BadFile('a price is too large or too small to be one.', rows.line[row]);
    }
  }
  return candles;
}
