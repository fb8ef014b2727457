import { DatabaseSync } from 'node:sqlite';

import { MESSAGES_MIGRATION } from './0001-messages';
import { CONTENT_COUNTS_MIGRATION } from './0005-content-counts';
import { RESERVED_MESSAGE_IDS_MIGRATION } from './0006-reserved-message-ids';

let database;

function listIds(table) {
  const rows = database.prepare(`SELECT id FROM ${table}`).all();
  return rows.map(({ id }) => id);
}

beforeEach(() => {
  database = new DatabaseSync(':memory:');
  database.exec([...MESSAGES_MIGRATION, ...CONTENT_COUNTS_MIGRATION].join(';'));
  database.exec(`
    INSERT INTO threads (id, participantsKey, kind, category) VALUES (1, 'FIRST', 'header', 'spam');
    INSERT INTO messages (id, threadId, body, dateMs, status, isMms, isRead)
    VALUES (1, 1, '', 0, 'received', 0, 1), (2, 1, '', 0, 'received', 0, 1)`);
  database.exec(RESERVED_MESSAGE_IDS_MIGRATION.join(';'));
});

test('keeps the ids of the messages from before the migration', () => {
  expect(listIds('messages')).toEqual([1, 2]);
});

test('reserves the id of a deleted message', () => {
  database.exec('DELETE FROM messages WHERE id = 2');

  expect(listIds('reservedMessageIds')).toEqual([2]);
});

test("reserves the ids of a deleted thread's messages", () => {
  database.exec('DELETE FROM threads WHERE id = 1');

  expect(listIds('reservedMessageIds')).toEqual([1, 2]);
});
