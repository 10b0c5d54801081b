// How cached answers are stored: which of them, in what form, and how an earlier version's are read.
import {
  archiveStateSchema,
  candleSchema,
  candlesResponseSchema,
  matchResponseSchema,
  matchSchema,
  overviewResponseSchema,
  rangeOf,
  shapeResponseSchema,
  sourceWindowSchema,
  summariesResponseSchema,
  withScale,
  type MatchFilters,
  type PatternWindow,
} from '@echoes/core';
import { hashKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { filtersOf, windowOf } from '@/lib/findings';

export const FORMAT_VERSION = '2';

declare module '@tanstack/react-query' {
  interface Register {
    /** `keepNewest` stores that many queries of this kind (the key's first part) across launches. See `SCHEMAS`. */
    queryMeta: { keepNewest?: number };
  }
}

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** What each kind of query must hold to be loaded again. */
const SCHEMAS: Partial<Record<string, z.ZodType>> = {
  series: candlesResponseSchema.loose(),
  candles: candlesResponseSchema,
  overview: overviewResponseSchema,
  windowCandles: z.array(candleSchema),
  matches: matchResponseSchema,
  shapes: shapeResponseSchema,
  latestSummaries: summariesResponseSchema.shape.summaries,
  archive: archiveStateSchema,
};

/** Bounds what is stored, because it is written on the JavaScript thread. */
export function serializeNewest(client: PersistedClient): string {
  const seen = new Map<unknown, number>();
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [kind], meta }) => {
      const newer = seen.get(kind) ?? 0;
      seen.set(kind, newer + 1);
      return newer < Number(meta?.keepNewest);
    })
    // A failed refetch leaves the data worth keeping, but not the failure.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const version1SearchSchema = z.looseObject({ matches: z.array(matchSchema), source: sourceWindowSchema });

/** Version 1 keyed a search on the filters that were off too, and had no scale, range or frequency. */
function searchFromVersion1(query: StoredQuery): StoredQuery {
  const request = query.queryKey[1] as PatternWindow & { filters: MatchFilters };
  const queryKey = ['matches', { ...request, filters: filtersOf(request.filters) }];
  const answer = version1SearchSchema.safeParse(query.state.data).data;
  if (!answer) return query;
  const matches = withScale(answer.matches, answer.source.path.slice(0, request.length));
  const data = {
    ...answer,
    window: windowOf(request),
    matches,
    range: rangeOf(matches),
    frequency: { sharePct: null },
  };
  return { ...query, queryKey, queryHash: hashKey(queryKey), state: { ...query.state, data } };
}

function fromVersion1(query: StoredQuery): StoredQuery {
  const [kind] = query.queryKey;
  if (kind === 'matches') return searchFromVersion1(query);
  if (kind !== 'series' && kind !== 'candles') return query;
  return { ...query, state: { ...query.state, data: { splitTimes: [], ...(query.state.data as object) } } };
}

/** Drops each answer that its schema refuses, which would crash its screen at every launch. */
export function deserializeValid(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  const isVersion1 = client.buster === '1';
  const queries = client.clientState.queries.flatMap((stored) => {
    const query = isVersion1 ? fromVersion1(stored) : stored;
    const data = SCHEMAS[query.queryKey[0] as string]?.safeParse(query.state.data).data;
    return data === undefined ? [] : { ...query, state: { ...query.state, data } };
  });
  return {
    ...client,
    buster: isVersion1 ? FORMAT_VERSION : client.buster,
    clientState: { mutations: [], queries },
  };
}
