import type { PatternWindow, Timeframe } from '@echoes/core';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import { candleClock, formatLocalDay } from './format';

const STOCK_CANDLES_A_DAY: Record<Exclude<Timeframe, '1w'>, number> = { '1h': 7, '4h': 2, '1d': 1 };

function lastCandleOpens({ symbolId, timeframe, endT, horizon }: PatternWindow): Date {
  // Without its zone, the time that the chart shows is read as local, which is what date-fns counts in.
  const end = parseISO(candleClock(endT, timeframe).toISOString().slice(0, -1));
  if (timeframe === '1w') return addWeeks(end, horizon);
  if (symbolId.startsWith('stock:'))
    return addBusinessDays(end, Math.round(horizon / STOCK_CANDLES_A_DAY[timeframe]));
  return timeframe === '1d' ? addDays(end, horizon) : addHours(end, horizon * parseInt(timeframe));
}

/** About the day of the horizon's last candle. An exchange's holidays can make it later. */
export function formatHorizonDay(window: PatternWindow): string {
  return formatLocalDay(lastCandleOpens(window));
}
