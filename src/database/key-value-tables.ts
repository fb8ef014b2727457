import type { Database } from './schema';

/** The tables that hold one object, with a row for each field. */
type KeyValueTable = 'backupState' | 'settings';

/** Resolves to `defaults`, overridden by the fields that `table` stores. */
export async function readFields<Fields extends object>(
  database: Database,
  table: KeyValueTable,
  defaults: Fields,
): Promise<Fields> {
  const rows = await database.selectFrom(table).select(['key', 'value']).execute();
  const entries = rows.map(({ key, value }) => [key, JSON.parse(value)]);
  return { ...defaults, ...Object.fromEntries(entries) };
}

/** Does nothing when `changes` is empty. */
export async function writeFields(
  database: Database,
  table: KeyValueTable,
  changes: object,
): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  if (rows.length > 0) {
    await database.insertInto(table).orReplace().values(rows).execute();
  }
}
