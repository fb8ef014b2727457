import { AppRegistry } from 'react-native';

/** The TASK_KEY of BackgroundTask.kt. */
const TASK_KEY = 'BackgroundTask';

export function registerBackgroundTask(runTask: () => Promise<void>): void {
  AppRegistry.registerHeadlessTask(TASK_KEY, () => async () => {
    try {
      await runTask();
    } catch {
      // React Native logs a rejection, which can quote message text, and never finishes the task.
      // The failed events stay in the queue, and native code retries them.
    }
  });
}
