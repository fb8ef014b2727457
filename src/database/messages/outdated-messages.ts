import type { Participants } from '../../domain/threads/resolve-participants';
import type { ContentCategory } from '../../domain/classification/category';
import { ANALYZER_VERSION } from '../../domain/analysis/message-analysis';
import type { Database } from '../schema';
import { updateSettings } from '../settings';

export type OutdatedMessage = Participants & {
  id: number;
  threadId: number;
  senderAddress: string | null;
  body: string;
  dateMs: number;
  subId: number | null;
  category: ContentCategory | null;
};

/** Lists, newest first, messages that an older analyzer read. A blocked phrase stays in force. */
export function listOutdatedMessages(
  database: Database,
  beforeId: number,
  limit: number,
): Promise<OutdatedMessage[]> {
  return database
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select(['messages.id', 'messages.subId', 'messages.category', 'threadId', 'senderAddress'])
    .select(['body', 'dateMs', 'participantsKey', 'kind'])
    .where('messages.id', '<', beforeId)
    .where('analyzerVersion', '<', ANALYZER_VERSION)
    .where('reasons', '!=', 'blockedPhrase')
    .orderBy('messages.id', 'desc')
    .limit(limit)
    .execute();
}

/** Makes the next re-analysis read the messages of `threadId` that gave no spending facts. */
export async function markThreadOutdated(database: Database, threadId: number): Promise<void> {
  await database
    .updateTable('messages')
    .set({ analyzerVersion: 0 })
    .where('threadId', '=', threadId)
    .where('category', '!=', 'transactions')
    .execute();
  await updateSettings(database, { completedAnalyzerVersion: 0 });
}
