import { linkSystemMessage } from '../../database/messages/insert-messages';
import {
  listUnlinkedMessages,
  type UnlinkedMessage,
} from '../../database/messages/reconcile-messages';
import type { Database } from '../../database/schema';
import { toStoredDateMs } from '../../domain/messages/system-message';
import type { AddressedMessage } from './addressed-message';

/**
 * The process can die after writing a message to the system store and before recording its
 * `systemId`. This links such rows instead of duplicating them, and resolves to the other `messages`.
 */
export async function linkKnownMessages(
  database: Database,
  messages: AddressedMessage[],
): Promise<AddressedMessage[]> {
  let unlinkedMessages = await listUnlinkedMessages(database);
  const newMessages: AddressedMessage[] = [];
  for (const message of messages) {
    const match = unlinkedMessages.find((unlinked) => isSameMessage(unlinked, message));
    if (match === undefined) {
      newMessages.push(message);
    } else {
      await linkSystemMessage(database, match.id, message.source);
      unlinkedMessages = unlinkedMessages.filter((unlinked) => unlinked !== match);
    }
  }
  return newMessages;
}

function isSameMessage(
  unlinked: UnlinkedMessage,
  { source, sender, participants }: AddressedMessage,
): boolean {
  return (
    source.systemId !== null &&
    source.dateMs === toStoredDateMs({ isMms: unlinked.isMms === 1, dateMs: unlinked.dateMs }) &&
    source.body === unlinked.body &&
    (sender?.senderKey ?? null) === unlinked.senderKey &&
    participants.participantsKey === unlinked.participantsKey
  );
}
