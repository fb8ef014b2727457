import {
  listLastReferences,
  listUnreadReferences,
  toSystemIds,
  type MessageReference,
} from '../../database/messages/message-references';
import { toFlag } from '../../database/flag';
import { updateMessages } from '../../database/messages/update-messages';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';

/** Also clears the threads' notifications. */
export function markThreadsRead(services: Services, threadIds: number[]): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const references = await listUnreadReferences(transactionServices.database, threadIds);
    await setRead(transactionServices, references, true);
    for (const threadId of threadIds) {
      await services.notifier.cancelThreadNotification(threadId);
    }
  });
}

/** Marks the last message of each thread. */
export function markThreadsUnread(services: Services, threadIds: number[]): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const references = await listLastReferences(transactionServices.database, threadIds);
    await setRead(transactionServices, references, false);
  });
}

async function setRead(
  { database, messageStore, smsRole }: Services,
  references: MessageReference[],
  isRead: boolean,
): Promise<void> {
  await updateMessages(
    database,
    references.map(({ id }) => id),
    { isRead: toFlag(isRead) },
  );
  if (references.length > 0 && (await smsRole.isHeld())) {
    await messageStore.setRead(toSystemIds(references), isRead);
  }
}
