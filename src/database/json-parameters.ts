import { sql, type Insertable, type RawBuilder } from 'kysely';

import type { Database, Schema } from './schema';

// A batch travels as one JSON parameter. Kysely then compiles no node per value, expo-sqlite binds
// one value instead of thousands, and SQLite's parameter limit does not apply.

/** The right-hand side of `in`. */
export function selectValues<Value extends string | number>(
  values: readonly Value[],
): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Every row must have the keys of the first. */
export async function insertRows<Table extends keyof Schema>(
  database: Database,
  table: Table,
  rows: Insertable<Schema[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) {
    return;
  }
  const columns = Object.keys(firstRow) as (keyof typeof firstRow)[];
  const tuples = rows.map((row) => columns.map((column) => row[column]));
  const selections = columns.map((_, index) => `value ->> ${index}`);
  await sql`
    INSERT INTO ${sql.table(table)} (${sql.raw(columns.join())})
    SELECT ${sql.raw(selections.join())}
    FROM jsonb_each(${JSON.stringify(tuples)})
  `.execute(database);
}
