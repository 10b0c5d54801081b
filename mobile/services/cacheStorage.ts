import Storage from 'expo-sqlite/kv-store';

/** The query persister needs synchronous calls, which AsyncStorage lacks. */
export const cacheStorage = {
  getItem: (key: string): string | null => Storage.getItemSync(key),
  setItem: (key: string, value: string): void => Storage.setItemSync(key, value),
  removeItem: (key: string): void => void Storage.removeItemSync(key),
};
