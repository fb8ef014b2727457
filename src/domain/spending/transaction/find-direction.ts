import { createTagSet, findNextIndex, type Tag } from '../terms/terms';
import type { Alert, Direction } from './alert';
import type { Account } from './find-accounts';
import { isCompletedRefund } from './has-money-moved';

const MAX_ACCOUNT_DISTANCE = 9;
const OBJECT_FILLER_TAGS = createTagSet('amount', 'with', 'for', 'by', 'on', 'date', 'colon');

/** Returns the direction for the user's own account, or null when the message states none. */
export function findDirection(alert: Alert): Direction | null {
  if (isCompletedRefund(alert)) {
    return 'credit';
  }
  return (
    getVerbDirection(alert, alert.sentenceTags) ??
    getNounDirection(alert, alert.sentenceTags) ??
    (isDescribedElsewhere(alert)
      ? (getVerbDirection(alert, alert.messageTags) ?? getNounDirection(alert, alert.messageTags))
      : null)
  );
}

/** True for an amount in a sentence of its own: "A deposit posted to account 77. Amount: $9." */
function isDescribedElsewhere({ accounts, sentenceTags, messageTags }: Alert): boolean {
  return (
    (accounts.length > 0 || sentenceTags.has('amountLabel') || sentenceTags.has('name')) &&
    !messageTags.has('future') &&
    !messageTags.has('due') &&
    !messageTags.has('setup')
  );
}

function getVerbDirection(alert: Alert, tags: Set<Tag>): Direction | null {
  if (tags.has('youPaid')) {
    return 'debit';
  }
  if (tags.has('paidYou')) {
    return 'credit';
  }
  if (tags.has('debited')) {
    return tags.has('credited') ? resolveTwoVerbs(alert) : 'debit';
  }
  if (tags.has('credited') || tags.has('received')) {
    return getOwnSide(alert.accounts.filter(({ isOwned }) => isOwned)) === 'source'
      ? 'debit'
      : 'credit';
  }
  if (tags.has('paid')) {
    return isIncoming(alert) ? 'credit' : 'debit';
  }
  return null;
}

function getNounDirection(alert: Alert, tags: Set<Tag>): Direction | null {
  const isCompleted = tags.has('completed');
  const hasMerchant = alert.names.some(
    ({ introducerTag }) =>
      introducerTag === 'at' || introducerTag === 'nameLabel' || introducerTag === 'with',
  );
  if (
    !isCompleted &&
    !hasMerchant &&
    !alert.messageTags.has('reference') &&
    !alert.accounts.some(({ suffix }) => suffix !== null)
  ) {
    return null;
  }
  if (tags.has('refund')) {
    return 'credit';
  }
  if (tags.has('debit') || tags.has('credit')) {
    const firstTag = alert.terms.tags.find((tag) => tag === 'debit' || tag === 'credit');
    return firstTag === 'credit' ? 'credit' : 'debit';
  }
  if (tags.has('cash') || (tags.has('fee') && isCompleted)) {
    return 'debit';
  }
  if (tags.has('income') && isCompleted) {
    return 'credit';
  }
  const isPayment =
    tags.has('payment') ||
    tags.has('transaction') ||
    (isCompleted && (tags.has('channel') || tags.has('mandate') || tags.has('instalment'))) ||
    (hasMerchant && alert.accounts.length > 0);
  if (!isPayment) {
    return null;
  }
  return !hasMerchant && isIncomingTransfer(alert) ? 'credit' : 'debit';
}

/** Returns the side of the only listed side, preferring the source. */
function getOwnSide(accounts: Account[]): Account['side'] {
  if (accounts.some(({ side }) => side === 'source')) {
    return 'source';
  }
  return accounts.some(({ side }) => side === 'destination') ? 'destination' : null;
}

/** "Paid", "sent" and "transferred" are credits when the user's account is the destination. */
function isIncoming({ accounts, names, sentenceTags }: Alert): boolean {
  const ownedAccounts = accounts.filter(({ isOwned }) => isOwned);
  if (ownedAccounts.length > 0) {
    return getOwnSide(ownedAccounts) === 'destination';
  }
  return (
    getOwnSide(accounts) === 'destination' &&
    (sentenceTags.has('income') || names.some(({ introducerTag }) => introducerTag === 'from'))
  );
}

/** A transaction that "posted to" an account is a debit, unless it has a payer or lands "in" it. */
function isIncomingTransfer(alert: Alert): boolean {
  const { sentenceTags } = alert;
  return isIncoming(alert) && (sentenceTags.has('from') || sentenceTags.has('in'));
}

/** With both "debited" and "credited", the verb of the user's account wins, or else the first. */
function resolveTwoVerbs(alert: Alert): Direction {
  const { tags } = alert.terms;
  const debitedIndex = tags.indexOf('debited');
  const creditedIndex = tags.indexOf('credited');
  const debitScore = scoreOwnership(findVerbAccount(alert, debitedIndex));
  const creditScore = scoreOwnership(findVerbAccount(alert, creditedIndex));
  if (debitScore === creditScore) {
    return debitedIndex < creditedIndex ? 'debit' : 'credit';
  }
  return debitScore > creditScore ? 'debit' : 'credit';
}

/** Returns the object of "debited from A/c", or else the subject of "A/c is debited". */
function findVerbAccount(
  { terms: { tags }, accounts }: Alert,
  verbIndex: number,
): Account | undefined {
  const prepositionIndex = findNextIndex(tags, verbIndex, OBJECT_FILLER_TAGS);
  const prepositionTag = tags[prepositionIndex];
  const hasObject =
    tags[verbIndex] === 'debited'
      ? prepositionTag === 'from'
      : prepositionTag === 'to' || prepositionTag === 'in';
  if (hasObject) {
    return accounts.find(
      ({ index, side }) =>
        side !== null &&
        index > prepositionIndex &&
        index - prepositionIndex < MAX_ACCOUNT_DISTANCE,
    );
  }
  const subject = accounts.findLast(({ index }) => index < verbIndex);
  const otherVerbIndex = tags.lastIndexOf(
    tags[verbIndex] === 'debited' ? 'credited' : 'debited',
    verbIndex,
  );
  const belongsToOtherVerb =
    subject !== undefined &&
    otherVerbIndex !== -1 &&
    (subject.index < otherVerbIndex || subject.side !== null);
  return belongsToOtherVerb ? undefined : subject;
}

function scoreOwnership(account: Account | undefined): number {
  if (account === undefined) {
    return 0;
  }
  if (account.isOwned) {
    return 2;
  }
  return account.suffix === null ? 0 : 1;
}
