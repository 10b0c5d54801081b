// Keeps the newest answers across launches.
import { DAY_MS } from '@echoes/core';
import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { cacheStorage } from './cacheStorage';

const FORMAT_VERSION = '1';
const STILL_MS = 1000;

declare module '@tanstack/react-query' {
  interface Register {
    /** `keepNewest` stores that many queries of this kind (the key's first part) across launches. */
    queryMeta: { keepNewest?: number };
  }
}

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

const storing = createSyncStoragePersister({
  storage: cacheStorage,
  key: 'echoes.cache',
  throttleTime: 0,
  serialize: serializeNewest,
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
