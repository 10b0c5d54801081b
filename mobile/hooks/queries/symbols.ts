import type { ArchiveState, SymbolsResponse } from '@echoes/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { DURATION_MS } from '@/constants/tokens';
import { useDebounce } from '@/hooks/useDebounce';
import { fetchArchiveState, fetchSymbols } from '@/services/api/market';

const TYPING_PAUSE_MS = 300;

/** Searches once typing stops. With no text, the answer is the popular picks. */
export function useSymbolSearch(text: string): UseQueryResult<SymbolsResponse & { query: string }> {
  const query = useDebounce(text.trim(), TYPING_PAUSE_MS);
  // The last answer stays while the next is quick, and a slow one shows as loading.
  const waitedLong = useDebounce(query, DURATION_MS.slow) === query;
  return useQuery({
    queryKey: ['symbols', query],
    queryFn: async ({ signal }) => ({ ...(await fetchSymbols(query, signal)), query }),
    placeholderData: waitedLong ? undefined : keepPreviousData,
  });
}

export function useArchiveState(): UseQueryResult<ArchiveState> {
  return useQuery({
    queryKey: ['archive'],
    queryFn: ({ signal }) => fetchArchiveState(signal),
    meta: { keepNewest: 1 },
  });
}
