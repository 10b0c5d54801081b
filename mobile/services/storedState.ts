import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type StoredState<State> = UseBoundStore<StoreApi<State>>;

const FORMAT_VERSION = 1;
const registered: { load(): Promise<void> | void; reset(): void }[] = [];

/** A small store that AsyncStorage keeps under `echoes.<name>`. */
export function createStoredState<State extends object>(name: string, initial: State): StoredState<State> {
  const store = create<State>()(
    persist(() => initial, {
      name: `echoes.${name}`,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  registered.push({ load: store.persist.rehydrate, reset: () => void store.setState(initial, true) });
  return store;
}

export async function loadStoredState(): Promise<void> {
  await Promise.all(registered.map(async (store) => store.load()));
}

export function resetStoredState(): void {
  for (const store of registered) store.reset();
}
