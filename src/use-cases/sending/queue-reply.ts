import { findThread } from '../../database/threads/get-threads';
import { i18n } from '../../i18n/i18n';
import type { TelephonyEventOf } from '../../services/event-queue';
import type { Services } from '../../services/services';
import { openThread } from '../threads/open-thread';
import { markThreadsRead } from '../threads/set-read-state';
import { queueMessage } from './queue-message';

export async function queueNotificationReply(
  services: Services,
  { threadId, body }: TelephonyEventOf<'replyRequested'>,
): Promise<void> {
  if ((await findThread(services.database, threadId)) === null) {
    await postMissingThreadAlert(services, threadId);
  } else if (body.trim() !== '') {
    await queueMessage(services, { threadId, body, attachments: [], chosenSubId: null });
  }
  await markThreadsRead(services, [threadId]);
}

export async function queueCallReply(
  services: Services,
  { addresses, body, subId }: TelephonyEventOf<'callReplyRequested'>,
): Promise<void> {
  for (const address of addresses) {
    const threadId = await openThread(services, [address], subId);
    await queueMessage(services, { threadId, body, attachments: [], chosenSubId: subId });
  }
}

function postMissingThreadAlert({ notifier }: Services, threadId: number): Promise<void> {
  return notifier.postAlert({
    alertKey: `replyFailure:${threadId}`,
    channel: 'failures',
    title: i18n.t('notifications.notSent'),
    text: i18n.t('notifications.replyInApp'),
    path: '/',
    retryMessageId: null,
  });
}
