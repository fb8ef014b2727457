import type { TransactionType } from '../parsed-transaction';
import { isRefund, type Alert } from './alert';
import {
  isBeneficiaryReceipt,
  isBillerReceipt,
  isPayeeConfirmation,
  isStoreCredit,
} from './detect-receipt';
import { isCardBillCredit, isCardBillDebit, isOwnAccountTransfer } from './detect-transfer';
import { findCounterparty } from '../counterparty/find-counterparty';
import { findDirection } from './find-direction';
import { hasMoneyMoved } from './has-money-moved';

/** Returns null also for a receipt, whose payment the user's bank reports in a message of its own. */
export function classifyByRules(alert: Alert): TransactionType | null {
  const direction = hasMoneyMoved(alert) ? findDirection(alert) : null;
  if (direction === null) {
    return null;
  }
  return direction === 'debit' ? classifyDebit(alert) : classifyCredit(alert);
}

function classifyDebit(alert: Alert): TransactionType | null {
  const merchant = findCounterparty(alert, 'debit');
  if (isCardBillDebit(alert, merchant) || isOwnAccountTransfer(alert)) {
    return 'transfer';
  }
  return isPayeeConfirmation(alert, merchant) ? null : 'debit';
}

function classifyCredit(alert: Alert): TransactionType | null {
  if (isRefund(alert)) {
    return 'credit';
  }
  if (isCardBillCredit(alert) || isOwnAccountTransfer(alert)) {
    return 'transfer';
  }
  const isReceipt =
    isBeneficiaryReceipt(alert) ||
    isBillerReceipt(alert) ||
    (isStoreCredit(alert) && findCounterparty(alert, 'credit') === null);
  return isReceipt ? null : 'credit';
}
