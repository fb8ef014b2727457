import { delay } from 'es-toolkit';

import { createTestPhone, startProcess, TEST_TIME_MS } from '../../../test/create-test-phone';
import { addSystemMessage } from '../../../test/messaging-steps';
import { ingestMessages } from './ingest-messages';

/** Address parsing and analysis each yield once for this many messages, while time is stopped. */
const MESSAGE_COUNT = 30;

beforeEach(() => {
  jest.spyOn(performance, 'now').mockReturnValue(0);
});

/** The phone awaits `beforeIndexing` before each insert into the search index. */
async function createPhone(beforeIndexing) {
  const phone = await createTestPhone();
  const executeSql = await phone.databaseFile.openConnection();
  phone.databaseFile.openConnection = async () => async (sql, parameters) => {
    if (sql.includes('INSERT INTO "messageSearch"')) {
      await beforeIndexing();
    }
    return executeSql(sql, parameters);
  };
  return startProcess(phone);
}

function addSystemMessages(phone) {
  return Array.from({ length: MESSAGE_COUNT }, (_, index) =>
    addSystemMessage(phone, { dateMs: TEST_TIME_MS - index }),
  );
}

test('analyzes while the search index is being written', async () => {
  const events = [];
  const phone = await createPhone(() => delay(0).then(() => events.push('indexing')));
  phone.eventLoop.yieldThread = async () => events.push('step');

  await ingestMessages(phone, addSystemMessages(phone));

  expect(events.slice(-2)).toEqual(['step', 'indexing']);
});

test('rejects with the error of the search index', async () => {
  const phone = await createPhone(() => Promise.reject(new Error('disk I/O error')));

  await expect(ingestMessages(phone, addSystemMessages(phone))).rejects.toThrow('disk I/O error');
});

test('rolls the search index back when the analysis fails before the indexing ends', async () => {
  const phone = await createPhone(() => delay(0));
  jest
    .spyOn(phone.eventLoop, 'yieldThread')
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('Analysis failed'));

  await ingestMessages(phone, addSystemMessages(phone)).catch(() => delay(0));

  expect(await phone.database.selectFrom('messageSearch').select('rowid').execute()).toEqual([]);
});
