import { getBackupFailure, throwIfCancelled } from '../../domain/backup/backup-error';
import { getMediaPath, type AttachmentRecord } from '../../domain/backup/backup-format';
import type { Attachment } from '../../domain/messages/attachment';
import type { Files } from '../../services/files';

export type MediaCollector = {
  /** An attachment that cannot be read gets a record without a path. */
  copyAttachments(attachments: Attachment[]): Promise<AttachmentRecord[]>;
  getMissingCount(): number;
};

/** Copies attachments into the backup in `directoryUri`. */
export function createMediaCollector(
  files: Files,
  directoryUri: string,
  signal: AbortSignal,
): MediaCollector {
  let mediaCount = 0;
  let missingCount = 0;

  async function copyAttachment({ uri, contentType }: Attachment): Promise<string | null> {
    throwIfCancelled(signal);
    const path = getMediaPath(mediaCount++, contentType);
    try {
      await files.copyFile(uri, directoryUri + path);
      return path;
    } catch (error) {
      if (getBackupFailure(error) === 'noSpace') {
        throw error;
      }
      missingCount += 1;
      return null;
    }
  }

  return {
    copyAttachments: async (attachments) => {
      const records: AttachmentRecord[] = [];
      for (const attachment of attachments) {
        const { contentType, fileName } = attachment;
        records.push({ path: await copyAttachment(attachment), contentType, fileName });
      }
      return records;
    },
    getMissingCount: () => missingCount,
  };
}
