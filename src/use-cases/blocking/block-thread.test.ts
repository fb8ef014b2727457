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
import { getDraft } from '../../database/drafts';
import { listSenderRules } from '../../database/sender-rules';
import { openThread } from '../threads/open-thread';
import { blockThread } from './block-thread';
import { prepareSpamReport } from './prepare-spam-report';

async function blockAndReport(phone, thread) {
  const report = await prepareSpamReport(phone, thread.id);
  await blockThread(phone, thread.id, { extent: 'allMessages', report });
}

test('moves the thread to Spam', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  await blockThread(phone, thread.id, { extent: 'allMessages', report: null });

  expect(await listAllThreads(phone)).toMatchObject([{ category: 'spam' }]);
});

test('marks the thread read', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  await blockThread(phone, thread.id, { extent: 'allMessages', report: null });

  expect(await listAllThreads(phone)).toMatchObject([{ unreadCount: 0 }]);
});

test.each([
  ['similarMessages', 'transactions'],
  ['allMessages', 'spam'],
] as const)(
  'blocking a bank’s offer with the extent %s files its next alert under %s',
  async (extent, expectedCategory) => {
    const phone = await createTestPhone();
    const offer = await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
    await blockThread(phone, offer.thread.id, { extent, report: null });

    const alert = await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);

    expect(alert.thread.category).toBe(expectedCategory);
  },
);

describe('the report', () => {
  test('records reportedAtMs', async () => {
    const phone = await createTestPhone();
    const { thread } = await receiveSms(phone, PERSON_ADDRESS, SCAM_BODY);

    await blockAndReport(phone, thread);

    expect(await listSenderRules(phone.database)).toMatchObject([
      { reportedAtMs: phone.clock.getTimeMs() },
    ]);
  });

  test('goes to 7726 from the US SIM that received the message', async () => {
    const phone = await createTestPhone();
    const { thread } = await receiveSms(phone, '+12025550147', SCAM_BODY, US_SIM.subId);

    await blockAndReport(phone, thread);

    expect(phone.telephony.sentMessages).toMatchObject([
      { address: '7726', body: SCAM_BODY, subId: US_SIM.subId },
    ]);
  });

  test('leaves the sender as a draft for the question from 7726', async () => {
    const phone = await createTestPhone();
    const { thread } = await receiveSms(phone, '+12025550147', SCAM_BODY, US_SIM.subId);

    await blockAndReport(phone, thread);

    const draft = await getDraft(phone.database, await openThread(phone, ['7726']));
    expect(draft.body).toBe('+12025550147');
  });

  test('quotes the sender’s text, not the user’s reply', async () => {
    const phone = await createTestPhone();
    const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Buy now');
    await sendSms(phone, PERSON_ADDRESS, 'Stop');

    expect(await prepareSpamReport(phone, thread.id)).toMatchObject({
      recipient: '1909',
      body: 'Buy now, +919812345678, 15/01/27',
    });
  });

  test.each([
    ['the receiving SIM was removed', [US_SIM]],
    ['the SIM is from another country', [{ ...INDIAN_SIM, countryCode: 'FR' }]],
  ])('is unavailable when %s', async (_description, sims) => {
    const phone = await createTestPhone();
    const { thread } = await receiveSms(phone, PERSON_ADDRESS, SCAM_BODY);
    phone.telephony.network.sims = sims;

    expect(await prepareSpamReport(phone, thread.id)).toBeNull();
  });

  test('is sent once when a failed block is retried', async () => {
    const phone = await createTestPhone();
    const { thread } = await receiveSms(phone, PERSON_ADDRESS, SCAM_BODY);
    jest
      .spyOn(phone.notifier, 'setSilentSenders')
      .mockRejectedValueOnce(new Error('Binder failure'));
    await expect(blockAndReport(phone, thread)).rejects.toThrow('Binder failure');

    await blockAndReport(phone, thread);

    expect(phone.telephony.sentMessages).toHaveLength(1);
  });
});
