import { memoize } from 'es-toolkit';
import type { CountryCode } from 'libphonenumber-js/min';

import {
  listOutdatedMessages,
  updateAnalyses,
  type OutdatedMessage,
  type OutdatedScope,
} from '../../database/messages/outdated-messages';
import { updateMessages } from '../../database/messages/update-messages';
import type { Database } from '../../database/schema';
import { loadSenderContext, type SenderContext } from '../../database/sender-context';
import { getSettings, updateSettings } from '../../database/settings';
import { deleteMessageFacts, insertMessageFacts } from '../../database/spending/message-facts';
import { refreshThreads } from '../../database/threads/refresh-threads';
import { getOrCreateThreadId, resolveRoute } from '../../database/threads/route-messages';
import { waitUntilIdle } from '../../database/wait-until-idle';
import { ANALYZER_VERSION, type MessageAnalysis } from '../../domain/analysis/message-analysis';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { analyzeIncomingMessage } from '../ingest/analyze-incoming-message';

const BATCH_SIZE = 100;

/** Re-analyzes, newest first, the messages that are marked or that an older analyzer read. */
export async function reanalyzeMessages(services: Services): Promise<void> {
  await reanalyzeMarkedMessages(services);
  const { completedAnalyzerVersion } = await getSettings(services.database);
  if (completedAnalyzerVersion < ANALYZER_VERSION) {
    await reanalyzeScope(services, 'all');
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
  return runInTransaction(services, async ({ database, telephony }) => {
    const messages = await listOutdatedMessages(database, scope, beforeId, BATCH_SIZE);
    if (messages.length > 0) {
      const getCountryCode = memoize((subId: number | null) => telephony.getCountryCode(subId));
      await replaceAnalyses(database, messages, (message, senderContext) =>
        analyzeStoredMessage(message, getCountryCode(message.subId), senderContext),
      );
    }
    return messages[BATCH_SIZE - 1]?.id;
  });
}

export function analyzeStoredMessage(
  { senderAddress, body, dateMs, participantsKey }: OutdatedMessage,
  countryCode: CountryCode,
  senderContext: SenderContext,
): MessageAnalysis {
  const isMoved = senderContext.isMovedToTransactions(participantsKey);
  return analyzeIncomingMessage({ sender: senderAddress, body, dateMs }, countryCode, isMoved);
}

/** Stores the result of `getAnalysis` for each of `messages`, and moves those whose category changes. */
export async function replaceAnalyses<Message extends OutdatedMessage>(
  database: Database,
  messages: Message[],
  getAnalysis: (message: Message, senderContext: SenderContext) => MessageAnalysis,
): Promise<void> {
  const senderContext = await loadSenderContext(
    database,
    messages.map(({ participantsKey }) => participantsKey),
  );
  const results = messages.map((message) => ({
    message,
    messageId: message.id,
    analysis: getAnalysis(message, senderContext),
  }));
  await updateAnalyses(database, results);
  await deleteMessageFacts(
    database,
    messages.map(({ id }) => id),
  );
  await insertMessageFacts(database, results);

  const threadIds = new Set(messages.map(({ threadId }) => threadId));
  for (const { message, analysis } of results) {
    if (analysis.category !== message.category) {
      const route = resolveRoute(message, analysis.category, senderContext);
      const threadId = await getOrCreateThreadId(database, route);
      await updateMessages(database, [message.id], { threadId });
      threadIds.add(threadId);
    }
  }
  await refreshThreads(database, [...threadIds]);
}
