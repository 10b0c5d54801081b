import { create } from 'zustand';
import { systemNotifications, useAlertStore, withAlertStore, writeAlertStore } from '@/src/features/alerts';
import { requestDeletion } from '@/services/api/alerts';
import { cachePersistence } from '@/services/cachePersistence';
import { shareTargets } from '@/src/features/export';
import { renewInstallId } from '@/services/installId';
import { queryCache } from '@/services/queryCache';
import { eraseStoredState } from '@/services/storedState';
import { eraseWorkspaces } from '@/src/features/workspaces';

/** The server has erased its records, but the device still holds some. */
export class PartialErasure extends Error {}

/** Screens that hold what the user typed or drew are keyed on this, so that a deletion clears them too. */
export const useErasureCount = create(() => 0);

/** Erases the server's records, then the device's, then takes a new identity. What the user has paid for or used up stays. */
export function eraseEverything(): Promise<void> {
  // Holding the store keeps a sync from sending the alerts back to the server that just erased them.
  return withAlertStore(async () => {
    await requestDeletion();
    try {
      await writeAlertStore(useAlertStore.getInitialState());
      await eraseWorkspaces();
      shareTargets.eraseCopies();
      await systemNotifications.clear();
      queryCache.clear();
      await cachePersistence.persister.removeClient();
      await eraseStoredState();
      renewInstallId();
    } catch (cause) {
      throw new PartialErasure('The data on this device could not be erased.', { cause });
    } finally {
      useErasureCount.setState((count) => count + 1);
    }
  });
}
