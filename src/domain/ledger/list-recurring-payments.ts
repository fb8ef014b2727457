import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

import { DAY_MS } from '../time/durations';
import { isSpending, type LedgerEntry } from './ledger-entry';

type Frequency = 'weekly' | 'fortnightly' | 'monthly' | 'quarterly';

export type RecurringPayment = { lastEntry: LedgerEntry; frequency: Frequency; nextAtMs: number };

type Recurrence = { frequency: Frequency; interval: Duration; toleranceDays: number };

const RECURRENCES: Recurrence[] = [
  { frequency: 'weekly', interval: { weeks: 1 }, toleranceDays: 0.75 },
  { frequency: 'fortnightly', interval: { weeks: 2 }, toleranceDays: 0.75 },
  // Wide enough for a 28-day mobile plan, and for a debit that waits for a working day.
  { frequency: 'monthly', interval: { months: 1 }, toleranceDays: 4 },
  { frequency: 'quarterly', interval: { months: 3 }, toleranceDays: 9 },
];

const MIN_PAYMENT_COUNT = 3;

/** A utility bill varies from month to month; visits to a shop vary more. */
const MAX_AMOUNT_RATIO = 1.5;

/** Covers three quarterly payments and the wait for the fourth. */
export const RECURRING_HISTORY_MS = 290 * DAY_MS;

/** Lists the series that are still running at `nowMs`, soonest first. `entries` are newest first. */
export function listRecurringPayments(entries: LedgerEntry[], nowMs: number): RecurringPayment[] {
  const payments = entries.filter((entry) => isSpending(entry) && entry.merchantKey !== null);
  return [...Map.groupBy(payments, (entry) => entry.merchantKey).values()]
    .flatMap(
      (merchantPayments) =>
        findSeries(merchantPayments, nowMs) ?? listFixedAmountSeries(merchantPayments, nowMs),
    )
    .sort((first, second) => first.nextAtMs - second.nextAtMs);
}

/** Finds a subscription among other purchases from its merchant. */
function listFixedAmountSeries(payments: LedgerEntry[], nowMs: number): RecurringPayment[] {
  return [...Map.groupBy(payments, (entry) => entry.amountMinor).values()].flatMap(
    (group) => findSeries(group, nowMs) ?? [],
  );
}

function findSeries(payments: LedgerEntry[], nowMs: number): RecurringPayment | null {
  const recentPayments = payments.slice(0, MIN_PAYMENT_COUNT);
  const amounts = recentPayments.map(({ amountMinor }) => amountMinor);
  const [lastEntry] = recentPayments;
  if (
    lastEntry === undefined ||
    recentPayments.length < MIN_PAYMENT_COUNT ||
    Math.max(...amounts) > Math.min(...amounts) * MAX_AMOUNT_RATIO
  ) {
    return null;
  }
  const recurrence = RECURRENCES.find((candidate) => matchesRecurrence(recentPayments, candidate));
  if (recurrence === undefined) {
    return null;
  }
  const nextAtMs = add(lastEntry.occurredAtMs, recurrence.interval).getTime();
  const hasLapsed = nowMs > nextAtMs + recurrence.toleranceDays * DAY_MS;
  return hasLapsed ? null : { lastEntry, frequency: recurrence.frequency, nextAtMs };
}

function matchesRecurrence(
  payments: LedgerEntry[],
  { interval, toleranceDays }: Recurrence,
): boolean {
  return payments.every(({ occurredAtMs }, index) => {
    const previous = payments[index + 1];
    return (
      previous === undefined ||
      Math.abs(occurredAtMs - add(previous.occurredAtMs, interval).getTime()) <=
        toleranceDays * DAY_MS
    );
  });
}
