import { findMessageId } from '../../database/messages/get-messages';
import type { MessageSource } from '../../database/messages/insert-messages';
import { listMessagesInThreads } from '../../database/messages/messages-in-threads';
import { insertNotification } from '../../database/notifications';
import { shouldNotify } from '../../domain/messages/message-sorting';
import { createSystemMessage } from '../../domain/messages/system-message';
import type { TelephonyEventOf } from '../../services/event-queue';
import type { Services } from '../../services/services';
import { ingestMessages } from '../ingest/ingest-messages';
import { syncContact } from '../sync/sync-contacts';
import { unarchiveThread } from './unarchive-thread';

export async function receiveSms(
  services: Services,
  { address, body, timestamp, subId, systemId }: TelephonyEventOf<'smsReceived'>,
): Promise<void> {
  const message = createSystemMessage({
    box: 'inbox',
    sender: address,
    body,
    dateMs: timestamp,
    subId,
  });
  await receiveMessage(services, { ...message, systemId });
}

/** Stores a message that has just arrived, and records its notification. */
export async function receiveMessage(services: Services, source: MessageSource): Promise<void> {
  const { database } = services;
  if (source.sender !== null) {
    await syncContact(services, source.sender);
  }
  const [newMessageId] = await ingestMessages(services, [source]);
  // Catch-up may have imported the row before its event was processed.
  const messageId = newMessageId ?? (await findMessageId(database, source.systemId ?? ''));
  if (messageId !== null) {
    await recordMessageArrival(services, messageId);
  }
}

/** Unarchives the thread of an incoming message, and records its notification. */
export async function recordMessageArrival(
  { database }: Pick<Services, 'database'>,
  messageId: number,
): Promise<void> {
  const [messageInThread] = await listMessagesInThreads(database, [messageId]);
  if (messageInThread === undefined) {
    return;
  }
  const { message, thread } = messageInThread;
  await unarchiveThread(database, messageInThread);
  if (!message.isRead && shouldNotify(thread, message)) {
    await insertNotification(database, message.id);
  }
}
