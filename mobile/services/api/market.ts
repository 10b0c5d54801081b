import {
  candlesResponseSchema,
  overviewResponseSchema,
  symbolsResponseSchema,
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
