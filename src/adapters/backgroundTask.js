import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

// The system holds a registration under this name from version 1, so it cannot change.
const TASK_NAME = 'bookEarnings';
const MINIMUM_INTERVAL_MIN = 15;

export const backgroundTask = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};

/** Must run as the bundle loads, because a background launch mounts no component. */
export function defineBackgroundTask(task) {
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}
