import type { Database } from '../schema';

/** Makes every later thread's id greater than `lastId`. AUTOINCREMENT remembers a deleted row's id. */
export async function skipThreadIds(database: Database, lastId: number): Promise<void> {
  await database
    .insertInto('threads')
    .values({ id: lastId, participantsKey: '', kind: 'group', category: 'unknown' })
    .execute();
  await database.deleteFrom('threads').where('id', '=', lastId).execute();
}
