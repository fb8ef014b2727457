import { deleteDraft } from '../../database/drafts';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { tryFlushOutbox } from './flush-outbox';
import { queueMessage, type SendRequest } from './queue-message';

/**
 * Sends the composer's content and deletes the draft. It rejects only when nothing was queued; later
 * failures show in the message's status.
 */
export async function sendMessage(services: Services, request: SendRequest): Promise<number[]> {
  const messageIds = await runInTransaction(services, async (transactionServices) => {
    await deleteDraft(transactionServices.database, request.threadId);
    return queueMessage(transactionServices, request);
  });
  await tryFlushOutbox(services);
  return messageIds;
}
