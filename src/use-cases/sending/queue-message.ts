import { insertMessages } from '../../database/messages/insert-messages';
import { resetSend } from '../../database/sends';
import { findThread } from '../../database/threads/get-threads';
import { setThreadFlags } from '../../database/threads/set-thread-flags';
import type { MessageContent } from '../../domain/messages/message';
import { createSystemMessage } from '../../domain/messages/system-message';
import type { Thread } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { usesGroupMms } from '../groups/uses-group-mms';
import { openThread } from '../threads/open-thread';
import { resolveSim } from './resolve-sim';

export type SendRequest = MessageContent & {
  threadId: number;
  /** Null uses the thread's SIM. */
  chosenSubId: number | null;
};

/**
 * Records a message for `flushOutbox` to send, and resolves to its id. A group message that goes out
 * as separate texts has one id for each member, in that member's own thread.
 */
export function queueMessage(services: Services, request: SendRequest): Promise<number[]> {
  return runInTransaction(services, async (transactionServices) => {
    const thread = await findThread(transactionServices.database, request.threadId);
    if (thread === null) {
      throw new Error(`Thread does not exist: threadId=${request.threadId}`);
    }
    const { subId } = await resolveSim(transactionServices, {
      chosenSubId: request.chosenSubId,
      threadSubId: thread.subId,
    });
    if (thread.kind !== 'group' || (await usesGroupMms(transactionServices, subId))) {
      return insertQueuedMessage(transactionServices, thread, request, subId);
    }

    const messageIds: number[] = [];
    for (const { senderKey } of thread.participants) {
      const threadId = await openThread(transactionServices, [senderKey], subId);
      const memberRequest = { ...request, threadId, chosenSubId: subId };
      messageIds.push(...(await queueMessage(transactionServices, memberRequest)));
    }
    return messageIds;
  });
}

async function insertQueuedMessage(
  { clock, database }: Services,
  thread: Thread,
  { body, attachments }: MessageContent,
  subId: number | null,
): Promise<number[]> {
  const dateMs = clock.getTimeMs();
  const isMms = attachments.length > 0 || thread.kind === 'group' || thread.kind === 'email';
  const source = createSystemMessage({ box: 'outbox', isMms, body, attachments, dateMs, subId });
  const messageIds = await insertMessages(database, [
    {
      source: { ...source, systemId: null },
      threadId: thread.id,
      status: 'queued',
      senderKey: null,
      analysis: null,
      isBlocked: false,
    },
  ]);
  for (const messageId of messageIds) {
    await resetSend(database, messageId, 'queued', dateMs);
  }
  await setThreadFlags(database, [thread.id], { isArchived: false });
  return messageIds;
}
