import { patternWindowSchema, type PatternWindow } from '@echoes/core';
import { openSettings } from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';
import * as Notifications from 'expo-notifications';

interface NotificationMessage {
  id: string;
  title: string;
  body: string;
  /** What a tap opens. */
  window: PatternWindow;
}

/** The platform's own notifications. */
export interface SystemNotifications {
  /** `askable`: not granted, but a request would still prompt the user. */
  permission(): Promise<'granted' | 'askable' | 'denied'>;
  requestPermission(): Promise<void>;
  /** Null where the platform lets no app open them. */
  openSettings: (() => Promise<void>) | null;
  show(message: NotificationMessage): Promise<void>;
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onTap(handler: (window: PatternWindow) => void): () => void;
}

const CHANNEL_ID = 'alerts';

/** Android shows neither a notification nor the permission prompt until the app has a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('tabs.Alerts'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const systemNotifications: SystemNotifications = {
  async permission() {
    // Android 13 reports "denied" before it has ever asked, so the status alone cannot tell.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },

  async requestPermission() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },

  openSettings,

  async show({ id, title, body, window }) {
    // Without a handler, a notification that arrives while the app is in front is dropped.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: window },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    const take = (response: Notifications.NotificationResponse | null): void => {
      if (response === null) return;
      Notifications.clearLastNotificationResponse();
      const { data: window } = patternWindowSchema.safeParse(response.notification.request.content.data);
      if (window) handler(window);
    };
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
