import { MINUTE_MS } from '../../domain/time/durations';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { TIMED_JOBS } from './timed-jobs';

/** An overdue job is running or has failed. The delay keeps a failing one from looping. */
const OVERDUE_RETRY_DELAY_MS = MINUTE_MS;

/** Sets the alarm for the earliest timed job. Call it after changing what a job waits for. */
export function registerNextAlarm(services: Services): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const { alarmScheduler, clock } = transactionServices;
    const runTimesMs = await Promise.all(
      TIMED_JOBS.map((job) => job.getNextRunAtMs(transactionServices)),
    );
    const pendingTimesMs = runTimesMs.filter((timeMs) => timeMs !== null);
    if (pendingTimesMs.length === 0) {
      return alarmScheduler.cancelAlarm();
    }
    const nowMs = clock.getTimeMs();
    const alarmTimesMs = pendingTimesMs.map((timeMs) =>
      timeMs > nowMs ? timeMs : nowMs + OVERDUE_RETRY_DELAY_MS,
    );
    await alarmScheduler.setAlarm(Math.min(...alarmTimesMs));
  });
}
