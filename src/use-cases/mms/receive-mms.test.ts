import { US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  listAllMessages,
  listAllThreads,
  receiveSms,
} from '../../../test/messaging-steps';
import {
  listResponsePdus,
  MAYA_ADDRESS,
  OMAR_ADDRESS,
  PHOTO,
  processAllEvents,
  receiveMms,
} from '../../../test/mms-steps';
import { DELIVERY_STATUSES, MESSAGE_TYPES } from '../../domain/mms/pdu';
import { toParticipantsKey } from '../../domain/threads/thread';
import { MINUTE_MS } from '../../domain/time/durations';
import { syncMessages } from '../sync/sync-messages';
import { applySenderRule, moveThread } from '../threads/apply-sender-rule';
import { deleteThreads } from '../threads/delete-messages';
import { downloadMessage } from './download-message';

const BLOCK = { category: 'spam', isBlocked: true, reportedAtMs: null };

async function blockSender(phone, address) {
  const { thread } = await receiveSms(phone, address, 'Hi');
  await applySenderRule(phone, thread.id, BLOCK, 'allMessages');
}

/** Moves the group of MAYA_ADDRESS and OMAR_ADDRESS to Spam. */
async function createSpamGroup(phone) {
  const { thread: group } = await receiveMms(phone, { otherRecipients: [OMAR_ADDRESS] });
  await moveThread(phone, group.id, 'spam');
}

describe('a download that succeeds', () => {
  test("files a group message in the group's thread", async () => {
    const phone = await createTestPhone();

    await receiveMms(phone, { otherRecipients: [OMAR_ADDRESS], attachments: [PHOTO] });

    expect(await listAllThreads(phone)).toMatchObject([
      { participantsKey: toParticipantsKey([MAYA_ADDRESS, OMAR_ADDRESS]), unreadCount: 1 },
    ]);
  });

  test('stores the sender and the text', async () => {
    const phone = await createTestPhone();

    const { message } = await receiveMms(phone, {
      otherRecipients: [OMAR_ADDRESS],
      attachments: [PHOTO],
    });

    expect(message).toMatchObject({ senderKey: MAYA_ADDRESS, body: 'Look', download: null });
  });

  test('stores the bytes of a photo', async () => {
    const phone = await createTestPhone();

    const { message } = await receiveMms(phone, {
      otherRecipients: [OMAR_ADDRESS],
      attachments: [PHOTO],
    });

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
  });

  test('is answered on the receiving SIM', async () => {
    const phone = await createTestPhone();

    await receiveMms(phone, { subId: US_SIM.subId });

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

  test('distinguishes messages that share a content location', async () => {
    const phone = await createTestPhone();
    phone.mmsTransport.carrier.shouldAppendTransactionId = true;

    await phone.mmsTransport.receiveMms({ from: MAYA_ADDRESS, body: 'First' });
    await phone.mmsTransport.receiveMms({ from: MAYA_ADDRESS, body: 'Second' });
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
  async function downloadAndRepeatNotification(phone) {
    const { notificationPdu, subId } = await phone.mmsTransport.receiveMms({ from: MAYA_ADDRESS });
    await processAllEvents(phone);
    phone.clock.advanceTime(MINUTE_MS);
    await phone.mmsTransport.pushPdu(notificationPdu, subId);
    await processAllEvents(phone);
  }

  test('is ignored before the download', async () => {
    const phone = await createTestPhone();
    const { notificationPdu, subId } = await phone.mmsTransport.receiveMms({ from: MAYA_ADDRESS });

    phone.clock.advanceTime(MINUTE_MS);
    await phone.mmsTransport.pushPdu(notificationPdu, subId);
    await processAllEvents(phone);

    expect(await listAllMessages(phone)).toHaveLength(1);
  });

  test('adds no message after the download', async () => {
    const phone = await createTestPhone();

    await downloadAndRepeatNotification(phone);

    expect(await listAllMessages(phone)).toHaveLength(1);
  });

  test('is answered again after the download', async () => {
    const phone = await createTestPhone();

    await downloadAndRepeatNotification(phone);

    expect(listResponsePdus(phone)).toHaveLength(2);
  });
});

describe('a download waits for the user', () => {
  test('when the sender is blocked', async () => {
    const phone = await createTestPhone();
    await blockSender(phone, MAYA_ADDRESS);

    const { message } = await receiveMms(phone);

    expect(message.download).toMatchObject({ state: 'deferred' });
  });

  test.each([
    ['thread', []],
    ['group', [OMAR_ADDRESS]],
  ])("when the sender's %s is in Spam", async (_kind, otherRecipients) => {
    const phone = await createTestPhone();
    const { thread } = await receiveMms(phone, { otherRecipients });
    await moveThread(phone, thread.id, 'spam');

    const { message } = await receiveMms(phone, { otherRecipients });

    expect(message.download).toMatchObject({ state: 'deferred' });
  });

  test('when the group was deleted from Spam', async () => {
    const phone = await createTestPhone();
    const { thread } = await receiveMms(phone, { otherRecipients: [OMAR_ADDRESS] });
    await moveThread(phone, thread.id, 'spam');
    await deleteThreads(phone, [thread.id]);

    const { message } = await receiveMms(phone, { otherRecipients: [OMAR_ADDRESS] });

    expect(message.download).toMatchObject({ state: 'deferred' });
  });

  test('when a member of a Spam group already has a placeholder', async () => {
    const phone = await createTestPhone();
    await createSpamGroup(phone);
    await receiveMms(phone, { otherRecipients: [OMAR_ADDRESS] });

    const { message } = await receiveMms(phone, { otherRecipients: [OMAR_ADDRESS] });

    expect(message.download).toMatchObject({ state: 'deferred' });
  });

  test('and notifies when its placeholder is outside Spam', async () => {
    const phone = await createTestPhone();
    await createSpamGroup(phone);

    const { thread } = await receiveMms(phone);

    expect(phone.notifier.getState().threadNotifications).toMatchObject([{ threadId: thread.id }]);
  });

  test('and does not notify when the sender is blocked', async () => {
    const phone = await createTestPhone();
    await blockSender(phone, MAYA_ADDRESS);
    const previousCount = phone.notifier.postedNotifications.length;

    await receiveMms(phone);

    expect(phone.notifier.postedNotifications).toHaveLength(previousCount);
  });

  test('and is answered as deferred, then acknowledged', async () => {
    const phone = await createTestPhone();
    await blockSender(phone, MAYA_ADDRESS);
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

describe.each([
  ['is a contact', (phone) => phone.contacts.addContact({ name: 'Maya', address: MAYA_ADDRESS })],
  ['has written directly', (phone) => receiveSms(phone, MAYA_ADDRESS, 'Hi')],
])('a member of a Spam group who %s', (_description, introduceSender) => {
  let phone;
  beforeEach(async () => {
    phone = await createTestPhone();
    await createSpamGroup(phone);
    await introduceSender(phone);
  });

  test('has a direct MMS downloaded', async () => {
    const { message } = await receiveMms(phone);

    expect(message).toMatchObject({ body: 'Look', download: null });
  });

  test('does not notify by writing to the group', async () => {
    const previousCount = phone.notifier.postedNotifications.length;

    await receiveMms(phone, { otherRecipients: [OMAR_ADDRESS] });

    expect(phone.notifier.postedNotifications).toHaveLength(previousCount);
  });
});
