import { US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone } from '../../../test/create-test-phone';
import { listAllMessages, listAllThreads } from '../../../test/messaging-steps';
import {
  listResponsePdus,
  MAYA_ADDRESS,
  OMAR_ADDRESS,
  PHOTO,
  processAllEvents,
  receiveMms,
} from '../../../test/mms-steps';
import { DELIVERY_STATUSES } from '../../domain/mms/pdu';
import { toParticipantsKey } from '../../domain/threads/thread';
import { MINUTE_MS } from '../../domain/time/durations';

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
