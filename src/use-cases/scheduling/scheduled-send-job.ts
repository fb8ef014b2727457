import { listSchedules } from '../../database/schedules';
import type { Schedule } from '../../domain/scheduling/schedule';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { resolveSim } from '../sending/resolve-sim';
import { findEarliestTimeMs } from '../timed-jobs/find-earliest-time';
import type { TimedJob } from '../timed-jobs/timed-job';
import { isBeingEdited, pauseEditedSchedule } from './edited-schedule';
import { queueSchedule } from './queue-schedule';

const SERVICE_TIMEOUT_MS = 15 * MINUTE_MS;
const SERVICE_POLL_INTERVAL_MS = 30 * SECOND_MS;

export const scheduledSendJob: TimedJob = {
  async getNextRunAtMs(services) {
    const schedules = await listPendingSchedules(services);
    const timesMs = await Promise.all(
      schedules.map((schedule) => getQueueTimeMs(services, schedule)),
    );
    return findEarliestTimeMs(timesMs);
  },

  runJob: (services) =>
    runInTransaction(services, async (transactionServices) => {
      for (const schedule of await listPendingSchedules(transactionServices)) {
        if ((await getQueueTimeMs(transactionServices, schedule)) <= services.clock.getTimeMs()) {
          await processDueSchedule(transactionServices, schedule.id);
        }
      }
    }),
};

function processDueSchedule(services: Services, scheduleId: number): Promise<void> {
  return isBeingEdited(services, scheduleId)
    ? pauseEditedSchedule(services, scheduleId)
    : queueSchedule(services, scheduleId);
}

async function listPendingSchedules({ database }: Services): Promise<Schedule[]> {
  const schedules = await listSchedules(database);
  return schedules.filter(({ isPaused }) => !isPaused);
}

/**
 * A due schedule waits for service, which a phone lacks just after boot. After the timeout it is
 * queued regardless, so that it fails like any other send: with its cause, an alert and Retry.
 */
async function getQueueTimeMs(services: Services, { sendAtMs, subId }: Schedule): Promise<number> {
  const nowMs = services.clock.getTimeMs();
  if (sendAtMs > nowMs || (await isSimReady(services, subId))) {
    return sendAtMs;
  }
  const bootTimeMs = nowMs - services.clock.getUptimeMs();
  const deadlineMs = Math.max(sendAtMs, bootTimeMs) + SERVICE_TIMEOUT_MS;
  return Math.min(deadlineMs, nowMs + SERVICE_POLL_INTERVAL_MS);
}

/** Android lists a SIM only once it has loaded, so a missing SIM may still appear. */
async function isSimReady(services: Services, subId: number | null): Promise<boolean> {
  const { isMissing } = await resolveSim(services, { chosenSubId: subId, threadSubId: null });
  return !isMissing && services.telephony.hasService(subId);
}
