import { toFlag } from '../flag';
import type { Database } from '../schema';
import type { MmsNotification } from './mms-schema';

export async function findMmsNotification(
  database: Database,
  downloadUrl: string,
): Promise<MmsNotification | null> {
  const row = await database
    .selectFrom('mmsNotifications')
    .selectAll()
    .where('downloadUrl', '=', downloadUrl)
    .executeTakeFirst();
  return row ?? null;
}

/** Also queues its `response` for sending. */
export async function saveMmsNotification(
  database: Database,
  notification: MmsNotification,
): Promise<void> {
  await database.insertInto('mmsNotifications').orReplace().values(notification).execute();
}

export async function setResponseSent(
  database: Database,
  downloadUrl: string,
  isResponseSent: boolean,
): Promise<void> {
  await database
    .updateTable('mmsNotifications')
    .set({ isResponseSent: toFlag(isResponseSent) })
    .where('downloadUrl', '=', downloadUrl)
    .execute();
}

export function listUnsentResponses(database: Database): Promise<MmsNotification[]> {
  return database
    .selectFrom('mmsNotifications')
    .selectAll()
    .where('response', 'is not', null)
    .where('isResponseSent', '=', 0)
    .execute();
}

export async function deleteMmsNotifications(
  database: Database,
  expiredBeforeMs: number,
): Promise<void> {
  await database
    .deleteFrom('mmsNotifications')
    .where('expiresAtMs', '<', expiredBeforeMs)
    .execute();
}
