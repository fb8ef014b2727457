import { uniq } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';

import { selectValues } from './json-parameters';
import type { Database, Schema } from './schema';

type NotificationRow = { messageId: number; threadId: number };

/** A trigger deletes the row when the message is read. */
export async function insertNotification(database: Database, messageId: number): Promise<void> {
  await database.insertInto('notifications').orIgnore().values({ messageId }).execute();
}

/** Lists the notifications of one thread, or of every thread, oldest first. */
export function listNotifications(
  database: Database,
  threadId?: number,
): Promise<NotificationRow[]> {
  const query = selectNotifications(database);
  return (threadId === undefined ? query : query.where('threadId', '=', threadId)).execute();
}

export async function listUnpostedThreadIds(database: Database): Promise<number[]> {
  const rows = await selectNotifications(database).where('isPosted', '=', sql.lit(0)).execute();
  return uniq(rows.map(({ threadId }) => threadId));
}

export async function markNotificationsPosted(
  database: Database,
  messageIds: number[],
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isPosted: 1 })
    .where('messageId', 'in', selectValues(messageIds))
    .execute();
}

/** Keeps the notifications of messages newer than `newestMessageId`. */
export async function deleteNotifications(
  database: Database,
  threadId: number,
  newestMessageId = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  const rows = await listNotifications(database, threadId);
  await database
    .deleteFrom('notifications')
    .where('messageId', 'in', selectValues(rows.map(({ messageId }) => messageId)))
    .where('messageId', '<=', newestMessageId)
    .execute();
}

function selectNotifications(
  database: Database,
): SelectQueryBuilder<Schema, 'messages' | 'notifications', NotificationRow> {
  return database
    .selectFrom('notifications')
    .crossJoin('messages') // A cross join keeps SQLite from scanning the larger table.
    .select(['messageId', 'threadId'])
    .whereRef('messages.id', '=', 'messageId')
    .orderBy('messageId');
}
