// Some sources fill the time in which a market is shut with copies of the last close.
import type { StoredTimeframe } from '../../archive/timeframes';
import { SATURDAY, SUNDAY, weekdayOf } from '../reading/calendar';
import type { Rows } from '../reading/collector';

export function isFiller({ open, high, low, close, volume }: Rows, row: number): boolean {
  return volume[row] === 0 && open[row] === close[row] && high[row] === close[row] && low[row] === close[row];
}

/** `order` lists a stock's rows, oldest first. */
export function withoutFillers(
  rows: Rows,
  times: Float64Array,
  order: Uint32Array,
  timeframe: StoredTimeframe,
): Uint32Array {
  // A flat weekday without volume is a day on which nobody traded, unless the file fills its weekends too.
  const fills = (row: number): boolean =>
    isFiller(rows, row) && (timeframe === '1h' || weekdayOf(times[row]) === SATURDAY);
  if (!rows.volume.includes(0) || !order.some(fills)) return order;
  // Some weekend fillers are not quite flat.
  const isIdleWeekend = (row: number): boolean =>
    timeframe === '1d' && rows.volume[row] === 0 && [SATURDAY, SUNDAY].includes(weekdayOf(times[row]));
  const traded = order.filter((row) => !isFiller(rows, row) && !isIdleWeekend(row));
  // An index given by its closes alone is flat and has no volume either, but it moves.
  const moved = order.filter(
    (row, i) => i > 0 && isFiller(rows, row) && rows.close[row] !== rows.close[order[i - 1]],
  );
  return moved.length > (order.length - traded.length) / 2 && moved.length > traded.length ? order : traded;
}
