const INCREMENT_NEW_COUNT = `
  INSERT INTO contentCounts VALUES (new.threadId, coalesce(new.category, 'outgoing'), 1)
  ON CONFLICT DO UPDATE SET messageCount = messageCount + 1;`;
const DECREMENT_OLD_COUNT = `
  UPDATE contentCounts SET messageCount = messageCount - 1
  WHERE threadId = old.threadId AND category = coalesce(old.category, 'outgoing');
  DELETE FROM contentCounts WHERE threadId = old.threadId AND messageCount = 0;`;

/**
 * Replaces an index of which each import batch rewrote a page per thread and category. The columns
 * are documented in schema.ts.
 */
export const CONTENT_COUNTS_MIGRATION: string[] = [
  `CREATE TABLE contentCounts (
    threadId INTEGER NOT NULL,
    category TEXT NOT NULL,
    messageCount INTEGER NOT NULL,
    PRIMARY KEY (threadId, category)
  ) STRICT, WITHOUT ROWID`,
  `INSERT INTO contentCounts
    SELECT threadId, coalesce(category, 'outgoing'), count(*) FROM messages
    GROUP BY threadId, category`,
  `CREATE TRIGGER countInsertedContent AFTER INSERT ON messages BEGIN
    ${INCREMENT_NEW_COUNT}
  END`,
  `CREATE TRIGGER countUpdatedContent AFTER UPDATE OF category, threadId ON messages
    WHEN new.category IS NOT old.category OR new.threadId != old.threadId BEGIN
    ${DECREMENT_OLD_COUNT}
    ${INCREMENT_NEW_COUNT}
  END`,
  `CREATE TRIGGER countDeletedContent AFTER DELETE ON messages BEGIN
    ${DECREMENT_OLD_COUNT}
  END`,
  `DROP INDEX messagesByThreadCategory`,
  `CREATE INDEX spamMessages ON messages (threadId) WHERE category = 'spam'`,
];
