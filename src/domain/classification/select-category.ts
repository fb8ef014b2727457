import type { ContentCategory } from './category';
import type { Scores } from './evidence';

/** A person's message must not be hidden, so every other category must be clearly more probable. */
const MIN_SCORES: Scores = { transactions: 0.5, promotions: 0.5, spam: 6 };
/** Hiding a real alert costs more than showing a scam. */
const MIN_SPAM_LEAD_OVER_TRANSACTIONS = 2;

export function selectCategory({ transactions, promotions, spam }: Scores): ContentCategory {
  if (spam > transactions + MIN_SPAM_LEAD_OVER_TRANSACTIONS && spam > promotions) {
    return spam > MIN_SCORES.spam ? 'spam' : 'unknown';
  }
  if (transactions >= promotions) {
    return transactions > MIN_SCORES.transactions ? 'transactions' : 'unknown';
  }
  return promotions > MIN_SCORES.promotions ? 'promotions' : 'unknown';
}
