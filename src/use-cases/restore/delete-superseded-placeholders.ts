import { differenceBy } from 'es-toolkit';

import { listUnclaimedMessages } from '../../database/backup/claimed-messages';
import { listMessagesBySystemId } from '../../database/backup/stored-messages';
import { listDownloads } from '../../database/mms/downloads';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { deleteMessages } from '../threads/delete-messages';

/**
 * Deletes each placeholder from an earlier restore that the current backup holds as a downloaded MMS.
 * Call it after every record has claimed its message.
 */
export function deleteSupersededPlaceholders(services: Services): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const downloads = await listDownloads(transactionServices.database, ['deferred', 'failed']);
    // A restored message has no SIM.
    for (const { messageId, dateMs } of downloads.filter(({ subId }) => subId === null)) {
      if (await isSuperseded(transactionServices, messageId, dateMs)) {
        await deleteMessages(transactionServices, [messageId]);
      }
    }
  });
}

/** True when the backup has a downloaded MMS of the same sender and second, and not the placeholder. */
async function isSuperseded(
  { database, messageStore }: Services,
  placeholderId: number,
  dateMs: number,
): Promise<boolean> {
  const unclaimedMessages = await listUnclaimedMessages(database, [dateMs]);
  const placeholder = unclaimedMessages.find(({ id }) => id === placeholderId);
  const systemIds = (await messageStore.listMessagesAt(dateMs)).map(({ systemId }) => systemId);
  const claimedMessages = differenceBy(
    await listMessagesBySystemId(database, systemIds),
    unclaimedMessages,
    ({ id }) => id,
  );
  return claimedMessages.some(
    ({ isMms, download, senderKey }) =>
      isMms && download === null && senderKey === placeholder?.senderKey,
  );
}
