import { findMessage } from '../../database/messages/get-messages';
import { getThreads, listSenderThreadIds } from '../../database/threads/get-threads';
import type { Services } from '../../services/services';

/**
 * A notification names only the sender, so the thread of the content is not known yet: it may be a
 * group, or another thread of a short code. A download from a sender with any thread in Spam
 * therefore waits for the user.
 */
export async function shouldDownloadAutomatically(
  { database }: Pick<Services, 'database'>,
  placeholderId: number,
): Promise<boolean> {
  const placeholder = await findMessage(database, placeholderId);
  if (placeholder === null || placeholder.isBlocked) {
    return false;
  }
  const threadIds = await listSenderThreadIds(database, [placeholder.senderKey ?? '']);
  const threads = await getThreads(database, threadIds);
  return [...threads.values()].every(({ category }) => category !== 'spam');
}
