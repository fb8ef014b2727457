import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import { readFields, writeFields } from './key-value-tables';
import type { Database } from './schema';

export function getSettings(database: Database): Promise<Settings> {
  return readFields(database, 'settings', DEFAULT_SETTINGS);
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return writeFields(database, 'settings', changes);
}
