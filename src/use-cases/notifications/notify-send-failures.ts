import { listMessages } from '../../database/messages/get-messages';
import { listUnnotifiedFailureIds, markFailureNotified } from '../../database/sends';
import { findThread } from '../../database/threads/get-threads';
import type { Message } from '../../domain/messages/message';
import { i18n } from '../../i18n/i18n';
import { getThreadTitle } from '../../i18n/thread-title';
import type { Services } from '../../services/services';
import { isAppLockEnabled } from '../app-lock/is-app-lock-enabled';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { isThreadVisible } from '../threads/visible-thread';

export function getFailureAlertKey(messageId: number): string {
  return `sendFailure:${messageId}`;
}

/** Posts an alert with Retry for each failed send whose thread is not visible. */
export function notifySendFailures(services: Services): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    for (const message of await listMessages(database, await listUnnotifiedFailureIds(database))) {
      if (!isThreadVisible(services, message.threadId)) {
        await postFailureAlert(transactionServices, message);
      }
      await markFailureNotified(database, message.id);
    }
  });
}

async function postFailureAlert(services: Services, message: Message): Promise<void> {
  const isLocked = await isAppLockEnabled(services);
  const thread = isLocked ? null : await findThread(services.database, message.threadId);
  await services.notifier.postAlert({
    alertKey: getFailureAlertKey(message.id),
    channel: 'failures',
    title:
      thread === null
        ? i18n.t('notifications.notSent')
        : i18n.t('notifications.notSentTo', { name: getThreadTitle(thread) }),
    text: i18n.t(`messages.sendFailures.${message.sendFailure ?? 'generic'}`),
    path: `/thread/${message.threadId}`,
    retryMessageId: isLocked ? null : message.id,
  });
}
