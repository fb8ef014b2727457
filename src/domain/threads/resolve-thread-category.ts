import type { ContentCategory } from '../classification/category';
import type { MessageSorting } from '../messages/message-sorting';
import type { SenderRule } from './sender-rule';

const RANKED_CATEGORIES: ContentCategory[] = ['transactions', 'spam', 'promotions'];

export type ThreadEvidence = {
  rule: SenderRule | null;
  hasContact: boolean;
  isStartedByUser: boolean;
  hasReply: boolean;
  /** The content categories that occur among the incoming messages. */
  messageCategories: ContentCategory[];
};

/** Depends on no earlier result, so the order in which messages are imported does not matter. */
export function resolveThreadCategory(evidence: ThreadEvidence): MessageSorting {
  const { rule, hasContact, isStartedByUser, hasReply, messageCategories } = evidence;
  if (rule !== null) {
    return { category: rule.category, source: rule.isBlocked ? 'blocked' : 'moved' };
  }
  if (hasContact) {
    return { category: 'people', source: 'contact' };
  }
  if (isStartedByUser) {
    return { category: 'people', source: 'startedByUser' };
  }
  const category = RANKED_CATEGORIES.find(
    (candidate) => messageCategories.includes(candidate) && !(candidate === 'spam' && hasReply),
  );
  return { category: category ?? 'unknown', source: 'content' };
}
