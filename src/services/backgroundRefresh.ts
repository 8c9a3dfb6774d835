import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

export interface BackgroundRefresh {
  /** Call while the entry module loads: the system can start the task without mounting React. */
  defineTask(task: () => Promise<void>): void;
  enable(): Promise<void>;
  disable(): Promise<void>;
}

const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MINUTES = 15;

export const expoBackgroundRefresh: BackgroundRefresh = {
  defineTask(task) {
    TaskManager.defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
  enable: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  disable: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
