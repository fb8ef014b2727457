import { listUnfinishedSends } from '../../database/sends';
import { MINUTE_MS } from '../../domain/time/durations';
import { runInTransaction } from '../concurrency/run-in-transaction';
import type { TimedJob } from '../timed-jobs/timed-job';
import { recordSendResult } from './record-send-result';

const SEND_TIMEOUT_MS = 10 * MINUTE_MS;

/** Fails a send whose result never arrived. It may have gone out, so it is not sent again. */
export const sendTimeoutJob: TimedJob = {
  async getNextRunAtMs({ database }) {
    const sends = await listUnfinishedSends(database, 'sending');
    return sends.length === 0
      ? null
      : Math.min(...sends.map(({ startedAtMs }) => startedAtMs)) + SEND_TIMEOUT_MS;
  },

  runJob: (services) =>
    runInTransaction(services, async (transactionServices) => {
      const { clock, database } = transactionServices;
      for (const { messageId, startedAtMs } of await listUnfinishedSends(database, 'sending')) {
        if (startedAtMs + SEND_TIMEOUT_MS <= clock.getTimeMs()) {
          const result = { type: 'failed', failure: 'unknownResult' } as const;
          await recordSendResult(transactionServices, messageId, result);
        }
      }
    }),
};
