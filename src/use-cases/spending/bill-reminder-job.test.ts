import { createTestPhone } from '../../../test/create-test-phone';
import { BANK_ADDRESS, receiveSms } from '../../../test/messaging-steps';
import { runBackgroundTask } from '../events/run-background-task';

const REMINDER_AT_MS = new Date(2027, 0, 19, 9).getTime();

async function createPhoneWithBill() {
  const phone = await createTestPhone();
  await receiveSms(
    phone,
    'VM-BESCOM-S',
    'Your electricity bill of Rs 1,250.00 is due on 20-Jan-27.',
  );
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
