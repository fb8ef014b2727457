import { getDisplayName } from '../../domain/attachments/file-names';
import type { Attachment } from '../../domain/messages/attachment';
import type { MediaFile } from '../../services/media-views';
import type { Services } from '../../services/services';
import { createTemporaryUri } from './attachment-files';

export function saveAttachment(
  { documents }: Pick<Services, 'documents'>,
  attachment: Attachment,
): Promise<'saved' | 'cancelled'> {
  return documents.saveDocument({ ...attachment, fileName: getDisplayName(attachment) });
}

export async function shareAttachment(services: Services, attachment: Attachment): Promise<void> {
  const { uri, contentType } = await createTemporaryCopy(services, attachment);
  await services.documents.shareFile(uri, contentType);
}

export async function openAttachment(
  services: Services,
  attachment: Attachment,
): Promise<'opened' | 'noApp'> {
  return services.fileOpener.openFile(await createTemporaryCopy(services, attachment));
}

/** Other apps cannot read the system store. */
async function createTemporaryCopy(
  services: Services,
  { uri: sourceUri, contentType }: Attachment,
): Promise<MediaFile> {
  const uri = createTemporaryUri(services, contentType);
  await services.files.copyFile(sourceUri, uri);
  return { uri, contentType };
}
