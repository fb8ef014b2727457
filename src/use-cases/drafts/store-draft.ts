import { saveDraft } from '../../database/drafts';
import { findThread } from '../../database/threads/get-threads';
import type { MessageContent } from '../../domain/messages/message';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';

/** Does nothing for a deleted thread, whose composer saves once more as it unmounts. */
export function storeDraft(
  services: Pick<Services, 'clock' | 'database'>,
  threadId: number,
  content: MessageContent,
  chosenSubId: number | null = null,
): Promise<void> {
  return runInTransaction(services, async ({ clock, database }) => {
    if ((await findThread(database, threadId)) !== null) {
      await saveDraft(database, threadId, {
        ...content,
        chosenSubId,
        updatedAtMs: clock.getTimeMs(),
      });
    }
  });
}
