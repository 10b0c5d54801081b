import type { PatternWindow, Timeframe } from '@echoes/core';
import { useQuery } from '@tanstack/react-query';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfDay } from 'date-fns/endOfDay';
import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { candleClock, formatCandleDate, formatLocalDay } from '@/lib/format';
import { priceAge } from '@/lib/priceAge';
import { fetchCandles } from '@/services/api/market';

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

/** When a pending window should play out, or that its prices have stopped. Null while neither can be said. */
export function useDueText(window: PatternWindow, pending = true): string | null {
  const { symbolId, timeframe, endT } = window;
  // A weekly candle is over a week old while it is still the newest.
  const series = { symbolId, timeframe: timeframe === '1w' ? '1d' : timeframe };
  const { data: lastT } = useQuery({
    queryKey: ['newestCandleTime', series],
    queryFn: async ({ signal }) => (await fetchCandles({ ...series, limit: 1 }, signal)).candles[0].t,
    enabled: useIsOnline() && pending && priceAge(endT) !== null,
  });
  if (!pending) return null;
  if (lastT !== undefined && priceAge(lastT) !== null)
    return t('saved.stopped', { day: formatCandleDate(lastT, series.timeframe) });
  return isPast(endOfDay(lastCandleOpens(window))) ? null : t('saved.due', { day: formatHorizonDay(window) });
}
