import { selectValues } from '../json-parameters';
import type { Database } from '../schema';

/** True when any thread of `senderKey` holds a message whose content category is 'transactions'. */
export async function hasTransactionalMessages(
  database: Database,
  senderKey: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('threads')
    .innerJoin('contentCounts', 'contentCounts.threadId', 'threads.id')
    .select('threads.id')
    .where('threads.participantsKey', '=', senderKey)
    .where('contentCounts.category', '=', 'transactions')
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function hasIncomingMessages(database: Database, threadId: number): Promise<boolean> {
  const row = await database
    .selectFrom('contentCounts')
    .select('category')
    .where('threadId', '=', threadId)
    .where('category', '!=', 'outgoing')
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
