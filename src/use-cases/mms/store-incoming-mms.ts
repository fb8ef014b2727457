import type { Attachment } from '../../domain/messages/attachment';
import {
  createSystemMessage,
  type NewSystemMessage,
  type SystemMessage,
} from '../../domain/messages/system-message';
import type { MmsContent } from '../../domain/mms/message-content';
import type { Services } from '../../services/services';

/** `mmsMessageId` identifies a downloaded message, and `pendingDownload` a placeholder. */
type Envelope = Pick<NewSystemMessage, 'dateMs' | 'subId'> &
  Partial<Pick<NewSystemMessage, 'sender' | 'recipients' | 'mmsMessageId' | 'pendingDownload'>>;

/** Writes an MMS to the system store, unless an interrupted run has already done so. */
export async function storeIncomingMms(
  { files, messageStore }: Pick<Services, 'files' | 'messageStore'>,
  envelope: Envelope,
  { subject, body, attachments: parts }: MmsContent,
): Promise<SystemMessage> {
  const message = createSystemMessage({ ...envelope, box: 'inbox', isMms: true, subject, body });
  const storedMessages = await messageStore.listMessagesAt(message.dateMs);
  const storedMessage = storedMessages.find((candidate) => isSameMms(candidate, message));
  if (storedMessage !== undefined) {
    return storedMessage;
  }

  // Events are handled one at a time, so the directory is not shared.
  const directoryUri = `${files.cacheDirectoryUri}incoming-mms/`;
  const attachments: Attachment[] = [];
  for (const [index, { contentType, fileName, bytes }] of parts.entries()) {
    const uri = `${directoryUri}${index}`;
    await files.writeBytes(uri, bytes);
    attachments.push({ uri, contentType, fileName, sizeBytes: bytes.length });
  }
  const [insertedMessage] = await messageStore.insertMessages([{ ...message, attachments }]);
  await files.deleteEntry(directoryUri);
  if (insertedMessage === undefined) {
    throw new Error(`System store returned no row for an incoming MMS: dateMs=${message.dateMs}`);
  }
  return insertedMessage;
}

function isSameMms(candidate: SystemMessage, message: NewSystemMessage): boolean {
  return (
    candidate.box === 'inbox' &&
    candidate.mmsMessageId === message.mmsMessageId &&
    candidate.pendingDownload?.contentLocation === message.pendingDownload?.contentLocation &&
    candidate.pendingDownload?.transactionId === message.pendingDownload?.transactionId
  );
}
