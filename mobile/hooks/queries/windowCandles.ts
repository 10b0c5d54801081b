import { ERROR_STATUS, type Candle, type PatternWindow } from '@echoes/core';
import type { UseQueryOptions } from '@tanstack/react-query';
import { ApiFailure } from '@/services/api/failure';
import { fetchCandles } from '@/services/api/market';

/** Exactly the candles of a framed window. */
export function windowCandlesQuery(window: PatternWindow): UseQueryOptions<Candle[]> {
  const { symbolId, timeframe, startT: from, endT: to, length } = window;
  // One more than expected shows a mismatch without loading all that an address might span.
  const request = { symbolId, timeframe, from, to, limit: length + 1 };
  return {
    queryKey: ['windowCandles', request],
    queryFn: async ({ signal }) => {
      const { candles } = await fetchCandles(request, signal);
      if (candles.length !== length) throw new ApiFailure('window_mismatch', ERROR_STATUS.window_mismatch);
      return candles;
    },
    meta: { keepNewest: 2 },
  };
}
