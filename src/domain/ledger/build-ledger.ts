import { memoize } from 'es-toolkit';

import { identifyMerchant } from '../merchants/identify-merchant';
import type {
  LedgerEntry,
  MerchantRule,
  TransactionCorrection,
  TransactionRecord,
} from './ledger-entry';
import { markCardBillDebits } from './mark-card-bill-debits';
import { markDuplicates } from './mark-duplicates';
import { markTransfers } from './mark-transfers';

// Screens rebuild the ledger after every database write, from the same few hundred merchants.
const identifyMerchantMemoized = memoize(identifyMerchant);

/**
 * Resolves `records` to entries, newest first. Nothing resolved is stored, so totals cannot depend on
 * the order in which the messages were imported.
 */
export function buildLedger(records: TransactionRecord[], rules: MerchantRule[]): LedgerEntry[] {
  const rulesByKey = new Map(rules.map((rule) => [rule.merchantKey, rule]));
  const corrections = new Map(records.map(({ messageId, correction }) => [messageId, correction]));
  const entries = records
    .map((record) => createEntry(record, rulesByKey))
    .sort((first, second) => first.messageId - second.messageId);
  const entriesByAmount = Map.groupBy(entries, (entry) => entry.currency + entry.amountMinor);
  return [...entriesByAmount.values()]
    .flatMap((group) => markCardBillDebits(markTransfers(markDuplicates(group))))
    .map((entry) => applyCorrection(entry, corrections.get(entry.messageId) ?? null))
    .sort((first, second) => second.messageId - first.messageId);
}

function createEntry(
  { merchant: rawMerchant, correction, ...facts }: TransactionRecord,
  rulesByKey: Map<string, MerchantRule>,
): LedgerEntry {
  const merchant = rawMerchant === null ? undefined : identifyMerchantMemoized(rawMerchant);
  const rule = merchant && rulesByKey.get(merchant.merchantKey);
  const purposeCategory = facts.purpose === 'cashWithdrawal' ? 'cash' : 'other';
  return {
    ...facts,
    sourceMerchantKey: merchant?.merchantKey ?? null,
    merchantKey: (rule ? identifyMerchantMemoized(rule.name) : merchant)?.merchantKey ?? null,
    merchantName: (rule ?? merchant)?.name ?? null,
    category: (rule ?? merchant)?.category ?? purposeCategory,
    exclusion: null,
  };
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
    ...entry,
    type,
    amountMinor,
    currency,
    merchantKey:
      merchantName === null
        ? entry.merchantKey
        : identifyMerchantMemoized(merchantName).merchantKey,
    merchantName: merchantName ?? entry.merchantName,
    category: category ?? entry.category,
    exclusion: isExcluded ? 'user' : null,
  };
}
