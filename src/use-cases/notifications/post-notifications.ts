import { uniq } from 'es-toolkit';

import {
  listNotifications,
  listUnpostedThreadIds,
  markNotificationsPosted,
} from '../../database/notifications';
import type { Services } from '../../services/services';
import { runAllSteps } from '../concurrency/run-all-steps';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { markThreadsRead } from '../threads/set-read-state';
import { isThreadVisible } from '../threads/visible-thread';
import { showThreadNotification } from './show-thread-notification';

/** Notifies each thread that has a message not yet posted, even when another thread's post fails. */
export async function postPendingNotifications(services: Services): Promise<void> {
  const threadIds = await listUnpostedThreadIds(services.database);
  await runAllSteps(threadIds.map((threadId) => () => notifyThread(services, threadId)));
}

/** A visible thread is marked read instead. */
function notifyThread(services: Services, threadId: number): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    if (isThreadVisible(services, threadId)) {
      return markThreadsRead(transactionServices, [threadId]);
    }
    const rows = await listNotifications(database, threadId);
    const messageIds = rows.map(({ messageId }) => messageId);
    await showThreadNotification(transactionServices, { threadId, messageIds, isSilent: false });
    await markNotificationsPosted(database, messageIds);
  });
}

/** Silently posts every notification again, after a reboot or a change of App Lock. */
export async function repostNotifications(services: Services): Promise<void> {
  const rows = await listNotifications(services.database);
  await refreshThreadNotifications(services, uniq(rows.map(({ threadId }) => threadId)));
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
