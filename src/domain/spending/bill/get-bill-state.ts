import type { ParsedBill } from '../parsed-bill';
import type { Amount } from '../terms/mark-amounts';
import { splitPhrases } from '../terms/phrase-trie';
import { VERB_TAGS } from '../terms/tag-groups';
import { findSentence, getFirstToken, type Tag, type Terms } from '../terms/terms';

const BILL_TAGS = new Set<Tag>(['bill', 'instalment']);
const PAYMENT_WORDS = new Set(
  splitPhrases('pay, payable, payment, autopay, repay, remit, owe, dues, overdue, भुगतान'),
);
/** A reminder uses these about the bill itself, as in "statement sent to your e-mail". */
const NON_PAYMENT_VERBS = new Set(['sent', 'arrived', 'billed', 'used', 'added', 'landed']);
/** "जमा करें" asks for a payment, whereas "जमा" alone reports one. */
const IMPERATIVE_WORDS = new Set(['करें', 'करे', 'karein', 'kare', 'karen']);

/** Returns null when the message neither asks for a bill's payment nor confirms it. */
export function getBillState(terms: Terms, firstAmount: Amount): ParsedBill['state'] | null {
  const { tags, tokens } = terms;
  const { startIndex, endIndex } = findSentence(tags, firstAmount.startIndex);
  const footerIndex = tags.indexOf('footer', firstAmount.startIndex);
  const sentenceTags = tags.slice(
    startIndex,
    footerIndex === -1 ? endIndex : Math.min(endIndex, footerIndex),
  );
  if (
    sentenceTags.includes('refund') ||
    sentenceTags.includes('reversed') ||
    sentenceTags.includes('code')
  ) {
    return null;
  }
  if (reportsPayment(terms, sentenceTags, startIndex)) {
    return concernsBill(sentenceTags) ? 'paid' : null;
  }
  const asksForPayment =
    tags.some((tag) => BILL_TAGS.has(tag)) || tokens.some((token) => PAYMENT_WORDS.has(token));
  const isOwed = tags.includes('due')
    ? asksForPayment || (sentenceTags.includes('due') && !tags.includes('termDeposit'))
    : (asksForPayment || (tags.includes('fee') && tags.includes('deadline'))) &&
      !sentenceTags.includes('offer') &&
      !tokens.includes('offer') &&
      !isAboutOrder(tags);
  return isOwed ? 'due' : null;
}

function isAboutOrder(tags: Tag[]): boolean {
  return tags.includes('order') && !tags.some((tag) => BILL_TAGS.has(tag) || tag === 'payment');
}

function reportsPayment(terms: Terms, sentenceTags: Tag[], startIndex: number): boolean {
  const verbOffset = sentenceTags.findIndex(
    (tag, offset) =>
      isPaymentVerb(terms, startIndex + offset) ||
      tag === 'receipt' ||
      (tag === 'completed' && sentenceTags.includes('payment')),
  );
  const precedingTags = sentenceTags.slice(0, verbOffset);
  return (
    verbOffset !== -1 &&
    !precedingTags.includes('future') &&
    !precedingTags.includes('negation') &&
    precedingTags.at(-1) !== 'on' &&
    !sentenceTags.includes('failure')
  );
}

function isPaymentVerb(terms: Terms, index: number): boolean {
  return (
    VERB_TAGS.has(terms.tags[index]!) &&
    !NON_PAYMENT_VERBS.has(getFirstToken(terms, index)) &&
    !IMPERATIVE_WORDS.has(getFirstToken(terms, index + 1))
  );
}

function concernsBill(tags: Tag[]): boolean {
  const isAcknowledged =
    tags.includes('payment') &&
    !tags.includes('from') &&
    (tags.includes('received') ||
      tags.includes('credited') ||
      (tags.includes('your') && !tags.includes('to')));
  return isAcknowledged || tags.includes('receipt') || tags.some((tag) => BILL_TAGS.has(tag));
}
