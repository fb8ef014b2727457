import { addMonths } from 'date-fns/addMonths';

import { listLedgerEntries } from '../../database/spending/ledger';
import { listAccounts, type Account } from '../../domain/ledger/list-accounts';
import {
  listRecurringPayments,
  RECURRING_HISTORY_MS,
  type RecurringPayment,
} from '../../domain/ledger/list-recurring-payments';
import type { Currency } from '../../domain/spending/parsed-transaction';
import type { Services } from '../../services/services';

export type SpendingInsights = { accounts: Account[]; recurringPayments: RecurringPayment[] };

/** Reads the accounts and recurring payments as they stood at the end of a month, or stand today. */
export async function loadSpendingInsights(
  { clock, database }: Pick<Services, 'clock' | 'database'>,
  monthStartMs: number,
  currency: Currency,
): Promise<SpendingInsights> {
  const monthEndMs = addMonths(monthStartMs, 1).getTime();
  const referenceMs = Math.min(clock.getTimeMs(), monthEndMs);
  const allEntries = await listLedgerEntries(
    database,
    referenceMs - RECURRING_HISTORY_MS,
    monthEndMs,
  );
  const entries = allEntries.filter((entry) => entry.currency === currency);
  return {
    accounts: listAccounts(entries, monthStartMs),
    recurringPayments: listRecurringPayments(entries, referenceMs),
  };
}
