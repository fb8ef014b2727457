import { createTestPhone } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  BANK_ADDRESS,
  getNewestMessage,
  receiveSms,
} from '../../../test/messaging-steps';
import { runBackgroundTask } from '../events/run-background-task';
import { syncMessages } from '../sync/sync-messages';
import { moveThread } from '../threads/apply-sender-rule';

const BILLER_ADDRESS = 'VM-BESCOM-S';
const BILL_BODY = 'Your electricity bill of Rs 1,250.00 is due on 20-Jan-27.';
const REMINDER_AT_MS = new Date(2027, 0, 19, 9).getTime();

async function createPhoneWithBill() {
  const phone = await createTestPhone();
  await receiveSms(phone, BILLER_ADDRESS, BILL_BODY);
  return phone;
}

async function advanceToReminderTime(phone) {
  phone.clock.setTime(REMINDER_AT_MS);
  await runBackgroundTask(phone);
}

test('sets the alarm for the morning before the due date', async () => {
  const phone = await createPhoneWithBill();

  expect(phone.alarmScheduler.getTriggerAtMs()).toBe(REMINDER_AT_MS);
});

test('notifies once', async () => {
  const phone = await createPhoneWithBill();
  const postAlert = jest.spyOn(phone.notifier, 'postAlert');

  await advanceToReminderTime(phone);
  await runBackgroundTask(phone);

  expect(postAlert.mock.calls).toMatchObject([[{ channel: 'reminders', text: 'Due tomorrow' }]]);
});

test('does not notify for a bill that has been paid', async () => {
  const phone = await createPhoneWithBill();
  await receiveSms(phone, BANK_ADDRESS, 'Rs 1,250.00 debited from A/c XX4821 to BESCOM');

  await advanceToReminderTime(phone);

  expect(phone.notifier.getState().alerts).toEqual([]);
});

test('does not notify for a thread in Promotions', async () => {
  const phone = await createPhoneWithBill();
  const { thread } = await getNewestMessage(phone);
  await moveThread(phone, thread.id, 'promotions');

  await advanceToReminderTime(phone);

  expect(phone.notifier.getState().alerts).toEqual([]);
});

test.each([
  { moment: 'before', importAtMs: REMINDER_AT_MS - 1, expectedCount: 1 },
  { moment: 'at', importAtMs: REMINDER_AT_MS, expectedCount: 0 },
])(
  'notifies $expectedCount times for a bill imported $moment its reminder time',
  async ({ importAtMs, expectedCount }) => {
    const phone = await createTestPhone();
    addSystemMessage(phone, { sender: BILLER_ADDRESS, body: BILL_BODY });
    phone.clock.setTime(importAtMs);
    await syncMessages(phone);

    await advanceToReminderTime(phone);

    expect(phone.notifier.getState().alerts).toHaveLength(expectedCount);
  },
);
