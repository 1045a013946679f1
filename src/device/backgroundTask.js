import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'top-up-reminders';
const MINUTES_BETWEEN_RUNS = 12 * 60;

let work = null;

// The system may start the app for this task alone, with no screen ever mounted.
defineTask(TASK_NAME, async () => {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  return (await work?.()) ? Success : Failed;
});

export const createBackgroundTask = () => ({
  // `task` resolves to whether it worked.
  onWake(task) {
    work = task;
  },

  async register() {
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINUTES_BETWEEN_RUNS });
  },
});
