import * as fc from 'fast-check';

import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllMessages,
  OFFER_BODY,
  PERSON_ADDRESS,
  receiveSms,
  SCAM_BODY,
} from '../../../test/messaging-steps';
import { syncMessages } from '../sync/sync-messages';

const FRAGMENTS = ['\0', '\n', '\ud83d', '\ude00', '\ufeff', ' ', '+', '@', '-', '"', '\\', '5757'];

function createTextArbitrary(...examples) {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(...examples),
    fc.constantFrom(...FRAGMENTS),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  return fc.string({ unit: fragmentArbitrary, maxLength: 4 });
}

const addressArbitrary = createTextArbitrary(PERSON_ADDRESS, BANK_ADDRESS, '24273');
const bodyArbitrary = createTextArbitrary(DEBIT_BODY, OFFER_BODY, SCAM_BODY, '9'.repeat(30));
const messageArbitrary = fc.record({
  box: fc.constantFrom('inbox', 'sent'),
  sender: fc.option(addressArbitrary),
  recipients: fc.array(addressArbitrary, { maxLength: 1 }),
  body: bodyArbitrary,
  subject: fc.option(bodyArbitrary),
  dateMs: fc.bigInt({ min: -(2n ** 63n), max: 2n ** 63n - 1n }).map(Number),
});

async function importMessages(messages) {
  const phone = await createTestPhone();
  messages.forEach((fields) => addSystemMessage(phone, fields));
  await syncMessages(phone);
  return phone;
}

test('imports every row, whatever its addresses, text and date', async () => {
  const messages = await fc.sample(messageArbitrary, { numRuns: 1500, seed: 1 });

  const phone = await importMessages(messages);

  expect(await listAllMessages(phone)).toHaveLength(messages.length);
});

test('imports a body of 300,000 characters unchanged', async () => {
  const body = 'See you at 5. '.repeat(21_500);

  const phone = await importMessages([{ body }]);

  expect(await listAllMessages(phone)).toMatchObject([{ body }]);
});

test('keeps the text after a null character', async () => {
  const phone = await importMessages([{ body: '\0H\0i' }]);

  expect(await listAllMessages(phone)).toMatchObject([{ body: 'Hi' }]);
});

test('corrects the date of an MMS that another app stored in milliseconds', async () => {
  const phone = await importMessages([{ isMms: true, dateMs: TEST_TIME_MS * 1000 }]);

  expect(await listAllMessages(phone)).toMatchObject([{ dateMs: TEST_TIME_MS }]);
});

test('notifies for a thread that holds a message with a future date', async () => {
  const phone = await importMessages([{ dateMs: 2 * TEST_TIME_MS }]);

  await receiveSms(phone, PERSON_ADDRESS, 'Dinner?');

  expect(phone.notifier.postedNotifications).toMatchObject([
    { content: { messages: [{ text: 'Dinner?' }] } },
  ]);
});
