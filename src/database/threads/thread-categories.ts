import { sql } from 'kysely';

import type { ContentCategory } from '../../domain/classification/category';
import type { MessageSorting } from '../../domain/messages/message-sorting';
import { resolveThreadCategory } from '../../domain/threads/resolve-thread-category';
import { THREAD_PER_CATEGORY_KINDS, toSenderKeys, type Thread } from '../../domain/threads/thread';
import type { Flag } from '../flag';
import { selectValues } from '../json-parameters';
import type { Database } from '../schema';
import { loadSenderContext } from '../sender-context';

type CategoryChange = MessageSorting & { threadId: number };

type ThreadContent = Pick<Thread, 'id' | 'participantsKey' | 'category' | 'categorySource'> & {
  /** The thread's categories in `contentCounts`, comma-separated. */
  contents: string | null;
  isStartedByUser: Flag;
};

/** The category of a header's or short code's thread is part of its identity, and is skipped. */
export async function refreshCategories(database: Database, threadIds: number[]): Promise<void> {
  const threads = await listThreadContents(database, threadIds);
  if (threads.length === 0) {
    return;
  }
  const { findRule, isContact } = await loadSenderContext(
    database,
    threads.flatMap(({ participantsKey }) => [participantsKey, ...toSenderKeys(participantsKey)]),
  );

  const changes: CategoryChange[] = [];
  for (const thread of threads) {
    const contents = (thread.contents?.split(',') ?? []) as (ContentCategory | 'outgoing')[];
    const { category, source } = resolveThreadCategory({
      rule: findRule(thread.participantsKey, 'all'),
      hasContact: toSenderKeys(thread.participantsKey).some(isContact),
      isStartedByUser: thread.isStartedByUser === 1,
      hasReply: contents.includes('outgoing'),
      messageCategories: contents.filter((value) => value !== 'outgoing'),
    });
    if (category !== thread.category || source !== thread.categorySource) {
      changes.push({ threadId: thread.id, category, source });
    }
  }
  await setThreadCategories(database, changes);
}

export async function setThreadCategories(
  database: Database,
  changes: CategoryChange[],
): Promise<void> {
  if (changes.length > 0) {
    await sql`
      UPDATE threads SET category = value ->> 'category', categorySource = value ->> 'source'
      FROM jsonb_each(${JSON.stringify(changes)})
      WHERE threads.id = value ->> 'threadId'
    `.execute(database);
  }
}

async function listThreadContents(
  database: Database,
  threadIds: number[],
): Promise<ThreadContent[]> {
  const { rows } = await sql<ThreadContent>`
    SELECT id, participantsKey, category, categorySource,
      (SELECT group_concat(category) FROM contentCounts WHERE threadId = threads.id) AS contents,
      (SELECT senderKey FROM messages WHERE threadId = threads.id ORDER BY id LIMIT 1) IS NULL
        AS isStartedByUser
    FROM threads
    WHERE id IN ${selectValues(threadIds)} AND kind NOT IN (${sql.join(THREAD_PER_CATEGORY_KINDS)})
  `.execute(database);
  return rows;
}
