// Native modules, mocked at their edge.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `echoes://${path}`,
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return { getItem: (key) => secrets.get(key) ?? null, setItem: (key, value) => secrets.set(key, value) };
});

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return {
    getItemSync: (key) => values.get(key) ?? null,
    setItemSync: (key, value) => values.set(key, value),
    removeItemSync: (key) => values.delete(key),
  };
});

jest.mock('expo-notifications', () => require('./notifications').notificationsModule);
jest.mock('expo-background-task', () => require('./notifications').backgroundTaskModule);
jest.mock('expo-task-manager', () => require('./notifications').taskManagerModule);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));
jest.mock('expo-file-system', () => require('./memoryFiles'));
