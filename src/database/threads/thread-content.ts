import type { Message } from '../../domain/messages/message';
import { selectValues } from '../json-parameters';
import { findMessage } from '../messages/get-messages';
import type { Database } from '../schema';

export async function findLastIncomingText(
  database: Database,
  threadId: number,
): Promise<Message | null> {
  const row = await database
    .selectFrom('messages')
    .select('id')
    .where('threadId', '=', threadId)
    .where('senderKey', 'is not', null)
    .where('body', '!=', '')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row === undefined ? null : findMessage(database, row.id);
}

/** True when any thread of `senderKey` holds a message whose content category is 'transactions'. */
export async function hasTransactionalMessages(
  database: Database,
  senderKey: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('threads')
    .innerJoin('messages', 'messages.threadId', 'threads.id')
    .select('messages.id')
    .where('threads.participantsKey', '=', senderKey)
    .where('messages.category', '=', 'transactions')
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** True when deleting `threadIds` would remove an entry from Spending. */
export async function hasSpendingEntries(
  database: Database,
  threadIds: number[],
): Promise<boolean> {
  const row = await database
    .selectFrom('threads')
    .innerJoin('messages', 'messages.threadId', 'threads.id')
    .leftJoin('transactions', 'transactions.messageId', 'messages.id')
    .leftJoin('transactionCorrections', 'transactionCorrections.messageId', 'messages.id')
    .select('messages.id')
    .where('threads.id', 'in', selectValues(threadIds))
    .where((builder) =>
      builder.or([
        builder('transactions.messageId', 'is not', null).and('threads.category', '!=', 'spam'),
        builder('transactionCorrections.messageId', 'is not', null),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
