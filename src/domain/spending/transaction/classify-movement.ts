import type { ParsedTransaction } from '../parsed-transaction';
import { isCard } from '../terms/find-accounts';
import {
  isBeneficiaryReceipt,
  isBillerReceipt,
  isPayeeConfirmation,
  isStoreCredit,
} from './detect-receipt';
import { isCardBillCredit, isCardBillDebit, isOwnAccountTransfer } from './detect-transfer';
import { isReversal, mentionsTag, type Alert, type Direction } from './alert';

type Movement = Pick<ParsedTransaction, 'type' | 'purpose'>;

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
  if (isCardBillDebit(alert, merchant)) {
    return { type: 'transfer', purpose: 'cardBillPayment' };
  }
  if (isOwnAccountTransfer(alert)) {
    return { type: 'transfer', purpose: null };
  }
  if (isPayeeConfirmation(alert, merchant)) {
    return null;
  }
  if (merchant === null && alert.sentenceTags.includes('fee')) {
    return { type: 'debit', purpose: 'fee' };
  }
  return { type: 'debit', purpose: isCashWithdrawal(alert) ? 'cashWithdrawal' : null };
}

function classifyCredit(alert: Alert, merchant: string | null): Movement | null {
  if (isRefund(alert)) {
    return { type: 'credit', purpose: 'refund' };
  }
  if (isCardBillCredit(alert)) {
    return { type: 'transfer', purpose: 'cardBillPayment' };
  }
  if (isOwnAccountTransfer(alert)) {
    return { type: 'transfer', purpose: null };
  }
  if (
    isBeneficiaryReceipt(alert) ||
    isBillerReceipt(alert) ||
    (merchant === null && isStoreCredit(alert))
  ) {
    return null;
  }
  return { type: 'credit', purpose: mentionsTag(alert, 'income') ? 'income' : null };
}

function isRefund(alert: Alert): boolean {
  return isReversal(alert) || mentionsTag(alert, 'refund') || mentionsTag(alert, 'failure');
}

function isCashWithdrawal(alert: Alert): boolean {
  return (
    mentionsTag(alert, 'cash') ||
    (alert.terms.tokens.includes('withdrawn') && alert.accounts.some(isCard))
  );
}
