import { listNotifications, markNotificationsPosted } from '../../database/notifications';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { markThreadsRead } from '../threads/set-read-state';
import { isThreadVisible } from '../threads/visible-thread';
import { showThreadNotification } from './show-thread-notification';

/** Notifies each thread that has a message not yet posted. A visible thread is marked read instead. */
export function postPendingNotifications(services: Services): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    const rowsByThreadId = Map.groupBy(await listNotifications(database), (row) => row.threadId);
    for (const [threadId, rows] of rowsByThreadId) {
      if (rows.every(({ isPosted }) => isPosted === 1)) {
        continue;
      }
      if (isThreadVisible(services, threadId)) {
        await markThreadsRead(transactionServices, [threadId]);
        continue;
      }
      const messageIds = rows.map(({ messageId }) => messageId);
      await showThreadNotification(transactionServices, { threadId, messageIds, isSilent: false });
      await markNotificationsPosted(database, messageIds);
    }
  });
}

/** Silently posts every notification again, after a reboot or a change of App Lock. */
export async function repostNotifications(services: Services): Promise<void> {
  const rows = await listNotifications(services.database);
  await refreshThreadNotifications(services, [...new Set(rows.map(({ threadId }) => threadId))]);
}

/** Silently updates or clears the notifications of `threadIds`. */
export async function refreshThreadNotifications(
  services: Services,
  threadIds: number[],
): Promise<void> {
  const rows = await listNotifications(services.database);
  for (const threadId of threadIds) {
    const messageIds = rows.filter((row) => row.threadId === threadId).map((row) => row.messageId);
    await showThreadNotification(services, { threadId, messageIds, isSilent: true });
  }
}
