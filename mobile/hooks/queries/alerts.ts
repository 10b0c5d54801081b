import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { AlertDraft } from '@/lib/alertAllowance';
import { addAlert, removeAlert, switchAlert } from '@/services/alerts/changes';
import { hasAlerts, useAlertLedger } from '@/services/alerts/ledger';
import { notificationsOffQuery } from '@/services/alerts/permission';
import { syncAlerts } from '@/services/alerts/sync';
import { useSubscription } from '@/services/billing/subscription';

const POLL_MS = 30_000;

/** Syncs on mounting, on return to the foreground, on reconnecting, on a lapse and while the app is open. */
export function useAlertSync(): UseQueryResult<null> {
  return useQuery({
    queryKey: ['alertSync', useSubscription(({ tier }) => tier)],
    queryFn: () => syncAlerts().then(() => null),
    enabled: useAlertLedger(hasAlerts),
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
