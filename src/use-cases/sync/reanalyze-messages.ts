import { memoize } from 'es-toolkit';

import {
  listOutdatedMessages,
  type OutdatedMessage,
  type OutdatedScope,
} from '../../database/messages/outdated-messages';
import { getSettings, updateSettings } from '../../database/settings';
import { preserveTrackerMarks } from '../../database/spending/trackers';
import { inheritThreadState } from '../../database/threads/inherit-thread-state';
import { waitUntilIdle } from '../../database/wait-until-idle';
import { ANALYZER_VERSION } from '../../domain/analysis/message-analysis';
import { BILL_HISTORY_MS } from '../../domain/trackers/list-open-bills';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { skipDueReminders } from '../spending/bill-reminder-job';
import { getLinkedRules, linkRules, relinkMerchantRules } from '../spending/relink-merchant-rules';
import { analyzeStoredMessage, replaceAnalyses } from './replace-analyses';

const BATCH_SIZE = 100;

/** Re-analyzes, newest first, the messages that are marked or that an older analyzer read. */
export async function reanalyzeMessages(services: Services): Promise<void> {
  await reanalyzeMarkedMessages(services);
  const { completedAnalyzerVersion } = await getSettings(services.database);
  if (completedAnalyzerVersion < ANALYZER_VERSION) {
    await reanalyzeScope(services, 'all');
    await relinkMerchantRules(services);
    await updateSettings(services.database, { completedAnalyzerVersion: ANALYZER_VERSION });
  }
}

/** Call it after `markThreadOutdated`. */
export function reanalyzeMarkedMessages(services: Services): Promise<void> {
  return reanalyzeScope(services, 'marked');
}

async function reanalyzeScope(services: Services, scope: OutdatedScope): Promise<void> {
  let cursor: number | undefined = Number.MAX_SAFE_INTEGER;
  while (cursor !== undefined) {
    cursor = await reanalyzeBatch(services, scope, cursor);
    await waitUntilIdle(services.database);
  }
}

/** Resolves to the next `beforeId`, or to undefined when no message is left. */
function reanalyzeBatch(
  services: Services,
  scope: OutdatedScope,
  beforeId: number,
): Promise<number | undefined> {
  return runInTransaction(services, async (transactionServices) => {
    const { clock, database } = transactionServices;
    const messages = await listOutdatedMessages(database, scope, beforeId, BATCH_SIZE);
    const nowMs = clock.getTimeMs();
    // Only recent messages have a bill or parcel card.
    if (messages.some(({ dateMs }) => dateMs >= nowMs - BILL_HISTORY_MS)) {
      await preserveTrackerMarks(database, nowMs, () =>
        applyCurrentAnalyzer(transactionServices, messages),
      );
      await skipDueReminders(
        transactionServices,
        messages.map(({ id }) => id),
      );
    } else if (messages.length > 0) {
      await applyCurrentAnalyzer(transactionServices, messages);
    }
    return messages[BATCH_SIZE - 1]?.id;
  });
}

async function applyCurrentAnalyzer(
  { database, telephony }: Services,
  messages: OutdatedMessage[],
): Promise<void> {
  const getCountryCode = memoize((subId: number | null) => telephony.getCountryCode(subId));
  const merchantRules = await getLinkedRules(
    database,
    messages.map(({ id }) => id),
  );
  const threadChanges = await replaceAnalyses(database, messages, (message, senderContext) =>
    analyzeStoredMessage(message, getCountryCode(message.subId), senderContext),
  );
  await inheritThreadState(database, threadChanges);
  await linkRules(database, merchantRules);
}
