import { useEffect } from 'react';
import { useAlertSync } from './queries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { syncInBackground } from './backgroundTask';
import { hasAlerts, useAlertStore } from './alertStore';
import { systemNotifications } from './systemNotifications';

/** Keeps events arriving on every screen, and opens the Echo of a notification that is tapped. */
export function AlertWatch(): null {
  const navigation = useAppNavigation();
  const watching = useAlertStore(hasAlerts);
  useAlertSync();
  useEffect(() => void syncInBackground(watching), [watching]);
  useEffect(() => systemNotifications.onTap((window) => navigation.push('Echo', window)), [navigation]);
  return null;
}
