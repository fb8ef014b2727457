import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { sumBy } from 'es-toolkit';

import type { SpendingCategory } from '../merchants/spending-category';
import { isIncome, isSpending, type LedgerEntry } from './ledger-entry';

// Every function takes entries of one currency.

export type MerchantTotal = {
  merchantKey: string;
  /** The first of the merchant's payments in `entries`. */
  messageId: number;
  name: string;
  category: SpendingCategory;
  spentMinor: number;
};

export type CategoryTotal = { category: SpendingCategory; spentMinor: number };

export function sumSpent(entries: LedgerEntry[]): number {
  return sumBy(entries.filter(isSpending), (entry) => entry.amountMinor);
}

export function sumReceived(entries: LedgerEntry[]): number {
  return sumBy(entries.filter(isIncome), (entry) => entry.amountMinor);
}

/** The amount spent on each day of the month that `entries` are in. */
export function sumSpentByDay(entries: LedgerEntry[], monthStartMs: number): number[] {
  const entriesByDay = Map.groupBy(entries, (entry) => new Date(entry.occurredAtMs).getDate());
  return Array.from({ length: getDaysInMonth(monthStartMs) }, (_, index) =>
    sumSpent(entriesByDay.get(index + 1) ?? []),
  );
}

/** Largest first. */
export function listMerchantTotals(entries: LedgerEntry[]): MerchantTotal[] {
  const totals = new Map<string, MerchantTotal>();
  const payments = entries.filter(isSpending);
  for (const { merchantKey, messageId, merchantName: name, category, amountMinor } of payments) {
    if (merchantKey !== null && name !== null) {
      const total = totals.get(merchantKey) ?? {
        merchantKey,
        messageId,
        name,
        category,
        spentMinor: 0,
      };
      totals.set(merchantKey, { ...total, spentMinor: total.spentMinor + amountMinor });
    }
  }
  return [...totals.values()].sort((first, second) => second.spentMinor - first.spentMinor);
}

/** Largest first. */
export function listCategoryTotals(entries: LedgerEntry[]): CategoryTotal[] {
  return [...Map.groupBy(entries.filter(isSpending), (entry) => entry.category)]
    .map(([category, group]) => ({ category, spentMinor: sumSpent(group) }))
    .sort((first, second) => second.spentMinor - first.spentMinor);
}

/** The relative change from the previous month, or null when nothing was spent in it. */
export function compareWithPreviousMonth(
  entries: LedgerEntry[],
  previousEntries: LedgerEntry[],
  lastComparedDay: number,
): number | null {
  const previousMinor = sumSpent(
    previousEntries.filter((entry) => new Date(entry.occurredAtMs).getDate() <= lastComparedDay),
  );
  return previousMinor === 0 ? null : sumSpent(entries) / previousMinor - 1;
}
