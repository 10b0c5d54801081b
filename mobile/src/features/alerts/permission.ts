import { queryOptions } from '@tanstack/react-query';
import { queryCache } from '@/services/queryCache';
import { useAlertStore, writeAlertStore } from './alertStore';
import { push } from './push';
import { systemNotifications } from './systemNotifications';

/** Asked again on return to the foreground, as from the system's settings. */
export const permissionQuery = queryOptions({
  queryKey: ['notificationPermission'],
  async queryFn() {
    const permission = await systemNotifications.permission();
    // The app asks just once. After that only the system's settings can turn notifications on.
    return permission === 'askable' && useAlertStore.getState().permissionAsked ? 'denied' : permission;
  },
  staleTime: 0,
});

/** Does not wait for the answer, because the alert is made either way. Call it within `withAlertStore`. */
export async function askPermissionOnce(): Promise<void> {
  if (useAlertStore.getState().permissionAsked) return;
  await writeAlertStore({ permissionAsked: true });
  void Promise.allSettled([push.requestPermission()]).then(() =>
    queryCache.invalidateQueries({ queryKey: permissionQuery.queryKey }),
  );
}
