import { markThreadOutdated } from '../../database/messages/outdated-messages';
import { unblockMessages } from '../../database/messages/update-messages';
import { deleteNotifications } from '../../database/notifications';
import { deleteSenderRule, saveSenderRule, saveSenderRules } from '../../database/sender-rules';
import { findThread, listRuleThreadIds } from '../../database/threads/get-threads';
import { listContentCategories, rerouteThread } from '../../database/threads/reroute-thread';
import type { Category } from '../../domain/classification/category';
import type { SenderRule } from '../../domain/threads/sender-rule';
import { hasThreadPerCategory } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { configureNotifier } from '../notifications/configure-notifier';
import { reanalyzeMarkedMessages } from '../sync/reanalyze-messages';

/** "All messages from this sender", or "Only messages like these" for a header or short code. */
export type RuleExtent = 'allMessages' | 'similarMessages';

type RuleEffect = Pick<SenderRule, 'category' | 'isBlocked' | 'reportedAtMs'>;

/** Resolves to the id that the thread has afterwards, which differs when it merged into another. */
export async function moveThread(
  services: Services,
  threadId: number,
  category: Category,
  extent: RuleExtent = 'allMessages',
): Promise<number> {
  const effect = { category, isBlocked: false, reportedAtMs: null };
  const movedThreadId = await applySenderRule(services, threadId, effect, extent);
  await reanalyzeMarkedMessages(services);
  return movedThreadId;
}

/** Saves a move or a block for the thread's sender and applies it to the thread. */
export function applySenderRule(
  services: Services,
  threadId: number,
  effect: RuleEffect,
  extent: RuleExtent,
): Promise<number> {
  return runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    const thread = await findThread(database, threadId);
    if (thread === null) {
      return threadId;
    }
    const isNarrow = extent === 'similarMessages' && hasThreadPerCategory(thread.kind);
    const [scope = 'all'] = isNarrow ? await listContentCategories(database, threadId) : [];
    await saveSenderRule(database, { senderKey: thread.participantsKey, scope, ...effect });
    if (!effect.isBlocked) {
      await unblockMessages(database, threadId);
    }
    // Spending is read from every text of a person only while they are moved to Transactions.
    const isPersonInTransactions =
      thread.category === 'transactions' && !hasThreadPerCategory(thread.kind);
    if (effect.category === 'transactions' || isPersonInTransactions) {
      await markThreadOutdated(database, threadId);
    }
    await configureNotifier(transactionServices);
    // Its channel is now wrong, and after a merge its Reply would have no thread.
    await deleteNotifications(database, threadId);
    await services.notifier.cancelThreadNotification(threadId);
    return rerouteThread(database, threadId);
  });
}

/** Undoes a move or a block: the messages that it filed are sorted by their content again. */
export function removeSenderRule(services: Services, rule: SenderRule): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    await deleteSenderRule(database, rule.senderKey, rule.scope);
    for (const threadId of await listRuleThreadIds(database, rule)) {
      await unblockMessages(database, threadId);
      await rerouteThread(database, threadId);
    }
    await configureNotifier(transactionServices);
  });
}

export async function restoreSenderRules(services: Services, rules: SenderRule[]): Promise<void> {
  await saveSenderRules(services.database, rules);
  await configureNotifier(services);
}
