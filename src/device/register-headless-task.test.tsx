import { AppRegistry } from 'react-native';

import { registerHeadlessTask } from './register-headless-task';

function startRegisteredTask(runTask) {
  const registerSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerHeadlessTask('BackgroundTask', runTask);
  const [, createTask] = registerSpy.mock.lastCall;
  return createTask()({});
}

test('finishes only after the task', async () => {
  let isComplete = false;

  await startRegisteredTask(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    isComplete = true;
  });

  expect(isComplete).toBe(true);
});

test('finishes when the task rejects', async () => {
  await expect(
    startRegisteredTask(() => Promise.reject(new Error('Disk full'))),
  ).resolves.toBeUndefined();
});
