import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { MINOR_UNITS_PER_UNIT } from '../ledger/amount-text';
import { isSameBusiness } from '../ledger/is-same-business';
import { isSameSuffix } from '../ledger/is-same-suffix';
import type { FactSource } from '../ledger/ledger-entry';
import { identifyMerchant } from '../merchants/identify-merchant';
import type { SpendingCategory } from '../merchants/spending-category';
import type { ParsedBill } from '../spending/parsed-bill';
import type { ParsedTransaction } from '../spending/parsed-transaction';
import { DAY_MS } from '../time/durations';

export type BillRecord = ParsedBill & FactSource;

type Payment = ParsedTransaction & FactSource;

export type OpenBill = BillRecord & {
  /** Equal for every reminder of one bill, whoever sent it. */
  trackerKey: string;
  /** The start of the due date in the phone's time zone. */
  dueAtMs: number;
};

/** Longer than the time between a statement and its due date. */
export const BILL_HISTORY_MS = 50 * DAY_MS;
const OVERDUE_DAY_COUNT = 3;

/** No biller is in one of these. */
const PURCHASE_CATEGORIES: SpendingCategory[] = ['food', 'groceries', 'travel'];

/** Lists the bills that are neither paid nor stale, soonest first. `records` are oldest first. */
export function listOpenBills(
  records: BillRecord[],
  payments: Payment[],
  nowMs: number,
): OpenBill[] {
  const bills = new Map<string, OpenBill>();
  for (const record of records) {
    const trackerKey = `bill:${record.dueDate}:${record.currency}:${record.amountMinor}`;
    if (record.dueDate !== null && !bills.has(trackerKey)) {
      bills.set(trackerKey, { ...record, trackerKey, dueAtMs: parseISO(record.dueDate).getTime() });
    }
  }
  return [...bills.values()]
    .filter((bill) => nowMs < addDays(bill.dueAtMs, OVERDUE_DAY_COUNT + 1).getTime())
    .filter((bill) => !records.some((record) => isReceiptFor(bill, record)))
    .filter((bill) => !payments.some((payment) => isPaymentFor(bill, payment)))
    .sort((first, second) => first.dueAtMs - second.dueAtMs);
}

function isReceiptFor(bill: OpenBill, record: BillRecord): boolean {
  if (record.state !== 'paid' || record.occurredAtMs < bill.occurredAtMs) {
    return false;
  }
  const isOtherAccount =
    bill.accountSuffix !== null &&
    record.accountSuffix !== null &&
    !isSameSuffix(bill.accountSuffix, record.accountSuffix);
  return (
    hasSameAmount(bill, record) ||
    (!isOtherAccount && isSameBusiness(bill.senderKey, record.senderKey))
  );
}

function isPaymentFor(bill: OpenBill, payment: Payment): boolean {
  if (payment.type === 'credit' || payment.occurredAtMs < bill.occurredAtMs) {
    return false;
  }
  const isToBilledCard =
    payment.purpose === 'cardBillPayment' &&
    [payment.accountSuffix, payment.counterpartySuffix].some((suffix) =>
      isSameSuffix(bill.accountSuffix, suffix),
    );
  return isToBilledCard || (hasSameAmount(bill, payment) && !isPurchase(payment));
}

function isPurchase({ merchant }: Payment): boolean {
  return merchant !== null && PURCHASE_CATEGORIES.includes(identifyMerchant(merchant).category);
}

/** People round a bill to whole rupees or dollars when they pay it. */
function hasSameAmount(bill: OpenBill, other: BillRecord | Payment): boolean {
  const differenceMinor = Math.abs(bill.amountMinor - other.amountMinor);
  const isRounded =
    other.amountMinor % MINOR_UNITS_PER_UNIT === 0 && differenceMinor < MINOR_UNITS_PER_UNIT;
  return (
    bill.messageId !== other.messageId &&
    bill.currency === other.currency &&
    (differenceMinor === 0 || isRounded)
  );
}
