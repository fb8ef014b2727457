import { isCard, type Account } from '../terms/find-accounts';
import { hasName, mentionsTag, type Alert } from './alert';

/** Payees that only collect card bills. */
const CARD_BILL_PAYEE_PATTERN =
  /^(?:cred(?:$|@|[ .]?(?:club|cc))|sbi ?cards?\b|(?:amex|discover|citi|capital one|chase)(?: \w+)? (?:e-?payment|payment|pmt|autopay|epay))/i;

/** True for the paying account's side of a card bill payment. */
export function isCardBillDebit(alert: Alert, merchant: string | null): boolean {
  const { accounts, sentenceTags } = alert;
  if (merchant !== null && CARD_BILL_PAYEE_PATTERN.test(merchant)) {
    return true;
  }
  const card = accounts.find(canBeCreditCard);
  if (card === undefined || hasName(alert, 'at') || sentenceTags.includes('fee')) {
    return false;
  }
  if (card.side !== 'destination' && hasName(alert, 'to')) {
    return false;
  }
  const isPayment = sentenceTags.includes('payment') || sentenceTags.includes('receipt');
  const bankAccount = accounts.find((account) => !isCard(account));
  if (
    bankAccount !== undefined &&
    (bankAccount.side === 'source' || bankAccount.index < card.index)
  ) {
    return (
      card.tag === 'creditCard' ||
      (merchant === null &&
        (isPayment ||
          card.isOwned ||
          sentenceTags.includes('mandate') ||
          sentenceTags.includes('bill')))
    );
  }
  const isUsersCard = card.isOwned || card.suffix !== null || card.tag === 'creditCard';
  const isPaid = isUsersCard && (alert.verbTag === 'paid' || alert.verbTag === 'youPaid');
  // "Charged to card" is a purchase.
  return (
    alert.verbTag !== 'debited' &&
    (isPayment || isPaid) &&
    (card.side === 'destination' || merchant === null)
  );
}

/** True for the card's side of a card bill payment. */
export function isCardBillCredit({ accounts, sentenceTags, messageTags, verbTag }: Alert): boolean {
  if (!accounts.some(canBeCreditCard)) {
    return false;
  }
  return (
    verbTag === 'paid' ||
    verbTag === 'received' ||
    sentenceTags.includes('channel') ||
    messageTags.includes('payment') ||
    messageTags.includes('receipt')
  );
}

function canBeCreditCard({ tag }: Account): boolean {
  return tag === 'creditCard' || tag === 'card';
}

/** True when the message itself says that both accounts are the user's. */
export function isOwnAccountTransfer(alert: Alert): boolean {
  const { accounts, sentenceTags, verbTag } = alert;
  if (mentionsTag(alert, 'ownTransfer')) {
    return true;
  }
  if (sentenceTags.includes('termDeposit')) {
    return !sentenceTags.includes('income');
  }
  if (accounts.length < 2 && verbTag !== 'youPaid') {
    return false;
  }
  const destination = accounts.find(({ side }) => side === 'destination');
  if (destination === undefined || destination.tag === 'loan') {
    return false;
  }
  if (destination.tag === 'wallet') {
    return accounts.some(
      ({ index, side, tag }) =>
        tag !== 'wallet' && (side === 'source' || index > destination.index),
    );
  }
  const source = accounts.find(({ side }) => side === 'source');
  const isSourceOwned =
    source !== undefined &&
    (source.isOwned || alert.terms.lowerCaseText.includes('to your linked'));
  const areNamedAccounts =
    accounts.length > 1 && accounts.every(({ tag }) => tag === 'namedAccount');
  return areNamedAccounts || (destination.isOwned && (isSourceOwned || verbTag === 'youPaid'));
}
