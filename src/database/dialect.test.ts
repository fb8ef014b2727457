import { sql } from 'kysely';

import { createTestPhone } from '../../test/create-test-phone';
import { insertBlockedPhrase } from './blocked-phrases';

test('reports a full disk instead of the failure of its rollback', async () => {
  const { database } = await createTestPhone();
  await sql`PRAGMA max_page_count = 1`.execute(database);

  const resultPromise = database
    .transaction()
    .execute((transaction) => insertBlockedPhrase(transaction, 'a'.repeat(100_000)));

  await expect(resultPromise).rejects.toThrow('database or disk is full');
});
