import { sql } from 'kysely';

import type { TransactionCorrection } from '../../domain/ledger/ledger-entry';
import type { Message } from '../../domain/messages/message';
import type { MessageSorting } from '../../domain/messages/message-sorting';
import type { Participants } from '../../domain/threads/resolve-participants';
import { SECOND_MS } from '../../domain/time/durations';
import { insertRows, selectValues } from '../json-parameters';
import { getFirstMessageId } from '../messages/allocate-message-ids';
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

/** Lists the unclaimed messages that are in the same second as one of `datesMs`. */
export async function listUnclaimedMessages(
  database: Database,
  datesMs: number[],
): Promise<StoredMessage[]> {
  const firstIds = new Set(
    datesMs.map((dateMs) => getFirstMessageId(dateMs - (dateMs % SECOND_MS))),
  );
  const { rows } = await sql<{ id: number }>`
    SELECT messages.id FROM ${selectValues([...firstIds])} AS firstIds
    CROSS JOIN messages
      ON messages.id >= firstIds.value AND messages.id < firstIds.value + ${getFirstMessageId(SECOND_MS)}
    WHERE NOT EXISTS (SELECT 1 FROM claimedMessages WHERE messageId = messages.id)
  `.execute(database);
  return listMessagesById(
    database,
    rows.map(({ id }) => id),
  );
}

export function claimMessages(database: Database, messageIds: number[]): Promise<void> {
  return insertRows(
    database,
    'claimedMessages',
    messageIds.map((messageId) => ({ messageId })),
  );
}

export async function clearClaims(database: Database): Promise<void> {
  await database.deleteFrom('claimedMessages').execute();
}

/** True when an outgoing message later than `afterMs` contains `text`, which is not blank. */
export async function hasSentText(
  database: Database,
  threadId: number,
  text: string,
  afterMs: number,
): Promise<boolean> {
  if (text.trim() === '') {
    return false;
  }
  const row = await database
    .selectFrom('messages')
    .select('id')
    .where('threadId', '=', threadId)
    .where('id', '>=', getFirstMessageId(afterMs + 1))
    .where('senderKey', 'is', null)
    .where(sql<number>`instr(body, ${text.trim()})`, '>', 0)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function getCorrections(
  database: Database,
  messageIds: number[],
): Promise<Map<number, TransactionCorrection>> {
  const rows = await database
    .selectFrom('transactionCorrections')
    .selectAll()
    .where('messageId', 'in', selectValues(messageIds))
    .execute();
  return new Map(
    rows.map(({ messageId, ...row }) => [messageId, { ...row, isExcluded: row.isExcluded === 1 }]),
  );
}

/** Reads both tables in full, so it is not for a query hook. */
export async function measureHistory(
  database: Database,
): Promise<{ messageCount: number; mediaBytes: number }> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM messages)`.as('messageCount'),
      sql<number>`(SELECT total(sizeBytes) FROM attachments)`.as('mediaBytes'),
    ])
    .executeTakeFirstOrThrow();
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
