import { Kysely, sql } from 'kysely';

import { createDialect, type ExecuteSql } from './dialect';
import { migrateDatabase } from './migrate-database';
import type { Database, Schema } from './schema';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete)\b/i;

/** Configures and migrates a connection. `onWrite` runs after each statement that changes rows. */
export async function openDatabase(executeSql: ExecuteSql, onWrite: () => void): Promise<Database> {
  const database = new Kysely<Schema>({
    dialect: createDialect(executeSql),
    log: ({ query }) => {
      if (WRITE_STATEMENT_PATTERN.test(query.sql)) {
        onWrite();
      }
    },
  });
  await sql`PRAGMA journal_mode = WAL`.execute(database);
  await sql`PRAGMA foreign_keys = ON`.execute(database);
  await migrateDatabase(database);
  return database;
}
