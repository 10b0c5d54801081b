// A change is made on the server first. One that fails there is not made on the device either.
import { ALERT_STRENGTH, type Alert } from '@echoes/core';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { deleteAlert, putAlert } from '@/services/api/alerts';
import { ApiFailure } from '@/services/api/failure';
import { currentAccess } from '@/src/features/premium';
import { useAlertStore, withAlertStore, writeAlert, writeAlertStore } from './alertStore';
import { findDuplicate, upgradeNeeded, type AlertDraft } from './allowance';
import { askPermissionOnce } from './permission';
import { reconcileAlerts } from './sync';

function changeAlerts(change: (alerts: Alert[]) => Promise<void>): Promise<void> {
  return withAlertStore(async () => {
    if (!onlineManager.isOnline()) throw new ApiFailure('offline');
    if (useAlertStore.getState().inDoubt) await reconcileAlerts();
    await change(useAlertStore.getState().alerts);
  });
}

async function send(alert: Alert): Promise<void> {
  // The screens offer Premium before this. Two quick taps can both get past them.
  if (alert.active && upgradeNeeded(alert, useAlertStore.getState().alerts, await currentAccess())) {
    throw new ApiFailure('alert_limit', 422);
  }
  await writeAlertStore({ inDoubt: true });
  await writeAlert(await putAlert(alert));
  await writeAlertStore({ inDoubt: false });
}

/** Adding an alert that the device already has turns that one on. */
export function addAlert(draft: AlertDraft): Promise<void> {
  return changeAlerts(async (alerts) => {
    await askPermissionOnce();
    const fresh: Alert = {
      id: randomUUID(),
      workspaceId: null,
      direction: 'either',
      minStrength: ALERT_STRENGTH.default,
      window: null,
      filters: {},
      matchId: null,
      pauseAt: null,
      active: true,
      state: 'watching',
      lastFiredAt: null,
      createdAt: new Date().toISOString(),
      ...draft,
    };
    await send({ ...(findDuplicate(draft, alerts) ?? fresh), active: true });
  });
}

export function switchAlert(id: string, active: boolean): Promise<void> {
  return changeAlerts(async (alerts) => {
    const alert = alerts.find((candidate) => candidate.id === id);
    if (alert) await send({ ...alert, active });
  });
}

export function removeAlert(id: string): Promise<void> {
  return changeAlerts(async (alerts) => {
    await deleteAlert(id);
    await writeAlertStore({ alerts: alerts.filter((alert) => alert.id !== id) });
  });
}
