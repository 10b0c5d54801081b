import type { Horizon } from '@echoes/core';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import type { SearchParams } from '@/constants/routes';
import type { Series } from '@/hooks/queries/series';
import { useDebounce } from '@/hooks/useDebounce';
import { windowOf } from '@/lib/findings';
import { useRememberedSearch } from '@/src/features/matches';
import type { WindowAddress } from './address';
import { useRestingWindow, type Chart } from './chart/useChart';
import { useWorkletState } from './chart/useWorkletState';

/** Long enough that a run of key presses or taps makes one search. */
const REST_MS = 200;

export interface FramedSearchInput {
  chart: Chart;
  series: Series;
  horizon: Horizon;
  address: WindowAddress;
}

interface FramedSearch {
  /** Where the window last stood. Null while its candles load. */
  latest: SearchParams | null;
  /** The same, but null under a finger. */
  still: SearchParams | null;
  /** The same, once it has been still for a moment. */
  rested: SearchParams | null;
  /** Writes it to the address without waiting for it to rest. */
  writeAddress: () => void;
}

/** The search that the chart's window stands for. It keeps the address on that window. */
export function useFramedSearch({ chart, series, horizon, address }: FramedSearchInput): FramedSearch {
  const { held } = chart;
  const { symbolId, timeframe } = series;
  const window = useRestingWindow(chart);
  const moving = useWorkletState(() => {
    'worklet';
    return held.get();
  });
  const framed = useMemo(
    () => window && windowOf({ ...window, symbolId, timeframe, horizon }),
    [window, symbolId, timeframe, horizon],
  );
  const latest = useRememberedSearch(framed);
  const still = moving ? null : latest;
  const rested = useDebounce(still, REST_MS) === still ? still : null;

  // Until the user moves the window, the address keeps its date, which another timeframe may not reach.
  const opening = useRef(window);
  const newestT = series.candles.at(-1)?.t;
  useEffect(() => void (opening.current ??= window), [window]);
  const writeAddress = useCallback(() => {
    if (!window || window === opening.current) return;
    address.write({ endT: window.endT === newestT ? undefined : window.endT, length: window.length });
  }, [address, window, newestT]);
  useEffect(() => {
    if (rested) writeAddress();
  }, [rested, writeAddress]);
  return { latest, still, rested, writeAddress };
}
