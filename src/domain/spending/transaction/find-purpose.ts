import type { Movement } from '../movement/select-movement';
import type { ParsedTransaction } from '../parsed-transaction';
import { createTagMask } from '../terms/tag-mask';
import { isFee, isRefund, mentionsTag, type AlertFields } from './alert';
import { isCardBillCredit, isCardBillDebit, namesCardBill } from './detect-transfer';

type Purpose = ParsedTransaction['purpose'];

/** Cash machines dispense multiples of 10 dollars or rupees. */
const SMALLEST_BANKNOTE_MINOR = 1000;
const FEE_MASK = createTagMask(['fee']);
const CARD_MASK = createTagMask(['card', 'creditCard', 'debitCard']);
const CASH_MASK = createTagMask(['cash']);
const REFUND_MASK = createTagMask(['refund', 'reversed', 'failure']);

export function findPurpose(
  fields: AlertFields,
  movement: Movement,
  merchant: string | null,
): Purpose {
  if (movement.type !== 'transfer') {
    return movement.type === 'debit'
      ? findDebitPurpose(fields, merchant)
      : findCreditPurpose(fields);
  }
  const { alert, direction } = movement;
  const isCardBill =
    direction === 'debit' ? isCardBillDebit(alert, merchant) : isCardBillCredit(alert);
  return isCardBill ? 'cardBillPayment' : null;
}

function findDebitPurpose(alert: AlertFields, merchant: string | null): Purpose {
  // The movement model reads no names, so it takes a payment to such a payee for spending.
  if (namesCardBill(alert, merchant)) {
    return 'cardBillPayment';
  }
  const { tagMask, lowerCaseText } = alert.terms;
  const involvesCash =
    (tagMask & CASH_MASK && mentionsTag(alert, 'cash')) ||
    (tagMask & CARD_MASK && lowerCaseText.includes('withdrawn'));
  const mentionsFee = tagMask & FEE_MASK && mentionsTag(alert, 'fee');
  if (!involvesCash) {
    return mentionsFee && merchant === null ? 'fee' : null;
  }
  const isInBanknotes = alert.amount.amountMinor % SMALLEST_BANKNOTE_MINOR === 0;
  return mentionsFee && (!isInBanknotes || isFee(alert)) ? 'fee' : 'cashWithdrawal';
}

function findCreditPurpose(alert: AlertFields): Purpose {
  if (alert.terms.tagMask & REFUND_MASK && isRefund(alert)) {
    return 'refund';
  }
  return mentionsTag(alert, 'income') ? 'income' : null;
}
