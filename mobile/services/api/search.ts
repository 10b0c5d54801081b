import {
  matchResponseSchema,
  MINUTE_MS,
  NDJSON_TYPE,
  recordProgressSchema,
  recordResponseSchema,
  shapeResponseSchema,
  summariesResponseSchema,
  type MatchRequest,
  type MatchResponse,
  type RecordProgress,
  type RecordRequest,
  type RecordResponse,
  type ShapeRequest,
  type ShapeResponse,
  type SummariesResponse,
} from '@echoes/core';
import { callServer } from './client';

export function fetchMatches(data: MatchRequest, signal?: AbortSignal): Promise<MatchResponse> {
  return callServer({ method: 'POST', url: '/match', data, signal }, matchResponseSchema);
}

export function fetchShapeMatches(data: ShapeRequest, signal?: AbortSignal): Promise<ShapeResponse> {
  return callServer({ method: 'POST', url: '/shape', data, signal }, shapeResponseSchema);
}

export function fetchSummaries(symbolIds: string[], signal?: AbortSignal): Promise<SummariesResponse> {
  return callServer(
    { url: '/summaries', params: { symbolIds: symbolIds.join() }, signal },
    summariesResponseSchema,
  );
}

/** Undefined unless the last line is whole JSON. */
function parseLastLine(text = ''): unknown {
  try {
    return JSON.parse(text.trimEnd().split('\n').at(-1)!);
  } catch {
    return undefined;
  }
}

/** The server sends lines of progress, and the answer as its last line. */
export function fetchRecord(
  data: RecordRequest,
  onProgress: (progress: RecordProgress) => void,
  signal?: AbortSignal,
): Promise<RecordResponse> {
  return callServer(
    {
      method: 'POST',
      url: '/record',
      data,
      signal,
      headers: { Accept: NDJSON_TYPE },
      // It is up to 200 searches.
      timeout: 2 * MINUTE_MS,
      responseType: 'text',
      transformResponse: (body: unknown) => (typeof body === 'string' ? parseLastLine(body) : body),
      onDownloadProgress({ event }) {
        const request = (event as { target: XMLHttpRequest | null }).target;
        const progress = recordProgressSchema.safeParse(parseLastLine(request?.responseText)).data;
        if (progress) onProgress(progress);
      },
    },
    recordResponseSchema,
  );
}
