import { MINUTE_MS, type RecordProgress, type RecordResponse } from '@echoes/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { SearchParams } from '@/constants/routes';
import { filtersOf } from '@/lib/findings';
import { fetchRecord } from '@/services/api/search';

interface RecordQuery {
  query: UseQueryResult<RecordResponse>;
  /** Null until the server has begun. */
  progress: RecordProgress | null;
}

/** Leaving the screen cancels the request, which stops the server's work. */
export function useRecord(search: SearchParams): RecordQuery {
  const { symbolId, timeframe, length, horizon, endT } = search;
  const request = { symbolId, timeframe, length, horizon, endT, filters: filtersOf(search) };
  const [progress, setProgress] = useState<RecordProgress | null>(null);
  const query = useQuery({
    queryKey: ['record', request],
    queryFn: ({ signal }) => fetchRecord(request, setProgress, signal).finally(() => setProgress(null)),
    staleTime: 30 * MINUTE_MS,
  });
  return { query, progress };
}
