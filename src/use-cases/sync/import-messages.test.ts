import { US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  DEBIT_BODY,
  listAllMessages,
  listAllThreads,
  OFFER_BODY,
  PERSON_ADDRESS,
} from '../../../test/messaging-steps';
import { findThread } from '../../database/threads/get-threads';
import { importMessages } from './import-messages';

const SHORT_CODE = '55123';

function buildSentFields(recipient, body) {
  return { box: 'sent', sender: null, recipients: [recipient], body };
}

describe.each([
  ['in one batch', (sources) => [sources]],
  ['oldest first', (sources) => sources.map((source) => [source])],
  ['newest first', (sources) => sources.toReversed().map((source) => [source])],
])('importing %s', (_description, splitIntoBatches) => {
  async function importHistory(messages) {
    const phone = await createTestPhone();
    const sources = messages.map((fields, index) =>
      addSystemMessage(phone, { ...fields, dateMs: TEST_TIME_MS + index }),
    );
    for (const batch of splitIntoBatches(sources)) {
      await importMessages(phone, batch);
    }
    return phone;
  }

  test('files a reply to a short code with the message that it answers', async () => {
    const phone = await importHistory([
      { sender: SHORT_CODE, body: DEBIT_BODY },
      { sender: SHORT_CODE, body: OFFER_BODY },
      buildSentFields(SHORT_CODE, 'STOP'),
      { sender: SHORT_CODE, body: DEBIT_BODY },
    ]);

    const reply = (await listAllMessages(phone)).find(({ body }) => body === 'STOP');
    expect((await findThread(phone.database, reply.threadId)).category).toBe('promotions');
  });

  test('files a first message to a short code with its answer', async () => {
    const phone = await importHistory([
      buildSentFields(SHORT_CODE, 'JOIN'),
      { sender: SHORT_CODE, body: OFFER_BODY },
    ]);

    expect(await listAllThreads(phone)).toMatchObject([{ category: 'promotions' }]);
  });

  test('files consecutive replies to a short code with the message that they answer', async () => {
    const phone = await importHistory([
      { sender: SHORT_CODE, body: OFFER_BODY },
      buildSentFields(SHORT_CODE, 'HELP'),
      buildSentFields(SHORT_CODE, 'STOP'),
      { sender: SHORT_CODE, body: DEBIT_BODY },
    ]);

    const messages = await listAllMessages(phone);
    const { threadId } = messages.find(({ body }) => body === OFFER_BODY);
    expect(messages.filter((message) => message.threadId === threadId)).toHaveLength(3);
  });

  test('dates a thread by its newest message', async () => {
    const phone = await importHistory([{ subId: US_SIM.subId }, { subId: US_SIM.subId }]);

    const threads = await phone.database.selectFrom('threads').select('lastActivityAtMs').execute();
    expect(threads).toEqual([{ lastActivityAtMs: TEST_TIME_MS + 1 }]);
  });

  test('gives a thread the SIM of its newest message that has one', async () => {
    const phone = await importHistory([
      { subId: US_SIM.subId },
      buildSentFields(PERSON_ADDRESS, 'Hi'),
    ]);

    expect(await listAllThreads(phone)).toMatchObject([{ subId: US_SIM.subId }]);
  });
});
