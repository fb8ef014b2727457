import { findSchedule, updateSchedule } from '../../database/schedules';
import type { Schedule } from '../../domain/scheduling/schedule';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { queueMessage } from '../sending/queue-message';

export type ScheduleOverrides = Partial<Pick<Schedule, 'body' | 'subId'>>;

/** Queues the message and claims its schedule in one transaction, so a second call does nothing. */
export function queueSchedule(
  services: Services,
  scheduleId: number,
  overrides: ScheduleOverrides = {},
): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    const schedule = await findSchedule(database, scheduleId);
    if (schedule !== null) {
      const { body = schedule.body, subId = schedule.subId } = overrides;
      const request = { ...schedule, body, chosenSubId: subId };
      const [messageId] = await queueMessage(transactionServices, request);
      await updateSchedule(database, scheduleId, { state: 'sending', messageId });
    }
  });
}
