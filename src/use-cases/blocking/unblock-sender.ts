import { listLastReferences, listReferences } from '../../database/messages/message-references';
import { listSenderRules } from '../../database/sender-rules';
import { listRuleThreadIds } from '../../database/threads/get-threads';
import { rerouteThread } from '../../database/threads/reroute-thread';
import type { SenderRule } from '../../domain/threads/sender-rule';
import type { Thread } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { removeSenderRule, restoreSenderRules } from '../threads/apply-sender-rule';

/** A sender's rules, and the threads that they had filed under Spam, before an unblock. */
export type BlockSnapshot = { rules: SenderRule[]; threadIds: number[] };

/** Removes every block of `senderKey`, and resolves to the argument for `restoreBlock`. */
export function unblockSender(services: Services, senderKey: string): Promise<BlockSnapshot> {
  return runInTransaction(services, async (transactionServices) => {
    const rules = await listSenderRules(transactionServices.database, [senderKey]);
    const threadIds: number[] = [];
    for (const rule of rules.filter(({ isBlocked }) => isBlocked)) {
      threadIds.push(...(await listRuleThreadIds(transactionServices.database, rule)));
      await removeSenderRule(transactionServices, rule);
    }
    return { rules, threadIds };
  });
}

/** Resolves to the id of the thread that holds the newest message of `thread` afterwards. */
export async function unblockThread(services: Services, thread: Thread): Promise<number> {
  const lastReferences = await listLastReferences(services.database, [thread.id]);
  await unblockSender(services, thread.participantsKey);
  const [reference] = await listReferences(
    services.database,
    lastReferences.map(({ id }) => id),
  );
  return reference?.threadId ?? thread.id;
}

export function restoreBlock(
  services: Services,
  { rules, threadIds }: BlockSnapshot,
): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    await restoreSenderRules(transactionServices, rules);
    for (const threadId of threadIds) {
      await rerouteThread(transactionServices.database, threadId);
    }
  });
}
