import { encodeRetrieveError } from '../../../dev/fakes/carrier-pdus';
import { US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  getNewestMessage,
  listAllMessages,
  listAllThreads,
  receiveSms,
} from '../../../test/messaging-steps';
import {
  listResponsePdus,
  MAYA,
  OMAR,
  PHOTO,
  processAllEvents,
  receiveMms,
} from '../../../test/mms-steps';
import { DELIVERY_STATUSES, MESSAGE_TYPES } from '../../domain/mms/pdu';
import { toParticipantsKey } from '../../domain/threads/thread';
import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import { syncMessages } from '../sync/sync-messages';
import { applySenderRule, moveThread } from '../threads/apply-sender-rule';
import { deleteMessages } from '../threads/delete-messages';
import { downloadMessage } from './download-message';
import { downloadRetryJob } from './download-retry-job';
import { getUndecodablePduUri } from './undecodable-pdus';

const BLOCK = { category: 'spam', isBlocked: true, reportedAtMs: null };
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
  const waitingMms = await phone.mmsTransport.receiveMms({ from: MAYA });
  waitingMms.pdu = pdu;
  await processAllEvents(phone);
  return getNewestMessage(phone);
}

async function blockSender(phone, address) {
  const { thread } = await receiveSms(phone, address, 'Hi');
  await applySenderRule(phone, thread.id, BLOCK, 'allMessages');
}

describe('a download that succeeds', () => {
  test('delivers a group photo message', async () => {
    const phone = await createTestPhone();

    const { message } = await receiveMms(phone, { otherRecipients: [OMAR], attachments: [PHOTO] });

    expect(await listAllThreads(phone)).toMatchObject([
      { participantsKey: toParticipantsKey([MAYA, OMAR]), unreadCount: 1 },
    ]);
    expect(message).toMatchObject({ senderKey: MAYA, body: 'Look', download: null });
    expect(await phone.files.readBytes(message.attachments[0].uri)).toEqual(PHOTO.bytes);
  });

  test('replaces the placeholder in the system store', async () => {
    const phone = await createTestPhone();

    await receiveMms(phone);

    expect(phone.messageStore.listAllMessages()).toMatchObject([
      { body: 'Look', pendingDownload: null },
    ]);
  });

  test('notifies once, with the content', async () => {
    const phone = await createTestPhone();

    await receiveMms(phone);

    expect(phone.notifier.postedNotifications).toMatchObject([
      { content: { messages: [{ text: 'Look' }] } },
    ]);
  });

  test('answers the notification as retrieved', async () => {
    const phone = await createTestPhone();

    await receiveMms(phone);

    expect(listResponsePdus(phone)).toMatchObject([
      { transactionId: 'N1', status: DELIVERY_STATUSES.retrieved },
    ]);
  });

  test('uses the receiving SIM', async () => {
    const phone = await createTestPhone();

    const { message } = await receiveMms(phone, { subId: US_SIM.subId });

    expect(message).toMatchObject({ body: 'Look', subId: US_SIM.subId });
    expect(phone.mmsTransport.acknowledgements).toMatchObject([{ subId: US_SIM.subId }]);
  });

  test('answers at the content location when the carrier requires it', async () => {
    const phone = await createTestPhone();
    phone.mmsTransport.carrier.shouldAcknowledgeAtContentLocation = true;

    await receiveMms(phone);

    expect(phone.mmsTransport.acknowledgements).toMatchObject([
      { locationUrl: 'http://mms.example/retrieve?id=N1' },
    ]);
  });

  test('tells apart messages that share a content location', async () => {
    const phone = await createTestPhone();
    phone.mmsTransport.carrier.shouldAppendTransactionId = true;

    await phone.mmsTransport.receiveMms({ from: MAYA, body: 'First' });
    await phone.mmsTransport.receiveMms({ from: MAYA, body: 'Second' });
    await processAllEvents(phone);

    expect(await listAllMessages(phone)).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  });

  test("writes to no path that contains the sender's file name", async () => {
    const phone = await createTestPhone();
    const writeBytes = jest.spyOn(phone.files, 'writeBytes');

    await receiveMms(phone, { attachments: [{ ...PHOTO, fileName: '../../messages.db' }] });

    expect(writeBytes.mock.calls.map(([uri]) => uri).join()).not.toContain('messages.db');
  });
});

describe('a repeated notification', () => {
  test('is ignored before the download', async () => {
    const phone = await createTestPhone();
    const { notificationPdu, subId } = await phone.mmsTransport.receiveMms({ from: MAYA });

    phone.clock.advanceTime(MINUTE_MS);
    await phone.mmsTransport.pushPdu(notificationPdu, subId);
    await processAllEvents(phone);

    expect(await listAllMessages(phone)).toHaveLength(1);
  });

  test('is only answered again after the download', async () => {
    const phone = await createTestPhone();
    const { notificationPdu, subId } = await phone.mmsTransport.receiveMms({ from: MAYA });
    await advanceTime(phone, MINUTE_MS);

    await phone.mmsTransport.pushPdu(notificationPdu, subId);
    await processAllEvents(phone);

    expect(await listAllMessages(phone)).toHaveLength(1);
    expect(listResponsePdus(phone)).toHaveLength(2);
  });
});

describe('a download that fails', () => {
  test('leaves a placeholder that notifies', async () => {
    const phone = await createTestPhone();

    const { message, thread } = await receiveWithMobileDataOff(phone);

    expect(message.download).toMatchObject({ state: 'failed', failure: 'mobileDataOff' });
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
    await receiveWithMobileDataOff(phone, { otherRecipients: [OMAR] });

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

  test('is not retried after its sender is blocked', async () => {
    const phone = await createTestPhone();
    const { thread } = await receiveWithMobileDataOff(phone);

    await applySenderRule(phone, thread.id, BLOCK, 'allMessages');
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
  test('is kept beside its placeholder', async () => {
    const phone = await createTestPhone();

    const { message } = await receiveWithServerResponse(phone, INVALID_PDU);

    expect(message.download).toMatchObject({ failure: 'malformed' });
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

describe('a download waits for the user', () => {
  test('when the sender is blocked', async () => {
    const phone = await createTestPhone();
    await blockSender(phone, MAYA);

    const { message } = await receiveMms(phone);

    expect(message.download).toMatchObject({ state: 'deferred' });
  });

  test.each([
    ['thread', []],
    ['group', [OMAR]],
  ])("when the sender's %s is in Spam", async (_kind, otherRecipients) => {
    const phone = await createTestPhone();
    const { thread } = await receiveMms(phone, { otherRecipients });
    await moveThread(phone, thread.id, 'spam');

    const { message } = await receiveMms(phone, { otherRecipients });

    expect(message.download).toMatchObject({ state: 'deferred' });
  });

  test('and is answered as deferred, then acknowledged', async () => {
    const phone = await createTestPhone();
    await blockSender(phone, MAYA);
    const { message } = await receiveMms(phone);

    await downloadMessage(phone, message.id);
    await processAllEvents(phone);

    expect(listResponsePdus(phone)).toMatchObject([
      { transactionId: 'N1', status: DELIVERY_STATUSES.deferred },
      { transactionId: 'RN1', messageType: MESSAGE_TYPES.acknowledgement },
    ]);
  });
});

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
