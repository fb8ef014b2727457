import type { ContentCategory } from './category';
import type { Reason } from './reason';

/** Natural logarithms of each category's odds against 'unknown', a message from a person. */
export type Scores = Record<Exclude<ContentCategory, 'unknown'>, number>;

export type Evidence = {
  scores: Scores;
  /** What to tell the user if the message ends up in that category. */
  reasons: Partial<Record<ContentCategory, Reason[]>>;
};

export const NO_EVIDENCE: Evidence = {
  scores: { transactions: 0, promotions: 0, spam: 0 },
  reasons: {},
};

export function addScores(first: Scores, second: Scores): Scores {
  return {
    transactions: first.transactions + second.transactions,
    promotions: first.promotions + second.promotions,
    spam: first.spam + second.spam,
  };
}
