import type { Movement } from '../movement/select-movement';
import type { ParsedTransaction } from '../parsed-transaction';
import { createTagMask } from '../terms/tag-mask';
import { isFee, isRefund, mentionsTag, type AlertFields } from './alert';
import { isCardBillCredit, isCardBillDebit, namesCardBill } from './detect-transfer';

type Purpose = ParsedTransaction['purpose'];

const HUNDRED_MINOR = 10_000;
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

function findDebitPurpose(fields: AlertFields, merchant: string | null): Purpose {
  // The movement model reads no names, so it takes a payment to such a payee for spending.
  if (namesCardBill(fields, merchant)) {
    return 'cardBillPayment';
  }
  const { tagMask, lowerCaseText } = fields.terms;
  const involvesCash =
    (tagMask & CASH_MASK && mentionsTag(fields, 'cash')) ||
    (tagMask & CARD_MASK && lowerCaseText.includes('withdrawn'));
  const mentionsFee = tagMask & FEE_MASK && mentionsTag(fields, 'fee');
  if (!involvesCash) {
    return mentionsFee && merchant === null ? 'fee' : null;
  }
  return mentionsFee && isCashFee(fields) ? 'fee' : 'cashWithdrawal';
}

/** False for whole hundreds, and when the message states the fee as another amount. */
function isCashFee(fields: AlertFields): boolean {
  const { amount, amounts } = fields;
  const hasOtherAmount = amounts.some((other) => other !== amount && other.role === 'transaction');
  return isFee(fields) || (!hasOtherAmount && amount.amountMinor % HUNDRED_MINOR !== 0);
}

function findCreditPurpose(fields: AlertFields): Purpose {
  if (fields.terms.tagMask & REFUND_MASK && isRefund(fields)) {
    return 'refund';
  }
  return mentionsTag(fields, 'income') ? 'income' : null;
}
