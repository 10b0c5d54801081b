import { patternWindowSchema, type PatternWindow } from '@echoes/core';
import { openSettings } from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { windowOf } from '@/lib/findings';
import * as Notifications from 'expo-notifications';

/** What a notification keeps of its event, since it may be tapped after the app has dropped that. */
export interface EventLink {
  id: string;
  /** Missing from a notification that an earlier release showed. */
  alertId?: string;
  window: PatternWindow;
}

const dataSchema = patternWindowSchema.safeExtend({ alertId: z.string().optional() });

/** The platform's own notifications. */
export interface SystemNotifications {
  /** `askable`: not granted, but a request would still prompt the user. */
  permission(): Promise<'granted' | 'askable' | 'denied'>;
  requestPermission(): Promise<void>;
  /** Null where the platform lets no app open them. */
  openSettings: (() => Promise<void>) | null;
  show(words: { title: string; body: string }, link: EventLink): Promise<void>;
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onTap(handler: (link: EventLink) => void): () => void;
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

  async show({ title, body }, { id, alertId, window }) {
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
      content: { title, body, sound: true, data: { ...window, alertId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    const take = (response: Notifications.NotificationResponse | null): void => {
      if (response === null) return;
      Notifications.clearLastNotificationResponse();
      const { identifier, content } = response.notification.request;
      const { data } = dataSchema.safeParse(content.data);
      if (data) handler({ id: identifier, alertId: data.alertId, window: windowOf(data) });
    };
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
