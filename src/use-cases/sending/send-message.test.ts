import { INDIAN_SIM, US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone, startProcess } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  getNewestMessage,
  listAllMessages,
  PERSON_ADDRESS,
  receiveSms,
  sendSms,
} from '../../../test/messaging-steps';
import { HOUR_MS } from '../../domain/time/durations';
import { runBackgroundTask } from '../events/run-background-task';
import { syncMessages } from '../sync/sync-messages';
import { retryMessage } from './retry-message';

test('records the delivery of a multipart message', async () => {
  const phone = await createTestPhone();

  const { message } = await sendSms(phone, PERSON_ADDRESS, 'a'.repeat(400));

  expect(message.status).toBe('delivered');
});

test('stores a sent message in the system store', async () => {
  const phone = await createTestPhone();

  await sendSms(phone, PERSON_ADDRESS, 'Hello');

  expect(phone.messageStore.listAllMessages()).toMatchObject([
    { box: 'sent', recipients: [PERSON_ADDRESS], body: 'Hello' },
  ]);
});

test("keeps a thread's SIM across a reboot", async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, 'Hello', US_SIM.subId);
  await phone.rebootPhone();

  await sendSms(await startProcess(phone), PERSON_ADDRESS, 'Hi');

  expect(phone.telephony.sentMessages).toMatchObject([{ subId: US_SIM.subId }]);
});

test("fails instead of switching when the thread's SIM was removed", async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, 'Hello', US_SIM.subId);
  phone.telephony.network.sims = [INDIAN_SIM];

  const { message } = await sendSms(phone, PERSON_ADDRESS, 'Hi');

  expect(message).toMatchObject({ status: 'failed', sendFailure: 'simMissing' });
});

test('keeps the text of a message that cannot be sent without the SMS role', async () => {
  const phone = await createTestPhone();
  phone.smsRole.setHeld(false);

  const { message } = await sendSms(phone, PERSON_ADDRESS, 'Hi');

  expect(message).toMatchObject({ body: 'Hi', sendFailure: 'notPermitted' });
});

test('notifies a failure with Retry', async () => {
  const phone = await createTestPhone();
  phone.telephony.network.sendError = 'radioOff';

  const { message } = await sendSms(phone, PERSON_ADDRESS, 'Hi');

  expect(phone.notifier.getState().alerts).toMatchObject([{ retryMessageId: message.id }]);
});

test('sends once when Retry is tapped twice', async () => {
  const phone = await createTestPhone();
  phone.telephony.network.hasService = false;
  const { message } = await sendSms(phone, PERSON_ADDRESS, 'Hi');
  phone.telephony.network.hasService = true;

  await Promise.all([retryMessage(phone, message.id, null), retryMessage(phone, message.id, null)]);

  expect(phone.telephony.sentMessages).toHaveLength(1);
});

test.each([HOUR_MS, -HOUR_MS])(
  'fails a send without a result after the clock moves by %d ms',
  async (offsetMs) => {
    const phone = await createTestPhone();
    phone.telephony.network.isReportingResults = false;
    await sendSms(phone, PERSON_ADDRESS, 'Hi');

    phone.clock.setTime(phone.clock.getTimeMs() + offsetMs);
    await runBackgroundTask(phone);

    expect((await getNewestMessage(phone)).message.sendFailure).toBe('unknownResult');
  },
);

test('does not duplicate a message whose insert into the system store was interrupted', async () => {
  const phone = await createTestPhone();
  const { insertMessages } = phone.messageStore;
  jest.spyOn(phone.messageStore, 'insertMessages').mockImplementationOnce(async (messages) => {
    await insertMessages(messages);
    throw new Error('Process killed');
  });
  const { message } = await sendSms(phone, PERSON_ADDRESS, 'Hi');

  await retryMessage(phone, message.id, null);
  await syncMessages(phone);

  expect(await listAllMessages(phone)).toHaveLength(1);
});

test("retries a message without a SIM on its thread's SIM", async () => {
  const phone = await createTestPhone();
  addSystemMessage(phone, { box: 'failed', sender: null, recipients: [PERSON_ADDRESS] });
  await syncMessages(phone);
  const { message } = await getNewestMessage(phone);
  await receiveSms(phone, PERSON_ADDRESS, 'Are you there?', US_SIM.subId);

  await retryMessage(phone, message.id, null);

  expect(phone.telephony.sentMessages).toMatchObject([{ subId: US_SIM.subId }]);
});
