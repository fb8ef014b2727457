import type { MessageInThread } from '../../database/messages/messages-in-threads';
import type { Database } from '../../database/schema';
import { setThreadFlags } from '../../database/threads/set-thread-flags';
import { isSpam } from '../../domain/messages/message-sorting';

/** Returns the thread of a new incoming message to the inbox, unless it is muted or that is spam. */
export async function unarchiveThread(
  database: Database,
  { message, thread }: MessageInThread,
): Promise<void> {
  if (thread.isArchived && !thread.isMuted && !isSpam(thread, message)) {
    await setThreadFlags(database, [thread.id], { isArchived: false });
  }
}
