import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { syncAlerts } from './sync';

const TASK = 'echoes.alerts';
/** The least that Android allows. Both systems may wait much longer. */
const INTERVAL_MINUTES = 15;

export function defineBackgroundSync(): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  defineTask(TASK, () =>
    syncAlerts().then(
      () => Success,
      () => Failed,
    ),
  );
}

export async function syncInBackground(wanted: boolean): Promise<void> {
  // Expo Go and simulators run no background tasks.
  if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
  if (wanted) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
  else await BackgroundTask.unregisterTaskAsync(TASK);
}
