import { createTestPhone, startProcess } from '../../../test/create-test-phone';
import { listAllMessages, PERSON_ADDRESS, receiveSms } from '../../../test/messaging-steps';
import { runBackgroundTask } from '../events/run-background-task';
import { syncMessages } from '../sync/sync-messages';
import { rebuildDatabase } from './rebuild-database';

async function rebuildAndRestart(phone) {
  await rebuildDatabase(phone, () => startProcess(phone));
  return startProcess(phone);
}

test('imports the messages again from the system store', async () => {
  const oldPhone = await createTestPhone();
  await receiveSms(oldPhone, PERSON_ADDRESS, 'Dinner?');
  const phone = await rebuildAndRestart(oldPhone);

  await syncMessages(phone);

  expect(await listAllMessages(phone)).toMatchObject([{ body: 'Dinner?' }]);
});

test('does not send a reply from an older notification to another thread', async () => {
  const oldPhone = await createTestPhone();
  const { thread } = await receiveSms(oldPhone, PERSON_ADDRESS, 'Dinner?');
  const phone = await rebuildAndRestart(oldPhone);
  await receiveSms(phone, '+919800000002', 'Can I borrow your car?');

  phone.eventQueue.queueEvent({ type: 'replyRequested', threadId: thread.id, body: 'Yes' });
  await runBackgroundTask(phone);

  expect(phone.telephony.sentMessages).toEqual([]);
});

test('removes the shortcuts to the old threads', async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, 'Dinner?');

  await rebuildAndRestart(phone);

  expect(phone.notifier.getState().shortcutThreadIds).toEqual([]);
});
