import { deleteMessageRows } from '../../database/messages/delete-message-rows';
import { listMessages } from '../../database/messages/get-messages';
import { listDownloads } from '../../database/mms/downloads';
import type { Message } from '../../domain/messages/message';
import type { Services } from '../../services/services';
import type { AddressedMessage } from '../ingest/addressed-message';
import { hasQueuedDownloadResult } from './queued-downloads';

/**
 * Deletes the placeholders that another SMS app has downloaded: their row is gone from the system
 * store, `newMessages` has an MMS from the same sender, and this app did not download it.
 */
export async function deleteReplacedPlaceholders(
  services: Services,
  newMessages: AddressedMessage[],
): Promise<void> {
  const { database } = services;
  const senderKeys = newMessages
    .filter(({ source }) => source.isMms && source.pendingDownload === null)
    .flatMap(({ sender }) => sender?.senderKey ?? []);
  if (senderKeys.length === 0) {
    return;
  }
  const idleDownloads = await listDownloads(database, ['deferred', 'failed']);
  const placeholderIds = idleDownloads.map(({ messageId }) => messageId);
  for (const placeholder of await listMessages(database, placeholderIds)) {
    if (
      senderKeys.includes(placeholder.senderKey ?? '') &&
      !(await isStored(services, placeholder)) &&
      !(await hasQueuedDownloadResult(services, placeholder.id))
    ) {
      await deleteMessageRows(database, [placeholder.id]);
    }
  }
}

async function isStored({ messageStore }: Services, placeholder: Message): Promise<boolean> {
  const storedMessages = await messageStore.listMessagesAt(placeholder.dateMs);
  return storedMessages.some(({ systemId }) => systemId === placeholder.systemId);
}
