import { compact } from 'es-toolkit';

import type { Attachment } from '../../src/domain/messages/attachment';
import type { MessageContent } from '../../src/domain/messages/message';
import {
  toStoredDateMs,
  type NewSystemMessage,
  type SystemMessage,
} from '../../src/domain/messages/system-message';
import { SMIL_CONTENT_TYPE, TEXT_CONTENT_TYPE } from '../../src/domain/mms/content-types';
import type { Files } from '../../src/services/files';
import type { MessageRange, MessageStore } from '../../src/services/message-store';
import type { FakePermissions } from './fake-permissions';
import type { FakeSmsRole } from './fake-sms-role';

export type FakeMessageStore = MessageStore & {
  /** Writes a row as another app or the native receiver would, with no role or permission check. */
  addMessage(message: NewSystemMessage): SystemMessage;
  /** Changes a row as another app would. */
  changeMessage(systemId: string, changes: Partial<NewSystemMessage>): void;
  /** Deletes a row as another app would. */
  removeMessage(systemId: string): void;
  listAllMessages(): SystemMessage[];
};

type TableName = 'sms' | 'mms';

/** Indexed by row id. As on Android, deleting the newest row frees its id. */
type Table = (SystemMessage | undefined)[];

export function createFakeMessageStore(
  permissions: FakePermissions,
  smsRole: FakeSmsRole,
  files: Files,
): FakeMessageStore {
  const tables: Record<TableName, Table> = { sms: [], mms: [] };

  function addMessage(message: NewSystemMessage): SystemMessage {
    const tableName = message.isMms ? 'mms' : 'sms';
    const table = tables[tableName];
    const dateMs = toStoredDateMs(message);
    const storedMessage = {
      ...message,
      dateMs,
      systemId: `${tableName}:${table.length}:${dateMs}`,
    };
    table.push(storedMessage);
    return storedMessage;
  }

  function findRow(systemId: string): SystemMessage | undefined {
    const [tableName, rowId] = parseKey(systemId);
    const row = tables[tableName][rowId];
    return row?.systemId === systemId ? row : undefined;
  }

  function replaceRow(
    systemId: string,
    getReplacement: (row: SystemMessage) => SystemMessage | undefined,
  ): void {
    const [tableName, rowId] = parseKey(systemId);
    const table = tables[tableName];
    const row = findRow(systemId);
    if (row !== undefined) {
      table[rowId] = getReplacement(row);
      table.length = table.findLastIndex((other) => other !== undefined) + 1;
    }
  }

  function changeMessage(systemId: string, changes: Partial<NewSystemMessage>): void {
    replaceRow(systemId, (row) => ({ ...row, ...changes }));
  }

  function removeMessage(systemId: string): void {
    replaceRow(systemId, () => undefined);
  }

  function listAllMessages(): SystemMessage[] {
    return [...tables.sms, ...tables.mms].filter((row) => row !== undefined);
  }

  async function copyAttachment(attachment: Attachment): Promise<Attachment> {
    const uri = `content://mms/part/${files.createUniqueName()}`;
    await files.copyFile(attachment.uri, uri);
    return { ...attachment, uri };
  }

  /** As MmsContentReader.kt lists them: text parts form the body, and the SMIL part is omitted. */
  async function readParts(body: string, attachments: Attachment[]): Promise<MessageContent> {
    const texts: string[] = [];
    const mediaParts: Attachment[] = [];
    for (const attachment of attachments) {
      const contentType = attachment.contentType.toLowerCase();
      if (contentType === TEXT_CONTENT_TYPE) {
        texts.push(new TextDecoder().decode(await files.readBytes(attachment.uri)));
      } else if (contentType !== SMIL_CONTENT_TYPE) {
        mediaParts.push({ ...attachment, contentType });
      }
    }
    return { body: compact([...texts, body]).join('\n'), attachments: mediaParts };
  }

  return {
    addMessage,
    changeMessage,
    removeMessage,
    listAllMessages,
    listRanges: async (smsRangeSize, mmsRangeSize) => {
      permissions.requirePermission('sms');
      return [
        ...listRanges('sms', tables.sms, smsRangeSize),
        ...listRanges('mms', tables.mms, mmsRangeSize),
      ];
    },
    listMessages: async (rangeKey) => {
      permissions.requirePermission('sms');
      const [tableName, firstRowId, lastRowId] = parseKey(rangeKey);
      return tables[tableName].slice(firstRowId, lastRowId + 1).filter((row) => row !== undefined);
    },
    listMessagesAt: async (dateMs) => {
      permissions.requirePermission('sms');
      return listAllMessages().filter(
        (row) => row.dateMs === toStoredDateMs({ isMms: row.isMms, dateMs }),
      );
    },
    insertMessages: async (messages) => {
      smsRole.requireRole();
      const storedMessages: SystemMessage[] = [];
      for (const message of messages) {
        const attachments = await Promise.all(message.attachments.map(copyAttachment));
        const row = addMessage({ ...message, ...(await readParts(message.body, attachments)) });
        storedMessages.push({ ...row, body: message.body, attachments });
      }
      return storedMessages;
    },
    setSendState: async (systemId, state) => {
      smsRole.requireRole();
      changeMessage(systemId, state);
    },
    setRead: async (systemIds, isRead) => {
      smsRole.requireRole();
      systemIds.forEach((systemId) => changeMessage(systemId, { isRead }));
    },
    deleteMessages: async (systemIds) => {
      smsRole.requireRole();
      const attachments = systemIds.flatMap((systemId) => findRow(systemId)?.attachments ?? []);
      systemIds.forEach(removeMessage);
      await Promise.all(attachments.map(({ uri }) => files.deleteEntry(uri)));
    },
  };
}

/** Splits a `systemId` or a `rangeKey`. */
function parseKey(key: string): [TableName, number, number] {
  const [tableName, first, second] = key.split(':');
  return [tableName as TableName, Number(first), Number(second)];
}

function listRanges(tableName: TableName, table: Table, rangeSize: number): MessageRange[] {
  const ranges: MessageRange[] = [];
  for (let firstRowId = 0; firstRowId < table.length; firstRowId += rangeSize) {
    const rows = table.slice(firstRowId, firstRowId + rangeSize).filter((row) => row !== undefined);
    if (rows.length > 0) {
      ranges.push({
        rangeKey: `${tableName}:${firstRowId}:${firstRowId + rangeSize - 1}`,
        messageCount: rows.length,
        newestDateMs: Math.max(...rows.map((row) => row.dateMs)),
        checksum: computeChecksum(rows),
      });
    }
  }
  return ranges;
}

function computeChecksum(rows: SystemMessage[]): string {
  const text = rows.map((row) => [row.systemId, row.box, row.isRead, row.deliveryStatus]).join();
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  }
  return String(hash);
}
