import { UNREPORTED_OWN_NUMBER as OWN_NUMBER } from '../../../dev/fakes/fake-mms-transport';
import { INDIAN_SIM, US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import { addSystemMessage, listAllMessages, listAllThreads } from '../../../test/messaging-steps';
import {
  listSentPdus,
  MAYA_ADDRESS,
  OMAR_ADDRESS,
  receiveMms,
  sendMms,
} from '../../../test/mms-steps';
import { setGroupName } from '../../database/groups/group-threads';
import { getSettings } from '../../database/settings';
import { toSenderKeys } from '../../domain/threads/thread';
import { HOUR_MS } from '../../domain/time/durations';
import { syncMessages } from '../sync/sync-messages';
import { moveThread } from '../threads/apply-sender-rule';
import { updateThreads } from '../threads/update-threads';
import { addOwnNumbers } from './add-own-numbers';
import { removeOwnNumber } from './remove-own-number';

const MESSAGES = {
  fromMaya: { sender: MAYA_ADDRESS, recipients: ['(415) 555-0100', OMAR_ADDRESS], body: 'Dinner?' },
  fromOmar: { sender: OMAR_ADDRESS, recipients: [OWN_NUMBER, MAYA_ADDRESS], body: 'Yes' },
  toGroup: { box: 'sent', sender: null, recipients: [MAYA_ADDRESS, OMAR_ADDRESS], body: 'Me too' },
  toGroupAndSelf: {
    box: 'sent',
    sender: null,
    recipients: [MAYA_ADDRESS, OMAR_ADDRESS, OWN_NUMBER],
    body: 'At 7',
  },
  echo: { sender: OWN_NUMBER, recipients: [MAYA_ADDRESS, OMAR_ADDRESS, OWN_NUMBER], body: 'At 7' },
  photoFromMaya: { sender: MAYA_ADDRESS, recipients: [OWN_NUMBER], body: 'Look' },
  smsFromOmar: { isMms: false, sender: OMAR_ADDRESS, body: 'Hi' },
  withoutUser: { sender: MAYA_ADDRESS, recipients: [OMAR_ADDRESS], body: 'Lunch?' },
};

/** Imports each of `names` in a separate batch. */
async function importMessages(phone, names, subId = US_SIM.subId) {
  for (const name of names) {
    addSystemMessage(phone, {
      isMms: true,
      subId,
      dateMs: TEST_TIME_MS - HOUR_MS,
      ...MESSAGES[name],
    });
    await syncMessages(phone);
  }
}

async function listGroupMembers(phone) {
  const groups = (await listAllThreads(phone)).filter(({ kind }) => kind === 'group');
  return groups.map(({ participantsKey }) => toSenderKeys(participantsKey));
}

function listPermutations(items) {
  return items.length === 0
    ? [[]]
    : items.flatMap((item, index) =>
        listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
      );
}

const HISTORIES = [
  ['fromMaya', 'fromOmar'],
  ['fromMaya', 'toGroup'],
  ['fromMaya', 'photoFromMaya'],
  ['fromMaya', 'smsFromOmar'],
  ['fromMaya', 'toGroupAndSelf', 'echo'],
].flatMap(listPermutations);

test.each(HISTORIES.map((names) => [names]))(
  'keeps one group without the user after importing %j',
  async (names) => {
    const phone = await createTestPhone();

    await importMessages(phone, names);

    expect(await listGroupMembers(phone)).toEqual([[MAYA_ADDRESS, OMAR_ADDRESS]]);
  },
);

test.each([
  ['two recipients are equally likely', ['fromMaya'], US_SIM],
  ['the only recipient has written to the user', ['smsFromOmar', 'withoutUser'], US_SIM],
  ['the SIM reports another number', ['withoutUser'], INDIAN_SIM],
])('infers no number when %s', async (_condition, names, sim) => {
  const phone = await createTestPhone();

  await importMessages(phone, names, sim.subId);

  const { ownSenderKeys } = await getSettings(phone.database);
  expect(ownSenderKeys.filter((senderKey) => senderKey !== INDIAN_SIM.phoneNumber)).toEqual([]);
});

test('learns the number from an echo when the SIM reports an outdated one', async () => {
  const phone = await createTestPhone();

  await importMessages(phone, ['toGroupAndSelf', 'echo'], INDIAN_SIM.subId);

  expect(await listGroupMembers(phone)).toEqual([[MAYA_ADDRESS, OMAR_ADDRESS]]);
});

test('hides the echo of a reply that was sent before the number was known', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveMms(phone, {
    otherRecipients: [OMAR_ADDRESS],
    subId: US_SIM.subId,
  });
  await sendMms(phone, toSenderKeys(thread.participantsKey), { body: 'Nice' });

  await receiveMms(phone, {
    from: OWN_NUMBER,
    otherRecipients: [MAYA_ADDRESS, OMAR_ADDRESS],
    body: 'Nice',
    subId: US_SIM.subId,
  });
  await syncMessages(phone);

  expect(await listAllMessages(phone)).toMatchObject([
    { senderKey: MAYA_ADDRESS },
    { senderKey: null },
  ]);
});

test("omits the user's number from a reply", async () => {
  const phone = await createTestPhone();
  await importMessages(phone, ['fromMaya', 'fromOmar']);

  await sendMms(phone, [MAYA_ADDRESS, OMAR_ADDRESS, OWN_NUMBER]);

  expect(listSentPdus(phone)).toMatchObject([
    { to: [`${MAYA_ADDRESS}/TYPE=PLMN`, `${OMAR_ADDRESS}/TYPE=PLMN`] },
  ]);
});

test("ignores the system store's insert-address-token", async () => {
  const phone = await createTestPhone();
  addSystemMessage(phone, {
    isMms: true,
    sender: MAYA_ADDRESS,
    recipients: ['insert-address-token', OMAR_ADDRESS],
  });

  await syncMessages(phone);

  expect(await listGroupMembers(phone)).toEqual([[MAYA_ADDRESS, OMAR_ADDRESS]]);
});

test('keeps the name, mute and category of a group that is merged', async () => {
  const phone = await createTestPhone();
  await importMessages(phone, ['toGroupAndSelf', 'toGroup']);
  const [group] = await listAllThreads(phone);
  await setGroupName(phone.database, group.id, 'Dinner club');
  await updateThreads(phone, [group.id], { isMuted: true });
  await moveThread(phone, group.id, 'promotions');

  await addOwnNumbers(phone, [OWN_NUMBER]);

  expect(await listAllThreads(phone)).toMatchObject([
    { name: 'Dinner club', isMuted: true, category: 'promotions' },
  ]);
});

test('restores a member when their number is removed from the own numbers', async () => {
  const phone = await createTestPhone();
  await addOwnNumbers(phone, [OWN_NUMBER, OMAR_ADDRESS]);
  await importMessages(phone, ['fromMaya']);

  await removeOwnNumber(phone, OMAR_ADDRESS);

  expect(await listGroupMembers(phone)).toEqual([[MAYA_ADDRESS, OMAR_ADDRESS]]);
});

test('does not infer a removed number again', async () => {
  const phone = await createTestPhone();
  await importMessages(phone, ['withoutUser']);
  await removeOwnNumber(phone, OMAR_ADDRESS);

  await importMessages(phone, ['withoutUser']);

  expect((await getSettings(phone.database)).ownSenderKeys).not.toContain(OMAR_ADDRESS);
});
