import { memoize } from 'es-toolkit';

import { identifyMerchant, toMerchantKey } from '../merchants/identify-merchant';
import type {
  LedgerEntry,
  MerchantRule,
  TransactionCorrection,
  TransactionRecord,
} from './ledger-entry';
import { markDuplicates } from './mark-duplicates';
import { markTransfers } from './mark-transfers';

// Screens rebuild the ledger after every database write, from the same few hundred merchants.
const identifyMerchantMemoized = memoize(identifyMerchant);

/**
 * Resolves `records` to entries, newest first. Nothing resolved is stored, so totals cannot depend on
 * the order in which the messages were imported.
 */
export function buildLedger(records: TransactionRecord[], rules: MerchantRule[]): LedgerEntry[] {
  const rulesByKey = new Map<string | null, MerchantRule>(
    rules.map((rule) => [rule.merchantKey, rule]),
  );
  const corrections = new Map(records.map(({ messageId, correction }) => [messageId, correction]));
  const entries = records
    .map(createEntry)
    .map((entry) => applyRule(entry, rulesByKey.get(entry.sourceMerchantKey)))
    .sort((first, second) => first.messageId - second.messageId);
  const entriesByAmount = Map.groupBy(entries, (entry) => entry.currency + entry.amountMinor);
  return [...entriesByAmount.values()]
    .flatMap((group) => markTransfers(markDuplicates(group)))
    .map((entry) => (rulesByKey.has(entry.sourceMerchantKey) ? entry : applyCashCategory(entry)))
    .map((entry) => applyCorrection(entry, corrections.get(entry.messageId) ?? null))
    .sort((first, second) => second.messageId - first.messageId);
}

function createEntry({
  merchant: rawMerchant,
  correction,
  ...facts
}: TransactionRecord): LedgerEntry {
  const merchant = rawMerchant === null ? undefined : identifyMerchantMemoized(rawMerchant);
  return {
    ...facts,
    sourceMerchantKey: merchant?.merchantKey ?? null,
    sourceMerchantName: merchant?.name ?? null,
    merchantKey: merchant?.merchantKey ?? null,
    merchantName: merchant?.name ?? null,
    category: merchant?.category ?? 'other',
    exclusion: null,
  };
}

function applyRule(entry: LedgerEntry, rule: MerchantRule | undefined): LedgerEntry {
  return rule === undefined
    ? entry
    : { ...renameMerchant(entry, rule.name), category: rule.category };
}

/** Call it after `markDuplicates`, which can take `purpose` from a duplicate. */
function applyCashCategory(entry: LedgerEntry): LedgerEntry {
  return entry.purpose === 'cashWithdrawal' ? { ...entry, category: 'cash' } : entry;
}

function applyCorrection(
  entry: LedgerEntry,
  correction: TransactionCorrection | null,
): LedgerEntry {
  if (correction === null) {
    return entry;
  }
  const { type, amountMinor, currency, merchantName, category, isExcluded } = correction;
  return {
    ...(merchantName === null ? entry : renameMerchant(entry, merchantName)),
    type,
    amountMinor,
    currency,
    purpose: type === entry.type ? entry.purpose : null,
    category: category ?? entry.category,
    exclusion: isExcluded ? (entry.exclusion ?? 'user') : null,
  };
}

/** The user's name is taken literally: "Shell Beach Cafe" is not Shell. */
function renameMerchant(entry: LedgerEntry, merchantName: string): LedgerEntry {
  return { ...entry, merchantName, merchantKey: toMerchantKey(merchantName) };
}
