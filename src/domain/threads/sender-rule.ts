import type { Category, ContentCategory } from '../classification/category';

/** All of a sender's messages, or only those whose content has one category. */
export type RuleScope = 'all' | ContentCategory;

/** A move or a block. A block always has the category 'spam'. */
export type SenderRule = {
  /** For a group, its `participantsKey`. */
  senderKey: string;
  scope: RuleScope;
  category: Category;
  isBlocked: boolean;
  reportedAtMs: number | null;
};

/** Finds the rule for a message among its sender's `rules`. The narrower scope wins. */
export function findSenderRule(rules: SenderRule[], scope: RuleScope): SenderRule | null {
  return (
    rules.find((rule) => rule.scope === scope) ?? rules.find((rule) => rule.scope === 'all') ?? null
  );
}
