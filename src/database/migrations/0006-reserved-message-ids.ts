/** The table is documented in schema.ts. */
export const RESERVED_MESSAGE_IDS_MIGRATION: string[] = [
  `CREATE TABLE reservedMessageIds (id INTEGER PRIMARY KEY) STRICT`,
  `CREATE TRIGGER reserveDeletedMessageId AFTER DELETE ON messages BEGIN
    INSERT INTO reservedMessageIds VALUES (old.id) ON CONFLICT DO NOTHING;
  END`,
];
