import type { Database } from './schema';

export async function getImportedChecksums(database: Database): Promise<Map<string, string>> {
  const rows = await database.selectFrom('importedRanges').selectAll().execute();
  return new Map(rows.map(({ rangeKey, checksum }) => [rangeKey, checksum]));
}

export async function saveImportedChecksum(
  database: Database,
  rangeKey: string,
  checksum: string,
): Promise<void> {
  await database.insertInto('importedRanges').orReplace().values({ rangeKey, checksum }).execute();
}
