import type { AttachmentRecord } from '../../domain/backup/backup-format';
import type { Attachment } from '../../domain/messages/attachment';
import type { Files } from '../../services/files';

/** Resolves the `records` that have content to their files in `directoryUri`. */
export async function locateAttachments(
  files: Files,
  directoryUri: string,
  records: AttachmentRecord[],
): Promise<Attachment[]> {
  const attachments: Attachment[] = [];
  for (const { path, contentType, fileName } of records.filter((record) => record.path !== null)) {
    const uri = directoryUri + path;
    const sizeBytes = await files.getSizeBytes(uri);
    if (sizeBytes !== null) {
      attachments.push({ uri, contentType, fileName, sizeBytes });
    }
  }
  return attachments;
}
