import { pick } from 'es-toolkit';

import type { StoredMessage } from '../../database/backup/stored-messages';
import type { StoredThread } from '../../database/backup/stored-threads';
import type {
  Annotations,
  AttachmentRecord,
  MessageRecord,
  ThreadRecord,
} from '../../domain/backup/backup-format';
import { toPortableAddresses } from '../../domain/backup/message-identity';
import { toRecordStatus } from '../../domain/backup/message-record';
import { toSenderKeys } from '../../domain/threads/thread';
import type { MediaCollector } from './media-collector';

export function toMessageRecord(
  message: StoredMessage,
  attachments: AttachmentRecord[],
  { countryCode, correction }: Pick<Annotations, 'countryCode' | 'correction'>,
): MessageRecord {
  const { body, subject, dateMs, isMms, isRead, isStarred, isBlocked, tab, download } = message;
  return {
    ...toPortableAddresses(message),
    dateMs,
    body,
    subject,
    attachments,
    status: toRecordStatus(message.status),
    isMms,
    isRead,
    pendingDownload:
      download && pick(download, ['contentLocation', 'transactionId', 'expiresAtMs', 'sizeBytes']),
    annotations: {
      isStarred,
      isBlocked,
      hasBlockedPhrase: message.reasons.includes('blockedPhrase'),
      countryCode,
      contentCategory: message.category,
      tab,
      correction,
    },
  };
}

export async function toThreadRecord(
  thread: StoredThread,
  media: MediaCollector,
): Promise<ThreadRecord> {
  const { draft } = thread;
  const schedules: ThreadRecord['schedules'] = [];
  for (const { body, attachments, sendAtMs, createdAtMs } of thread.schedules) {
    schedules.push({
      body,
      attachments: await media.copyAttachments(attachments),
      sendAtMs,
      createdAtMs,
    });
  }
  return {
    participants: toSenderKeys(thread.participantsKey),
    tab: { category: thread.category, source: thread.categorySource },
    lastActivityAtMs: thread.lastActivityAtMs ?? 0,
    name: thread.name,
    isPinned: thread.isPinned === 1,
    isStarred: thread.isStarred === 1,
    isMuted: thread.isMuted === 1,
    isArchived: thread.isArchived === 1,
    draft: draft && {
      body: draft.body,
      attachments: await media.copyAttachments(draft.attachments),
      updatedAtMs: draft.updatedAtMs,
    },
    schedules,
  };
}
