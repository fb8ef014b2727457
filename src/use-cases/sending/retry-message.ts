import { updateMessages } from '../../database/messages/update-messages';
import { findMessage } from '../../database/messages/get-messages';
import { resetSend } from '../../database/sends';
import { findThread } from '../../database/threads/get-threads';
import { refreshThreads } from '../../database/threads/refresh-threads';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { getFailureAlertKey } from '../notifications/notify-send-failures';
import { flushOutbox } from './flush-outbox';
import { resolveSim } from './resolve-sim';

/** Sends a failed message again. A null `chosenSubId` keeps its SIM, if it has one. */
export async function retryMessage(
  services: Services,
  messageId: number,
  chosenSubId: number | null,
): Promise<void> {
  await queueRetry(services, messageId, chosenSubId);
  await flushOutbox(services);
}

/** Does nothing unless the message has failed, so a second tap cannot send it twice. */
export function queueRetry(
  services: Services,
  messageId: number,
  chosenSubId: number | null,
): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const { clock, database, notifier } = transactionServices;
    const message = await findMessage(database, messageId);
    if (message?.status === 'failed') {
      const thread = await findThread(database, message.threadId);
      const { subId } = await resolveSim(transactionServices, {
        chosenSubId: chosenSubId ?? message.subId,
        threadSubId: thread?.subId ?? null,
      });
      await updateMessages(database, [messageId], { subId });
      await resetSend(database, messageId, 'queued', clock.getTimeMs());
      await refreshThreads(database, [message.threadId]);
    }
    await notifier.cancelAlert(getFailureAlertKey(messageId));
  });
}
