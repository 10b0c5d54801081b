import { useEffect } from 'react';
import { markSeen, useAlertStore } from './alertStore';
import { defineBackgroundSync, syncInBackground } from './backgroundTask';
import { useAlertSync, useOpenEvent } from './hooks';
import { push } from './push';
import { receiveEvent } from './receive';
import { systemNotifications } from './systemNotifications';

/** Call it as the bundle loads, because the system may start the background task with no screen mounted. */
export function startAlerts(): void {
  push.onReceive(receiveEvent);
  defineBackgroundSync();
}

/** Keeps events arriving on every screen, and opens a notification that is tapped. */
export function AlertWatch(): null {
  const openEvent = useOpenEvent();
  const watching = useAlertStore(({ alerts, inDoubt }) => inDoubt || alerts.length > 0);
  useAlertSync();
  useEffect(() => void syncInBackground(watching), [watching]);
  useEffect(
    () =>
      systemNotifications.onTap(({ id, alertId, window }) => {
        const { alerts, events } = useAlertStore.getState();
        markSeen(id);
        void openEvent(
          window,
          [...alerts, ...events.map(({ alert }) => alert)].find((alert) => alert.id === alertId),
        );
      }),
    [openEvent],
  );
  return null;
}
