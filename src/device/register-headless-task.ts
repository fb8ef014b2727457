import { AppRegistry } from 'react-native';

/** `taskKey` is a key in HeadlessTask.kt. */
export function registerHeadlessTask(taskKey: string, runTask: () => Promise<void>): void {
  AppRegistry.registerHeadlessTask(taskKey, () => async () => {
    try {
      await runTask();
    } catch {
      // React Native logs a rejection, which can quote message text, and never finishes the task.
      // The failed events stay in the queue, and native code retries them.
    }
  });
}
