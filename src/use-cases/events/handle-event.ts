import { deleteNotifications } from '../../database/notifications';
import type { TelephonyEvent } from '../../services/event-queue';
import type { Services } from '../../services/services';
import { receiveMmsPush } from '../mms/receive-mms-push';
import { recordDownloadResult } from '../mms/record-download-result';
import { recordMmsSendResult } from '../mms/record-mms-send-result';
import { repostNotifications } from '../notifications/post-notifications';
import { receiveSms } from '../receiving/receive-message';
import { queueCallReply, queueNotificationReply } from '../sending/queue-reply';
import { recordSmsDeliveryResult, recordSmsSendResult } from '../sending/record-send-result';
import { queueRetry } from '../sending/retry-message';
import { markThreadsRead } from '../threads/set-read-state';

/**
 * Runs inside the transaction that records `event` as processed. A handler queues messages and
 * never sends them, so that a rollback and replay cannot send twice.
 */
export async function handleEvent(services: Services, event: TelephonyEvent): Promise<void> {
  switch (event.type) {
    case 'smsReceived':
      return receiveSms(services, event);
    case 'smsSendResult':
      return recordSmsSendResult(services, event);
    case 'smsDeliveryResult':
      return recordSmsDeliveryResult(services, event);
    case 'mmsPushReceived':
      return receiveMmsPush(services, event);
    case 'mmsDownloadResult':
      return recordDownloadResult(services, event);
    case 'mmsSendResult':
      return recordMmsSendResult(services, event);
    case 'replyRequested':
      return queueNotificationReply(services, event);
    case 'callReplyRequested':
      return queueCallReply(services, event);
    case 'markReadRequested':
      return markThreadsRead(services, [event.threadId]);
    case 'notificationDismissed':
      return deleteNotifications(services.database, event.threadId, event.newestMessageId);
    case 'retryRequested':
      return queueRetry(services, event.messageId, null);
    case 'restarted':
      return repostNotifications(services);
    case 'wakeUp':
      return; // Every run of the background task checks the timed jobs.
  }
}
