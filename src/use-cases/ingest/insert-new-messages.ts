import { listBlockedPhrases } from '../../database/blocked-phrases';
import { allocateMessageIds } from '../../database/messages/allocate-message-ids';
import { insertIndexedMessages } from '../../database/messages/insert-messages';
import { indexMessages } from '../../database/search/index-messages';
import { loadSenderContext } from '../../database/sender-context';
import { getOrCreateThreadIds, resolveRoute } from '../../database/threads/route-messages';
import { getImportedStatus } from '../../domain/messages/message-status';
import type { Services } from '../../services/services';
import { mapInSteps } from '../concurrency/map-in-steps';
import type { AddressedMessage } from './addressed-message';
import { classifyMessage } from './classify-message';

/** Analyzes `messages` and inserts them into their threads. Resolves to their ids in time order. */
export async function insertNewMessages(
  { database, eventLoop }: Services,
  messages: AddressedMessage[],
): Promise<number[]> {
  const blockedPhrases = await listBlockedPhrases(database);
  const senderContext = await loadSenderContext(database, [
    ...messages.map(({ participants }) => participants.participantsKey),
    ...messages.map(({ sender }) => sender?.senderKey ?? ''),
  ]);
  const allocations = await allocateMessageIds(database, messages);

  // The two slowest steps run concurrently: SQLite indexes on its thread while JavaScript analyzes.
  const [, routedMessages] = await Promise.all([
    indexMessages(database, allocations),
    mapInSteps(eventLoop, allocations, ({ id, message }) => {
      const { analysis, isBlocked } = classifyMessage(message, senderContext, blockedPhrases);
      const route = resolveRoute(message.participants, analysis?.category ?? null, senderContext);
      return { id, message, analysis, isBlocked, route };
    }),
  ]);

  const routes = routedMessages.map(({ route }) => route);
  const threadIds = await getOrCreateThreadIds(database, routes);
  return insertIndexedMessages(
    database,
    routedMessages.map(({ id, message: { source, sender }, analysis, isBlocked }, index) => ({
      id,
      source,
      threadId: threadIds[index]!,
      status: getImportedStatus(source),
      senderKey: sender?.senderKey ?? null,
      analysis,
      isBlocked,
    })),
  );
}
