import { uniq } from 'es-toolkit';
import type { Insertable } from 'kysely';

import { ANALYZER_VERSION, type MessageAnalysis } from '../../domain/analysis/message-analysis';
import type { Attachment } from '../../domain/messages/attachment';
import type { MessageStatus } from '../../domain/messages/message-status';
import type { NewSystemMessage } from '../../domain/messages/system-message';
import { toFlag } from '../flag';
import { insertRows } from '../json-parameters';
import type { Database, MessagesTable, Schema } from '../schema';
import { indexMessages } from '../search/index-messages';
import { insertMessageFacts, type AnalyzedMessage } from '../spending/message-facts';
import { refreshThreads } from '../threads/refresh-threads';
import { allocateMessageIds } from './allocate-message-ids';

/** `systemId` is null while the message is not in the system store. */
export type MessageSource = NewSystemMessage & { systemId: string | null };

export type NewMessage = {
  source: MessageSource;
  threadId: number;
  status: MessageStatus;
  /** Null for an outgoing message, as is `analysis`. */
  senderKey: string | null;
  analysis: MessageAnalysis | null;
  isBlocked: boolean;
};

/** A message that `indexMessages` has added to the search index in the current transaction. */
type IndexedMessage = NewMessage & { id: number };

/** Inserts messages that need no further analysis. Resolves to their ids in time order. */
export async function insertMessages(
  database: Database,
  messages: NewMessage[],
): Promise<number[]> {
  const allocations = await allocateMessageIds(database, messages);
  await indexMessages(database, allocations);
  const indexedMessages = allocations.map(({ id, message }) => ({ ...message, id }));
  return insertIndexedMessages(database, indexedMessages);
}

/** The only writer of new rows in `messages`. Their ids must ascend, and are its result. */
export async function insertIndexedMessages(
  database: Database,
  messages: IndexedMessage[],
): Promise<number[]> {
  const messageRows: Insertable<MessagesTable>[] = [];
  const attachmentRows: Insertable<Schema['attachments']>[] = [];
  const downloadRows: Insertable<Schema['mmsDownloads']>[] = [];
  const analyzedMessages: AnalyzedMessage[] = [];

  for (const message of messages) {
    const { id } = message;
    const { attachments, pendingDownload } = message.source;
    messageRows.push(toMessageRow(message));
    for (const attachment of attachments) {
      attachmentRows.push(toAttachmentRow(id, attachment));
    }
    if (pendingDownload !== null) {
      const { contentLocation, transactionId, expiresAtMs, sizeBytes } = pendingDownload;
      downloadRows.push({ messageId: id, contentLocation, transactionId, expiresAtMs, sizeBytes });
    }
    if (message.analysis !== null) {
      analyzedMessages.push({ messageId: id, analysis: message.analysis });
    }
  }

  const messageIds = messageRows.map(({ id }) => id);
  const threadIds = uniq(messages.map(({ threadId }) => threadId));
  await insertRows(database, 'messages', messageRows);
  await insertRows(database, 'attachments', attachmentRows);
  await insertRows(database, 'mmsDownloads', downloadRows);
  await insertMessageFacts(database, analyzedMessages);
  await refreshThreads(database, threadIds, messageIds.at(-1));
  return messageIds;
}

/** Records that the system store now holds a message, and points its attachments there. */
export async function linkSystemMessage(
  database: Database,
  messageId: number,
  { systemId, attachments }: MessageSource,
): Promise<void> {
  await database.updateTable('messages').set({ systemId }).where('id', '=', messageId).execute();
  await database.deleteFrom('attachments').where('messageId', '=', messageId).execute();
  const rows = attachments.map((attachment) => toAttachmentRow(messageId, attachment));
  await insertRows(database, 'attachments', rows);
}

function toMessageRow(message: IndexedMessage): Insertable<MessagesTable> {
  const { id, source, analysis, isBlocked, senderKey } = message;
  return {
    id,
    threadId: message.threadId,
    systemId: source.systemId,
    senderKey,
    senderAddress: source.sender,
    body: source.body,
    subject: source.subject,
    dateMs: source.dateMs,
    status: message.status,
    subId: source.subId,
    isMms: toFlag(source.isMms),
    isRead: toFlag(source.isRead || isBlocked || senderKey === null),
    isBlocked: toFlag(isBlocked),
    category: analysis?.category ?? null,
    reasons: analysis?.reasons.join() ?? '',
    oneTimeCode: analysis?.oneTimeCode ?? null,
    analyzerVersion: analysis === null ? null : ANALYZER_VERSION,
  };
}

function toAttachmentRow(
  messageId: number,
  { uri, contentType, fileName, sizeBytes }: Attachment,
): Insertable<Schema['attachments']> {
  return { messageId, uri, contentType, fileName, sizeBytes };
}
