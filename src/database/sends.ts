import { sql } from 'kysely';

import type { MessageStatus } from '../domain/messages/message-status';
import type { SendProgress } from '../domain/messages/send-progress';
import { updateMessages } from './messages/update-messages';
import type { Database } from './schema';

export type Send = SendProgress & { systemId: string | null; mmsMessageId: string | null };

/** Starts a new attempt, which discards the results of the previous one. */
export async function resetSend(
  database: Database,
  messageId: number,
  status: Extract<MessageStatus, 'queued' | 'sending'>,
  startedAtMs: number,
): Promise<void> {
  await database.insertInto('sends').orReplace().values({ messageId, startedAtMs }).execute();
  await updateMessages(database, [messageId], { status });
}

export async function findSend(database: Database, messageId: number): Promise<Send | null> {
  const row = await database
    .selectFrom('sends')
    .innerJoin('messages', 'messages.id', 'sends.messageId')
    .select(['status', 'failure', 'sentPartIndexes', 'systemId', 'mmsMessageId'])
    .where('messageId', '=', messageId)
    .executeTakeFirst();
  return row === undefined ? null : { ...row, sentPartIndexes: JSON.parse(row.sentPartIndexes) };
}

export async function saveSend(database: Database, messageId: number, send: Send): Promise<void> {
  const { failure, mmsMessageId, sentPartIndexes, status } = send;
  await database
    .updateTable('sends')
    .set({ failure, mmsMessageId, sentPartIndexes: JSON.stringify(sentPartIndexes) })
    .where('messageId', '=', messageId)
    .execute();
  await updateMessages(database, [messageId], { status });
}

/** Oldest first. */
export function listUnfinishedSends(
  database: Database,
  status: Extract<MessageStatus, 'queued' | 'sending'>,
): Promise<{ messageId: number; startedAtMs: number }[]> {
  return database
    .selectFrom('messages')
    .innerJoin('sends', 'sends.messageId', 'messages.id')
    .select(['messageId', 'startedAtMs'])
    .where('status', '=', sql.lit(status))
    .orderBy('id')
    .execute();
}

export async function listUnnotifiedFailureIds(database: Database): Promise<number[]> {
  const rows = await database
    .selectFrom('sends')
    .select('messageId')
    .where('failure', 'is not', null)
    .where('isFailureNotified', '=', 0)
    .execute();
  return rows.map(({ messageId }) => messageId);
}

export async function markFailureNotified(database: Database, messageId: number): Promise<void> {
  await database
    .updateTable('sends')
    .set({ isFailureNotified: 1 })
    .where('messageId', '=', messageId)
    .where('failure', 'is not', null)
    .execute();
}
