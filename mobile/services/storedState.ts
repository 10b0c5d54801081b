import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Its `setState` returns a promise of the write. */
type StoredState<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

const FORMAT_VERSION = 1;
const registered: { load(): Promise<void> | void; erase(): unknown }[] = [];

/** A small store that AsyncStorage keeps under `echoes.<name>`. `kept` picks what outlives an erasure. */
export function createStoredState<State extends object>(
  name: string,
  initial: State,
  kept?: (state: State) => Partial<State>,
): StoredState<State> {
  const key = `echoes.${name}`;
  const store = create<State>()(
    persist(() => initial, {
      name: key,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      // Loading again what is already in memory renders nothing.
      merge: (stored, current) => replaceEqualDeep(current, { ...current, ...(stored as Partial<State>) }),
    }),
  );
  registered.push({
    load: store.persist.rehydrate,
    erase: () => store.setState((state) => ({ ...initial, ...kept?.(state) }), true),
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
