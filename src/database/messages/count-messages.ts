import type { Database } from '../schema';

export async function countMessages(database: Database): Promise<number> {
  const { messageCount } = await database
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll<number>().as('messageCount'))
    .executeTakeFirstOrThrow();
  return messageCount;
}
