import { listMessagesInThreads } from '../../database/messages/messages-in-threads';
import { listArchivedLastMessageIds } from '../../database/threads/list-archived-last-message-ids';
import { routeImportedReplies } from '../../database/threads/route-imported-replies';
import type { SystemMessage } from '../../domain/messages/system-message';
import type { Services } from '../../services/services';
import { ingestMessages } from '../ingest/ingest-messages';
import { unarchiveThread } from '../receiving/unarchive-thread';

/** Stores messages that another app received or sent, and files them as this app would have. */
export async function importMessages(services: Services, messages: SystemMessage[]): Promise<void> {
  const { database } = services;
  const messageIds = await ingestMessages(services, messages);
  if (messageIds.length === 0) {
    return;
  }
  await routeImportedReplies(database, Math.min(...messageIds), Math.max(...messageIds));
  const archivedIds = await listArchivedLastMessageIds(database, messageIds);
  if (archivedIds.length > 0) {
    for (const messageInThread of await listMessagesInThreads(database, archivedIds)) {
      await unarchiveThread(database, messageInThread);
    }
  }
}
