import { findMessage } from '../../database/messages/get-messages';
import { listSenderRules } from '../../database/sender-rules';
import { getThreads, listSenderThreadIds } from '../../database/threads/get-threads';
import { toSenderKeys } from '../../domain/threads/thread';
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
  const senderKey = placeholder.senderKey ?? '';
  const threads = await getThreads(database, await listSenderThreadIds(database, [senderKey]));
  // A group's rule outlives its thread, and files the next message in Spam again.
  const rules = (await listSenderRules(database)).filter((rule) =>
    toSenderKeys(rule.senderKey).includes(senderKey),
  );
  return [...threads.values(), ...rules].every(({ category }) => category !== 'spam');
}
