import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  BANK_ADDRESS,
  DEBIT_BODY,
  PERSON_ADDRESS,
  receiveSms,
} from '../../../test/messaging-steps';
import { toSearchTerms } from '../../domain/search/to-search-text';
import { syncMessages } from '../../use-cases/sync/sync-messages';
import { deleteMessages } from '../../use-cases/threads/delete-messages';
import { updateMessages } from '../messages/update-messages';
import { listSearchHits } from './list-search-hits';
import { searchThreads } from './search-threads';

function buildFilter(query, fields = {}) {
  return {
    terms: toSearchTerms(query),
    categories: null,
    isStarred: false,
    threadId: null,
    ...fields,
  };
}

async function createPhoneWithBodies(bodies) {
  const phone = await createTestPhone();
  bodies.forEach((body, index) =>
    addSystemMessage(phone, { body, dateMs: TEST_TIME_MS - 10_000 + index }),
  );
  await syncMessages(phone);
  return phone;
}

async function searchBodies(phone, query, fields) {
  const hits = await listSearchHits(phone.database, buildFilter(query, fields));
  return hits.map(({ message }) => message.body);
}

test.each([
  ['1234', 'Card XX1234'],
  ['1250', 'Rs 1,250.00'],
  ['1,250', 'Rs 1250'],
  ['cafe', 'At the Café'],
  ['duong', 'Đường Lê Lợi'],
  ['सुबह', 'कल सुबह मिलते हैं'],
  ['से', 'घर से'],
  ['验证码', '您的验证码是'],
  ['快递', '您的快递到了'],
  ['да', 'Да!'],
  ['ok', 'That is OK'],
  ['z', 'quiz'],
  ['🎉', 'Done 🎉'],
  ['A/c', 'Your a/c'],
  ["don't", 'I don’t know'],
  ['"yes"', 'She said "yes"'],
  ['*', 'Dial *121#'],
  ['100%', '100% sure'],
  ['NOT OR', 'Ready or not'],
  ['ticket 6', 'Gate 6, ticket in hand'],
])('finds %s in %s', async (query, body) => {
  const phone = await createPhoneWithBodies([body, 'Something else: yes, 100 tickets']);

  expect(await searchBodies(phone, query)).toEqual([body]);
});

test('does not confuse Hindi words that differ in a vowel sign', async () => {
  const phone = await createPhoneWithBodies(['अच्छा दिन']);

  expect(await searchBodies(phone, 'दान')).toEqual([]);
});

test.each(['text', 't'])('pages through the hits for %s, newest first', async (query) => {
  const phone = await createPhoneWithBodies(
    Array.from({ length: 1100 }, (_, index) => `Text ${index}`),
  );
  const firstPage = await listSearchHits(phone.database, buildFilter(query));

  const [{ message }] = await listSearchHits(
    phone.database,
    buildFilter(query),
    firstPage.at(-1).message.id,
  );

  expect(message.body).toBe('Text 1049');
});

test('finds a common character in old messages without reading every newer one', async () => {
  const oldBody = '₹'.repeat(2500);
  const phone = await createPhoneWithBodies([oldBody, ...Array(3000).fill('Hello')]);
  let rowCount = 0;
  const database = phone.database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => {
      rowCount += result.rows.length;
      return result;
    },
  });

  expect(await searchBodies({ database }, '₹')).toEqual([oldBody]);
  expect(rowCount).toBeLessThan(1500);
});

test.each(['categories', 'isStarred', 'threadId'])('filters by %s', async (filterName) => {
  const phone = await createPhoneWithBodies(['Meet at FreshMart']);
  const { message } = await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  await updateMessages(phone.database, [message.id], { isStarred: 1 });
  const filters = { categories: ['transactions'], isStarred: true, threadId: message.threadId };

  expect(await searchBodies(phone, 'freshmart', { [filterName]: filters[filterName] })).toEqual([
    DEBIT_BODY,
  ]);
});

test('does not find a deleted message', async () => {
  const phone = await createTestPhone();
  const { message } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  await deleteMessages(phone, [message.id]);

  expect(await searchBodies(phone, 'hello')).toEqual([]);
});

test.each([
  ['zoe', PERSON_ADDRESS],
  ['98123-45', PERSON_ADDRESS],
  ['hdfc bank', 'HDFCBK'],
])('finds a thread by %s', async (query, participantsKey) => {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Zoë Rao', address: PERSON_ADDRESS });
  await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);

  expect(await searchThreads(phone.database, buildFilter(query), 5)).toMatchObject([
    { participantsKey },
  ]);
});
