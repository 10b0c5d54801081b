import { patternWindowSchema } from '@echoes/core';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { SystemNotifications } from './types';

const CHANNEL_ID = 'alerts';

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
