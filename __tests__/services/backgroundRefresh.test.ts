import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { expoBackgroundRefresh } from '../../src/services/backgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTask(task: () => Promise<void>) {
  expoBackgroundRefresh.defineTask(task);
  const [taskName, executor] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  return { taskName, executeTask: executor as () => Promise<unknown> };
}

test('a task that resolves reports success', async () => {
  const { executeTask } = defineTask(() => Promise.resolve());

  expect(await executeTask()).toBe('success');
});

test('a task that rejects reports failure', async () => {
  const { executeTask } = defineTask(() => Promise.reject(new Error('Network Error')));

  expect(await executeTask()).toBe('failed');
});

test('enable registers the defined task at an interval of 15 minutes', async () => {
  const { taskName } = defineTask(() => Promise.resolve());

  await expoBackgroundRefresh.enable();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('disable unregisters the defined task', async () => {
  const { taskName } = defineTask(() => Promise.resolve());

  await expoBackgroundRefresh.disable();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
