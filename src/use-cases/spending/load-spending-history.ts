import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { range } from 'es-toolkit';

import { listLedgerEntries } from '../../database/spending/ledger';
import { isSpending, type LedgerEntry } from '../../domain/ledger/ledger-entry';
import { sumSpent } from '../../domain/ledger/summarize-spending';
import type { Currency } from '../../domain/spending/parsed-transaction';
import type { Services } from '../../services/services';
import { getMainCurrency } from './get-main-currency';

const MONTH_COUNT = 6;

export type HistoryFilter = { category: string } | MerchantFilter;

/** `messageId` is one of the merchant's payments. It finds the merchant after a rename changes its key. */
export type MerchantFilter = Pick<LedgerEntry, 'merchantKey' | 'messageId'>;

export type SpendingHistory = {
  currency: Currency;
  /** Newest first. */
  entries: LedgerEntry[];
  /** Oldest first. */
  months: { monthStartMs: number; spentMinor: number }[];
};

/** Reads one merchant's or category's entries in the months up to that of `lastMonthStartMs`. */
export async function loadSpendingHistory(
  services: Pick<Services, 'database' | 'telephony'>,
  lastMonthStartMs: number,
  selectedCurrency: Currency | null,
  filter: HistoryFilter,
): Promise<SpendingHistory> {
  const currency = selectedCurrency ?? (await getMainCurrency(services));
  const getStartMs = (offset: number): number => addMonths(lastMonthStartMs, offset).getTime();
  const allEntries = await listLedgerEntries(
    services.database,
    getStartMs(1 - MONTH_COUNT),
    getStartMs(1),
  );
  const currencyEntries = allEntries.filter((entry) => entry.currency === currency);
  const entries =
    'category' in filter
      ? currencyEntries.filter((entry) => isSpending(entry) && entry.category === filter.category)
      : listMerchantEntries(currencyEntries, filter);
  const months = range(1 - MONTH_COUNT, 1)
    .map(getStartMs)
    .map((monthStartMs) => ({
      monthStartMs,
      spentMinor: sumSpent(
        entries.filter((entry) => isSameMonth(entry.occurredAtMs, monthStartMs)),
      ),
    }));
  return { currency, entries, months };
}

function listMerchantEntries(
  entries: LedgerEntry[],
  { merchantKey, messageId }: MerchantFilter,
): LedgerEntry[] {
  const merchantEntry =
    entries.find((entry) => entry.merchantKey === merchantKey) ??
    entries.find((entry) => entry.messageId === messageId && entry.merchantKey !== null);
  return entries.filter((entry) => entry.merchantKey === merchantEntry?.merchantKey);
}
