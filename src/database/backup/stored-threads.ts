import type { Selectable } from 'kysely';

import type { ThreadRecord } from '../../domain/backup/backup-format';
import type { MessageContent } from '../../domain/messages/message';
import { toFlag } from '../flag';
import { selectValues } from '../json-parameters';
import { UNSENT_STATES } from '../schedules';
import type { Database, ThreadsTable } from '../schema';

export type StoredThread = Selectable<ThreadsTable> & {
  draft: (MessageContent & { updatedAtMs: number }) | null;
  schedules: (MessageContent & { sendAtMs: number; createdAtMs: number })[];
};

/** Lists the threads that are not empty, with their drafts and unsent schedules. */
export async function listThreadsAfter(
  database: Database,
  afterId: number,
  limit: number,
): Promise<StoredThread[]> {
  const threads = await database
    .selectFrom('threads')
    .selectAll()
    .where('id', '>', afterId)
    .where('lastActivityAtMs', 'is not', null)
    .orderBy('id')
    .limit(limit)
    .execute();
  const threadIds = selectValues(threads.map(({ id }) => id));
  const drafts = await database
    .selectFrom('drafts')
    .selectAll()
    .where('threadId', 'in', threadIds)
    .execute();
  const schedules = await database
    .selectFrom('scheduledMessages')
    .selectAll()
    .where('threadId', 'in', threadIds)
    .where('state', 'in', UNSENT_STATES)
    .orderBy('id')
    .execute();
  return threads.map((thread) => ({
    ...thread,
    draft: listThreadContents(drafts, thread.id)[0] ?? null,
    schedules: listThreadContents(schedules, thread.id),
  }));
}

function listThreadContents<Row extends { threadId: number; body: string; attachments: string }>(
  rows: Row[],
  threadId: number,
): (Omit<Row, 'attachments'> & MessageContent)[] {
  return rows
    .filter((row) => row.threadId === threadId)
    .map((row) => ({ ...row, attachments: JSON.parse(row.attachments) }));
}

/**
 * Sets the flags and the name of `record`, and clears none. A thread with later activity stays
 * unarchived.
 */
export async function mergeThreadFlags(
  database: Database,
  threadId: number,
  record: ThreadRecord,
): Promise<void> {
  const thread = await database
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', threadId)
    .executeTakeFirstOrThrow();
  const hasLaterActivity = (thread.lastActivityAtMs ?? 0) > record.lastActivityAtMs;
  await database
    .updateTable('threads')
    .set({
      name: thread.name ?? record.name,
      isPinned: thread.isPinned || toFlag(record.isPinned),
      isStarred: thread.isStarred || toFlag(record.isStarred),
      isMuted: thread.isMuted || toFlag(record.isMuted),
      isArchived: thread.isArchived || toFlag(record.isArchived && !hasLaterActivity),
    })
    .where('id', '=', threadId)
    .execute();
}

export function listParticipantThreads(
  database: Database,
  participantsKey: string,
): Promise<Pick<StoredThread, 'id' | 'kind'>[]> {
  return database
    .selectFrom('threads')
    .select(['id', 'kind'])
    .where('participantsKey', '=', participantsKey)
    .execute();
}
