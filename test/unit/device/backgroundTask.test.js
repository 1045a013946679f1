import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createBackgroundTask } from '../../../src/device/backgroundTask.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;
const [[definedName, runTask]] = defineTask.mock.calls;

test('the task is defined on import, and tells the system how its work went', async () => {
  createBackgroundTask().onWake(async () => true);
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  createBackgroundTask().onWake(async () => false);
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

test('it is registered only where the system allows background work', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);
  await createBackgroundTask().register();
  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();

  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
  await createBackgroundTask().register();
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(definedName, {
    minimumInterval: 720,
  });
});
