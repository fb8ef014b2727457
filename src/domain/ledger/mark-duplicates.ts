import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { isSameBusiness } from './is-same-business';
import { isSameSuffix } from './is-same-suffix';
import type { LedgerEntry } from './ledger-entry';

/** A monthly instalment can repeat its reference number, so a match is bounded in time. */
export const REFERENCE_WINDOW_MS = 72 * HOUR_MS;
const UNREFERENCED_WINDOW_MS = 2 * MINUTE_MS;

/** Keeps the first report of each payment. `entries` share an amount and are in time order. */
export function markDuplicates(entries: LedgerEntry[]): LedgerEntry[] {
  const results: LedgerEntry[] = [];
  for (const entry of entries) {
    const originalIndex = results.findLastIndex((earlier) => isSamePayment(earlier, entry));
    const original = results[originalIndex];
    if (original === undefined) {
      results.push(entry);
    } else {
      results[originalIndex] = addMissingDetails(original, entry);
      results.push({ ...entry, exclusion: 'duplicate' });
    }
  }
  return results;
}

function isSamePayment(earlier: LedgerEntry, later: LedgerEntry): boolean {
  if (earlier.exclusion !== null || earlier.type !== later.type) {
    return false;
  }
  const intervalMs = later.occurredAtMs - earlier.occurredAtMs;
  if (earlier.referenceNumber !== null && later.referenceNumber !== null) {
    return earlier.referenceNumber === later.referenceNumber && intervalMs <= REFERENCE_WINDOW_MS;
  }
  const hasSameMerchant = earlier.merchantKey !== null && earlier.merchantKey === later.merchantKey;
  return intervalMs <= UNREFERENCED_WINDOW_MS && (hasSameMerchant || hasSameSender(earlier, later));
}

/** A bank can report one account's payment from two of its headers. */
function hasSameSender(first: LedgerEntry, second: LedgerEntry): boolean {
  return (
    first.senderKey === second.senderKey ||
    (isSameSuffix(first.accountSuffix, second.accountSuffix) &&
      isSameBusiness(first.senderKey, second.senderKey))
  );
}

/** Often only one of a bank and a payment app names the merchant, or the account. */
function addMissingDetails(original: LedgerEntry, duplicate: LedgerEntry): LedgerEntry {
  const { sourceMerchantKey, sourceMerchantName, merchantKey, merchantName, category } =
    original.merchantKey === null && duplicate.merchantKey !== null ? duplicate : original;
  const { senderKey, accountSuffix, accountKind, balanceMinor } =
    original.accountSuffix === null && duplicate.accountSuffix !== null ? duplicate : original;
  return {
    ...original,
    senderKey,
    accountSuffix,
    accountKind,
    balanceMinor,
    sourceMerchantKey,
    sourceMerchantName,
    merchantKey,
    merchantName,
    category,
    purpose: original.purpose ?? duplicate.purpose,
    referenceNumber: original.referenceNumber ?? duplicate.referenceNumber,
    counterpartySuffix: original.counterpartySuffix ?? duplicate.counterpartySuffix,
  };
}
