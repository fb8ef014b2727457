import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { MINOR_UNITS_PER_UNIT } from '../ledger/amount-text';
import { isSameBusiness } from '../ledger/is-same-business';
import { isSameSuffix } from '../ledger/is-same-suffix';
import type { FactSource } from '../ledger/ledger-entry';
import { identifyMerchant } from '../merchants/identify-merchant';
import type { SpendingCategory } from '../merchants/spending-category';
import type { BusinessKind } from '../senders/business';
import { findBusiness } from '../senders/directory';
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

/** Unlike a bank or a payment app, these send reminders only for their own bills. */
const BILLER_KINDS: BusinessKind[] = ['insurance', 'operator', 'utility'];

/** Lists the bills that are neither paid nor stale, soonest first. `records` are oldest first. */
export function listOpenBills(
  records: BillRecord[],
  payments: Payment[],
  nowMs: number,
): OpenBill[] {
  const bills = mergeReminders(records);
  return bills
    .filter((bill) => nowMs < addDays(bill.dueAtMs, OVERDUE_DAY_COUNT + 1).getTime())
    .filter((bill) => !records.some((record) => isReceiptFor(bill, record)))
    .filter((bill) => !payments.some((payment) => isPaymentFor(bill, payment, bills)))
    .sort((first, second) => first.dueAtMs - second.dueAtMs);
}

/** Keeps the first reminder of each bill, with the first `accountSuffix` that its sender states. */
function mergeReminders(records: BillRecord[]): OpenBill[] {
  const billsByKey = new Map<string, OpenBill[]>();
  for (const record of records) {
    if (record.dueDate === null) {
      continue;
    }
    const key = `bill:${record.dueDate}:${record.currency}:${record.amountMinor}`;
    const equalBills = billsByKey.get(key) ?? [];
    const bill = equalBills.find((equalBill) => !isOtherBill(equalBill, record));
    if (bill === undefined) {
      const trackerKey = equalBills.length === 0 ? key : `${key}:${record.occurredAtMs}`;
      const dueAtMs = parseISO(record.dueDate).getTime();
      billsByKey.set(key, [...equalBills, { ...record, trackerKey, dueAtMs }]);
    } else if (isSameBusiness(bill.senderKey, record.senderKey)) {
      bill.accountSuffix ??= record.accountSuffix;
    }
  }
  return [...billsByKey.values()].flat();
}

/** True when `record` is from another biller, or for another account with the same business. */
function isOtherBill(bill: OpenBill, record: BillRecord): boolean {
  if (!isSameBusiness(bill.senderKey, record.senderKey)) {
    return findBillerName(bill) !== null && findBillerName(record) !== null;
  }
  return hasOtherSuffix(bill, record);
}

function findBillerName({ senderKey }: BillRecord): string | null {
  const business = findBusiness(senderKey);
  return business !== null && BILLER_KINDS.includes(business.kind) ? business.name : null;
}

function isReceiptFor(bill: OpenBill, record: BillRecord): boolean {
  return (
    record.state === 'paid' &&
    record.occurredAtMs >= bill.occurredAtMs &&
    (hasSameAmount(bill, record) || isSameBusiness(bill.senderKey, record.senderKey)) &&
    !isOtherBill(bill, record)
  );
}

function isPaymentFor(bill: OpenBill, payment: Payment, bills: OpenBill[]): boolean {
  if (payment.type === 'credit' || payment.occurredAtMs < bill.occurredAtMs) {
    return false;
  }
  const isToBilledCard = payment.purpose === 'cardBillPayment' && namesBilledAccount(bill, payment);
  return isToBilledCard || (hasSameAmount(bill, payment) && !hasOtherPayee(bill, payment, bills));
}

/** True for cash, a transfer to another own account, a purchase, or the biller of another of `bills`. */
function hasOtherPayee(bill: OpenBill, payment: Payment, bills: OpenBill[]): boolean {
  if (payment.purpose === 'cashWithdrawal') {
    return true;
  }
  if (payment.type === 'transfer' && payment.purpose !== 'cardBillPayment') {
    return !namesBilledAccount(bill, payment) && !isIssuerReceipt(bill, payment);
  }
  if (payment.merchant === null) {
    return false;
  }
  const { category, name } = identifyMerchant(payment.merchant);
  const billerName = findBillerName(bill);
  const isOtherBiller =
    billerName !== null &&
    billerName !== name &&
    bills.some((other) => findBillerName(other) === name);
  return PURCHASE_CATEGORIES.includes(category) || isOtherBiller;
}

/** The billed account is `accountSuffix` in the issuer's message, and `counterpartySuffix` in the bank's. */
function namesBilledAccount(bill: OpenBill, payment: Payment): boolean {
  return (
    isSameSuffix(bill.accountSuffix, payment.accountSuffix) ||
    isSameSuffix(bill.accountSuffix, payment.counterpartySuffix)
  );
}

/** True when the issuer of a billed card reports `transfer`, and names no other account. */
function isIssuerReceipt(bill: OpenBill, transfer: Payment): boolean {
  return (
    bill.kind === 'creditCard' &&
    isSameBusiness(bill.senderKey, transfer.senderKey) &&
    transfer.counterpartySuffix === null &&
    !hasOtherSuffix(bill, transfer)
  );
}

function hasOtherSuffix(bill: OpenBill, other: BillRecord | Payment): boolean {
  return (
    bill.accountSuffix !== null &&
    other.accountSuffix !== null &&
    !isSameSuffix(bill.accountSuffix, other.accountSuffix)
  );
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
