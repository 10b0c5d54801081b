import { useAlertLedger, withLedger, writeLedger } from './alerts/ledger';
import { requestDeletion } from './api/alerts';
import { cachePersistence } from './cachePersistence';
import { outlets } from './export/outlets';
import { renewInstallId } from './installId';
import { tray } from './push/tray';
import { queryCache } from './queryCache';
import { eraseStoredState } from './storedState';
import { eraseWorkspaces } from './workspaces/store';

/** The server has erased its records, but the device still holds some. */
export class PartialErasure extends Error {}

/** Erases the server's records, then the device's, then takes a new identity. What the user has paid for or used up stays. */
export function eraseEverything(): Promise<void> {
  // Holding the ledger keeps a sync from sending the alerts back to the server that just erased them.
  return withLedger(async () => {
    await requestDeletion();
    try {
      await writeLedger(useAlertLedger.getInitialState());
      await eraseWorkspaces();
      outlets.eraseCopies();
      await tray.clear();
      queryCache.clear();
      await cachePersistence.persister.removeClient();
      await eraseStoredState();
      renewInstallId();
    } catch (cause) {
      throw new PartialErasure('The data on this device could not be erased.', { cause });
    }
  });
}
