import { partition } from 'es-toolkit';
import { sql } from 'kysely';

import type { RuleScope, SenderRule } from '../domain/threads/sender-rule';
import { toSenderKeys } from '../domain/threads/thread';
import { toFlag } from './flag';
import { selectValues } from './json-parameters';
import type { Database } from './schema';

/** Lists the rules of `senderKeys`, or of every sender. */
export async function listSenderRules(
  database: Database,
  senderKeys?: string[],
): Promise<SenderRule[]> {
  let query = database.selectFrom('senderRules').selectAll();
  if (senderKeys !== undefined) {
    query = query.where('senderKey', 'in', selectValues(senderKeys));
  }
  const rows = await query.execute();
  return rows.map((row) => ({ ...row, isBlocked: row.isBlocked === 1 }));
}

/** Lists the keys of the Spam rules for `senderKey` and for the groups that include it. */
export async function listSpamRuleKeys(database: Database, senderKey: string): Promise<string[]> {
  const rows = await database
    .selectFrom('senderRules')
    .select('senderKey')
    .where('category', '=', 'spam')
    .where(sql<boolean>`instr(senderKey, ${senderKey})`)
    .execute();
  return rows.map((row) => row.senderKey).filter((key) => toSenderKeys(key).includes(senderKey));
}

/** A rule with the scope 'all' replaces every rule of its sender. */
export async function saveSenderRule(database: Database, rule: SenderRule): Promise<void> {
  if (rule.scope === 'all') {
    await database.deleteFrom('senderRules').where('senderKey', '=', rule.senderKey).execute();
  }
  await database
    .insertInto('senderRules')
    .orReplace()
    .values({ ...rule, isBlocked: toFlag(rule.isBlocked) })
    .execute();
}

/** Saves a rule with the scope 'all' first, so that it replaces none of the other `rules`. */
export async function saveSenderRules(database: Database, rules: SenderRule[]): Promise<void> {
  for (const rule of partition(rules, ({ scope }) => scope === 'all').flat()) {
    await saveSenderRule(database, rule);
  }
}

export async function deleteSenderRule(
  database: Database,
  senderKey: string,
  scope: RuleScope,
): Promise<void> {
  await database
    .deleteFrom('senderRules')
    .where('senderKey', '=', senderKey)
    .where('scope', '=', scope)
    .execute();
}
