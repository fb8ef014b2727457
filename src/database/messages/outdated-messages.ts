import { sql } from 'kysely';

import { ANALYZER_VERSION } from '../../domain/analysis/message-analysis';
import type { ContentCategory } from '../../domain/classification/category';
import type { Participants } from '../../domain/threads/resolve-participants';
import type { Database } from '../schema';
import type { AnalyzedMessage } from '../spending/message-facts';

/** The messages that `markThreadOutdated` has marked, or also those that an older analyzer read. */
export type OutdatedScope = 'marked' | 'all';

export type OutdatedMessage = Participants & {
  id: number;
  threadId: number;
  senderAddress: string | null;
  body: string;
  dateMs: number;
  subId: number | null;
  category: ContentCategory | null;
};

export const OUTDATED_MESSAGE_COLUMNS = [
  'messages.id',
  'messages.subId',
  'messages.category',
  'threadId',
  'senderAddress',
  'body',
  'dateMs',
  'participantsKey',
  'kind',
] as const;

/** The index `markedMessages` holds the messages with this `analyzerVersion`. */
const MARKED_VERSION = 0;

/** Newest first. A blocked phrase stays in force. */
export function listOutdatedMessages(
  database: Database,
  scope: OutdatedScope,
  beforeId: number,
  limit: number,
): Promise<OutdatedMessage[]> {
  return database
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select(OUTDATED_MESSAGE_COLUMNS)
    .where('messages.id', '<', beforeId)
    .where('analyzerVersion', '<', ANALYZER_VERSION)
    .$if(scope === 'marked', (query) =>
      query.where('analyzerVersion', '=', sql.lit(MARKED_VERSION)),
    )
    .where('reasons', '!=', 'blockedPhrase')
    .orderBy('messages.id', 'desc')
    .limit(limit)
    .execute();
}

/** Makes the next re-analysis read the messages of `threadId` that gave no spending facts. */
export async function markThreadOutdated(database: Database, threadId: number): Promise<void> {
  await database
    .updateTable('messages')
    .set({ analyzerVersion: MARKED_VERSION })
    .where('threadId', '=', threadId)
    .where('category', '!=', 'transactions')
    .execute();
}

export async function updateAnalyses(
  database: Database,
  messages: AnalyzedMessage[],
): Promise<void> {
  const rows = messages.map(({ messageId, analysis: { category, reasons, oneTimeCode } }) => ({
    messageId,
    category,
    reasons: reasons.join(),
    oneTimeCode,
  }));
  await sql`
    UPDATE messages SET
      category = value ->> 'category',
      reasons = value ->> 'reasons',
      oneTimeCode = value ->> 'oneTimeCode',
      analyzerVersion = ${ANALYZER_VERSION}
    FROM jsonb_each(${JSON.stringify(rows)})
    WHERE messages.id = value ->> 'messageId'
  `.execute(database);
}
