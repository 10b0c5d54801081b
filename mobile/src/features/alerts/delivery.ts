import { useEffect } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { hasAlerts, useAlertStore } from './alertStore';
import { defineBackgroundSync, syncInBackground } from './backgroundTask';
import { useAlertSync } from './hooks';
import { push } from './push';
import { receiveEvent } from './receive';
import { systemNotifications } from './systemNotifications';

/** Call it as the bundle loads, because the system may start the background task with no screen mounted. */
export function startAlerts(): void {
  push.onReceive(receiveEvent);
  defineBackgroundSync();
}

/** Keeps events arriving on every screen, and opens the Echo of a notification that is tapped. */
export function AlertWatch(): null {
  const navigation = useAppNavigation();
  const watching = useAlertStore(hasAlerts);
  useAlertSync();
  useEffect(() => void syncInBackground(watching), [watching]);
  useEffect(() => systemNotifications.onTap((window) => navigation.push('Echo', window)), [navigation]);
  return null;
}
