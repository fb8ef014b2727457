import {
  isCard,
  isSource,
  readAccount,
  type Account,
  type AccountMention,
} from '../terms/find-accounts';
import { createTagMask } from '../terms/tag-mask';
import { includesAny, type Tag } from '../terms/terms';
import { hasName, mentionsTag, type Alert, type AlertFields } from './alert';

/** Payees that only collect card bills. */
const CARD_BILL_PAYEE_PATTERN =
  /^(?:cred(?:$|@|[ .]?(?:club|cc))|sbi ?cards?\b|(?:amex|discover|citi|capital one|chase)(?: \w+)? (?:e-?payment|payment|\w*pmt|autopay|epay))/i;
const CARD_BILL_NARRATION_PATTERN = /(?:card|crd) e-?pay|crd autopay|(?:credit card|cc) bill ?pay/;
const OWN_TRANSFER_PATTERN = /to your linked |your (?:\S+ )?transfer | moved /;
const CREDIT_CARD_MASK = createTagMask(['card', 'creditCard']);
const FUND_TAGS = new Set<Tag>(['bank', 'balance']);

export function namesCardBill(
  { terms, accountMentions }: AlertFields,
  merchant: string | null,
): boolean {
  if (merchant !== null && CARD_BILL_PAYEE_PATTERN.test(merchant)) {
    return true;
  }
  const card =
    terms.tagMask & CREDIT_CARD_MASK ? accountMentions.find(isUnnumberedCard) : undefined;
  return (
    card !== undefined &&
    !readAccount(terms.tags, card).isInstrument &&
    CARD_BILL_NARRATION_PATTERN.test(terms.lowerCaseText)
  );
}

function isUnnumberedCard(account: AccountMention): boolean {
  return account.suffix === null && canBeCreditCard(account);
}

/** True for the paying account's side of a card bill payment. */
export function isCardBillDebit(alert: Alert, merchant: string | null): boolean {
  const { accounts, sentenceTags } = alert;
  if (namesCardBill(alert, merchant)) {
    return true;
  }
  const card = accounts.find(canBeCreditCard);
  if (card === undefined || hasName(alert, 'at') || sentenceTags.includes('fee')) {
    return false;
  }
  if (isPayingCard(alert, card)) {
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

/** True for "using your card", "from card 44 to NIMBUS" and "phone bill paid on card 44". */
function isPayingCard(alert: Alert, card: Account): boolean {
  const isPaidOnCard = alert.verbTag === 'paid' && alert.messageTags[card.index - 1] === 'on';
  return card.isInstrument || isPaidOnCard || (card.side !== 'destination' && hasName(alert, 'to'));
}

/** True for the card's side of a card bill payment. */
export function isCardBillCredit({ accounts, sentenceTags, messageTags, verbTag }: Alert): boolean {
  const card = accounts.find((account) => canBeCreditCard(account) && !isSource(account));
  if (card === undefined || sentenceTags.includes('income')) {
    return false;
  }
  // The "card" is in the payer's name when a numbered bank account received the money.
  if (card.suffix === null && card.side !== 'destination' && accounts.some(isNumberedBankAccount)) {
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

function isNumberedBankAccount({ tag, suffix }: Account): boolean {
  return tag === 'account' && suffix !== null;
}

function canBeCreditCard({ tag }: AccountMention): boolean {
  return tag === 'creditCard' || tag === 'card';
}

/** True when the message itself says that both accounts are the user's. */
export function isOwnAccountTransfer(alert: Alert): boolean {
  const { accounts, sentenceTags } = alert;
  if (mentionsTag(alert, 'ownTransfer')) {
    return true;
  }
  if (sentenceTags.includes('termDeposit')) {
    return !sentenceTags.includes('income');
  }
  const isDepositFromOwnAccount =
    sentenceTags.includes('credit') &&
    alert.amount.currency === 'USD' &&
    accounts[0]?.tag === 'namedAccount' &&
    accounts[0].side === 'source';
  if (isDepositFromOwnAccount) {
    return true;
  }
  // A loan's instalment is spending, although the loan is the user's.
  return (
    ((accounts.length > 1 && areOwnAccounts(alert)) || isMovedToOwnAccount(alert)) &&
    !sentenceTags.includes('loan')
  );
}

function areOwnAccounts({ accounts, sentenceTags }: Alert): boolean {
  const destination = accounts.find(({ side }) => side === 'destination');
  if (destination?.tag === 'wallet') {
    return accounts.some(
      ({ index, side, tag }) =>
        tag !== 'wallet' && (side === 'source' || index > destination.index),
    );
  }
  if (sentenceTags.includes('debited') && sentenceTags.includes('credited')) {
    return accounts.every(({ isOwned }) => isOwned);
  }
  return destination !== undefined && accounts.every(({ tag }) => tag === 'namedAccount');
}

/** True for "from your X to your Y", "you moved $5 to your Y" and "your transfer to savings". */
function isMovedToOwnAccount(alert: Alert): boolean {
  const { terms, accounts, sentenceTags, verbTag } = alert;
  if (!sentenceTags.includes('your') || hasName(alert, 'from') || hasName(alert, 'at')) {
    return false;
  }

  const destination = accounts.find(({ side }) => side === 'destination');
  // US banks call the user's accounts "Savings", whereas Indian banks call anyone's that.
  const isToOwnAccount =
    destination === undefined
      ? precedesOwnFunds(sentenceTags, 'to')
      : destination.isOwned ||
        (destination.tag === 'namedAccount' && alert.amount.currency === 'USD');
  return (
    isToOwnAccount &&
    (verbTag === 'youPaid' ||
      isFromOwnAccount(alert) ||
      OWN_TRANSFER_PATTERN.test(terms.lowerCaseText))
  );
}

function isFromOwnAccount({ accounts, sentenceTags }: Alert): boolean {
  return (
    accounts.some(({ side, isOwned }) => side === 'source' && isOwned) ||
    precedesOwnFunds(sentenceTags, 'from')
  );
}

/** True for "to your bank" and "from your Cash balance", but not "from your employer". */
function precedesOwnFunds(tags: Tag[], prepositionTag: 'to' | 'from'): boolean {
  const index = tags.indexOf(prepositionTag);
  return (
    index !== -1 &&
    tags[index + 1] === 'your' &&
    includesAny(tags.slice(index + 2, index + 4), FUND_TAGS)
  );
}
