import { ERROR_STATUS, type Candle, type PatternWindow } from '@echoes/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { ApiFailure } from '@/services/api/failure';
import { fetchCandles } from '@/services/api/market';
import { cachedPages } from './candles';
import { cachedSeries } from './series';

function candlesLoadedByFrame(window: PatternWindow): Candle[] | undefined {
  const series = cachedSeries(window)?.data;
  if (!series) return undefined;
  const candles = [series, ...cachedPages(series)]
    .flatMap((page) => page.candles.filter(({ t }) => t >= window.startT && t <= window.endT))
    .sort((a, b) => a.t - b.t);
  const whole =
    candles.length === window.length && candles[0].t === window.startT && candles.at(-1)?.t === window.endT;
  return whole ? candles : undefined;
}

/** Exactly the candles of a framed window. Those that Frame has loaded need no request. */
export function useWindowCandles(window: PatternWindow): UseQueryResult<Candle[]> {
  const { symbolId, timeframe, startT: from, endT: to, length } = window;
  // One more than expected shows a mismatch without loading all that an address might span.
  const request = { symbolId, timeframe, from, to, limit: length + 1 };
  return useQuery({
    queryKey: ['windowCandles', request],
    queryFn: async ({ signal }) => {
      const { candles } = await fetchCandles(request, signal);
      if (candles.length !== length) throw new ApiFailure('window_mismatch', ERROR_STATUS.window_mismatch);
      return candles;
    },
    initialData: () => candlesLoadedByFrame(window),
    initialDataUpdatedAt: () => cachedSeries(window)?.dataUpdatedAt,
    meta: { keepNewest: 2 },
  });
}
