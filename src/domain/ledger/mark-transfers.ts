import { isSameSuffix } from './is-same-suffix';
import type { LedgerEntry } from './ledger-entry';
import { REFERENCE_WINDOW_MS } from './mark-duplicates';

/** Pairs the two sides of a move between the user's own accounts. `entries` share an amount. */
export function markTransfers(entries: LedgerEntry[]): LedgerEntry[] {
  const candidates = entries.filter(
    ({ exclusion, purpose }) => exclusion === null && purpose !== 'refund',
  );
  const pairedEntries = new Set<LedgerEntry>();
  for (const entry of candidates) {
    const counterpart = candidates.find(
      (other) => !pairedEntries.has(other) && isCounterpart(entry, other),
    );
    if (counterpart !== undefined && !pairedEntries.has(entry)) {
      pairedEntries.add(entry).add(counterpart);
    }
  }
  return entries.map((entry) =>
    pairedEntries.has(entry) ? { ...entry, type: 'transfer' } : entry,
  );
}

/** One side can already be a 'transfer', when only its message says whose account the other is. */
function isCounterpart(first: LedgerEntry, second: LedgerEntry): boolean {
  if (
    first.type === second.type ||
    Math.abs(first.occurredAtMs - second.occurredAtMs) > REFERENCE_WINDOW_MS ||
    isSameAccount(first, second)
  ) {
    return false;
  }
  return (
    (first.referenceNumber !== null && first.referenceNumber === second.referenceNumber) ||
    isSameSuffix(first.counterpartySuffix, second.accountSuffix) ||
    isSameSuffix(second.counterpartySuffix, first.accountSuffix)
  );
}

function isSameAccount(first: LedgerEntry, second: LedgerEntry): boolean {
  return first.accountSuffix === null || second.accountSuffix === null
    ? first.senderKey === second.senderKey
    : isSameSuffix(first.accountSuffix, second.accountSuffix);
}
