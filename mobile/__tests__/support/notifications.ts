// The phone's notifications and background tasks, as far as the packages' sources show them to behave.
import { Platform } from 'react-native';

const android = Platform.OS === 'android';
const tapListeners = new Set<(response) => void>();
const definedTasks = new Map();
let foregroundHandler = null;

const untouched = () => ({
  permission: 'undetermined',
  /** What the user answers to the prompt. */
  answer: 'granted',
  prompts: 0,
  inFront: true,
  /** Runs as a notification is handed to the system. */
  onShow: () => {},
  /** Every notification that was ever shown, and those that are still in the systemNotifications. */
  shown: [],
  systemNotifications: [],
  channels: new Set(),
  registeredTasks: new Set(),
  lastResponse: null,
});

export const phone = {
  ...untouched(),
  reset: () => Object.assign(phone, untouched()),
  tap(request) {
    phone.systemNotifications = phone.systemNotifications.filter((other) => other !== request);
    phone.lastResponse = { notification: { request } };
    tapListeners.forEach((listener) => listener(phone.lastResponse));
  },
  runBackgroundTasks: () => Promise.all([...phone.registeredTasks].map((name) => definedTasks.get(name)())),
};

const getPermissionsAsync = async () => ({
  // Android 13 says "denied" before it has asked, and may ask again after one refusal.
  status: android && phone.permission === 'undetermined' ? 'denied' : phone.permission,
  canAskAgain: phone.permission !== 'denied' || (android && phone.prompts === 1),
});

export const notificationsModule = {
  __esModule: true,
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  getPermissionsAsync,
  async requestPermissionsAsync() {
    if (phone.permission !== 'granted' && (!android || phone.channels.size > 0)) {
      phone.prompts += 1;
      phone.permission = phone.answer;
    }
    return getPermissionsAsync();
  },
  setNotificationChannelAsync: async (id) => phone.channels.add(id),
  setNotificationHandler: (handler) => (foregroundHandler = handler),
  async scheduleNotificationAsync(request) {
    if (phone.permission !== 'granted') throw new Error('Notifications are not allowed.');
    phone.onShow();
    if (android && !phone.channels.has(request.trigger?.channelId)) return;
    if (phone.inFront && !(await foregroundHandler?.handleNotification())?.shouldShowBanner) return;
    phone.shown.push(request);
    phone.systemNotifications.push(request);
  },
  dismissAllNotificationsAsync: async () => (phone.systemNotifications = []),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

export const taskManagerModule = { defineTask: (name, task) => definedTasks.set(name, task) };

export const backgroundTaskModule = {
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name) => phone.registeredTasks.add(name),
  unregisterTaskAsync: async (name) => phone.registeredTasks.delete(name),
};
