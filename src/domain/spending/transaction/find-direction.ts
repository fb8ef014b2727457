import { isCard, type Account } from '../terms/find-accounts';
import { findNextIndex, type Tag } from '../terms/terms';
import { CAVEATS } from '../terms/lexicon';
import { VERB_TAGS } from '../terms/tag-groups';
import {
  hasCounterparty,
  hasIdentifier,
  hasName,
  isReversal,
  type Alert,
  type Direction,
} from './alert';

const MAX_OBJECT_DISTANCE = 8;
const CARD_AMOUNT_FOLLOWER_TAGS = new Set<Tag>(['on', 'word']);
const OBJECT_FILLER_TAGS = new Set<Tag>(['amount', 'with', 'for', 'by', 'on', 'date', 'colon']);

/** Returns the direction for the user's own account, or null when the message states none. */
export function findDirection(alert: Alert): Direction | null {
  if (isReversal(alert)) {
    return 'credit';
  }
  if (alert.verbTag !== null) {
    return getVerbDirection(alert, alert.verbTag);
  }
  return getNounDirection(alert, alert.sentenceTags) ?? getHeadingDirection(alert);
}

/** For an amount in a sentence of its own: "A deposit posted to account 77. Amount: $9." */
function getHeadingDirection(alert: Alert): Direction | null {
  const tags = alert.messageTags.slice(0, alert.sentence.endIndex);
  if (tags.some((tag) => tag in CAVEATS || tag === 'limit')) {
    return null;
  }
  const verbTag = tags.find((tag) => VERB_TAGS.has(tag));
  return verbTag === undefined ? getNounDirection(alert, tags) : getVerbDirection(alert, verbTag);
}

function getVerbDirection(alert: Alert, verbTag: Tag): Direction {
  const { accounts, sentenceTags } = alert;
  if (verbTag === 'debited' || sentenceTags.includes('debited')) {
    return sentenceTags.includes('credited') ? resolveTwoVerbs(alert) : 'debit';
  }
  if (verbTag === 'paidYou' || verbTag === 'reversed') {
    return 'credit';
  }
  if (verbTag === 'youPaid' || sentenceTags.includes('youPaid')) {
    return 'debit';
  }
  if (verbTag === 'paid' && !sentenceTags.includes('credited')) {
    return isUserDestination(alert) ? 'credit' : 'debit';
  }
  return accounts.some(({ isOwned, side }) => isOwned && side === 'source') ? 'debit' : 'credit';
}

/** A noun is weaker evidence than a verb, so the message must also have an alert's details. */
function getNounDirection(alert: Alert, tags: Tag[]): Direction | null {
  const isCompleted = tags.includes('completed');
  if (
    !isCompleted &&
    alert.accounts.length === 0 &&
    !hasCounterparty(alert) &&
    !hasIdentifier(alert)
  ) {
    return null;
  }
  if (describesRefund(alert, tags)) {
    // A shop's "refund approved" names no account that the money has reached.
    return alert.accounts.length > 0 || hasCounterparty(alert) || hasIdentifier(alert)
      ? 'credit'
      : null;
  }
  const explicitTag = tags.find((tag) => tag === 'debit' || tag === 'credit');
  if (explicitTag !== undefined) {
    return explicitTag;
  }
  if (
    tags.includes('income') &&
    (isCompleted || hasName(alert, 'from') || isUserDestination(alert))
  ) {
    return 'credit';
  }
  if (tags.includes('cash') || (tags.includes('fee') && isCompleted)) {
    return 'debit';
  }
  return impliesPayment(alert, tags) ? getPrepositionDirection(alert, tags) : null;
}

/** False for the "cash back" of "$9 purchase at NIMBUS earns cash back". */
function describesRefund({ messageTags, amount }: Alert, tags: Tag[]): boolean {
  if (!tags.includes('refund')) {
    return false;
  }
  const isPurchase = tags.includes('debit') || tags.includes('transaction');
  return !isPurchase || messageTags.lastIndexOf('refund', amount.endIndex + 1) !== -1;
}

/** True for a payment whose direction no word states, as in "Rs 50 at NIMBUS on card 2283". */
function impliesPayment(alert: Alert, tags: Tag[]): boolean {
  const { accounts, amount, messageTags } = alert;
  const isCompleted = tags.includes('completed');
  const isConfirmed = isCompleted || hasIdentifier(alert) || messageTags[amount.endIndex] === 'at';
  if (tags.includes('transaction') || tags.includes('ownTransfer')) {
    return true;
  }
  if (tags.includes('payment')) {
    return isConfirmed;
  }
  if (tags.includes('mandate') || tags.includes('instalment')) {
    return isCompleted;
  }
  if (tags.includes('loan') || tags.includes('order')) {
    return false;
  }
  // Offers and limits are round amounts, so one with cents on a card is a purchase.
  const isOnCard =
    accounts.some(isCard) &&
    CARD_AMOUNT_FOLLOWER_TAGS.has(messageTags[amount.endIndex]!) &&
    amount.amountMinor % 100 !== 0;
  if (isOnCard) {
    return !tags.includes('bill');
  }
  if (hasCounterparty(alert)) {
    return isConfirmed && (accounts.length > 0 || messageTags.includes('channel'));
  }
  return isCompleted && (tags.includes('channel') || accounts.some(isCard));
}

/** A transaction that "posted to" an account is a debit, unless it has a payer or lands "in" it. */
function getPrepositionDirection(alert: Alert, tags: Tag[]): Direction {
  if (alert.accounts.length === 0) {
    return hasName(alert, 'from') && !hasName(alert, 'to') ? 'credit' : 'debit';
  }
  const isIncoming = isUserDestination(alert) && (tags.includes('from') || tags.includes('in'));
  return isIncoming && !hasName(alert, 'at') ? 'credit' : 'debit';
}

/** "Paid", "sent" and "transferred" are credits when the user's account is the destination. */
function isUserDestination(alert: Alert): boolean {
  const { accounts, sentenceTags } = alert;
  const source = accounts.find(({ side }) => side === 'source');
  const destination = accounts.find(({ side }) => side === 'destination');
  if (source !== undefined) {
    return !source.isOwned && destination?.isOwned === true;
  }
  if (destination === undefined) {
    return sentenceTags.includes('refund') || sentenceTags.includes('toYou');
  }
  return destination.isOwned || sentenceTags.includes('income') || hasName(alert, 'from');
}

/** With both "debited" and "credited", the verb of the user's account wins, or else the first. */
function resolveTwoVerbs(alert: Alert): Direction {
  const { messageTags, sentence } = alert;
  const debitedIndex = messageTags.indexOf('debited', sentence.startIndex);
  const creditedIndex = messageTags.indexOf('credited', sentence.startIndex);
  const debitScore = scoreVerb(alert, debitedIndex, creditedIndex);
  const creditScore = scoreVerb(alert, creditedIndex, debitedIndex);
  if (debitScore === creditScore) {
    return debitedIndex < creditedIndex ? 'debit' : 'credit';
  }
  return debitScore > creditScore ? 'debit' : 'credit';
}

/** Scores how certainly the verb at `verbIndex` is about the user's account. */
function scoreVerb(alert: Alert, verbIndex: number, otherVerbIndex: number): number {
  const { messageTags, amount } = alert;
  const isBalanceSign = messageTags[verbIndex - 1] === 'amount' && verbIndex !== amount.endIndex;
  if (isBalanceSign) {
    return -1;
  }
  const account = findVerbAccount(alert, verbIndex, otherVerbIndex);
  if (account?.isOwned) {
    return 2;
  }
  return account === undefined || account.suffix === null ? 0 : 1;
}

/** Returns the object of "debited from A/c", or else the subject of "A/c is debited". */
function findVerbAccount(
  { messageTags, accounts }: Alert,
  verbIndex: number,
  otherVerbIndex: number,
): Account | undefined {
  const prepositionIndex = findNextIndex(messageTags, verbIndex, OBJECT_FILLER_TAGS);
  const prepositionTag = messageTags[prepositionIndex];
  const hasObject =
    messageTags[verbIndex] === 'debited'
      ? prepositionTag === 'from'
      : prepositionTag === 'to' || prepositionTag === 'in';
  if (hasObject || prepositionTag === 'account') {
    return accounts.find(
      ({ index }) => index >= prepositionIndex && index <= prepositionIndex + MAX_OBJECT_DISTANCE,
    );
  }
  const subject = accounts.findLast(({ index }) => index < verbIndex);
  const belongsToOtherVerb =
    subject !== undefined &&
    otherVerbIndex < verbIndex &&
    (subject.index < otherVerbIndex || subject.side !== null);
  return belongsToOtherVerb ? undefined : subject;
}
