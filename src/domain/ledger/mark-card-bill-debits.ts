import { minBy } from 'es-toolkit';

import { isSpending, type LedgerEntry } from './ledger-entry';
import { REFERENCE_WINDOW_MS } from './mark-duplicates';

/** Issuers, bill payment gateways and payment apps, which a bank names in place of the card. */
const COLLECTOR_PATTERN =
  /\b(?:bank|cards?|cc ?pay|bill ?(?:desk|pay)|bbps|auto ?pay|cheq|phonepe|paytm|mobikwik|g(?:oogle )?pay)\b/i;

/**
 * Marks the debit that paid a card bill as a transfer when only the card's receipt says what the
 * money was for. Otherwise the card's purchases would count twice. `entries` share an amount.
 */
export function markCardBillDebits(entries: LedgerEntry[]): LedgerEntry[] {
  const payments = new Set<LedgerEntry>();
  for (const receipt of entries.filter(isCardReceipt)) {
    const getIntervalMs = (entry: LedgerEntry): number =>
      Math.abs(entry.occurredAtMs - receipt.occurredAtMs);
    const candidates = entries.filter(
      (entry) =>
        !payments.has(entry) &&
        !isCardReceipt(entry) &&
        getIntervalMs(entry) <= REFERENCE_WINDOW_MS,
    );
    const payment =
      candidates.find(({ type }) => type === 'transfer') ??
      minBy(candidates.filter(canBeCardBillDebit), getIntervalMs);
    if (payment !== undefined) {
      payments.add(payment);
    }
  }
  return entries.map((entry) =>
    payments.has(entry) ? { ...entry, type: 'transfer', purpose: 'cardBillPayment' } : entry,
  );
}

function isCardReceipt({ accountKind, exclusion, purpose }: LedgerEntry): boolean {
  return purpose === 'cardBillPayment' && accountKind === 'card' && exclusion === null;
}

function canBeCardBillDebit(entry: LedgerEntry): boolean {
  const { accountKind, merchantName, purpose } = entry;
  return (
    isSpending(entry) &&
    accountKind === 'bankAccount' &&
    purpose === null &&
    (merchantName === null || COLLECTOR_PATTERN.test(merchantName))
  );
}
