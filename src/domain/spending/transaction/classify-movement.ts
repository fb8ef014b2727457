import type { ParsedTransaction } from '../parsed-transaction';
import { isCard } from '../terms/find-accounts';
import type { Tag } from '../terms/terms';
import { hasIdentifier, hasName, type Alert, type Direction } from './read-alert';

type Movement = Pick<ParsedTransaction, 'type' | 'purpose'>;

const CARD_BILL_PAYMENT: Movement = { type: 'transfer', purpose: 'cardBillPayment' };
const OWN_ACCOUNT_TRANSFER: Movement = { type: 'transfer', purpose: null };
const BANK_CREDIT_TAGS: Tag[] = ['balance', 'income', 'credit', 'channel'];
const BILLER_TAGS = new Set<Tag>([
  'payment',
  'bill',
  'instalment',
  'mandate',
  'order',
  'holding',
  'fee',
]);
/** Payees that only collect card bills. */
const CARD_BILL_PAYEE_PATTERN = /^(?:cred(?:$|@|[ .]?(?:club|cc))|sbi ?cards?\b|amex e?payment)/i;

/**
 * Separates transfers from spending and income. Returns null for a receipt, whose payment the
 * user's bank reports in a message of its own.
 */
export function classifyMovement(
  alert: Alert,
  direction: Direction,
  merchant: string | null,
): Movement | null {
  return direction === 'debit' ? classifyDebit(alert, merchant) : classifyCredit(alert, merchant);
}

function classifyDebit(alert: Alert, merchant: string | null): Movement | null {
  if (
    (merchant !== null && CARD_BILL_PAYEE_PATTERN.test(merchant)) ||
    paysCardBill(alert, merchant)
  ) {
    return CARD_BILL_PAYMENT;
  }
  if (isOwnAccountTransfer(alert)) {
    return OWN_ACCOUNT_TRANSFER;
  }
  if (alert.verbTag !== 'debited' && isPayeeConfirmation(alert, merchant)) {
    return null;
  }
  if (merchant === null && alert.sentenceTags.includes('fee')) {
    return { type: 'debit', purpose: 'fee' };
  }
  return { type: 'debit', purpose: isCashWithdrawal(alert) ? 'cashWithdrawal' : null };
}

function classifyCredit(alert: Alert, merchant: string | null): Movement | null {
  const { messageTags } = alert;
  if (
    messageTags.includes('reversed') ||
    messageTags.includes('failure') ||
    messageTags.lastIndexOf('refund', alert.sentence.endIndex) !== -1
  ) {
    return { type: 'credit', purpose: 'refund' };
  }
  if (isCardPaymentReceipt(alert)) {
    return CARD_BILL_PAYMENT;
  }
  if (isOwnAccountTransfer(alert)) {
    return OWN_ACCOUNT_TRANSFER;
  }
  if (
    isBeneficiaryReceipt(alert) ||
    isBillerReceipt(alert) ||
    (merchant === null && isStoreCredit(alert))
  ) {
    return null;
  }
  return { type: 'credit', purpose: messageTags.includes('income') ? 'income' : null };
}

function isCashWithdrawal({ terms, messageTags, accounts }: Alert): boolean {
  return (
    messageTags.includes('cash') || (terms.tokens.includes('withdrawn') && accounts.some(isCard))
  );
}

function paysCardBill(alert: Alert, merchant: string | null): boolean {
  const { accounts, sentenceTags } = alert;
  const card = accounts.find(({ tag }) => tag === 'creditCard' || tag === 'card');
  if (
    card === undefined ||
    hasName(alert, 'at') ||
    hasName(alert, 'to') ||
    sentenceTags.includes('fee')
  ) {
    return false;
  }
  if (card.tag === 'creditCard' && !isCard(accounts[0]!)) {
    return true;
  }
  const isPayment = mentionsPayment(alert) || sentenceTags.includes('youPaid');

  return isPayment && (card.side === 'destination' || merchant === null);
}

function isCardPaymentReceipt(alert: Alert): boolean {
  const { accounts, sentenceTags, messageTags } = alert;
  return (
    accounts.some(({ tag }) => tag === 'creditCard' || tag === 'card') &&
    (mentionsPayment(alert) || sentenceTags.includes('received') || messageTags.includes('payment'))
  );
}

function mentionsPayment({ sentenceTags }: Alert): boolean {
  return (
    sentenceTags.includes('payment') ||
    sentenceTags.includes('paid') ||
    sentenceTags.includes('receipt')
  );
}

function isOwnAccountTransfer({ accounts, sentenceTags, messageTags }: Alert): boolean {
  if (messageTags.includes('ownTransfer')) {
    return true;
  }
  if (sentenceTags.includes('termDeposit')) {
    return !sentenceTags.includes('income');
  }
  if (accounts.length < 2) {
    return false;
  }
  const source = accounts.find(({ side }) => side === 'source');
  const destination = accounts.find(({ side }) => side === 'destination');
  if (source === undefined || destination === undefined || destination.tag === 'loan') {
    return false;
  }
  const areNamedAccounts = source.tag === 'namedAccount' && destination.tag === 'namedAccount';
  return (
    destination.tag === 'wallet' || areNamedAccounts || (source.isOwned && destination.isOwned)
  );
}

/** "Your payment was processed" and a fund's allotment notice name no paying account. */
function isPayeeConfirmation(alert: Alert, merchant: string | null): boolean {
  const { accounts, sentenceTags, messageTags } = alert;
  if (
    (merchant !== null && !messageTags.includes('holding')) ||
    accounts.some(({ side, tag }) => side === 'source' || tag === 'wallet' || tag === 'debitCard')
  ) {
    return false;
  }
  if (messageTags.includes('holding') || messageTags.includes('receipt')) {
    return true;
  }
  if (
    sentenceTags.includes('channel') ||
    sentenceTags.includes('debit') ||
    sentenceTags.includes('cash')
  ) {
    return false;
  }
  return sentenceTags.includes('payment') || (accounts.length === 0 && alert.verbTag === 'paid');
}

/** "Rs 500 was credited to beneficiary" confirms a debit that was reported earlier. */
function isBeneficiaryReceipt(alert: Alert): boolean {
  const { accounts, sentenceTags } = alert;
  if (sentenceTags.includes('beneficiary')) {
    return !accounts.some(({ isOwned }) => isOwned);
  }
  return accounts.length === 0 && sentenceTags.includes('credited') && hasName(alert, 'to');
}

/** "We received your payment" is not income, and counting it as spending would count it twice. */
function isBillerReceipt(alert: Alert): boolean {
  const { accounts, amount, sentence, sentenceTags, messageTags, verbTag } = alert;
  if (accounts[0]?.tag === 'loan' && accounts[0].side === 'destination') {
    return true;
  }
  if (verbTag === 'credited' && accounts.some(({ suffix }) => suffix !== null)) {
    return false;
  }
  if (verbTag === 'paidYou' || hasName(alert, 'from')) {
    // "Sent you an invoice for $120" has a payer's wording, but asks for money.
    const objectTags = messageTags.slice(alert.verbIndex ?? sentence.startIndex, amount.startIndex);
    return objectTags.includes('bill') || objectTags.includes('mandate');
  }
  const isAcknowledgement = verbTag === 'received' && sentenceTags.includes('we');
  return (
    isAcknowledgement ||
    messageTags.includes('receipt') ||
    (!sentenceTags.includes('income') && sentenceTags.some((tag) => BILLER_TAGS.has(tag)))
  );
}

/** A shop's "Rs 500 added to your wallet" has no payer, reference or balance. */
function isStoreCredit(alert: Alert): boolean {
  const { accounts, messageTags, verbTag } = alert;
  if (
    verbTag !== 'credited' ||
    hasIdentifier(alert) ||
    BANK_CREDIT_TAGS.some((tag) => messageTags.includes(tag))
  ) {
    return false;
  }
  return accounts.every(({ tag }) => tag === 'wallet');
}
