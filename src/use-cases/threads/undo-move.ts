import { markThreadOutdated } from '../../database/messages/outdated-messages';
import { deleteSenderRule, listSenderRules } from '../../database/sender-rules';
import {
  createThreadSnapshot,
  restoreThreadSnapshot,
  type ThreadSnapshot,
} from '../../database/threads/thread-snapshot';
import type { SenderRule } from '../../domain/threads/sender-rule';
import type { Thread } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { reanalyzeMarkedMessages } from '../sync/reanalyze-messages';
import { restoreSenderRules } from './apply-sender-rule';

type MoveSnapshot = ThreadSnapshot & { rules: SenderRule[] };

/** Call it before `moveThread`. Resolves to the argument for `undoMove`. */
export function createMoveSnapshot(services: Services, thread: Thread): Promise<MoveSnapshot> {
  return runInTransaction(services, async ({ database }) => ({
    ...(await createThreadSnapshot(database, thread)),
    rules: await listSenderRules(database, [thread.participantsKey]),
  }));
}

/** Restores the sender's rules and threads. A thread that was merged gets its id back. */
export async function undoMove(services: Services, snapshot: MoveSnapshot): Promise<void> {
  await runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    const currentRules = await listSenderRules(database, [snapshot.sender.participantsKey]);
    for (const { senderKey, scope } of currentRules) {
      await deleteSenderRule(database, senderKey, scope);
    }
    await restoreSenderRules(transactionServices, snapshot.rules);
    await restoreThreadSnapshot(database, snapshot);
    // A move to Transactions reads spending from messages of any category.
    if ([...currentRules, ...snapshot.rules].some(({ category }) => category === 'transactions')) {
      for (const thread of snapshot.threads) {
        await markThreadOutdated(database, thread.id);
      }
    }
  });
  await reanalyzeMarkedMessages(services);
}
