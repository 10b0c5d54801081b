import { queryOptions } from '@tanstack/react-query';
import { queryCache } from '@/services/queryCache';
import { useAlertStore, writeAlertStore } from './alertStore';
import { push } from './push';
import { systemNotifications } from './systemNotifications';

/** True when only the system's settings can turn notifications on, since the app asks just once. */
export const notificationsOffQuery = queryOptions({
  queryKey: ['notificationsOff'],
  async queryFn() {
    const permission = await systemNotifications.permission();
    return permission === 'denied' || (permission === 'askable' && useAlertStore.getState().permissionAsked);
  },
  staleTime: 0,
});

/** Does not wait for the answer, because the alert is made either way. Call it within `withAlertStore`. */
export async function askPermissionOnce(): Promise<void> {
  if (useAlertStore.getState().permissionAsked) return;
  await writeAlertStore({ permissionAsked: true });
  void Promise.allSettled([push.requestPermission()]).then(() =>
    queryCache.invalidateQueries({ queryKey: notificationsOffQuery.queryKey }),
  );
}
