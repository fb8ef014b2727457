import { uniq } from 'es-toolkit';

import { CATEGORIES } from '../../src/domain/classification/category';
import { syncWithPhone } from '../../src/use-cases/sync/sync-with-phone';
import { createTestPhone, TEST_TIME_MS } from '../../test/create-test-phone';
import { listAllThreads } from '../../test/messaging-steps';
import { addSampleInbox } from './add-sample-inbox';
import { listBankAlerts } from './bank-alerts';
import { organizeSampleInbox } from './organize-sample-inbox';

async function importSampleInbox() {
  const phone = await createTestPhone();
  await addSampleInbox(phone);
  await syncWithPhone(phone);
  return phone;
}

test('every tab has an unread thread', async () => {
  const threads = await listAllThreads(await importSampleInbox());

  const unreadThreads = threads.filter(({ unreadCount }) => unreadCount > 0);

  expect(uniq(unreadThreads.map(({ category }) => category)).sort()).toEqual(
    [...CATEGORIES].sort(),
  );
});

test('there is one transaction per bank alert', async () => {
  const { database } = await importSampleInbox();

  const transactions = await database.selectFrom('transactions').select('type').execute();

  expect(transactions.length).toBe(listBankAlerts(TEST_TIME_MS).length);
});

test('organizing the inbox creates no thread', async () => {
  const phone = await importSampleInbox();
  const threadCount = (await listAllThreads(phone)).length;

  await organizeSampleInbox(phone);

  expect(await phone.database.selectFrom('threads').select('id').execute()).toHaveLength(
    threadCount,
  );
});
