import { maxBy } from 'es-toolkit';

import { listMessages } from '../../database/messages/get-messages';
import { getCorrections, listMerchantRuleMessageIds } from '../../database/spending/corrections';
import { getMessageEntries } from '../../database/spending/ledger';
import { listMerchantRules } from '../../database/spending/merchant-rules';
import type { MerchantRule } from '../../domain/ledger/ledger-entry';
import { splitName } from '../../domain/merchants/split-name';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { correctTransaction } from './correct-transaction';

/**
 * A rule is stored under the merchant that the analyzer read in the edited message. Where this
 * analyzer reads another merchant there, or none, the user's edit is saved again.
 */
export function relinkMerchantRules(services: Pick<Services, 'database'>): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    const rules = await listMerchantRules(database);
    const messageIds = await listMerchantRuleMessageIds(database);
    const corrections = await getCorrections(database, messageIds);
    const entries = await getMessageEntries(database, messageIds);
    for (const { id, body } of await listMessages(database, messageIds)) {
      const merchantKey = entries.get(id)?.sourceMerchantKey ?? null;
      const isLinked = rules.some((rule) => rule.merchantKey === merchantKey);
      const rule = isLinked ? undefined : findMentionedRule(rules, body);
      if (rule !== undefined) {
        const correction = {
          ...corrections.get(id)!,
          merchantName: rule.name,
          category: rule.category,
        };
        await correctTransaction(transactionServices, id, correction, merchantKey);
      }
    }
  });
}

/** Finds the rule with the longest `merchantKey` that occurs in `body`. */
function findMentionedRule(rules: MerchantRule[], body: string): MerchantRule | undefined {
  const text = splitName(body).join('');
  return maxBy(
    rules.filter(({ merchantKey }) => text.includes(merchantKey)),
    ({ merchantKey }) => merchantKey.length,
  );
}
