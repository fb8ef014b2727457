import { sql } from 'kysely';

import type { Participants } from '../../domain/threads/resolve-participants';
import type { Thread } from '../../domain/threads/thread';
import type { Database } from '../schema';
import { mergeThreads } from '../threads/merge-threads';
import { refreshThreads } from '../threads/refresh-threads';
import { setThreadFlags } from '../threads/set-thread-flags';

/** A blank `name` restores the list of members as the title. */
export async function setGroupName(
  database: Database,
  threadId: number,
  name: string,
): Promise<void> {
  await database
    .updateTable('threads')
    .set({ name: name.trim() || null })
    .where('id', '=', threadId)
    .execute();
}

/** Resolves to the group's id afterwards, which differs when `participants` already had a thread. */
export async function changeParticipants(
  database: Database,
  group: Thread,
  participants: Participants,
): Promise<number> {
  const existingThread = await database
    .selectFrom('threads')
    .select('id')
    .where('participantsKey', '=', participants.participantsKey)
    .executeTakeFirst();
  const threadId = existingThread?.id ?? group.id;
  if (threadId === group.id) {
    await database.updateTable('threads').set(participants).where('id', '=', threadId).execute();
  } else {
    await mergeThreads(database, group.id, threadId);
  }
  if (group.isMuted) {
    await setThreadFlags(database, [threadId], { isMuted: true });
  }
  await sql`
    UPDATE OR REPLACE senderRules SET senderKey = ${participants.participantsKey}
    WHERE senderKey = ${group.participantsKey}
  `.execute(database);
  await refreshThreads(database, [threadId]);
  return threadId;
}
