import { createTestPhone } from '../../../test/create-test-phone';
import { MAYA_ADDRESS, processAllEvents } from '../../../test/mms-steps';
import { HOUR_MS } from '../../domain/time/durations';
import { syncMessages } from '../sync/sync-messages';
import { downloadRetryJob } from './download-retry-job';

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
