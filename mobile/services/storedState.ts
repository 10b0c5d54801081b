import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Its `setState` returns a promise of the write. */
export type StoredState<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

const FORMAT_VERSION = 1;
const registered: { load(): Promise<void> | void; reset(): unknown }[] = [];

/** A small store that AsyncStorage keeps under `echoes.<name>`. */
export function createStoredState<State extends object>(name: string, initial: State): StoredState<State> {
  const store = create<State>()(
    persist(() => initial, {
      name: `echoes.${name}`,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      // Loading again what is already in memory renders nothing.
      merge: (stored, current) => replaceEqualDeep(current, { ...current, ...(stored as Partial<State>) }),
    }),
  );
  registered.push({ load: store.persist.rehydrate, reset: () => store.setState(initial, true) });
  return store;
}

export async function loadStoredState(): Promise<void> {
  await Promise.all(registered.map(async (store) => store.load()));
}

export async function resetStoredState(): Promise<void> {
  await Promise.all(registered.map((store) => store.reset()));
}
