import { listDownloads, updateDownload, type DownloadRow } from '../../database/mms/downloads';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { failDownload } from './fail-download';
import { getDownloadUrl } from './get-download-url';

/** 'downloading' is committed last, so a kill repeats the download. Its second result is ignored. */
export function startQueuedDownloads(services: Services): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    for (const download of await listDownloads(transactionServices.database, ['queued'])) {
      await startDownload(transactionServices, download);
    }
  });
}

async function startDownload(services: Services, download: DownloadRow): Promise<void> {
  const { clock, database, mmsTransport } = services;
  const { messageId, subId } = download;
  await updateDownload(database, messageId, {
    state: 'downloading',
    startedAtMs: clock.getTimeMs(),
  });
  try {
    await mmsTransport.downloadMms(
      await getDownloadUrl(services, download, subId),
      subId,
      messageId,
    );
  } catch {
    await failDownload(services, messageId, 'generic');
  }
}
