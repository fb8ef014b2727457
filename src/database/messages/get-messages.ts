import { sql, type Selectable } from 'kysely';

import type { Reason } from '../../domain/classification/reason';
import type { Message } from '../../domain/messages/message';
import { selectValues } from '../json-parameters';
import type { Database, MessagesTable } from '../schema';

/** `senderContact`, `attachments` and `download` hold JSON. */
type MessageRow = Selectable<MessagesTable> & {
  sendFailure: Message['sendFailure'];
  senderContact: string | null;
  attachments: string;
  download: string | null;
};

export async function findMessage(database: Database, messageId: number): Promise<Message | null> {
  const [message] = await listMessages(database, [messageId]);
  return message ?? null;
}

export async function findMessageId(database: Database, systemId: string): Promise<number | null> {
  const row = await database
    .selectFrom('messages')
    .select('id')
    .where('systemId', '=', systemId)
    .executeTakeFirst();
  return row?.id ?? null;
}

/** Loads whole messages, oldest first. Other queries select ids and pass them here. */
export async function listMessages(database: Database, messageIds: number[]): Promise<Message[]> {
  const { rows } = await sql<MessageRow>`
    SELECT messages.*,
      (SELECT failure FROM sends WHERE messageId = messages.id) AS sendFailure,
      (SELECT json_object('name', name, 'label', label, 'photoUri', photoUri)
        FROM contacts WHERE senderKey = messages.senderKey) AS senderContact,
      (SELECT json_group_array(json_object(
          'uri', uri, 'contentType', contentType, 'fileName', fileName, 'sizeBytes', sizeBytes
        ) ORDER BY id) FROM attachments WHERE messageId = messages.id) AS attachments,
      (SELECT json_object(
          'contentLocation', contentLocation, 'transactionId', transactionId,
          'expiresAtMs', expiresAtMs, 'sizeBytes', sizeBytes, 'state', state, 'failure', failure
        ) FROM mmsDownloads WHERE messageId = messages.id) AS download
    FROM messages
    WHERE id IN ${selectValues(messageIds)}
    ORDER BY id
  `.execute(database);
  return rows.map(toMessage);
}

function toMessage({ analyzerVersion, ...row }: MessageRow): Message {
  return {
    ...row,
    isMms: row.isMms === 1,
    isRead: row.isRead === 1,
    isStarred: row.isStarred === 1,
    isBlocked: row.isBlocked === 1,
    reasons: row.reasons === '' ? [] : (row.reasons.split(',') as Reason[]),
    senderContact: JSON.parse(row.senderContact ?? 'null'),
    attachments: JSON.parse(row.attachments),
    download: JSON.parse(row.download ?? 'null'),
  };
}
