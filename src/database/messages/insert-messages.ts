import { uniq } from 'es-toolkit';
import type { Insertable } from 'kysely';

import { ANALYZER_VERSION, type MessageAnalysis } from '../../domain/analysis/message-analysis';
import type { Attachment } from '../../domain/messages/attachment';
import type { MessageStatus } from '../../domain/messages/message-status';
import type { NewSystemMessage } from '../../domain/messages/system-message';
import { toIndexedText } from '../../domain/search/to-search-text';
import { toFlag } from '../flag';
import { insertRows } from '../json-parameters';
import type { Database, MessagesTable, Schema } from '../schema';
import { insertMessageFacts, type AnalyzedMessage } from '../spending/message-facts';
import { refreshThreads } from '../threads/refresh-threads';
import { allocateMessageIds } from './allocate-message-ids';

/** `systemId` is null while the message is not in the system store. */
export type MessageSource = NewSystemMessage & { systemId: string | null };

export type NewMessage = {
  source: MessageSource;
  dateMs: number;
  threadId: number;
  status: MessageStatus;
  /** Null for an outgoing message, as is `analysis`. */
  senderKey: string | null;
  analysis: MessageAnalysis | null;
  isBlocked: boolean;
};

/** The only writer of new messages. Resolves to their ids in time order. */
export async function insertMessages(
  database: Database,
  messages: NewMessage[],
): Promise<number[]> {
  const messageRows: Insertable<MessagesTable>[] = [];
  const searchRows: Schema['messageSearch'][] = [];
  const attachmentRows: Insertable<Schema['attachments']>[] = [];
  const downloadRows: Insertable<Schema['mmsDownloads']>[] = [];
  const analyzedMessages: AnalyzedMessage[] = [];

  for (const { id, message } of await allocateMessageIds(database, messages)) {
    const { attachments, pendingDownload } = message.source;
    messageRows.push(toMessageRow(id, message));
    searchRows.push({ rowid: id, text: toIndexedText(message.source) });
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
  // Last, because any later multi-row write makes FTS5 flush before the commit.
  await insertRows(database, 'messageSearch', searchRows);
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

function toMessageRow(id: number, message: NewMessage): Insertable<MessagesTable> {
  const { source, analysis, isBlocked, senderKey } = message;
  return {
    id,
    threadId: message.threadId,
    systemId: source.systemId,
    senderKey,
    senderAddress: source.sender,
    body: source.body,
    subject: source.subject,
    dateMs: message.dateMs,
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
