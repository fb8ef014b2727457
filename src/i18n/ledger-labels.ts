import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { LedgerEntry } from '../domain/ledger/ledger-entry';
import type { OpenBill } from '../domain/trackers/list-open-bills';
import { i18n } from './i18n';
import { getSenderName } from './thread-title';

/** "HDFC ··4821" */
export function getAccountName({
  senderKey,
  accountSuffix,
}: Pick<LedgerEntry, 'senderKey' | 'accountSuffix'>): string {
  const senderName = getSenderName(senderKey, null);
  return accountSuffix === null
    ? senderName
    : `${senderName.replace(/ Bank$/, '')} ··${accountSuffix}`;
}

export function getEntryTitle({ merchantName, purpose, type }: LedgerEntry): string {
  if (purpose !== null && (merchantName === null || purpose === 'cardBillPayment')) {
    return i18n.t(`spending.purposes.${purpose}`);
  }
  return merchantName ?? i18n.t(`spending.untitled.${type}`);
}

/** Says why an entry is in no total, or that it is a refund. */
export function getEntryStatus({ exclusion, purpose, type }: LedgerEntry): string | null {
  if (exclusion !== null || type === 'transfer') {
    return i18n.t(`spending.notCounted.${exclusion ?? 'transfer'}`);
  }
  return purpose === 'refund' ? i18n.t('spending.purposes.refund') : null;
}

export function getBillTitle({ kind, senderKey }: OpenBill): string {
  return kind === 'other' ? getSenderName(senderKey, null) : i18n.t(`spending.bills.${kind}`);
}

export function getDueLabel({ dueAtMs }: OpenBill, nowMs: number): string {
  const dayCount = differenceInCalendarDays(dueAtMs, nowMs);
  if (dayCount < 0) {
    return i18n.t('spending.overdue');
  }
  if (dayCount <= 1) {
    return i18n.t(dayCount === 0 ? 'spending.dueToday' : 'spending.dueTomorrow');
  }
  return i18n.t('spending.dueInDays', { count: dayCount });
}
