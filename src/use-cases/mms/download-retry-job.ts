import { listDownloads, updateDownload, type DownloadRow } from '../../database/mms/downloads';
import { getDownloadDeadlineMs } from '../../domain/mms/download-policy';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { findEarliestTimeMs } from '../timed-jobs/find-earliest-time';
import type { TimedJob } from '../timed-jobs/timed-job';
import { failDownload } from './fail-download';
import { shouldDownloadAutomatically } from './should-download-automatically';

/** Fails a download whose result never arrived, and queues a failed one again until it expires. */
export const downloadRetryJob: TimedJob = {
  async getNextRunAtMs({ database }) {
    const downloads = await listDownloads(database, ['downloading', 'failed']);
    const deadlinesMs = downloads.flatMap((download) => getDownloadDeadlineMs(download) ?? []);
    return findEarliestTimeMs(deadlinesMs);
  },

  runJob: (services) =>
    runInTransaction(services, async (transactionServices) => {
      const { clock, database } = transactionServices;
      for (const download of await listDownloads(database, ['downloading', 'failed'])) {
        if ((getDownloadDeadlineMs(download) ?? Infinity) <= clock.getTimeMs()) {
          await handleDeadline(transactionServices, download);
        }
      }
    }),
};

async function handleDeadline(
  services: Services,
  { messageId, state }: DownloadRow,
): Promise<void> {
  if (state === 'downloading') {
    return failDownload(services, messageId, 'generic');
  }
  const shouldRetry =
    (await services.smsRole.isHeld()) && (await shouldDownloadAutomatically(services, messageId));
  await updateDownload(services.database, messageId, {
    state: shouldRetry ? 'queued' : 'deferred',
  });
}
