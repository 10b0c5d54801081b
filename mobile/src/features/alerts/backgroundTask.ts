import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { syncAlerts } from './sync';

const TASK = 'echoes.alerts';
/** The least that Android allows. Both systems may wait much longer. */
const INTERVAL_MINUTES = 15;

// Defined as the bundle loads, because the system may start the task with no screen mounted.
defineTask(TASK, () =>
  syncAlerts().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);

export async function syncInBackground(wanted: boolean): Promise<void> {
  // Expo Go and simulators run no background tasks.
  if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
  if (wanted) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
  else await BackgroundTask.unregisterTaskAsync(TASK);
}
