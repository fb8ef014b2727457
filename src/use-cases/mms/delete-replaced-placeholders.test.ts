import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import { addSystemMessage, listAllMessages } from '../../../test/messaging-steps';
import { MAYA_ADDRESS, processAllEvents } from '../../../test/mms-steps';
import { HOUR_MS } from '../../domain/time/durations';
import { syncMessages } from '../sync/sync-messages';
import { downloadRetryJob } from './download-retry-job';

test('deletes an imported placeholder after another app downloads it', async () => {
  const phone = await createTestPhone();
  const pendingDownload = {
    contentLocation: 'http://mms.example/1',
    transactionId: 'N1',
    expiresAtMs: TEST_TIME_MS,
    sizeBytes: 1,
  };
  const placeholder = addSystemMessage(phone, { isMms: true, body: '', pendingDownload });
  await syncMessages(phone);

  addSystemMessage(phone, { isMms: true, body: 'Look' });
  phone.messageStore.removeMessage(placeholder.systemId);
  await syncMessages(phone);

  expect(await listAllMessages(phone)).toMatchObject([{ body: 'Look' }]);
});

test('an MMS notifies when it is imported before its interrupted download result is replayed', async () => {
  const phone = await createTestPhone();
  const deleteMessages = async (systemIds) => {
    await phone.messageStore.deleteMessages(systemIds);
    throw new Error('ENOSPC');
  };
  const messageStore = { ...phone.messageStore, deleteMessages };
  await phone.mmsTransport.receiveMms({ from: MAYA_ADDRESS, body: 'Look' });
  await Promise.allSettled([processAllEvents({ ...phone, messageStore })]);
  phone.clock.advanceTime(HOUR_MS);
  await downloadRetryJob.runJob(phone);

  await syncMessages(phone);
  await processAllEvents(phone);

  expect(phone.notifier.postedNotifications.at(-1)).toMatchObject({
    content: { messages: [{ text: 'Look' }] },
  });
});
