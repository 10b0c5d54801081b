// Expo's own JavaScript runs here, over stand-ins for its native modules that follow their Swift and Kotlin:
// EmitterModule and NotificationsEmitter for a tap, and the task manager's event for a background launch.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { transport } from '@/services/api/client';
import { poll, serverWith } from './support/alerts';
import { launchApp } from './support/app';
import { phone } from './support/notifications';
import { LATEST_WINDOW } from './support/workspaces';
import { fakeMatches } from '../../testing/fake-server';

/** An event that has no listener yet is lost, as in expo-modules-core. */
function mockNativeModule(members) {
  const listeners = new Set<{ name; listener }>();
  const module = {
    __expo_module_name__: 'StandIn',
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (name, body) =>
      [...listeners].filter((entry) => entry.name === name).map(({ listener }) => listener(body)),
    ...members,
  };
  return { __esModule: true, default: module };
}

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-task-manager', () => jest.requireActual('expo-task-manager'));
jest.mock('expo-background-task', () => jest.requireActual('expo-background-task'));
jest.mock('expo-notifications', () => ({
  ...require('./support/notifications').notificationsModule,
  ...jest.requireActual('expo-notifications/build/NotificationsEmitter'),
}));
jest.mock('expo-task-manager/build/ExpoTaskManager', () =>
  mockNativeModule({
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (name) => mockTasks.has(name),
    unregisterTaskAsync: async (name) => mockTasks.delete(name),
    notifyTaskFinishedAsync: jest.fn(),
  }),
);
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () =>
  mockNativeModule({
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name, options) => mockTasks.set(name, options),
    unregisterTaskAsync: async (name) => mockTasks.delete(name),
  }),
);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () =>
  mockNativeModule({
    getLastNotificationResponse: () => mockLastResponse,
    clearLastNotificationResponse: () => (mockLastResponse = null),
  }),
);

const [SUCCESS, FAILED] = [1, 2];
const mockTasks = new Map();
let mockLastResponse = null;
afterEach(() => mockTasks.clear());

/** Android hands the data back as text. */
function tap({ identifier, content: { data } }) {
  const dataString = JSON.stringify(data);
  const content = Platform.OS === 'android' ? { dataString } : { data: JSON.parse(dataString) };
  mockLastResponse = { notification: { request: { identifier, content } } };
  require('expo-notifications/build/NotificationsEmitterModule').default.emit(
    'onDidReceiveNotificationResponse',
    mockLastResponse,
  );
}

/** Loads the bundle afresh, mounts nothing, and runs the registered task. Only the phone's own state is shared. */
async function launchInBackground() {
  const shared = { '@react-native-async-storage/async-storage': AsyncStorage };
  for (const name of ['react', 'react-native', 'expo-secure-store', 'expo-notifications'])
    shared[name] = require(name);
  let taskManager;
  jest.isolateModules(() => {
    for (const [name, module] of Object.entries(shared)) jest.doMock(name, () => module);
    require('../index');
    const fresh = require('@/services/api/client').transport;
    expect(fresh).not.toBe(transport);
    fresh.defaults.adapter = transport.defaults.adapter;
    taskManager = require('expo-task-manager/build/ExpoTaskManager').default;
  });
  const [taskName] = mockTasks.keys();
  await Promise.all(taskManager.emit(taskManager.EVENT_NAME, { executionInfo: { eventId: '1', taskName } }));
  return taskManager.notifyTaskFinishedAsync.mock.lastCall[1].result;
}

async function closeAppWithAlert() {
  phone.permission = 'granted';
  const addedOn = { filters: { earlierOnly: true }, matchId: fakeMatches(40, 20)[2].id };
  const server = await serverWith({ type: 'outcome', window: LATEST_WINDOW, ...addedOn });
  await launchApp({ server });
  await poll();
  screen.unmount();
  phone.inFront = false;
  return server;
}

it('notifies from a background launch, and a tap then starts the app on that echo, once', async () => {
  const server = await closeAppWithAlert();
  expect([...mockTasks.values()]).toEqual([{ minimumInterval: 15 }]);
  server.alerts.playOut(2.5);
  expect(await launchInBackground()).toBe(SUCCESS);
  expect(phone.shown).toMatchObject([{ content: { title: 'BTC 1d played out: ▲\u00a02.5%' } }]);
  expect(server.alerts.inbox.size).toBe(0);

  tap(phone.shown[0]);
  await launchApp({ server });
  await screen.findByRole('heading', { name: /^Echo 3/ });
  expect(server.requests.findLast(({ path }) => path === '/match').body).toEqual({
    ...LATEST_WINDOW,
    filters: { earlierOnly: true },
  });

  screen.unmount();
  await launchApp({ server });
  await poll();
  expect(screen.queryByRole('heading', { name: /^Echo 3/ })).toBeNull();
});

it('reports a background run that the server refused, and stays registered', async () => {
  const server = await closeAppWithAlert();
  server.rateLimited = true;
  expect([await launchInBackground(), mockTasks.size]).toEqual([FAILED, 1]);
});

it('opens a notification that 0.2.0 showed, when the system reports its tap after the launch', async () => {
  await launchApp();
  await act(async () => tap({ identifier: 'earlier', content: { data: LATEST_WINDOW } }));
  expect(await screen.findByRole('heading', { name: /^Echo 1/ })).toBeOnTheScreen();
});
