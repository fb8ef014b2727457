import { getCorrections } from '../../src/database/spending/corrections';
import { blockThread } from '../../src/use-cases/blocking/block-thread';
import { runBackgroundTask } from '../../src/use-cases/events/run-background-task';
import { downloadMessage } from '../../src/use-cases/mms/download-message';
import { recordSendResult } from '../../src/use-cases/sending/record-send-result';
import { retryMessage } from '../../src/use-cases/sending/retry-message';
import { sendMessage } from '../../src/use-cases/sending/send-message';
import { correctTransaction } from '../../src/use-cases/spending/correct-transaction';
import { moveThread } from '../../src/use-cases/threads/apply-sender-rule';
import { deleteMessages } from '../../src/use-cases/threads/delete-messages';
import { createMoveSnapshot, undoMove } from '../../src/use-cases/threads/undo-move';
import { createTestPhone } from '../create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  getNewestMessage,
  listAllMessages,
  PERSON_ADDRESS,
  receiveSms,
  sendSms,
} from '../messaging-steps';
import { MAYA_ADDRESS, processAllEvents, receiveMms } from '../mms-steps';

let phone;
beforeEach(async () => {
  phone = await createTestPhone();
});

// The clock is stopped, so these two create a message in the millisecond of `message`.

async function deleteAndReceive(message, body) {
  await deleteMessages(phone, [message.id]);
  await phone.receiveSms({ address: message.senderAddress, body });
  await runBackgroundTask(phone);
}

async function deleteAndSend({ id, threadId }, body) {
  await deleteMessages(phone, [id]);
  await sendMessage(phone, { threadId, body, attachments: [], chosenSubId: null });
  await runBackgroundTask(phone);
}

describe('a new message in the millisecond of a deleted one', () => {
  test('is kept by a concurrent second deletion', async () => {
    const { message } = await receiveSms(phone, PERSON_ADDRESS, 'Old');
    const roleCheck = Promise.withResolvers();
    const smsRole = { ...phone.smsRole, isHeld: () => roleCheck.promise };
    const secondDeletion = deleteMessages({ ...phone, smsRole }, [message.id]);
    await deleteAndReceive(message, 'New');

    roleCheck.resolve(true);
    await secondDeletion;

    expect(await listAllMessages(phone)).toMatchObject([{ body: 'New' }]);
  });

  test("does not get the deleted message's send result", async () => {
    phone.telephony.network.isReportingResults = false;
    const { message } = await sendSms(phone, PERSON_ADDRESS, 'Old');
    await deleteAndSend(message, 'New');

    await recordSendResult(phone, message.id, { type: 'delivered' });

    expect(await listAllMessages(phone)).toMatchObject([{ body: 'New', status: 'sending' }]);
  });

  test('is not sent by a retry of the deleted message', async () => {
    phone.telephony.network.sendError = 'generic';
    const { message } = await sendSms(phone, PERSON_ADDRESS, 'Old');
    await deleteAndSend(message, 'New');
    phone.telephony.network.sendError = null;

    await retryMessage(phone, message.id, null);

    expect(phone.telephony.sentMessages).toEqual([]);
  });

  test('keeps its notification after a late dismissal of the earlier one', async () => {
    const { message } = await receiveSms(phone, PERSON_ADDRESS, 'Old');
    const [oldNotification] = phone.notifier.getState().threadNotifications;
    await deleteAndReceive(message, 'New');

    await phone.dismissNotification(oldNotification);
    await phone.rebootPhone();
    await runBackgroundTask(phone);

    expect(phone.notifier.getState().threadNotifications).toHaveLength(1);
  });

  test('is not blocked by an Undo that covered the deleted message', async () => {
    const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');
    await blockThread(phone, thread.id, { extent: 'allMessages', report: null });
    const { message } = await receiveSms(phone, PERSON_ADDRESS, 'Old');
    const snapshot = await createMoveSnapshot(phone, thread);
    await moveThread(phone, thread.id, 'people');
    await deleteAndReceive(message, 'New');

    await undoMove(phone, snapshot);

    expect((await getNewestMessage(phone)).message.isBlocked).toBe(false);
  });

  test('does not get a correction of the deleted transaction', async () => {
    const { message } = await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
    await deleteAndReceive(message, DEBIT_BODY);
    const { message: newMessage } = await getNewestMessage(phone);
    const correction = {
      type: 'debit',
      amountMinor: 100,
      currency: 'INR',
      merchantName: null,
      category: null,
      isExcluded: false,
    };

    await Promise.allSettled([correctTransaction(phone, message.id, correction, null)]);

    expect(await getCorrections(phone.database, [newMessage.id])).toEqual(new Map());
  });
});

test("a downloaded MMS keeps its placeholder's id", async () => {
  const { thread } = await receiveSms(phone, MAYA_ADDRESS, 'Hello');
  await moveThread(phone, thread.id, 'spam');
  const { message: placeholder } = await receiveMms(phone, { body: 'Look' });

  await downloadMessage(phone, placeholder.id);
  await processAllEvents(phone);

  const { message } = await getNewestMessage(phone);
  expect(message).toMatchObject({ id: placeholder.id, body: 'Look' });
});
