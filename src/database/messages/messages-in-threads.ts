import type { Message } from '../../domain/messages/message';
import type { Thread } from '../../domain/threads/thread';
import type { Database } from '../schema';
import { getThreads } from '../threads/get-threads';
import { listMessages } from './get-messages';

export type MessageInThread = { message: Message; thread: Thread };

/** Loads messages with their threads, newest first. */
export async function listMessagesInThreads(
  database: Database,
  messageIds: number[],
): Promise<MessageInThread[]> {
  const messages = await listMessages(database, messageIds);
  const threadIds = messages.map(({ threadId }) => threadId);
  const threads = await getThreads(database, threadIds);
  return messages.toReversed().flatMap((message) => {
    const thread = threads.get(message.threadId);
    return thread === undefined ? [] : [{ message, thread }];
  });
}
