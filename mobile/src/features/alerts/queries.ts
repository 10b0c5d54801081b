import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { AlertDraft } from './allowance';
import { addAlert, removeAlert, switchAlert } from './changes';
import { hasAlerts, useAlertStore } from './alertStore';
import { notificationsOffQuery } from './permission';
import { syncAlerts } from './sync';
import { useSubscription } from '@/src/features/premium';

const POLL_MS = 30_000;

/** Syncs on mounting, on return to the foreground, on reconnecting, on a lapse and while the app is open. */
export function useAlertSync(): UseQueryResult<null> {
  return useQuery({
    queryKey: ['alertSync', useSubscription(({ tier }) => tier)],
    queryFn: () => syncAlerts().then(() => null),
    enabled: useAlertStore(hasAlerts),
    staleTime: 0,
    refetchInterval: POLL_MS,
    refetchIntervalInBackground: true,
  });
}

/** Asked again on return to the foreground, as from the system's settings. */
export function useNotificationsOff(): boolean {
  return useQuery(notificationsOffQuery).data ?? false;
}

export function useAddAlert(): UseMutationResult<void, Error, AlertDraft> {
  return useMutation({ mutationFn: addAlert });
}

export function useSwitchAlert(id: string): UseMutationResult<void, Error, boolean> {
  return useMutation({ mutationFn: (active: boolean) => switchAlert(id, active) });
}

export function useRemoveAlert(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: removeAlert });
}
