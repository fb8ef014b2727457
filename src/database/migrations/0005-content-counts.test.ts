import { DatabaseSync } from 'node:sqlite';

import { MESSAGES_MIGRATION } from './0001-messages';
import { CONTENT_COUNTS_MIGRATION } from './0005-content-counts';

let database;

function insertMessage(id, threadId, category) {
  database
    .prepare(
      `INSERT INTO messages (id, threadId, category, body, dateMs, status, isMms, isRead)
      VALUES (?, ?, ?, '', 0, 'received', 0, 1)`,
    )
    .run(id, threadId, category);
}

function getCounts(threadId) {
  const rows = database.prepare('SELECT * FROM contentCounts WHERE threadId = ?').all(threadId);
  return Object.fromEntries(rows.map((row) => [row.category, row.messageCount]));
}

beforeEach(() => {
  database = new DatabaseSync(':memory:');
  database.exec(MESSAGES_MIGRATION.join(';'));
  database.exec(`
    INSERT INTO threads (id, participantsKey, kind, category)
    VALUES (1, 'FIRST', 'header', 'spam'), (2, 'SECOND', 'header', 'spam')`);
  insertMessage(1, 1, 'spam');
  insertMessage(2, 1, 'spam');
  insertMessage(3, 1, null);
  database.exec(CONTENT_COUNTS_MIGRATION.join(';'));
});

test('counts the messages from before the migration', () => {
  expect(getCounts(1)).toEqual({ spam: 2, outgoing: 1 });
});

test('counts inserted messages', () => {
  insertMessage(4, 1, 'promotions');
  insertMessage(5, 1, null);

  expect(getCounts(1)).toEqual({ spam: 2, outgoing: 2, promotions: 1 });
});

test('counts a message under its new category', () => {
  database.exec("UPDATE messages SET category = 'unknown' WHERE id = 1");

  expect(getCounts(1)).toEqual({ spam: 1, unknown: 1, outgoing: 1 });
});

test('counts a moved message in its new thread', () => {
  database.exec('UPDATE messages SET threadId = 2 WHERE id = 1');

  expect([getCounts(1), getCounts(2)]).toEqual([{ spam: 1, outgoing: 1 }, { spam: 1 }]);
});

test("deletes a category's count with its last message", () => {
  database.exec('DELETE FROM messages WHERE id = 3');

  expect(getCounts(1)).toEqual({ spam: 2 });
});

test('deletes the counts of a deleted thread', () => {
  database.exec('DELETE FROM threads WHERE id = 1');

  expect(getCounts(1)).toEqual({});
});
