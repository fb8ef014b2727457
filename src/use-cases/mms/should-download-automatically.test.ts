import { createTestPhone } from '../../../test/create-test-phone';
import { receiveSms } from '../../../test/messaging-steps';
import {
  listResponsePdus,
  MAYA_ADDRESS,
  OMAR_ADDRESS,
  processAllEvents,
  receiveMms,
} from '../../../test/mms-steps';
import { DELIVERY_STATUSES, MESSAGE_TYPES } from '../../domain/mms/pdu';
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

test('downloads from a number that contains the digits of a blocked short code', async () => {
  const phone = await createTestPhone();
  await blockSender(phone, MAYA_ADDRESS.slice(2, 7));

  const { message } = await receiveMms(phone);

  expect(message).toMatchObject({ body: 'Look', download: null });
});
