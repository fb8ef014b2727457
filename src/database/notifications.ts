import { selectValues } from './json-parameters';
import type { Flag } from './flag';
import type { Database } from './schema';

export type NotificationRow = { messageId: number; threadId: number; isPosted: Flag };

/** A trigger deletes the row when the message is read. */
export async function insertNotification(database: Database, messageId: number): Promise<void> {
  await database.insertInto('notifications').orIgnore().values({ messageId }).execute();
}

/** Oldest first. */
export function listNotifications(database: Database): Promise<NotificationRow[]> {
  return database
    .selectFrom('notifications')
    .crossJoin('messages') // A cross join keeps SQLite from scanning the larger table.
    .select(['messageId', 'threadId', 'isPosted'])
    .whereRef('messages.id', '=', 'messageId')
    .orderBy('messageId')
    .execute();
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
