import { createTestPhone } from '../../../test/create-test-phone';
import { listAllMessages } from '../../../test/messaging-steps';
import {
  listSentPdus,
  MAYA_ADDRESS,
  OMAR_ADDRESS,
  PHOTO,
  processAllEvents,
  sendMms,
  writeAttachment,
} from '../../../test/mms-steps';
import { updateSettings } from '../../database/settings';
import { getMessageContent } from '../../domain/mms/message-content';
import { DELIVERY_STATUSES } from '../../domain/mms/pdu';
import { retryMessage } from '../sending/retry-message';
import { openThread } from '../threads/open-thread';
import { getMmsLimitBytes, measureMms } from './measure-mms';

async function sendPhoto(phone, recipients = [MAYA_ADDRESS]) {
  return sendMms(phone, recipients, { attachments: [await writeAttachment(phone)] });
}

test('addresses a group message to every member', async () => {
  const phone = await createTestPhone();

  await sendPhoto(phone, [MAYA_ADDRESS, OMAR_ADDRESS]);

  const [pdu] = listSentPdus(phone);
  expect(pdu.to).toEqual([`${MAYA_ADDRESS}/TYPE=PLMN`, `${OMAR_ADDRESS}/TYPE=PLMN`]);
});

test('sends the text and the photo', async () => {
  const phone = await createTestPhone();

  await sendPhoto(phone, [MAYA_ADDRESS, OMAR_ADDRESS]);

  const [pdu] = listSentPdus(phone);
  expect(getMessageContent(pdu)).toEqual({ subject: null, body: 'Hello', attachments: [PHOTO] });
});

test('stores a sent MMS in the system store', async () => {
  const phone = await createTestPhone();

  await sendPhoto(phone);

  expect(phone.messageStore.listAllMessages()).toMatchObject([
    { isMms: true, box: 'sent', attachments: [{ fileName: PHOTO.fileName }] },
  ]);
});

test('sends a text file as a file and not as the body', async () => {
  const phone = await createTestPhone();
  const attachment = await writeAttachment(phone, {
    ...PHOTO,
    contentType: 'text/plain',
    fileName: 'notes.txt',
  });

  await sendMms(phone, [MAYA_ADDRESS], { attachments: [attachment] });

  expect(getMessageContent(listSentPdus(phone)[0])).toMatchObject({
    body: 'Hello',
    attachments: [{ fileName: 'notes.txt' }],
  });
});

test.each([
  [{ deliveryStatus: DELIVERY_STATUSES.retrieved }, 'delivered', null],
  [{ deliveryStatus: DELIVERY_STATUSES.deferred }, 'sent', null],
  [{ deliveryStatus: DELIVERY_STATUSES.expired }, 'failed', 'notDelivered'],
  [{ responseStatus: 225 }, 'failed', 'generic'],
  [{ responseStatus: 196 }, 'failed', 'unknownResult'],
  [{ isMobileDataOn: false }, 'failed', 'mobileDataOff'],
  [{ maxMessageSizeBytes: PHOTO.bytes.length }, 'failed', 'tooLarge'],
])('reports %j as status=%s, sendFailure=%s', async (conditions, status, sendFailure) => {
  const phone = await createTestPhone();
  Object.assign(phone.mmsTransport.carrier, conditions);

  const { message } = await sendPhoto(phone);

  expect(message).toMatchObject({ status, sendFailure });
});

describe('a retry', () => {
  let phone;
  beforeEach(async () => {
    phone = await createTestPhone();
    phone.mmsTransport.carrier.isMobileDataOn = false;
    const { message } = await sendPhoto(phone);
    phone.mmsTransport.carrier.isMobileDataOn = true;
    await retryMessage(phone, message.id, null);
    await processAllEvents(phone);
  });

  test('sends the attachment again', () => {
    expect(listSentPdus(phone).map(getMessageContent)).toMatchObject([{ attachments: [PHOTO] }]);
  });

  test('updates the status of the failed message', async () => {
    expect(await listAllMessages(phone)).toMatchObject([{ status: 'delivered' }]);
  });
});

test('limits a message to 1 MB when the carrier allows more', async () => {
  const phone = await createTestPhone();
  phone.mmsTransport.carrier.maxMessageSizeBytes = 3 * 1024 * 1024;

  expect(await getMmsLimitBytes(phone, null)).toBe(1024 * 1024);
});

test('measures a draft at the size that the carrier receives', async () => {
  const phone = await createTestPhone();
  const threadId = await openThread(phone, [MAYA_ADDRESS, OMAR_ADDRESS]);
  const request = {
    threadId,
    body: 'नमस्ते',
    attachments: [await writeAttachment(phone)],
    chosenSubId: null,
  };

  const { sizeBytes } = await measureMms(phone, request);
  await sendMms(phone, [MAYA_ADDRESS, OMAR_ADDRESS], request);

  expect(phone.mmsTransport.sentMessages[0].pdu).toHaveLength(sizeBytes);
});

test('sends separate texts when the carrier has no group MMS', async () => {
  const phone = await createTestPhone();
  phone.mmsTransport.carrier.isGroupMmsEnabled = false;

  await sendMms(phone, [MAYA_ADDRESS, OMAR_ADDRESS]);

  expect(phone.telephony.sentMessages).toMatchObject([
    { address: MAYA_ADDRESS },
    { address: OMAR_ADDRESS },
  ]);
});

test('sends a photo to each member when the user prefers separate texts', async () => {
  const phone = await createTestPhone();
  await updateSettings(phone.database, { isGroupMmsPreferred: false });

  await sendPhoto(phone, [MAYA_ADDRESS, OMAR_ADDRESS]);

  expect(listSentPdus(phone)).toMatchObject([
    { to: [`${MAYA_ADDRESS}/TYPE=PLMN`] },
    { to: [`${OMAR_ADDRESS}/TYPE=PLMN`] },
  ]);
});
