import { createTestPhone } from '../../../test/create-test-phone';
import { PERSON_ADDRESS, sendSms } from '../../../test/messaging-steps';
import { HOUR_MS, SECOND_MS } from '../../domain/time/durations';
import { scheduleMessage } from '../scheduling/schedule-message';

test('does not delay a schedule for the retry of an overdue job', async () => {
  const phone = await createTestPhone();
  phone.telephony.network.isReportingResults = false;
  const { thread } = await sendSms(phone, PERSON_ADDRESS, 'Hi');
  phone.clock.advanceTime(HOUR_MS);
  const sendAtMs = phone.clock.getTimeMs() + 5 * SECOND_MS;

  await scheduleMessage(phone, {
    threadId: thread.id,
    body: 'Later',
    attachments: [],
    chosenSubId: null,
    sendAtMs,
  });

  expect(phone.alarmScheduler.getTriggerAtMs()).toBe(sendAtMs);
});
