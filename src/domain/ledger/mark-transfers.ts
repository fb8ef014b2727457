import { sortBy } from 'es-toolkit';

import { isSameSuffix } from './is-same-suffix';
import type { LedgerEntry } from './ledger-entry';
import { REFERENCE_WINDOW_MS } from './mark-duplicates';

/** `rank` is the index in `TRANSFER_PREDICATES` of the first one that holds. */
type Match = { sides: LedgerEntry[]; rank: number; intervalMs: number };

/** Strongest first. Each is tried with its arguments in both orders. */
const TRANSFER_PREDICATES = [
  hasSameReference,
  haveMutualSuffixes,
  namesCounterpart,
  namesUnexplainedDebit,
  confirmsCardBillPayment,
  confirmsUnexplainedDebit,
];

/** Issuers, bill payment gateways and payment apps, which a bank names in place of the card. */
const COLLECTOR_PATTERN =
  /\b(?:bank|cards?|cc ?pay|bill ?(?:desk|pay)|bbps|auto ?pay|cheq|phonepe|paytm|mobikwik|g(?:oogle )?pay)\b/i;

/**
 * Pairs the two sides of a move between the user's own accounts, or of a card bill payment. An entry
 * is in one pair at most: the best-evidenced, then the closest in time. `entries` share an amount
 * and are in time order.
 */
export function markTransfers(entries: LedgerEntry[]): LedgerEntry[] {
  const transfers = new Map<LedgerEntry, LedgerEntry>();
  for (const { sides } of sortBy(listMatches(entries), ['rank', 'intervalMs'])) {
    if (sides.every((side) => !transfers.has(side))) {
      for (const side of sides) {
        const purpose = sides.some(isCardReceipt) ? 'cardBillPayment' : side.purpose;
        transfers.set(side, { ...side, type: 'transfer', purpose });
      }
    }
  }
  return entries.map((entry) => transfers.get(entry) ?? entry);
}

function listMatches(entries: LedgerEntry[]): Match[] {
  const candidates = entries.filter(
    ({ exclusion, purpose }) => exclusion === null && purpose !== 'refund',
  );
  const matches: Match[] = [];
  for (const [index, earlier] of candidates.entries()) {
    for (const later of candidates.slice(index + 1)) {
      const intervalMs = later.occurredAtMs - earlier.occurredAtMs;
      if (intervalMs > REFERENCE_WINDOW_MS) {
        break;
      }
      const rank = findRank(earlier, later);
      if (rank !== null) {
        matches.push({ sides: [earlier, later], rank, intervalMs });
      }
    }
  }
  return matches;
}

/** A side is already a 'transfer' when its message says whose account the other is. */
function findRank(first: LedgerEntry, second: LedgerEntry): number | null {
  if (first.type === second.type && first.type !== 'transfer') {
    return null;
  }
  const rank = TRANSFER_PREDICATES.findIndex(
    (predicate) => predicate(first, second) || predicate(second, first),
  );
  return rank === -1 ? null : rank;
}

function hasSameReference(entry: LedgerEntry, other: LedgerEntry): boolean {
  return (
    entry.referenceNumber !== null &&
    entry.referenceNumber === other.referenceNumber &&
    !isSameAccount(entry, other)
  );
}

function haveMutualSuffixes(entry: LedgerEntry, other: LedgerEntry): boolean {
  return namesAccountOf(entry, other) && namesAccountOf(other, entry);
}

/** People often transfer the exact amount of a payment to the account or card that makes it. */
function namesCounterpart(entry: LedgerEntry, other: LedgerEntry): boolean {
  const canBeFundedPayment = entry.type === 'transfer' && other.type === 'debit';
  return namesAccountOf(entry, other) && !canBeFundedPayment;
}

/** A 'transfer' has no direction, so `debit` can be its source. */
function namesUnexplainedDebit(entry: LedgerEntry, debit: LedgerEntry): boolean {
  return namesAccountOf(entry, debit) && isUnexplainedDebit(debit);
}

function confirmsCardBillPayment(receipt: LedgerEntry, payment: LedgerEntry): boolean {
  return isCardReceipt(receipt) && !isCardReceipt(payment) && payment.purpose === 'cardBillPayment';
}

/** Only the card's receipt says what the money was for. */
function confirmsUnexplainedDebit(receipt: LedgerEntry, debit: LedgerEntry): boolean {
  return isCardReceipt(receipt) && isUnexplainedDebit(debit);
}

function namesAccountOf(entry: LedgerEntry, other: LedgerEntry): boolean {
  return (
    isSameSuffix(entry.counterpartySuffix, other.accountSuffix) && !isSameAccount(entry, other)
  );
}

function isCardReceipt({ accountKind, purpose }: LedgerEntry): boolean {
  return purpose === 'cardBillPayment' && accountKind === 'card';
}

function isUnexplainedDebit(entry: LedgerEntry): boolean {
  const { accountKind, purpose, sourceMerchantName, type } = entry;
  return (
    type === 'debit' &&
    accountKind === 'bankAccount' &&
    purpose === null &&
    (sourceMerchantName === null || COLLECTOR_PATTERN.test(sourceMerchantName))
  );
}

function isSameAccount(first: LedgerEntry, second: LedgerEntry): boolean {
  return first.accountSuffix === null || second.accountSuffix === null
    ? first.senderKey === second.senderKey
    : isSameSuffix(first.accountSuffix, second.accountSuffix);
}
