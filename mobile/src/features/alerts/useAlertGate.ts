import { ACCESS, type Alert } from '@echoes/core';
import { useGate } from '@/hooks/useGate';
import { upgradeNeeded } from '@/lib/alertAllowance';
import { useAlertLedger } from '@/services/alerts/ledger';
import { useSubscription } from '@/services/billing/subscription';

type AlertGate = (alert: Pick<Alert, 'timeframe'> & { id?: string }, turnOn: () => void) => void;

/** Turns an alert on if the user's tier has room for it, and otherwise opens the Paywall. */
export function useAlertGate(): AlertGate {
  const gate = useGate();
  return (alert, turnOn) => {
    const access = ACCESS[useSubscription.getState().tier];
    const reason = upgradeNeeded(alert, useAlertLedger.getState().alerts, access);
    gate(reason === null, reason ?? 'alerts', turnOn);
  };
}
