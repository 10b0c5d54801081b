import { useEffect } from 'react';
import { useAlertSync } from '@/hooks/queries/alerts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { syncInBackground } from '@/services/alerts/backgroundTask';
import { hasAlerts, useAlertLedger } from '@/services/alerts/ledger';
import { tray } from '@/services/push/tray';

/** Keeps events arriving on every screen, and opens the Echo of a notification that is tapped. */
export function AlertWatch(): null {
  const navigation = useAppNavigation();
  const watching = useAlertLedger(hasAlerts);
  useAlertSync();
  useEffect(() => void syncInBackground(watching), [watching]);
  useEffect(() => tray.onTap((window) => navigation.push('Echo', window)), [navigation]);
  return null;
}
