import type { Database } from './schema';

export async function listBlockedPhrases(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('blockedPhrases').select('phrase').execute();
  return rows.map(({ phrase }) => phrase);
}

export async function insertBlockedPhrase(database: Database, phrase: string): Promise<void> {
  await database.insertInto('blockedPhrases').orIgnore().values({ phrase }).execute();
}

export async function deleteBlockedPhrase(database: Database, phrase: string): Promise<void> {
  await database.deleteFrom('blockedPhrases').where('phrase', '=', phrase).execute();
}
