import { queryOptions } from '@tanstack/react-query';
import { push } from '@/services/push';
import { tray } from '@/services/push/tray';
import { queryCache } from '@/services/queryCache';
import { useAlertLedger, writeLedger } from './ledger';

/** True when only the system's settings can turn notifications on, since the app asks just once. */
export const notificationsOffQuery = queryOptions({
  queryKey: ['notificationsOff'],
  async queryFn() {
    const permission = await tray.permission();
    return permission === 'denied' || (permission === 'askable' && useAlertLedger.getState().permissionAsked);
  },
  staleTime: 0,
});

/** Does not wait for the answer, because the alert is made either way. Call it within `withLedger`. */
export async function askPermissionOnce(): Promise<void> {
  if (useAlertLedger.getState().permissionAsked) return;
  await writeLedger({ permissionAsked: true });
  void Promise.allSettled([push.requestPermission()]).then(() =>
    queryCache.invalidateQueries({ queryKey: notificationsOffQuery.queryKey }),
  );
}
