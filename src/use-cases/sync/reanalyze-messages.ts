import type { CountryCode } from 'libphonenumber-js/min';

import {
  listOutdatedMessages,
  type OutdatedMessage,
} from '../../database/messages/outdated-messages';
import { updateMessages } from '../../database/messages/update-messages';
import type { Database } from '../../database/schema';
import { loadSenderContext, type SenderContext } from '../../database/sender-context';
import { getSettings, updateSettings } from '../../database/settings';
import {
  deleteMessageFacts,
  insertMessageFacts,
  type AnalyzedMessage,
} from '../../database/spending/message-facts';
import { refreshThreads } from '../../database/threads/refresh-threads';
import { getOrCreateThreadId, resolveRoute } from '../../database/threads/route-messages';
import { parseAddress } from '../../domain/addresses/parse-address';
import { analyzeMessage } from '../../domain/analysis/analyze-message';
import { ANALYZER_VERSION } from '../../domain/analysis/message-analysis';
import type { MessageAnalysis } from '../../domain/analysis/message-analysis';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';

const BATCH_SIZE = 50;

/** Re-analyzes, newest first, the messages that an older `ANALYZER_VERSION` read. */
export async function reanalyzeMessages(services: Services): Promise<void> {
  const { completedAnalyzerVersion } = await getSettings(services.database);
  let cursor = completedAnalyzerVersion < ANALYZER_VERSION ? Number.MAX_SAFE_INTEGER : null;
  while (cursor !== null) {
    const beforeId: number = cursor;
    cursor = await runInTransaction(services, (transactionServices) =>
      reanalyzeBatch(transactionServices, beforeId),
    );
  }
}

/** Resolves to the lowest id of the batch, or to null when no message is left. */
async function reanalyzeBatch(
  { database, telephony }: Services,
  beforeId: number,
): Promise<number | null> {
  const messages = await listOutdatedMessages(database, beforeId, BATCH_SIZE);
  if (messages.length === 0) {
    await updateSettings(database, { completedAnalyzerVersion: ANALYZER_VERSION });
    return null;
  }
  await replaceAnalyses(database, messages, (message, senderContext) =>
    analyzeStoredMessage(message, telephony.getCountryCode(message.subId), senderContext),
  );
  return Math.min(...messages.map(({ id }) => id));
}

export function analyzeStoredMessage(
  { senderAddress, body, dateMs, participantsKey }: OutdatedMessage,
  countryCode: CountryCode,
  senderContext: SenderContext,
): MessageAnalysis {
  return analyzeMessage({
    sender: parseAddress(senderAddress ?? '', countryCode),
    body,
    dateMs,
    countryCode,
    isMovedToTransactions: senderContext.isMovedToTransactions(participantsKey),
  });
}

/** Stores the result of `getAnalysis` for each of `messages`, and moves those whose category changes. */
export async function replaceAnalyses<Message extends OutdatedMessage>(
  database: Database,
  messages: Message[],
  getAnalysis: (message: Message, senderContext: SenderContext) => MessageAnalysis,
): Promise<void> {
  const messageIds = messages.map(({ id }) => id);
  const threadIds = new Set(messages.map(({ threadId }) => threadId));
  const senderContext = await loadSenderContext(
    database,
    messages.map(({ participantsKey }) => participantsKey),
  );

  const analyzedMessages: AnalyzedMessage[] = [];
  for (const message of messages) {
    const analysis = getAnalysis(message, senderContext);
    const route = resolveRoute(message, analysis.category, senderContext);
    const threadId =
      analysis.category === message.category
        ? message.threadId
        : await getOrCreateThreadId(database, route);
    await updateMessages(database, [message.id], {
      threadId,
      category: analysis.category,
      reasons: analysis.reasons.join(),
      oneTimeCode: analysis.oneTimeCode,
      analyzerVersion: ANALYZER_VERSION,
    });
    threadIds.add(threadId);
    analyzedMessages.push({ messageId: message.id, analysis });
  }
  await deleteMessageFacts(database, messageIds);
  await insertMessageFacts(database, analyzedMessages);
  await refreshThreads(database, [...threadIds]);
}
