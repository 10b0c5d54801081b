import { ACCESS, type Alert, type PatternWindow } from '@echoes/core';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSingleMutation } from '@/hooks/useSingleMutation';
import { useGate, useSubscription } from '@/src/features/premium';
import { hasWorkspace } from '@/src/features/workspaces';
import { mayHaveAlerts, useAlertStore } from './alertStore';
import { upgradeNeeded, type AlertDraft } from './allowance';
import { addAlert, removeAlert, switchAlert, type AddResult } from './changes';
import { syncAlerts } from './sync';

const POLL_MS = 30_000;

/** Syncs on mounting, on return to the foreground, on reconnecting, on a change of plan and while the app is open. */
export function useAlertSync(): UseQueryResult<null> {
  const { tier, entitlement } = useSubscription();
  return useQuery({
    queryKey: ['alertSync', tier, entitlement.expiresAt],
    queryFn: () => syncAlerts().then(() => null),
    enabled: useAlertStore(mayHaveAlerts),
    staleTime: 0,
    refetchInterval: POLL_MS,
    refetchIntervalInBackground: true,
  });
}

export function useAddAlert(): UseMutationResult<AddResult, Error, AlertDraft> {
  return useSingleMutation(addAlert);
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

/** Opens what an alert was added on: its workspace while that exists, or else its echo, with its filters. */
export function useOpenEvent(): (window: PatternWindow, alert?: Alert) => Promise<void> {
  const navigation = useAppNavigation();
  return useCallback(
    async (window, alert) => {
      const id = alert?.workspaceId;
      if (id && (await hasWorkspace(id).catch(() => false))) navigation.push('Workspace', { id });
      else navigation.push('Echo', { ...window, ...alert?.filters, matchId: alert?.matchId ?? undefined });
    },
    [navigation],
  );
}
