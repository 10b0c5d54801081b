import { ACCESS, type Alert } from '@echoes/core';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useGate, useSubscription } from '@/src/features/premium';
import { hasAlerts, useAlertStore } from './alertStore';
import { upgradeNeeded, type AlertDraft } from './allowance';
import { addAlert, removeAlert, switchAlert } from './changes';
import { notificationsOffQuery } from './permission';
import { syncAlerts } from './sync';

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

type AlertGate = (alert: Pick<Alert, 'timeframe'> & { id?: string }, turnOn: () => void) => void;

/** Turns an alert on if the user's tier has room for it, and otherwise opens the Paywall. */
export function useAlertGate(): AlertGate {
  const gate = useGate();
  return (alert, turnOn) => {
    const access = ACCESS[useSubscription.getState().tier];
    const reason = upgradeNeeded(alert, useAlertStore.getState().alerts, access);
    gate(reason === null, reason ?? 'alerts', turnOn);
  };
}
