import { isEqual, memoize, partition } from 'es-toolkit';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/min';

import { listMessagesById, type StoredMessage } from '../../database/backup/stored-messages';
import { updateMessages } from '../../database/messages/update-messages';
import type { Database } from '../../database/schema';
import { getCorrections, saveCorrection } from '../../database/spending/corrections';
import { refreshThreads } from '../../database/threads/refresh-threads';
import { getOrCreateThreadId } from '../../database/threads/route-messages';
import { setThreadCategories } from '../../database/threads/thread-categories';
import type { Annotations, MessageRecord } from '../../domain/backup/backup-format';
import { hasThreadPerCategory } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { BLOCKED_PHRASE_ANALYSIS } from '../ingest/classify-message';
import { analyzeStoredMessage, replaceAnalyses } from '../sync/replace-analyses';
import type { RestoreContext } from './restore-context';

/** `wasRead` is the `isRead` of the record. */
type AnnotatedMessage = StoredMessage & { annotations: Annotations; wasRead: boolean };

/** Gives each message the star, unread mark, correction, block and tab of its record. */
export async function restoreAnnotations(
  services: Services,
  pairs: [MessageRecord, StoredMessage][],
  { overriddenSenderKeys }: RestoreContext,
): Promise<void> {
  const { database } = services;
  const messages = pairs.flatMap(([{ annotations, isRead }, message]) =>
    annotations === null ? [] : { ...message, annotations, wasRead: isRead },
  );
  if (messages.length === 0) {
    return;
  }
  const starredMessages = messages.filter(({ annotations }) => annotations.isStarred);
  await updateMessages(database, listIds(starredMessages), { isStarred: 1 });
  await restoreCorrections(database, messages);

  // The remaining annotations follow from a sender's rules, so they need the backup's rules.
  const eligibleMessages = messages.filter(
    ({ participantsKey }) => !overriddenSenderKeys.has(participantsKey),
  );
  await restoreUnreadMarks(database, eligibleMessages);
  await restoreBlocks(database, eligibleMessages);
  const reanalyzedMessages = await restoreAnalyses(services, eligibleMessages);
  await restoreTabs(
    database,
    eligibleMessages.map((message) => ({ ...message, ...reanalyzedMessages.get(message.id) })),
  );
}

function listIds(messages: StoredMessage[]): number[] {
  return messages.map(({ id }) => id);
}

/** `ingestMessages` marks every outgoing or blocked message read, whatever its record says. */
function restoreUnreadMarks(database: Database, messages: AnnotatedMessage[]): Promise<void> {
  const unreadMessages = messages.filter(
    ({ wasRead, senderKey, isBlocked }) => !wasRead && (senderKey === null || isBlocked),
  );
  return updateMessages(database, listIds(unreadMessages), { isRead: 0 });
}

async function restoreCorrections(database: Database, messages: AnnotatedMessage[]): Promise<void> {
  const phoneCorrections = await getCorrections(database, listIds(messages));
  for (const { id, annotations } of messages) {
    if (annotations.correction !== null && !phoneCorrections.has(id)) {
      await saveCorrection(database, id, annotations.correction);
    }
  }
}

/** A block marks only the messages that arrived after it, which the rule alone does not tell. */
async function restoreBlocks(database: Database, messages: AnnotatedMessage[]): Promise<void> {
  const changedMessages = messages.filter(
    ({ isBlocked, annotations }) => isBlocked !== annotations.isBlocked,
  );
  const [blockedMessages, unblockedMessages] = partition(
    changedMessages,
    ({ annotations }) => annotations.isBlocked,
  );
  await updateMessages(database, listIds(blockedMessages), { isBlocked: 1 });
  await updateMessages(database, listIds(unblockedMessages), { isBlocked: 0 });
}

/**
 * Repeats the analyses whose inputs differed from the original ones: the blocked phrases, or the
 * country of the SIM. Resolves to the new state of those messages.
 */
async function restoreAnalyses(
  { database, telephony }: Services,
  messages: AnnotatedMessage[],
): Promise<Map<number, StoredMessage>> {
  const getSimCountry = memoize((subId: number | null) => telephony.getCountryCode(subId));
  const getOriginalCountry = ({ annotations, subId }: AnnotatedMessage): CountryCode =>
    isSupportedCountry(annotations.countryCode) ? annotations.countryCode : getSimCountry(subId);
  const outdatedMessages = messages.filter(
    (message) =>
      message.senderKey !== null &&
      (message.annotations.hasBlockedPhrase !== message.reasons.includes('blockedPhrase') ||
        getOriginalCountry(message) !== getSimCountry(message.subId)),
  );
  if (outdatedMessages.length === 0) {
    return new Map();
  }
  await replaceAnalyses(database, outdatedMessages, (message, senderContext) =>
    message.annotations.hasBlockedPhrase
      ? BLOCKED_PHRASE_ANALYSIS
      : analyzeStoredMessage(message, getOriginalCountry(message), senderContext),
  );
  const updatedMessages = await listMessagesById(database, listIds(outdatedMessages));
  return new Map(updatedMessages.map((message) => [message.id, message]));
}

/**
 * A header's or short code's rule leaves its earlier threads in their tabs, and a reply stays in the
 * thread where it was written. Neither follows from the restored rules.
 */
async function restoreTabs(database: Database, messages: AnnotatedMessage[]): Promise<void> {
  const groups = Map.groupBy(
    messages.filter(isInWrongTab),
    ({ threadId, annotations }) => `${threadId}:${annotations.tab.category}`,
  );
  for (const group of groups.values()) {
    const [{ threadId: previousId, participantsKey, kind, annotations }] = group as [
      AnnotatedMessage,
    ];
    const threadId = await getOrCreateThreadId(database, {
      participantsKey,
      kind,
      sorting: annotations.tab,
    });
    await updateMessages(database, listIds(group), { threadId });
    await setThreadCategories(database, [{ threadId, ...annotations.tab }]);
    await refreshThreads(database, [previousId, threadId]);
  }
}

/** This phone's contacts can change a tab, and so can a newer analyzer unless the user chose it. */
function isInWrongTab({ kind, category, tab, annotations }: AnnotatedMessage): boolean {
  const isChosenByUser = ['moved', 'blocked'].includes(annotations.tab.source);
  return (
    hasThreadPerCategory(kind) &&
    !isEqual(tab, annotations.tab) &&
    (isChosenByUser || category === annotations.contentCategory) &&
    tab.source !== 'contact'
  );
}
