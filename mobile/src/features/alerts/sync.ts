import type { Alert } from '@echoes/core';
import { fetchAlerts, putAlert, registerDevice } from '@/services/api/alerts';
import { failureCode, isTransient } from '@/services/api/failure';
import { billing } from '@/src/features/premium';
import { mayHaveAlerts, useAlertStore, withAlertStore, writeAlert, writeAlertStore } from './alertStore';
import { changesForPlan } from './allowance';
import { drainInbox, push } from './push';

/** Collects what has fired, and brings the device's alerts and the server's into agreement. */
export async function syncAlerts(): Promise<void> {
  if (!(await withAlertStore(() => Promise.resolve(mayHaveAlerts(useAlertStore.getState()))))) return;
  try {
    await drainInbox();
  } finally {
    await withAlertStore(reconcileAlerts);
  }
}

/** The server's word stands on the alerts that it has, and it is sent those that it lacks. */
export async function reconcileAlerts(): Promise<void> {
  const store = useAlertStore.getState();
  if (!mayHaveAlerts(store)) return;
  const { alerts: held } = await fetchAlerts();
  const heldIds = new Set(held.map(({ id }) => id));
  const lacking = store.alerts.filter(({ id }) => !heldIds.has(id));
  await writeAlertStore({
    alerts: [...held, ...lacking],
    inDoubt: false,
    everSynced: true,
    // A server that lost alerts may have lost the token too.
    registeredToken: lacking.length > 0 ? null : store.registeredToken,
  });
  for (const alert of lacking) await writeAlert(await resend(alert));

  await applyPlan();

  const { alerts, registeredToken } = useAlertStore.getState();
  const pushToken = await push.getToken();
  if (alerts.length > 0 && pushToken !== registeredToken) {
    await registerDevice({ pushToken });
    await writeAlertStore({ registeredToken: pushToken });
  }
}

export async function applyPlan(): Promise<void> {
  const changed = changesForPlan(useAlertStore.getState().alerts, await billing.getEntitlement());
  for (const alert of changed) await writeAlert(await resend(alert));
}

async function resend(alert: Alert): Promise<Alert> {
  try {
    return await putAlert(alert);
  } catch (error) {
    if (isTransient(error) || failureCode(error) === 'alert_limit') throw error;
    // The server can no longer watch it, as when its symbol has left the archive.
    return { ...alert, active: false, state: 'expired' };
  }
}
