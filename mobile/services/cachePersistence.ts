// Keeps the newest answers across launches.
import {
  archiveStateSchema,
  candleSchema,
  candlesResponseSchema,
  DAY_MS,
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
import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { hashKey } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { filtersOf, windowOf } from '@/lib/findings';
import { cacheStorage } from './cacheStorage';

const FORMAT_VERSION = '2';
const STILL_MS = 1000;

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
function serializeNewest(client: PersistedClient): string {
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
function deserializeValid(text: string): PersistedClient {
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

const storing = createSyncStoragePersister({
  storage: cacheStorage,
  key: 'echoes.cache',
  throttleTime: 0,
  serialize: serializeNewest,
  deserialize: deserializeValid,
  retry: removeOldestQuery,
});

let unwritten: PersistedClient | null = null;
let busyUntil = 0;

/** Call it while something moves on screen. A write takes a frame or more, so it waits for a still moment. */
export function postponeCacheWrite(): void {
  busyUntil = Date.now() + STILL_MS;
}

function writeWhenStill(): void {
  if (Date.now() < busyUntil) return void setTimeout(writeWhenStill, STILL_MS);
  if (unwritten) void storing.persistClient(unwritten);
  unwritten = null;
}

export const cachePersistence: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: {
    ...storing,
    persistClient(client) {
      if (!unwritten) setTimeout(writeWhenStill, STILL_MS);
      unwritten = client;
    },
  },
  buster: FORMAT_VERSION,
  maxAge: 30 * DAY_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => !!meta?.keepNewest && state.data !== undefined,
  },
  // A stored query must outlive the default five minutes, or the next write would drop it unused.
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};
