import { memoize } from 'es-toolkit';

import {
  listOutdatedMessages,
  type OutdatedMessage,
  type OutdatedScope,
} from '../../database/messages/outdated-messages';
import { getSettings, updateSettings } from '../../database/settings';
import { preserveTrackerMarks } from '../../database/spending/trackers';
import { inheritThreadState, type ThreadChange } from '../../database/threads/inherit-thread-state';
import { waitUntilIdle } from '../../database/wait-until-idle';
import { ANALYZER_VERSION } from '../../domain/analysis/message-analysis';
import { BILL_HISTORY_MS } from '../../domain/trackers/list-open-bills';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { skipDueReminders } from '../spending/bill-reminder-job';
import {
  getLinkedRules,
  preserveRuleValues,
  relinkMerchantRules,
} from '../spending/relink-merchant-rules';
import { copyMerchantRules } from './copy-merchant-rules';
import { analyzeStoredMessage, replaceAnalyses } from './replace-analyses';

/** The cursor of the next batch, and the changes of the previous ones. */
type Progress = { beforeId: number; threadChanges: ThreadChange[] };

const BATCH_SIZE = 100;

/** Re-analyzes, newest first, the messages that are marked or that an older analyzer read. */
export async function reanalyzeMessages(services: Services): Promise<void> {
  await reanalyzeMarkedMessages(services);
  const { completedAnalyzerVersion } = await getSettings(services.database);
  if (completedAnalyzerVersion < ANALYZER_VERSION) {
    await copyMerchantRules(services);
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
  let progress: Progress | null = { beforeId: Number.MAX_SAFE_INTEGER, threadChanges: [] };
  while (progress !== null) {
    progress = await reanalyzeBatch(services, scope, progress);
    await waitUntilIdle(services.database);
  }
}

/** Resolves to null when no message is left. */
function reanalyzeBatch(
  services: Services,
  scope: OutdatedScope,
  { beforeId, threadChanges }: Progress,
): Promise<Progress | null> {
  return runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    const messages = await listOutdatedMessages(database, scope, beforeId, BATCH_SIZE);
    if (messages.length === 0) {
      return null;
    }
    const batchChanges = await reanalyzeWithTrackers(transactionServices, messages);
    await inheritThreadState(database, batchChanges, threadChanges);
    return { beforeId: messages.at(-1)!.id, threadChanges: [...threadChanges, ...batchChanges] };
  });
}

async function reanalyzeWithTrackers(
  services: Services,
  messages: OutdatedMessage[],
): Promise<ThreadChange[]> {
  const nowMs = services.clock.getTimeMs();
  // Only recent messages have a bill or parcel card.
  if (messages.every(({ dateMs }) => dateMs < nowMs - BILL_HISTORY_MS)) {
    return applyCurrentAnalyzer(services, messages);
  }
  const threadChanges = await preserveTrackerMarks(services.database, nowMs, () =>
    applyCurrentAnalyzer(services, messages),
  );
  await skipDueReminders(
    services,
    messages.map(({ id }) => id),
  );
  return threadChanges;
}

async function applyCurrentAnalyzer(
  { database, telephony }: Services,
  messages: OutdatedMessage[],
): Promise<ThreadChange[]> {
  const getCountryCode = memoize((subId: number | null) => telephony.getCountryCode(subId));
  const merchantRules = await getLinkedRules(
    database,
    messages.map(({ id }) => id),
  );
  const threadChanges = await replaceAnalyses(database, messages, (message, senderContext) =>
    analyzeStoredMessage(message, getCountryCode(message.subId), senderContext),
  );
  await preserveRuleValues(database, merchantRules);
  return threadChanges;
}
