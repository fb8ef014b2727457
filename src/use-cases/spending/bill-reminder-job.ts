import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';

import { excludeMarkedTrackers, insertTrackerMark } from '../../database/spending/tracker-marks';
import { hasImminentBill, listDueBills } from '../../database/spending/trackers';
import { getThreads } from '../../database/threads/get-threads';
import { isSilentCategory } from '../../domain/threads/inbox-tabs';
import type { Thread } from '../../domain/threads/thread';
import type { OpenBill } from '../../domain/trackers/list-open-bills';
import { formatMoney } from '../../i18n/format-money';
import { i18n } from '../../i18n/i18n';
import { getBillTitle, getDueLabel } from '../../i18n/ledger-labels';
import type { Services } from '../../services/services';
import { isAppLockEnabled } from '../app-lock/is-app-lock-enabled';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { findEarliestTimeMs } from '../timed-jobs/find-earliest-time';
import type { TimedJob } from '../timed-jobs/timed-job';

const REMINDER_HOUR = 9;

/** Notifies once, on the morning before a bill is due. */
export const billReminderJob: TimedJob = {
  async getNextRunAtMs(services) {
    const bills = await listUnremindedBills(services);
    return findEarliestTimeMs(bills.map(getReminderAtMs));
  },

  runJob: (services) =>
    runInTransaction(services, async (transactionServices) => {
      for (const bill of await listUnremindedBills(transactionServices)) {
        if (getReminderAtMs(bill) <= services.clock.getTimeMs()) {
          await insertTrackerMark(transactionServices.database, bill.trackerKey, 'reminded');
          await postReminder(transactionServices, bill);
        }
      }
    }),
};

/** Reading history never notifies, so a bill in `messageIds` gets no reminder that is already due. */
export async function skipDueReminders(services: Services, messageIds: number[]): Promise<void> {
  const nowMs = services.clock.getTimeMs();
  if (!(await hasImminentBill(services.database, messageIds, nowMs))) {
    return;
  }
  for (const bill of await listUnremindedBills(services)) {
    if (messageIds.includes(bill.messageId) && getReminderAtMs(bill) <= nowMs) {
      await insertTrackerMark(services.database, bill.trackerKey, 'reminded');
    }
  }
}

function getReminderAtMs({ dueAtMs }: OpenBill): number {
  return setHours(addDays(dueAtMs, -1), REMINDER_HOUR).getTime();
}

/** A bill whose message arrived after its reminder time has just notified by itself. */
async function listUnremindedBills({ clock, database }: Services): Promise<OpenBill[]> {
  const nowMs = clock.getTimeMs();
  const bills = await excludeMarkedTrackers(
    database,
    await listDueBills(database, nowMs),
    'reminded',
  );
  const threads = await getThreads(
    database,
    bills.map(({ threadId }) => threadId),
  );
  return bills.filter(
    (bill) =>
      bill.occurredAtMs < getReminderAtMs(bill) &&
      nowMs < addDays(bill.dueAtMs, 1).getTime() &&
      canNotify(threads.get(bill.threadId)),
  );
}

function canNotify(thread: Thread | undefined): boolean {
  return thread !== undefined && !thread.isMuted && !isSilentCategory(thread.category);
}

async function postReminder(services: Services, bill: OpenBill): Promise<void> {
  const isLocked = await isAppLockEnabled(services);
  await services.notifier.postAlert({
    alertKey: `bill:${bill.messageId}`,
    channel: 'reminders',
    title: isLocked
      ? i18n.t('spending.billReminder')
      : `${getBillTitle(bill)} · ${formatMoney(bill.amountMinor, bill.currency)}`,
    text: getDueLabel(bill, services.clock.getTimeMs()),
    path: `/thread/${bill.threadId}?messageId=${bill.messageId}`,
    retryMessageId: null,
  });
}
