import type { Services } from '../../services/services';
import { flushOutbox } from '../sending/flush-outbox';
import { queueSchedule } from './queue-schedule';

export async function sendScheduleNow(services: Services, scheduleId: number): Promise<void> {
  await queueSchedule(services, scheduleId);
  await flushOutbox(services);
}
