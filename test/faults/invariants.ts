import { sumBy } from 'es-toolkit';

import { listSearchHits } from '../../src/database/search/list-search-hits';
import { listLedgerEntries } from '../../src/database/spending/ledger';
import { sumSpent } from '../../src/domain/ledger/summarize-spending';
import type { TestPhone } from '../create-test-phone';
import { listAllMessages } from '../messaging-steps';
import type { InboxModel, ModelMessage } from './inbox-model';

/** Lists what is wrong with `phone` after it has recovered from all faults. */
export async function listViolations(phone: TestPhone, model: InboxModel) {
  const messages = await listAllMessages(phone);
  const checks = [
    ...(
      await Promise.all(model.messages.map((expected) => checkMessage(phone, messages, expected)))
    ).flat(),
    ...(await checkRecounts(phone, messages, model)),
    ['an unexpected message exists', messages.some(({ body }) => !model.findMessage(body))],
    [
      'a send never finished',
      messages.some(({ status }) => status === 'queued' || status === 'sending'),
    ],
    ['an event was never acknowledged', (await phone.eventQueue.listEvents()).length > 0],
  ];
  return checks.filter(([, isViolated]) => isViolated).map(([description]) => description);
}

async function checkMessage(phone: TestPhone, messages, expected: ModelMessage) {
  const { body, marker, presence, isDeleteAttempted, isDeleted } = expected;
  const countBodies = (items) => items.filter((item) => item.body.includes(marker)).length;
  const stored = messages.find((message) => message.body === body);
  const systemCount = countBodies(phone.messageStore.listAllMessages());
  const sendCount = countBodies([
    ...phone.telephony.sentMessages,
    ...phone.mmsTransport.sentMessages.map(({ pdu }) => ({ body: new TextDecoder().decode(pdu) })),
  ]);
  const isNotified = phone.notifier.postedNotifications.some(({ content }) =>
    content?.messages.some(({ text }) => text === body),
  );
  const hits = await listSearchHits(phone.database, {
    terms: [marker],
    categories: null,
    isStarred: false,
    threadId: null,
  });
  const isRequired = presence === 'required' && !isDeleteAttempted;
  return [
    [`${marker} is lost`, isRequired && !stored],
    [
      `${marker} is not in the system store`,
      stored && stored.status !== 'failed' && !isDeleteAttempted && systemCount === 0,
    ],
    [`${marker} is duplicated`, countBodies(messages) > 1 || systemCount > 1],
    [
      `${marker} should not exist`,
      stored && (presence === 'absent' || (isDeleted && !expected.isInBackup)),
    ],
    [`${marker} was sent too often`, sendCount > expected.maxSendCount],
    [
      `${marker} is shown as sent but was not`,
      ['sent', 'delivered'].includes(stored?.status) &&
        sendCount === 0 &&
        expected.maxSendCount > 0,
    ],
    [`${marker} did not notify`, isRequired && expected.shouldNotify && !isNotified],
    [`${marker} has wrong search hits`, hits.length !== countBodies(messages)],
  ];
}

async function checkRecounts({ database }: TestPhone, messages, model: InboxModel) {
  const threads = await database.selectFrom('threads').select(['id', 'unreadCount']).execute();
  const countUnread = (id) =>
    messages.filter(({ threadId, isRead }) => threadId === id && !isRead).length;
  const spentMinor = sumSpent(await listLedgerEntries(database, 0, Infinity));
  const indexedRows = await database.selectFrom('messageSearch').select('rowid').execute();
  return [
    [
      'an unread count is wrong',
      threads.some(({ id, unreadCount }) => unreadCount !== countUnread(id)),
    ],
    [
      'the total is wrong',
      spentMinor !== sumBy(messages, ({ body }) => model.findMessage(body)?.amountMinor ?? 0),
    ],
    ['the search index has a wrong size', indexedRows.length !== messages.length],
  ];
}
