import { showToast } from '@/services/toast';
import type { EventLink, SystemNotifications } from './systemNotifications';

// Safari on an iPhone has no notifications in a tab.
const supported = 'Notification' in globalThis;
const shown = new Set<Notification>();
const tapHandlers = new Set<(link: EventLink) => void>();

export const systemNotifications: SystemNotifications = {
  permission() {
    const permission = supported ? Notification.permission : 'denied';
    return Promise.resolve(permission === 'default' ? 'askable' : permission);
  },

  async requestPermission() {
    if (supported) await Notification.requestPermission();
  },

  openSettings: null,

  show({ title, body }, link) {
    try {
      const notification = new Notification(title, { body, tag: link.id });
      shown.add(notification);
      notification.onclose = () => shown.delete(notification);
      notification.onclick = () => {
        focus();
        notification.close();
        for (const handler of tapHandlers) handler(link);
      };
    } catch {
      // Chrome on Android grants the permission, then lets only a service worker use it.
      showToast(`${title}. ${body}`);
    }
    return Promise.resolve();
  },

  clear() {
    for (const notification of shown) notification.close();
    return Promise.resolve();
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};
