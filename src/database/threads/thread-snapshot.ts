import { differenceBy, isEqual, omit, partition } from 'es-toolkit';
import type { Selectable } from 'kysely';

import { EMPTY_DRAFT, joinDrafts, type Draft } from '../../domain/messages/draft';
import { hasThreadPerCategory, type Thread } from '../../domain/threads/thread';
import { getDrafts, saveDraft } from '../drafts';
import { updateMessages } from '../messages/update-messages';
import type { Database, MessagesTable, ThreadsTable } from '../schema';
import { loadSenderContext } from '../sender-context';
import { mergeThreads } from './merge-threads';
import { refreshThreads } from './refresh-threads';
import { getOrCreateThreadId, resolveRoute } from './route-messages';

type Sender = Pick<Thread, 'participantsKey' | 'kind'>;

type ThreadRow = Selectable<ThreadsTable>;

type MessageRow = Pick<Selectable<MessagesTable>, 'id' | 'threadId' | 'category' | 'isBlocked'>;

type ScheduleRow = { id: number; threadId: number };

/** How one sender's messages are filed. A move can merge, split and unblock its threads. */
export type ThreadSnapshot = {
  sender: Sender;
  threads: ThreadRow[];
  messages: MessageRow[];
  schedules: ScheduleRow[];
  draftsByThreadId: Map<number, Draft>;
};

export async function createThreadSnapshot(
  database: Database,
  sender: Sender,
): Promise<ThreadSnapshot> {
  const threadQuery = database
    .selectFrom('threads')
    .where('participantsKey', '=', sender.participantsKey);
  const threads = await threadQuery.selectAll().execute();
  const messages = await database
    .selectFrom('messages')
    .select(['id', 'threadId', 'category', 'isBlocked'])
    .where('threadId', 'in', threadQuery.select('id'))
    .execute();
  const schedules = await database
    .selectFrom('scheduledMessages')
    .select(['id', 'threadId'])
    .where('threadId', 'in', threadQuery.select('id'))
    .execute();
  const draftsByThreadId = await getDrafts(database, toIds(threads));
  return { sender, threads, messages, schedules, draftsByThreadId };
}

/** Files the messages as in `snapshot`, and later ones by the sender's current rules. */
export async function restoreThreadSnapshot(
  database: Database,
  snapshot: ThreadSnapshot,
): Promise<void> {
  const blockedMessages = snapshot.messages.filter(({ isBlocked }) => isBlocked === 1);
  await updateMessages(database, toIds(blockedMessages), { isBlocked: 1 });
  if (hasThreadPerCategory(snapshot.sender.kind)) {
    await restoreCategoryThreads(database, snapshot);
  }
  await refreshThreads(database, toIds(snapshot.threads));
}

async function restoreCategoryThreads(database: Database, snapshot: ThreadSnapshot): Promise<void> {
  const current = await createThreadSnapshot(database, snapshot.sender);
  const [keptThreads, addedThreads] = partition(current.threads, ({ id }) =>
    snapshot.threads.some((thread) => thread.id === id),
  );
  if (keptThreads[0] === undefined) {
    return; // The user has deleted them.
  }
  // An added thread can hold a category that a restored one needs, and categories are unique.
  for (const { id } of addedThreads) {
    await mergeThreads(database, id, keptThreads[0].id);
  }
  for (const thread of snapshot.threads) {
    const messages = snapshot.messages.filter(({ threadId }) => threadId === thread.id);
    await restoreThread(database, thread, toIds(messages));
  }
  await restoreSchedules(database, snapshot.schedules);
  await separateDrafts(database, snapshot, current);
  const laterMessages = differenceBy(current.messages, snapshot.messages, ({ id }) => id);
  await rerouteMessages(database, snapshot.sender, laterMessages);
}

async function restoreThread(
  database: Database,
  thread: ThreadRow,
  messageIds: number[],
): Promise<void> {
  const columns = omit(thread, ['unreadCount']); // A trigger counts the messages as they move.
  await database
    .insertInto('threads')
    .values(columns)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  await updateMessages(database, messageIds, { threadId: thread.id });
}

async function restoreSchedules(database: Database, schedules: ScheduleRow[]): Promise<void> {
  for (const { id, threadId } of schedules) {
    await database
      .updateTable('scheduledMessages')
      .set({ threadId })
      .where('id', '=', id)
      .execute();
  }
}

/** A joined draft that has since been edited or sent is left as it is. */
async function separateDrafts(
  database: Database,
  snapshot: ThreadSnapshot,
  current: ThreadSnapshot,
): Promise<void> {
  const [mergedThread] = differenceBy(snapshot.threads, current.threads, ({ id }) => id);
  if (mergedThread === undefined) {
    return;
  }
  const sourceDraft = snapshot.draftsByThreadId.get(mergedThread.id) ?? EMPTY_DRAFT;
  for (const [threadId, currentDraft] of current.draftsByThreadId) {
    const targetDraft = snapshot.draftsByThreadId.get(threadId) ?? EMPTY_DRAFT;
    if (isEqual(currentDraft, joinDrafts(targetDraft, sourceDraft))) {
      await saveDraft(database, threadId, targetDraft);
      await saveDraft(database, mergedThread.id, sourceDraft);
    }
  }
}

async function rerouteMessages(
  database: Database,
  sender: Sender,
  messages: MessageRow[],
): Promise<void> {
  const senderContext = await loadSenderContext(database, [sender.participantsKey]);
  for (const { id, category } of messages) {
    const route = resolveRoute(sender, category, senderContext);
    const threadId = await getOrCreateThreadId(database, route);
    await updateMessages(database, [id], { threadId });
    await refreshThreads(database, [threadId]);
  }
}

function toIds(rows: { id: number }[]): number[] {
  return rows.map(({ id }) => id);
}
