import { saveDraft } from '../../database/drafts';
import type { SpamReport } from '../../domain/blocking/spam-report';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { tryFlushOutbox } from '../sending/flush-outbox';
import { queueMessage } from '../sending/queue-message';
import { applySenderRule, type RuleExtent } from '../threads/apply-sender-rule';
import { openThread } from '../threads/open-thread';
import { markThreadsRead } from '../threads/set-read-state';

export type BlockOptions = { extent: RuleExtent; report: SpamReport | null };

/**
 * Blocks the thread's sender and sends `report`. Resolves to the id that the thread has afterwards.
 * It rejects only when nothing was saved, so a retry cannot send `report` twice.
 */
export async function blockThread(
  services: Services,
  threadId: number,
  { extent, report }: BlockOptions,
): Promise<number> {
  const blockedThreadId = await runInTransaction(services, async (transactionServices) => {
    await markThreadsRead(transactionServices, [threadId]);
    if (report !== null) {
      await queueReport(transactionServices, report);
    }
    const reportedAtMs = report === null ? null : services.clock.getTimeMs();
    return applySenderRule(
      transactionServices,
      threadId,
      { category: 'spam', isBlocked: true, reportedAtMs },
      extent,
    );
  });
  await tryFlushOutbox(services);
  return blockedThreadId;
}

async function queueReport(
  services: Services,
  { recipient, body, followUpBody, subId }: SpamReport,
): Promise<void> {
  const threadId = await openThread(services, [recipient], subId);
  await queueMessage(services, { threadId, body, attachments: [], chosenSubId: subId });
  if (followUpBody !== null) {
    await saveDraft(services.database, threadId, {
      body: followUpBody,
      attachments: [],
      chosenSubId: null,
      updatedAtMs: services.clock.getTimeMs(),
    });
  }
}
