import { Kysely } from 'kysely';

import { createNodeDatabaseFile } from '../../dev/fakes/node-database-file';
import { createDialect } from './dialect';
import { migrateDatabase } from './migrate-database';

const FIRST_MIGRATION = ['CREATE TABLE notes (body TEXT)', "INSERT INTO notes VALUES ('kept')"];
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN isRead INTEGER DEFAULT 0';

async function createDatabase(migrations) {
  const executeSql = await createNodeDatabaseFile().openConnection();
  const database = new Kysely({ dialect: createDialect(executeSql) });
  await migrateDatabase(database, migrations);
  return database;
}

test('applies only the pending migrations', async () => {
  const database = await createDatabase([FIRST_MIGRATION]);

  await migrateDatabase(database, [FIRST_MIGRATION, [ADD_COLUMN]]);

  expect(await database.selectFrom('notes').selectAll().execute()).toEqual([
    { body: 'kept', isRead: 0 },
  ]);
});

test('leaves the database unchanged when a migration fails', async () => {
  const database = await createDatabase([FIRST_MIGRATION]);

  await migrateDatabase(database, [FIRST_MIGRATION, [ADD_COLUMN, 'INVALID']]).catch(() => {});

  expect(await database.selectFrom('notes').selectAll().execute()).toEqual([{ body: 'kept' }]);
});

test('refuses a database from a newer release', async () => {
  const database = await createDatabase([FIRST_MIGRATION, [ADD_COLUMN]]);

  await expect(migrateDatabase(database, [FIRST_MIGRATION])).rejects.toThrow('version=2');
});
