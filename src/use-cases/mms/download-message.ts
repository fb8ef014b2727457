import { findMessage } from '../../database/messages/get-messages';
import { updateDownload } from '../../database/mms/downloads';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { registerNextAlarm } from '../timed-jobs/register-next-alarm';
import { startQueuedDownloads } from './start-downloads';

/** Downloads a placeholder's content at the user's request. Storing it needs the SMS role. */
export function downloadMessage(
  services: Services,
  messageId: number,
): Promise<'started' | 'notDefaultApp'> {
  return runInTransaction(services, async (transactionServices) => {
    const { database, smsRole } = transactionServices;
    if (!(await smsRole.isHeld())) {
      return 'notDefaultApp';
    }
    const placeholder = await findMessage(database, messageId);
    if (placeholder?.download?.state !== 'downloading') {
      await updateDownload(database, messageId, { state: 'queued' });
      await startQueuedDownloads(transactionServices);
      await registerNextAlarm(transactionServices);
    }
    return 'started';
  });
}
