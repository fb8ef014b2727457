import { findSenderRule, type RuleScope, type SenderRule } from '../domain/threads/sender-rule';
import { selectValues } from './json-parameters';
import type { Database } from './schema';
import { listSenderRules } from './sender-rules';

/** What the user has decided about some senders. It outranks the content of their messages. */
export type SenderContext = {
  findRule(senderKey: string, scope: RuleScope): SenderRule | null;
  isContact(senderKey: string): boolean;
  isMovedToTransactions(senderKey: string): boolean;
};

export async function loadSenderContext(
  database: Database,
  senderKeys: string[],
): Promise<SenderContext> {
  const uniqueKeys = [...new Set(senderKeys)];
  const rules = Map.groupBy(await listSenderRules(database, uniqueKeys), (rule) => rule.senderKey);
  const contacts = await database
    .selectFrom('contacts')
    .select('senderKey')
    .where('senderKey', 'in', selectValues(uniqueKeys))
    .execute();
  const contactKeys = new Set(contacts.map(({ senderKey }) => senderKey));
  return {
    findRule: (senderKey, scope) => {
      const senderRules = rules.get(senderKey);
      return senderRules === undefined ? null : findSenderRule(senderRules, scope);
    },
    isContact: (senderKey) => contactKeys.has(senderKey),
    isMovedToTransactions: (senderKey) =>
      rules.get(senderKey)?.some(({ category }) => category === 'transactions') ?? false,
  };
}
