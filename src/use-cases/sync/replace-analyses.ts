import type { CountryCode } from 'libphonenumber-js/min';

import { updateAnalyses, type OutdatedMessage } from '../../database/messages/outdated-messages';
import { updateMessages } from '../../database/messages/update-messages';
import type { Database } from '../../database/schema';
import { loadSenderContext, type SenderContext } from '../../database/sender-context';
import { deleteMessageFacts, insertMessageFacts } from '../../database/spending/message-facts';
import type { ThreadChange } from '../../database/threads/inherit-thread-state';
import { refreshThreads } from '../../database/threads/refresh-threads';
import { getOrCreateThreadId, resolveRoute } from '../../database/threads/route-messages';
import { hasIncomingMessages } from '../../database/threads/thread-content';
import type { MessageAnalysis } from '../../domain/analysis/message-analysis';
import { analyzeIncomingMessage } from '../ingest/analyze-incoming-message';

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
): Promise<ThreadChange[]> {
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

  const changes: ThreadChange[] = [];
  for (const { message, analysis } of results) {
    if (analysis.category !== message.category && canChangeThread(message, senderContext)) {
      const route = resolveRoute(message, analysis.category, senderContext);
      const targetId = await getOrCreateThreadId(database, route);
      const isTargetNew = !(await hasIncomingMessages(database, targetId));
      await updateMessages(database, [message.id], { threadId: targetId });
      changes.push({ sourceId: message.threadId, targetId, isTargetNew });
    }
  }
  await refreshThreads(database, [
    ...messages.map(({ threadId }) => threadId),
    ...changes.map(({ targetId }) => targetId),
  ]);
  return changes;
}

/** False when "Only messages like these" filed `message`: that rule would not match a new category. */
function canChangeThread(
  { participantsKey, category }: OutdatedMessage,
  { findRule }: SenderContext,
): boolean {
  return category === null || findRule(participantsKey, category)?.scope !== category;
}
