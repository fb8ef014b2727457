import type { ThreadKind } from '../../domain/threads/thread';
import type { Database } from '../schema';

export async function saveMmsMessageId(
  database: Database,
  messageId: number,
  mmsMessageId: string | null,
): Promise<void> {
  await database
    .updateTable('sends')
    .set({ mmsMessageId })
    .where('messageId', '=', messageId)
    .execute();
}

export async function findSentMms(
  database: Database,
  mmsMessageId: string,
): Promise<{ messageId: number; threadKind: ThreadKind } | null> {
  const row = await database
    .selectFrom('sends')
    .innerJoin('messages', 'messages.id', 'sends.messageId')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select(['messageId', 'kind as threadKind'])
    .where('mmsMessageId', '=', mmsMessageId)
    .executeTakeFirst();
  return row ?? null;
}
