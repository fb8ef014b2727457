import type { ParsedBill } from '../parsed-bill';
import type { Amount } from '../terms/mark-amounts';
import { createWordTest } from '../terms/phrase-trie';
import { VERB_TAGS } from '../terms/tag-groups';
import { findSentence, getFirstToken, includesAny, type Tag, type Terms } from '../terms/terms';

const BILL_TAGS = new Set<Tag>(['bill', 'instalment']);
/** A verb after one of these does not report this bill's payment: "after insurance paid $90". */
const NON_ASSERTION_TAGS = new Set<Tag>(['future', 'negation', 'footer', 'after']);
const isPaymentWord = createWordTest(`pay, paying, payby, payable, payment, autopay, repay, remit,
  remitted, settle, unpaid, owe, owes, dues, overdue, भुगतान`);
/** Without the word "due", these mark an advertisement or money that the user will receive. */
const isOtherTopicWord = createWordTest('offer, convert, deposited, credited');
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
    sentenceTags.includes('code') ||
    tokens.includes('requests')
  ) {
    return null;
  }
  if (reportsPayment(terms, sentenceTags, startIndex)) {
    return concernsBill(sentenceTags) ? 'paid' : null;
  }
  return isOwed(terms, sentenceTags) ? 'due' : null;
}

function isOwed({ tags, tokens }: Terms, sentenceTags: Tag[]): boolean {
  const asksForPayment = includesAny(tags, BILL_TAGS) || tokens.some(isPaymentWord);
  if (tags.includes('due')) {
    return asksForPayment || (sentenceTags.includes('due') && !tags.includes('termDeposit'));
  }
  const hasDeadline = tags.some(
    (tag, index) => tag === 'deadline' || (tag === 'by' && tags[index + 1] === 'date'),
  );
  const isOtherTopic =
    sentenceTags.lastIndexOf('offer', sentenceTags.indexOf('amount')) !== -1 ||
    tokens.some(isOtherTopicWord);
  return (
    (asksForPayment || (tags.includes('fee') && hasDeadline)) &&
    !isOtherTopic &&
    (!isAboutOrder(tags) || tokens.includes('policy'))
  );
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
    !includesAny(precedingTags, NON_ASSERTION_TAGS) &&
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
  return isAcknowledged || tags.includes('receipt') || includesAny(tags, BILL_TAGS);
}
