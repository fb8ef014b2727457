import { INDIAN_SIM, US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone, startProcess } from '../../../test/create-test-phone';
import { PERSON_ADDRESS, receiveSms } from '../../../test/messaging-steps';
import { listSentPdus, processAllEvents, writeAttachment } from '../../../test/mms-steps';
import {
  listScheduleStates,
  SCHEDULE_DELAY_MS,
  SCHEDULED_BODY,
  scheduleSms,
} from '../../../test/scheduling-steps';
import { updateSchedule } from '../../database/schedules';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { runBackgroundTask } from '../events/run-background-task';
import { openThread } from '../threads/open-thread';
import { cancelSchedule, editSchedule } from './change-schedule';
import { editedScheduleAtom } from './edited-schedule';
import { scheduleMessage } from './schedule-message';
import { sendScheduleNow } from './send-schedule-now';

let phone;
beforeEach(async () => {
  phone = await createTestPhone();
});

async function advanceTime(durationMs) {
  phone.clock.advanceTime(durationMs);
  await processAllEvents(phone);
}

async function rebootAfter(offDurationMs) {
  await phone.alarmScheduler.cancelAlarm();
  phone.clock.advanceTime(offDurationMs);
  await phone.rebootPhone();
  phone = await startProcess(phone);
  await processAllEvents(phone);
}

test('sets the alarm for sendAtMs', async () => {
  const { sendAtMs } = await scheduleSms(phone);

  expect(phone.alarmScheduler.getTriggerAtMs()).toBe(sendAtMs);
});

test('refuses a time that is not in the future', async () => {
  await scheduleSms(phone, 0);

  expect(await listScheduleStates(phone)).toEqual([]);
});

test('sends nothing before sendAtMs', async () => {
  await scheduleSms(phone);

  await advanceTime(SCHEDULE_DELAY_MS - 1);

  expect(phone.telephony.sentMessages).toEqual([]);
});

test('sends once when nine alarms overlap', async () => {
  await scheduleSms(phone);
  phone.clock.advanceTime(SCHEDULE_DELAY_MS);

  await Promise.all(Array.from({ length: 9 }, () => runBackgroundTask(phone)));

  expect(phone.telephony.sentMessages).toMatchObject([{ body: SCHEDULED_BODY }]);
});

test('does not send again after the clock is set back', async () => {
  await scheduleSms(phone);
  await advanceTime(SCHEDULE_DELAY_MS);

  phone.clock.setTime(phone.clock.getTimeMs() - HOUR_MS);
  await advanceTime(HOUR_MS);

  expect(phone.telephony.sentMessages).toHaveLength(1);
});

test('sends a schedule with an attachment as an MMS', async () => {
  await scheduleMessage(phone, {
    threadId: await openThread(phone, [PERSON_ADDRESS]),
    body: '',
    attachments: [await writeAttachment(phone)],
    chosenSubId: null,
    sendAtMs: phone.clock.getTimeMs() + HOUR_MS,
  });

  await advanceTime(HOUR_MS);

  expect(listSentPdus(phone)).toHaveLength(1);
});

test('keeps its SIM when a later message arrives on the other', async () => {
  await receiveSms(phone, PERSON_ADDRESS, 'Hello', US_SIM.subId);
  await scheduleSms(phone);
  await receiveSms(phone, PERSON_ADDRESS, 'Hello again', INDIAN_SIM.subId);

  await advanceTime(SCHEDULE_DELAY_MS);

  expect(phone.telephony.sentMessages).toMatchObject([{ subId: US_SIM.subId }]);
});

test('fails instead of switching when its SIM was removed', async () => {
  await scheduleSms(phone);
  phone.telephony.network.sims = [US_SIM];

  await advanceTime(HOUR_MS);

  expect(await listScheduleStates(phone)).toEqual(['failed']);
});

test('a reboot restores the alarm', async () => {
  const { sendAtMs } = await scheduleSms(phone);

  await rebootAfter(MINUTE_MS);

  expect(phone.alarmScheduler.getTriggerAtMs()).toBe(sendAtMs);
});

test('an overdue message is sent at boot', async () => {
  await scheduleSms(phone);

  await rebootAfter(DAY_MS);

  expect(await listScheduleStates(phone)).toEqual(['sent']);
});

describe('an overdue message after a boot without service', () => {
  beforeEach(async () => {
    await scheduleSms(phone);
    phone.telephony.network.hasService = false;
    await rebootAfter(DAY_MS);
  });

  test('sets an alarm to check again', () => {
    expect(phone.alarmScheduler.getTriggerAtMs()).toBe(phone.clock.getTimeMs() + 30_000);
  });

  test('is sent once there is service', async () => {
    await advanceTime(10 * MINUTE_MS);
    phone.telephony.network.hasService = true;

    await advanceTime(MINUTE_MS);

    expect(await listScheduleStates(phone)).toEqual(['sent']);
  });

  test('posts an alert with Retry after the timeout', async () => {
    await advanceTime(15 * MINUTE_MS);

    expect(phone.notifier.getState().alerts).toMatchObject([
      { text: 'There was no mobile service.', retryMessageId: expect.any(Number) },
    ]);
  });
});

describe('a schedule that comes due while its edit dialog is open', () => {
  async function advanceDuringEdit({ hasChanges, isActive }) {
    const { id: scheduleId } = await scheduleSms(phone);
    phone.store.set(editedScheduleAtom, { scheduleId, hasChanges });
    phone.appActivity.setActive(isActive);
    await advanceTime(SCHEDULE_DELAY_MS);
    return scheduleId;
  }

  test.each([
    { hasChanges: true, isActive: true, expectedState: 'paused' },
    { hasChanges: false, isActive: true, expectedState: 'paused' },
    { hasChanges: true, isActive: false, expectedState: 'paused' },
    { hasChanges: false, isActive: false, expectedState: 'sent' },
  ])('is $expectedState with hasChanges=$hasChanges, isActive=$isActive', async (testCase) => {
    await advanceDuringEdit(testCase);

    expect(await listScheduleStates(phone)).toEqual([testCase.expectedState]);
  });

  test('posts an alert while the app is in the background', async () => {
    await advanceDuringEdit({ hasChanges: true, isActive: false });

    expect(phone.notifier.getState().alerts).toMatchObject([{ path: '/scheduled' }]);
  });

  test('loses its alert when it is sent', async () => {
    const scheduleId = await advanceDuringEdit({ hasChanges: true, isActive: false });

    await sendScheduleNow(phone, scheduleId);

    expect(phone.notifier.getState().alerts).toEqual([]);
  });
});

test('a paused schedule is not sent', async () => {
  const { id } = await scheduleSms(phone);
  await updateSchedule(phone.database, id, { state: 'paused' });

  await advanceTime(DAY_MS);

  expect(phone.telephony.sentMessages).toEqual([]);
});

test('editSchedule confirms a paused schedule', async () => {
  const schedule = await scheduleSms(phone);
  await updateSchedule(phone.database, schedule.id, { state: 'paused' });

  await editSchedule(phone, schedule);

  expect(await listScheduleStates(phone)).toEqual(['pending']);
});

test('editSchedule moves the alarm', async () => {
  const schedule = await scheduleSms(phone);
  const sendAtMs = schedule.sendAtMs + HOUR_MS;

  await editSchedule(phone, { ...schedule, sendAtMs });

  expect(phone.alarmScheduler.getTriggerAtMs()).toBe(sendAtMs);
});

test('editSchedule refuses a schedule that has been sent', async () => {
  const schedule = await scheduleSms(phone);
  await advanceTime(SCHEDULE_DELAY_MS);

  const result = await editSchedule(phone, { ...schedule, sendAtMs: schedule.sendAtMs + HOUR_MS });

  expect(result).toBe('alreadySent');
});

test('a cancelled schedule is not sent', async () => {
  const { id } = await scheduleSms(phone);

  await cancelSchedule(phone, id);
  await advanceTime(DAY_MS);

  expect(phone.telephony.sentMessages).toEqual([]);
});

test('a schedule that was sent early is not sent again at sendAtMs', async () => {
  const { id } = await scheduleSms(phone);

  await sendScheduleNow(phone, id);
  await advanceTime(SCHEDULE_DELAY_MS);

  expect(phone.telephony.sentMessages).toHaveLength(1);
});
