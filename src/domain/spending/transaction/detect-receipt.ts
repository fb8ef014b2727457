import { hasSuffix, isCard, isSource, type Account } from '../terms/find-accounts';
import { includesAny, type Tag } from '../terms/terms';
import { hasIdentifier, hasName, mentionsTag, type Alert } from './alert';

/** Words that a bank uses about the user's account, and a biller or a shop does not. */
const BANK_DEBIT_TAGS = new Set<Tag>(['debit', 'cash', 'fee', 'channel', 'fromPostposition']);
const BANK_CREDIT_TAGS = new Set<Tag>(['credit', 'income', 'channel']);
const BILLER_TAGS = new Set<Tag>([
  'payment',
  'bill',
  'instalment',
  'mandate',
  'order',
  'holding',
  'fee',
]);

/** True for "Your payment was processed", a paid order and a fund's allotment notice. */
export function isPayeeConfirmation(alert: Alert, merchant: string | null): boolean {
  const { accounts, sentenceTags, messageTags, verbTag } = alert;
  if (accounts.some(isPayingAccount)) {
    return false;
  }
  if (verbTag === 'debited') {
    // An insurer that "debited the premium for your policy" names no account.
    return (
      accounts.length === 0 &&
      sentenceTags.includes('order') &&
      (sentenceTags.includes('instalment') || alert.terms.tokens.includes('collected'))
    );
  }
  if (
    messageTags.includes('holding') ||
    (accounts.length === 1 && accounts[0]!.tag === 'loan' && !hasName(alert, 'to'))
  ) {
    return true;
  }
  if (
    accounts.length === 0 &&
    mentionsTag(alert, 'order') &&
    !hasName(alert, 'to') &&
    verbTag !== 'youPaid'
  ) {
    return true;
  }
  if (merchant !== null || includesAny(sentenceTags, BANK_DEBIT_TAGS)) {
    return false;
  }
  return (
    messageTags.includes('receipt') ||
    sentenceTags.includes('payment') ||
    (accounts.length === 0 && (verbTag === 'paid' || sentenceTags.includes('mandate')))
  );
}

function isPayingAccount({ side, tag, suffix, isInstrument }: Account): boolean {
  return (
    side === 'source' ||
    (isInstrument && suffix !== null) ||
    tag === 'wallet' ||
    tag === 'debitCard'
  );
}

/** "Your NEFT was credited to the beneficiary" confirms a debit that was reported earlier. */
export function isBeneficiaryReceipt(alert: Alert): boolean {
  const { accounts, sentenceTags, verbTag } = alert;
  if (accounts.some(({ isOwned }) => isOwned)) {
    return false;
  }
  if (sentenceTags.includes('beneficiary')) {
    return true;
  }
  const yourIndex = sentenceTags.indexOf('your');
  const isUsersTransfer = yourIndex !== -1 && sentenceTags[yourIndex + 1] === 'channel';
  const isToOtherPerson = isUsersTransfer || (accounts.length === 0 && hasName(alert, 'to'));
  return isToOtherPerson && verbTag === 'credited' && !hasName(alert, 'from');
}

/** "We received your payment" is not income, and counting it as spending would count it twice. */
export function isBillerReceipt(alert: Alert): boolean {
  const { accounts, amount, sentence, sentenceTags, messageTags, verbTag, verbIndex } = alert;
  if (
    accounts.length === 1 &&
    accounts[0]!.tag === 'loan' &&
    (accounts[0]!.side === 'destination' || verbTag === 'received')
  ) {
    return true;
  }
  const isIntoAccount =
    verbTag === 'credited' || (sentenceTags.includes('in') && !sentenceTags.includes('we'));
  const isTowardsBill = sentenceTags.includes('towards') && sentenceTags.includes('bill');
  if (isIntoAccount && !isTowardsBill && accounts.some(hasSuffix)) {
    return false;
  }
  if (verbTag === 'paidYou' || hasName(alert, 'from') || hasName(alert, 'nameLabel')) {
    // "Sent you an invoice for $120" has a payer's wording, but asks for money.
    const objectTags = messageTags.slice(verbIndex ?? sentence.startIndex, amount.startIndex);
    return objectTags.includes('bill') || objectTags.includes('mandate');
  }
  if (sentenceTags.includes('credit') || sentenceTags.includes('income')) {
    return false;
  }
  const isAcknowledgement =
    verbTag === 'received' && (sentenceTags.includes('we') || sentenceTags.includes('towards'));
  return (
    isAcknowledgement || messageTags.includes('receipt') || includesAny(sentenceTags, BILLER_TAGS)
  );
}

/** In "We received your payment from your card", the card paid the biller and was not paid. */
export function isCardPaymentReceipt({ accounts, verbTag }: Alert): boolean {
  return (
    verbTag === 'received' &&
    accounts.length === 1 &&
    isCard(accounts[0]!) &&
    isSource(accounts[0]!)
  );
}

/** A shop's "Rs 500 added to your wallet" has no payer, reference or balance. */
export function isStoreCredit(alert: Alert): boolean {
  const { accounts, messageTags, verbTag } = alert;
  return (
    verbTag === 'credited' &&
    accounts.every(({ tag }) => tag === 'wallet') &&
    !hasIdentifier(alert) &&
    !messageTags.some((tag) => tag === 'balance' || BANK_CREDIT_TAGS.has(tag))
  );
}
