import type { Alert } from '@echoes/core';
import { beyondAllowance } from '@/lib/alertAllowance';
import { fetchAlerts, putAlert, registerDevice } from '@/services/api/alerts';
import { isTransient } from '@/services/api/failure';
import { currentAccess } from '@/services/billing/subscription';
import { push } from '@/services/push';
import { drainInbox } from '@/services/push/localPush';
import { hasAlerts, useAlertLedger, withLedger, writeAlert, writeLedger } from './ledger';
import { receiveEvent } from './receive';

push.onReceive(receiveEvent);

/** Collects what has fired, and brings the device's alerts and the server's into agreement. */
export async function syncAlerts(): Promise<void> {
  if (!(await withLedger(() => Promise.resolve(hasAlerts(useAlertLedger.getState()))))) return;
  try {
    await drainInbox();
  } finally {
    await withLedger(reconcileAlerts);
  }
}

/** The server's word stands on the alerts that it has, and it is sent those that it lacks. */
export async function reconcileAlerts(): Promise<void> {
  const ledger = useAlertLedger.getState();
  if (!hasAlerts(ledger)) return;
  const { alerts: held } = await fetchAlerts();
  const heldIds = new Set(held.map(({ id }) => id));
  const lacking = ledger.alerts.filter(({ id }) => !heldIds.has(id));
  await writeLedger({
    alerts: [...held, ...lacking],
    inDoubt: false,
    // A server that lost alerts may have lost the token too.
    registeredToken: lacking.length > 0 ? null : ledger.registeredToken,
  });
  for (const alert of lacking) await writeAlert(await resend(alert));

  const { alerts, registeredToken } = useAlertLedger.getState();
  for (const alert of beyondAllowance(alerts, await currentAccess())) {
    await writeAlert(await putAlert({ ...alert, active: false }));
  }

  const pushToken = await push.getToken();
  if (alerts.length > 0 && pushToken !== registeredToken) {
    await registerDevice({ pushToken });
    await writeLedger({ registeredToken: pushToken });
  }
}

async function resend(alert: Alert): Promise<Alert> {
  try {
    return await putAlert(alert);
  } catch (error) {
    if (isTransient(error)) throw error;
    // The server can no longer watch it, as when its symbol has left the archive.
    return { ...alert, active: false, state: 'expired' };
  }
}
