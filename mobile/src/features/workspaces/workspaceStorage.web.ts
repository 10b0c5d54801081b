import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { workspaceStorage as phoneStorage } from './workspaceStorage';

const store = createStore('echoes', 'workspaces');

/** On the web AsyncStorage is localStorage, whose 5 MB would hold only some seventy workspaces. */
export const workspaceStorage: typeof phoneStorage = {
  keys: () => keys<string>(store),
  read: async (wanted) => (await getMany<string | undefined>(wanted, store)).map((value) => value ?? null),
  write: (entries) => setMany(entries, store),
  remove: (unwanted) => delMany(unwanted, store),
};
