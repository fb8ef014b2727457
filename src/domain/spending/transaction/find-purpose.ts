import type { Movement } from '../movement/select-movement';
import type { ParsedTransaction } from '../parsed-transaction';
import { isCard } from '../terms/find-accounts';
import { isRefund, mentionsTag, type Alert } from './alert';
import { isCardBillCredit, isCardBillDebit, namesCardBill } from './detect-transfer';

type Purpose = ParsedTransaction['purpose'];

export function findPurpose(
  alert: Alert,
  { type, direction }: Movement,
  merchant: string | null,
): Purpose {
  if (type === 'transfer') {
    const isCardBill =
      direction === 'debit' ? isCardBillDebit(alert, merchant) : isCardBillCredit(alert);
    return isCardBill ? 'cardBillPayment' : null;
  }
  return type === 'debit' ? findDebitPurpose(alert, merchant) : findCreditPurpose(alert);
}

function findDebitPurpose(alert: Alert, merchant: string | null): Purpose {
  // The movement model reads no names, so it takes a payment to such a payee for spending.
  if (namesCardBill(alert, merchant)) {
    return 'cardBillPayment';
  }
  if (merchant === null && alert.sentenceTags.includes('fee')) {
    return 'fee';
  }
  return isCashWithdrawal(alert) ? 'cashWithdrawal' : null;
}

function findCreditPurpose(alert: Alert): Purpose {
  if (isRefund(alert)) {
    return 'refund';
  }
  return mentionsTag(alert, 'income') ? 'income' : null;
}

function isCashWithdrawal(alert: Alert): boolean {
  return (
    mentionsTag(alert, 'cash') ||
    (alert.terms.tokens.includes('withdrawn') && alert.accounts.some(isCard))
  );
}
