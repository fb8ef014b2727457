import { range } from 'es-toolkit';

import { transferBackup } from '../../../test/backup-steps';
import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllThreads,
  OFFER_BODY,
  receiveSms,
} from '../../../test/messaging-steps';
import { listLedgerEntries } from '../../database/spending/ledger';
import { saveMerchantRule } from '../../database/spending/merchant-rules';
import { insertTrackerMark } from '../../database/spending/tracker-marks';
import { listArrivingParcels, listDueBills } from '../../database/spending/trackers';
import { setThreadFlags } from '../../database/threads/set-thread-flags';
import { runBackgroundTask } from '../events/run-background-task';
import { correctTransaction } from '../spending/correct-transaction';
import { moveThread } from '../threads/apply-sender-rule';
import { reanalyzeMessages } from './reanalyze-messages';

/** Below every `ANALYZER_VERSION`, and not the 0 that marks a message. */
const OLDER_VERSION = -1;
const BATCH_SIZE = 100;
const BILL_BODY = 'Your electricity bill of Rs 1,250.00 is due on 20-Jan-27.';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

/** Overwrites every row of `table`, as if an older analyzer had read `fields`. */
async function storeOlderResult(table, fields) {
  await phone.database.updateTable(table).set(fields).execute();
  await phone.database.updateTable('messages').set({ analyzerVersion: OLDER_VERSION }).execute();
}

async function restoreOnNewPhone() {
  const oldPhone = phone;
  phone = await createTestPhone();
  await transferBackup(oldPhone, phone);
}

function listEntries() {
  return listLedgerEntries(phone.database, 0, Infinity);
}

async function renameMerchant(body, olderMerchant) {
  await receiveSms(phone, BANK_ADDRESS, body);
  await storeOlderResult('transactions', { merchant: olderMerchant });
  const [{ messageId, sourceMerchantKey, type, amountMinor, currency }] = await listEntries();
  const names = { merchantName: 'Tea stall', category: 'food' };
  const correction = { ...names, type, amountMinor, currency, isExcluded: false };
  await correctTransaction(phone, messageId, correction, sourceMerchantKey);
}

/** Resolves to the id of its thread. */
async function receiveOfferAsUnknown() {
  const { thread } = await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
  await storeOlderResult('messages', { category: 'unknown' });
  await storeOlderResult('threads', { category: 'unknown' });
  return thread.id;
}

async function receiveBatchOfOffers() {
  for (const index of range(BATCH_SIZE)) {
    await receiveSms(phone, BANK_ADDRESS, `${OFFER_BODY} ${index}`);
  }
}

async function receiveDebit(body, olderMerchant) {
  const { message } = await receiveSms(phone, BANK_ADDRESS, body);
  await phone.database
    .updateTable('transactions')
    .set({ merchant: olderMerchant })
    .where('messageId', '=', message.id)
    .execute();
  await phone.database.updateTable('messages').set({ analyzerVersion: OLDER_VERSION }).execute();
}

async function storeMutedArchivedThread(category) {
  await storeOlderResult('messages', { category });
  await storeOlderResult('threads', { category, isArchived: 1, isMuted: 1 });
}

async function findThreadIn(category) {
  return (await listAllThreads(phone)).find((thread) => thread.category === category);
}

describe.each([
  ['re-analysis', () => reanalyzeMessages(phone)],
  ["restoring an older analyzer's backup", restoreOnNewPhone],
])('%s', (_description, applyNewAnalyzer) => {
  test("applies a merchant's name to later payments when it reads another merchant", async () => {
    await renameMerchant('Rs 40.00 debited from A/c XX4821 to RAVI KUMAR', 'RAVI');

    await applyNewAnalyzer();
    await receiveSms(phone, BANK_ADDRESS, 'Rs 60.00 debited from A/c XX4821 to RAVI KUMAR');

    expect(await listEntries()).toMatchObject([
      { merchantName: 'Tea stall' },
      { merchantName: 'Tea stall' },
    ]);
  });

  test('renames only the edited message when it reads one key for two merchants', async () => {
    await renameMerchant('Rs 40.00 debited from A/c XX4821 to RAVI KUMAR. Note: tea', 'TEA');
    await receiveBatchOfOffers();
    await receiveDebit('Rs 60.00 debited from A/c XX4821 to RAVI KUMAR. Note: rent', 'RENT');

    await applyNewAnalyzer();

    expect(await listEntries()).toMatchObject([
      { merchantName: 'Ravi Kumar' },
      { merchantName: 'Tea stall' },
    ]);
  });

  test("keeps a merchant's name on its other payments when it reads another key", async () => {
    await renameMerchant('Rs 40.00 debited from A/c XX4821 to RAVI KUMAR', 'RAVI');
    await receiveDebit('Rs 60.00 debited from A/c XX4821 to RAVI KUMAR', 'RAVI');

    await applyNewAnalyzer();

    expect((await listEntries())[0]).toMatchObject({
      amountMinor: 6000,
      merchantName: 'Tea stall',
    });
  });

  test("keeps a merchant's name when it reads no merchant", async () => {
    await renameMerchant('Rs 40.00 debited from A/c XX4821 via UPI', 'UPI');

    await applyNewAnalyzer();

    expect(await listEntries()).toMatchObject([{ merchantName: 'Tea stall', category: 'food' }]);
  });

  test('leaves a message where "Only messages like these" moved it', async () => {
    await moveThread(phone, await receiveOfferAsUnknown(), 'spam', 'similarMessages');

    await applyNewAnalyzer();

    expect(await listAllThreads(phone)).toMatchObject([{ category: 'spam' }]);
  });
});

test('re-analysis keeps the name of a merchant that the text spells differently', async () => {
  await renameMerchant('Rs 40.00 debited from A/c XX4821 via UPI', 'Indian Oil');

  await reanalyzeMessages(phone);

  expect(await listEntries()).toMatchObject([{ merchantName: 'Tea stall' }]);
});

test('re-analysis copies a rule whose edited message takes its merchant from a duplicate', async () => {
  await renameMerchant('Rs 40.00 debited from A/c XX4821 via UPI', 'RAVI');
  await storeOlderResult('transactions', { merchant: null });
  await receiveDebit('Rs 40.00 debited from A/c XX4821 to RAVI KUMAR', 'RAVI');

  await reanalyzeMessages(phone);
  await receiveSms(phone, BANK_ADDRESS, 'Rs 60.00 debited from A/c XX4821 to RAVI KUMAR');

  expect((await listEntries())[0]).toMatchObject({ amountMinor: 6000, merchantName: 'Tea stall' });
});

test('a restore links no rule by a part of a word', async () => {
  await renameMerchant('Rs 40.00 credited to A/c XX4821 via UPI', 'UPI');
  await saveMerchantRule(phone.database, { merchantKey: 'cred', name: 'Card', category: 'bills' });

  await restoreOnNewPhone();

  expect(await listEntries()).toMatchObject([{ merchantName: 'Tea stall' }]);
});

test.each(['isArchived', 'isMuted', 'isPinned', 'isStarred'])(
  'a thread that changes tabs keeps %s',
  async (flag) => {
    await setThreadFlags(phone.database, [await receiveOfferAsUnknown()], { [flag]: true });

    await reanalyzeMessages(phone);

    expect(await listAllThreads(phone)).toMatchObject([{ category: 'promotions', [flag]: true }]);
  },
);

test('a thread that changes tabs over two batches stays muted and archived', async () => {
  await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
  await receiveBatchOfOffers();
  await storeMutedArchivedThread('unknown');

  await reanalyzeMessages(phone);

  expect(await findThreadIn('promotions')).toMatchObject({ isArchived: true, isMuted: true });
});

test.each(['promotions', 'spam'])(
  'a thread that leaves %s is unmuted and unarchived',
  async (category) => {
    await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
    await storeMutedArchivedThread(category);

    await reanalyzeMessages(phone);

    expect(await findThreadIn('transactions')).toMatchObject({ isArchived: false, isMuted: false });
  },
);

test('a thread that keeps a message passes no flags to a new thread', async () => {
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  const { message } = await receiveSms(phone, BANK_ADDRESS, BILL_BODY);
  await phone.database
    .updateTable('messages')
    .set({ body: OFFER_BODY })
    .where('id', '=', message.id)
    .execute();
  await storeMutedArchivedThread('transactions');

  await reanalyzeMessages(phone);

  expect(await findThreadIn('promotions')).toMatchObject({ isArchived: false, isMuted: false });
});

test('a dismissed bill stays dismissed when its amount changes', async () => {
  await receiveSms(phone, 'VM-BESCOM-S', BILL_BODY);
  await storeOlderResult('bills', { amountMinor: 100 });
  const [bill] = await listDueBills(phone.database, phone.clock.getTimeMs());
  await insertTrackerMark(phone.database, bill.trackerKey, 'dismissed');

  await reanalyzeMessages(phone);

  expect(await listDueBills(phone.database, phone.clock.getTimeMs())).toEqual([]);
});

test('a dismissed parcel stays dismissed when an earlier message joins it', async () => {
  const { message } = await receiveSms(
    phone,
    'VM-BLUDRT',
    'Your order has been shipped. AWB 81234567890',
  );
  await receiveSms(phone, 'VM-BLUDRT', 'Your shipment AWB 81234567890 is out for delivery');
  await phone.database.deleteFrom('parcels').where('messageId', '=', message.id).execute();
  await storeOlderResult('parcels', { state: 'outForDelivery' });
  const [parcel] = await listArrivingParcels(phone.database, phone.clock.getTimeMs());
  await insertTrackerMark(phone.database, parcel.trackerKey, 'dismissed');

  await reanalyzeMessages(phone);

  expect(await listArrivingParcels(phone.database, phone.clock.getTimeMs())).toEqual([]);
});

test('a bill that is found after its reminder time does not notify', async () => {
  await receiveSms(phone, 'VM-BESCOM-S', BILL_BODY);
  await storeOlderResult('bills', { dueDate: null });
  phone.clock.setTime(new Date(2027, 0, 19, 15).getTime());

  await reanalyzeMessages(phone);
  await runBackgroundTask(phone);

  expect(phone.notifier.getState().alerts).toEqual([]);
});
