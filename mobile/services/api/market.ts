import {
  archiveStateSchema,
  candlesResponseSchema,
  overviewResponseSchema,
  symbolsResponseSchema,
  type ArchiveState,
  type CandlesQuery,
  type CandlesResponse,
  type OverviewResponse,
  type SeriesQuery,
  type SymbolsResponse,
} from '@echoes/core';
import { callServer } from './client';

export function fetchSymbols(q: string, signal?: AbortSignal): Promise<SymbolsResponse> {
  return callServer({ url: '/symbols', params: { q }, signal }, symbolsResponseSchema);
}

export function fetchCandles(params: CandlesQuery, signal?: AbortSignal): Promise<CandlesResponse> {
  return callServer({ url: '/candles', params, signal }, candlesResponseSchema);
}

export function fetchOverview(params: SeriesQuery): Promise<OverviewResponse> {
  return callServer({ url: '/overview', params }, overviewResponseSchema);
}

export function fetchArchiveState(signal?: AbortSignal): Promise<ArchiveState> {
  return callServer({ url: '/archive', signal }, archiveStateSchema);
}
