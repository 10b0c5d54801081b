// A change is made on the server first. One that fails there is not made on the device either.
import { ALERT_STRENGTH, type Alert } from '@echoes/core';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { deleteAlert, putAlert } from '@/services/api/alerts';
import { ApiFailure, failureCode } from '@/services/api/failure';
import { billing, currentAccess } from '@/src/features/premium';
import { useAlertStore, withAlert, withAlertStore, writeAlert, writeAlertStore } from './alertStore';
import { changesForPlan, findDuplicate, isFinished, upgradeNeeded, type AlertDraft } from './allowance';
import { askPermissionOnce } from './permission';
import { applyPlan, reconcileAlerts } from './sync';

/** The server never answered, so the change may have been made or not. */
export class UnconfirmedChange extends Error {}

/** Failures that can come after the server has done its part. */
const AMBIGUOUS_FAILURES = ['offline', 'unreachable', 'internal'];

function changeAlerts<Result>(change: (alerts: Alert[]) => Promise<Result>): Promise<Result> {
  return withAlertStore(async () => {
    if (!onlineManager.isOnline()) throw new ApiFailure('offline');
    const { inDoubt, everSynced } = useAlertStore.getState();
    if (inDoubt) await resolveDoubt();
    else if (!everSynced) await reconcileAlerts();
    const result = await change(useAlertStore.getState().alerts);
    // The change stands even if this fails, and the next sync tries again.
    await applyPlan().catch(() => undefined);
    return result;
  });
}

async function resolveDoubt(): Promise<void> {
  await reconcileAlerts().catch((cause: unknown) => {
    if (useAlertStore.getState().inDoubt) throw new UnconfirmedChange('No answer came.', { cause });
  });
}

async function send(alert: Alert): Promise<void> {
  const { alerts } = useAlertStore.getState();
  const isThis = ({ id }: Alert): boolean => id === alert.id;
  // The screens offer Premium before this. Two quick taps can both get past them.
  if (alert.active && upgradeNeeded(alert, alerts, await currentAccess()))
    throw new ApiFailure('alert_limit', 422);
  const planned = changesForPlan(withAlert(alerts, alert), await billing.getEntitlement()).find(isThis);
  await writeAlertStore({ inDoubt: true });
  try {
    await writeAlert(await putAlert(planned ?? alert));
    await writeAlertStore({ inDoubt: false });
  } catch (error) {
    if (AMBIGUOUS_FAILURES.includes(failureCode(error))) await resolveDoubt();
    else await writeAlertStore({ inDoubt: false });
    if (useAlertStore.getState().alerts.find(isThis)?.active !== alert.active) throw error;
  }
}

export type AddResult = 'added' | 'existed' | 'switchedOn';

/** Adding an alert that the device already has turns that one on. */
export function addAlert(draft: AlertDraft): Promise<AddResult> {
  return changeAlerts(async (alerts) => {
    await askPermissionOnce();
    const duplicate = findDuplicate(draft, alerts);
    if (duplicate && (duplicate.active || isFinished(duplicate))) return 'existed';
    const fresh = {
      id: randomUUID(),
      workspaceId: null,
      direction: 'either',
      minStrength: ALERT_STRENGTH.default,
      window: null,
      filters: {},
      matchId: null,
      state: 'watching',
      lastFiredAt: null,
      createdAt: new Date().toISOString(),
    } as const;
    await send({ ...(duplicate ?? fresh), ...draft, active: true, pauseAt: null });
    return duplicate ? 'switchedOn' : 'added';
  });
}

export function switchAlert(id: string, active: boolean): Promise<void> {
  return changeAlerts(async (alerts) => {
    const alert = alerts.find((candidate) => candidate.id === id);
    if (alert) await send({ ...alert, active, pauseAt: null });
  });
}

export function removeAlert(id: string): Promise<void> {
  return changeAlerts(async (alerts) => {
    await deleteAlert(id);
    const rest = alerts.filter((alert) => alert.id !== id);
    // The server forgets a device that holds no alert, and its token with it.
    await writeAlertStore({ alerts: rest, ...(rest.length === 0 && { registeredToken: null }) });
  });
}
