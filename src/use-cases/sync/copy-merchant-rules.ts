import { memoize, partition } from 'es-toolkit';

import type { Database } from '../../database/schema';
import { loadSenderContext } from '../../database/sender-context';
import { listMerchantRuleMessageIds } from '../../database/spending/corrections';
import { listSameAmountIds } from '../../database/spending/ledger';
import {
  listMerchantMessages,
  type MerchantMessage,
} from '../../database/spending/list-merchant-messages';
import { hasMerchantRule, saveMerchantRule } from '../../database/spending/merchant-rules';
import { identifyMerchant } from '../../domain/merchants/identify-merchant';
import type { Services } from '../../services/services';
import { mapInSteps } from '../concurrency/map-in-steps';
import { getLinkedRules } from '../spending/relink-merchant-rules';
import { analyzeStoredMessage } from './replace-analyses';

/**
 * Copies each rule to the `merchantKey` that the current analyzer reads in its edited message, unless
 * it reads that key in another merchant's message too. Call it before re-analysis, which overwrites
 * the former merchants.
 */
export async function copyMerchantRules(services: Services): Promise<void> {
  const { database, eventLoop } = services;
  const linkedRules = await getLinkedRules(database, await listMerchantRuleMessageIds(database));
  if (linkedRules.size === 0) {
    return;
  }
  const messages = await listMerchantMessages(database);
  const parseMerchantKey = await createMerchantKeyParser(services, messages);
  for (const [editedId, rule] of linkedRules) {
    const [ownMessages, otherMessages] = partition(
      messages,
      ({ merchantKey }) => merchantKey === rule.merchantKey,
    );
    const message = await findSourceMessage(database, editedId, ownMessages);
    const newKey = message === undefined ? null : parseMerchantKey(message);
    if (newKey === null || (await hasMerchantRule(database, newKey))) {
      continue;
    }
    const otherKeys = await mapInSteps(eventLoop, otherMessages, parseMerchantKey);
    if (!otherKeys.includes(newKey)) {
      await saveMerchantRule(database, { ...rule, merchantKey: newKey });
    }
  }
}

async function createMerchantKeyParser(
  { database, telephony }: Services,
  messages: MerchantMessage[],
): Promise<(message: MerchantMessage) => string | null> {
  const senderContext = await loadSenderContext(
    database,
    messages.map(({ participantsKey }) => participantsKey),
  );
  const getCountryCode = memoize((subId: number | null) => telephony.getCountryCode(subId));
  return memoize((message: MerchantMessage) => {
    const analysis = analyzeStoredMessage(message, getCountryCode(message.subId), senderContext);
    const merchant = analysis.transaction?.merchant ?? null;
    return merchant === null ? null : identifyMerchant(merchant).merchantKey;
  });
}

/** Finds the one of `messages` that gave `editedId` its merchant: itself, or else a duplicate. */
async function findSourceMessage(
  database: Database,
  editedId: number,
  messages: MerchantMessage[],
): Promise<MerchantMessage | undefined> {
  const sameAmountIds = await listSameAmountIds(database, [editedId]);
  return (
    messages.find(({ id }) => id === editedId) ??
    messages.find(({ id }) => sameAmountIds.includes(id))
  );
}
