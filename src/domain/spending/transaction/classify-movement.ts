import type { ParsedTransaction } from '../parsed-transaction';
import type { Alert, Direction } from './alert';
import type { Account } from './find-accounts';

type Movement = Pick<ParsedTransaction, 'type' | 'purpose'>;

/** Payees that only collect card bills. */
const CARD_BILL_PAYEE_PATTERN =
  /^cred(?:$|[ .]?club|@|\.cc)|credit ?ca?rd|\bcc ?(?:bill|pay)|card (?:bill|payment|pmt|e-?pay|autopay)|^sbi ?cards?\b|^amex epayment/i;

/**
 * Separates transfers from spending and income. Returns null for a receipt, whose payment the
 * user's bank reports in a message of its own.
 */
export function classifyMovement(
  alert: Alert,
  direction: Direction,
  merchant: string | null,
): Movement | null {
  const { sentenceTags, messageTags } = alert;
  if (direction === 'credit' && (messageTags.has('reversed') || messageTags.has('refund'))) {
    return { type: 'credit', purpose: 'refund' };
  }
  if (isCardBillPayment(alert, direction, merchant)) {
    return { type: 'transfer', purpose: 'cardBillPayment' };
  }
  if (isOwnAccountTransfer(alert)) {
    return { type: 'transfer', purpose: null };
  }
  if (isBeneficiaryReceipt(alert, direction) || isBillerReceipt(alert, direction)) {
    return null;
  }
  if (direction === 'credit') {
    return { type: 'credit', purpose: messageTags.has('income') ? 'income' : null };
  }
  if (sentenceTags.has('fee') && merchant === null) {
    return { type: 'debit', purpose: 'fee' };
  }
  const isCash =
    messageTags.has('cash') ||
    (alert.terms.lowerCaseText.includes('withdrawn') && alert.accounts.some(isCard));
  return { type: 'debit', purpose: isCash ? 'cashWithdrawal' : null };
}

export function isCard({ tag }: Account): boolean {
  return tag === 'card' || tag === 'creditCard' || tag === 'debitCard';
}

function isCardBillPayment(alert: Alert, direction: Direction, merchant: string | null): boolean {
  const { accounts, names, sentenceTags } = alert;
  if (direction === 'debit' && merchant !== null && CARD_BILL_PAYEE_PATTERN.test(merchant)) {
    return true;
  }
  const card = accounts.find(({ tag }) => tag === 'creditCard' || tag === 'card');
  if (card === undefined) {
    return false;
  }
  const isPayment =
    sentenceTags.has('payment') ||
    sentenceTags.has('paid') ||
    sentenceTags.has('youPaid') ||
    sentenceTags.has('receipt');
  if (direction === 'credit') {
    return isPayment || sentenceTags.has('received') || alert.messageTags.has('payment');
  }
  if (
    sentenceTags.has('fee') ||
    names.some(({ introducerTag }) => introducerTag === 'at' || introducerTag === 'to')
  ) {
    return false;
  }
  const isFromBankAccount = card.tag === 'creditCard' && accounts[0]?.tag === 'account';
  return (
    isFromBankAccount ||
    (isPayment &&
      (card.side === 'destination' ||
        (merchant === null && (card.tag === 'creditCard' || sentenceTags.has('bill')))))
  );
}

function isOwnAccountTransfer({ accounts, sentenceTags, messageTags }: Alert): boolean {
  if (messageTags.has('ownTransfer')) {
    return true;
  }
  if (sentenceTags.has('termDeposit')) {
    return !sentenceTags.has('income');
  }
  const source = accounts.find(({ side }) => side === 'source');
  const destination = accounts.find(({ side }) => side === 'destination');
  if (source === undefined || destination === undefined || destination.tag === 'loan') {
    return false;
  }
  return destination.tag === 'wallet' || (source.isOwned && destination.isOwned);
}

/** "Rs 500 was credited to beneficiary" confirms a debit that was reported earlier. */
function isBeneficiaryReceipt({ accounts, sentenceTags }: Alert, direction: Direction): boolean {
  return (
    direction === 'credit' &&
    sentenceTags.has('beneficiary') &&
    !accounts.some(({ isOwned }) => isOwned)
  );
}

/** "We received your payment" is not income, and counting it as spending would count it twice. */
function isBillerReceipt(
  { terms, accounts, names, sentenceTags, messageTags }: Alert,
  direction: Direction,
): boolean {
  if (direction === 'debit') {
    return messageTags.has('receipt') && !sentenceTags.has('debited') && !sentenceTags.has('name');
  }
  if (accounts[0]?.tag === 'loan' && accounts[0].side === 'destination') {
    return true;
  }
  const isPayment =
    sentenceTags.has('payment') ||
    sentenceTags.has('bill') ||
    sentenceTags.has('instalment') ||
    sentenceTags.has('order') ||
    messageTags.has('receipt');
  if (!isPayment) {
    return (
      terms.lowerCaseText.includes('we have received') ||
      terms.lowerCaseText.includes('we received')
    );
  }
  const hasPayer =
    names.some(({ introducerTag }) => introducerTag === 'from') || sentenceTags.has('paidYou');
  const isBankCredit =
    sentenceTags.has('credited') && accounts.some(({ suffix }) => suffix !== null);
  return !hasPayer && !isBankCredit;
}
