import type { Category } from '../classification/category';
import { isSilentCategory } from '../threads/inbox-tabs';
import type { CategorySource, Thread } from '../threads/thread';
import type { Message } from './message';

type SortedThread = Pick<Thread, 'category' | 'categorySource'>;
type SortedMessage = Pick<Message, 'category' | 'isBlocked' | 'senderContact'>;

export type MessageSorting = { category: Category; source: CategorySource };

/** Applies the classification order to one message: block, move, contact, then content. */
export function getMessageSorting(thread: SortedThread, message: SortedMessage): MessageSorting {
  if (message.isBlocked) {
    return { category: 'spam', source: 'blocked' };
  }
  const isDecidedByRule = thread.categorySource === 'blocked' || thread.categorySource === 'moved';
  if (isDecidedByRule || message.category === null) {
    return { category: thread.category, source: thread.categorySource };
  }
  if (message.senderContact !== null) {
    return { category: 'people', source: 'contact' };
  }
  return { category: message.category, source: 'content' };
}

/** True in a Spam thread, and for a scam inside another tab's thread. Its links are disabled. */
export function isSpam(thread: SortedThread, message: SortedMessage): boolean {
  return thread.category === 'spam' || getMessageSorting(thread, message).category === 'spam';
}

export function shouldNotify(
  thread: SortedThread & Pick<Thread, 'isMuted'>,
  message: SortedMessage,
): boolean {
  if (thread.isMuted || isSilentCategory(thread.category)) {
    return false;
  }
  const { category } = getMessageSorting(thread, message);
  // Someone whom the user wrote to first can mention a discount without being silenced.
  return category === 'promotions' ? thread.category === 'people' : category !== 'spam';
}
