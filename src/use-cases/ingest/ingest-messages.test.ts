import { INDIAN_SIM, US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllThreads,
  OFFER_BODY,
  PERSON_ADDRESS,
  receiveSms,
  SCAM_BODY,
  sendSms,
} from '../../../test/messaging-steps';
import { insertBlockedPhrase } from '../../database/blocked-phrases';

test('keeps the operator variants of a header in one thread', async () => {
  const phone = await createTestPhone();

  await receiveSms(phone, 'VM-HDFCBK-S', DEBIT_BODY);
  await receiveSms(phone, 'AD-HDFCBK', DEBIT_BODY);

  expect(await listAllThreads(phone)).toMatchObject([
    { participantsKey: 'HDFCBK', unreadCount: 2 },
  ]);
});

test('gives a header one thread per category', async () => {
  const phone = await createTestPhone();

  for (const body of [DEBIT_BODY, OFFER_BODY, SCAM_BODY]) {
    await receiveSms(phone, BANK_ADDRESS, body);
  }

  const categories = (await listAllThreads(phone)).map(({ category }) => category);
  expect(categories).toEqual(['transactions', 'promotions', 'spam']);
});

test('joins a national number and its international form', async () => {
  const phone = await createTestPhone();
  phone.telephony.network.sims = [{ ...INDIAN_SIM, countryCode: 'FR' }];

  await sendSms(phone, '06 12 34 56 78', 'Bonjour');
  await receiveSms(phone, '+33612345678', 'Salut');

  expect(await listAllThreads(phone)).toHaveLength(1);
});

test('files a thread that the user started under People', async () => {
  const phone = await createTestPhone();
  await sendSms(phone, PERSON_ADDRESS, 'Is the flat still free?');

  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Yes');

  expect(thread.category).toBe('people');
});

test('keeps a thread that the user replied to out of Spam', async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  await sendSms(phone, PERSON_ADDRESS, 'Who is this?');

  const { thread } = await receiveSms(phone, PERSON_ADDRESS, SCAM_BODY);

  expect(thread.category).toBe('unknown');
});

test("keeps a scammer's thread in Spam after a harmless message", async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, SCAM_BODY);

  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  expect(thread.category).toBe('spam');
});

test('stores a message whose sender is withheld', async () => {
  const phone = await createTestPhone();

  const { message } = await receiveSms(phone, null, 'Hello');

  expect(message).toMatchObject({ senderKey: '', status: 'received' });
});

test('files a message with a blocked phrase under Spam', async () => {
  const phone = await createTestPhone();
  await insertBlockedPhrase(phone.database, 'Rummy night');

  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Coming to RUMMY NIGHT?');

  expect(thread).toMatchObject({ category: 'spam', unreadCount: 0 });
});

test('does not apply a blocked phrase to a contact', async () => {
  const phone = await createTestPhone();
  await insertBlockedPhrase(phone.database, 'rummy night');
  phone.contacts.addContact({ name: 'Ananya', address: PERSON_ADDRESS });

  const { message } = await receiveSms(phone, PERSON_ADDRESS, 'Coming to rummy night?');

  expect(message.isBlocked).toBe(false);
});

test('stores messages from digits that only one SIM reads as a short code', async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, '57575711', 'Hello', US_SIM.subId);
  await receiveSms(phone, '57575711', OFFER_BODY, INDIAN_SIM.subId);
  await receiveSms(phone, '57575711', SCAM_BODY, INDIAN_SIM.subId);

  const { thread } = await receiveSms(phone, '57575711', OFFER_BODY, US_SIM.subId);

  expect(thread.category).toBe('promotions');
});
