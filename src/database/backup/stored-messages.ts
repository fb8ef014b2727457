import type { Message } from '../../domain/messages/message';
import type { MessageSorting } from '../../domain/messages/message-sorting';
import type { Participants } from '../../domain/threads/resolve-participants';
import { selectValues } from '../json-parameters';
import { listMessages } from '../messages/get-messages';
import type { Database } from '../schema';

/** A message with the participants and the tab of its thread. */
export type StoredMessage = Message & Participants & { tab: MessageSorting };

/** Oldest first. */
export async function listMessagesAfter(
  database: Database,
  afterId: number,
  limit: number,
): Promise<StoredMessage[]> {
  const rows = await database
    .selectFrom('messages')
    .select('id')
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
  return listMessagesById(
    database,
    rows.map(({ id }) => id),
  );
}

export async function listMessagesBySystemId(
  database: Database,
  systemIds: string[],
): Promise<StoredMessage[]> {
  const rows = await database
    .selectFrom('messages')
    .select('id')
    .where('systemId', 'in', selectValues(systemIds))
    .execute();
  return listMessagesById(
    database,
    rows.map(({ id }) => id),
  );
}

export async function listMessagesById(
  database: Database,
  messageIds: number[],
): Promise<StoredMessage[]> {
  const messages = await listMessages(database, messageIds);
  const threads = await database
    .selectFrom('threads')
    .select(['id', 'participantsKey', 'kind', 'category', 'categorySource'])
    .where('id', 'in', selectValues(messages.map(({ threadId }) => threadId)))
    .execute();
  const threadsById = new Map(threads.map((thread) => [thread.id, thread]));
  return messages.flatMap((message) => {
    const thread = threadsById.get(message.threadId);
    if (thread === undefined) {
      return [];
    }
    const { participantsKey, kind, category, categorySource } = thread;
    return { ...message, participantsKey, kind, tab: { category, source: categorySource } };
  });
}
