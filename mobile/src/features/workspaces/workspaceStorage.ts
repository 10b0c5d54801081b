import AsyncStorage from '@react-native-async-storage/async-storage';

/** Where workspaces are kept. */
export const workspaceStorage = {
  keys: (): Promise<readonly string[]> => AsyncStorage.getAllKeys(),
  async read(keys: string[]): Promise<(string | null)[]> {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  write: (entries: [string, string][]): Promise<void> => AsyncStorage.multiSet(entries),
  remove: (keys: string[]): Promise<void> => AsyncStorage.multiRemove(keys),
};
