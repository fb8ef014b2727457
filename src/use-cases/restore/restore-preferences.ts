import { difference, differenceBy, isEqual, pickBy, sortBy } from 'es-toolkit';

import { listParticipantThreads } from '../../database/backup/stored-threads';
import { insertBlockedPhrase } from '../../database/blocked-phrases';
import { listRejectedOwnNumbers } from '../../database/groups/own-number-evidence';
import { markThreadOutdated } from '../../database/messages/outdated-messages';
import type { Database } from '../../database/schema';
import { listSenderRules, saveSenderRules } from '../../database/sender-rules';
import { getSettings, updateSettings } from '../../database/settings';
import { listMerchantRules, saveMerchantRule } from '../../database/spending/merchant-rules';
import { insertTrackerMark } from '../../database/spending/tracker-marks';
import { rerouteThread } from '../../database/threads/reroute-thread';
import type { Preferences } from '../../domain/backup/backup-format';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import type { SenderRule } from '../../domain/threads/sender-rule';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { addOwnNumbers } from '../groups/add-own-numbers';
import { removeOwnNumber } from '../groups/remove-own-number';
import { reanalyzeMarkedMessages } from '../sync/reanalyze-messages';

/**
 * Restores everything but the blocked phrases. What the user has chosen on this phone stays. Resolves
 * to the senders whose rules differ from the backup's for that reason.
 */
export async function restorePreferences(
  services: Services,
  preferences: Preferences,
): Promise<Set<string>> {
  await restoreOwnNumbers(services, preferences);
  await runInTransaction(services, async (transactionServices) => {
    await restoreSettings(transactionServices, preferences.settings);
    await restoreSpendingRules(transactionServices.database, preferences);
  });

  const phoneRules = groupBySender(await listSenderRules(services.database));
  const backupRules = groupBySender(preferences.senderRules);
  for (const [senderKey, rules] of backupRules) {
    if (!phoneRules.has(senderKey)) {
      await runInTransaction(services, ({ database }) =>
        addSenderRules(database, senderKey, rules),
      );
    }
  }
  await reanalyzeMarkedMessages(services);
  return new Set(
    [...phoneRules.keys()].filter((key) => !isEqual(phoneRules.get(key), backupRules.get(key))),
  );
}

export function restoreBlockedPhrases(services: Services, phrases: string[]): Promise<void> {
  return runInTransaction(services, async ({ database }) => {
    for (const phrase of phrases) {
      await insertBlockedPhrase(database, phrase);
    }
  });
}

async function restoreSettings(
  services: Services,
  { ownSenderKeys, ...settings }: Preferences['settings'],
): Promise<void> {
  const phoneSettings = await getSettings(services.database);
  const changes = pickBy(settings, (_value, key) =>
    isEqual(phoneSettings[key], DEFAULT_SETTINGS[key]),
  );
  await updateSettings(services.database, changes);
}

async function restoreOwnNumbers(
  services: Services,
  { rejectedOwnNumbers, settings }: Preferences,
): Promise<void> {
  const phoneRejectedKeys = await listRejectedOwnNumbers(services.database);
  for (const senderKey of difference(rejectedOwnNumbers, phoneRejectedKeys)) {
    await removeOwnNumber(services, senderKey);
  }
  await addOwnNumbers(services, difference(settings.ownSenderKeys ?? [], phoneRejectedKeys));
}

async function restoreSpendingRules(
  database: Database,
  { merchantRules, trackerMarks }: Preferences,
): Promise<void> {
  const phoneRules = await listMerchantRules(database);
  for (const rule of differenceBy(merchantRules, phoneRules, ({ merchantKey }) => merchantKey)) {
    await saveMerchantRule(database, rule);
  }
  for (const { trackerKey, mark } of trackerMarks) {
    await insertTrackerMark(database, trackerKey, mark);
  }
}

/** Each sender's rules are sorted, so that two results can be compared. */
function groupBySender(rules: SenderRule[]): Map<string, SenderRule[]> {
  return Map.groupBy(sortBy(rules, ['scope']), ({ senderKey }) => senderKey);
}

async function addSenderRules(
  database: Database,
  senderKey: string,
  rules: SenderRule[],
): Promise<void> {
  await saveSenderRules(database, rules);
  const isMovedToTransactions = rules.some(({ category }) => category === 'transactions');
  for (const { id: threadId } of await listParticipantThreads(database, senderKey)) {
    if (isMovedToTransactions) {
      await markThreadOutdated(database, threadId);
    }
    await rerouteThread(database, threadId);
  }
}
