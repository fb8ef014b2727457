import { getFirstToken, getLastToken, type Tag } from '../terms/terms';
import { hasCounterparty, hasEntryDetails, isInSentence, type Alert } from './alert';
import { CAVEAT_RULES } from './caveat-rules';
import { isOtherStatement } from './detect-other-statement';
import { isInRemark } from '../counterparty/find-narration-name';

const STATUS_TAGS = new Set<Tag>(['failure', 'future', 'negation', 'initiated']);
const MEMO_INTRODUCER_TAGS = new Set<Tag>(['for', 'dash', 'colon']);

/** False for codes, requests, reminders, future debits, declined payments, summaries and offers. */
export function hasMoneyMoved(alert: Alert): boolean {
  if (
    isRhetorical(alert) ||
    isBillDelivery(alert) ||
    (alert.verbTag === null && isOtherStatement(alert))
  ) {
    return false;
  }
  // A word that turned out to be a part of a name has lost its tag, and so its rule.
  return !alert.messageTags.some(
    (tag, index) => CAVEAT_RULES[tag]?.(alert, index) && !isInMemo(alert, index),
  );
}

/** True for "Spent Rs 500 on your card?". */
function isRhetorical(alert: Alert): boolean {
  return (
    getFirstToken(alert.terms, alert.sentence.endIndex) === '?' &&
    !hasEntryDetails(alert) &&
    !hasCounterparty(alert) &&
    alert.verbTag !== 'paidYou'
  );
}

/** In "your bill of Rs 700 was sent", the bill moved and the money did not. */
function isBillDelivery({ terms, amount, sentenceTags, verbIndex }: Alert): boolean {
  const { tags } = terms;
  return (
    (tags[amount.startIndex - 2] === 'bill' || tags[amount.endIndex] === 'bill') &&
    verbIndex !== null &&
    ['sent', 'received'].includes(getLastToken(terms, verbIndex)) &&
    !sentenceTags.includes('payment')
  );
}

/** True in the payer's own words, as in "Jo sent you $15 for the failed bet". */
function isInMemo(alert: Alert, index: number): boolean {
  const { terms, amount, messageTags, verbTag } = alert;
  if (isInRemark(terms, index)) {
    // The bank's own "failed" or "will be" can follow a narration without punctuation.
    return !STATUS_TAGS.has(messageTags[index]!);
  }
  return (
    verbTag === 'paidYou' &&
    MEMO_INTRODUCER_TAGS.has(messageTags[amount.endIndex]!) &&
    index > amount.endIndex &&
    isInSentence(alert, index)
  );
}
