// The one way that the app stores anything of the user's: `{ version, state }` as JSON, checked when read.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { z } from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

const recordSchema = z.looseObject({ version: z.number().int() });
type StoredRecord = z.infer<typeof recordSchema>;

export interface StoredFormat<State> {
  /** A new field needs only a default here. Any other change takes a new version and a migration. */
  schema: z.ZodType<State>;
  version: number;
  /** Each takes a record of the version that it is listed under, and gives the state of the next. */
  migrations?: Record<number, (record: StoredRecord) => unknown>;
}

export function encodeStored<State>({ version }: StoredFormat<State>, state: State): string {
  return JSON.stringify({ version, state });
}

/** Null for a record that is missing, damaged or from a later release. */
export function decodeStored<State>(format: StoredFormat<State>, text: string | null): State | null {
  try {
    let record = recordSchema.parse(JSON.parse(text ?? ''));
    while (record.version !== format.version) {
      const migrate = format.migrations?.[record.version];
      if (!migrate) return null;
      record = { version: record.version + 1, state: migrate(record) };
    }
    return format.schema.parse(record.state);
  } catch {
    return null;
  }
}

interface StoreOptions<State> extends StoredFormat<State> {
  initial: NoInfer<State>;
  /** What outlives a deletion of the user's data. */
  kept?: (state: State) => Partial<NoInfer<State>>;
}

/** Its `setState` returns a promise of the write. */
type StoredState<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

const registered: { load(): Promise<void> | void; erase(): Promise<void> }[] = [];

/** A small store that AsyncStorage keeps under `echoes.<name>`. */
export function createStoredState<State extends object>(
  name: string,
  { initial, kept, ...format }: StoreOptions<State>,
): StoredState<State> {
  const key = `echoes.${name}`;
  const unreadableKey = `${key}.unreadable`;
  const store = create<State>()(
    persist(() => initial, {
      name: key,
      storage: {
        async getItem() {
          const text = await AsyncStorage.getItem(key);
          const state = decodeStored(format, text);
          // The store starts afresh, and its next write must not destroy what could not be read.
          if (text !== null && state === null) await AsyncStorage.setItem(unreadableKey, text);
          return state && { state };
        },
        setItem: (_key, { state }) => AsyncStorage.setItem(key, encodeStored(format, state)),
        removeItem: () => AsyncStorage.removeItem(key),
      },
      skipHydration: true,
      // Loading again what is already in memory renders nothing.
      merge: (stored, current) => replaceEqualDeep(current, (stored as State | undefined) ?? current),
    }),
  );
  registered.push({
    load: store.persist.rehydrate,
    async erase() {
      await store.setState((state) => ({ ...initial, ...kept?.(state) }), true);
      await AsyncStorage.removeItem(unreadableKey);
    },
  });
  // A second tab would otherwise spend the free search again, or write back what the first has erased.
  if (Platform.OS === 'web')
    addEventListener('storage', (event) => event.key === key && void store.persist.rehydrate());
  return store;
}

export async function loadStoredState(): Promise<void> {
  await Promise.all(registered.map(async (store) => store.load()));
}

export async function eraseStoredState(): Promise<void> {
  await Promise.all(registered.map((store) => store.erase()));
}
