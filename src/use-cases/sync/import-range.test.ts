import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  DEBIT_BODY,
  listAllMessages,
  PERSON_ADDRESS,
} from '../../../test/messaging-steps';
import { saveSenderRule } from '../../database/sender-rules';
import { cacheAnalyses, takeCachedAnalysis } from '../ingest/analysis-cache';
import { deleteMessages } from '../threads/delete-messages';
import { importMessages } from './import-messages';
import { importRange } from './import-range';
import { syncMessages } from './sync-messages';

let phone;
let ranges;

beforeEach(async () => {
  phone = await createTestPhone();
  addSystemMessage(phone, { dateMs: TEST_TIME_MS - 1 });
  addSystemMessage(phone, { dateMs: TEST_TIME_MS });
  ranges = await phone.messageStore.listRanges(1, 1);
});

test('reads a prefetched range only once', async () => {
  const listMessages = jest.spyOn(phone.messageStore, 'listMessages');
  const prefetchedRange = await importRange(phone, ranges[0], ranges[1], null);

  await importRange(phone, ranges[1], null, prefetchedRange);

  expect(listMessages).toHaveBeenCalledTimes(2);
});

test('analyzes the next range before the transaction ends', async () => {
  const { messagesPromise } = await importRange(phone, ranges[0], ranges[1], null);

  expect((await messagesPromise).map(takeCachedAnalysis)).toMatchObject([{ category: 'unknown' }]);
});

test('does not import a message that was deleted after its range was prefetched', async () => {
  await syncMessages(phone);
  const prefetchedRange = await importRange(phone, ranges[0], ranges[1], null);
  await deleteMessages(
    phone,
    (await listAllMessages(phone)).map(({ id }) => id),
  );

  await importRange(phone, ranges[1], null, prefetchedRange);

  expect(await listAllMessages(phone)).toEqual([]);
});

test('ignores the cached analysis of a sender that was moved to Transactions', async () => {
  const source = addSystemMessage(phone, { body: DEBIT_BODY });
  await cacheAnalyses(phone, [source], new AbortController().signal);
  await saveSenderRule(phone.database, {
    senderKey: PERSON_ADDRESS,
    scope: 'all',
    category: 'transactions',
    isBlocked: false,
    reportedAtMs: null,
  });

  await importMessages(phone, [source]);

  expect(await phone.database.selectFrom('transactions').selectAll().execute()).toHaveLength(1);
});
