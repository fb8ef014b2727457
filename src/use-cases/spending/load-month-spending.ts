import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { partition } from 'es-toolkit';

import { listLedgerEntries } from '../../database/spending/ledger';
import type { LedgerEntry } from '../../domain/ledger/ledger-entry';
import {
  compareWithPreviousMonth,
  sumReceived,
  sumSpent,
  sumSpentByDay,
} from '../../domain/ledger/summarize-spending';
import type { Currency } from '../../domain/spending/parsed-transaction';
import type { Services } from '../../services/services';
import { getMainCurrency } from './get-main-currency';

export type MonthSpending = {
  monthStartMs: number;
  isCurrentMonth: boolean;
  currency: Currency;
  /** Newest first, including those that are in no total. */
  entries: LedgerEntry[];
  spentMinor: number;
  receivedMinor: number;
  dailySpentMinor: number[];
  /** Against the same days of the previous month; -0.12 is 12% less. */
  changeFraction: number | null;
};

export async function loadMonthSpending(
  services: Pick<Services, 'clock' | 'database' | 'telephony'>,
  monthStartMs: number,
  selectedCurrency: Currency | null,
): Promise<MonthSpending> {
  const { clock, database } = services;
  const currency = selectedCurrency ?? (await getMainCurrency(services));
  const allEntries = await listLedgerEntries(
    database,
    addMonths(monthStartMs, -1).getTime(),
    addMonths(monthStartMs, 1).getTime(),
  );
  const [entries, previousEntries] = partition(
    allEntries.filter((entry) => entry.currency === currency),
    (entry) => entry.occurredAtMs >= monthStartMs,
  );
  const today = new Date(clock.getTimeMs());
  const isCurrentMonth = isSameMonth(today, monthStartMs);
  const lastComparedDay = isCurrentMonth ? today.getDate() : Infinity;
  return {
    monthStartMs,
    isCurrentMonth,
    currency,
    entries,
    spentMinor: sumSpent(entries),
    receivedMinor: sumReceived(entries),
    dailySpentMinor: sumSpentByDay(entries, monthStartMs),
    changeFraction: compareWithPreviousMonth(entries, previousEntries, lastComparedDay),
  };
}
