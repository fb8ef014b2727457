import { findSend, saveSend, type Send } from '../../database/sends';
import { applySendResult, type SendResult } from '../../domain/messages/send-progress';
import type { TelephonyEventOf } from '../../services/event-queue';
import type { SendState } from '../../services/message-store';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { getFailureAlertKey } from '../notifications/notify-send-failures';

/** Updates a message's status here and in the system store. Ignores a message that was deleted. */
export function recordSendResult(
  services: Services,
  messageId: number,
  result: SendResult,
): Promise<void> {
  return runInTransaction(services, async ({ database, messageStore, notifier, smsRole }) => {
    const previousSend = await findSend(database, messageId);
    if (previousSend === null) {
      return;
    }
    const send = { ...previousSend, ...applySendResult(previousSend, result) };
    await saveSend(database, messageId, send);
    if (send.status === previousSend.status) {
      return;
    }
    if (previousSend.status === 'failed') {
      await notifier.cancelAlert(getFailureAlertKey(messageId));
    }
    if (send.systemId !== null && (await smsRole.isHeld())) {
      await messageStore.setSendState(send.systemId, toSendState(send));
    }
  });
}

export function recordSmsSendResult(
  services: Services,
  { messageId, partIndex, partCount, error }: TelephonyEventOf<'smsSendResult'>,
): Promise<void> {
  const result: SendResult =
    error === null
      ? { type: 'partSent', partIndex, partCount }
      : { type: 'failed', failure: error };
  return recordSendResult(services, messageId, result);
}

export async function recordSmsDeliveryResult(
  services: Services,
  { messageId, deliveryStatus }: TelephonyEventOf<'smsDeliveryResult'>,
): Promise<void> {
  if (deliveryStatus === 'delivered') {
    await recordSendResult(services, messageId, { type: 'delivered' });
  } else if (deliveryStatus === 'failed') {
    await recordSendResult(services, messageId, { type: 'failed', failure: 'notDelivered' });
  }
}

function toSendState({ status, failure, mmsMessageId }: Send): SendState {
  if (failure === 'notDelivered') {
    return { box: 'sent', deliveryStatus: 'failed', mmsMessageId };
  }
  return {
    box: status === 'failed' ? 'failed' : 'sent',
    deliveryStatus: status === 'delivered' ? 'delivered' : 'none',
    mmsMessageId,
  };
}
