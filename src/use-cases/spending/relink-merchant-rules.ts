import { intersection, maxBy, range } from 'es-toolkit';

import { listMessages } from '../../database/messages/get-messages';
import type { Database } from '../../database/schema';
import {
  getCorrections,
  listMerchantRuleMessageIds,
  saveCorrection,
} from '../../database/spending/corrections';
import { getMessageEntries } from '../../database/spending/ledger';
import { listMerchantMessages } from '../../database/spending/list-merchant-messages';
import {
  hasMerchantRule,
  listMerchantRules,
  saveMerchantRule,
} from '../../database/spending/merchant-rules';
import type { MerchantRule } from '../../domain/ledger/ledger-entry';
import { splitName } from '../../domain/merchants/split-name';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';

const MAX_NAME_WORD_COUNT = 8;

// A rule is stored under the merchant that the analyzer read in the message that the user edited.
// A newer analyzer can read another merchant there, or none.

/** Maps those of `messageIds` on which the user saved a rule to that rule. */
export async function getLinkedRules(
  database: Database,
  messageIds: number[],
): Promise<Map<number, MerchantRule>> {
  const editedIds = intersection(messageIds, await listMerchantRuleMessageIds(database));
  const linkedRules = new Map<number, MerchantRule>();
  if (editedIds.length === 0) {
    return linkedRules;
  }
  const rules = await listMerchantRules(database);
  const entries = await getMessageEntries(database, editedIds);
  for (const messageId of editedIds) {
    const rule = rules.find(
      ({ merchantKey }) => merchantKey === entries.get(messageId)?.sourceMerchantKey,
    );
    if (rule !== undefined) {
      linkedRules.set(messageId, rule);
    }
  }
  return linkedRules;
}

/** Saves a rule's name and category on its message alone, when the rule no longer applies to it. */
export async function preserveRuleValues(
  database: Database,
  rulesByMessageId: Map<number, MerchantRule>,
): Promise<void> {
  for (const [messageId, { name, category }] of rulesByMessageId) {
    const linkedRule = (await getLinkedRules(database, [messageId])).get(messageId);
    if (linkedRule?.name !== name || linkedRule.category !== category) {
      const correction = (await getCorrections(database, [messageId])).get(messageId)!;
      await saveCorrection(database, messageId, { ...correction, merchantName: name, category });
    }
  }
}

/** Finds rules by the messages' text, for a backup or a changed `merchantKey` that left no link. */
export function relinkMerchantRules(services: Pick<Services, 'database'>): Promise<void> {
  return runInTransaction(services, async ({ database }) => {
    const rules = await listMerchantRules(database);
    const editedIds = await listMerchantRuleMessageIds(database);
    const linkedRules = await getLinkedRules(database, editedIds);
    const unlinkedIds = editedIds.filter((id) => !linkedRules.has(id));
    if (unlinkedIds.length === 0) {
      return;
    }
    const entries = await getMessageEntries(database, unlinkedIds);
    const merchantMessages = await listMerchantMessages(database);
    for (const { id, body } of await listMessages(database, unlinkedIds)) {
      const rule = findMentionedRule(rules, body);
      if (rule === undefined) {
        continue;
      }
      const newKey = entries.get(id)!.sourceMerchantKey;
      const isSameMerchant = merchantMessages
        .filter(({ merchantKey }) => merchantKey === newKey)
        .every((message) => listPhraseKeys(message.body).includes(rule.merchantKey));
      if (newKey !== null && isSameMerchant && !(await hasMerchantRule(database, newKey))) {
        await saveMerchantRule(database, { ...rule, merchantKey: newKey });
      }
      await preserveRuleValues(database, new Map([[id, rule]]));
    }
  });
}

/** Finds the rule with the longest `merchantKey` that `body` spells. */
function findMentionedRule(rules: MerchantRule[], body: string): MerchantRule | undefined {
  const phraseKeys = listPhraseKeys(body);
  return maxBy(
    rules.filter(({ merchantKey }) => phraseKeys.includes(merchantKey)),
    ({ merchantKey }) => merchantKey.length,
  );
}

/** Lists each `merchantKey` that consecutive whole words of `body` spell. */
function listPhraseKeys(body: string): string[] {
  const words = splitName(body);
  return words.flatMap((_word, index) =>
    range(1, MAX_NAME_WORD_COUNT + 1).map((count) => words.slice(index, index + count).join('')),
  );
}
