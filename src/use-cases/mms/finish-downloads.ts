import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { recordDownloadResult } from './record-download-result';

/** Replaces the placeholders whose successful download result is still in the event queue. */
export function finishDownloads(services: Services): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    for (const event of await services.eventQueue.listEvents()) {
      if (event.type === 'mmsDownloadResult' && event.error === null) {
        await recordDownloadResult(transactionServices, event);
      }
    }
  });
}
