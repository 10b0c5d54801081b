// Keeps the newest answers across launches.
import { DAY_MS } from '@echoes/core';
import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { deserializeValid, FORMAT_VERSION, serializeNewest } from './cacheFormat';
import { cacheStorage } from './cacheStorage';

const STILL_MS = 1000;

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
