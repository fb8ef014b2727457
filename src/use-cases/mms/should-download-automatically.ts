import { findMessage } from '../../database/messages/get-messages';
import { hasOnlyPlaceholders } from '../../database/mms/downloads';
import type { Database } from '../../database/schema';
import { listSpamRuleKeys } from '../../database/sender-rules';
import { findThread, getThreads, listSenderThreadIds } from '../../database/threads/get-threads';
import type { Services } from '../../services/services';

/**
 * A notification names only the sender, so the thread of the content is not known yet. The download
 * waits for the user when the sender has a thread in Spam, or is known only from a group in Spam.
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
  const spamKeys = await listSpamParticipantsKeys(database, senderKey);
  if (spamKeys.length === 0) {
    return true;
  }
  return !spamKeys.includes(senderKey) && isKnownDirectly(database, placeholder.threadId);
}

/** Lists the `participantsKey` of each Spam thread and Spam rule that includes `senderKey`. */
async function listSpamParticipantsKeys(database: Database, senderKey: string): Promise<string[]> {
  const threads = await getThreads(database, await listSenderThreadIds(database, [senderKey]));
  const threadKeys = [...threads.values()]
    .filter(({ category }) => category === 'spam')
    .map(({ participantsKey }) => participantsKey);
  // A rule outlives its thread, and files the next message in Spam again.
  return [...threadKeys, ...(await listSpamRuleKeys(database, senderKey))];
}

async function isKnownDirectly(database: Database, threadId: number): Promise<boolean> {
  const thread = await findThread(database, threadId);
  return thread?.category === 'people' || !(await hasOnlyPlaceholders(database, threadId));
}
