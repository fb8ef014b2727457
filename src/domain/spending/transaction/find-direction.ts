import { isCard } from '../terms/find-accounts';
import { hasSign } from '../terms/mark-amounts';
import {
  findFirstTag,
  findPreviousIndex,
  getFirstToken,
  includesAny,
  type Tag,
} from '../terms/terms';
import { AUXILIARY_TAGS, CAVEAT_TAGS, VERB_TAGS } from '../terms/tag-groups';
import {
  hasCounterparty,
  hasFractionalAmount,
  hasIdentifier,
  hasName,
  isFee,
  isReversal,
  type Alert,
  type Direction,
} from './alert';
import { resolveTwoVerbs } from './resolve-two-verbs';

const DIRECTION_TAGS = new Set<Tag>(['debit', 'credit']);

/** Returns the direction for the user's own account, or null when the message states none. */
export function findDirection(alert: Alert): Direction | null {
  if (isReversal(alert)) {
    return 'credit';
  }
  if (alert.verbTag !== 'debited' && (isCharge(alert) || isPostedPurchase(alert))) {
    return 'debit';
  }
  if (alert.verbTag !== null) {
    return getVerbDirection(alert, alert.verbTag);
  }
  return (
    getNounDirection(alert, alert.sentenceTags) ??
    getHeadingDirection(alert) ??
    getSignDirection(alert) ??
    getEntryDirection(alert)
  );
}

/** A fee, or a card's interest, is a debit even when it is "added to" the account. */
function isCharge(alert: Alert): boolean {
  const { terms, accounts, sentenceTags, verbTag } = alert;
  const isCardInterest =
    sentenceTags.includes('income') && terms.tokens.includes('interest') && accounts.some(isCard);
  if (!isCardInterest && !isFee(alert)) {
    return false;
  }
  const isGivenBack =
    verbTag === 'received' || sentenceTags.includes('refund') || terms.tokens.includes('credited');
  return (
    !isGivenBack &&
    (hasIdentifier(alert) ||
      (accounts.length > 0 && verbTag !== null) ||
      sentenceTags.includes('completed'))
  );
}

/** True for "a purchase was added to your account" and "a charge hit your card". */
function isPostedPurchase({ terms, sentenceTags, verbIndex }: Alert): boolean {
  return (
    verbIndex !== null &&
    ['added', 'hit'].includes(getFirstToken(terms, verbIndex)) &&
    sentenceTags.includes('debit') &&
    !sentenceTags.includes('refund')
  );
}

/** For an amount in a sentence of its own: "A deposit posted to account 77. Amount: $9." */
function getHeadingDirection(alert: Alert): Direction | null {
  const tags = alert.messageTags.slice(0, alert.sentence.endIndex);
  if (includesAny(tags, CAVEAT_TAGS) || (tags.includes('limit') && !hasCounterparty(alert))) {
    return null;
  }
  const verbTag = findFirstTag(tags, VERB_TAGS);
  return verbTag === undefined ? getNounDirection(alert, tags) : getVerbDirection(alert, verbTag);
}

/** Reads "Checking 4410: -$54.10". */
function getSignDirection(alert: Alert): Direction | null {
  const { terms, amount } = alert;
  if (!hasSign(terms, amount.startIndex) || !hasIdentifier(alert)) {
    return null;
  }
  return getFirstToken(terms, amount.startIndex - 1) === '-' ? 'debit' : 'credit';
}

/** With an unknown verb, "Rs 9 ... from A/c 4410 on 4 March. Bal Rs 50" is still an entry. */
function getEntryDirection({
  accounts,
  amount,
  messageTags,
  sentenceTags,
}: Alert): Direction | null {
  const account = accounts[0];
  const isEntry = sentenceTags.includes('date') && messageTags.includes('balance', amount.endIndex);
  if (!isEntry || !account?.suffix || account.side === null || account.index < amount.startIndex) {
    return null;
  }
  return account.side === 'source' ? 'debit' : 'credit';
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
    !hasIdentifier(alert) &&
    !hasFractionalAmount(alert) &&
    !alert.messageTags.includes('balance')
  ) {
    return null;
  }
  if (describesRefund(alert, tags)) {
    // A shop's "refund approved" names no account that the money has reached.
    return alert.accounts.length > 0 || hasCounterparty(alert) || hasIdentifier(alert)
      ? 'credit'
      : null;
  }
  const explicitTag = findFirstTag(tags, DIRECTION_TAGS);
  if (explicitTag === 'debit' || explicitTag === 'credit') {
    return explicitTag;
  }
  if (tags.includes('income') && !tags.includes('loan')) {
    return 'credit';
  }
  if (tags.includes('cash')) {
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
  if (tags.includes('loan') || (tags.includes('order') && accounts.length === 0)) {
    return false;
  }

  const isCardActivity =
    accounts[0] === undefined
      ? hasName(alert, 'at') && messageTags.includes('balance')
      : isCard(accounts[0]);
  if (isCardActivity && hasFractionalAmount(alert)) {
    return !tags.includes('bill');
  }
  if (hasCounterparty(alert)) {
    const isIncoming =
      hasName(alert, 'from') && accounts[0]?.side === 'destination' && hasFractionalAmount(alert);
    return (isConfirmed || isIncoming) && (accounts.length > 0 || messageTags.includes('channel'));
  }
  return (
    isCompleted &&
    (tags.includes('channel') ||
      accounts.some((account) => isCard(account) || account.side === 'source'))
  );
}

/** A transaction that "posted to" an account is a debit, unless it has a payer or lands "in" it. */
function getPrepositionDirection(alert: Alert, tags: Tag[]): Direction {
  const { accounts } = alert;
  if (hasName(alert, 'at') || hasName(alert, 'to')) {
    return 'debit';
  }
  if (hasName(alert, 'from')) {
    // A "transfer from" has a payer, and a "transaction from" has a merchant.
    const isCardCharge =
      tags.includes('transaction') &&
      (accounts.some(isCard) ||
        (alert.terms.tokens.includes('transaction') &&
          !tags.includes('channel') &&
          accounts[0]?.side === null));
    return isCardCharge || accounts.some(({ side }) => side === 'source') ? 'debit' : 'credit';
  }
  return isUserDestination(alert) && (tags.includes('from') || tags.includes('in'))
    ? 'credit'
    : 'debit';
}

/** "Paid", "sent" and "transferred" are credits when the user's account is the destination. */
function isUserDestination(alert: Alert): boolean {
  const { accounts, amount, messageTags, sentenceTags } = alert;
  const source = accounts.find(({ side }) => side === 'source');
  const destination = accounts.find(({ side }) => side === 'destination');
  if (source !== undefined) {
    return !source.isOwned && destination?.isOwned === true;
  }
  if (destination === undefined) {
    // Hindi puts "in" after the account.
    const isInAccount =
      accounts.length === 1 &&
      sentenceTags.lastIndexOf('in', sentenceTags.indexOf('paid')) >
        sentenceTags.indexOf('account') &&
      sentenceTags.includes('account') &&
      accounts[0]!.isOwned;
    const isUsersRequest =
      messageTags[amount.startIndex - 1] === 'your' && messageTags[amount.endIndex] === 'request';
    const isProceeds =
      sentenceTags.includes('refund') ||
      (sentenceTags.includes('income') && !sentenceTags.includes('loan'));
    return (
      isInAccount ||
      isUsersRequest ||
      (isProceeds && !hasName(alert, 'to')) ||
      sentenceTags.includes('toYou')
    );
  }
  return (
    destination.isOwned ||
    sentenceTags.includes('income') ||
    hasName(alert, 'from') ||
    hasName(alert, 'by') ||
    hasPayerSubject(alert)
  );
}

/** True for "GEETA sent Rs 800" and "GEETA has sent Rs 800". */
function hasPayerSubject({ messageTags: tags, verbIndex }: Alert): boolean {
  return (
    verbIndex !== null &&
    tags[findPreviousIndex(tags, verbIndex, AUXILIARY_TAGS)] === 'word' &&
    tags[verbIndex + 1] === 'amount'
  );
}
