import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { platformLogger } from '../platform-logger';

const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MIN = 6 * 60;

/** Asks the system to run `refresh` periodically. Call it at module scope: the task runs without any screen. */
export function registerBackgroundRefresh(refresh: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await refresh();
      return BackgroundTaskResult.Success;
    } catch (error) {
      platformLogger.logError('runBackgroundRefresh', error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch((error: unknown) =>
    platformLogger.logError('registerBackgroundRefresh', error),
  );
}
