// Makes sound candles of one instrument's rows: in order, once each, closed, and repaired.
import { DAY_MS, HOUR_MS, MINUTE_MS, type SymbolKind } from '@echoes/core';
import { makeColumns, sliceColumns, type CandleColumns } from '../../archive/columns';
import { floorTo, type StoredTimeframe } from '../../archive/timeframes';
import { BadFile } from '../badFile';
import type { Rows } from '../reading/collector';
import type { PriceTable } from '../reading/table';
import type { Tally } from '../tally';
import { withoutFillers } from './fillers';
import { foldOffGrid, rollUpToHours } from './hours';
import { instants } from './openingTimes';
import { isFinerThanHours, spacingOf } from './spacing';
import { tradingDates } from './tradingDates';

/** Beyond this share of times with two different closes, the rows are not one series with corrections. */
const MAX_CORRECTED_SHARE = 0.1;
/** Far outside any price, and far inside what the search's sums of squares can hold. */
const PRICE_RANGE = { min: 1e-30, max: 1e30 };

/** CoinGecko's earlier rows hold their own date's close, as Yahoo's closes of BTC, ETH, XRP and DOGE show. */
const FIRST_SNAPSHOT_T = Date.UTC(2018, 0, 30);

interface SeriesFacts {
  kind: SymbolKind;
  timeframe: StoredTimeframe;
  zone: string | undefined;
  now: number;
  /** The table that the rows come from, and its longest series. */
  table: PriceTable;
  longest: Rows;
}

export interface FileCandles {
  candles: CandleColumns;
  /** The first candle was rolled up from only the later part of its hour. */
  partialStart: boolean;
}

export function toFileCandles(rows: Rows, facts: SeriesFacts, tally: Tally): FileCandles {
  const { kind, timeframe, now, table } = facts;
  const length = timeframe === '1d' ? DAY_MS : HOUR_MS;
  const times = openingTimes(rows, facts, length, tally);
  const usable = usableRows(rows, times, table, tally);
  const traded = kind === 'stock' ? withoutFillers(rows, times, usable, timeframe) : usable;
  tally.filler += usable.length - traded.length;
  let candles = repaired(rows, times, traded, tally);
  const firstRow = candles.t[0];
  if (timeframe === '1h' && candles.t.length > 0) {
    const spacing = spacingOf(times);
    const finer = isFinerThanHours(spacing) && !isOneStrayBar(times);
    candles = finer ? rollUpToHours(candles, spacing, kind, tally) : foldOffGrid(candles, tally);
    if (candles.t.length === 0 && rows === facts.longest && firstRow + DAY_MS < now)
      throw new BadFile('its rows do not fill one hour.');
  }
  const closed = candles.t.findLastIndex((time) => time + length <= now) + 1;
  tally.stillOpen += candles.t.length - closed;
  return { candles: sliceColumns(candles, 0, closed), partialStart: firstRow > candles.t[0] };
}

function openingTimes(rows: Rows, facts: SeriesFacts, length: number, tally: Tally): Float64Array {
  const { timeframe, zone, table } = facts;
  if (timeframe === '1d' && !table.layout.snapshots) return tradingDates(rows, facts, tally);
  const times = instants(rows.wall, rows.offset, zone);
  if (!table.layout.snapshots) return times;
  // A snapshot's volume is that of the last 24 hours.
  if (timeframe === '1h') rows.volume.fill(NaN);
  if (isFinerThanHours(spacingOf(times))) return times;
  tally.snapshot += times.filter((time) => time >= FIRST_SNAPSHOT_T).length;
  // One taken as a period begins, or a little late, closes the period before.
  return times.map((time) => floorTo(time < FIRST_SNAPSHOT_T ? time : time - length / 6, length));
}

/** A few hourly rows that end on a stray bar have a short gap too, but only the one. */
function isOneStrayBar(times: Float64Array): boolean {
  return times.length < 6 && times.toSorted().some((time, i, sorted) => time - sorted[i - 1] === HOUR_MS);
}

/** The rows with a positive close, oldest first. Of those with the same time, the last in the file counts. */
function usableRows(rows: Rows, times: Float64Array, table: PriceTable, tally: Tally): Uint32Array {
  let order = new Uint32Array(rows.wall.length);
  let count = 0;
  let ascending = true;
  for (let row = 0; row < rows.wall.length; row++) {
    if (!(rows.close[row] > 0) || rows.adjusted[row] <= 0) continue;
    if (count > 0 && times[row] <= times[order[count - 1]]) ascending = false;
    order[count++] = row;
  }
  tally.noClose += rows.wall.length - count;
  if (count < rows.wall.length) checkSigns(rows, table);
  order = order.subarray(0, count);
  if (ascending) return order;

  order.sort((a, b) => times[a] - times[b] || a - b);
  const corrections: number[] = [];
  const kept = order.filter((row, i) => {
    const next = order[i + 1];
    if (times[next] !== times[row]) return true;
    if (rows.close[next] === rows.close[row]) return false;
    table.checkSameSecurity(rows.line[row], rows.line[next]);
    corrections.push(i);
    return false;
  });
  // With one time in all there is no series to correct, so only a small change can be a correction.
  const ratio = rows.close[order[0]] / rows.close[kept[0]];
  const allowed =
    kept.length === 1 && Math.abs(ratio - 1) > 0.1 ? 0 : Math.max(1, MAX_CORRECTED_SHARE * kept.length);
  if (corrections.length > allowed) {
    const [first, second] = [0, 1].map((step) => rows.line[order[corrections[0] + step]]);
    throw new BadFile(
      `it has the time of line ${first} and another close${corrections.length > 2 ? `, as do ${corrections.length - 1} more rows` : ''}. ` +
        (spacingOf(times) < MINUTE_MS
          ? 'These look like single trades; import candles.'
          : 'Several instruments need a ticker column, and intraday candles need their time of day.'),
      second,
    );
  }
  tally.repeated += count - kept.length;
  return kept;
}

/** Adjusting for dividends by subtraction can take early closes below zero, but returns are negative all along. */
function checkSigns({ close, line }: Rows, { layout }: PriceTable): void {
  const negative = close.filter((price) => price < 0).length;
  if (negative > (layout.namesClose ? Math.max(1, close.length / 2) : close.length / 10)) {
    throw new BadFile(
      `${negative} of its ${close.length} closes are below zero, like this one, so they are not prices.`,
      line[close.findIndex((price) => price < 0)],
    );
  }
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
