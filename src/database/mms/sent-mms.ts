import type { ThreadKind } from '../../domain/threads/thread';
import type { Database } from '../schema';

export type SentMms = {
  messageId: number;
  subId: number | null;
  threadKind: ThreadKind;
  participantsKey: string;
};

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
): Promise<SentMms | null> {
  const row = await database
    .selectFrom('sends')
    .innerJoin('messages', 'messages.id', 'sends.messageId')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select(['messageId', 'messages.subId', 'kind as threadKind', 'participantsKey'])
    .where('mmsMessageId', '=', mmsMessageId)
    .executeTakeFirst();
  return row ?? null;
}
