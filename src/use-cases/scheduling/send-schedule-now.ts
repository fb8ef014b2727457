import type { Services } from '../../services/services';
import { flushOutbox } from '../sending/flush-outbox';
import { getPauseAlertKey } from './edited-schedule';
import { queueSchedule, type ScheduleOverrides } from './queue-schedule';

export async function sendScheduleNow(
  services: Services,
  scheduleId: number,
  overrides: ScheduleOverrides = {},
): Promise<void> {
  await queueSchedule(services, scheduleId, overrides);
  await flushOutbox(services);
  await services.notifier.cancelAlert(getPauseAlertKey(scheduleId));
}
