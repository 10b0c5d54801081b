import type { MatchResponse, PatternWindow } from '@echoes/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { DURATION_MS } from '@/constants/tokens';
import { failureCode } from '@/services/api/failure';
import { queryCache } from '@/services/queryCache';
import { refreshSeries } from './candles';
import { matchesQuery } from './matches';

/** Searches in the background. Moving on to another window, or to none, cancels a search under way. */
export function useLiveEchoes(window: PatternWindow | null): UseQueryResult<MatchResponse> {
  return useQuery(window ? matchesQuery(window) : { queryKey: ['noWindow'], queryFn: skipToken });
}

interface FindEchoes {
  /** Calls back once the answer is in the cache. It joins a background search that is under way. */
  find: (onFound: () => void) => void;
  slow: boolean;
  error: unknown;
}

/**
 * A search that the user asked for, forgotten as soon as `window` changes. Most answers are quick, so unlike
 * a mutation it renders nothing while it waits, until it is slow enough to need a spinner.
 */
export function useFindEchoes(window: PatternWindow | null): FindEchoes {
  const [trouble, setTrouble] = useState<{ window: PatternWindow; error: unknown } | null>(null);
  const awaited = useRef<PatternWindow | null>(null);
  useEffect(() => () => void (awaited.current = null), [window]);

  const find = (onFound: () => void): void => {
    if (!window || awaited.current) return;
    awaited.current = window;
    const spinner = setTimeout(() => setTrouble({ window, error: null }), DURATION_MS.normal);
    const settle = (error: unknown): void => {
      clearTimeout(spinner);
      const wanted = awaited.current === window;
      if (wanted) awaited.current = null;
      setTrouble((now) => (wanted && error ? { window, error } : now?.window === window ? null : now));
      if (wanted && !error) onFound();
      if (failureCode(error) === 'window_mismatch') refreshSeries(window);
    };
    queryCache.fetchQuery(matchesQuery(window)).then(() => settle(null), settle);
  };
  const current = trouble?.window === window ? trouble : null;
  return { find, slow: current !== null && !current.error, error: current?.error };
}
