import { US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  listAllThreads,
  PERSON_ADDRESS,
  receiveSms,
} from '../../../test/messaging-steps';
import { moveThread } from '../threads/apply-sender-rule';
import { syncContacts } from './sync-contacts';
import { syncMessages } from './sync-messages';

test.each([
  [PERSON_ADDRESS, '98123-45678'],
  ['+14155550132', '(415) 555-0132'],
  ['24273', '242-73'],
])('moves the thread of %s to People when it is saved as %s', async (sender, address) => {
  const phone = await createTestPhone();
  await receiveSms(phone, sender, 'Hello', US_SIM.subId);
  phone.contacts.addContact({ name: 'Ananya', address });

  await syncContacts(phone);

  expect(await listAllThreads(phone)).toMatchObject([{ category: 'people' }]);
});

test('moves a group to People when one member is saved', async () => {
  const phone = await createTestPhone();
  addSystemMessage(phone, { isMms: true, recipients: ['+919000000001', '+919800000002'] });
  await syncMessages(phone);
  phone.contacts.addContact({ name: 'Kabir', address: '+919800000002' });

  await syncContacts(phone);

  expect(await listAllThreads(phone)).toMatchObject([{ kind: 'group', category: 'people' }]);
});

test.each([
  ['unknown', 'people'],
  ['promotions', 'promotions'],
])('a thread moved to %s is in %s once it is saved', async (category, expectedCategory) => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  await moveThread(phone, thread.id, category);
  phone.contacts.addContact({ name: 'Ananya', address: PERSON_ADDRESS });

  await syncContacts(phone);

  expect(await listAllThreads(phone)).toMatchObject([{ category: expectedCategory }]);
});

test('an existing contact that was moved to Unknown stays there', async () => {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Ananya', address: PERSON_ADDRESS });
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  await moveThread(phone, thread.id, 'unknown');
  phone.contacts.addContact({ name: 'Kabir', address: '+919800000002' });

  await syncContacts(phone);

  expect(await listAllThreads(phone)).toMatchObject([{ category: 'unknown' }]);
});

test('forgets names when the contacts permission is revoked', async () => {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Ananya', address: PERSON_ADDRESS });
  await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  phone.permissions.setStatus('contacts', 'denied');

  await syncContacts(phone);

  expect(await listAllThreads(phone)).toMatchObject([{ participants: [{ contact: null }] }]);
});
