import { listThreadSchedules } from '../src/database/schedules';
import { MINUTE_MS } from '../src/domain/time/durations';
import { scheduleMessage } from '../src/use-cases/scheduling/schedule-message';
import { openThread } from '../src/use-cases/threads/open-thread';
import type { TestPhone } from './create-test-phone';
import { PERSON_ADDRESS } from './messaging-steps';

export const SCHEDULED_BODY = 'Leaving now';
export const SCHEDULE_DELAY_MS = 2 * MINUTE_MS;

/** Schedules `SCHEDULED_BODY` to `PERSON_ADDRESS`, and resolves to the schedule if it was stored. */
export async function scheduleSms(phone: TestPhone, delayMs = SCHEDULE_DELAY_MS) {
  const threadId = await openThread(phone, [PERSON_ADDRESS]);
  await scheduleMessage(phone, {
    threadId,
    body: SCHEDULED_BODY,
    attachments: [],
    chosenSubId: null,
    sendAtMs: phone.clock.getTimeMs() + delayMs,
  });
  return (await listThreadSchedules(phone.database, threadId)).at(-1);
}

export async function listScheduleStates({ database }: TestPhone) {
  const rows = await database.selectFrom('scheduledMessages').select('state').execute();
  return rows.map(({ state }) => state);
}
