import { listUnfinishedSends } from '../../database/sends';
import { MINUTE_MS } from '../../domain/time/durations';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { findEarliestTimeMs } from '../timed-jobs/find-earliest-time';
import type { TimedJob } from '../timed-jobs/timed-job';
import { recordSendResult } from './record-send-result';

const SEND_TIMEOUT_MS = 10 * MINUTE_MS;

/** Fails a send whose result never arrived. It may have gone out, so it is not sent again. */
export const sendTimeoutJob: TimedJob = {
  async getNextRunAtMs({ clock, database }) {
    const sends = await listUnfinishedSends(database, 'sending');
    return findEarliestTimeMs(
      sends.map(({ startedAtMs }) => getDeadlineMs(startedAtMs, clock.getTimeMs())),
    );
  },

  runJob: (services) =>
    runInTransaction(services, async (transactionServices) => {
      const { clock, database } = transactionServices;
      const nowMs = clock.getTimeMs();
      for (const { messageId, startedAtMs } of await listUnfinishedSends(database, 'sending')) {
        if (getDeadlineMs(startedAtMs, nowMs) <= nowMs) {
          const result = { type: 'failed', failure: 'unknownResult' } as const;
          await recordSendResult(transactionServices, messageId, result);
        }
      }
    }),
};

function getDeadlineMs(startedAtMs: number, nowMs: number): number {
  const wasClockSetBack = startedAtMs - nowMs > SEND_TIMEOUT_MS;
  return wasClockSetBack ? nowMs : startedAtMs + SEND_TIMEOUT_MS;
}
