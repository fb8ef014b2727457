import type { MerchantRule } from '../../domain/ledger/ledger-entry';
import type { Database } from '../schema';

export function listMerchantRules(database: Database): Promise<MerchantRule[]> {
  return database.selectFrom('merchantRules').selectAll().execute();
}

export async function hasMerchantRule(database: Database, merchantKey: string): Promise<boolean> {
  const row = await database
    .selectFrom('merchantRules')
    .select('merchantKey')
    .where('merchantKey', '=', merchantKey)
    .executeTakeFirst();
  return row !== undefined;
}

export async function saveMerchantRule(database: Database, rule: MerchantRule): Promise<void> {
  await database.insertInto('merchantRules').orReplace().values(rule).execute();
}
