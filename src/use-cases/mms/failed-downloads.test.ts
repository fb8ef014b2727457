import { encodeRetrieveError } from '../../../dev/fakes/carrier-pdus';
import { createTestPhone } from '../../../test/create-test-phone';
import { getNewestMessage, listAllMessages } from '../../../test/messaging-steps';
import { MAYA_ADDRESS, OMAR_ADDRESS, processAllEvents, receiveMms } from '../../../test/mms-steps';
import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import { moveThread } from '../threads/apply-sender-rule';
import { deleteMessages } from '../threads/delete-messages';
import { downloadMessage } from './download-message';
import { downloadRetryJob } from './download-retry-job';
import { getUndecodablePduUri } from './undecodable-pdus';

const INVALID_PDU = new Uint8Array([0x8c, 0x84, 0x98]);

async function advanceTime(phone, durationMs) {
  phone.clock.advanceTime(durationMs);
  await processAllEvents(phone);
}

async function receiveWithMobileDataOff(phone, mms) {
  phone.mmsTransport.carrier.isMobileDataOn = false;
  const placeholder = await receiveMms(phone, mms);
  phone.mmsTransport.carrier.isMobileDataOn = true;
  return placeholder;
}

async function receiveWithServerResponse(phone, pdu) {
  const waitingMms = await phone.mmsTransport.receiveMms({ from: MAYA_ADDRESS });
  waitingMms.pdu = pdu;
  await processAllEvents(phone);
  return getNewestMessage(phone);
}

describe('a download that fails', () => {
  test('leaves a placeholder with the failure', async () => {
    const phone = await createTestPhone();

    const { message } = await receiveWithMobileDataOff(phone);

    expect(message.download).toMatchObject({ state: 'failed', failure: 'mobileDataOff' });
  });

  test('notifies for the placeholder', async () => {
    const phone = await createTestPhone();

    const { thread } = await receiveWithMobileDataOff(phone);

    expect(phone.notifier.postedNotifications).toMatchObject([{ threadId: thread.id }]);
  });

  test('completes when the user asks', async () => {
    const phone = await createTestPhone();
    const { message } = await receiveWithMobileDataOff(phone);

    await downloadMessage(phone, message.id);
    await processAllEvents(phone);

    expect(await listAllMessages(phone)).toMatchObject([{ body: 'Look', download: null }]);
  });

  test("moves the placeholder's notification to the group on a retry", async () => {
    const phone = await createTestPhone();
    await receiveWithMobileDataOff(phone, { otherRecipients: [OMAR_ADDRESS] });

    await advanceTime(phone, MINUTE_MS);

    expect(phone.notifier.getState().threadNotifications).toMatchObject([
      { content: { isGroup: true } },
    ]);
  });

  test('does not notify again when a retry fails', async () => {
    const phone = await createTestPhone();
    phone.mmsTransport.carrier.isMobileDataOn = false;
    await receiveMms(phone);

    await advanceTime(phone, MINUTE_MS);

    expect(phone.notifier.postedNotifications).toHaveLength(1);
  });

  test('is not retried after the message expires', async () => {
    const phone = await createTestPhone();
    phone.mmsTransport.carrier.isMobileDataOn = false;
    await receiveMms(phone);

    await advanceTime(phone, 3 * DAY_MS);

    expect(await downloadRetryJob.getNextRunAtMs(phone)).toBeNull();
  });

  test('is not retried after its thread moves to Spam', async () => {
    const phone = await createTestPhone();
    const { thread } = await receiveWithMobileDataOff(phone);

    await moveThread(phone, thread.id, 'spam');
    await advanceTime(phone, MINUTE_MS);

    expect(await listAllMessages(phone)).toMatchObject([{ download: { state: 'deferred' } }]);
  });

  test('times out when no result arrives', async () => {
    const phone = await createTestPhone();
    jest.spyOn(phone.mmsTransport, 'downloadMms').mockResolvedValue();
    await receiveMms(phone);

    await advanceTime(phone, 10 * MINUTE_MS);

    expect(await listAllMessages(phone)).toMatchObject([{ download: { failure: 'generic' } }]);
  });

  test.each([
    [194, 'generic'],
    [226, 'expired'],
  ])('maps Retrieve-Status %i to the failure %s', async (retrieveStatus, failure) => {
    const phone = await createTestPhone();

    const { message } = await receiveWithServerResponse(
      phone,
      encodeRetrieveError('R1', retrieveStatus),
    );

    expect(message.download).toMatchObject({ failure });
  });
});

describe('an undecodable PDU', () => {
  test('fails the download as malformed', async () => {
    const phone = await createTestPhone();

    const { message } = await receiveWithServerResponse(phone, INVALID_PDU);

    expect(message.download).toMatchObject({ failure: 'malformed' });
  });

  test('is saved to a file', async () => {
    const phone = await createTestPhone();

    const { message } = await receiveWithServerResponse(phone, INVALID_PDU);

    expect(await phone.files.readBytes(getUndecodablePduUri(phone.files, message.id))).toEqual(
      INVALID_PDU,
    );
  });

  test('is deleted after its placeholder', async () => {
    const phone = await createTestPhone();
    const { message } = await receiveWithServerResponse(phone, INVALID_PDU);

    await deleteMessages(phone, [message.id]);
    await processAllEvents(phone);

    expect([...phone.files.bytesByUri.keys()]).toEqual([]);
  });

  test('becomes an attachment when it arrives as a push', async () => {
    const phone = await createTestPhone();

    await phone.mmsTransport.pushPdu(INVALID_PDU, null);
    await processAllEvents(phone);

    const { message } = await getNewestMessage(phone);
    expect(await phone.files.readBytes(message.attachments[0].uri)).toEqual(INVALID_PDU);
  });
});
