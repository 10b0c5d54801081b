import { ACCESS, type Alert } from '@echoes/core';
import { useGate, useSubscription } from '@/src/features/premium';
import { upgradeNeeded } from './allowance';
import { useAlertStore } from './alertStore';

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
