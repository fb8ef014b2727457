import { Kysely, sql } from 'kysely';

import { createDialect, type ExecuteSql } from './dialect';
import { migrateDatabase } from './migrate-database';
import type { Database, Schema } from './schema';
import { countStatement } from './wait-until-idle';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete)\b/i;

const PRAGMAS = [
  'foreign_keys = ON',
  'journal_mode = WAL',
  'temp_store = MEMORY',
  // Each import batch rewrites the same index pages. A 16 MB cache and log keep them off the file.
  'cache_size = -16000',
  'wal_autocheckpoint = 4000',
];

/** Configures and migrates a connection. `onWrite` runs after each statement that changes rows. */
export async function openDatabase(executeSql: ExecuteSql, onWrite: () => void): Promise<Database> {
  const database: Database = new Kysely<Schema>({
    dialect: createDialect(executeSql),
    log: ({ query }) => {
      countStatement(database);
      if (WRITE_STATEMENT_PATTERN.test(query.sql)) {
        onWrite();
      }
    },
  });
  for (const pragma of PRAGMAS) {
    await sql.raw(`PRAGMA ${pragma}`).execute(database);
  }
  await migrateDatabase(database);
  return database;
}
