import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import type { Database } from './schema';

export async function getSettings(database: Database): Promise<Settings> {
  const rows = await database.selectFrom('settings').selectAll().execute();
  const storedSettings = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  await database
    .insertInto('settings')
    .orReplace()
    .values(Object.entries(changes).map(([key, value]) => ({ key, value: JSON.stringify(value) })))
    .execute();
}
