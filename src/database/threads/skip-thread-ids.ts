import type { Database } from '../schema';

/** Makes every later thread's id greater than `lastId`. AUTOINCREMENT never reuses a deleted id. */
export async function skipThreadIds(database: Database, lastId: number): Promise<void> {
  await database
    .insertInto('threads')
    .values({ id: lastId, participantsKey: '', kind: 'group', category: 'unknown' })
    .execute();
  await database.deleteFrom('threads').where('id', '=', lastId).execute();
}
