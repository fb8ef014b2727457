import { getImportedStatus } from '../../domain/messages/message-status';
import { selectValues } from '../json-parameters';
import type { Database } from '../schema';
import type { MessageSource } from './insert-messages';
import { updateMessages } from './update-messages';

/**
 * Applies another app's changes to the `sources` that are already in the database, and resolves to
 * the others.
 */
export async function reconcileMessages(
  database: Database,
  sources: MessageSource[],
): Promise<MessageSource[]> {
  const rows = await database
    .selectFrom('messages')
    .leftJoin('sends', 'sends.messageId', 'messages.id')
    .select(['id', 'systemId', 'isRead', 'status', 'sends.startedAtMs'])
    .where('systemId', 'in', selectValues(sources.map(({ systemId }) => systemId ?? '')))
    .execute();
  const rowsBySystemId = new Map(rows.map((row) => [row.systemId, row]));

  const newSources: MessageSource[] = [];
  const readMessageIds: number[] = [];
  for (const source of sources) {
    const row = rowsBySystemId.get(source.systemId);
    if (row === undefined) {
      newSources.push(source);
      continue;
    }
    if (source.isRead && row.isRead === 0) {
      readMessageIds.push(row.id);
    }
    // The status of this app's own sends comes from their results, which the store may lack.
    const status = getImportedStatus(source);
    if (row.startedAtMs === null && status !== row.status) {
      await updateMessages(database, [row.id], { status });
    }
  }
  await updateMessages(database, readMessageIds, { isRead: 1 });
  return newSources;
}

export type UnlinkedMessage = {
  id: number;
  senderKey: string | null;
  participantsKey: string;
  body: string;
  dateMs: number;
  isMms: number;
};

/** Lists the messages for which no row of the system store is recorded. */
export function listUnlinkedMessages(database: Database): Promise<UnlinkedMessage[]> {
  return database
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select(['messages.id', 'senderKey', 'participantsKey', 'body', 'dateMs', 'isMms'])
    .where('systemId', 'is', null)
    .orderBy('messages.id')
    .execute();
}
