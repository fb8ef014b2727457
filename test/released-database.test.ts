import { sql } from 'kysely';

import { getBackupState } from '../src/database/backup/backup-state';
import { listDownloads } from '../src/database/mms/downloads';
import { listSearchHits } from '../src/database/search/list-search-hits';
import { listLedgerEntries } from '../src/database/spending/ledger';
import { listArrivingParcels, listDueBills } from '../src/database/spending/trackers';
import { getUnreadCounts } from '../src/database/threads/inbox-counts';
import { sumSpent } from '../src/domain/ledger/summarize-spending';
import { DAY_MS } from '../src/domain/time/durations';
import { runBackgroundTask } from '../src/use-cases/events/run-background-task';
import { syncMessages } from '../src/use-cases/sync/sync-messages';
import { deleteMessages } from '../src/use-cases/threads/delete-messages';
import { readUserData } from './backup-steps';
import { createTemporaryDirectory } from './create-temporary-directory';
import { createTestPhone, startProcess, TEST_TIME_MS } from './create-test-phone';
import {
  addSystemMessage,
  getNewestMessage,
  listAllMessages,
  PERSON_ADDRESS,
} from './messaging-steps';
import { createUpdatedPhone, RELEASED_USER_DATA } from './released-database';

/** The time on the phone that wrote the database. */
const WRITTEN_AT_MS = Date.UTC(2027, 0, 14, 6, 1);

const directory = createTemporaryDirectory();
let phone;

beforeEach(async () => {
  phone = await startProcess(createUpdatedPhone(directory));
});

function searchMessages(term) {
  const query = { terms: [term], categories: null, isStarred: false, threadId: null };
  return listSearchHits(phone.database, query);
}

async function readSchema({ database }) {
  return (await sql`SELECT name, sql FROM sqlite_schema ORDER BY name`.execute(database)).rows;
}

test('has the schema of a new installation', async () => {
  expect(await readSchema(phone)).toEqual(await readSchema(await createTestPhone()));
});

test('keeps the threads, messages, drafts, schedules, rules and settings', async () => {
  expect(await readUserData(phone)).toMatchObject(RELEASED_USER_DATA);
});

test('keeps the unread counts', async () => {
  expect(await getUnreadCounts(phone.database)).toMatchObject({ people: 4, transactions: 5 });
});

test('keeps the spending total, with its correction', async () => {
  expect(sumSpent(await listLedgerEntries(phone.database, 0, Infinity))).toBe(129_200);
});

test('keeps the bill', async () => {
  expect(await listDueBills(phone.database, WRITTEN_AT_MS)).toMatchObject([
    { amountMinor: 560_000, dueDate: '2027-01-20' },
  ]);
});

test('keeps the parcel', async () => {
  expect(await listArrivingParcels(phone.database, WRITTEN_AT_MS)).toMatchObject([
    { trackingId: '81234567890' },
  ]);
});

test('keeps the MMS that was not downloaded', async () => {
  expect(await listDownloads(phone.database, ['failed'])).toMatchObject([
    { contentLocation: 'http://mms.example/retrieve?id=N2' },
  ]);
});

test('keeps the backup location', async () => {
  expect((await getBackupState(phone.database)).location).toMatchObject({ name: 'Backups' });
});

test.each(['saturday', 'मिलते'])('search finds the stored message with %s', async (term) => {
  expect(await searchMessages(term)).toHaveLength(1);
});

test('search does not find a stored message after it is deleted', async () => {
  const messageIds = (await listAllMessages(phone)).map(({ id }) => id);

  await deleteMessages(phone, messageIds);

  expect(await searchMessages('saturday')).toEqual([]);
});

test('a new message joins its stored thread', async () => {
  addSystemMessage(phone, { sender: PERSON_ADDRESS, dateMs: TEST_TIME_MS });

  await syncMessages(phone);

  expect((await getNewestMessage(phone)).thread.isPinned).toBe(true);
});

test('sends the stored schedule', async () => {
  phone.clock.advanceTime(3 * DAY_MS);

  await runBackgroundTask(phone);

  expect(phone.telephony.sentMessages).toMatchObject([{ body: 'Leaving now' }]);
});
