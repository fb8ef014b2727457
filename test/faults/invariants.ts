import { isEqual, sumBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { FakePhone } from '../../dev/fakes/create-fake-phone';
import { listSchedules } from '../../src/database/schedules';
import { listSearchHits } from '../../src/database/search/list-search-hits';
import { listLedgerEntries } from '../../src/database/spending/ledger';
import { sumSpent } from '../../src/domain/ledger/summarize-spending';
import { resolveSendFailure } from '../../src/domain/messages/message-status';
import type { TestPhone } from '../create-test-phone';
import { listAllMessages } from '../messaging-steps';
import type { InboxModel, ModelMessage } from './inbox-model';

/** Lists the invariants that `phone` violates after it has recovered from all faults. */
export async function listViolations(phone: TestPhone, model: InboxModel) {
  const messages = await listAllMessages(phone);
  const violations = listFailedChecks({
    ...(await checkThreads(phone, messages)),
    ...(await checkRecounts(phone, messages, model)),
    'an unexpected message exists': messages.some(
      (message) =>
        !model.findMessage(message.body) && !isRestoredPlaceholder(message, messages, model),
    ),
    'an event was never acknowledged': (await phone.eventQueue.listEvents()).length > 0,
  });
  for (const expected of model.messages) {
    const copies = filterByMarker(messages, expected);
    const descriptions = listFailedChecks({
      ...(await checkStorage(phone, copies, expected)),
      ...checkSending(phone, copies[0], expected),
      ...checkNotification(phone, copies[0], expected),
    });
    violations.push(...descriptions.map((description) => `${expected.marker} ${description}`));
  }
  return violations;
}

/** A queued event also counts as an alarm, because it starts the background task. */
export async function hasScheduleWithoutAlarm(phone: FakePhone, { database }) {
  return (
    phone.alarmScheduler.getTriggerAtMs() === null &&
    (await phone.eventQueue.listEvents()).length === 0 &&
    (await listActiveSchedules(database)).length > 0
  );
}

/** Leaves out restored schedules, which wait for the user. */
export async function listActiveSchedules(database) {
  return (await listSchedules(database)).filter(({ isPaused }) => !isPaused);
}

/** `checks` maps the description of each violation to whether it occurred. */
function listFailedChecks(checks) {
  return Object.keys(checks).filter((description) => checks[description]);
}

/** A backup from before its download brings a deleted MMS back as its placeholder. */
function isRestoredPlaceholder({ download }, messages, model: InboxModel) {
  const expected = model.messages.find(
    ({ contentLocation }) => download !== null && contentLocation === download.contentLocation,
  );
  return (
    expected?.isInBackup &&
    expected.isDeleteAttempted &&
    filterByMarker(messages, expected).length === 0
  );
}

function filterByMarker(messages, { marker }: ModelMessage) {
  return messages.filter(({ body }) => body.includes(marker));
}

async function checkStorage(phone: TestPhone, copies, expected: ModelMessage) {
  const { marker, presence, isDeleteAttempted, isDeleted, isInBackup, isRestored } = expected;
  const [stored] = copies;
  const systemCount = filterByMarker(phone.messageStore.listAllMessages(), expected).length;
  const hits = await listSearchHits(phone.database, {
    terms: [marker],
    categories: null,
    isStarred: false,
    threadId: null,
  });
  return {
    'is lost': presence === 'required' && !isDeleteAttempted && !stored,
    'was not restored': isRestored && !stored,
    'is not in the system store':
      stored && stored.status !== 'failed' && !isDeleteAttempted && systemCount === 0,
    'is duplicated': copies.length > 1 || systemCount > 1,
    'should not exist': stored && (presence === 'absent' || (isDeleted && !isInBackup)),
    'has wrong search hits': hits.length !== copies.length,
  };
}

function checkSending({ mmsTransport, telephony }: TestPhone, stored, expected: ModelMessage) {
  const sentMms = mmsTransport.sentMessages.map(({ pdu, subId }) => ({
    body: new TextDecoder().decode(pdu),
    subId,
  }));
  const sends = filterByMarker([...telephony.sentMessages, ...sentMms], expected);
  const isShownAsUnsent =
    stored?.status === 'failed' && resolveSendFailure(stored.sendFailure) !== 'unknownResult';
  return {
    'was sent too often': sends.length > expected.maxSendCount,
    'was sent from the wrong SIM':
      expected.subId !== undefined && sends.some(({ subId }) => subId !== expected.subId),
    'is shown as sent but was not':
      ['sent', 'delivered'].includes(stored?.status) && sends.length === 0,
    'is shown as unsent but was sent': isShownAsUnsent && sends.length === expected.maxSendCount,
    'never finished sending': ['queued', 'sending'].includes(stored?.status),
  };
}

function checkNotification({ notifier }: TestPhone, stored, expected: ModelMessage) {
  const notifications = notifier.postedNotifications.filter(({ content }) =>
    content?.messages.some(({ text }) => text === expected.body),
  );
  const isRequired = expected.notification === 'required' && !expected.isDeleteAttempted;
  return {
    'did not notify': isRequired && notifications.length === 0,
    'should not have notified': expected.notification === 'absent' && notifications.length > 0,
    'was marked read without the user': isRequired && stored?.isRead,
  };
}

async function checkThreads({ database }: TestPhone, messages) {
  const threads = await database.selectFrom('threads').selectAll().execute();
  const listThreadMessages = (id) => messages.filter(({ threadId }) => threadId === id);
  return {
    'an unread count is wrong': threads.some(
      ({ id, unreadCount }) =>
        unreadCount !== listThreadMessages(id).filter(({ isRead }) => !isRead).length,
    ),
    'a thread shows the wrong last message': threads.some(
      ({ id, lastMessageId }) => lastMessageId !== (listThreadMessages(id).at(-1)?.id ?? null),
    ),
    'a thread with messages is hidden': threads.some(
      ({ id, lastActivityAtMs }) => lastActivityAtMs === null && listThreadMessages(id).length > 0,
    ),
  };
}

async function checkRecounts({ database }: TestPhone, messages, model: InboxModel) {
  const spentMinor = sumSpent(await listLedgerEntries(database, 0, Infinity));
  const indexedRows = await database.selectFrom('messageSearch').select('rowid').execute();
  const storedCounts = await sql`
    SELECT threadId, category, messageCount FROM contentCounts ORDER BY 1, 2
  `.execute(database);
  const expectedCounts = await sql`
    SELECT threadId, coalesce(category, 'outgoing') AS category, count(*) AS messageCount
    FROM messages GROUP BY 1, 2 ORDER BY 1, 2
  `.execute(database);
  return {
    'the total is wrong':
      spentMinor !== sumBy(messages, ({ body }) => model.findMessage(body)?.amountMinor ?? 0),
    'a content count is wrong': !isEqual(storedCounts.rows, expectedCounts.rows),
    'the search index has a wrong size': indexedRows.length !== messages.length,
  };
}
